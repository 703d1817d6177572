import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { SettingsRow, SwitchRow } from '@/components/common/SettingsRow';
import { failureOf } from '@/data/backup/format';
import { logFailure } from '@/services/failureLog';
import { deleteAllData } from '@/stores/backup/replacing';
import { showToast } from '@/stores/toast';
import { failureWords } from '@/wording/backup';

export function DeleteAllRow(): ReactElement {
  const [step, setStep] = useState<'closed' | 'asking' | 'sure' | 'deleting'>('closed');
  const deleting = step === 'deleting';
  const close = (): void => setStep(deleting ? step : 'closed');

  // The outcome is a toast, because first launch takes this screen's place as soon as the diary is gone.
  async function confirm(): Promise<void> {
    setStep('deleting');
    await deleteAllData().then(
      () => showToast('All data deleted'),
      (error: unknown) => {
        logFailure('deleting all data', error);
        showToast(`Not everything could be deleted. ${failureWords(failureOf(error))}`);
      },
    );
    setStep('closed');
  }

  return (
    <>
      <SettingsRow
        danger
        icon="trash-outline"
        title="Delete all data"
        subtitle="Every record and setting on this device"
        onPress={() => setStep('asking')}
      />
      {step !== 'closed' && (
        <Dialog
          title="Delete all data?"
          message="This cannot be undone. A purchase, and backups that you saved elsewhere, are kept."
          onClose={close}
        >
          {/* So that no stray tap can delete the diary. */}
          <SwitchRow
            icon="warning-outline"
            title="I am sure"
            value={step !== 'asking'}
            disabled={deleting}
            onChange={(sure) => setStep(sure ? 'sure' : 'asking')}
          />
          <Button
            look="danger"
            label="Delete everything"
            disabled={step !== 'sure'}
            onPress={() => void confirm()}
          />
          <Button look="quiet" label="Cancel" disabled={deleting} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
