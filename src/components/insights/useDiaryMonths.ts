import { useEffect } from 'react';
import { countEntries } from '@/domain/records/differences';
import type { MonthKey } from '@/domain/time/dates';
import { useStoredMonths } from '@/hooks/useRecords';
import { loadParts, useDiary } from '@/stores/diary/diary';

/** The stored months from the first entry on, since weather starts no diary. A month counts until it has been read. */
export function useDiaryMonths(): { months?: MonthKey[]; failed: boolean } {
  const { months, failed } = useStoredMonths();
  const first = useDiary(({ reads }) =>
    months?.find((month) => {
      const read = reads[month];
      return read?.state !== 'whole' || countEntries(read.records) > 0;
    }),
  );
  useEffect(() => {
    if (first) void loadParts([first]);
  }, [first]);
  return { months: months?.filter((month) => first && month >= first), failed };
}
