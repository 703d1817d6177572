import { folded } from '@/domain/records/matching';
import type { Medication, RecordOf, Records } from '@/domain/records/records';

export const ENTRY_FILTERS = ['all', 'vertigo', 'headache', 'dose', 'warningSign', 'dailyLog'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

export interface EntrySearch {
  filter: EntryFilter;
  query: string;
}

export const EVERY_ENTRY: EntrySearch = { filter: 'all', query: '' };

export const narrows = ({ filter, query }: EntrySearch): boolean => filter !== 'all' || query.trim() !== '';

type Searched = 'episodes' | 'doses' | 'warningSigns' | 'dailyLogs';

/** The words of each kind of row. */
export type RowTexts = {
  [C in Searched]: (record: RecordOf<C>, medications: readonly Medication[]) => string;
};

/** The entries of the chosen kind whose row holds every word of the query. */
export function searchRecords(records: Records, { filter, query }: EntrySearch, texts: RowTexts): Records {
  const words = folded(query).split(/\s+/).filter(Boolean);
  const matching = <C extends Searched>(
    collection: C,
    kindOf: (record: RecordOf<C>) => EntryFilter,
  ): RecordOf<C>[] =>
    records[collection].filter((record) => {
      if (filter !== 'all' && filter !== kindOf(record)) return false;
      if (words.length === 0) return true;
      const text = folded(texts[collection](record, records.medications));
      return words.every((word) => text.includes(word));
    });
  return {
    ...records,
    episodes: matching('episodes', ({ kind }) => kind),
    doses: matching('doses', () => 'dose'),
    warningSigns: matching('warningSigns', () => 'warningSign'),
    dailyLogs: matching('dailyLogs', () => 'dailyLog'),
  };
}
