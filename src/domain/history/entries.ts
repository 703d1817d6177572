import type { Day } from '@/domain/counts/days';
import type { Dose, Episode, WarningSign } from '@/domain/records/records';
import { instantOf, type Timestamp } from '@/domain/time/timestamps';

/** A record that happened at a time. */
export type Entry = { at: Timestamp } & (
  | { type: 'episode'; record: Episode }
  | { type: 'dose'; record: Dose }
  | { type: 'warningSign'; record: WarningSign }
);

/** A day's entries in time order. An episode that began on an earlier date comes first. */
export function entriesOf({ episodes, doses, warningSigns }: Day): Entry[] {
  const entries: Entry[] = [
    ...episodes.map((record) => ({ type: 'episode' as const, record, at: record.startedAt })),
    ...doses.map((record) => ({ type: 'dose' as const, record, at: record.takenAt })),
    ...warningSigns.map((record) => ({ type: 'warningSign' as const, record, at: record.at })),
  ];
  return entries.sort((a, b) => instantOf(a.at) - instantOf(b.at));
}
