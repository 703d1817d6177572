import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Form, SaveButton } from '@/components/common/Form';
import { StoredText } from '@/components/common/StoredText';
import { deleted } from '@/domain/medicines/medicines';
import { change, patch } from '@/domain/records/edits';
import type { Medication } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useEditSession } from '@/hooks/useEditSession';
import { MedicineFields } from './MedicineFields';
import { useNameCheck } from './useNameCheck';

export function MedicineForm({
  medicine,
  onDone,
}: {
  medicine: Medication;
  onDone: () => void;
}): ReactElement {
  const { today } = useCalendar();
  const session = useEditSession();
  const checkName = useNameCheck(medicine.id);
  const edit = (fields: Partial<Medication>): void =>
    void session.apply(patch('medications', medicine, fields));

  function remove(): void {
    session.remove(change('medications', medicine, (current) => deleted(current, today)));
    onDone();
  }

  return (
    <Form>
      <Dialog grows title="Edit medicine" onClose={onDone}>
        <StoredText
          label="Medicine name"
          value={medicine.name}
          check={checkName}
          onStore={(name) => edit({ name })}
        />
        <MedicineFields medicine={medicine} onChange={edit} />
        <SaveButton label="Save medicine" onSave={onDone} />
        <Button look="danger" label="Delete" onPress={remove} />
      </Dialog>
    </Form>
  );
}
