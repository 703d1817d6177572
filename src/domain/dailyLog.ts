import type { DailyLog } from './records';

export const IMPACTS = ['inBed', 'offWork', 'noDriving'] as const;
export const HABITS = ['skippedMeal', 'caffeine', 'alcohol', 'menstruation'] as const;

/** A question of the daily log that is answered yes or no. */
export type DayFlag = (typeof IMPACTS)[number] | (typeof HABITS)[number];

/** "None of these": no to each question that has no answer yet. */
export const noToTheRest = (log: DailyLog, flags: readonly DayFlag[]): DailyLog => ({
  ...log,
  ...Object.fromEntries(flags.map((flag) => [flag, log[flag] ?? false])),
});
