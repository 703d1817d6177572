import type { Strength } from '@/domain/history/dayMarks';

/** A worse day is both larger and brighter. An unrated one is hollow. */
export const STRENGTH_LOOKS: Record<Strength, { share: number; opacity: number }> = {
  0: { share: 0.8, opacity: 1 },
  1: { share: 0.52, opacity: 0.7 },
  2: { share: 0.76, opacity: 0.85 },
  3: { share: 1, opacity: 1 },
};

export const markSize = { strongest: 15, row: 14, key: 12, free: 10, sign: 7 } as const;
