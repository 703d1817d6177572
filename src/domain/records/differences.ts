import { sameAnswers } from './answers';
import { withOneRunningSpell } from './combining';
import {
  COLLECTIONS,
  countRecords,
  keyOf,
  mapCollections,
  noRecords,
  type Collection,
  type Dose,
  type RecordOf,
  type Records,
} from './records';
import { undoing, type Change } from './undo';

type Index = Record<Collection, Map<string, RecordOf<Collection>>>;

const indexOf = (records: Records): Index =>
  Object.fromEntries(
    COLLECTIONS.map((collection) => [
      collection,
      new Map(records[collection].map((record) => [keyOf(record), record])),
    ]),
  ) as Index;

/** Every record that was added, changed or removed between two states of a diary. */
export function changesBetween(earlier: Records, later: Records): Change[] {
  const left = indexOf(earlier);
  return COLLECTIONS.flatMap((collection) => {
    const changes: Change[] = [];
    for (const after of later[collection]) {
      const before = left[collection].get(keyOf(after));
      left[collection].delete(keyOf(after));
      if (before !== after && !sameAnswers(before, after))
        changes.push({ collection, record: after, before, after });
    }
    for (const before of left[collection].values()) changes.push({ collection, record: before, before });
    return changes;
  });
}

/** A medicine is no entry: it is only what doses are of. */
export const countEntries = (records: Records): number => countRecords(records) - records.medications.length;

export function entriesMissingFrom(file: Records, device: Records): number {
  const inFile = indexOf(file);
  return countEntries(
    mapCollections((name) => device[name].filter((record) => !inFile[name].has(keyOf(record)))),
  );
}

/** Undo for any number of changes at once. As with one, whatever was answered since is kept. */
export function withoutChanges(records: Records, changes: readonly Change[]): Records {
  const index = indexOf(records);
  const around = { ...noRecords(), medications: records.medications };
  function takeBack(some: readonly Change[], doseOf?: ReadonlyMap<string | undefined, Dose>): void {
    for (const { collection, record, apply } of undoing(some)) {
      const key = keyOf(record);
      const dose = doseOf?.get(key);
      const earlier = apply(index[collection].get(key), { ...around, doses: dose ? [dose] : [] });
      if (earlier) index[collection].set(key, earlier);
      else index[collection].delete(key);
    }
  }

  // Doses go first, because one that stays keeps its episode and its medicine.
  takeBack(changes.filter(({ collection }) => collection === 'doses'));
  const doses = [...index.doses.values()] as Dose[];
  const taken = new Set(doses.map(({ medicationId }) => medicationId));
  const isNeeded = ({ collection, record, before }: Change): boolean =>
    collection === 'medications' && !before && taken.has(keyOf(record));
  takeBack(
    changes.filter((change) => change.collection !== 'doses' && !isNeeded(change)),
    new Map(doses.map((dose) => [dose.episodeId, dose])),
  );
  return withOneRunningSpell(
    mapCollections(<C extends Collection>(name: C) => [...index[name].values()] as RecordOf<C>[]),
  );
}
