import { create } from 'zustand';
import { repository } from '@/data/deviceRepository';
import { put, remove, type Edit } from '@/domain/edits';
import { keyOf, type Collection, type RecordOf } from '@/domain/records';
import { syncClock } from './clock';
import { updateDiary, useDiary, type Unsaved } from './diary';
import { changeSettings, useSettings } from './settings';
import { showToast } from './toast';

const useQueue = create<{ last: Promise<unknown> }>(() => ({ last: Promise.resolve() }));

/** Runs a task after the saves before it, and ahead of those after it. */
export function betweenSaves<T>(task: () => Promise<T>): Promise<T> {
  const result = useQueue.getState().last.then(task);
  useQueue.setState({ last: result.catch(() => undefined) });
  return result;
}

const recordKeys = ({ edits }: Unsaved): string[] =>
  edits.map(({ collection, record }) => `${collection}/${keyOf(record)}`);

/** Writes what is unsaved, oldest first. An edit waits only behind a failed one to the same record. */
async function writeUnsaved(): Promise<void> {
  const held = new Set<string>();
  for (const entry of useDiary.getState().unsaved) {
    // Another tab may have replaced the diary meanwhile.
    if (!useDiary.getState().unsaved.includes(entry)) continue;
    const keys = recordKeys(entry);
    const parts = keys.some((key) => held.has(key))
      ? undefined
      : await repository.commit(entry.edits, { again: Boolean(entry.failed) }).catch(() => undefined);
    if (parts) {
      updateDiary(({ reads, unsaved, revision }) => ({
        reads: { ...reads, ...parts },
        unsaved: unsaved.filter((other) => other !== entry),
        revision: revision + 1,
      }));
    } else {
      keys.forEach((key) => held.add(key));
      updateDiary(({ unsaved }) => ({
        unsaved: unsaved.map((other) => (other === entry ? { ...entry, failed: 'unknown' } : other)),
      }));
    }
  }
}

const flush = (): Promise<unknown> => betweenSaves(writeUnsaved);

/**
 * Shows the edits at once, and resolves to whether they were stored. Edits that were not stay on screen under
 * `label`, with Retry, and are tried again with every later save.
 */
export async function save(label: string, ...edits: Edit[]): Promise<boolean> {
  syncClock();
  updateDiary(({ unsaved }) => ({ unsaved: [...unsaved, { edits, label }] }));
  await flush();
  return !useDiary.getState().unsaved.some((entry) => entry.edits === edits);
}

export async function retrySaving(): Promise<void> {
  await Promise.all([flush(), useSettings.getState().saveFailed && changeSettings({})]);
  if (useDiary.getState().unsaved.length === 0 && !useSettings.getState().saveFailed) showToast('Saved');
}

/** Deletes a record and offers Undo. `name` is what the user calls it, such as "Headache". */
export async function deleteWithUndo<C extends Collection>(
  name: string,
  collection: C,
  record: RecordOf<C>,
): Promise<void> {
  const deleted = await save(`Deleting: ${name}`, remove(collection, record));
  if (deleted) showToast(`${name} deleted`, () => void save(name, put(collection, record)));
}
