import type { Dose, Medication } from '@/domain/records/records';
import { formatAmount } from './formats';

export const UNKNOWN_MEDICINE = 'Unknown medicine';

export const medicineName = (medications: readonly Medication[], { medicationId }: Dose): string =>
  medications.find(({ id }) => id === medicationId)?.name ?? UNKNOWN_MEDICINE;

/** "Sumatriptan 50 mg" or "½ × Sumatriptan 50 mg". The strength is the dose's own, which a later change leaves alone. */
export function doseName(medications: readonly Medication[], dose: Dose): string {
  const { amount = 1, strength } = dose;
  const name = [medicineName(medications, dose), strength?.trim()].filter(Boolean).join(' ');
  return amount === 1 ? name : `${formatAmount(amount)} × ${name}`;
}
