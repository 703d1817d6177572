import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { space } from '@/constants/layout';
import { holdsEntries } from '@/domain/access/shownDays';
import { entriesOf } from '@/domain/history/entries';
import { shiftDate, type DateKey } from '@/domain/time/dates';
import { weekOf } from '@/domain/time/weeks';
import { useCalendar } from '@/hooks/useCalendar';
import { lockedWords } from '@/wording/days';
import { formatDay } from '@/wording/formats';
import { AddEntryCard } from './AddEntryCard';
import { DailyLogRow } from './DailyLogRow';
import { DayGrid } from './DayGrid';
import { EntryRow } from './EntryRow';
import { PeriodCard } from './PeriodCard';
import { UnlockNote } from './UnlockNote';
import { useReadAround, useShownDays } from './useShownDays';

/** One day in its week: every entry in time order, the daily log, and the ways to add to it. */
export function DayView({ date, onDate }: { date: DateKey; onDate: (date: DateKey) => void }): ReactElement {
  const { today, conventions } = useCalendar();
  const week = weekOf(date, conventions.firstWeekday);
  const { days, complete, failed, damaged } = useShownDays(week);
  useReadAround(week);
  const day = days.find((other) => other.date === date);
  const entries = day ? entriesOf(day) : [];
  const future = date > today;
  return (
    <>
      <PeriodCard
        unit="day"
        title={formatDay(date, today, conventions, true)}
        onStep={(steps) => onDate(shiftDate(date, steps))}
      >
        <DayGrid days={days} complete={complete} selected={date} onOpen={onDate} />
      </PeriodCard>
      <ReadProblems failed={failed} damaged={damaged} />
      {entries.length > 0 && (
        <Card style={styles.rows}>
          {entries.map((entry) => (
            <EntryRow key={`${entry.type} ${entry.record.id}`} entry={entry} date={date} whole />
          ))}
        </Card>
      )}
      {day?.log && (
        <Card style={styles.rows}>
          <DailyLogRow log={day.log} whole />
        </Card>
      )}
      {day && day.locked > 0 && <UnlockNote lead={`This day has ${lockedWords(day.locked)}.`} />}
      {day && complete && damaged.length === 0 && !holdsEntries(day) && (
        <EmptyState
          icon="calendar-clear-outline"
          title={future ? 'Still to come' : 'Not recorded'}
          hint={
            future
              ? 'Entries can be added once the day has begun.'
              : 'A day counts as symptom-free only when its daily log says so.'
          }
        />
      )}
      {!future && <AddEntryCard date={date} hasLog={Boolean(day?.log)} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, paddingVertical: space.sm } });
