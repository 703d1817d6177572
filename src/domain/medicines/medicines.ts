import { MAX_LABEL } from '@/domain/records/fields';
import { folded, sameText } from '@/domain/records/matching';
import type { Medication, MedicationType } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';

/** True when a medicine in use, other than the one with `ownId`, has this name. */
export const isNameTaken = (medications: readonly Medication[], name: string, ownId?: string): boolean =>
  medications.some((other) => other.id !== ownId && !other.archived && sameText(other.name, name));

export type NameProblem = 'missing' | 'taken' | 'tooLong';

export function nameProblem(
  medications: readonly Medication[],
  name: string,
  ownId?: string,
): NameProblem | undefined {
  if (!name.trim()) return 'missing';
  if (name.length > MAX_LABEL) return 'tooLong';
  return isNameTaken(medications, name, ownId) ? 'taken' : undefined;
}

export const isStopped = ({ isPreventive, preventiveEnd }: Medication, today: DateKey): boolean =>
  isPreventive && preventiveEnd !== undefined && preventiveEnd <= today;

/** A deleted medicine is archived, so that its doses keep their name and their days still count. A preventive stops. */
export const deleted = (medicine: Medication, today: DateKey): Medication => ({
  ...medicine,
  archived: true,
  preventiveEnd: medicine.isPreventive ? (medicine.preventiveEnd ?? today) : medicine.preventiveEnd,
});

export interface KnownMedicine {
  name: string;
  type: MedicationType;
}

const MOST_COMPLETIONS = 4;

/** The known names that begin as the typed one does, the shortest first. */
export function completions(known: readonly KnownMedicine[], typed: string): KnownMedicine[] {
  const start = folded(typed.trim());
  if (start.length < 2) return [];
  return known
    .filter(({ name }) => folded(name).startsWith(start))
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, MOST_COMPLETIONS);
}
