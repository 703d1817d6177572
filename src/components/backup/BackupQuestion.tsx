import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/Note';
import { QuestionCard } from '@/components/home/QuestionCard';
import { WORTH_A_BACKUP } from '@/domain/logging/questions';
import { useAttempt } from '@/hooks/useAttempt';
import { logged } from '@/services/failureLog';
import { saveBackup } from '@/stores/backup/exporting';
import { hasEntries } from '@/stores/backup/wholeDiary';
import { useDiary } from '@/stores/diary/diary';
import { showToast } from '@/stores/toast';
import { lacksWords } from '@/wording/backup';

/** Shows only once the diary is large enough. */
export function BackupQuestion({ onDismiss }: { onDismiss: () => void }): ReactElement | null {
  const [worthIt, setWorthIt] = useState(false);
  const revision = useDiary((state) => state.revision);
  useEffect(
    () => void hasEntries(WORTH_A_BACKUP).then(setWorthIt, logged('counting the entries')),
    [revision],
  );
  const { busy, failure, start } = useAttempt('exporting', async () => {
    const lacks = await saveBackup();
    if (lacks.length > 0) showToast(lacksWords(lacks));
  });
  if (!worthIt) return null;
  return (
    <QuestionCard
      title="Time for a backup?"
      detail="Your records are only on this device."
      onDismiss={onDismiss}
    >
      <Button look="outline" icon="save-outline" label="Save backup" disabled={busy} onPress={start} />
      <FieldError message={failure && `No file was saved. ${failure}`} />
    </QuestionCard>
  );
}
