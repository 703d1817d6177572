import { useMemo } from 'react';
import type { ShownDay } from '@/domain/access/shownDays';
import { listedDays } from '@/domain/history/listing';
import { monthOf, monthRange, type MonthKey } from '@/domain/time/dates';
import { useClock } from '@/stores/clock';
import { recentRange } from '@/stores/diary/diary';
import { useReadAround, useShownDays, type ShownDays } from './useShownDays';

/** A month's days, and the `latest` to list under it. For this month those reach into the months beside it. */
export function useMonth(month: MonthKey): ShownDays & { latest: ShownDay[] } {
  const today = useClock((state) => state.today);
  const own = monthRange(month);
  const recent = month === monthOf(today) ? recentRange(today) : own;
  const { days, countable, ...state } = useShownDays({
    from: recent.from < own.from ? recent.from : own.from,
    to: recent.to > own.to ? recent.to : own.to,
  });
  useReadAround(own);
  const parts = useMemo(
    () => ({
      days: days.filter(({ date }) => date.startsWith(month)),
      countable: countable.filter(({ date }) => date.startsWith(month)),
      latest: listedDays(days),
    }),
    [days, countable, month],
  );
  return { ...state, ...parts };
}
