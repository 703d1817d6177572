import type { LookBackCount } from '@/domain/counts/lookBack';
import { durationSec } from '@/domain/logging/episodes';
import type { Collection, DailyLog, LookBack, RecordOf, Records } from '@/domain/records/records';
import {
  ACTIVITY_WORDS,
  EFFECT_WORDS,
  HEADACHE_LEVEL_WORDS,
  HEADACHE_TYPE_WORDS,
  KIND_WORDS,
  MEDICATION_TYPE_WORDS,
  SEVERITY_WORDS,
} from '@/wording/labels';
import { trendWords } from '@/wording/lookBack';
import { medicineName } from '@/wording/medicines';
import { asIs, chips, ear, level, moment, word, yesOrNo, type Cell, type Column } from './csvColumns';

// Headers are the format that people's spreadsheets rely on, so they never follow a label. Cells are the app's words.

type Columns<V, R> = Column<V, R>[] | ((diary: Records) => Column<V, R>[]) | 'leftOut';

interface Table<R> {
  /** The date or time that puts the rows in order. Without one they stay as they were added. */
  at?: (record: R) => string;
  /** Each field's columns, in the file's order. A new field does not compile until it is named here. */
  fields: { [F in keyof Required<R>]: Columns<R[F], R> };
}

const severity = word(SEVERITY_WORDS);

export const FACTOR_PREFIX = 'Factor: ';

export const COUNT_HEADERS: Record<LookBackCount, string> = {
  vertigoDays: 'Vertigo days',
  vertigoFreeDays: 'Vertigo-free days',
  vertigoUnrecordedDays: 'Days not recorded (vertigo)',
  dizzySpells: 'Dizzy spells',
  headacheDays: 'Headache days',
  headacheFreeDays: 'Headache-free days',
  headacheUnrecordedDays: 'Days not recorded (headache)',
  medicationDays: 'Medication days',
  daysInBed: 'Days in bed',
  daysOffWork: 'Days off work',
  daysNotDriving: 'Days not driving',
};

const COUNT_COLUMNS = Object.entries(COUNT_HEADERS).map(
  ([name, header]): Column<LookBack['counts'], LookBack> => [
    header,
    ({ [name]: count }) => (typeof count === 'number' ? count : undefined),
  ],
);

/** One for each of the user's own factors that any day answers. The prefix keeps it apart from a built-in column. */
function factorColumns({ dailyLogs }: Records): Column<DailyLog['factors'], DailyLog>[] {
  const answers = dailyLogs.flatMap(({ factors = {} }) => Object.entries(factors));
  const names = new Set(answers.flatMap(([name, answer]) => (answer === undefined ? [] : name)));
  return [...names]
    .sort()
    .map((name) => [
      FACTOR_PREFIX + name,
      (factors = {}) => (Object.hasOwn(factors, name) ? yesOrNo(factors[name]) : undefined),
    ]);
}

