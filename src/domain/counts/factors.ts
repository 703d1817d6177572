import type { DailyLog, Kind } from '@/domain/records/records';
import type { Day } from './days';
import { affectedShare, type Share } from './shares';

export const SHORT_SLEEP_HOURS = 6;
export const HIGH_STRESS = 3;

/** Each gives undefined for a day on which it was not answered. */
const FACTOR_TESTS = {
  shortSleep: ({ sleepHours }) => (sleepHours === undefined ? undefined : sleepHours < SHORT_SLEEP_HOURS),
  highStress: ({ stress }) => (stress === undefined ? undefined : stress >= HIGH_STRESS),
  skippedMeal: (log) => log.skippedMeal,
  caffeine: (log) => log.caffeine,
  alcohol: (log) => log.alcohol,
  menstruation: (log) => log.menstruation,
} satisfies Record<string, (log: DailyLog) => boolean | undefined>;

export type Factor = keyof typeof FACTOR_TESTS;

export interface FactorSummary {
  factor: Factor;
  present: Share;
  absent: Share;
}

/** Affected days with and without each factor. A factor that no recorded day answers is left out. */
export function factorSummaries(days: readonly Day[], kind: Kind): FactorSummary[] {
  return (Object.keys(FACTOR_TESTS) as Factor[])
    .map((factor) => {
      const group = (answer: boolean): Share =>
        affectedShare(
          days.filter(({ log }) => log && FACTOR_TESTS[factor](log) === answer),
          kind,
        );
      return { factor, present: group(true), absent: group(false) };
    })
    .filter(({ present, absent }) => present.of + absent.of > 0);
}
