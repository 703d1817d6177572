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
import { takingBack, type Change } from './undo';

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

/** What a change to the whole diary did. */
export interface Amended {
  before: Records;
  changes: readonly Change[];
}

/** Undo for any number of changes at once. As with one, whatever was answered since is kept. */
export function withoutChanges(
  records: Records,
  { before: { doses: earlierDoses }, changes }: Amended,
): Records {
  const index = indexOf(records);
  const around = { ...noRecords(), medications: records.medications };
  function takeBack(some: readonly Change[], doseOf?: ReadonlyMap<string | undefined, Dose>): void {
    for (const change of some) {
      const { collection, record, before, after } = change;
      const key = keyOf(record);
      const [current, dose] = [index[collection].get(key), doseOf?.get(key)];
      const earlier =
        before && sameAnswers(current, after)
          ? before
          : takingBack(change).apply(current, { ...around, doses: dose ? [dose] : [] });
      if (earlier) index[collection].set(key, earlier);
      else index[collection].delete(key);
    }
  }

  // Doses go first, because one that was given since keeps its episode and its medicine.
  takeBack(changes.filter(({ collection }) => collection === 'doses'));
  const linkOf = ({ id, episodeId, medicationId }: Dose): string => [id, episodeId, medicationId].join();
  const earlierLinks = new Set(earlierDoses.map(linkOf));
  const doses = ([...index.doses.values()] as Dose[]).filter((dose) => !earlierLinks.has(linkOf(dose)));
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
