import { sameText } from './matching';
import type { Medication } from './records';

/** True when a medicine in use, other than the one with `ownId`, has this name. */
export const isNameTaken = (medications: readonly Medication[], name: string, ownId?: string): boolean =>
  medications.some((other) => other.id !== ownId && !other.archived && sameText(other.name, name));
