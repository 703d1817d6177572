import { MEDICATION_TYPES, doseDate, type MedicationType, type Records } from '@/domain/records/records';
import { inRange, windowEndingToday, type DateKey, type DateRange } from '@/domain/time/dates';

export const MEDICATION_WINDOW_DAYS = 30;

export const medicationWindow = (today: DateKey): DateRange =>
  windowEndingToday(today, MEDICATION_WINDOW_DAYS);

/** Days a month, from ICHD-3 section 8.2. `any` is 8.2.6, for several types together. */
const THRESHOLDS: Partial<Record<MedicationType | 'any', number>> = {
  simpleAnalgesic: 15,
  triptan: 10,
  combination: 10,
  ergot: 10,
  opioid: 10,
  any: 10,
};

export interface MedicationDays {
  type: MedicationType | 'any';
  days: number;
  /** For 30 days. The type "other" has none. */
  threshold?: number;
}

/** The dates with a dose, for each type that was used, and for `any` when two or more types with a threshold were. */
export function medicationDays(
  { doses, medications }: Pick<Records, 'doses' | 'medications'>,
  range: DateRange,
): MedicationDays[] {
  const typeOf = new Map(medications.map(({ id, type }) => [id, type]));
  const taken = doses.filter((dose) => inRange(doseDate(dose), range));
  const datesOf = (type: MedicationType): string[] =>
    taken.filter(({ medicationId }) => (typeOf.get(medicationId) ?? 'other') === type).map(doseDate);
  const row = (type: MedicationDays['type'], dates: string[]): MedicationDays => ({
    type,
    days: new Set(dates).size,
    threshold: THRESHOLDS[type],
  });

  const used = MEDICATION_TYPES.map((type) => ({ type, dates: datesOf(type) })).filter(
    ({ dates }) => dates.length > 0,
  );
  const withThreshold = used.filter(({ type }) => type in THRESHOLDS);
  const rows = used.map(({ type, dates }) => row(type, dates));
  if (withThreshold.length >= 2)
    rows.splice(
      withThreshold.length,
      0,
      row(
        'any',
        withThreshold.flatMap(({ dates }) => dates),
      ),
    );
  return rows;
}

export const reachesThreshold = ({ days, threshold }: MedicationDays): boolean =>
  threshold !== undefined && days >= threshold;
