import { byStart, isOpen } from '@/domain/logging/episodes';
import type { Dose, Episode, Medication } from '@/domain/records/records';
import { isFuture, msBetween, type Timestamp } from '@/domain/time/timestamps';

/** The latest attack that was going on at a time. */
const attackAt = (episodes: readonly Episode[], at: Timestamp): Episode | undefined =>
  episodes
    .filter((episode) => !isFuture(episode.startedAt, at))
    .filter((episode) => (episode.endedAt ? msBetween(at, episode.endedAt) > 0 : isOpen(episode, at)))
    .sort(byStart)
    .at(-1);

/** A dose taken during an attack belongs to it, unless it is a preventive's. */
export const doseAt = (
  id: string,
  medicine: Medication,
  takenAt: Timestamp,
  episodes: readonly Episode[],
): Dose => ({
  id,
  episodeId: medicine.isPreventive ? undefined : attackAt(episodes, takenAt)?.id,
  medicationId: medicine.id,
  takenAt,
});

/** A dose added to an attack: taken `now` while that goes on, and otherwise at its start. */
export const doseFor = (id: string, medicine: Medication, episode: Episode, now: Timestamp): Dose => ({
  ...doseAt(id, medicine, isOpen(episode, now) ? now : episode.startedAt, []),
  episodeId: episode.id,
});
