import type { ReactElement } from 'react';
import { MedicineChips } from '@/components/medicines/MedicineChips';
import type { Episode } from '@/domain/records/records';
import { now } from '@/stores/clock';
import { takeDose } from '@/stores/medicines/doses';

/** Large chips in the timer's own scrolling part, so that they cover neither Call nor Stop. */
export function SpellMedicines({ spell, onTaken }: { spell: Episode; onTaken: () => void }): ReactElement {
  return (
    <MedicineChips
      large
      onPick={(medicine) => {
        takeDose(medicine, now(), [spell]);
        onTaken();
      }}
    />
  );
}
