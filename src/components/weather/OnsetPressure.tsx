import type { ReactElement } from 'react';
import { Note } from '@/components/common/Note';
import { useUnits } from '@/hooks/useUnits';
import { onsetWords } from '@/wording/weather';

export function OnsetPressure({ hpa }: { hpa: number | undefined }): ReactElement | null {
  const units = useUnits();
  return hpa === undefined ? null : (
    <Note icon="speedometer-outline" text={`${onsetWords(hpa, units)}, from the forecast`} />
  );
}
