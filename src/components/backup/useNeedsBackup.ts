import { useEffect, useState } from 'react';
import { WORTH_A_BACKUP, isBackupDue } from '@/domain/logging/questions';
import { useCalendar } from '@/hooks/useCalendar';
import { useSetting } from '@/hooks/useSetting';
import { logged } from '@/services/failureLog';
import { hasEntries } from '@/stores/backup/wholeDiary';
import { useDiary } from '@/stores/diary/diary';

/** Undefined until the entries have been counted. */
export function useNeedsBackup(): boolean | undefined {
  const { today } = useCalendar();
  const due = isBackupDue(useSetting('lastBackupAt'), useSetting('dismissedQuestions'), today);
  const revision = useDiary((state) => state.revision);
  const [worthIt, setWorthIt] = useState<boolean>();
  useEffect(() => {
    if (due)
      void hasEntries(WORTH_A_BACKUP)
        .catch(logged('counting the entries'))
        .then((enough) => setWorthIt(enough ?? false));
  }, [due, revision]);
  return due && worthIt;
}
