import { useState, type ReactElement } from 'react';
import { Row } from '@/components/common/Box';
import { Chip } from '@/components/common/Chip';
import { Dialog } from '@/components/common/Dialog';
import type { Accent } from '@/constants/colors';
import type { Medication } from '@/domain/records';
import { useStandingRecords } from '@/hooks/useRecords';
import { MedicineForm } from './MedicineForm';

/** One tap for each of the user's medicines, and a way to add one in place. */
export function MedicineChips({
  onPick,
  accent,
}: {
  onPick: (medicine: Medication) => void;
  accent?: Accent;
}): ReactElement {
  const { medications } = useStandingRecords().records;
  const [adding, setAdding] = useState(false);
  const finishAdding = (medicine?: Medication): void => {
    setAdding(false);
    if (medicine) onPick(medicine);
  };
  return (
    <Row wrap>
      {medications
        .filter(({ archived }) => !archived)
        .map((medicine) => (
          <Chip
            key={medicine.id}
            icon="medical-outline"
            label={medicine.name}
            accent={accent}
            onPress={() => onPick(medicine)}
          />
        ))}
      <Chip icon="add" label="New medicine" accent={accent} onPress={() => setAdding(true)} />
      {adding && (
        <Dialog title="New medicine" onClose={() => setAdding(false)}>
          <MedicineForm onDone={finishAdding} />
        </Dialog>
      )}
    </Row>
  );
}
