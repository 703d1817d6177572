import { accents, colors } from '@/constants/colors';
import type { ShownDay } from '@/domain/access/shownDays';
import { bandOf, quietMark, type Band, type Strength } from '@/domain/history/dayMarks';
import { KINDS, type Kind } from '@/domain/records/records';
import { inWeeks } from '@/domain/time/weeks';

/** The side of one day, in the drawing's own units. */
export const DAY_SIDE = 20;
const LARGEST = 9.5;
/** The thickness of what joins the days of one attack. */
const LINK = 8;

/** A worse day is both larger and brighter. An unrated one is hollow. */
const STRENGTH_LOOKS: Record<Strength, { share: number; opacity: number }> = {
  0: { share: 0.75, opacity: 1 },
  1: { share: 0.7, opacity: 0.5 },
  2: { share: 0.85, opacity: 0.75 },
  3: { share: 1, opacity: 1 },
};

export interface Ink {
  fill: string;
  opacity?: number;
  stroke?: string;
  strokeWidth?: number;
}

/** Outlines, each drawn from the day's centre. On a day with both conditions each gets a half. */
const circle = (r: number): string => `m0 ${-r}a${r} ${r} 0 0 0 0 ${2 * r}a${r} ${r} 0 0 0 0 ${-2 * r}z`;
const square = (r: number): string => `m${-r} ${-r}h${2 * r}v${2 * r}h${-2 * r}z`;
const OUTLINES: Record<Kind, Record<'whole' | 'half', (r: number) => string>> = {
  vertigo: { whole: circle, half: (r) => `m-.5 ${-r}a${r} ${r} 0 0 0 0 ${2 * r}z` },
  headache: {
    whole: (r) => `m0 ${-r}l${r} ${r} ${-r} ${r} ${-r} ${-r}z`,
    half: (r) => `m.5 ${-r}l${r} ${r} ${-r} ${r}z`,
  },
};

type Shape = [Ink, outline: string];

const PLAIN_SHAPES = {
  free: [{ fill: colors.outline }, circle(3)],
  trouble: [{ fill: 'none', stroke: colors.secondary, strokeWidth: 1.5 }, circle(4)],
  locked: [{ fill: colors.outline, opacity: 0.5 }, square(4.5)],
  blank: [{ fill: colors.outline, opacity: 0.6 }, circle(1.2)],
} satisfies Record<string, Shape>;

/** From the day's centre to its side, where the next day's link meets it. */
const link = (side: 1 | -1): string =>
  `m0 ${-LINK / 2}h${(side * DAY_SIDE) / 2}v${LINK}h${(-side * DAY_SIDE) / 2}z`;

function conditionShapes(kind: Kind, { strength, fromBefore, goesOn }: Band, shared: boolean): Shape[] {
  const { share, opacity } = STRENGTH_LOOKS[strength];
  const { fill } = accents[kind];
  const ink = strength === 0 ? { fill: 'none', stroke: fill, strokeWidth: 2 } : { fill, opacity };
  const sides = [...(fromBefore ? [-1 as const] : []), ...(goesOn ? [1 as const] : [])];
  return [
    ...sides.map((side): Shape => [{ fill, opacity: 0.4 }, link(side)]),
    [ink, OUTLINES[kind][shared ? 'half' : 'whole'](LARGEST * share)],
  ];
}

function shapesOf(day: ShownDay): Shape[] {
  const bands = KINDS.flatMap((kind) => {
    const band = bandOf(day, kind);
    return band ? { kind, band } : [];
  });
  const shapes = bands.flatMap(({ kind, band }) => conditionShapes(kind, band, bands.length > 1));
  if (shapes.length > 0) return shapes;
  return [PLAIN_SHAPES[day.locked > 0 ? 'locked' : (quietMark(day) ?? 'blank')]];
}

/** A small month as one path for each ink, so that a year needs about a hundred elements and not a thousand. */
export function monthPaths(days: readonly ShownDay[], firstWeekday: number): (Ink & { d: string })[] {
  const paths = new Map<string, Ink & { d: string }>();
  inWeeks(days, firstWeekday).forEach((week, row) =>
    week.forEach((day, column) => {
      for (const [ink, outline] of day ? shapesOf(day) : []) {
        const name = Object.values(ink).join();
        const centre = `M${(column + 0.5) * DAY_SIDE} ${(row + 0.5) * DAY_SIDE}`;
        paths.set(name, { ...ink, d: (paths.get(name)?.d ?? '') + centre + outline });
      }
    }),
  );
  return [...paths.values()];
}
