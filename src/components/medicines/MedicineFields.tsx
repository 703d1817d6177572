import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { useRefusal } from '@/components/common/Form';
import { FieldError } from '@/components/common/Note';
import { Select } from '@/components/common/Select';
import { SwitchRow } from '@/components/common/SettingsRow';
import { StoredText } from '@/components/common/StoredText';
import { DatePicker } from '@/components/common/TimePickers';
import { MEDICATION_TYPES, type Medication } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useField } from '@/hooks/useField';
import { MEDICATION_TYPE_EXAMPLES, MEDICATION_TYPE_WORDS } from '@/wording/labels';

export type MedicineAnswers = Partial<
  Pick<Medication, 'type' | 'strength' | 'isPreventive' | 'preventiveStart' | 'preventiveEnd'>
>;

const TYPES = MEDICATION_TYPES.map((value) => ({ value, label: MEDICATION_TYPE_WORDS[value] }));
const NO_TYPE = { value: '' as const, label: 'Choose a type' };

interface Props {
  medicine: MedicineAnswers;
  onChange: (answers: MedicineAnswers) => void;
}

interface DateProps {
  label: string;
  value: DateKey;
  /** The range that it must keep to. */
  from?: DateKey;
  to: DateKey;
  onStore: (date: DateKey) => void;
}

function PreventiveDate({ label, value, from = '', to, onStore }: DateProps): ReactElement {
  const { today } = useCalendar();
  const { problem, ...field } = useField(value, onStore, {
    check(date) {
      if (date > today) return 'This date is in the future.';
      return date < from || date > to ? 'The stop is before the start.' : undefined;
    },
  });
  useRefusal(label, problem);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <DatePicker subject={label} {...field} />
      <FieldError message={problem} />
    </Column>
  );
}

/** What is asked of a medicine besides its name. */
export function MedicineFields({ medicine, onChange }: Props): ReactElement {
  const { today } = useCalendar();
  const { type, strength = '', isPreventive = false, preventiveStart, preventiveEnd } = medicine;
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
      <StoredText
        label="Strength"
        placeholder="Such as 50 mg"
        value={strength}
        onStore={(text) => onChange({ strength: text || undefined })}
      />
      <SwitchRow
        icon="repeat-outline"
        title="Preventive"
        subtitle="Taken regularly"
        value={isPreventive}
        // The date outlives the switch, so that a stray tap on it loses nothing.
        onChange={(on) => onChange({ isPreventive: on, preventiveStart: preventiveStart ?? today })}
      />
      {isPreventive && (
        <>
          <PreventiveDate
            label="Started on"
            value={preventiveStart ?? today}
            to={preventiveEnd ?? today}
            onStore={(date) => onChange({ preventiveStart: date })}
          />
          <SwitchRow
            icon="stop-circle-outline"
            title="Stopped"
            value={preventiveEnd !== undefined}
            onChange={(on) => onChange({ preventiveEnd: on ? today : undefined })}
          />
        </>
      )}
      {isPreventive && preventiveEnd && (
        <PreventiveDate
          label="Stopped on"
          value={preventiveEnd}
          from={preventiveStart}
          to={today}
          onStore={(date) => onChange({ preventiveEnd: date })}
        />
      )}
    </>
  );
}
