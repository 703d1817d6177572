import type { RowTexts } from '@/domain/history/entrySearch';
import { folded } from '@/domain/records/matching';
import type { Medication } from '@/domain/records/records';
import { ROW_WORDS } from './entries';
import { formatTime, type Conventions } from './formats';

/** A record is never changed in place, so its words are worked out once. */
function remembered<R extends object, T>(work: (record: R) => T): (record: R) => T {
  const known = new WeakMap<R, T>();
  return (record) => {
    const result = known.get(record) ?? work(record);
    known.set(record, result);
    return result;
  };
}

const textsWith = remembered((medications: readonly Medication[]): Omit<RowTexts, 'time'> => {
  const searchable = <R extends object>(
    words: (record: R, medications: readonly Medication[]) => string,
  ): ((record: R) => string) => remembered((record: R) => folded(words(record, medications)));
  return {
    episodes: searchable(ROW_WORDS.episodes),
    doses: searchable(ROW_WORDS.doses),
    warningSigns: searchable(ROW_WORDS.warningSigns),
    dailyLogs: searchable(ROW_WORDS.dailyLogs),
  };
});

export const searchTexts = (medications: readonly Medication[], conventions: Conventions): RowTexts => ({
  ...textsWith(medications),
  time: (at) => formatTime(at, conventions).toLowerCase(),
});
