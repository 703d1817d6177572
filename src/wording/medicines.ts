import type { Dose, Medication } from '@/domain/records/records';
import { formatAmount, formatDate, type Conventions } from './formats';
import { MEDICATION_TYPE_WORDS } from './labels';

export const UNKNOWN_MEDICINE = 'Unknown medicine';

export const medicineName = (medications: readonly Medication[], { medicationId }: Dose): string =>
  medications.find(({ id }) => id === medicationId)?.name ?? UNKNOWN_MEDICINE;

/** "Sumatriptan 50 mg" or "½ × Sumatriptan 50 mg". The strength is the dose's own, which a later change leaves alone. */
export function doseName(medications: readonly Medication[], dose: Dose): string {
  const { amount = 1, strength } = dose;
  const name = [medicineName(medications, dose), strength?.trim()].filter(Boolean).join(' ');
  return amount === 1 ? name : `${formatAmount(amount)} × ${name}`;
}

function courseWords({ preventiveStart, preventiveEnd }: Medication, conventions: Conventions): string {
  const [from, to] = [preventiveStart, preventiveEnd].map(
    (date) => date && formatDate(date, conventions, { year: true }),
  );
  if (from && to) return `Preventive from ${from} to ${to}`;
  if (to) return `Preventive until ${to}`;
  return from ? `Preventive since ${from}` : 'Preventive';
}

/** "50 mg · Triptan", with a preventive's dates. */
export const medicineWords = (medicine: Medication, conventions: Conventions): string =>
  [
    medicine.strength,
    MEDICATION_TYPE_WORDS[medicine.type],
    medicine.isPreventive && courseWords(medicine, conventions),
  ]
    .filter(Boolean)
    .join(' · ');
