import { useState, type ReactElement } from 'react';
import { Row } from '@/components/common/Box';
import { Chip } from '@/components/common/Chip';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import type { Accent } from '@/constants/colors';
import type { Medication } from '@/domain/records/records';
import { useUndatedRecords } from '@/hooks/useRecords';
import { NewMedicineForm } from './MedicineForm';

/** One tap for each of the user's medicines, and a way to add one in place. */
export function MedicineChips({
  onPick,
  accent,
}: {
  onPick: (medicine: Medication) => void;
  accent?: Accent;
}): ReactElement {
  const { records, failed, damaged } = useUndatedRecords();
  const [adding, setAdding] = useState(false);
  const finishAdding = (medicine?: Medication): void => {
    setAdding(false);
    if (medicine) onPick(medicine);
  };
  return (
    <>
      <ReadProblems failed={failed} damaged={damaged} />
      <Row wrap>
        {records.medications
          .filter(({ archived }) => !archived)
          .map((medicine) => (
            <Chip key={medicine.id} label={medicine.name} accent={accent} onPress={() => onPick(medicine)} />
          ))}
        <Chip icon="add" label="New medicine" accent={accent} onPress={() => setAdding(true)} />
        {adding && <NewMedicineForm onDone={finishAdding} />}
      </Row>
    </>
  );
}
