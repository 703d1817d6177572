import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/Note';
import { QuestionCard } from '@/components/home/QuestionCard';
import { useAttempt } from '@/hooks/useAttempt';
import { saveBackup } from '@/stores/backup/exporting';
import { showToast } from '@/stores/toast';
import { lacksWords } from '@/wording/backup';

export function BackupQuestion({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { busy, failure, start } = useAttempt('exporting', async () => {
    const lacks = await saveBackup();
    if (lacks.length > 0) showToast(lacksWords(lacks));
  });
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
