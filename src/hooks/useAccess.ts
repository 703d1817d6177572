import { firstOpenDate, isDateLocked, may, type Feature } from '@/domain/access/access';
import type { DateKey } from '@/domain/time/dates';
import { useClock } from '@/stores/clock';
import { useSettings } from '@/stores/diary/settings';

export function useMay(feature: Feature): boolean {
  const settings = useSettings((state) => state.settings);
  return useClock(({ now }) => may(feature, settings, now));
}

/** A date before this one is locked. */
export function useFirstOpenDate(): DateKey {
  const settings = useSettings((state) => state.settings);
  return useClock(({ now }) => firstOpenDate(settings, now));
}

export const useIsLocked = (date: DateKey): boolean => isDateLocked(date, useFirstOpenDate());
