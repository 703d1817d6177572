import type { Kind } from '@/domain/records/records';

interface Chip {
  label: string;
  /** Stands for it in the headache report's diary. A chip without one is written out. */
  letter?: string;
  /** What the report's key says beside the letter. */
  inKey?: string;
  /** Shown under the chips while it is chosen. */
  caution?: string;
}

/** Every preset chip, by the text that a record stores for it. A key never changes; a label may. */
const CHIPS = {
  Spinning: { label: 'Spinning' },
  Rocking: { label: 'Rocking' },
  Unsteady: { label: 'Unsteady' },
  'Light-headed': { label: 'Light-headed' },
  Nausea: { label: 'Nausea', letter: 'N', inKey: 'nausea' },
  Vomiting: { label: 'Vomiting', letter: 'V', inKey: 'vomiting' },
  Sweating: { label: 'Sweating' },
  'Light sensitivity': { label: 'Light sensitivity', letter: 'L', inKey: 'light sensitivity' },
  'Sound sensitivity': { label: 'Sound sensitivity', letter: 'S', inKey: 'sound sensitivity' },
  'Visual aura': { label: 'Visual aura', letter: 'A', inKey: 'visual aura' },
  Fell: { label: 'Fell' },
  'Drop attack': { label: 'Drop attack' },
  Throbbing: { label: 'Throbbing', letter: 'T', inKey: 'throbbing' },
  Pressing: { label: 'Pressing', letter: 'P', inKey: 'pressing' },
  'Smell sensitivity': { label: 'Smell sensitivity', letter: 'O', inKey: 'smell sensitivity' },
  'Worse on moving': { label: 'Worse on moving', letter: 'M', inKey: 'worse on moving' },
  'Watery eye': { label: 'Watery eye', letter: 'E', inKey: 'watery eye' },
  'Stiff neck': {
    label: 'Stiff neck',
    letter: 'K',
    inKey: 'stiff neck',
    caution: 'A stiff neck with fever or a severe headache needs emergency care.',
  },
  'Turning in bed': { label: 'Turning in bed' },
  'Turning in bed to the left': { label: 'Turning in bed to the left' },
  'Turning in bed to the right': { label: 'Turning in bed to the right' },
  'Looking up': { label: 'Looking up' },
  'Bending down': { label: 'Bending down' },
  'Standing up': { label: 'Standing up' },
  'Head movement': { label: 'Head movement' },
  'Busy places': { label: 'Busy places' },
  Screens: { label: 'Screens' },
  Travel: { label: 'Travel' },
  Stress: { label: 'Stress' },
  'Poor sleep': { label: 'Poor sleep' },
  'Salty food': { label: 'Salty food' },
  Weather: { label: 'Weather' },
  'Skipped meal': { label: 'Skipped meal' },
  'Too little water': { label: 'Too little water' },
  Alcohol: { label: 'Alcohol' },
  Caffeine: { label: 'Caffeine' },
  Menstruation: { label: 'Menstruation' },
  'Bright light': { label: 'Bright light' },
  'Strong smell': { label: 'Strong smell' },
  Exercise: { label: 'Exercise' },
  'Left side': { label: 'Left side' },
  'Right side': { label: 'Right side' },
  Forehead: { label: 'Forehead' },
  Temples: { label: 'Temples' },
  'Behind the eyes': { label: 'Behind the eyes' },
  'Back of head': { label: 'Back of head' },
  Neck: { label: 'Neck' },
  'Whole head': { label: 'Whole head' },
  Yawning: { label: 'Yawning' },
  Tiredness: { label: 'Tiredness' },
  'Food craving': { label: 'Food craving' },
  'Mood change': { label: 'Mood change' },
  'Poor concentration': { label: 'Poor concentration' },
  Thirst: { label: 'Thirst' },
  'Ear fullness': { label: 'Ear fullness' },
  'Louder ringing': { label: 'Louder ringing' },
  'Muffled hearing': { label: 'Muffled hearing' },
} as const satisfies Record<string, Chip>;

export type ChipKey = keyof typeof CHIPS;

const BY_KEY = new Map<string, Chip>(Object.entries(CHIPS));

/** Any other text is a chip of the user's own, and is its own label. */
export const chipOf = (key: string): Chip => BY_KEY.get(key) ?? { label: key };

export const chipLabel = (key: string): string => chipOf(key).label;

export const SYMPTOM_CHIPS: Record<Kind, readonly ChipKey[]> = {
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
    'Drop attack',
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
    'Stiff neck',
  ],
};

export const TRIGGER_CHIPS: Record<Kind, readonly ChipKey[]> = {
  vertigo: [
    'Turning in bed',
    'Turning in bed to the left',
    'Turning in bed to the right',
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

export const PAIN_SITE_CHIPS: readonly ChipKey[] = [
  'Left side',
  'Right side',
  'Forehead',
  'Temples',
  'Behind the eyes',
  'Back of head',
  'Neck',
  'Whole head',
];

const EAR_SIGNS = ['Ear fullness', 'Louder ringing', 'Muffled hearing'] as const;
const OTHER_SIGNS = [
  'Yawning',
  'Stiff neck',
  'Tiredness',
  'Food craving',
  'Mood change',
  'Poor concentration',
  'Light sensitivity',
  'Thirst',
  'Visual aura',
] as const;

export const WARNING_SIGN_CHIPS: Record<Kind, readonly ChipKey[]> = {
  vertigo: [...EAR_SIGNS, ...OTHER_SIGNS],
  headache: [...OTHER_SIGNS, 'Ear fullness'],
};
