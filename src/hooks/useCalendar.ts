import { useShallow } from 'zustand/react/shallow';
import type { DateKey } from '@/domain/time/dates';
import { useClock } from '@/stores/clock';
import type { Conventions } from '@/wording/formats';

/** Today's date, and what is needed to write dates and times as the device does. */
export const useCalendar = (): { today: DateKey; zone: string; conventions: Conventions } =>
  useClock(useShallow(({ today, zone, conventions }) => ({ today, zone, conventions })));
