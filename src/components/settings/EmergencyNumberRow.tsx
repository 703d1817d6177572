import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useCloseGuard } from '@/components/common/useCloseGuard';
import { EmergencyNumberField } from '@/components/emergency/EmergencyNumberField';
import { useEmergencyNumber, useEmergencyNumberForm } from '@/hooks/useEmergencyNumber';

function NumberDialog({ onClose }: { onClose: () => void }): ReactElement {
  const form = useEmergencyNumberForm();
  const { requestClose, question } = useCloseGuard(form.text !== form.digits, onClose);
  return (
    <Dialog title="Calling for help" onClose={requestClose}>
      <EmergencyNumberField form={form} />
      <Button label="Save" onPress={() => form.submit() && onClose()} />
      <Button look="quiet" label="Cancel" onPress={requestClose} />
      {question}
    </Dialog>
  );
}

export function EmergencyNumberRow(): ReactElement {
  const { digits, isGuess, countryName } = useEmergencyNumber();
  const [editing, setEditing] = useState(false);
  const remark = isGuess ? 'A guess, please check it' : countryName;
  return (
    <>
      <SettingsRow
        icon="call-outline"
        title="Emergency number"
        subtitle={remark ? `${digits} · ${remark}` : digits}
        onPress={() => setEditing(true)}
      />
      {editing && <NumberDialog onClose={() => setEditing(false)} />}
    </>
  );
}
