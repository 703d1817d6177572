import { EARS, EAR_SYMPTOMS, type Ear, type EarSide } from '@/domain/records/records';
import { EAR_SYMPTOM_WORDS, EAR_WORDS, LEVEL_WORDS } from './labels';

/** "ringing moderate, fullness none", for what was answered. */
export function describeEar(ear: Ear | undefined): string {
  const answers = EAR_SYMPTOMS.flatMap((symptom) => {
    const level = ear?.[symptom];
    return level === undefined ? [] : [`${EAR_SYMPTOM_WORDS[symptom]} ${LEVEL_WORDS[level]}`];
  });
  return answers.join(', ').toLowerCase();
}

/** A line for each ear that has an answer: "Left ear: ringing moderate". */
export const describeEars = (ears: Partial<Record<EarSide, Ear>>): string[] =>
  EARS.flatMap((side) => (describeEar(ears[side]) ? [`${EAR_WORDS[side]}: ${describeEar(ears[side])}`] : []));
