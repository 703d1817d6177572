import * as v from 'valibot';
import { isNameTaken } from '@/domain/medicines/medicines';
import { reverted, sameAnswers } from './answers';
import { answerDay, type Edit } from './edits';
import { RECORD_SCHEMAS, keyOf, type Collection, type RecordOf, type Records } from './records';

type AnyRecord = RecordOf<Collection>;

/** What an action did to one record. It was added if there is no `before`, and deleted if there is no `after`. */
export interface Change {
  collection: Collection;
  /** As it was last seen. */
  record: AnyRecord;
  before?: AnyRecord;
  after?: AnyRecord;
}

/** Joins each run of changes to one record, and drops those that come to nothing. */
export function joined(changes: readonly Change[]): Change[] {
  const runs: Change[] = [];
  for (const change of changes) {
    const last = runs.at(-1);
    const carriesOn =
      last && keyOf(last.record) === keyOf(change.record) && sameAnswers(last.after, change.before);
    runs.push(carriesOn ? { ...change, before: runs.pop()?.before } : change);
  }
  return runs.filter(({ before, after }) => !sameAnswers(before, after));
}

/** The app adds the pressure by itself, a moment after a shortcut has logged. */
const hasBeenAddedTo = (current: AnyRecord, added: AnyRecord, { doses }: Records): boolean =>
  !sameAnswers({ ...current, pressureHpa: undefined }, { ...added, pressureHpa: undefined }) ||
  doses.some(({ episodeId }) => episodeId === keyOf(current));

const fits = (collection: Collection, record: AnyRecord, { medications }: Records): boolean =>
  v.is(RECORD_SCHEMAS[collection], record) &&
  !('archived' in record && !record.archived && isNameTaken(medications, record.name, record.id));

export function takingBack({ collection, record, before, after }: Change): Edit {
  // A daily log is no more than its answers, so the ones that were given since it was deleted join the old ones.
  if ('date' in record) {
    const blank = { date: record.date };
    return answerDay(
      record.date,
      (log) => reverted<AnyRecord>(before ?? blank, after ?? blank, log) as typeof log,
    );
  }
  return {
    collection,
    record,
    existing: after !== undefined,
    apply(current, nearby) {
      if (!after) return current ?? before;
      if (!current) return undefined;
      if (!before) return hasBeenAddedTo(current, after, nearby) ? current : undefined;
      const earlier = reverted(before, after, current);
      return fits(collection, earlier, nearby) ? earlier : current;
    },
  };
}

/** The edits that take back these changes and nothing else. They keep whatever was answered since. */
export const undoing = (changes: readonly Change[]): Edit[] => changes.map(takingBack).reverse();
