import { useMemo } from 'react';
import type { DateKey } from '@/domain/time/dates';
import { useClock } from '@/stores/clock';
import { useLocale } from '@/stores/locale';
import type { Conventions } from '@/wording/formats';

/** Today's date, and what is needed to write dates and times as the device does. */
export function useCalendar(): { today: DateKey; zone: string; conventions: Conventions } {
  const today = useClock((clock) => clock.today);
  const zone = useClock((clock) => clock.zone);
  const conventions = useLocale((locale) => locale.conventions);
  return useMemo(() => ({ today, zone, conventions }), [today, zone, conventions]);
}
