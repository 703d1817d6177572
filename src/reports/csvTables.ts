import { DAY_FLAG_WORDS } from '@/wording/dailyLog';
import { COUNT_WORDS } from '@/wording/summaries';
import {
  ACTIVITY_WORDS,
  EAR_SYMPTOM_WORDS,
  EAR_WORDS,
  EFFECT_WORDS,
  HEADACHE_LEVEL_WORDS,
  KIND_WORDS,
  LEVEL_WORDS,
  MEDICATION_TYPE_WORDS,
  PERIOD_WORDS,
  SEVERITY_WORDS,
} from '@/wording/labels';
import { HABITS, IMPACTS, type DayFlag } from '@/domain/logging/dailyLog';
import { durationSec } from '@/domain/logging/episodes';
import { capitalised } from '@/wording/formats';
import {
  EARS,
  EAR_SYMPTOMS,
  PERIODS,
  medicineName,
  type Collection,
  type DailyLog,
  type EarSide,
  type LookBack,
  type RecordOf,
  type Records,
} from '@/domain/records/records';
import { dateOf, wallTimeOf, type Timestamp } from '@/domain/time/timestamps';

/** Undefined is a blank cell. */
type Cell = string | number | undefined;
type Column<R> = [header: string, cell: (record: R, diary: Records) => Cell];

interface Table<R> {
  /** The date or time that puts the rows in order. Without one they stay as they were added. */
  at?: (record: R) => string;
  columns: Column<R>[];
}

const word = <T extends string | number>(words: Record<T, string>, value: T | undefined): Cell =>
  value === undefined ? undefined : words[value];

const yesOrNo = (value: boolean | undefined): Cell =>
  value === undefined ? undefined : value ? 'Yes' : 'No';

const listed = (texts: readonly string[]): Cell => texts.join('; ');

/** A spreadsheet reads a date and a clock time, but not a timestamp with an offset, and takes `+01:00` for a formula. */
function moment<R>(headers: [string, string, string], of: (record: R) => Timestamp | undefined): Column<R>[] {
  const column = (header: string, write: (at: Timestamp) => string): Column<R> => [
    header,
    (record) => {
      const at = of(record);
      return at && write(at);
    },
  ];
  return [
    column(headers[0], dateOf),
    column(headers[1], (at) => wallTimeOf(at).slice(11)),
    column(headers[2], (at) => `UTC${at.endsWith('Z') ? '+00:00' : at.slice(-6)}`),
  ];
}

const WHEN: [string, string, string] = ['Date', 'Time', 'Time zone'];
const ID: Column<{ id: string }> = ['Id', ({ id }) => id];

const EAR_COLUMNS = EARS.flatMap((side) =>
  EAR_SYMPTOMS.map((symptom): Column<Pick<DailyLog, EarSide>> => [
    `${EAR_WORDS[side]} ${EAR_SYMPTOM_WORDS[symptom].toLowerCase()}`,
    (record) => word(LEVEL_WORDS, record[side]?.[symptom]),
  ]),
);

const flagColumn = (flag: DayFlag): Column<DailyLog> => [
  DAY_FLAG_WORDS[flag].yes,
  (log) => yesOrNo(log[flag]),
];

/** On screen, a heading tells these two apart. */
const COUNT_HEADERS = {
  ...COUNT_WORDS,
  vertigoUnrecordedDays: 'Days not recorded (vertigo)',
  headacheUnrecordedDays: 'Days not recorded (headache)',
};

const COUNT_COLUMNS = Object.entries(COUNT_HEADERS).map(([name, header]): Column<LookBack> => [
  header,
  ({ counts: { [name]: count } }) => (typeof count === 'number' ? count : undefined),
]);

