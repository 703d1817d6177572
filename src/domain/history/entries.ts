import type { Day } from '@/domain/counts/days';
import type { Dose, Episode, WarningSign } from '@/domain/records/records';
import { instantOf, type Timestamp } from '@/domain/time/timestamps';

/** A record that happened at a time. With `timeUnknown`, only the date of `at` may be shown. */
export type Entry = { at: Timestamp; timeUnknown?: boolean } & (
  | { type: 'episode'; record: Episode }
  | { type: 'dose'; record: Dose }
  | { type: 'warningSign'; record: WarningSign }
);

/** By id, the start of each attack whose time is not known. A dose timed at that start has no time either. */
export type UnknownStarts = ReadonlyMap<string | undefined, Timestamp>;

export const unknownStarts = (episodes: readonly Episode[]): UnknownStarts =>
  new Map(episodes.filter(({ timeUnknown }) => timeUnknown).map(({ id, startedAt }) => [id, startedAt]));

export const inTimeOrder = (entries: readonly Entry[]): Entry[] =>
  entries
    .map((entry) => ({ entry, instant: instantOf(entry.at) }))
    .sort((a, b) => a.instant - b.instant)
    .map(({ entry }) => entry);

/** A day's entries in time order. An episode that began on an earlier date comes first. */
export function entriesOf(
  { episodes, doses, warningSigns }: Pick<Day, 'episodes' | 'doses' | 'warningSigns'>,
  unknown = unknownStarts(episodes),
): Entry[] {
  const isUntimed = ({ episodeId, takenAt }: Dose): boolean => {
    const start = unknown.get(episodeId);
    return start !== undefined && instantOf(start) === instantOf(takenAt);
  };
  const entries = [
    ...episodes.map((record): Entry => ({
      type: 'episode',
      record,
      at: record.startedAt,
      timeUnknown: record.timeUnknown,
    })),
    ...doses.map((record): Entry => ({
      type: 'dose',
      record,
      at: record.takenAt,
      timeUnknown: isUntimed(record),
    })),
    ...warningSigns.map((record): Entry => ({ type: 'warningSign', record, at: record.at })),
  ];
  return inTimeOrder(entries);
}

export interface Nested {
  /** Without the doses that went under an attack. */
  entries: Entry[];
  /** By the attack's id. */
  doses: ReadonlyMap<string, Entry[]>;
}

/** Puts each dose under its attack, where that is among the entries. */
export function nestDoses(all: readonly Entry[]): Nested {
  const doses = new Map<string, Entry[]>();
  for (const { type, record } of all) if (type === 'episode') doses.set(record.id, []);
  const entries: Entry[] = [];
  for (const entry of all) {
    const attack = entry.type === 'dose' ? entry.record.episodeId : undefined;
    ((attack && doses.get(attack)) || entries).push(entry);
  }
  return { entries, doses };
}
