import { useCallback, useMemo, type ReactElement } from 'react';
import { AfterPaint } from '@/components/common/AfterPaint';
import { EmptyState } from '@/components/common/EmptyState';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { holdsEntries } from '@/domain/access/shownDays';
import { kindsAffecting } from '@/domain/history/dayMarks';
import type { Kind } from '@/domain/records/records';
import { monthOf, monthRange, shiftMonth, type DateKey, type MonthKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useStack } from '@/hooks/useScreen';
import { formatMonth, monthName } from '@/wording/formats';
import { DayGrid } from './DayGrid';
import { HistoryScroll } from './HistoryScroll';
import { LatestDays } from './LatestDays';
import { MonthLegend } from './Legend';
import { MissedDaysRow } from './MissedDaysRow';
import { MonthCounts } from './MonthCounts';
import { PeriodCard } from './PeriodCard';
import { UnlockNote } from './UnlockNote';
import { useGridKeys } from './useGridKeys';
import { useMonth } from './useMonth';
import { useCourseChanges } from './useShownDays';

interface Props {
  month: MonthKey;
  onMonth: (month: MonthKey) => void;
  onChooseMonth: () => void;
}

/** The month's grid, its counts, and its latest entries. */
export function MonthView({ month, onMonth, onChooseMonth }: Props): ReactElement {
  const navigation = useStack();
  const { today } = useCalendar();
  const shown = useMonth(month);
  const { days, latest, complete, failed, damaged } = shown;
  const changes = useCourseChanges(monthRange(month));
  const lanes = useMemo((): Kind[] => {
    const kinds = kindsAffecting(days);
    // Ticks and locks need a line too.
    return kinds.length > 0 ? kinds : ['vertigo'];
  }, [days]);
  const keys = useGridKeys(month, onMonth);
  const openDay = useCallback((date: DateKey) => navigation.navigate('Day', { date }), [navigation]);
  const current = month === monthOf(today);
  return (
    <HistoryScroll>
      <PeriodCard
        unit="month"
        title={formatMonth(month)}
        onStep={(steps) => onMonth(shiftMonth(month, steps))}
        onChoose={onChooseMonth}
      >
        <DayGrid
          days={days}
          lanes={lanes}
          changes={changes}
          complete={complete}
          onOpen={openDay}
          keys={keys}
        />
        <MonthLegend days={days} changes={changes} />
      </PeriodCard>
      <ReadProblems failed={failed} damaged={damaged} />
      {latest.some(({ locked }) => locked > 0) && <UnlockNote />}
      {current && <MissedDaysRow />}
      <AfterPaint>
        {complete && days.some(holdsEntries) && <MonthCounts month={month} shown={shown} />}
      </AfterPaint>
      <AfterPaint key={month}>
        {latest.length > 0 && (
          <LatestDays title={current ? 'Latest entries' : `${monthName(month)} entries`} days={latest} />
        )}
      </AfterPaint>
      {complete && latest.length === 0 && damaged.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={`Nothing recorded in ${monthName(month)}`}
          hint={
            month > monthOf(today)
              ? 'This month is still to come.'
              : 'What you log on Home shows here. To add something from the past, tap its day.'
          }
        />
      )}
    </HistoryScroll>
  );
}
