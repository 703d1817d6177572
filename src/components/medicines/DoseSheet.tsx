import { useState, type ReactElement } from 'react';
import { LockedDateNote } from '@/components/access/LockedDateNote';
import { AppText } from '@/components/common/AppText';
import { MomentField } from '@/components/common/MomentField';
import { Select } from '@/components/common/Select';
import { Sheet } from '@/components/common/Sheet';
import { EntrySheet } from '@/components/logging/EntrySheet';
import { patch, remove } from '@/domain/records/edits';
import { type Dose, type Medication } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { dateOf, isFuture, suggestedTime, type Timestamp } from '@/domain/time/timestamps';
import { useEditSession } from '@/hooks/useEditSession';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { useRecords } from '@/hooks/useRecords';
import { useStoredRecord } from '@/hooks/useStoredRecord';
import { now, useClock } from '@/stores/clock';
import { save } from '@/stores/diary/saving';
import { closeSheet } from '@/stores/logging/sheets';
import { takeDose } from '@/stores/medicines/doses';
import { medicineName } from '@/wording/medicines';
import { FUTURE_TIME } from '@/wording/problems';
import { DoseFields, ListedDose } from './DoseFields';
import { MedicineChips } from './MedicineChips';

function JustTaken({ id }: { id: string }): ReactElement | null {
  const dose = useStoredRecord('doses', id);
  return dose ? <ListedDose dose={dose} apply={save} /> : null;
}

/** A tap on a medicine is all it takes. Until a time is picked it is now, however long the sheet has been open. */
export function NewDoseSheet({ date }: { date?: DateKey }): ReactElement {
  const clock = useClock();
  const [picked, setPicked] = useState<Timestamp>();
  const [taken, setTaken] = useState<string[]>([]);
  const timeAt = (at: Timestamp): Timestamp => picked ?? (date ? suggestedTime(date, at, clock.zone) : at);
  const shown = timeAt(clock.now);
  const { episodes } = useRecords({ from: dateOf(shown), to: dateOf(shown) }).records;
  const error = isFuture(shown, clock.now) ? FUTURE_TIME : undefined;

  function take(medicine: Medication): void {
    if (!error) setTaken([...taken, takeDose(medicine, timeAt(now()), episodes)]);
  }

  return (
    <Sheet done title="What did you take?" onClose={closeSheet}>
      <MomentField label="Taken" value={shown} error={error} onChange={setPicked} />
      <LockedDateNote date={dateOf(shown)} />
      <MedicineChips large onPick={take} />
      {taken.map((id) => (
        <JustTaken key={id} id={id} />
      ))}
      {taken.length === 0 && (
        <AppText variant="small" muted>
          A tap on a medicine saves it.
        </AppText>
      )}
    </Sheet>
  );
}

export function DoseSheet({ dose }: { dose: Dose }): ReactElement {
  const medications = useMedicineNames();
  const session = useEditSession();
  const [first] = useState(dose);
  const options = [
    { value: first.medicationId, label: medicineName(medications, first) },
    ...medications
      .filter(({ id, archived }) => (!archived || id === dose.medicationId) && id !== first.medicationId)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];

  function changeMedicine(medicationId: string): void {
    const from =
      medicationId === first.medicationId ? first : medications.find(({ id }) => id === medicationId);
    void session.apply(patch('doses', dose, { medicationId, strength: from?.strength }));
  }

  return (
    <EntrySheet title="Dose" onDelete={() => session.remove(remove('doses', dose))}>
      <Select label="Medicine" options={options} value={dose.medicationId} onChange={changeMedicine} />
      {dose.strength ? <AppText muted>Strength: {dose.strength}</AppText> : null}
      <DoseFields inFull dose={dose} apply={session.apply} />
    </EntrySheet>
  );
}
