import { EAR_SYMPTOMS, type Ear, type EarSide, type EarSymptom, type Level } from '@/domain/records/records';
import type { Day } from './days';
import { shareOf, type Share } from './shares';

function highest(levels: readonly (Level | undefined)[]): Level | undefined {
  const answered = levels.flatMap((level) => level ?? []);
  return answered.length > 0 ? answered.reduce((a, b) => (b > a ? b : a)) : undefined;
}

/** Each symptom's highest answer. One that was never answered stays unanswered. */
export const worstEar = (ears: readonly (Ear | undefined)[]): Ear =>
  Object.fromEntries(EAR_SYMPTOMS.map((symptom) => [symptom, highest(ears.map((ear) => ear?.[symptom]))]));

/** The highest of one ear's three symptoms. */
export const earLevel = (ear: Ear | undefined): Level | undefined =>
  highest(EAR_SYMPTOMS.map((symptom) => ear?.[symptom]));

/** An ear on one date, by its daily log and its spells together. */
export const earOn = ({ log, episodes }: Day, side: EarSide): Ear =>
  worstEar([
    log?.[side],
    ...episodes.flatMap((episode) => (episode.kind === 'vertigo' ? [episode[side]] : [])),
  ]);

/** The answers above 0 out of all answers, and the highest. */
export function levelShare(levels: readonly (Level | undefined)[]): Share & { highest?: Level } {
  return {
    ...shareOf(
      levels.flatMap((level) => level ?? []),
      Boolean,
    ),
    highest: highest(levels),
  };
}

export const earDays = (
  days: readonly Day[],
  side: EarSide,
  symptom: EarSymptom,
): ReturnType<typeof levelShare> => levelShare(days.map((day) => earOn(day, side)[symptom]));
