import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { useRefusal } from '@/components/common/Form';
import { FieldError } from '@/components/common/Note';
import { Select } from '@/components/common/Select';
import { SwitchRow } from '@/components/common/SettingsRow';
import { DatePicker } from '@/components/common/TimePickers';
import { MEDICATION_TYPE_EXAMPLES, MEDICATION_TYPE_WORDS } from '@/wording/labels';
import { MEDICATION_TYPES, type Medication } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useField } from '@/hooks/useField';

export type MedicineAnswers = Partial<Pick<Medication, 'type' | 'isPreventive' | 'preventiveStart'>>;

const TYPES = MEDICATION_TYPES.map((value) => ({ value, label: MEDICATION_TYPE_WORDS[value] }));
const NO_TYPE = { value: '' as const, label: 'Choose a type' };

interface Props {
  medicine: MedicineAnswers;
  onChange: (answers: MedicineAnswers) => void;
}

function StartDate({ medicine, onChange }: Props): ReactElement {
  const { today } = useCalendar();
  const { problem, ...field } = useField(
    medicine.preventiveStart ?? today,
    (preventiveStart) => onChange({ preventiveStart }),
    { check: (date) => (date > today ? 'This date is in the future.' : undefined) },
  );
  useRefusal('Started on', problem);
  return (
    <Column gap="xs">
      <AppText variant="label">Started on</AppText>
      <DatePicker subject="Started on" {...field} />
      <FieldError message={problem} />
    </Column>
  );
}

/** What is asked of a medicine besides its name. */
export function MedicineFields({ medicine, onChange }: Props): ReactElement {
  const { today } = useCalendar();
  const { type, isPreventive = false, preventiveStart } = medicine;
  return (
    <>
      <Select
        label="Type"
        spoken="Medicine type"
        options={type ? TYPES : [NO_TYPE, ...TYPES]}
        value={type ?? ''}
        onChange={(picked) => picked && onChange({ type: picked })}
      />
      <AppText variant="small" muted>
        {type ? MEDICATION_TYPE_EXAMPLES[type] : 'Medication days are counted by type.'}
      </AppText>
      <SwitchRow
        icon="repeat-outline"
        title="Preventive"
        subtitle="Taken regularly"
        value={isPreventive}
        // The date outlives the switch, so that a stray tap on it loses nothing.
        onChange={(on) => onChange({ isPreventive: on, preventiveStart: preventiveStart ?? today })}
      />
      {isPreventive && <StartDate medicine={medicine} onChange={onChange} />}
    </>
  );
}
