import { folded } from '@/domain/records/matching';
import type { Records } from '@/domain/records/records';

export const ENTRY_FILTERS = ['all', 'vertigo', 'headache', 'dose', 'warningSign', 'dailyLog'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

export interface EntrySearch {
  filter: EntryFilter;
  query: string;
}

export const EVERY_ENTRY: EntrySearch = { filter: 'all', query: '' };

export const narrows = ({ filter, query }: EntrySearch): boolean => filter !== 'all' || query.trim() !== '';

/** The entries of the chosen kind whose own text holds every word of the query. A daily log has no text. */
export function searchRecords(records: Records, { filter, query }: EntrySearch): Records {
  const words = folded(query).split(/\s+/).filter(Boolean);
  const wanted = (kind: EntryFilter): boolean => filter === 'all' || filter === kind;
  const holdsWords = (...texts: string[]): boolean => {
    if (words.length === 0) return true;
    const text = folded(texts.join(' '));
    return words.every((word) => text.includes(word));
  };
  const medicines = new Set(records.medications.filter(({ name }) => holdsWords(name)).map(({ id }) => id));
  return {
    ...records,
    episodes: records.episodes.filter(
      ({ kind, notes, symptoms, triggers, painSites }) =>
        wanted(kind) && holdsWords(notes, ...symptoms, ...triggers, ...painSites),
    ),
    doses: records.doses.filter(
      ({ medicationId }) => wanted('dose') && (words.length === 0 || medicines.has(medicationId)),
    ),
    warningSigns: records.warningSigns.filter(
      ({ note, signs }) => wanted('warningSign') && holdsWords(note, ...signs),
    ),
    dailyLogs: wanted('dailyLog') && words.length === 0 ? records.dailyLogs : [],
  };
}
