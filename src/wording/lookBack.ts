import { TRENDS } from '@/domain/counts/lookBack';

export const LOOK_BACK_QUESTIONS = [
  'How were these 30 days, next to the ones before?',
  'What helped?',
  'What do you want to ask the doctor?',
] as const;

export const TREND_WORDS = { better: 'Better', same: 'Same', worse: 'Worse' };

/** A restored look-back may hold any text in the place of a trend. */
export function trendWords(answer: string): string {
  const trend = TRENDS.find((known) => known === answer);
  return trend ? TREND_WORDS[trend] : answer;
}
