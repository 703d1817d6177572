import type { Trend, TrendMonth } from '@/domain/counts/trend';
import type { Course } from '@/domain/medicines/courses';
import type { Kind } from '@/domain/records/records';
import type { MonthKey } from '@/domain/time/dates';
import { CONDITION_COUNTS } from './days';
import { counted, formatDate, formatMonth, monthInitial, shortMonthName, type Conventions } from './formats';

export const TREND_TITLES: Record<Kind, string> = { vertigo: 'Vertigo days', headache: 'Headache days' };

/** For a column with room for so many letters. */
export const monthLabel = (month: MonthKey, letters: number): string =>
  letters < 3 ? monthInitial(month) : shortMonthName(month);

export const affectedOfRecorded = (
  { affected, recorded }: Pick<TrendMonth, 'affected' | 'recorded'>,
  kind: Kind,
): string => `${CONDITION_COUNTS[kind].days(affected)} of ${recorded} recorded`;

export function trendMonthWords(counts: TrendMonth, kind: Kind): string {
  const { month, recorded, rescue, thin } = counts;
  return [
    formatMonth(month),
    recorded > 0 ? affectedOfRecorded(counts, kind) : 'not recorded',
    recorded > 0 && thin && 'few days recorded',
    rescue > 0 && `${counted(rescue, 'day')} with rescue medicine`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function courseDates({ medicine: { name }, start, stop }: Course, conventions: Conventions): string {
  const [from, to] = [start, stop].map((date) => date && formatDate(date, conventions, { year: true }));
  if (from && to) return `${name} started ${from} and stopped ${to}`;
  if (from) return `${name} started ${from}`;
  return to ? `${name} stopped ${to}` : `${name} throughout`;
}

/** The chart in a few sentences. Only months that are recorded well enough are named as the most and the fewest. */
export function trendSummary({ kind, months, courses }: Trend, conventions: Conventions): string {
  const sum = (name: 'affected' | 'recorded' | 'rescue'): number =>
    months.reduce((total, month) => total + month[name], 0);
  const full = months.filter(({ thin }) => !thin).sort((a, b) => a.affected - b.affected);
  const [fewest, most] = [full[0], full.at(-1)];
  const thin = months.length - full.length;
  return [
    `Chart of ${counted(months.length, 'month')}: ${CONDITION_COUNTS[kind].days(sum('affected'))} of ${sum('recorded')} recorded, and ${counted(sum('rescue'), 'day')} with rescue medicine`,
    ...(fewest && most && fewest.affected < most.affected
      ? [`Most: ${trendMonthWords(most, kind)}`, `Fewest: ${trendMonthWords(fewest, kind)}`]
      : []),
    ...(thin > 0 ? [`${counted(thin, 'month')} with few or no days recorded`] : []),
    ...courses.map((course) => courseDates(course, conventions)),
  ]
    .map((sentence) => `${sentence}.`)
    .join(' ');
}
