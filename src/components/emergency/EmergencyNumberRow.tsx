import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { DraftNote } from '@/components/common/DraftNote';
import { SettingsRow } from '@/components/common/SettingsRow';
import { EmergencyNumberField } from './EmergencyNumberField';
import { useEmergencyNumber } from './useEmergencyNumber';
import { useEmergencyNumberForm } from './useEmergencyNumberForm';

function NumberDialog({ onClose }: { onClose: () => void }): ReactElement {
  const form = useEmergencyNumberForm();
  return (
    <Dialog title="Calling for help" onClose={onClose}>
      <DraftNote draft={form.draft} />
      <EmergencyNumberField form={form} />
      <Button label="Save" onPress={() => form.submit() && onClose()} />
      <Button look="quiet" label="Close" onPress={onClose} />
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
