import { change, patch, type Edit } from '@/domain/records/edits';
import type { Dose, Episode, Kind } from '@/domain/records/records';
import {
  HOUR_MS,
  MINUTE_MS,
  dateOf,
  instantOf,
  isFuture,
  msBetween,
  shiftTimestamp,
  wallTimeOf,
  withWallTime,
  type Timestamp,
} from '@/domain/time/timestamps';

export type Times = Pick<Episode, 'kind' | 'startedAt' | 'endedAt' | 'endUnknown' | 'timeUnknown'>;

export const timesOf = ({ kind, startedAt, endedAt, endUnknown, timeUnknown }: Episode): Times => ({
  kind,
  startedAt,
  endedAt,
  endUnknown,
  timeUnknown,
});

/** In seconds, or how else an episode stands. */
export type Length = number | 'stillGoing' | 'unknown';

/** The lengths that are offered as buttons, in seconds. */
export const USUAL_LENGTHS: Record<Kind, readonly number[]> = {
  vertigo: [10, 30, 60, 120, 300, 1200, 3600, 7200, 14_400, 28_800],
  headache: [0.5, 1, 2, 4, 8, 12, 24, 48, 72].map((hours) => hours * 3600),
};

/** The finest step that an episode's pickers show. A spell can be seconds long. */
const STEP_MS: Record<Kind, number> = { vertigo: 1000, headache: MINUTE_MS };

const inSteps = (at: Timestamp, kind: Kind): number => Math.floor(instantOf(at) / STEP_MS[kind]);

/** A picked time takes the hidden seconds of the episode's other end, so the length is the one that the fields show. */
const inStepWith = (picked: Timestamp, other: Timestamp, kind: Kind, zone: string): Timestamp =>
  shiftTimestamp(picked, (instantOf(other) % STEP_MS[kind]) - (instantOf(picked) % STEP_MS[kind]), zone);

/** How far `at` moves when it keeps its time of day and takes the date of `other`. */
function toDateOf(at: Timestamp, other: Timestamp, zone: string): number {
  const clock = wallTimeOf(at).slice(10);
  const on = (date: string): number => instantOf(withWallTime(at, date + clock, zone));
  return on(dateOf(other)) - on(dateOf(at));
}

export const withEnd = (times: Times, picked: Timestamp, zone: string): Times => ({
  ...times,
  endedAt: inStepWith(picked, times.startedAt, times.kind, zone),
  endUnknown: undefined,
});

export const withLength = (times: Times, length: Length, zone: string): Times => ({
  ...times,
  endedAt: typeof length === 'number' ? shiftTimestamp(times.startedAt, length * 1000, zone) : undefined,
  endUnknown: length === 'unknown' || undefined,
});

export function lengthOf({ startedAt, endedAt, endUnknown }: Times): Length {
  if (endedAt) return Math.floor(msBetween(startedAt, endedAt) / 1000);
  return endUnknown ? 'unknown' : 'stillGoing';
}

const shifted = (times: Times, ms: number, zone: string): Times => ({
  ...times,
  startedAt: shiftTimestamp(times.startedAt, ms, zone),
  endedAt: times.endedAt && shiftTimestamp(times.endedAt, ms, zone),
});

/** A new date takes the end along. A new time of day leaves it, unless only the length was known. */
export function withStart(times: Times, picked: Timestamp, zone: string): Times {
  const { kind, startedAt, timeUnknown } = times;
  const moved = shifted(times, toDateOf(startedAt, picked, zone), zone);
  const onlyDateChanged = inSteps(moved.startedAt, kind) === inSteps(picked, kind);
  if (onlyDateChanged && dateOf(picked) !== dateOf(startedAt)) return moved;
  if (timeUnknown) return { ...shifted(times, msBetween(startedAt, picked), zone), timeUnknown: undefined };
  if (onlyDateChanged) return times;
  return { ...moved, startedAt: moved.endedAt ? inStepWith(picked, moved.endedAt, kind, zone) : picked };
}

/** Keeps the date and the length. */
export function withTimeUnknown(times: Times, zone: string): Times {
  const midnight = withWallTime(times.startedAt, `${dateOf(times.startedAt)}T00:00:00`, zone);
  return { ...shifted(times, msBetween(times.startedAt, midnight), zone), timeUnknown: true };
}

export type TimeProblem =
  'startInFuture' | 'endBeforeStart' | 'endInFuture' | 'doseInFuture' | 'timerWithoutStart';

interface Attack {
  episode: Episode;
  doses: readonly Dose[];
}

/** A time that is already stored is never refused as future: the device's clock may have been set back since. */
export function timeProblem(
  { episode, doses }: Attack,
  times: Times,
  now: Timestamp,
  zone: string,
): TimeProblem | undefined {
  const { kind, startedAt, endedAt, timeUnknown } = times;
  if (kind === 'vertigo' && timeUnknown && lengthOf(times) === 'stillGoing') return 'timerWithoutStart';
  const ms = toDateOf(episode.startedAt, startedAt, zone);
  if (startedAt !== episode.startedAt && isFuture(startedAt, now)) return 'startInFuture';
  if (endedAt && msBetween(startedAt, endedAt) < 0) return 'endBeforeStart';
  if (endedAt && endedAt !== episode.endedAt && isFuture(endedAt, now)) return 'endInFuture';
  const late = ms > 0 && doses.some(({ takenAt }) => isFuture(shiftTimestamp(takenAt, ms, zone), now));
  return late ? 'doseInFuture' : undefined;
}

/** The pressure was read at the start as it was logged, and says nothing of another hour. */
const keepsItsPressure = ({ createdAt, startedAt }: Episode, newStart: Timestamp): boolean =>
  newStart === startedAt || Math.abs(msBetween(createdAt ?? startedAt, newStart)) <= HOUR_MS;

/** Gives an episode other times. Its doses follow it to another date. */
export function retiming({ episode, doses }: Attack, times: Times, zone: string): Edit[] {
  const ms = toDateOf(episode.startedAt, times.startedAt, zone);
  // A dose that was timed at an unknown start has no time of its own.
  const movedTo = ({ takenAt }: Dose): Timestamp =>
    episode.timeUnknown && takenAt === episode.startedAt
      ? times.startedAt
      : ms === 0
        ? takenAt
        : shiftTimestamp(takenAt, ms, zone);
  return [
    // The times go together, or two tabs' changes could put the end before the start.
    change('episodes', episode, (current) => ({
      ...current,
      ...times,
      pressureHpa: keepsItsPressure(current, times.startedAt) ? current.pressureHpa : undefined,
    })),
    ...doses.flatMap((dose) =>
      movedTo(dose) === dose.takenAt ? [] : patch('doses', dose, { takenAt: movedTo(dose) }),
    ),
  ];
}

/** Another timed spell that shares some of this spell's time. One with no end takes up only its start. */
export const overlappingSpell = (spell: Episode, others: readonly Episode[]): Episode | undefined =>
  others.find(
    (other) =>
      other.id !== spell.id &&
      [spell, other].every(({ kind, timeUnknown }) => kind === 'vertigo' && !timeUnknown) &&
      msBetween(spell.startedAt, other.endedAt ?? other.startedAt) > 0 &&
      msBetween(other.startedAt, spell.endedAt ?? spell.startedAt) > 0,
  );
