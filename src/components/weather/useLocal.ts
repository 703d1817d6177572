import { useMemo } from 'react';
import { useCalendar } from '@/hooks/useCalendar';
import { useUnits } from '@/hooks/useUnits';
import type { Local } from '@/wording/weather';

export function useLocal(): Local {
  const [calendar, units] = [useCalendar(), useUnits()];
  return useMemo(() => ({ ...calendar, units }), [calendar, units]);
}
