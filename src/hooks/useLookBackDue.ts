import type { DateKey } from '@/domain/dates';
import { lookBackDueDate } from '@/domain/lookBack';
import { useCalendar } from './useCalendar';
import { useRecentRecords } from './useRecords';
import { useSetting } from './useSetting';

/** Any look-back that puts the next one off is among the recent records. Until they are read, the date is unknown. */
export function useLookBackDue(): { due: boolean; dueDate?: DateKey } {
  const { today } = useCalendar();
  const { records, loading, failed } = useRecentRecords();
  const firstLaunchAt = useSetting('firstLaunchAt');
  if (loading || failed.length > 0 || !firstLaunchAt) return { due: false };
  const dueDate = lookBackDueDate(records.lookBacks, firstLaunchAt);
  return { due: dueDate <= today, dueDate };
}
