import { useShallow } from 'zustand/react/shallow';
import { unitsOf, type Units } from '@/domain/weather/units';
import { useSettings } from '@/stores/diary/settings';
import { useLocale } from '@/stores/locale';

export function useUnits(): Units {
  const region = useLocale((locale) => locale.unitsRegion);
  return useSettings(useShallow(({ settings }) => unitsOf(settings, region)));
}
