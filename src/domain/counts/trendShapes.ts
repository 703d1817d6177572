import type { Course } from '@/domain/medicines/courses';
import { daysInMonth, monthOf, type DateKey, type MonthKey } from '@/domain/time/dates';
import type { Trend, TrendMonth } from './trend';

/**
 * In drawing order. They differ by form, so that the chart reads in black and white: `grid` is hairlines, `free` a pale
 * fill, `thin` a dashed outline, `affected` a solid fill, `rescue` a narrow solid bar, and `course` lines.
 */
export const TREND_INKS = ['grid', 'free', 'thin', 'affected', 'rescue', 'course'] as const;
export type TrendInk = (typeof TREND_INKS)[number];

/** `y` is the baseline. The text of a `course` label is the user's own, and must be escaped. */
export interface TrendLabel {
  role: 'axis' | 'month' | 'count' | 'course';
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

export interface TrendFrame {
  width: number;
  /** Of the bars and their axis. Each preventive adds a lane below. */
  height: number;
  fontSize: number;
  /** A month's name, for a column with room for so many letters. */
  monthLabel: (month: MonthKey, letters: number) => string;
}

export interface TrendShapes {
  /** With the lanes. */
  height: number;
  /** SVG path data. */
  paths: Record<TrendInk, string>;
  labels: TrendLabel[];
  columns: { month: MonthKey; x: number; width: number }[];
}

const MOST_DAYS = 31;
const GRID_DAYS = [0, 10, 20, 30];
const WIDEST_BAR = 28;
/** Of the font's size. */
const LETTER_WIDTH = 0.62;

const round = (value: number): number => Math.round(value * 10) / 10;
const box = (x: number, width: number, top: number, bottom: number): string =>
  top < bottom ? `M${round(x)} ${round(bottom)}V${round(top)}h${round(width)}V${round(bottom)}z` : '';
const line = (x1: number, y1: number, x2: number, y2: number): string =>
  `M${round(x1)} ${round(y1)}L${round(x2)} ${round(y2)}`;

/**
 * A month's bar is as tall as its recorded days, and solid for the affected ones. A thin month is outlined to its full
 * length and its count has a question mark, so that a gap in the diary never looks like a good month.
 */
export function trendShapes({ months, courses }: Trend, frame: TrendFrame): TrendShapes {
  const { width, height, fontSize, monthLabel } = frame;
  const [left, top, floor] = [fontSize * 1.6, fontSize * 1.2, height - fontSize * 1.6];
  const step = (width - left) / Math.max(1, months.length);
  const letters = step / (fontSize * LETTER_WIDTH);
  const yOf = (days: number): number => floor - ((floor - top) * days) / MOST_DAYS;
  const paths = { grid: '', free: '', thin: '', affected: '', rescue: '', course: '' };
  const labels: TrendLabel[] = [];
  const write = (
    role: TrendLabel['role'],
    text: string,
    x: number,
    y: number,
    anchor: TrendLabel['anchor'],
  ) => labels.push({ role, text, x: round(x), y: round(y), anchor });

  function drawMonth({ month, affected, recorded, rescue, thin, ...rest }: TrendMonth, index: number): void {
    const bar = Math.min(WIDEST_BAR, step * 0.6);
    const narrow = Math.max(1, bar / 4);
    const x = left + index * step + (step - bar - narrow - 1) / 2;
    // Where columns are narrower than a letter or two, only some months are named.
    if (index % Math.ceil(2 / letters) === 0)
      write('month', monthLabel(month, Math.floor(letters)), x + bar / 2, height - fontSize * 0.3, 'middle');
    paths.rescue += box(x + bar + 1, narrow, yOf(rescue), floor);
    if (recorded === 0) return;
    paths.affected += box(x, bar, yOf(affected), floor);
    paths.free += box(x, bar, yOf(recorded), yOf(affected));
    if (thin) paths.thin += box(x, bar, yOf(rest.daysInMonth), yOf(recorded));
    if (letters >= 2)
      write('count', `${affected}${thin ? '?' : ''}`, x + bar / 2, yOf(affected) - fontSize * 0.3, 'middle');
  }

  const xOf = (date: DateKey): number =>
    left +
    step *
      (months.findIndex(({ month }) => month === monthOf(date)) +
        (Number(date.slice(8)) - 0.5) / daysInMonth(monthOf(date)));
  const lane = fontSize * 2.2;

  /** A line under the months of its use, with an upright at a start or a stop. */
  function drawCourse({ medicine, start, stop }: Course, index: number): void {
    const y = height + index * lane + fontSize * 0.6;
    const [from, to] = [start ? xOf(start) : left, stop ? xOf(stop) : width];
    paths.course += line(from, y, to, y);
    for (const x of [start && from, stop && to])
      if (x) paths.course += line(x, y - fontSize * 0.4, x, y + fontSize * 0.4);
    const fits = from + medicine.name.length * fontSize * LETTER_WIDTH <= width;
    const [x, anchor] = fits ? [from, 'start' as const] : [width, 'end' as const];
    write('course', medicine.name, x, y + fontSize * 1.3, anchor);
  }

  for (const days of GRID_DAYS) {
    paths.grid += line(left, yOf(days), width, yOf(days));
    write('axis', String(days), left - fontSize * 0.3, yOf(days) + fontSize * 0.35, 'end');
  }
  months.forEach(drawMonth);
  courses.forEach(drawCourse);
  return {
    height: Math.ceil(height + courses.length * lane),
    paths,
    labels,
    columns: months.map(({ month }, index) => ({ month, x: left + index * step, width: step })),
  };
}
