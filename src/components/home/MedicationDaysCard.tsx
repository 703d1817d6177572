export function MedicationDaysCard(): null {
  return null;
}
