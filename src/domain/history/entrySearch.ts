import { folded } from '@/domain/records/matching';
import type { Dose, Episode, RecordOf, Records } from '@/domain/records/records';
import type { Timestamp } from '@/domain/time/timestamps';

export const ENTRY_FILTERS = ['all', 'vertigo', 'headache', 'dose', 'warningSign', 'dailyLog'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

export interface EntrySearch {
  filter: EntryFilter;
  query: string;
}

export const EVERY_ENTRY: EntrySearch = { filter: 'all', query: '' };

export const narrows = ({ filter, query }: EntrySearch): boolean => filter !== 'all' || query.trim() !== '';

export type Searched = 'episodes' | 'doses' | 'warningSigns' | 'dailyLogs';

/** The words of each kind of row, already `folded`, and a row's clock time. */
export type RowTexts = { [C in Searched]: (record: RecordOf<C>) => string } & {
  time: (at: Timestamp) => string;
};

/** A number must begin one, so that "50" does not find 150 mg. Any other word may stand within a longer one. */
function finderOf(word: string): (text: string) => boolean {
  if (!/^\d+$/.test(word)) return (text) => text.includes(word);
  const number = new RegExp(`(^|[^\\d:])${word}`);
  return (text) => number.test(text);
}

/**
 * The entries of the chosen kind that hold every word of the query. An attack holds the words of its doses too, and is
 * found with all of them.
 */
export function searchRecords(records: Records, { filter, query }: EntrySearch, texts: RowTexts): Records {
  const finders = folded(query).split(/\s+/).filter(Boolean).map(finderOf);
  const byTime = /\d:/.test(query);
  const timed = (text: string, at?: Timestamp): string => (byTime && at ? `${text} ${texts.time(at)}` : text);
  const keeps = (kind: EntryFilter, text: () => string): boolean => {
    if (filter !== 'all' && filter !== kind) return false;
    const words = finders.length > 0 ? text() : '';
    return finders.every((finds) => finds(words));
  };

  const dosesOf = new Map<string | undefined, Dose[]>();
  for (const dose of records.doses)
    if (!dosesOf.get(dose.episodeId)?.push(dose)) dosesOf.set(dose.episodeId, [dose]);
  const doseText = (dose: Dose): string => timed(texts.doses(dose), dose.takenAt);
  const attackText = (attack: Episode): string =>
    [
      timed(texts.episodes(attack), attack.timeUnknown ? undefined : attack.startedAt),
      ...(dosesOf.get(attack.id) ?? []).map(doseText),
    ].join(' ');

  const episodes = records.episodes.filter((attack) => keeps(attack.kind, () => attackText(attack)));
  const found = new Set<string | undefined>(episodes.map(({ id }) => id));
  return {
    ...records,
    episodes,
    doses: records.doses.filter((dose) => found.has(dose.episodeId) || keeps('dose', () => doseText(dose))),
    warningSigns: records.warningSigns.filter((sign) =>
      keeps('warningSign', () => timed(texts.warningSigns(sign), sign.at)),
    ),
    dailyLogs: records.dailyLogs.filter((log) => keeps('dailyLog', () => texts.dailyLogs(log))),
  };
}
