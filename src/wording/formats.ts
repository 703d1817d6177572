import type { Day, Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { weekdayOf, type DateKey, type MonthKey } from '@/domain/time/dates';
import { clockOf, dateOf, twoDigits, type Timestamp } from '@/domain/time/timestamps';

/** How the device writes times and dates. */
export interface Conventions {
  hour12: boolean;
  dateOrder: 'dmy' | 'mdy' | 'ymd';
  /** 0 is Sunday. */
  firstWeekday: number;
}

type Width = 'wide' | 'abbreviated';

const monthNames = (width: Width): string[] =>
  Array.from({ length: 12 }, (_, month) => enUS.localize.month(month as Month, { width }));
const weekdayNames = (width: Width): string[] =>
  Array.from({ length: 7 }, (_, weekday) => enUS.localize.day(weekday as Day, { width }));

const MONTH_NAMES = monthNames('wide');
export const SHORT_MONTH_NAMES = monthNames('abbreviated');
/** From Sunday. */
export const WEEKDAY_NAMES = weekdayNames('wide');
export const SHORT_WEEKDAY_NAMES = weekdayNames('abbreviated');

export const monthName = (month: MonthKey): string => MONTH_NAMES[Number(month.slice(5, 7)) - 1] ?? '';

export const shortMonthName = (month: MonthKey): string =>
  SHORT_MONTH_NAMES[Number(month.slice(5, 7)) - 1] ?? '';

export const monthInitial = (month: MonthKey): string =>
  enUS.localize.month((Number(month.slice(5, 7)) - 1) as Month, { width: 'narrow' });

export const formatMonth = (month: MonthKey): string => `${monthName(month)} ${month.slice(0, 4)}`;

/** Takes `14:32`, and gives `14:32` or `2:32 PM`. */
export function formatClock(clock: string, { hour12 }: Conventions): string {
  const hour = Number(clock.slice(0, 2));
  return hour12 ? `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? 'AM' : 'PM'}` : clock;
}

/** A whole hour: `14:00` or `2 PM`. */
export const formatHour = (hour: number, { hour12 }: Conventions): string =>
  hour12 ? `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}` : `${twoDigits(hour)}:00`;

export const formatTime = (at: Timestamp, conventions: Conventions): string =>
  formatClock(clockOf(at), conventions);

export interface DateStyle {
  weekday?: boolean;
  year?: boolean;
  /** Whole names, not three letters. */
  long?: boolean;
}

/** `10 Mar`, `Wed, Mar 10, 2027`, `Wednesday 10 March` and so on. */
export function formatDate(date: DateKey, { dateOrder }: Conventions, style: DateStyle = {}): string {
  const day = Number(date.slice(8));
  const month = style.long ? monthName(date) : shortMonthName(date);
  const year = style.year ? date.slice(0, 4) : '';
  const body = {
    dmy: `${day} ${month} ${year}`,
    mdy: `${month} ${day}${year && `, ${year}`}`,
    ymd: `${year} ${month} ${day}`,
  }[dateOrder].trim();
  if (!style.weekday) return body;
  const weekday = (style.long ? WEEKDAY_NAMES : SHORT_WEEKDAY_NAMES)[weekdayOf(date)];
  return dateOrder === 'dmy' ? `${weekday} ${body}` : `${weekday}, ${body}`;
}

/** `Today`, or the date with its weekday, and with its year when that is not this one. */
export const formatDay = (date: DateKey, today: DateKey, conventions: Conventions, long = false): string =>
  date === today
    ? 'Today'
    : formatDate(date, conventions, { weekday: true, year: date.slice(0, 4) !== today.slice(0, 4), long });

export const formatMoment = (at: Timestamp, today: DateKey, conventions: Conventions): string =>
  `${formatDay(dateOf(at), today, conventions)}, ${formatTime(at, conventions)}`;

const FRACTIONS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** A number of tablets or units: `½`, `1½`, `2` or `0.3`. */
export function formatAmount(amount: number): string {
  const fraction = FRACTIONS[amount % 1];
  return fraction ? `${Math.floor(amount) || ''}${fraction}` : String(amount);
}

export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count} ${count === 1 ? noun : plural}`;

/** The first of `total` items: "a, b and 2 more". */
export const andMore = (shown: readonly string[], total: number): string =>
  total > shown.length ? `${shown.join(', ')} and ${total - shown.length} more` : shown.join(', ');

/** The running timer: `01:05`, then `1:40:00`. */
export function formatTimer(seconds: number): string {
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return seconds < 3600 ? rest : `${Math.floor(seconds / 3600)}:${rest}`;
}

const UNITS = [
  { size: 86_400, per: Infinity, short: 'd', spoken: 'day' },
  { size: 3600, per: 24, short: 'h', spoken: 'hour' },
  { size: 60, per: 60, short: 'min', spoken: 'minute' },
  { size: 1, per: 60, short: 's', spoken: 'second' },
];

/** The two largest units: `1 min 5 s`, or spoken, `1 minute 5 seconds`. */
export function formatDurationInUnits(seconds: number, style: 'short' | 'spoken' = 'short'): string {
  const first = UNITS.findIndex(({ size }) => Math.max(seconds, 1) >= size);
  return UNITS.slice(first, first + 2)
    .map((unit) => ({ ...unit, amount: Math.floor(seconds / unit.size) % unit.per }))
    .filter(({ amount }, index) => index === 0 || amount > 0)
    .map(({ amount, short, spoken }) => (style === 'short' ? `${amount} ${short}` : counted(amount, spoken)))
    .join(' ');
}

/** For History: `20 s`, `1:05 min`, `20 min`, `2 h 10 min` or `1 d 8 h`. None of them reads as a clock time. */
export const formatDuration = (seconds: number): string =>
  seconds > 60 && seconds < 3600 && seconds % 60 > 0
    ? `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)} min`
    : formatDurationInUnits(seconds);
