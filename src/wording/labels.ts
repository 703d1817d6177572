import type {
  EarSide,
  EarSymptom,
  Effect,
  HeadacheLevel,
  HeadacheType,
  Kind,
  Level,
  MedicationType,
  Period,
  Severity,
} from '@/domain/records/records';

export const KIND_WORDS: Record<Kind, string> = { vertigo: 'Vertigo', headache: 'Headache' };
export const EPISODE_WORDS: Record<Kind, string> = { vertigo: 'Dizzy spell', headache: 'Headache' };
export const LOG_WORDS: Record<Kind, string> = { vertigo: 'Dizzy now', headache: 'Hurts now' };

/** For dizziness, distress, stress and each ear. */
export const LEVEL_WORDS: Record<Level, string> = {
  0: 'None',
  1: 'Slight',
  2: 'Moderate',
  3: 'Strong',
  4: 'Extreme',
};
/** Its steps answer this title. Under "Activity", the worst of them would read as no trouble. */
export const ACTIVITY_TITLE = 'How much you could do';
export const ACTIVITY_WORDS: Record<Level, string> = {
  0: 'As usual',
  1: 'A little less',
  2: 'About half',
  3: 'Very little',
  4: 'Nothing at all',
};
export const SEVERITY_WORDS: Record<Severity, string> = { 0: 'None', 1: 'Mild', 2: 'Moderate', 3: 'Severe' };

export const HEADACHE_LEVEL_WORDS: Record<HeadacheLevel, string> = {
  none: 'None',
  mild: 'Mild',
  half: 'Half',
  lyingDown: 'Lying down',
};

export const HEADACHE_TYPE_WORDS: Record<HeadacheType, string> = {
  migraine: 'Migraine',
  tension: 'Tension-type',
  cluster: 'Cluster',
  other: 'Other',
};

export const PERIOD_WORDS: Record<Period, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  night: 'Night',
};
export const EAR_WORDS: Record<EarSide, string> = { earLeft: 'Left ear', earRight: 'Right ear' };
export const EAR_SYMPTOM_WORDS: Record<EarSymptom, string> = {
  ringing: 'Ringing',
  hearing: 'Hearing loss',
  fullness: 'Fullness',
};
export const EFFECT_WORDS: Record<Effect, string> = { none: 'No effect', partial: 'Partial', good: 'Good' };

export const MEDICATION_TYPE_WORDS: Record<MedicationType, string> = {
  simpleAnalgesic: 'Simple painkiller',
  triptan: 'Triptan',
  combination: 'Combination',
  ergot: 'Ergot',
  opioid: 'Opioid',
  other: 'Other',
};
/** The rows of medication days: each type, and the days with any of them. */
export const MEDICATION_DAYS_WORDS = { ...MEDICATION_TYPE_WORDS, any: 'Any of these' };
export const MEDICATION_TYPE_EXAMPLES: Record<MedicationType, string> = {
  simpleAnalgesic: 'Such as paracetamol, ibuprofen, aspirin or naproxen.',
  triptan: 'Such as sumatriptan, rizatriptan or zolmitriptan.',
  combination: 'A painkiller with caffeine or codeine in it.',
  ergot: 'Such as ergotamine or dihydroergotamine.',
  opioid: 'Such as tramadol, oxycodone or codeine alone.',
  other: 'Preventives, anti-sickness and vertigo medicines, and anything else.',
};

export const YES_OR_NO = { yes: 'Yes', no: 'No' };
export const NO_CHARGE = 'No charge';

export const DISCLAIMER =
  'This app is a journal, not a medical device. It counts what you record. It never diagnoses or predicts, and it does not replace a doctor.';
export const NO_ACCOUNT = 'There is no account. Your records stay on this device.';
export const USAGE_EXPLANATION =
  'If you agree, the app sends the names of the screens and features you use, its version and a random id. Never anything you record, and not which condition you log.';

export const EMERGENCY_TITLE = 'Call an ambulance at once for';
export const FIRST_EMERGENCY_SIGNS = ['sudden weakness', 'slurred speech', 'worst headache ever', 'fainting'];
export const FURTHER_EMERGENCY_SIGNS = [
  'drooping face or numbness',
  'double or lost vision',
  'new trouble walking',
  'sudden hearing loss',
  'chest pain',
];

export const LOCKED_HINT =
  'The free version shows the last 3 days. Older records are kept, still count, and are in every backup.';
