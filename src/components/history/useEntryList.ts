import { useMemo, useState } from 'react';
import { openRecords, shownDay, type ShownDay } from '@/domain/access/shownDays';
import { daysWithEntries } from '@/domain/counts/days';
import { unknownStarts, type UnknownStarts } from '@/domain/history/entries';
import { narrows, searchRecords, type EntrySearch } from '@/domain/history/entrySearch';
import { listedDays } from '@/domain/history/listing';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useAllRecords, useStoredMonths, type ReadState } from '@/hooks/useRecords';
import { useSearchTexts } from './useSearchTexts';

const MONTHS_PER_PAGE = 3;
const ALL_DATES = { from: '1900-01-01', to: '2999-12-31' };

export interface EntryList extends ReadState {
  /** Newest first. */
  days: ShownDay[];
  unknown: UnknownStarts;
  /** Whether to offer Unlock. It never depends on what a locked entry holds. */
  showsLock: boolean;
  /** Undefined once the whole diary is listed. */
  readOlder?: () => void;
}

/** Lists the latest months, and more on request. A search or a filter reads the whole diary. */
export function useEntryList(search: EntrySearch): EntryList {
  const [pageEnd, setPageEnd] = useState(MONTHS_PER_PAGE);
  const narrowed = narrows(search);
  const { records, hasOlder, ...state } = useAllRecords(narrowed ? Infinity : pageEnd);
  const { months } = useStoredMonths();
  const firstOpen = useFirstOpenDate();
  const texts = useSearchTexts();
  // Very long episodes are always at hand, and must wait until the list has reached their month.
  const from = hasOlder && months ? `${months.at(-pageEnd)}-01` : ALL_DATES.from;

  // The diary arrives in batches, and searching it again after each would take longer than reading it.
  const waiting = narrowed && state.loading;

  const days = useMemo(() => {
    if (waiting) return [];
    // Even the number of locked matches would tell what a locked day holds.
    const found = narrowed ? searchRecords(openRecords(records, firstOpen), search, texts) : records;
    return listedDays(daysWithEntries(found, { ...ALL_DATES, from }).map((day) => shownDay(day, firstOpen)));
  }, [records, search, texts, narrowed, waiting, from, firstOpen]);
  const unknown = useMemo(() => unknownStarts(records.episodes), [records]);

  return {
    ...state,
    days,
    unknown,
    showsLock: narrowed ? firstOpen !== '' : days.some(({ locked }) => locked > 0),
    readOlder: hasOlder ? () => setPageEnd(pageEnd + MONTHS_PER_PAGE) : undefined,
  };
}
