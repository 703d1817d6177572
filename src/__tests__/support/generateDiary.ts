import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { newEpisode } from '@/domain/logging/episodes';
import {
  EFFECTS,
  noRecords,
  type Kind,
  type Level,
  type Records,
  type Severity,
} from '@/domain/records/records';
import { datesIn, shiftDate } from '@/domain/time/dates';
import { HOUR_MS, MINUTE_MS, fromWallTime, instantOf, timestampAt } from '@/domain/time/timestamps';
import { PAIN_SITE_CHIPS, SYMPTOM_CHIPS, TRIGGER_CHIPS, WARNING_SIGN_CHIPS } from '@/wording/chips';
import { ZONE, medicine } from './samples';

const NOTES = [
  'Had to leave the meeting.',
  'Better after an hour in a dark room.',
  'Came on at the café, after the train.',
  'Woke up with it.',
  'Held on to the sink until it passed.',
];

export interface DiaryOptions {
  /** The diary ends on the day before. */
  today: string;
  days: number;
  seed?: number;
  zone?: string;
  /** 1 is a heavy user: about 300 episodes, 400 doses and 365 daily logs a year. */
  intensity?: number;
}

/** A realistic diary, with good and bad stretches. The same options give the same records. */
export function generateDiary({ today, days, seed = 1, zone = ZONE, intensity = 1 }: DiaryOptions): Records {
  const random = xoroshiro128plus(seed);
  const int = (min: number, max: number) => unsafeUniformIntDistribution(min, max, random);
  const chance = (share: number) => int(0, 9999) < share * 10_000;
  const pick = <T>(options: readonly T[]) => options[int(0, options.length - 1)] as T;
  const some = (options: readonly string[], most: number) => [
    ...new Set(Array.from({ length: int(0, most) }, () => pick(options))),
  ];
  const maybe = <T>(share: number, value: T) => (chance(share) ? value : undefined);
  const ear = () => ({
    ringing: int(0, 4) as Level,
    hearing: maybe(0.6, int(0, 2) as Level),
    fullness: maybe(0.7, int(0, 3) as Level),
  });
  let count = 0;
  const id = () =>
    `${seed.toString(16).padStart(8, '0')}-0000-4000-8000-${String(++count).padStart(12, '0')}`;

  const records = noRecords();
  const sumatriptan = medicine('Sumatriptan', 'triptan');
  const acute = {
    headache: [
      sumatriptan,
      sumatriptan,
      medicine('Ibuprofen', 'simpleAnalgesic'),
      medicine('Aspirin with caffeine', 'combination'),
    ],
    vertigo: [medicine('Dimenhydrinate', 'other')],
  };
  const preventive = medicine('Propranolol', 'other', {
    isPreventive: true,
    preventiveStart: shiftDate(today, -Math.min(100, Math.ceil(days / 2))),
  });
  records.medications.push(...new Set([...acute.headache, ...acute.vertigo, preventive]));

  const last = instantOf(fromWallTime(`${today}T00:00:00`, zone)) - MINUTE_MS;
  const at = (instant: number) => timestampAt(Math.min(instant, last), zone);

  function addEpisode(kind: Kind, start: number) {
    const length =
      kind === 'vertigo'
        ? pick([int(8, 59), int(60, 300), int(300, 1200), int(1200, 14_000)]) * 1000
        : int(60, chance(0.08) ? 2400 : 420) * MINUTE_MS;
    const timed = chance(kind === 'vertigo' ? 0.95 : 0.8);
    const episode = {
      ...newEpisode(id(), kind, at(start)),
      ...(timed ? { endedAt: at(start + length) } : kind === 'vertigo' && { endUnknown: true }),
    };
    if (chance(0.85)) {
      Object.assign(episode, {
        severity: int(1, 3) as Severity,
        symptoms: some(SYMPTOM_CHIPS[kind], 3),
        triggers: some(TRIGGER_CHIPS[kind], 2),
        notes: maybe(0.2, pick(NOTES)) ?? '',
        ...(kind === 'vertigo'
          ? { earLeft: maybe(0.6, ear()), earRight: maybe(0.15, ear()) }
          : { painSites: some(PAIN_SITE_CHIPS, 2) }),
      });
    }
    records.episodes.push(episode);
    for (let taken = kind === 'headache' ? int(1, 3) : int(0, 1); taken > 0; taken--) {
      records.doses.push({
        id: id(),
        episodeId: episode.id,
        medicationId: pick(acute[kind]).id,
        takenAt: at(start + int(5, 240) * MINUTE_MS),
        effect: maybe(0.8, pick(EFFECTS)),
      });
    }
    if (kind === 'headache' && chance(0.25))
      records.warningSigns.push({
        id: id(),
        at: at(start - int(30, 300) * MINUTE_MS),
        signs: [pick(WARNING_SIGN_CHIPS.headache)],
        note: '',
      });
  }

  let bad = false;
  datesIn({ from: shiftDate(today, -days), to: shiftDate(today, -1) }).forEach((date, index) => {
    if (chance(bad ? 0.12 : 0.06)) bad = !bad;
    const morning = instantOf(fromWallTime(`${date}T06:00:00`, zone));
    const rate = intensity * (bad ? 0.72 : 0.2);
    const spells = chance(rate * 0.8) ? (chance(0.25) ? 2 : 1) : 0;
    const hurts = chance(rate * 1.2);
    for (let n = 0; n < spells; n++)
      addEpisode('vertigo', morning + (n * 8 + int(0, 3)) * HOUR_MS + int(0, 3599) * 1000);
    if (hurts) addEpisode('headache', morning + int(0, 960) * MINUTE_MS);
    if (!chance(0.5 + intensity / 2)) return;
    records.dailyLogs.push({
      date,
      dizziness: (spells ? int(1, 4) : Number(chance(0.1))) as Level,
      headacheLevel: hurts ? pick(['mild', 'half', 'lyingDown'] as const) : 'none',
      ...(spells > 0 && {
        distress: int(0, 4) as Level,
        activity: int(0, 4) as Level,
        earLeft: maybe(0.4, ear()),
        inBed: chance(0.15),
        offWork: chance(0.25),
        noDriving: chance(0.5),
      }),
      ...(chance(0.85) && {
        sleepHours: int(hurts ? 9 : 11, 18) / 2,
        stress: int(0, 4) as Level,
        skippedMeal: chance(0.15),
        caffeine: chance(0.6),
        alcohol: chance(0.12),
        menstruation: index % 28 < 5,
      }),
    });
  });
  return JSON.parse(JSON.stringify(records));
}
