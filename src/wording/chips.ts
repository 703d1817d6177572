import type { Kind } from '@/domain/records/records';

// A record stores a chip's own words, so a chip can be reworded or dropped without touching stored records.

const STIFF_NECK = 'Stiff neck';

export const SYMPTOM_CHIPS: Record<Kind, readonly string[]> = {
  vertigo: [
    'Spinning',
    'Rocking',
    'Unsteady',
    'Light-headed',
    'Nausea',
    'Vomiting',
    'Sweating',
    'Light sensitivity',
    'Sound sensitivity',
    'Visual aura',
    'Fell',
  ],
  headache: [
    'Throbbing',
    'Pressing',
    'Nausea',
    'Vomiting',
    'Light sensitivity',
    'Sound sensitivity',
    'Smell sensitivity',
    'Visual aura',
    'Worse on moving',
    'Watery eye',
    STIFF_NECK,
  ],
};

export const TRIGGER_CHIPS: Record<Kind, readonly string[]> = {
  vertigo: [
    'Turning in bed',
    'Looking up',
    'Bending down',
    'Standing up',
    'Head movement',
    'Busy places',
    'Screens',
    'Travel',
    'Stress',
    'Poor sleep',
    'Salty food',
    'Weather',
  ],
  headache: [
    'Stress',
    'Poor sleep',
    'Skipped meal',
    'Too little water',
    'Alcohol',
    'Caffeine',
    'Menstruation',
    'Weather',
    'Bright light',
    'Screens',
    'Strong smell',
    'Exercise',
  ],
};

export const PAIN_SITE_CHIPS: readonly string[] = [
  'Left side',
  'Right side',
  'Forehead',
  'Temples',
  'Behind the eyes',
  'Back of head',
  'Neck',
  'Whole head',
];

export const WARNING_SIGN_CHIPS: readonly string[] = [
  'Yawning',
  STIFF_NECK,
  'Tiredness',
  'Food craving',
  'Mood change',
  'Poor concentration',
  'Light sensitivity',
  'Thirst',
  'Visual aura',
  'Ear fullness',
];

/** Shown under the chips while the chip is chosen. */
export const CHIP_CAUTIONS: ReadonlyMap<string, string> = new Map([
  [STIFF_NECK, 'A stiff neck with fever or a severe headache needs emergency care.'],
]);
