import { useShallow } from 'zustand/react/shallow';
import { unitsOf, type Units } from '@/domain/weather/units';
import { useClock } from '@/stores/clock';
import { useSettings } from '@/stores/diary/settings';

export function useUnits(): Units {
  const region = useClock((clock) => clock.unitsRegion);
  return useSettings(useShallow(({ settings }) => unitsOf(settings, region)));
}
