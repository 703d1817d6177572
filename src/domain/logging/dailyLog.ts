import type { DailyLog } from '@/domain/records/records';

export const IMPACTS = ['inBed', 'offWork', 'noDriving'] as const;
export const HABITS = ['skippedMeal', 'caffeine', 'alcohol', 'menstruation'] as const;

/** A question of the daily log that is answered yes or no. */
export type DayFlag = (typeof IMPACTS)[number] | (typeof HABITS)[number];

/** "None of these": no to each question that has no answer yet. */
export const noToTheRest = (log: DailyLog, flags: readonly DayFlag[]): DailyLog => ({
  ...log,
  ...Object.fromEntries(flags.map((flag) => [flag, log[flag] ?? false])),
});

const SLEEP_STEP_HOURS = 0.5;
const FIRST_SLEEP_HOURS = 7;
const MOST_SLEEP_HOURS = 24;

/** The next half hour up or down. From no answer, the first step lands on a common night's sleep. */
export function stepSleep(hours: number | undefined, direction: 1 | -1): number {
  if (hours === undefined) return FIRST_SLEEP_HOURS;
  const steps = (direction > 0 ? Math.floor : Math.ceil)(hours / SLEEP_STEP_HOURS) + direction;
  return Math.min(MOST_SLEEP_HOURS, Math.max(0, steps * SLEEP_STEP_HOURS));
}
