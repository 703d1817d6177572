import * as v from 'valibot';
import { doseFor } from '@/domain/medicines/doses';
import { answer, date, id } from '@/domain/records/fields';
import { RECORD_SCHEMAS, type Dose, type Episode, type Medication } from '@/domain/records/records';
import { fromWallTime } from '@/domain/time/timestamps';
import { withLength } from './episodeTimes';

/** What "Log an earlier one" has been told so far. */
export const EARLIER = v.object({
  /** Holds the details. Its own times are not used. */
  episode: RECORD_SCHEMAS.episodes,
  date: answer(date),
  /** `18:00:00`. */
  clock: answer(v.union([v.pipe(v.string(), v.isoTimeSecond()), v.literal('unknown')])),
  length: answer(v.union([v.number(), v.picklist(['stillGoing', 'unknown'])])),
  doses: v.array(v.object({ id, medicationId: id })),
});

export type Earlier = v.InferOutput<typeof EARLIER>;

/** The episode, once it has a date. A time or a length that was not given is unknown, never made up. */
export function earlierEpisode(
  { episode, date, clock = 'unknown', length = 'unknown' }: Earlier,
  zone: string,
): Episode | undefined {
  if (!date) return undefined;
  const timeUnknown = clock === 'unknown' || undefined;
  const startedAt = fromWallTime(`${date}T${timeUnknown ? '00:00:00' : clock}`, zone);
  return { ...episode, ...withLength({ kind: episode.kind, startedAt, timeUnknown }, length, zone) };
}

/** They are timed at the start, even of an attack that is still going. */
export const earlierDoses = (
  { doses }: Earlier,
  episode: Episode,
  medications: readonly Medication[],
): Dose[] =>
  doses.flatMap(({ id, medicationId }) =>
    medications
      .filter((medicine) => medicine.id === medicationId)
      .map((medicine) => doseFor(id, medicine, episode, episode.startedAt)),
  );
