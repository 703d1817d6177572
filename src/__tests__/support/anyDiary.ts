import fc from 'fast-check';
import {
  EFFECTS,
  HEADACHE_LEVELS,
  HEADACHE_TYPES,
  KINDS,
  LEAST_AMOUNT,
  LEVELS,
  MEDICATION_TYPES,
  MOST_AMOUNT,
  SEVERITIES,
  keyOf,
  type Collection,
  type RecordOf,
  type Records,
} from '@/domain/records/records';
import { dateOf, shiftTimestamp, timestampAt } from '@/domain/time/timestamps';

const ZONES = ['Europe/Berlin', 'Pacific/Auckland', 'America/St_Johns', 'Asia/Kathmandu', 'UTC'];

const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined, freq: 3 });
const oneOf = <T>(options: readonly T[]) => fc.constantFrom(...options);
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  oneOf(['=1+1, "a"\r\n日本語 <b>', '\ud800', '\uFEFF', '__proto__', ' ']),
);
const texts = fc.array(text, { maxLength: 3 });
/** Validation drops a key that could reach an object's prototype. */
const factorName = text.filter((name) => name !== '__proto__');
const id = fc.oneof(fc.uuid(), text.filter(Boolean));
const at = fc
  .tuple(fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2028, 0) }), oneOf(ZONES))
  .map(([instant, zone]) => timestampAt(instant, zone));
const date = at.map(dateOf);
const updatedAt = maybe(at);
const [level, severity, flag] = [maybe(oneOf(LEVELS)), maybe(oneOf(SEVERITIES)), maybe(fc.boolean())];
const ear = maybe(fc.record({ ringing: level, hearing: level, fullness: level }));

const episode = fc
  .record({
    id,
    kind: oneOf(KINDS),
    startedAt: at,
    length: maybe(fc.nat()),
    timeUnknown: flag,
    headacheType: maybe(oneOf(HEADACHE_TYPES)),
    severity,
    symptoms: texts,
    painSites: texts,
    triggers: texts,
    earLeft: ear,
    earRight: ear,
    pressureHpa: maybe(fc.double({ min: 800, max: 1200, noNaN: true })),
    notes: text,
    createdAt: maybe(at),
    updatedAt,
  })
  .map(({ length, ...rest }) => ({
    ...rest,
    ...(length === undefined
      ? { endUnknown: true }
      : { endedAt: shiftTimestamp(rest.startedAt, length, 'UTC') }),
  }));

const dailyLog = fc.record({
  date,
  dizziness: level,
  distress: level,
  activity: level,
  earLeft: ear,
  earRight: ear,
  inBed: flag,
  offWork: flag,
  noDriving: flag,
  headacheLevel: maybe(oneOf(HEADACHE_LEVELS)),
  headachePeriods: maybe(fc.record({ morning: severity, afternoon: severity, night: severity })),
  sleepHours: maybe(fc.double({ min: 0, max: 24, noNaN: true })),
  stress: level,
  skippedMeal: flag,
  caffeine: flag,
  alcohol: flag,
  menstruation: flag,
  factors: maybe(fc.dictionary(factorName, fc.boolean(), { maxKeys: 3, noNullPrototype: true })),
  note: maybe(text),
  updatedAt,
});

const medication = fc.record({
  id,
  name: text,
  type: oneOf(MEDICATION_TYPES),
  isPreventive: fc.boolean(),
  strength: maybe(text),
  preventiveStart: maybe(date),
  preventiveEnd: maybe(date),
  archived: fc.boolean(),
  updatedAt,
});

const several = <T extends RecordOf<Collection>>(record: fc.Arbitrary<T>, minLength = 0) =>
  fc.uniqueArray(record, { selector: keyOf, minLength, maxLength: 6 });

/** Any diary that the app could hold, with every field and awkward text. */
export const anyDiary: fc.Arbitrary<Records> = several(medication, 1).chain((medications) =>
  fc.record({
    medications: fc.constant(medications),
    episodes: several(episode),
    dailyLogs: several(dailyLog),
    doses: several(
      fc.record({
        id,
        episodeId: maybe(id),
        medicationId: oneOf(medications.map(keyOf)),
        takenAt: at,
        amount: maybe(fc.double({ min: LEAST_AMOUNT, max: MOST_AMOUNT, noNaN: true })),
        strength: maybe(text),
        effect: maybe(oneOf(EFFECTS)),
        updatedAt,
      }),
    ),
    warningSigns: several(fc.record({ id, at, signs: texts, note: text, updatedAt })),
    lookBacks: several(
      fc.record({
        id,
        periodStart: date,
        periodEnd: date,
        counts: fc.record({ vertigoDays: fc.nat(30) }),
        incomplete: flag,
        answers: texts,
        createdAt: at,
        updatedAt,
      }),
    ),
    appointments: several(fc.record({ id, at: maybe(at), place: text, questions: texts, updatedAt })),
  }),
);
