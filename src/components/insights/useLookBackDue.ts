import { LOOK_BACK_DAYS, lookBackDueDate } from '@/domain/counts/lookBack';
import { shiftDate, type DateKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords } from '@/hooks/useRecords';
import { useSetting } from '@/hooks/useSetting';
import { useSettings } from '@/stores/diary/settings';

/** Any look-back that puts the next one off is among the recent records. Until they are read, the date is unknown. */
export function useLookBackDue(): { due: boolean; dueDate?: DateKey } {
  const { today } = useCalendar();
  const { records, loading, failed } = useRecentRecords();
  const firstLaunchAt = useSetting('firstLaunchAt');
  const damaged = useSettings((state) => state.damaged);
  // A diary whose first day was lost with its settings counts as old enough.
  const start = firstLaunchAt ?? (damaged ? shiftDate(today, -LOOK_BACK_DAYS) : undefined);
  if (loading || failed.length > 0 || !start) return { due: false };
  const dueDate = lookBackDueDate(records.lookBacks, start);
  return { due: dueDate <= today, dueDate };
}
