import { doseAt } from '@/domain/medicines/doses';
import { put } from '@/domain/records/edits';
import type { Episode, Medication } from '@/domain/records/records';
import type { Timestamp } from '@/domain/time/timestamps';
import { hapticConfirm } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import { saveWithUndo } from '@/stores/diary/undo';

/** Stores a dose, in whichever of the `episodes` was going on. Gives its id. */
export function takeDose(medicine: Medication, at: Timestamp, episodes: readonly Episode[]): string {
  hapticConfirm();
  const dose = doseAt(newId(), medicine, at, episodes);
  void saveWithUndo('Saved', put('doses', dose));
  return dose.id;
}
