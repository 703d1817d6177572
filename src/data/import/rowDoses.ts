import { checkedRecord } from '@/domain/import/problems';
import { folded } from '@/domain/records/matching';
import type { Dose, Effect, Medication } from '@/domain/records/records';
import type { Role } from './columns';
import { itemsIn, knownMedicine, readDose } from './vocabulary';

/** The roles of the columns that list medicines, with the effect that each implies. */
export const EFFECT_OF = new Map<Role, Effect | undefined>([
  ['helpful', 'good'],
  ['partlyHelpful', 'partial'],
  ['unhelpful', 'none'],
  ['medicine', undefined],
]);

interface Taken {
  medicine: Medication;
  dose: Pick<Dose, 'medicationId' | 'amount' | 'strength'>;
}

/** `saysMore` is true when the doses do not hold all that the cell does. */
export function dosesIn(cell: string): { taken: Taken[]; saysMore: boolean } {
  const items = itemsIn(cell).map(readDose);
  const taken = items
    .filter(({ name }) => name)
    .map(({ name, amount, strength }): Taken => {
      const id = `import ${folded(name)}`;
      const medicine = checkedRecord('medications', { id, name, type: 'other', ...knownMedicine(name) });
      return { medicine, dose: { medicationId: id, amount, strength } };
    });
  return { taken, saysMore: items.some(({ rest }) => rest) };
}
