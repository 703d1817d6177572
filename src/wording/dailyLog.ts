import { HABITS, IMPACTS, type DayFlag } from '@/domain/logging/dailyLog';
import { PERIODS, type DailyLog } from '@/domain/records/records';
import { describeEars } from './ears';
import { ACTIVITY_WORDS, HEADACHE_LEVEL_WORDS, LEVEL_WORDS, PERIOD_WORDS, SEVERITY_WORDS } from './labels';

export const DAY_FLAG_WORDS: Record<DayFlag, { yes: string; no: string }> = {
  inBed: { yes: 'In bed', no: 'Not in bed' },
  offWork: { yes: 'Off work', no: 'Not off work' },
  noDriving: { yes: 'Could not drive', no: 'Could drive' },
  skippedMeal: { yes: 'Skipped a meal', no: 'No skipped meal' },
  caffeine: { yes: 'Caffeine', no: 'No caffeine' },
  alcohol: { yes: 'Alcohol', no: 'No alcohol' },
  menstruation: { yes: 'Menstruation', no: 'No menstruation' },
};

const rated = <T extends string | number>(
  subject: string,
  words: Record<T, string>,
  value: T | undefined,
): string[] => (value === undefined ? [] : [`${subject}: ${words[value].toLowerCase()}`]);

const flagged = (log: DailyLog, flags: readonly DayFlag[]): string[] =>
  flags.flatMap((flag) => (log[flag] === undefined ? [] : [DAY_FLAG_WORDS[flag][log[flag] ? 'yes' : 'no']]));

/** A few words for each answer, such as "Dizziness: slight" or "No alcohol". What is not answered is left out. */
export const describeDailyLog = (log: DailyLog): string[] => [
  ...rated('Dizziness', LEVEL_WORDS, log.dizziness),
  ...rated('Headache', HEADACHE_LEVEL_WORDS, log.headacheLevel),
  ...PERIODS.flatMap((period) =>
    rated(`${PERIOD_WORDS[period]} headache`, SEVERITY_WORDS, log.headachePeriods?.[period]),
  ),
  ...rated('Distress', LEVEL_WORDS, log.distress),
  ...rated('Activity', ACTIVITY_WORDS, log.activity),
  ...describeEars(log),
  ...flagged(log, IMPACTS),
  ...(log.sleepHours === undefined ? [] : [`Sleep: ${log.sleepHours} h`]),
  ...rated('Stress', LEVEL_WORDS, log.stress),
  ...flagged(log, HABITS),
];
