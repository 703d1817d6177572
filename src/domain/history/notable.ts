import { HIGH_STRESS, SHORT_SLEEP_HOURS } from '@/domain/counts/factors';
import type { DailyLog } from '@/domain/records/records';

/** A group of answers without its noes and zeros. */
export const aboveZero = <T extends object>(answers: T | undefined): Partial<T> =>
  Object.fromEntries(Object.entries(answers ?? {}).filter(([, answer]) => answer)) as Partial<T>;

/** The log without what was as it should be: no zero, no "no", and sleep and stress only past their cut-offs. */
export function notableAnswers(log: DailyLog): DailyLog {
  const { date, headacheLevel, sleepHours = SHORT_SLEEP_HOURS, stress = 0 } = log;
  return {
    ...aboveZero(log),
    date,
    headacheLevel: headacheLevel === 'none' ? undefined : headacheLevel,
    headachePeriods: aboveZero(log.headachePeriods),
    earLeft: aboveZero(log.earLeft),
    earRight: aboveZero(log.earRight),
    factors: aboveZero(log.factors),
    sleepHours: sleepHours < SHORT_SLEEP_HOURS ? sleepHours : undefined,
    stress: stress >= HIGH_STRESS ? stress : undefined,
  };
}
