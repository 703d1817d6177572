import { useMemo } from 'react';
import { daysOf } from '@/domain/counts/days';
import { entriesOf, type Entry } from '@/domain/history/entries';
import type { DailyLog } from '@/domain/records/records';
import { windowEndingToday } from '@/domain/time/dates';
import { useRecentRecords } from '@/hooks/useRecords';
import { useClock } from '@/stores/clock';

export function useToday(): { log?: DailyLog } {
  const today = useClock((state) => state.today);
  return { log: useRecentRecords().records.dailyLogs.find(({ date }) => date === today) };
}

/** Today's entries of both kinds, newest first, with any that travel dated later. */
export function useTodayEntries(): Entry[] {
  const today = useClock((state) => state.today);
  const { records } = useRecentRecords();
  return useMemo(() => {
    const entries = daysOf(records, windowEndingToday(today, 1)).flatMap((day) => entriesOf(day));
    return [...new Map(entries.map((entry) => [entry.record, entry])).values()].reverse();
  }, [records, today]);
}
