import { byStart, isOpen } from '@/domain/logging/episodes';
import {
  LEAST_AMOUNT,
  MOST_AMOUNT,
  type Dose,
  type Episode,
  type Medication,
} from '@/domain/records/records';
import { DAY_MS } from '@/domain/time/dates';
import { instantOf, isFuture, msBetween, type Timestamp } from '@/domain/time/timestamps';

/** The latest attack that was going on at a time. */
const attackAt = (episodes: readonly Episode[], at: Timestamp): Episode | undefined =>
  episodes
    .filter((episode) => !isFuture(episode.startedAt, at))
    // Only the date and the length of such an episode are known, so its end says nothing of this hour.
    .filter(({ timeUnknown, endedAt }) => !(timeUnknown && endedAt))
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
  strength: medicine.strength,
  takenAt,
});

/** A dose added to an attack: taken `now` while that goes on, and otherwise at its start. */
export const doseFor = (id: string, medicine: Medication, episode: Episode, now: Timestamp): Dose => ({
  ...doseAt(id, medicine, isOpen(episode, now) ? now : episode.startedAt, []),
  episodeId: episode.id,
});

/** When a medicine was last taken, if that was within 24 hours. */
export const lastTaken = (
  doses: readonly Dose[],
  medicationId: string,
  now: Timestamp,
): Timestamp | undefined =>
  doses
    .filter((dose) => dose.medicationId === medicationId && msBetween(dose.takenAt, now) < DAY_MS)
    .map(({ takenAt }) => takenAt)
    .sort((a, b) => instantOf(a) - instantOf(b))
    .at(-1);

/** Reads "1.5" or "1,5". Three digits after a comma or point could as well be thousands, so they are refused. */
export function parseAmount(typed: string): number | undefined {
  const text = typed.normalize('NFKC').trim();
  const amount = /^\d*([.,]\d{0,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
  return amount >= LEAST_AMOUNT && amount <= MOST_AMOUNT ? amount : undefined;
}
