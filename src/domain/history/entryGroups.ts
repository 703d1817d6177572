import { isRunning } from '@/domain/logging/episodes';
import type { DateKey } from '@/domain/time/dates';
import { dateOf } from '@/domain/time/timestamps';
import type { Entry } from './entries';

export interface EntryGroup {
  key: string;
  /** In the order given. One alone is shown as itself. */
  entries: [Entry, ...Entry[]];
}

function groupKey(entry: Entry, date: DateKey): string {
  const { type, record, at } = entry;
  if (dateOf(at) === date) {
    if (type === 'dose') return `doses of ${record.medicationId}`;
    if (type === 'episode' && record.kind === 'vertigo' && !isRunning(record)) return 'spells';
  }
  return `${type} ${record.id}`;
}

/** Gathers a date's spells, and its doses of each medicine, where the first of them stands. */
export function groupEntries(entries: readonly Entry[], date: DateKey): EntryGroup[] {
  const groups = new Map<string, EntryGroup>();
  for (const entry of entries) {
    const key = groupKey(entry, date);
    const group = groups.get(key);
    if (group) group.entries.push(entry);
    else groups.set(key, { key, entries: [entry] });
  }
  return [...groups.values()];
}
