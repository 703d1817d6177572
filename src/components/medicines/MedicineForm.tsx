import type { ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { DraftNote } from '@/components/common/DraftNote';
import { Form, SaveButton } from '@/components/common/Form';
import { StoredText } from '@/components/common/StoredText';
import { TextField } from '@/components/common/TextField';
import { NAME_PROBLEM_WORDS } from '@/wording/problems';
import { patch, put } from '@/domain/records/edits';
import { nameProblem } from '@/domain/medicines/medicines';
import { RECORD_SCHEMAS, type Medication } from '@/domain/records/records';
import { useDraft } from '@/hooks/useDraft';
import { useEditSession } from '@/hooks/useEditSession';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { newId } from '@/services/device/ids';
import { save } from '@/stores/diary/saving';
import { MedicineFields, type MedicineAnswers } from './MedicineFields';

const NAME = 'Medicine name';
const DRAFT = v.object({
  ...v.partial(v.pick(RECORD_SCHEMAS.medications, ['type', 'isPreventive', 'preventiveStart'])).entries,
  name: v.string(),
});

function useNameCheck(ownId?: string): (name: string) => string | undefined {
  const medications = useMedicineNames();
  return (name) => {
    const problem = nameProblem(medications, name, ownId);
    return problem && NAME_PROBLEM_WORDS[problem];
  };
}

/** `onDone` is given the medicine once it is in the diary, or nothing when the dialog is closed. */
export function NewMedicineForm({ onDone }: { onDone: (medicine?: Medication) => void }): ReactElement {
  const draft = useDraft<MedicineAnswers & { name: string }>('medicine', DRAFT, () => ({ name: '' }));
  const { name, type } = draft.value;
  const nameError = useNameCheck()(name);
  const change = (answers: Partial<typeof draft.value>): void =>
    draft.change((old) => ({ ...old, ...answers }));

  function add(): void {
    const medicine = v.parse(RECORD_SCHEMAS.medications, { ...draft.take(), id: newId(), name: name.trim() });
    void save(put('medications', medicine));
    onDone(medicine);
  }

  return (
    <Form>
      <Dialog title="New medicine" onClose={() => onDone()}>
        <DraftNote draft={draft} />
        <TextField
          autoFocus
          label={NAME}
          value={name}
          onChangeText={(text) => change({ name: text })}
          error={name ? nameError : undefined}
        />
        <MedicineFields medicine={draft.value} onChange={change} />
        <SaveButton
          label="Add medicine"
          lacking={nameError ?? (type ? undefined : 'Choose a type.')}
          onSave={add}
        />
        <Button look="quiet" label="Close" onPress={() => onDone()} />
      </Dialog>
    </Form>
  );
}

export function MedicineForm({
  medicine,
  onDone,
}: {
  medicine: Medication;
  onDone: () => void;
}): ReactElement {
  const session = useEditSession();
  const change = (fields: Partial<Medication>): void =>
    void session.apply(patch('medications', medicine, fields));
  return (
    <Form>
      <Dialog title="Edit medicine" onClose={onDone}>
        <StoredText
          label={NAME}
          value={medicine.name}
          check={useNameCheck(medicine.id)}
          onStore={(name) => change({ name })}
        />
        <MedicineFields medicine={medicine} onChange={change} />
        <SaveButton label="Save medicine" onSave={onDone} />
        {/* It is archived, so that its doses keep their name and their days still count. */}
        <Button
          look="danger"
          label="Delete"
          onPress={() => {
            session.remove(patch('medications', medicine, { archived: true }));
            onDone();
          }}
        />
      </Dialog>
    </Form>
  );
}
