import { change } from '@/domain/edits';
import type { Medication } from '@/domain/records';
import { save } from './saving';
import { showToast } from './toast';

export const changeMedicine = (medicine: Medication, changes: Partial<Medication>): Promise<boolean> =>
  save(
    changes.name ?? medicine.name,
    change('medications', medicine, (current) => ({ ...current, ...changes })),
  );

/** Archives it, so that its doses keep their name and their days still count. */
export async function deleteMedicine(medicine: Medication): Promise<void> {
  if (await changeMedicine(medicine, { archived: true }))
    showToast(`${medicine.name} deleted`, () => void changeMedicine(medicine, { archived: false }));
}
