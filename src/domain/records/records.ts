import * as v from 'valibot';
import { dateOf, msBetween } from '@/domain/time/timestamps';
import { answer, between, date, flag, id, note, oneOf, rule, text, texts, timestamp } from './fields';

export const KINDS = ['vertigo', 'headache'] as const;
export const LEVELS = [0, 1, 2, 3, 4] as const;
export const SEVERITIES = [0, 1, 2, 3] as const;
export const EFFECTS = ['none', 'partial', 'good'] as const;
export const HEADACHE_LEVELS = ['none', 'mild', 'half', 'lyingDown'] as const;
export const HEADACHE_TYPES = ['migraine', 'tension', 'cluster', 'other'] as const;
export const MEDICATION_TYPES = [
  'simpleAnalgesic',
  'triptan',
  'combination',
  'ergot',
  'opioid',
  'other',
] as const;
export const EARS = ['earLeft', 'earRight'] as const;
export const EAR_SYMPTOMS = ['ringing', 'hearing', 'fullness'] as const;
export const PERIODS = ['morning', 'afternoon', 'night'] as const;

export type Kind = (typeof KINDS)[number];
export type Level = (typeof LEVELS)[number];
export type Severity = (typeof SEVERITIES)[number];
export type Effect = (typeof EFFECTS)[number];
export type HeadacheLevel = (typeof HEADACHE_LEVELS)[number];
export type HeadacheType = (typeof HEADACHE_TYPES)[number];
export type MedicationType = (typeof MEDICATION_TYPES)[number];
export type EarSide = (typeof EARS)[number];
export type EarSymptom = (typeof EAR_SYMPTOMS)[number];
export type Period = (typeof PERIODS)[number];

export const LEAST_AMOUNT = 0.01;
export const MOST_AMOUNT = 10_000;

const level = answer(oneOf(LEVELS));
const severity = answer(oneOf(SEVERITIES));
const yesOrNo = answer(flag);
/** When the user last changed the record. Of two copies, the later one wins. */
const updatedAt = answer(timestamp);
const ear = v.object({ ringing: level, hearing: level, fullness: level });

const episode = v.pipe(
  v.object({
    id,
    kind: oneOf(KINDS),
    startedAt: timestamp,
    endedAt: answer(timestamp),
    endUnknown: yesOrNo,
    /** The time of day is not known. `startedAt` is then midnight of its date, and `endedAt` gives only its length. */
    timeUnknown: yesOrNo,
    /** The user's own label. */
    headacheType: answer(oneOf(HEADACHE_TYPES)),
    severity,
    symptoms: texts,
    painSites: texts,
    triggers: texts,
    earLeft: answer(ear),
    earRight: answer(ear),
    pressureHpa: answer(between(800, 1200)),
    notes: note,
    createdAt: answer(timestamp),
    updatedAt,
  }),
  v.forward(
    v.check(
      ({ startedAt, endedAt }) => !(endedAt && msBetween(startedAt, endedAt) < 0),
      rule('notBeforeStart'),
    ),
    ['endedAt'],
  ),
);

const dose = v.object({
  id,
  episodeId: answer(id),
  medicationId: id,
  takenAt: timestamp,
  /** In tablets or units. */
  amount: answer(between(LEAST_AMOUNT, MOST_AMOUNT)),
  /** The medicine's strength at the time. */
  strength: answer(text),
  effect: answer(oneOf(EFFECTS)),
  updatedAt,
});

const medication = v.object({
  id,
  name: text,
  type: oneOf(MEDICATION_TYPES),
  strength: answer(text),
  isPreventive: v.nullish(flag, false),
  preventiveStart: answer(date),
  preventiveEnd: answer(date),
  archived: v.nullish(flag, false),
  updatedAt,
});

const dailyLog = v.object({
  date,
  dizziness: level,
  distress: level,
  activity: level,
  earLeft: answer(ear),
  earRight: answer(ear),
  inBed: yesOrNo,
  offWork: yesOrNo,
  noDriving: yesOrNo,
  headacheLevel: answer(oneOf(HEADACHE_LEVELS)),
  headachePeriods: answer(v.object({ morning: severity, afternoon: severity, night: severity })),
  sleepHours: answer(between(0, 24)),
  stress: level,
  skippedMeal: yesOrNo,
  caffeine: yesOrNo,
  alcohol: yesOrNo,
  menstruation: yesOrNo,
  /** Answers to the user's own factors, by name. */
  factors: answer(v.record(text, yesOrNo)),
  note: answer(text),
  updatedAt,
});

const warningSign = v.object({ id, at: timestamp, signs: texts, note, updatedAt });

/** Only numbers are kept, since anything else could be nested too deeply to be written again. */
const counts = v.pipe(
  v.record(text, v.unknown()),
  v.transform((all) => Object.fromEntries(Object.entries(all).filter(([, count]) => Number.isFinite(count)))),
);

const lookBack = v.object({
  id,
  periodStart: date,
  periodEnd: date,
  counts: v.nullish(counts, () => ({})),
  /** Part of its 30 days was damaged when it was saved, so its counts may be too low. */
  incomplete: yesOrNo,
  answers: v.nullish(v.pipe(v.array(note), v.maxLength(3, rule('threeAnswers'))), () => []),
  createdAt: timestamp,
  updatedAt,
});

/** Without `at`, its questions wait for a date. */
const appointment = v.object({ id, at: answer(timestamp), place: note, questions: texts, updatedAt });

/** What a record must be, on the device and in a backup alike. */
export const RECORD_SCHEMAS = {
  episodes: episode,
  doses: dose,
  medications: medication,
  dailyLogs: dailyLog,
  warningSigns: warningSign,
  lookBacks: lookBack,
  appointments: appointment,
};

export type Collection = keyof typeof RECORD_SCHEMAS;
type RecordTypes = { [C in Collection]: v.InferOutput<(typeof RECORD_SCHEMAS)[C]> };
export type RecordOf<C extends Collection> = RecordTypes[C];
export type Records = { [C in Collection]: RecordOf<C>[] };

export type Ear = v.InferOutput<typeof ear>;
export type Episode = RecordOf<'episodes'>;
export type Dose = RecordOf<'doses'>;
export type Medication = RecordOf<'medications'>;
export type DailyLog = RecordOf<'dailyLogs'>;
export type WarningSign = RecordOf<'warningSigns'>;
export type LookBack = RecordOf<'lookBacks'>;
export type Appointment = RecordOf<'appointments'>;

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];

/** What tells a record from the others of its collection. */
export const keyOf = (record: RecordOf<Collection>): string => ('id' in record ? record.id : record.date);

export const doseDate = ({ takenAt }: Dose): string => dateOf(takenAt);

/** Builds a value for every collection. */
export function mapCollections(build: <C extends Collection>(collection: C) => RecordOf<C>[]): Records {
  return Object.fromEntries(COLLECTIONS.map((collection) => [collection, build(collection)])) as Records;
}

export const noRecords = (): Records => mapCollections(() => []);

export const mergeRecords = (parts: readonly Records[]): Records =>
  mapCollections((collection) => parts.flatMap((part) => part[collection]));

export const countRecords = (records: Records): number =>
  COLLECTIONS.reduce((sum, collection) => sum + records[collection].length, 0);
