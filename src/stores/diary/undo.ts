import { locate, withEdits, type Parts } from '@/data/diary/parts';
import { remove, type Edit } from '@/domain/records/edits';
import type { Collection, RecordOf } from '@/domain/records/records';
import { joined, undoing, type Change } from '@/domain/records/undo';
import { hideToast, showToast, type Toast } from '@/stores/toast';
import { useDiary } from './diary';
import { labelOf } from './labels';
import { save } from './saving';
import { storeTyping } from './typing';

/** What the edits would do to the diary as it is shown. */
export function changesOf(edits: readonly Edit[], view: Parts = useDiary.getState().view): Change[] {
  let parts = view;
  return joined(
    edits.map((edit) => {
      const before = locate(parts, edit)?.record;
      parts = withEdits(parts, [edit]);
      const after = locate(parts, edit)?.record;
      return { collection: edit.collection, record: after ?? before ?? edit.record, before, after };
    }),
  );
}

/** Says what was done, with an Undo for exactly these changes. It names their episode if they have one. */
export function offerUndo(text: string, changes: readonly Change[]): void {
  const about = changes.findLast(({ collection }) => collection === 'episodes') ?? changes.at(-1);
  if (about) showToast(text, { subject: labelOf(about), changes });
}

/** Resolves to whether the edits were stored. Only then is `text` shown. */
export async function saveWithUndo(text: string, ...edits: Edit[]): Promise<boolean> {
  storeTyping();
  const changes = changesOf(edits);
  const stored = await save(...edits);
  if (stored) offerUndo(text, changes);
  return stored;
}

export const deleteWithUndo = <C extends Collection>(collection: C, record: RecordOf<C>): void =>
  void saveWithUndo('Deleted', remove(collection, record));

/** An Undo is on offer only while there is something left for it to take back. */
export const isCurrent = ({ undo }: Toast, view: Parts): boolean =>
  !undo || undo.revert !== undefined || changesOf(undoing(undo.changes), view).length > 0;

export function takeBack({ id, undo }: Toast): void {
  hideToast(id);
  if (undo?.revert) return undo.revert();
  const changes = undo?.changes ?? [];
  // Taking back an entry deletes it, and a shaking hand may not have meant that either.
  if (changes.every(({ before }) => !before)) void saveWithUndo('Deleted', ...undoing(changes));
  else void save(...undoing(changes));
}
