import { renamedIn, renaming, type OwnList } from '@/domain/logging/ownChips';
import { readWholeDiary } from '@/stores/backup/exporting';
import { save } from '@/stores/diary/saving';
import { changeSettings, currentSettings } from '@/stores/diary/settings';
import { showToast } from '@/stores/toast';

const changeList = (list: OwnList, update: (chips: string[]) => string[]): void =>
  void changeSettings({ [list]: update(currentSettings()[list]) });

export const addOwnChip = (list: OwnList, chip: string): void =>
  changeList(list, (chips) => [...new Set([...chips, chip])]);

/** Records that have it keep it. */
export function removeOwnChip(list: OwnList, chip: string): void {
  changeList(list, (chips) => chips.filter((other) => other !== chip));
  showToast('Removed', { subject: chip, changes: [], revert: () => addOwnChip(list, chip) });
}

/** It rejects, changing nothing, if past records are to change and some cannot be read. */
export async function renameOwnChip(
  list: OwnList,
  from: string,
  to: string,
  inPastRecords: boolean,
): Promise<void> {
  if (inPastRecords) {
    const { records, incomplete } = await readWholeDiary();
    if (incomplete.length > 0) throw new Error('Some records could not be read.');
    await save(...renaming(records, list, from, to));
  }
  changeList(list, (chips) => renamedIn(chips, from, to));
}
