import { coursesIn, type Course } from '@/domain/medicines/courses';
import type { Kind, Medication } from '@/domain/records/records';
import { daysInMonth, monthOf, type DateKey, type MonthKey } from '@/domain/time/dates';
import { countDays, type Day } from './days';

/** 20 days of 30. */
const ENOUGH_RECORDED = 2 / 3;

/** Too little of the whole month is recorded for its count to stand beside another month's. */
export const isThin = (month: MonthKey, recorded: number): boolean =>
  recorded < daysInMonth(month) * ENOUGH_RECORDED;

export interface TrendMonth {
  month: MonthKey;
  daysInMonth: number;
  affected: number;
  recorded: number;
  /** Days of the range, up to today, with no answer. */
  unrecorded: number;
  /** Days with rescue medicine. */
  rescue: number;
  thin: boolean;
}

export interface Trend {
  kind: Kind;
  months: TrendMonth[];
  courses: Course[];
}

/** Splits days that are in order by their month. */
export function byMonth<D extends Day>(days: readonly D[]): Map<MonthKey, D[]> {
  const months = new Map<MonthKey, D[]>();
  for (const day of days) {
    const month = monthOf(day.date);
    if (!months.get(month)?.push(day)) months.set(month, [day]);
  }
  return months;
}

/** One condition, month by month. `days` are consecutive, and may begin or end within a month. */
export function trendOf(
  days: readonly Day[],
  kind: Kind,
  medications: readonly Medication[],
  today: DateKey,
): Trend {
  const months = [...byMonth(days)].map(([month, own]): TrendMonth => {
    const counts = countDays(own, today);
    const { affected, recorded, unrecorded } = counts[kind];
    const length = daysInMonth(month);
    const thin = isThin(month, recorded);
    return { month, daysInMonth: length, affected, recorded, unrecorded, rescue: counts.medication, thin };
  });
  const [from, last] = [days[0]?.date, days.at(-1)?.date];
  const courses = from && last ? coursesIn(medications, { from, to: last < today ? last : today }) : [];
  return { kind, months, courses };
}
