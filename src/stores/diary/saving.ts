import pLimit from 'p-limit';
import { repository } from '@/data/diary/deviceRepository';
import { writeFailureOf, type WriteFailure } from '@/data/diary/writeFailure';
import { stamped, type Edit } from '@/domain/records/edits';
import { keyOf } from '@/domain/records/records';
import { logFailure } from '@/services/failureLog';
import { now, syncClock } from '@/stores/clock';
import { showToast } from '@/stores/toast';
import { updateDiary, useDiary, type Unsaved } from './diary';
import { labelOf } from './labels';
import { changeSettings, useSettings } from './settings';

/** Runs a task after the saves before it, and ahead of those after it. */
export const betweenSaves = pLimit(1);

const saveListeners = new Set<(edits: readonly Edit[]) => void>();

/** Calls back with the edits of each save, as the user makes it. */
export function onSave(listener: (edits: readonly Edit[]) => void): () => void {
  saveListeners.add(listener);
  return () => void saveListeners.delete(listener);
}

const unsavedNow = (): readonly Unsaved[] => useDiary.getState().unsaved;

const shareARecord = (one: Unsaved, other: Unsaved): boolean =>
  one.edits.some(({ record }) => other.edits.some((edit) => keyOf(edit.record) === keyOf(record)));

/** One that is invalid is given up, since no later try could store it. */
function markFailed(entry: Unsaved, failed: WriteFailure): void {
  const kept = failed === 'invalid' ? [] : [{ ...entry, failed }];
  updateDiary(({ unsaved }) => ({ unsaved: unsaved.flatMap((other) => (other === entry ? kept : other)) }));
  if (failed === 'invalid') showToast(`Not saved: ${labelOf(entry.about)} would not be a valid entry.`);
}

/** Stores edits and shows the result, in place of the unsaved `entry` that they come from. Call it `betweenSaves`. */
export async function commitShown(edits: readonly Edit[], entry?: Unsaved): Promise<void> {
  const parts = await repository.commit(edits, { again: Boolean(entry?.failed) });
  updateDiary(({ reads, unsaved, revision }) => ({
    reads: { ...reads, ...parts },
    unsaved: unsaved.filter((other) => other !== entry),
    revision: revision + 1,
  }));
}

/** Gives why it failed, if it did. */
async function write(entry: Unsaved): Promise<WriteFailure | undefined> {
  // Another tab may have replaced the diary meanwhile.
  if (!unsavedNow().includes(entry)) return undefined;
  try {
    await commitShown(entry.edits, entry);
    return undefined;
  } catch (error) {
    logFailure('storing an entry', error);
    const failure = writeFailureOf(error);
    markFailed(entry, failure);
    return failure;
  }
}

/** Writes an entry after the failed ones that it builds on. The first that fails again ends the try. */
async function writeInOrder(entry: Unsaved): Promise<WriteFailure | undefined> {
  const earlier = unsavedNow().slice(0, Math.max(0, unsavedNow().indexOf(entry)));
  const blocker = earlier.find((other) => shareARecord(other, entry));
  const failure = blocker ? await writeInOrder(blocker) : await write(entry);
  if (!blocker) return failure;
  if (!failure || failure === 'invalid') return writeInOrder(entry);
  markFailed(entry, failure);
  return failure;
}

/** Oldest first. An entry waits only behind a failed one to the same record. */
async function writeFailed(): Promise<void> {
  const held: Unsaved[] = [];
  for (const entry of unsavedNow().filter(({ failed }) => failed)) {
    const failure = held.some((other) => shareARecord(other, entry)) || (await write(entry));
    if (failure && failure !== 'invalid') held.push(entry);
  }
}

/**
 * Shows the edits at once, and resolves to whether they were stored. Edits that were not stay on screen, with Retry,
 * and are tried again once another save has worked.
 */
export async function save(...edits: Edit[]): Promise<boolean> {
  if (!edits[0]) return true;
  syncClock();
  const at = now();
  const entry = { edits: edits.map((edit) => stamped(edit, at)), about: edits[0] };
  updateDiary(({ unsaved }) => ({ unsaved: [...unsaved, entry] }));
  saveListeners.forEach((listener) => listener(edits));
  const stored = !(await betweenSaves(() => writeInOrder(entry)));
  if (stored) void betweenSaves(writeFailed);
  return stored;
}

export async function retrySaving(): Promise<void> {
  await Promise.all([betweenSaves(writeFailed), useSettings.getState().saveFailed && changeSettings({})]);
  if (unsavedNow().length === 0 && !useSettings.getState().saveFailed) showToast('Saved');
}
