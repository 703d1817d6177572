import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
import { type Dose } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { whenInSentence } from '@/wording/logging';
import { doseName, medicineName } from '@/wording/medicines';

interface Props {
  dose: Dose;
  /** Its time is not known, or is shown elsewhere. */
  untimed?: boolean;
  onRemove: () => void;
}

export function DoseLine({ dose, untimed, onRemove }: Props): ReactElement {
  const calendar = useCalendar();
  const medications = useMedicineNames();
  const name = medicineName(medications, dose);
  return (
    <Row>
      <Row fill wrap spread gap="xs">
        <AppText variant="cardTitle">{doseName(medications, dose)}</AppText>
        {!untimed && (
          <AppText variant="small" muted digits>
            {whenInSentence(dose.takenAt, calendar)}
          </AppText>
        )}
      </Row>
      <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
    </Row>
  );
}
