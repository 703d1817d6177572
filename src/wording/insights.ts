/** The sentences of Insights that name the condition on show. */
export const INSIGHT_WORDS = {
  vertigo: {
    days: 'Vertigo days',
    factorsKey:
      'Below, vertigo days out of the recorded days with each answer. A day without the answer is in neither line.',
    noFactors:
      'In the daily log, rate your dizziness and answer sleep, stress, meals, caffeine, alcohol or menstruation, on good days too. Days with and without each are then counted here.',
    byWeekday: 'Vertigo days by weekday',
    noWeekdays: 'Rate each day on Home, the good ones too, to count vertigo days by weekday.',
    periodsKey: 'Out of the vertigo days that have a time. One day can count in several.',
    preventiveKey: 'Each bar is vertigo days out of recorded days.',
    noPreventive:
      'Mark a medicine as a preventive and give its start date, to count your vertigo days in the 90 days before and after.',
  },
  headache: {
    days: 'Headache days',
    factorsKey:
      'Below, headache days out of the recorded days with each answer. A day without the answer is in neither line.',
    noFactors:
      'In the daily log, rate your headache and answer sleep, stress, meals, caffeine, alcohol or menstruation, on good days too. Days with and without each are then counted here.',
    byWeekday: 'Headache days by weekday',
    noWeekdays: 'Rate each day on Home, the good ones too, to count headache days by weekday.',
    periodsKey: 'Out of the headache days that have a time. One day can count in several.',
    preventiveKey: 'Each bar is headache days out of recorded days.',
    noPreventive:
      'Mark a medicine as a preventive and give its start date, to count your headache days in the 90 days before and after.',
  },
};
