import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { MomentField } from '@/components/common/MomentField';
import { Select } from '@/components/common/Select';
import { Sheet } from '@/components/common/Sheet';
import { FUTURE_TIME } from '@/wording/problems';
import type { DateKey } from '@/domain/time/dates';
import { doseAt } from '@/domain/medicines/doses';
import { patch, put, remove } from '@/domain/records/edits';
import type { Dose, Medication } from '@/domain/records/records';
import { dateOf, isFuture, suggestedTime, type Timestamp } from '@/domain/time/timestamps';
import { useEditSession } from '@/hooks/useEditSession';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { useRecords } from '@/hooks/useRecords';
import { hapticConfirm } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import { now, useClock } from '@/stores/clock';
import { closeSheet } from '@/stores/logging/sheets';
import { saveWithUndo } from '@/stores/diary/undo';
import { EffectChoice } from './EffectChoice';
import { EntrySheet } from '@/components/logging/EntrySheet';
import { LockedDateNote } from '@/components/access/LockedDateNote';
import { MedicineChips } from './MedicineChips';
import { PastTimeField } from '@/components/logging/PastTimeField';
import { medicineName } from '@/wording/medicines';

/** A tap on a medicine is all it takes. Until a time is picked it is now, however long the sheet has been open. */
export function NewDoseSheet({ date }: { date?: DateKey }): ReactElement {
  const clock = useClock();
  const [picked, setPicked] = useState<Timestamp>();
  const timeAt = (at: Timestamp): Timestamp => picked ?? (date ? suggestedTime(date, at, clock.zone) : at);
  const shown = timeAt(clock.now);
  const { episodes } = useRecords({ from: dateOf(shown), to: dateOf(shown) }).records;
  const error = isFuture(shown, clock.now) ? FUTURE_TIME : undefined;

  function take(medicine: Medication): void {
    if (error) return;
    hapticConfirm();
    void saveWithUndo('Saved', put('doses', doseAt(newId(), medicine, timeAt(now()), episodes)));
    closeSheet();
  }

  return (
    <Sheet title="What did you take?" onClose={closeSheet}>
      <MomentField label="Taken" value={shown} error={error} onChange={setPicked} />
      <LockedDateNote date={dateOf(shown)} />
      <MedicineChips onPick={take} />
      <AppText variant="small" muted>
        A tap on a medicine saves it. Open the entry later to add how well it worked.
      </AppText>
    </Sheet>
  );
}

export function DoseSheet({ dose }: { dose: Dose }): ReactElement {
  const medications = useMedicineNames();
  const session = useEditSession();
  const change = (fields: Partial<Dose>): void => void session.apply(patch('doses', dose, fields));
  const [first] = useState(dose);
  const options = [
    { value: first.medicationId, label: medicineName(medications, first) },
    ...medications
      .filter(({ id, archived }) => (!archived || id === dose.medicationId) && id !== first.medicationId)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <EntrySheet title="Dose" onDelete={() => session.remove(remove('doses', dose))}>
      <Select
        label="Medicine"
        options={options}
        value={dose.medicationId}
        onChange={(medicationId) => change({ medicationId })}
      />
      <Column gap="sm">
        <AppText variant="label">How well did it work?</AppText>
        <EffectChoice
          medicine={medicineName(medications, dose)}
          value={dose.effect}
          onChange={(effect) => change({ effect })}
        />
      </Column>
      <PastTimeField label="Taken" value={dose.takenAt} onStore={(takenAt) => change({ takenAt })} />
    </EntrySheet>
  );
}
