import { firstOpenDate, may, type Feature } from '@/domain/access';
import type { DateKey } from '@/domain/dates';
import { useClock } from '@/stores/clock';
import { useSettings } from '@/stores/settings';

export function useMay(feature: Feature): boolean {
  const settings = useSettings((state) => state.settings);
  return useClock(({ now }) => may(feature, settings, now));
}

/** A date before this one is locked. */
export function useFirstOpenDate(): DateKey {
  const settings = useSettings((state) => state.settings);
  return useClock(({ now }) => firstOpenDate(settings, now));
}
