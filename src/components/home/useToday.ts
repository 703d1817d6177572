import { useMemo } from 'react';
import { daysOf } from '@/domain/counts/days';
import { entriesOf, type Entry } from '@/domain/history/entries';
import type { DailyLog } from '@/domain/records/records';
import { windowEndingToday } from '@/domain/time/dates';
import { useRecentRecords } from '@/hooks/useRecords';
import { useClock } from '@/stores/clock';

/** Today's log, and its entries of both kinds, newest first, with any that travel dated later. */
export function useToday(): { log?: DailyLog; entries: Entry[] } {
  const today = useClock((state) => state.today);
  const { records } = useRecentRecords();
  return useMemo(() => {
    const days = daysOf(records, windowEndingToday(today, 1));
    const entries = new Map(days.flatMap(entriesOf).map((entry) => [entry.record, entry]));
    return { log: days[0]?.log, entries: [...entries.values()].reverse() };
  }, [records, today]);
}