const TABLES: { [C in Collection]: Table<RecordOf<C>> } = {
  episodes: {
    at: ({ startedAt }) => startedAt,
    fields: {
      kind: [['Kind', word(KIND_WORDS)]],
      startedAt: moment('Start date', 'Start time', 'Start time zone'),
      endedAt: moment('End date', 'End time', 'End time zone'),
      endUnknown: [
        ['End unknown', yesOrNo],
        ['Duration (seconds)', (_, episode) => durationSec(episode)],
      ],
      severity: [['Severity', severity]],
      symptoms: [['Symptoms', chips]],
      painSites: [['Pain location', chips]],
      triggers: [['Triggers', chips]],
      earLeft: ear('Left'),
      earRight: ear('Right'),
      pressureHpa: [['Pressure (hPa)', asIs]],
      notes: [['Notes', asIs]],
      headacheType: [['Headache type', word(HEADACHE_TYPE_WORDS)]],
      timeUnknown: [['Time unknown', yesOrNo]],
      id: [['Id', asIs]],
      createdAt: 'leftOut',
      updatedAt: 'leftOut',
    },
  },
  doses: {
    at: ({ takenAt }) => takenAt,
    fields: {
      takenAt: moment(),
      medicationId: [
        ['Medicine', (_, dose, { medications }) => medicineName(medications, dose)],
        [
          'Type',
          (id, _, { medications }) =>
            word(MEDICATION_TYPE_WORDS)(medications.find((other) => other.id === id)?.type),
        ],
      ],
      effect: [['Effect', word(EFFECT_WORDS)]],
      episodeId: [['Episode id', asIs]],
      amount: [['Amount', asIs]],
      strength: [['Strength', asIs]],
      id: [
        ['Id', asIs],
        ['Medicine id', (_, { medicationId }) => medicationId],
      ],
      updatedAt: 'leftOut',
    },
  },
  medications: {
    fields: {
      name: [['Name', asIs]],
      type: [['Type', word(MEDICATION_TYPE_WORDS)]],
      isPreventive: [['Preventive', yesOrNo]],
      preventiveStart: [['Preventive since', (date, { isPreventive }) => (isPreventive ? date : undefined)]],
      archived: [['Deleted', yesOrNo]],
      strength: [['Strength', asIs]],
      preventiveEnd: [['Preventive until', (date, { isPreventive }) => (isPreventive ? date : undefined)]],
      id: [['Id', asIs]],
      updatedAt: 'leftOut',
    },
  },
  dailyLogs: {
    at: ({ date }) => date,
    fields: {
      date: [['Date', asIs]],
      dizziness: [['Dizziness', level]],
      distress: [['Distress', level]],
      activity: [['Activity', word(ACTIVITY_WORDS)]],
      earLeft: ear('Left'),
      earRight: ear('Right'),
      inBed: [['In bed', yesOrNo]],
      offWork: [['Off work', yesOrNo]],
      noDriving: [['Could not drive', yesOrNo]],
      headacheLevel: [['Headache', word(HEADACHE_LEVEL_WORDS)]],
      headachePeriods: [
        ['Morning headache', (marks) => severity(marks?.morning)],
        ['Afternoon headache', (marks) => severity(marks?.afternoon)],
        ['Night headache', (marks) => severity(marks?.night)],
      ],
      sleepHours: [['Sleep (hours)', asIs]],
      stress: [['Stress', level]],
      skippedMeal: [['Skipped a meal', yesOrNo]],
      caffeine: [['Caffeine', yesOrNo]],
      alcohol: [['Alcohol', yesOrNo]],
      menstruation: [['Menstruation', yesOrNo]],
      note: [['Note', asIs]],
      factors: factorColumns,
      updatedAt: 'leftOut',
    },
  },
  warningSigns: {
    at: ({ at }) => at,
    fields: {
      at: moment(),
      signs: [['Signs', chips]],
      note: [['Note', asIs]],
      id: [['Id', asIs]],
      updatedAt: 'leftOut',
    },
  },
  lookBacks: {
    at: ({ periodEnd }) => periodEnd,
    fields: {
      periodStart: [['From', asIs]],
      periodEnd: [['To', asIs]],
      answers: [
        ['Next to the 30 days before', ([trend = '']) => trendWords(trend)],
        ['What helped', (answers) => answers[1]],
        ['To ask the doctor', (answers) => answers[2]],
      ],
      counts: COUNT_COLUMNS,
      incomplete: [['Counts may be too low', yesOrNo]],
      id: [['Id', asIs]],
      createdAt: 'leftOut',
      updatedAt: 'leftOut',
    },
  },
  appointments: {
    at: ({ at = '9999' }) => at,
    fields: {
      at: moment(),
      place: [['Clinic', asIs]],
      questions: [['Questions', (questions) => questions.join('\n')]],
      id: [['Id', asIs]],
      updatedAt: 'leftOut',
    },
  },
};

function rowsOf<R extends object>({ at, fields }: Table<R>, records: readonly R[], diary: Records): Cell[][] {
  const columns = (Object.keys(fields) as (keyof R)[]).flatMap((field) => {
    const own: Columns<R[keyof R], R> = fields[field];
    if (own === 'leftOut') return [];
    return (Array.isArray(own) ? own : own(diary)).map(([header, cell]) => ({ field, header, cell }));
  });
  const rows = records
    .map((record) => ({ record, order: at ? Date.parse(at(record)) : 0 }))
    .sort((a, b) => a.order - b.order)
    .map(({ record }) => columns.map(({ field, cell }) => cell(record[field], record, diary)));
  return [columns.map(({ header }) => header), ...rows];
}

/** A header row, then a row for each record, earliest first. */
export const tableOf = <C extends Collection>(collection: C, diary: Records): Cell[][] =>
  rowsOf<RecordOf<C>>(TABLES[collection], diary[collection], diary);
