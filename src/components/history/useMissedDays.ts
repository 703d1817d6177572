import { missedDays, type MissedDay } from '@/domain/history/missedDays';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords, type LoadedRecords } from '@/hooks/useRecords';
import { useSetting } from '@/hooks/useSetting';

/** `missed` is undefined while records may be missing. */
export function useMissedDays(): LoadedRecords & { missed?: MissedDay[] } {
  const { today } = useCalendar();
  const loaded = useRecentRecords();
  const mode = useSetting('mode');
  const firstOpen = useFirstOpenDate();
  const complete = !loaded.loading && loaded.failed.length === 0;
  return { ...loaded, missed: complete ? missedDays(loaded.records, mode, today, firstOpen) : undefined };
}
