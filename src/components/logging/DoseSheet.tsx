import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Select } from '@/components/common/Select';
import { Sheet } from '@/components/common/Sheet';
import type { DateKey } from '@/domain/dates';
import { change, put, remove } from '@/domain/edits';
import { formatTime } from '@/domain/formats';
import { medicineName, type Dose, type Medication } from '@/domain/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useEntryTime } from '@/hooks/useEntryTime';
import { useStandingRecords } from '@/hooks/useRecords';
import { hapticConfirm } from '@/services/haptics';
import { newId } from '@/services/ids';
import { deleteWithUndo, save } from '@/stores/saving';
import { closeSheet } from '@/stores/sheets';
import { showToast } from '@/stores/toast';
import { EffectChoice } from './EffectChoice';
import { EntrySheet } from './EntrySheet';
import { EntryTimeField } from './EntryTimeField';
import { MedicineChips } from './MedicineChips';

/** A tap on a medicine is all it takes. */
function NewDose({ date }: { date?: DateKey }): ReactElement {
  const { conventions } = useCalendar();
  const { height } = useWindowDimensions();
  const time = useEntryTime(undefined, date);
  const [taken, setTaken] = useState(false);

  async function take({ id, name }: Medication): Promise<void> {
    if (time.error || taken) return;
    setTaken(true);
    hapticConfirm();
    const dose = { id: newId(), medicationId: id, takenAt: time.value };
    const label = `${name} at ${formatTime(dose.takenAt, conventions)}`;
    const stored = await save(label, put('doses', dose));
    closeSheet();
    if (stored) showToast(`Saved ${label}`, () => void save(`Deleting: ${label}`, remove('doses', dose)));
  }

  return (
    <Sheet title="What did you take?" onClose={closeSheet} shieldHeight={height}>
      <EntryTimeField label="Taken" time={time} />
      <MedicineChips onPick={(medicine) => void take(medicine)} />
      <AppText variant="small" muted>
        A tap on a medicine saves it. Open the entry later to add how well it worked.
      </AppText>
    </Sheet>
  );
}

function StoredDose({ dose }: { dose: Dose }): ReactElement {
  const { medications } = useStandingRecords().records;
  const time = useEntryTime(dose.takenAt);
  const [medicationId, setMedicationId] = useState(dose.medicationId);
  const [effect, setEffect] = useState(dose.effect);
  const changes = { medicationId, effect, takenAt: time.value };
  const name = medicineName(medications, { ...dose, medicationId });
  const options = [
    { value: dose.medicationId, label: medicineName(medications, dose) },
    ...medications
      .filter(({ id, archived }) => !archived && id !== dose.medicationId)
      .map((medicine) => ({ value: medicine.id, label: medicine.name })),
  ];
  return (
    <EntrySheet
      name="Dose"
      dirty={time.changed || medicationId !== dose.medicationId || effect !== dose.effect}
      problem={time.error && 'Correct the time first.'}
      onSave={() =>
        save(
          name,
          change('doses', dose, (current) => ({ ...current, ...changes })),
        )
      }
      onDelete={() => deleteWithUndo('Dose', 'doses', dose)}
    >
      <Select label="Medicine" options={options} value={medicationId} onChange={setMedicationId} />
      <Column gap="sm">
        <AppText variant="label">How well did it work?</AppText>
        <EffectChoice medicine={name} value={effect} onChange={setEffect} />
      </Column>
      <EntryTimeField label="Taken" time={time} />
    </EntrySheet>
  );
}

export function DoseSheet({ date, dose }: { date?: DateKey; dose?: Dose }): ReactElement {
  return dose ? <StoredDose key={dose.id} dose={dose} /> : <NewDose date={date} />;
}
