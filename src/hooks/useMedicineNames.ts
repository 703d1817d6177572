import type { Medication } from '@/domain/records/records';
import { useDiary } from '@/stores/diary/diary';

const NONE: readonly Medication[] = [];

/** The medicines, which launch has read, through one subscription: light enough for every row of a list. */
export const useMedicineNames = (): readonly Medication[] =>
  useDiary(({ view }) => view.medications?.medications ?? NONE);
