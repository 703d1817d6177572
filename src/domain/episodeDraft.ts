import { change, put, remove, type Edit } from './edits';
import { isRunning } from './episodes';
import type { Dose, Episode } from './records';
import { HOUR_MS, msBetween, type Timestamp } from './timestamps';

/** What Episode Details edits. */
export interface EpisodeDraft {
  episode: Episode;
  doses: readonly Dose[];
}

const JUST_NOW_MS = HOUR_MS;

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export const isChanged = (before: EpisodeDraft, after: EpisodeDraft): boolean => !same(before, after);

/** A dose added to an episode that has only just begun or ended was taken now; otherwise, at its start. */
export const likelyDoseTime = ({ startedAt, endedAt }: Episode, now: Timestamp): Timestamp =>
  msBetween(endedAt ?? startedAt, now) < JUST_NOW_MS ? now : startedAt;

function changedFields<T extends object>(before: T, after: T): Partial<T> {
  const names = Object.keys({ ...before, ...after }) as (keyof T)[];
  return Object.fromEntries(
    names.filter((name) => !same(before[name], after[name])).map((name) => [name, after[name]]),
  ) as Partial<T>;
}

/** Only what the user changed is written, so what another tab changed meanwhile is kept. */
export function editsFor(
  stored: EpisodeDraft | undefined,
  { episode, doses }: EpisodeDraft,
  now: Timestamp,
): Edit[] {
  // Only the timer makes a running spell. Any other spell without an end has an unknown one.
  const stillRuns = stored && isRunning(stored.episode);
  const settled = isRunning(episode) && !stillRuns ? { ...episode, endUnknown: true } : episode;
  if (!stored) return [put('episodes', settled), ...doses.map((dose) => put('doses', dose))];

  const changes = changedFields(stored.episode, settled);
  // The two times go together, or two tabs' changes could put the end before the start.
  const times =
    'startedAt' in changes || 'endedAt' in changes
      ? { startedAt: settled.startedAt, endedAt: settled.endedAt }
      : {};
  // The pressure was read at the start as it was logged, and says nothing of another hour.
  const moved = Math.abs(msBetween(stored.episode.startedAt, settled.startedAt)) > HOUR_MS;
  const pressure = moved ? { pressureHpa: undefined } : {};
  const doseEdits = doses.flatMap((dose) => {
    const before = stored.doses.find(({ id }) => id === dose.id);
    if (!before) return [put('doses', dose)];
    return same(before, dose)
      ? []
      : [change('doses', before, (current) => ({ ...current, ...changedFields(before, dose) }))];
  });
  return [
    change('episodes', stored.episode, (current) => ({
      ...current,
      ...changes,
      ...times,
      ...pressure,
      updatedAt: now,
    })),
    ...doseEdits,
    ...stored.doses
      .filter((dose) => !doses.some(({ id }) => id === dose.id))
      .map((dose) => remove('doses', dose)),
  ];
}
