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

export type Times = Pick<Episode, 'kind' | 'startedAt' | 'endedAt'>;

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
});

/** A new date takes the end along. A new time of day leaves it. */
export function withStart({ kind, startedAt, endedAt }: Times, picked: Timestamp, zone: string): Times {
  const ms = toDateOf(startedAt, picked, zone);
  const [start, end] = [shiftTimestamp(startedAt, ms, zone), endedAt && shiftTimestamp(endedAt, ms, zone)];
  if (inSteps(start, kind) === inSteps(picked, kind)) return { kind, startedAt: start, endedAt: end };
  return { kind, startedAt: end ? inStepWith(picked, end, kind, zone) : picked, endedAt: end };
}

export type TimeProblem = 'startInFuture' | 'endBeforeStart' | 'endInFuture' | 'doseInFuture';

interface Attack {
  episode: Episode;
  doses: readonly Dose[];
}

/** A time that is already stored is never refused as future: the device's clock may have been set back since. */
export function timeProblem(
  { episode, doses }: Attack,
  { startedAt, endedAt }: Times,
  now: Timestamp,
  zone: string,
): TimeProblem | undefined {
  const ms = toDateOf(episode.startedAt, startedAt, zone);
  if (startedAt !== episode.startedAt && isFuture(startedAt, now)) return 'startInFuture';
  if (endedAt && msBetween(startedAt, endedAt) < 0) return 'endBeforeStart';
  if (endedAt && endedAt !== episode.endedAt && isFuture(endedAt, now)) return 'endInFuture';
  const late = ms > 0 && doses.some(({ takenAt }) => isFuture(shiftTimestamp(takenAt, ms, zone), now));
  return late ? 'doseInFuture' : undefined;
}

/** Gives an episode other times. Its doses follow it to another date. */
export function retiming({ episode, doses }: Attack, { startedAt, endedAt }: Times, zone: string): Edit[] {
  const ms = toDateOf(episode.startedAt, startedAt, zone);
  return [
    // The two times go together, or two tabs' changes could put the end before the start.
    change('episodes', episode, (current) => ({
      ...current,
      startedAt,
      endedAt,
      // Only the timer makes a running spell, so one that loses its end has an unknown one.
      endUnknown: endedAt
        ? undefined
        : (current.kind === 'vertigo' && Boolean(current.endedAt)) || current.endUnknown,
      // The pressure was read at the start as it was logged, and says nothing of another hour.
      pressureHpa:
        Math.abs(msBetween(current.createdAt ?? current.startedAt, startedAt)) > HOUR_MS &&
        startedAt !== current.startedAt
          ? undefined
          : current.pressureHpa,
    })),
    ...(ms === 0 ? [] : doses).map((dose) =>
      patch('doses', dose, { takenAt: shiftTimestamp(dose.takenAt, ms, zone) }),
    ),
  ];
}

/** Another timed spell that shares some of this spell's time. One with no end takes up only its start. */
export const overlappingSpell = (spell: Episode, others: readonly Episode[]): Episode | undefined =>
  others.find(
    (other) =>
      other.id !== spell.id &&
      [spell.kind, other.kind].every((kind) => kind === 'vertigo') &&
      msBetween(spell.startedAt, other.endedAt ?? other.startedAt) > 0 &&
      msBetween(other.startedAt, spell.endedAt ?? spell.startedAt) > 0,
  );
