import { useCallback, type ReactElement } from 'react';
import { AfterPaint } from '@/components/common/AfterPaint';
import { EmptyState } from '@/components/common/EmptyState';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { holdsEntries } from '@/domain/access/shownDays';
import { monthOf, shiftMonth, type DateKey, type MonthKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useStack } from '@/hooks/useScreen';
import { formatMonth, monthName } from '@/wording/formats';
import { CountsCard } from './CountsCard';
import { DayGrid } from './DayGrid';
import { HistoryScroll } from './HistoryScroll';
import { LatestDays } from './LatestDays';
import { MonthLegend } from './Legend';
import { PeriodCard } from './PeriodCard';
import { UnlockNote } from './UnlockNote';
import { useGridKeys } from './useGridKeys';
import { useMonth } from './useMonth';

interface Props {
  month: MonthKey;
  onMonth: (month: MonthKey) => void;
  onChooseMonth: () => void;
}

/** The month's grid, its counts, and its latest entries. */
export function MonthView({ month, onMonth, onChooseMonth }: Props): ReactElement {
  const navigation = useStack();
  const { today } = useCalendar();
  const { days, countable, latest, complete, failed, damaged } = useMonth(month);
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
        <DayGrid days={days} complete={complete} onOpen={openDay} keys={keys} />
        <MonthLegend />
      </PeriodCard>
      <ReadProblems failed={failed} damaged={damaged} />
      {latest.some(({ locked }) => locked > 0) && <UnlockNote />}
      {complete && days.some(holdsEntries) && (
        <CountsCard period={monthName(month)} days={countable} today={today} />
      )}
      {latest.length > 0 && (
        <AfterPaint key={month}>
          <LatestDays title={current ? 'Latest entries' : `${monthName(month)} entries`} days={latest} />
        </AfterPaint>
      )}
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
