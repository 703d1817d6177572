import type { ViewStyle } from 'react-native';
import { accents, colors } from '@/constants/colors';
import type { Strength } from '@/domain/history/dayMarks';
import type { Kind } from '@/domain/records/records';

export const markSize = { band: 16, row: 14, key: 12, free: 10, inBand: 9, sign: 7 } as const;

/** Each step keeps 4.5:1 under the count that is written on it. */
const BAND_ALPHAS = { 1: '30', 2: '70', 3: 'FF' };

/** A worse day is brighter, and the worst is solid. An unrated one is hollow. */
export function bandLook(kind: Kind, strength: Strength): { ground: ViewStyle; shape: string; text: string } {
  const { fill, text } = accents[kind];
  if (strength === 0)
    return { ground: { borderWidth: 1, borderColor: fill }, shape: text, text: colors.text };
  const ground = { backgroundColor: fill + BAND_ALPHAS[strength] };
  return strength === 3
    ? { ground, shape: colors.onGold, text: colors.onGold }
    : { ground, shape: text, text: colors.text };
}

export const CELL_GAP = 2;
