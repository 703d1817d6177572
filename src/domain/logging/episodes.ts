import { EARS, type Episode, type Kind } from '@/domain/records/records';
import { shiftDate, type DateKey, type DateRange } from '@/domain/time/dates';
import { HOUR_MS, dateOf, instantOf, msBetween, type Timestamp } from '@/domain/time/timestamps';

const ACCIDENTAL_MS = 5_000;
const REPEAT_TAP_MS = 60_000;
const OPEN_HEADACHE_MS = 72 * HOUR_MS;

export function newEpisode(
  id: string,
  kind: Kind,
  startedAt: Timestamp,
  now: Timestamp = startedAt,
): Episode {
  return {
    id,
    kind,
    startedAt,
    symptoms: [],
    painSites: [],
    triggers: [],
    notes: '',
    createdAt: now,
    updatedAt: now,
  };
}

const hasNoEnd = (episode: Episode): boolean => !episode.endedAt && !episode.endUnknown;

export const isRunning = (episode: Episode): boolean => episode.kind === 'vertigo' && hasNoEnd(episode);

/** A running spell, or a headache of the last 72 hours that has not been ended. */
export const isOpen = (episode: Episode, at: Timestamp): boolean =>
  hasNoEnd(episode) && (episode.kind === 'vertigo' || msBetween(episode.startedAt, at) <= OPEN_HEADACHE_MS);

/** Whole seconds, or undefined for an episode that was not timed. */
export const durationSec = ({ startedAt, endedAt }: Episode): number | undefined =>
  endedAt ? Math.floor(msBetween(startedAt, endedAt) / 1000) : undefined;

/** Never negative, even if the device's clock was set back. */
export const elapsedSec = ({ startedAt }: Episode, now: Timestamp): number =>
  Math.max(0, Math.floor(msBetween(startedAt, now) / 1000));

/** Every date from the start to the end. An end at exactly 00:00 adds no date, and no end covers the start only. */
export function coveredDates({ startedAt, endedAt }: Episode): DateRange {
  const from = dateOf(startedAt);
  if (!endedAt) return { from, to: from };
  const atMidnight = /T00:00(:00(\.0+)?)?[Z+-]/.test(endedAt);
  const last = atMidnight ? shiftDate(dateOf(endedAt), -1) : dateOf(endedAt);
  return { from, to: last > from ? last : from };
}

export const startDate = (episode: Episode): DateKey => dateOf(episode.startedAt);

export const byStart = (a: Episode, b: Episode): number => instantOf(a.startedAt) - instantOf(b.startedAt);

/** Ends an episode at a time, or with "don't know" when there is none. */
export function ended(episode: Episode, endedAt: Timestamp | undefined, now: Timestamp): Episode {
  return { ...episode, endedAt, endUnknown: endedAt ? undefined : true, updatedAt: now };
}

/** What a tap on Stop must do. */
export function stopOutcome(spell: Episode, now: Timestamp): 'askForEnd' | 'askToDiscard' | 'done' {
  const elapsed = msBetween(spell.startedAt, now);
  if (elapsed < 0) return 'askForEnd';
  return elapsed < ACCIDENTAL_MS ? 'askToDiscard' : 'done';
}

/** The entry that a tap on the log button returns to, if it should not start a new one. */
export function episodeToResume(
  episodes: readonly Episode[],
  kind: Kind,
  tappedAt: Timestamp,
): Episode | undefined {
  if (kind === 'vertigo') return episodes.find(isRunning);
  return episodes.find(
    (episode) =>
      episode.kind === 'headache' &&
      hasNoEnd(episode) &&
      Math.abs(msBetween(episode.createdAt ?? episode.startedAt, tappedAt)) <= REPEAT_TAP_MS,
  );
}

/** Headaches for which Home offers "It's over", newest first. */
export function openHeadaches(episodes: readonly Episode[], now: Timestamp): Episode[] {
  return episodes
    .filter((episode) => episode.kind === 'headache' && isOpen(episode, now))
    .sort((a, b) => byStart(b, a));
}

/** True while an episode holds nothing but its times. */
export function isBare(episode: Episode): boolean {
  const { severity, headacheType, symptoms, painSites, triggers, notes } = episode;
  const anyEar = EARS.some((side) => Object.values(episode[side] ?? {}).some((level) => level !== undefined));
  return (
    severity === undefined &&
    !headacheType &&
    symptoms.length + painSites.length + triggers.length === 0 &&
    !notes &&
    !anyEar
  );
}
