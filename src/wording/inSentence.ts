import type { Effect, HeadacheLevel, Level, Severity } from '@/domain/records/records';

// The answers of labels.ts, as they read inside a sentence.

export const LEVEL_TEXT: Record<Level, string> = {
  0: 'none',
  1: 'slight',
  2: 'moderate',
  3: 'strong',
  4: 'extreme',
};
export const ACTIVITY_TEXT: Record<Level, string> = {
  0: 'as usual',
  1: 'a little less',
  2: 'about half',
  3: 'very little',
  4: 'nothing at all',
};
export const SEVERITY_TEXT: Record<Severity, string> = { 0: 'none', 1: 'mild', 2: 'moderate', 3: 'severe' };
export const HEADACHE_LEVEL_TEXT: Record<HeadacheLevel, string> = {
  none: 'none',
  mild: 'mild',
  half: 'half',
  lyingDown: 'lying down',
};
export const EFFECT_TEXT: Record<Effect, string> = { none: 'no effect', partial: 'partial', good: 'good' };
