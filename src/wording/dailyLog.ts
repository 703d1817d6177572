import { notableAnswers } from '@/domain/history/notable';
import type { DayFlag } from '@/domain/logging/dailyLog';
import { PERIODS, type DailyLog, type Period } from '@/domain/records/records';
import { describeEar } from './ears';
import { ACTIVITY_TEXT, HEADACHE_LEVEL_TEXT, LEVEL_TEXT, SEVERITY_TEXT } from './inSentence';
import { detailsOf, type RowFields } from './rowFields';

export const DAILY_LOG = 'Daily log';

export const DAY_FLAG_WORDS: Record<DayFlag, { yes: string; no: string }> = {
  inBed: { yes: 'In bed', no: 'Not in bed' },
  offWork: { yes: 'Off work', no: 'Not off work' },
  noDriving: { yes: 'Could not drive', no: 'Could drive' },
  skippedMeal: { yes: 'Skipped a meal', no: 'No skipped meal' },
  caffeine: { yes: 'Caffeine', no: 'No caffeine' },
  alcohol: { yes: 'Alcohol', no: 'No alcohol' },
  menstruation: { yes: 'Menstruation', no: 'No menstruation' },
};

const PERIOD_MARKS: Record<Period, (severity: string) => string> = {
  morning: (severity) => `Morning headache: ${severity}`,
  afternoon: (severity) => `Afternoon headache: ${severity}`,
  night: (severity) => `Night headache: ${severity}`,
};

const flagged =
  (flag: DayFlag) =>
  (answer: boolean): string =>
    DAY_FLAG_WORDS[flag][answer ? 'yes' : 'no'];

const FIELDS: RowFields<DailyLog> = {
  date: 'inHeading',
  dizziness: (level) => `Dizziness: ${LEVEL_TEXT[level]}`,
  headacheLevel: (level) => `Headache: ${HEADACHE_LEVEL_TEXT[level]}`,
  headachePeriods: (marks) =>
    PERIODS.flatMap((period) => {
      const mark = marks[period];
      return mark === undefined ? [] : PERIOD_MARKS[period](SEVERITY_TEXT[mark]);
    }),
  distress: (level) => `Distress: ${LEVEL_TEXT[level]}`,
  activity: (level) => `Could do: ${ACTIVITY_TEXT[level]}`,
  earLeft: (ear) => describeEar('earLeft', ear),
  earRight: (ear) => describeEar('earRight', ear),
  inBed: flagged('inBed'),
  offWork: flagged('offWork'),
  noDriving: flagged('noDriving'),
  sleepHours: (hours) => `Sleep: ${hours} h`,
  stress: (level) => `Stress: ${LEVEL_TEXT[level]}`,
  skippedMeal: flagged('skippedMeal'),
  caffeine: flagged('caffeine'),
  alcohol: flagged('alcohol'),
  menstruation: flagged('menstruation'),
  factors: (answers) =>
    Object.entries(answers).flatMap(([name, answer]) =>
      answer === undefined ? [] : answer ? `${name}: yes` : `${name}: no`,
    ),
  note: (note) => note,
  updatedAt: 'notShown',
};

/** A few words for each answer, such as "Dizziness: slight" or "No alcohol". */
export const describeDailyLog = (log: DailyLog): string[] => detailsOf(FIELDS, log);

/** Only what stands out. Search reads this, so that "alcohol" does not find "No alcohol". */
export const describeNotable = (log: DailyLog): string[] => describeDailyLog(notableAnswers(log));

export const NOTHING_NOTABLE = 'Nothing to note';
