import type { ReactElement } from 'react';
import { Note } from '@/components/common/Note';
import type { DateKey } from '@/domain/time/dates';
import { useIsLocked } from '@/hooks/useAccess';

/** Tells, before Save, that an entry for this date will be locked. */
export function LockedDateNote({ date }: { date: DateKey }): ReactElement | null {
  return useIsLocked(date) ? (
    <Note
      icon="lock-closed-outline"
      text="This entry will be locked, because the free version shows the last 3 days. It is kept, counted and in every backup."
    />
  ) : null;
}
