import { shareOf, type Share } from '@/domain/counts/shares';
import { doseDate, type Effect, type Medication, type Records } from '@/domain/records/records';
import { isRescueDose } from './rescue';

export const RANKED_FROM_DOSES = 3;

export interface MedicineResult {
  /** Undefined for doses whose medicine was lost with a damaged list. */
  medication?: Medication;
  /** Dates with a dose. */
  days: number;
  /** Doses rated good, out of all doses. */
  good: Share;
  effects: Record<Effect | 'unrated', number>;
}

type Source = Pick<Records, 'doses' | 'medications'>;

/** Every rescue medicine with a dose, the most taken first. */
export function medicineResults({ doses, medications }: Source): MedicineResult[] {
  const rescue = doses.filter((dose) => isRescueDose(dose, medications));
  return [...new Set(rescue.map(({ medicationId }) => medicationId))]
    .map((id) => {
      const taken = rescue.filter(({ medicationId }) => medicationId === id);
      const rated = (answer?: Effect): number => taken.filter(({ effect }) => effect === answer).length;
      return {
        medication: medications.find((medicine) => medicine.id === id),
        days: new Set(taken.map(doseDate)).size,
        good: shareOf(taken, ({ effect }) => effect === 'good'),
        effects: { good: rated('good'), partial: rated('partial'), none: rated('none'), unrated: rated() },
      };
    })
    .sort((a, b) => b.good.of - a.good.of);
}

/** With no rating at all, "0 good" would read as a failure. */
export const isRated = ({ good, effects }: MedicineResult): boolean => effects.unrated < good.of;

/** The largest share of good doses first. Of two equal shares, the one with more doses leads. */
export function rankMedicines(source: Source): Record<'ranked' | 'notRated', MedicineResult[]> {
  const results = medicineResults(source).filter(({ good }) => good.of >= RANKED_FROM_DOSES);
  return {
    ranked: results.filter(isRated).sort((a, b) => b.good.count * a.good.of - a.good.count * b.good.of),
    notRated: results.filter((result) => !isRated(result)),
  };
}
