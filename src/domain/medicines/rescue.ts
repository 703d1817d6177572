import type { Dose, Medication } from '@/domain/records/records';

/** Any dose but a preventive's. One of a medicine that is no longer known is rescue medicine too. */
export const isRescueDose = ({ medicationId }: Dose, medications: readonly Medication[]): boolean =>
  !medications.some(({ id, isPreventive }) => isPreventive && id === medicationId);
