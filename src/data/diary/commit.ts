import * as v from 'valibot';
import type { Edit } from '@/domain/records/edits';
import { RECORD_SCHEMAS, type Records } from '@/domain/records/records';
import { logFailure } from '@/services/failureLog';
import {
  changedParts,
  locate,
  otherPartsOf,
  outcomeOf,
  partOf,
  UNDATED_PARTS,
  type PartName,
  type Parts,
} from './parts';
import type { Slot } from './slots';
import { partWrite, type StoredDiary, type Write } from './storedDiary';

export interface PlannedCommit {
  writes: Write[];
  /** Each part that was looked at, as it is after the writes. */
  slots: [PartName, Slot<Records>][];
  /** False when a record that should be in the diary is not. */
  allFound: boolean;
}

/** The parts that an edit needs, unless its record has moved. */
export const likelyPartsOf = (edit: Edit): PartName[] => [
  partOf(edit.collection, edit.record),
  ...otherPartsOf(edit),
];

/** Works the edits out against what is stored, and writes nothing. */
export async function planCommit(
  diary: StoredDiary,
  edits: readonly Edit[],
  again: boolean,
): Promise<PlannedCommit> {
  const slots = new Map<PartName, Slot<Records>>();
  const changed = new Set<PartName>();
  let parts: Parts = {};
  let allFound = true;

  async function load(names: readonly PartName[]): Promise<void> {
    const missing = names.filter((name) => !slots.has(name));
    const loaded = await Promise.all(missing.map(async (name) => [name, await diary.part(name)] as const));
    for (const [name, slot] of loaded) slots.set(name, slot);
    parts = { ...parts, ...Object.fromEntries(loaded.map(([name, slot]) => [name, slot.value])) };
  }

  for (const edit of edits) {
    const own = partOf(edit.collection, edit.record);
    // A month that cannot be read must not keep a new spell from being stored.
    const loadOthers = (): Promise<void> =>
      load(otherPartsOf(edit).filter((name) => name !== own)).catch((error: unknown) => {
        if (again) throw error;
        logFailure('reading a part beside a new entry', error);
      });
    await load([own]);
    if (!edit.existing || !locate(parts, edit)) await loadOthers();
    // Another tab, or an earlier try, may have moved the record. Looking everywhere prevents a second copy.
    if (edit.existing && !locate(parts, edit)) {
      await load([...UNDATED_PARTS, ...(await diary.months())]);
      allFound &&= Boolean(locate(parts, edit));
    }
    let outcome = outcomeOf(parts, edit);
    // What a part holds can send the record on to another, as a running spell does to a second one.
    while (outcome.to && !slots.has(outcome.to)) {
      await load([outcome.to]);
      outcome = outcomeOf(parts, edit);
    }
    // Parsing also drops any field that the schema lacks, which would read back as damage.
    const record = outcome.record && v.parse(RECORD_SCHEMAS[edit.collection], outcome.record);
    const after = changedParts(parts, edit, { ...outcome, record });
    Object.keys(after).forEach((name) => changed.add(name));
    parts = { ...parts, ...after };
  }

  const results = [...slots].map(([name, slot]): [PartName, Slot<Records>] => [
    name,
    { ...slot, value: parts[name] ?? slot.value },
  ]);
  const writes = results.flatMap(([name, { key, value }]) =>
    changed.has(name) ? [partWrite(key, value)] : [],
  );
  return { writes, slots: results, allFound };
}
