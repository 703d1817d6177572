import { entriesOf, type Entry } from '@/domain/history/entries';
import { takeIn, type Incoming } from '@/domain/records/combining';
import { changesBetween, countEntries } from '@/domain/records/differences';
import {
  doseDate,
  mapCollections,
  type Collection,
  type Medication,
  type RecordOf,
  type Records,
} from '@/domain/records/records';
import type { Change } from '@/domain/records/undo';
import type { DateRange } from '@/domain/time/dates';
import { dateOf } from '@/domain/time/timestamps';

/** What an import would do, or did. It holds no entry that the device had, since that may be locked. */
export interface Outcome {
  added: Records;
  /** Records of which the file has later or further answers. */
  updated: number;
  /** The first and last dates of what is added. */
  range?: DateRange;
}

export interface Preview extends Outcome {
  alreadyHere: number;
  /** The first, the middle and the last of what is added. */
  examples: Entry[];
  /** All that the diary would have, to name the doses by. */
  medications: Medication[];
}

export function outcomeOf(changes: readonly Change[]): Outcome {
  const added = mapCollections(<C extends Collection>(name: C) =>
    changes.flatMap(({ collection, before, after }) =>
      collection === name && !before ? [after as RecordOf<C>] : [],
    ),
  );
  const dates = [
    ...added.episodes.map(({ startedAt }) => dateOf(startedAt)),
    ...added.doses.map(doseDate),
    ...added.dailyLogs.map(({ date }) => date),
    ...added.warningSigns.map(({ at }) => dateOf(at)),
  ].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return {
    added,
    updated: changes.filter(({ before }) => before).length,
    range: from && to ? { from, to } : undefined,
  };
}

function examplesOf({ episodes, doses, warningSigns }: Records): Entry[] {
  const three = <T>(list: readonly T[]): T[] =>
    [...new Set([0, list.length >> 1, list.length - 1])].flatMap((index) => list[index] ?? []);
  const attacks = three(episodes);
  const someDoses = three(doses).slice(0, 3 - attacks.length);
  const someSigns = three(warningSigns).slice(0, 3 - attacks.length - someDoses.length);
  return entriesOf({ episodes: attacks, doses: someDoses, warningSigns: someSigns });
}

export function previewOf(incoming: Incoming, device: Records): Preview {
  const merged = takeIn(incoming, device);
  const outcome = outcomeOf(changesBetween(device, merged));
  return {
    ...outcome,
    alreadyHere: countEntries(incoming.records) - countEntries(outcome.added),
    examples: examplesOf(outcome.added),
    medications: merged.medications,
  };
}
