import {
  HIGH_STRESS,
  SHORT_SLEEP_HOURS,
  type Factor,
  type FactorSpan,
  type PresetFactor,
} from '@/domain/counts/factors';
import { DAY_FLAG_WORDS } from './dailyLog';
import { LEVEL_TEXT } from './inSentence';
import { isolate } from './isolate';

export const FACTOR_SPAN_WORDS: Record<FactorSpan, string> = {
  month: 'Month',
  quarter: '3 months',
  year: '12 months',
  all: 'All',
};

const FACTOR_WORDS: Record<PresetFactor, { yes: string; no: string }> = {
  ...DAY_FLAG_WORDS,
  shortSleep: { yes: `Slept under ${SHORT_SLEEP_HOURS}\u00a0h`, no: `Slept ${SHORT_SLEEP_HOURS} h or more` },
  highStress: {
    yes: `Stress ${HIGH_STRESS} (${LEVEL_TEXT[HIGH_STRESS]}) or more`,
    no: `Stress under ${HIGH_STRESS}`,
  },
};

/** The days with a factor, and the days without it. */
export const factorWords = (factor: Factor): { yes: string; no: string } =>
  typeof factor === 'string'
    ? FACTOR_WORDS[factor]
    : { yes: isolate(factor.own), no: `Without ${isolate(factor.own)}` };

/** The sentences of Insights that name the condition on show. */
export const INSIGHT_WORDS = {
  vertigo: {
    days: 'Vertigo days',
    factorsKey: 'Vertigo days out of recorded days. A day with no answer is in neither column.',
    noFactors:
      'In the daily log, rate your dizziness and answer sleep, stress, meals, caffeine, alcohol or menstruation, on good days too. Days with and without each are then counted here.',
    byWeekday: 'Vertigo days by weekday',
    noWeekdays: 'Rate each day on Home, the good ones too, to count vertigo days by weekday.',
    periodsKey: 'Out of the vertigo days that have a time. One day can count in several.',
    afterSign: 'Warning sign, then vertigo within 24 h',
    preventiveKey: 'Each bar is vertigo days out of recorded days.',
    noPreventive:
      'Mark a medicine as a preventive and give its start date, to count your vertigo days in the 90 days before and after.',
  },
  headache: {
    days: 'Headache days',
    factorsKey: 'Headache days out of recorded days. A day with no answer is in neither column.',
    noFactors:
      'In the daily log, rate your headache and answer sleep, stress, meals, caffeine, alcohol or menstruation, on good days too. Days with and without each are then counted here.',
    byWeekday: 'Headache days by weekday',
    noWeekdays: 'Rate each day on Home, the good ones too, to count headache days by weekday.',
    periodsKey: 'Out of the headache days that have a time. One day can count in several.',
    afterSign: 'Warning sign, then a headache within 24 h',
    preventiveKey: 'Each bar is headache days out of recorded days.',
    noPreventive:
      'Mark a medicine as a preventive and give its start date, to count your headache days in the 90 days before and after.',
  },
};
