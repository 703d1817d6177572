import { overlaid } from '@/domain/records/answers';
import type { DailyLog } from '@/domain/records/records';

export const IMPACTS = ['inBed', 'offWork', 'noDriving'] as const;
export const HABITS = ['skippedMeal', 'caffeine', 'alcohol', 'menstruation'] as const;

/** A question of the daily log that is answered yes or no. */
export type DayFlag = (typeof IMPACTS)[number] | (typeof HABITS)[number];

/** "None of these": no to each habit and each of the user's own factors that has no answer yet. */
export function noToTheRest(log: DailyLog, ownFactors: readonly string[]): DailyLog {
  const noes = (names: readonly string[]): Record<string, false> =>
    Object.fromEntries(names.map((name) => [name, false]));
  return overlaid<DailyLog>(
    { date: log.date, ...noes(HABITS), ...(ownFactors.length > 0 && { factors: noes(ownFactors) }) },
    log,
  );
}

const SLEEP_STEP_HOURS = 0.5;
const FIRST_SLEEP_HOURS = 7;
const MOST_SLEEP_HOURS = 24;

/** The next half hour up or down. From no answer, the first step lands on a common night's sleep. */
export function stepSleep(hours: number | undefined, direction: 1 | -1): number {
  if (hours === undefined) return FIRST_SLEEP_HOURS;
  const steps = (direction > 0 ? Math.floor : Math.ceil)(hours / SLEEP_STEP_HOURS) + direction;
  return Math.min(MOST_SLEEP_HOURS, Math.max(0, steps * SLEEP_STEP_HOURS));
}