const TABLES: { [C in Collection]: Table<RecordOf<C>> } = {
  episodes: {
    at: ({ startedAt }) => startedAt,
    columns: [
      ['Kind', ({ kind }) => KIND_WORDS[kind]],
      ...moment<RecordOf<'episodes'>>(['Start date', 'Start time', 'Start time zone'], (e) => e.startedAt),
      ...moment<RecordOf<'episodes'>>(['End date', 'End time', 'End time zone'], (e) => e.endedAt),
      ['End unknown', ({ endUnknown }) => yesOrNo(endUnknown)],
      ['Duration (seconds)', durationSec],
      ['Severity', ({ severity }) => word(SEVERITY_WORDS, severity)],
      ['Symptoms', ({ symptoms }) => listed(symptoms)],
      ['Pain location', ({ painSites }) => listed(painSites)],
      ['Triggers', ({ triggers }) => listed(triggers)],
      ...EAR_COLUMNS,
      ['Pressure (hPa)', ({ pressureHpa }) => pressureHpa],
      ['Notes', ({ notes }) => notes],
      ID,
    ],
  },
  doses: {
    at: ({ takenAt }) => takenAt,
    columns: [
      ...moment<RecordOf<'doses'>>(WHEN, ({ takenAt }) => takenAt),
      ['Medicine', (dose, { medications }) => medicineName(medications, dose)],
      [
        'Type',
        ({ medicationId }, { medications }) =>
          word(MEDICATION_TYPE_WORDS, medications.find(({ id }) => id === medicationId)?.type),
      ],
      ['Effect', ({ effect }) => word(EFFECT_WORDS, effect)],
      ['Episode id', ({ episodeId }) => episodeId],
      ID,
    ],
  },
  medications: {
    columns: [
      ['Name', ({ name }) => name],
      ['Type', ({ type }) => MEDICATION_TYPE_WORDS[type]],
      ['Preventive', ({ isPreventive }) => yesOrNo(isPreventive)],
      [
        'Preventive since',
        ({ isPreventive, preventiveStart }) => (isPreventive ? preventiveStart : undefined),
      ],
      ['Deleted', ({ archived }) => yesOrNo(archived)],
      ID,
    ],
  },
  dailyLogs: {
    at: ({ date }) => date,
    columns: [
      ['Date', ({ date }) => date],
      ['Dizziness', ({ dizziness }) => word(LEVEL_WORDS, dizziness)],
      ['Distress', ({ distress }) => word(LEVEL_WORDS, distress)],
      ['Activity', ({ activity }) => word(ACTIVITY_WORDS, activity)],
      ...EAR_COLUMNS,
      ...IMPACTS.map(flagColumn),
      ['Headache', ({ headacheLevel }) => word(HEADACHE_LEVEL_WORDS, headacheLevel)],
      ...PERIODS.map((period): Column<DailyLog> => [
        `${PERIOD_WORDS[period]} headache`,
        ({ headachePeriods }) => word(SEVERITY_WORDS, headachePeriods?.[period]),
      ]),
      ['Sleep (hours)', ({ sleepHours }) => sleepHours],
      ['Stress', ({ stress }) => word(LEVEL_WORDS, stress)],
      ...HABITS.map(flagColumn),
    ],
  },
  warningSigns: {
    at: ({ at }) => at,
    columns: [
      ...moment<RecordOf<'warningSigns'>>(WHEN, ({ at }) => at),
      ['Signs', ({ signs }) => listed(signs)],
      ['Note', ({ note }) => note],
      ID,
    ],
  },
  lookBacks: {
    at: ({ periodEnd }) => periodEnd,
    columns: [
      ['From', ({ periodStart }) => periodStart],
      ['To', ({ periodEnd }) => periodEnd],
      ['Next to the 30 days before', ({ answers }) => capitalised(answers[0] ?? '')],
      ['What helped', ({ answers }) => answers[1]],
      ['To ask the doctor', ({ answers }) => answers[2]],
      ...COUNT_COLUMNS,
      ID,
    ],
  },
  appointments: {
    at: ({ at }) => at,
    columns: [
      ...moment<RecordOf<'appointments'>>(WHEN, ({ at }) => at),
      ['Clinic', ({ place }) => place],
      ['Questions', ({ questions }) => questions.join('\n')],
      ID,
    ],
  },
};

/** A header row, then a row for each record, earliest first. */
export function tableOf<C extends Collection>(collection: C, diary: Records): Cell[][] {
  const { at, columns }: Table<RecordOf<C>> = TABLES[collection];
  const rows = diary[collection]
    .map((record) => ({ record, order: at ? Date.parse(at(record)) : 0 }))
    .sort((a, b) => a.order - b.order)
    .map(({ record }) => columns.map(([, cell]) => cell(record, diary)));
  return [columns.map(([header]) => header), ...rows];
}
