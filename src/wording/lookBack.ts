export const LOOK_BACK_QUESTIONS = [
  'How were these 30 days, next to the ones before?',
  'What helped?',
  'What do you want to ask the doctor?',
] as const;

export const TREND_WORDS = { better: 'Better', same: 'Same', worse: 'Worse' };
