import { EARS, EAR_SYMPTOMS, type Ear, type EarSide, type EarSymptom } from '@/domain/records/records';
import { LEVEL_TEXT } from './inSentence';
import { EAR_WORDS } from './labels';

/** What a screen reader calls each scale. "Hearing, strong" would mean the opposite. */
export const EAR_SUBJECTS: Record<EarSide, Record<EarSymptom, string>> = {
  earLeft: { ringing: 'Left ear ringing', hearing: 'Left ear hearing loss', fullness: 'Left ear fullness' },
  earRight: {
    ringing: 'Right ear ringing',
    hearing: 'Right ear hearing loss',
    fullness: 'Right ear fullness',
  },
};

const ANSWERS: Record<keyof Ear, (level: string) => string> = {
  ringing: (level) => `ringing ${level}`,
  hearing: (level) => `hearing loss ${level}`,
  fullness: (level) => `fullness ${level}`,
};

/** "ringing moderate" and the like, for what was answered. */
const earAnswers = (ear: Ear | undefined): string[] =>
  EAR_SYMPTOMS.flatMap((symptom) => {
    const level = ear?.[symptom];
    return level === undefined ? [] : ANSWERS[symptom](LEVEL_TEXT[level]);
  });

/** "Left ear: ringing moderate, fullness none", if the ear has an answer. */
export function describeEar(side: EarSide, ear: Ear | undefined): string[] {
  const answers = earAnswers(ear);
  return answers.length > 0 ? [`${EAR_WORDS[side]}: ${answers.join(', ')}`] : [];
}

export const describeEars = (ears: Partial<Record<EarSide, Ear>>): string[] =>
  EARS.flatMap((side) => describeEar(side, ears[side]));
