import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { SettingsRow } from '@/components/common/SettingsRow';
import { deleteAllData } from '@/stores/replacing';
import { showToast } from '@/stores/toast';

export function DeleteAllRow(): ReactElement {
  const [step, setStep] = useState<'closed' | 'asking' | 'deleting'>('closed');
  const deleting = step === 'deleting';
  const close = (): void => setStep(deleting ? step : 'closed');

  // The outcome is a toast, because first launch takes this screen's place as soon as the diary is gone.
  async function confirm(): Promise<void> {
    setStep('deleting');
    await deleteAllData().then(
      () => showToast('All data deleted'),
      () => showToast('Not everything could be deleted. Try again.'),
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
          message="Every record and setting on this device is deleted. This cannot be undone. A purchase, and files that you saved elsewhere, are kept."
          onClose={close}
        >
          <Button
            look="danger"
            label="Delete everything"
            disabled={deleting}
            onPress={() => void confirm()}
          />
          <Button look="quiet" label="Cancel" disabled={deleting} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
