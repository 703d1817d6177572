import type { DurationBand } from '@/domain/counts/durations';
import type { Share } from '@/domain/counts/shares';
import { LEVELS, type EarSymptom, type Level } from '@/domain/records/records';
import { ACTIVITY_TEXT, LEVEL_TEXT } from './inSentence';
import { EAR_SYMPTOM_WORDS } from './labels';

export const BAND_WORDS: Record<DurationBand, string> = {
  under1Min: 'Under 1 min',
  under5Min: '1–5 min',
  under20Min: '5–20 min',
  under12H: '20 min–12 h',
  under24H: '12–24 h',
  under72H: '24–72 h',
  longer: 'Longer',
  notTimed: 'Not timed',
};

const scale = (steps: Record<Level, string>): string =>
  LEVELS.map((level) => `${level} ${steps[level]}`).join(', ');

export const VERTIGO_REPORT_WORDS = {
  dailyLife: 'Daily life',
  byDuration: 'Spells by duration',

  windows: 'By 30 days',
  daysKey: 'Vertigo days are out of recorded days.',

  spells: 'Spells',
  start: 'Start',
  triggers: 'Triggers',
  running: 'Still going',
  spellsKey: 'Blank: not answered. Ear symptoms are rated none, slight, moderate, strong or extreme.',

  ratings: 'Daily ratings',
  dizziness: 'Dizziness',
  distress: 'Distress',
  activity: 'Could do',
  ratingsKey: `Dizziness and distress: ${scale(LEVEL_TEXT)}. Could do: ${scale(ACTIVITY_TEXT)}. Blank: not answered. Days with no answer are not listed.`,
};

/** "Ringing in 2 of 3 · Fullness in 0 of 1 spells answered". */
export function describeEarShares(shares: readonly (Share & { symptom: EarSymptom })[]): string {
  const answers = shares.map(
    ({ symptom, count, of }) => `${EAR_SYMPTOM_WORDS[symptom]} in ${count} of ${of}`,
  );
  return answers.length > 0 ? `${answers.join(' · ')} spells answered` : 'Not answered for any spell';
}
