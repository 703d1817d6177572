import type { Entry } from '@/domain/history/entries';
import type { Searched } from '@/domain/history/entrySearch';
import { aboveZero } from '@/domain/history/notable';
import { durationSec, isBare, isRunning } from '@/domain/logging/episodes';
import type { Dose, Effect, Episode, Medication, RecordOf, WarningSign } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { dateOf } from '@/domain/time/timestamps';
import { chipLabel } from './chips';
import { DAILY_LOG, describeNotable } from './dailyLog';
import { describeEar } from './ears';
import {
  formatDay,
  formatDuration,
  formatDurationInUnits,
  formatMoment,
  formatTime,
  type Conventions,
} from './formats';
import { EPISODE_WORDS, HEADACHE_TYPE_WORDS, KIND_WORDS, SEVERITY_WORDS } from './labels';
import { doseName } from './medicines';
import { detailsOf, type RowFields } from './rowFields';

export interface EntryWords {
  title: string;
  /** A duration or a state, as shown and as spoken. */
  length?: { shown: string; spoken: string };
  details: string;
  /** True for an episode that holds nothing but its times. */
  bare?: boolean;
}

const chips = (keys: readonly string[]): string[] => keys.map(chipLabel);

const EPISODE_FIELDS: RowFields<Episode> = {
  id: 'notShown',
  kind: 'inHeading',
  startedAt: 'inHeading',
  endedAt: 'inHeading',
  endUnknown: 'inHeading',
  timeUnknown: 'inHeading',
  // Among symptoms and triggers, "Other" alone would say nothing.
  headacheType: (type) => (type === 'other' ? 'Other type' : HEADACHE_TYPE_WORDS[type]),
  severity: (severity) => SEVERITY_WORDS[severity],
  symptoms: chips,
  painSites: chips,
  triggers: chips,
  earLeft: (ear) => describeEar('earLeft', aboveZero(ear)),
  earRight: (ear) => describeEar('earRight', aboveZero(ear)),
  notes: (notes) => notes,
  pressureHpa: 'notShown',
  createdAt: 'notShown',
  updatedAt: 'notShown',
};

const EFFECTS: Record<Effect, string> = {
  none: 'Effect: none',
  partial: 'Effect: partial',
  good: 'Effect: good',
};

const DOSE_FIELDS: RowFields<Dose> = {
  id: 'notShown',
  episodeId: 'notShown',
  medicationId: 'inHeading',
  takenAt: 'inHeading',
  amount: 'inHeading',
  strength: 'inHeading',
  effect: (effect) => EFFECTS[effect],
  updatedAt: 'notShown',
};

const WARNING_SIGN_FIELDS: RowFields<WarningSign> = {
  id: 'notShown',
  at: 'inHeading',
  signs: chips,
  note: (note) => note,
  updatedAt: 'notShown',
};

const listed = <R extends object>(fields: RowFields<R>, record: R): string =>
  detailsOf(fields, record).join(' · ');

function lengthOf(episode: Episode): EntryWords['length'] {
  const seconds = durationSec(episode);
  if (seconds !== undefined)
    return { shown: formatDuration(seconds), spoken: formatDurationInUnits(seconds, 'spoken') };
  if (isRunning(episode)) return { shown: 'Running', spoken: 'running' };
  return episode.endUnknown ? { shown: 'Not timed', spoken: 'not timed' } : undefined;
}

const episodeWords = (episode: Episode): EntryWords => ({
  title: EPISODE_WORDS[episode.kind],
  length: lengthOf(episode),
  details: listed(EPISODE_FIELDS, episode),
  bare: isBare(episode) && !isRunning(episode),
});

const doseWords = (dose: Dose, medications: readonly Medication[]): EntryWords => ({
  title: doseName(medications, dose),
  details: listed(DOSE_FIELDS, dose),
});

const signWords = (sign: WarningSign): EntryWords => ({
  title: 'Warning sign',
  details: listed(WARNING_SIGN_FIELDS, sign),
});

export function entryWords({ type, record }: Entry, medications: readonly Medication[]): EntryWords {
  if (type === 'episode') return episodeWords(record);
  return type === 'dose' ? doseWords(record, medications) : signWords(record);
}

/** When an entry happened, for a row under `date`. One from another date names its own. */
export function entryTime(
  { at, timeUnknown }: Entry,
  date: DateKey,
  today: DateKey,
  conventions: Conventions,
): string {
  const sameDate = dateOf(at) === date;
  if (timeUnknown)
    return sameDate ? 'Time not known' : `${formatDay(dateOf(at), today, conventions)}, time not known`;
  return sameDate ? formatTime(at, conventions) : formatMoment(at, today, conventions);
}

const textOf = ({ title, length, details }: EntryWords): string => [title, length?.shown, details].join(' ');

/** What search looks in: all that a row shows but its date and time, and an attack's condition. */
export const ROW_WORDS: {
  [C in Searched]: (record: RecordOf<C>, medications: readonly Medication[]) => string;
} = {
  episodes: (episode) => `${KIND_WORDS[episode.kind]} ${textOf(episodeWords(episode))}`,
  doses: (dose, medications) => textOf(doseWords(dose, medications)),
  warningSigns: (sign) => textOf(signWords(sign)),
  dailyLogs: (log) => [DAILY_LOG, ...describeNotable(log)].join(' '),
};
