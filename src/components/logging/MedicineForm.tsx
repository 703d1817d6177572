import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/Note';
import { Select } from '@/components/common/Select';
import { SwitchRow } from '@/components/common/SettingsRow';
import { TextField, lengthError } from '@/components/common/TextField';
import { DatePicker } from '@/components/common/TimePickers';
import { MEDICATION_TYPE_EXAMPLES, MEDICATION_TYPE_WORDS } from '@/constants/words';
import { put } from '@/domain/edits';
import { sameText } from '@/domain/matching';
import { MEDICATION_TYPES, type Medication, type MedicationType } from '@/domain/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useStandingRecords } from '@/hooks/useRecords';
import { newId } from '@/services/ids';
import { save } from '@/stores/saving';

interface Props {
  /** The medicine to edit; without it, a new one is added. */
  medicine?: Medication;
  /** Called with the medicine once it is in the diary, or with nothing on Cancel. */
  onDone: (medicine?: Medication) => void;
}

const TYPES = [
  { value: '' as const, label: 'Choose a type' },
  ...MEDICATION_TYPES.map((value) => ({ value, label: MEDICATION_TYPE_WORDS[value] })),
];

export function MedicineForm({ medicine, onDone }: Props): ReactElement {
  const { today } = useCalendar();
  const { medications } = useStandingRecords().records;
  const [name, setName] = useState(medicine?.name ?? '');
  const [type, setType] = useState<MedicationType | ''>(medicine?.type ?? '');
  const [isPreventive, setPreventive] = useState(medicine?.isPreventive ?? false);
  const [start, setStart] = useState(medicine?.preventiveStart ?? today);
  const [tried, setTried] = useState(false);

  const repeated = medications.some(
    (other) => other.id !== medicine?.id && !other.archived && sameText(other.name, name),
  );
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
    void save(next.name, put('medications', next));
    onDone(next);
  }

  return (
    <Column>
      <TextField
        autoFocus={!medicine}
        label="Medicine name"
        value={name}
        onChangeText={setName}
        error={tried ? errors.name : undefined}
      />
      <Select label="Type" spoken="Medicine type" options={TYPES} value={type} onChange={setType} />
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
        onChange={setPreventive}
      />
      {isPreventive && (
        <Column gap="xs">
          <AppText variant="label">Started on</AppText>
          <DatePicker subject="Started on" value={start} onChange={setStart} />
          <FieldError message={errors.start} />
        </Column>
      )}
      <Button label={medicine ? 'Save medicine' : 'Add medicine'} onPress={submit} />
      <Button look="quiet" label="Cancel" onPress={() => onDone()} />
    </Column>
  );
}
