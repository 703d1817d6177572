import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import type { Accent } from '@/constants/colors';
import { size, space } from '@/constants/layout';
import { lastTaken } from '@/domain/medicines/doses';
import { isStopped } from '@/domain/medicines/medicines';
import type { Medication } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords, useUndatedRecords } from '@/hooks/useRecords';
import { useTextScale } from '@/services/device/textScale';
import { useClock } from '@/stores/clock';
import { whenInSentence } from '@/wording/logging';
import { NewMedicineForm } from './NewMedicineForm';

interface Props {
  onPick: (medicine: Medication) => void;
  /** The ids of those that are marked as chosen. */
  chosen?: readonly string[];
  accent?: Accent;
  large?: boolean;
}

/** One tap for each of the user's medicines, and a way to add one in place. */
export function MedicineChips({ onPick, chosen, accent, large }: Props): ReactElement {
  const clock = useClock();
  const calendar = useCalendar();
  const { records, failed, damaged } = useUndatedRecords();
  const { doses } = useRecentRecords().records;
  const [adding, setAdding] = useState(false);
  const scale = useTextScale();
  // The size is fixed, so that no chip moves when one of them says that it has been taken.
  const shape = {
    flexBasis: 120 * scale,
    minHeight: (large ? size.button + space.lg : size.target) * Math.max(1, scale * 0.9),
  };
  return (
    <>
      <ReadProblems failed={failed} damaged={damaged} />
      <Row wrap gap="xs" style={styles.chips}>
        {records.medications
          .filter((medicine) => !medicine.archived && !isStopped(medicine, clock.today))
          .map((medicine) => {
            const last = lastTaken(doses, medicine.id, clock.now);
            return (
              <Chip
                key={medicine.id}
                boxed
                label={medicine.name}
                note={last ? `Last ${whenInSentence(last, calendar)}` : medicine.strength}
                selected={chosen?.includes(medicine.id)}
                accent={accent}
                style={shape}
                onPress={() => onPick(medicine)}
              />
            );
          })}
        <Chip
          boxed
          icon="add"
          label="New medicine"
          aria-expanded={adding}
          accent={accent}
          style={shape}
          onPress={() => setAdding(!adding)}
        />
      </Row>
      {/* In place, since a dialog would cover Call. */}
      {adding && (
        <Card>
          <NewMedicineForm
            onDone={(medicine) => {
              setAdding(false);
              if (medicine) onPick(medicine);
            }}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { alignItems: 'stretch' } });
