import type { Kind } from '@/domain/records/records';
import {
  monthRange,
  windowEndingToday,
  type DateKey,
  type DateRange,
  type MonthKey,
} from '@/domain/time/dates';
import type { Day } from './days';
import { affectedShare, type Share } from './shares';

export const SHORT_SLEEP_HOURS = 6;
export const HIGH_STRESS = 3;

export const FACTOR_SPANS = ['month', 'quarter', 'year', 'all'] as const;
export type FactorSpan = (typeof FACTOR_SPANS)[number];
/** A calendar month has too few days to count when it has just begun. */
export const USUAL_FACTOR_SPAN: FactorSpan = 'quarter';

const SPAN_DAYS = { quarter: 90, year: 365 };

/** `month` is the one on show, and `firstMonth` the diary's first. */
export function factorRange(
  span: FactorSpan,
  { month, firstMonth }: Record<'month' | 'firstMonth', MonthKey>,
  today: DateKey,
): DateRange {
  if (span === 'month') return monthRange(month);
  if (span === 'all') return { ...windowEndingToday(today, 1), from: monthRange(firstMonth).from };
  return windowEndingToday(today, SPAN_DAYS[span]);
}

/** Gives undefined for a day on which the factor was not answered. */
type FactorTest = (day: Day) => boolean | undefined;

const FACTOR_TESTS = {
  shortSleep: ({ log }) => (log?.sleepHours === undefined ? undefined : log.sleepHours < SHORT_SLEEP_HOURS),
  highStress: ({ log }) => (log?.stress === undefined ? undefined : log.stress >= HIGH_STRESS),
  skippedMeal: ({ log }) => log?.skippedMeal,
  caffeine: ({ log }) => log?.caffeine,
  alcohol: ({ log }) => log?.alcohol,
  menstruation: ({ log }) => log?.menstruation,
} satisfies Record<string, FactorTest>;

export type PresetFactor = keyof typeof FACTOR_TESTS;
/** One of the user's own goes by its name. */
export type Factor = PresetFactor | { own: string };

export interface FactorSummary {
  factor: Factor;
  present: Share;
  absent: Share;
}

/** Affected days with and without each factor. A factor that no recorded day answers is left out. */
export function factorSummaries(days: readonly Day[], kind: Kind): FactorSummary[] {
  const ownNames = new Set(days.flatMap(({ log }) => Object.keys(log?.factors ?? {})));
  const tests = [
    ...(Object.entries(FACTOR_TESTS) as [Factor, FactorTest][]),
    ...[...ownNames].sort().map((own): [Factor, FactorTest] => [{ own }, ({ log }) => log?.factors?.[own]]),
  ];
  return tests
    .map(([factor, test]) => {
      const group = (answer: boolean): Share =>
        affectedShare(
          days.filter((day) => test(day) === answer),
          kind,
        );
      return { factor, present: group(true), absent: group(false) };
    })
    .filter(({ present, absent }) => present.of + absent.of > 0);
}
