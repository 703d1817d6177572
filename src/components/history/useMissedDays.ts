import { useMemo } from 'react';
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
  const { records } = loaded;
  const missed = useMemo(
    () => missedDays(records, mode, today, firstOpen),
    [records, mode, today, firstOpen],
  );
  return { ...loaded, missed: complete ? missed : undefined };
}
