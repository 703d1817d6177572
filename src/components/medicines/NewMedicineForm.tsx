import type { ReactElement } from 'react';
import * as v from 'valibot';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { DraftNote } from '@/components/common/DraftNote';
import { Form, SaveButton } from '@/components/common/Form';
import { TextField } from '@/components/common/TextField';
import { KNOWN_MEDICINES } from '@/data/bundled/knownMedicines';
import { completions } from '@/domain/medicines/medicines';
import { put } from '@/domain/records/edits';
import { sameText } from '@/domain/records/matching';
import { RECORD_SCHEMAS, type Medication } from '@/domain/records/records';
import { useDraft } from '@/hooks/useDraft';
import { newId } from '@/services/device/ids';
import { save } from '@/stores/diary/saving';
import { MedicineFields } from './MedicineFields';
import { useNameCheck } from './useNameCheck';

const DRAFT = v.object({
  ...v.partial(v.omit(RECORD_SCHEMAS.medications, ['id', 'archived', 'updatedAt'])).entries,
  name: v.string(),
});

/** `onDone` is given the medicine once it is in the diary, or nothing when the form is closed. */
export function NewMedicineForm({ onDone }: { onDone: (medicine?: Medication) => void }): ReactElement {
  const draft = useDraft<v.InferOutput<typeof DRAFT>>('medicine', DRAFT, () => ({ name: '' }));
  const { name } = draft.value;
  const nameError = useNameCheck()(name);
  const change = (answers: Partial<typeof draft.value>): void =>
    draft.change((old) => ({ ...old, ...answers }));
  // The list only proposes: a type that the user chose stands, and adding the medicine confirms it.
  const proposed = draft.value.type
    ? undefined
    : KNOWN_MEDICINES.find((known) => sameText(known.name, name))?.type;
  const type = draft.value.type ?? proposed;

  function add(): void {
    const medicine = v.parse(RECORD_SCHEMAS.medications, {
      ...draft.take(),
      id: newId(),
      name: name.trim(),
      type,
    });
    void save(put('medications', medicine));
    onDone(medicine);
  }

  return (
    <Form>
      <DraftNote draft={draft} />
      <TextField
        autoFocus
        label="Medicine name"
        value={name}
        onChangeText={(text) => change({ name: text })}
        error={name ? nameError : undefined}
      />
      <Row wrap>
        {completions(KNOWN_MEDICINES, name).map((known) => (
          <Chip
            key={known.name}
            label={known.name}
            spoken={`Use the name ${known.name}`}
            selected={known.name === name}
            onPress={() => change({ name: known.name })}
          />
        ))}
      </Row>
      {proposed && (
        <AppText variant="small" muted>
          The type below comes from a model-compiled list. Check it against the pack.
        </AppText>
      )}
      <MedicineFields medicine={{ ...draft.value, type }} onChange={change} />
      <SaveButton
        label="Add medicine"
        lacking={nameError ?? (type ? undefined : 'Choose a type.')}
        onSave={add}
      />
      <Button look="quiet" label="Close" onPress={() => onDone()} />
    </Form>
  );
}
