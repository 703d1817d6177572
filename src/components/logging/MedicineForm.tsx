import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { FieldError } from '@/components/common/Note';
import { Select } from '@/components/common/Select';
import { SwitchRow } from '@/components/common/SettingsRow';
import { TextField, lengthError } from '@/components/common/TextField';
import { DatePicker } from '@/components/common/TimePickers';
import { useCloseGuard } from '@/components/common/useCloseGuard';
import { MEDICATION_TYPE_EXAMPLES, MEDICATION_TYPE_WORDS } from '@/constants/words';
import { put } from '@/domain/edits';
import { isNameTaken } from '@/domain/medicines';
import { MEDICATION_TYPES, type Medication } from '@/domain/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useStandingRecords } from '@/hooks/useRecords';
import { newId } from '@/services/ids';
import { changeMedicine, deleteMedicine } from '@/stores/medicines';
import { save } from '@/stores/saving';

interface Props {
  /** The medicine to edit; without it, a new one is added. */
  medicine?: Medication;
  /** Called with the medicine once it is in the diary, or with nothing on Cancel and Delete. */
  onDone: (medicine?: Medication) => void;
}

const TYPES = [
  { value: '' as const, label: 'Choose a type' },
  ...MEDICATION_TYPES.map((value) => ({ value, label: MEDICATION_TYPE_WORDS[value] })),
];

/** A dialog that adds, edits or deletes a medicine. */
export function MedicineForm({ medicine, onDone }: Props): ReactElement {
  const { today } = useCalendar();
  const { medications } = useStandingRecords().records;
  const [initial] = useState(() => ({
    name: medicine?.name ?? '',
    type: medicine?.type ?? ('' as const),
    isPreventive: medicine?.isPreventive ?? false,
    start: medicine?.preventiveStart ?? today,
  }));
  const [draft, setDraft] = useState(initial);
  const { name, type, isPreventive, start } = draft;
  const edit = (changes: Partial<typeof draft>): void => setDraft({ ...draft, ...changes });
  const { requestClose, question } = useCloseGuard(JSON.stringify(draft) !== JSON.stringify(initial), () =>
    onDone(),
  );
  const [tried, setTried] = useState(false);

  const repeated = isNameTaken(medications, name, medicine?.id);
  const errors = {
    name: !name.trim()
      ? 'Enter the medicine’s name.'
      : repeated
        ? 'This medicine is already in your list.'
        : lengthError(name),
    type: type ? undefined : 'Choose a type. Medication days are counted by type.',
    start: isPreventive && start > today ? 'This date is in the future.' : undefined,
  };

  function submit(): void {
    setTried(true);
    if (!type || errors.name || errors.start) return;
    const next: Medication = {
      id: medicine?.id ?? newId(),
      archived: medicine?.archived ?? false,
      name: name.trim(),
      type,
      isPreventive,
      preventiveStart: isPreventive ? start : undefined,
    };
    void (medicine ? changeMedicine(medicine, next) : save(next.name, put('medications', next)));
    onDone(next);
  }

  function remove(): void {
    if (medicine) void deleteMedicine(medicine);
    onDone();
  }

  return (
    <Dialog title={medicine ? 'Edit medicine' : 'New medicine'} onClose={requestClose}>
      <TextField
        autoFocus={!medicine}
        label="Medicine name"
        value={name}
        onChangeText={(name) => edit({ name })}
        error={tried ? errors.name : undefined}
      />
      <Select
        label="Type"
        spoken="Medicine type"
        options={TYPES}
        value={type}
        onChange={(type) => edit({ type })}
      />
      {type ? (
        <AppText variant="small" muted>
          {MEDICATION_TYPE_EXAMPLES[type]}
        </AppText>
      ) : (
        <FieldError message={tried ? errors.type : undefined} />
      )}
      <SwitchRow
        icon="repeat-outline"
        title="Preventive"
        subtitle="Taken regularly"
        value={isPreventive}
        onChange={(isPreventive) => edit({ isPreventive })}
      />
      {isPreventive && (
        <Column gap="xs">
          <AppText variant="label">Started on</AppText>
          <DatePicker subject="Started on" value={start} onChange={(start) => edit({ start })} />
          <FieldError message={errors.start} />
        </Column>
      )}
      <Button label={medicine ? 'Save medicine' : 'Add medicine'} onPress={submit} />
      {medicine && <Button look="danger" label="Delete" onPress={remove} />}
      <Button look="quiet" label="Cancel" onPress={requestClose} />
      {question}
    </Dialog>
  );
}
