import { MAX_LABEL } from '@/domain/records/fields';
import { sameText } from '@/domain/records/matching';
import type { Medication } from '@/domain/records/records';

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
