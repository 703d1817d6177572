export type Weight = 'regular' | 'semibold' | 'bold';

export interface TypeStyle {
  size: number;
  line: number;
  weight: Weight;
}

export const typeStyles = {
  timer: { size: 76, line: 88, weight: 'semibold' },
  longTimer: { size: 60, line: 72, weight: 'semibold' },
  display: { size: 36, line: 44, weight: 'bold' },
  tabTitle: { size: 28, line: 34, weight: 'bold' },
  screenTitle: { size: 20, line: 26, weight: 'bold' },
  cardTitle: { size: 16, line: 22, weight: 'semibold' },
  button: { size: 16, line: 22, weight: 'bold' },
  body: { size: 16, line: 22, weight: 'regular' },
  label: { size: 14, line: 20, weight: 'semibold' },
  small: { size: 14, line: 20, weight: 'regular' },
  section: { size: 12, line: 16, weight: 'semibold' },
  captionStrong: { size: 12, line: 16, weight: 'semibold' },
  caption: { size: 12, line: 16, weight: 'regular' },
} as const satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof typeStyles;

export const MAX_TEXT_SCALE = 2;
export const SECTION_LETTER_SPACING = 1.5;
