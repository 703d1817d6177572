import { coveredDates, isRunning } from '@/domain/logging/episodes';
import { besideRunningSpell, type Edit } from '@/domain/records/edits';
import {
  COLLECTIONS,
  doseDate,
  keyOf,
  mergeRecords,
  noRecords,
  type Collection,
  type Episode,
  type RecordOf,
  type Records,
} from '@/domain/records/records';
import { daysBetween, isMonthKey, monthOf, monthsIn, shiftDate, type DateRange } from '@/domain/time/dates';

/** A month such as `2027-03`, or one of the undated parts. Every record lives in exactly one part. */
export type PartName = string;
export type Parts = Readonly<Record<PartName, Records>>;

/** The running spell, and the rare episode that is too long to be found by looking back from a date. */
const ONGOING = 'ongoing';
const LONGEST_IN_MONTH_DAYS = 14;

/** The small parts that belong to no month. */
export const UNDATED_PARTS: readonly PartName[] = [ONGOING, 'medications', 'appointments'];

/** Stored beside the parts, and named like one where something is wrong with it. */
export const SETTINGS = 'settings';

export type UndatedName = typeof ONGOING | 'medications' | 'appointments' | typeof SETTINGS;

export const isMonthPart: (name: PartName) => boolean = isMonthKey;

const PLACES: { [C in Collection]: (record: RecordOf<C>) => PartName } = {
  episodes(episode) {
    const { from, to } = coveredDates(episode);
    return isRunning(episode) || (from !== to && daysBetween(from, to) > LONGEST_IN_MONTH_DAYS)
      ? ONGOING
      : monthOf(from);
  },
  doses: (dose) => monthOf(doseDate(dose)),
  dailyLogs: ({ date }) => monthOf(date),
  warningSigns: ({ at }) => monthOf(at),
  lookBacks: ({ periodEnd }) => monthOf(periodEnd),
  weatherDays: ({ date }) => monthOf(date),
  medications: () => 'medications',
  appointments: () => 'appointments',
};

export const partOf = <C extends Collection>(collection: C, record: RecordOf<C>): PartName =>
  PLACES[collection](record);

/** The other parts that may hold the record with the same date: an episode leaves its month while it runs. */
export const otherPartsOf = ({ collection, record }: Edit): PartName[] =>
  collection === 'episodes' ? [ONGOING, monthOf((record as Episode).startedAt)] : [];

/** Every part that can hold a record which touches the range. */
export const partsCovering = ({ from, to }: DateRange): PartName[] => [
  ...UNDATED_PARTS,
  ...monthsIn({ from: shiftDate(from, -LONGEST_IN_MONTH_DAYS), to }),
];

export function splitIntoParts(records: Records): Parts {
  const parts: Record<PartName, Records> = {};
  const place = <C extends Collection>(collection: C): void => {
    for (const record of records[collection])
      (parts[partOf(collection, record)] ??= noRecords())[collection].push(record);
  };
  COLLECTIONS.forEach(place);
  return parts;
}

export function locate<C extends Collection>(
  parts: Parts,
  { collection, record }: Edit<C>,
): { part: PartName; record: RecordOf<C> } | undefined {
  for (const [part, records] of Object.entries(parts)) {
    const found = records[collection].find((other) => keyOf(other) === keyOf(record));
    if (found) return { part, record: found };
  }
  return undefined;
}

export interface Outcome<C extends Collection> {
  record?: RecordOf<C>;
  /** The part that the record leaves, and the one that it enters. */
  from?: PartName;
  to?: PartName;
}

/** Works out an edit against the parts at hand. */
export function outcomeOf<C extends Collection>(parts: Parts, edit: Edit<C>): Outcome<C> {
  const current = locate(parts, edit);
  const nearby = mergeRecords(Object.values(parts));
  let record = edit.apply(current?.record, nearby);
  if (record && edit.collection === 'episodes')
    record = besideRunningSpell(record as Episode, nearby.episodes) as RecordOf<C>;
  return { record, from: current?.part, to: record && partOf(edit.collection, record) };
}

/** The parts that an outcome changes, as they are afterwards. */
export function changedParts<C extends Collection>(
  parts: Parts,
  edit: Edit<C>,
  { record, from, to }: Outcome<C>,
): Parts {
  const changed: Record<PartName, Records> = {};
  for (const name of [to, from]) {
    if (name === undefined) continue;
    const part = parts[name] ?? noRecords();
    const list: RecordOf<C>[] = part[edit.collection].slice();
    const index = list.findIndex((other) => keyOf(other) === keyOf(edit.record));
    list.splice(index < 0 ? list.length : index, 1, ...(record && name === to ? [record] : []));
    changed[name] = { ...part, [edit.collection]: list };
  }
  return changed;
}

/** The parts with the edits made, in memory only. */
export const withEdits = (parts: Parts, edits: readonly Edit[]): Parts =>
  edits.reduce(
    (before, edit) => ({ ...before, ...changedParts(before, edit, outcomeOf(before, edit)) }),
    parts,
  );
