import type { ReactElement } from 'react';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { holdsEntries } from '@/domain/access/shownDays';
import { monthRange, shiftMonth, type MonthKey } from '@/domain/time/dates';
import { monthName } from '@/wording/formats';
import { CountsCard } from './CountsCard';
import { useShownDays, type ShownDays } from './useShownDays';

/** A month's counts, beside those of the month before if that has any entries. */
export function MonthCounts({ month, shown }: { month: MonthKey; shown: ShownDays }): ReactElement {
  const previous = shiftMonth(month, -1);
  const before = useShownDays(monthRange(previous));
  const compared = before.complete && before.days.some(holdsEntries);
  return (
    <>
      <CountsCard
        period={{ ...shown, name: monthName(month) }}
        before={compared ? { ...before, name: monthName(previous) } : undefined}
      />
      <ReadProblems failed={before.failed} />
    </>
  );
}
