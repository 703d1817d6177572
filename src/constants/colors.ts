import type { Kind } from '@/domain/records/records';

export const colors = {
  page: '#0D0F1A',
  card: '#1A1D2E',
  raised: '#222639',
  night: '#05060B',
  scrim: 'rgba(3, 4, 8, 0.76)',
  /** Dims the timer as far as it can while all of its text keeps 4.5:1. */
  veil: 'rgba(0, 0, 0, 0.33)',
  text: '#ECECF1',
  secondary: '#B8B8B8',
  onGold: '#0D0F1A',
  gold: '#D4A843',
  goldText: '#E8C468',
  goldTint: 'rgba(212, 168, 67, 0.15)',
  cardEdge: 'rgba(212, 168, 67, 0.08)',
  lavender: '#B39DDB',
  lavenderText: '#C9B8EA',
  lavenderTint: 'rgba(179, 157, 219, 0.15)',
  /** The edge of a control: 3:1 against a card. */
  outline: '#666B85',
  divider: 'rgba(255, 255, 255, 0.08)',
  amber: '#FFA552',
  amberTint: 'rgba(255, 165, 82, 0.1)',
  red: '#E57373',
  redText: '#FF9C9C',
  redTint: 'rgba(229, 115, 115, 0.12)',
  emergency: '#5C1A1F',
  emergencyDeep: '#33090D',
} as const;

export interface Accent {
  fill: string;
  text: string;
  tint: string;
}

export const accents: Record<Kind, Accent> = {
  vertigo: { fill: colors.gold, text: colors.goldText, tint: colors.goldTint },
  headache: { fill: colors.lavender, text: colors.lavenderText, tint: colors.lavenderTint },
};

/** The app's own accent, for whatever belongs to neither condition. */
export const gold = accents.vertigo;
