import * as v from 'valibot';
import { changesBetween, type Amended } from '@/domain/records/differences';
import { RECORD_SCHEMAS, mergeRecords, noRecords, type Records } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import type { Change } from '@/domain/records/undo';
import { settingsCodec } from './documents';
import { UNDATED_PARTS, partOf, splitIntoParts } from './parts';
import { partWrite, type StoredDiary, type Write } from './storedDiary';

/** A change to the whole diary, worked out against what storage holds at the moment of writing. */
export interface Amendment {
  records: (stored: Records) => Records;
  settings?: (stored: Settings) => Settings;
  /** It is waited for, so that a screen can be drawn meanwhile. */
  onProgress?: (share: number) => void | Promise<void>;
}

interface PlannedAmendment {
  writes: Write[];
  amended: Amended;
  settings?: Settings;
}

const REPORTS = 10;

/** Writes nothing. Only the parts that change are among the writes. */
export async function planAmendment(diary: StoredDiary, amendment: Amendment): Promise<PlannedAmendment> {
  const names = [...UNDATED_PARTS, ...(await diary.months())];
  const slots = new Map(
    await Promise.all(names.map(async (name) => [name, await diary.part(name)] as const)),
  );
  const stored = mergeRecords([...slots.values()].map(({ value }) => value));
  const records = amendment.records(stored);
  const changes = changesBetween(stored, records);

  const touched = new Map<string, Change[]>();
  for (const change of changes) {
    for (const record of [change.before, change.after]) {
      if (!record) continue;
      const name = partOf(change.collection, record);
      if (!touched.get(name)?.push(change)) touched.set(name, [change]);
    }
  }
  const parts = splitIntoParts(records);
  const writes: Write[] = [];
  const targets = await Promise.all(
    [...touched].map(async ([name, own]) => ({
      name,
      own,
      slot: slots.get(name) ?? (await diary.part(name)),
    })),
  );
  for (const { name, own, slot } of targets) {
    if (writes.length % Math.ceil(Math.max(touched.size / REPORTS, REPORTS)) === 0)
      await amendment.onProgress?.(writes.length / touched.size);
    // An invalid record would read back as damage.
    for (const { collection, after } of own) if (after) v.assert(RECORD_SCHEMAS[collection], after);
    writes.push(partWrite(slot.key, parts[name] ?? noRecords()));
  }
  const amended = { before: stored, changes };
  if (!amendment.settings) return { writes, amended };
  const { key, value } = await diary.settings();
  const settings = amendment.settings(value);
  return { writes: [...writes, [key, settingsCodec.encode(settings)]], amended, settings };
}
