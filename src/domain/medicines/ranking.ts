import { shareOf, type Share } from '@/domain/counts/shares';
import type { Medication, Records } from '@/domain/records/records';

export const RANKED_FROM_DOSES = 3;

export interface MedicineResult {
  medication: Medication;
  /** Doses rated good, out of all doses. */
  good: Share;
  unrated: number;
}

type Source = Pick<Records, 'doses' | 'medications'>;

/** Every medicine with a dose, the most taken first. */
export function medicineResults({ doses, medications }: Source): MedicineResult[] {
  return medications
    .map((medication) => {
      const taken = doses.filter(({ medicationId }) => medicationId === medication.id);
      return {
        medication,
        good: shareOf(taken, ({ effect }) => effect === 'good'),
        unrated: taken.filter(({ effect }) => !effect).length,
      };
    })
    .filter(({ good }) => good.of > 0)
    .sort((a, b) => b.good.of - a.good.of);
}

/** The largest share of good doses first. Of two equal shares, the one with more doses leads. */
export const rankMedicines = (source: Source): MedicineResult[] =>
  medicineResults(source)
    .filter(({ good }) => good.of >= RANKED_FROM_DOSES)
    .sort((a, b) => b.good.count * a.good.of - a.good.count * b.good.of);
