import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Note } from '@/components/common/Note';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { space } from '@/constants/layout';
import { holdsEntries } from '@/domain/access/shownDays';
import { entriesOf } from '@/domain/history/entries';
import { KINDS } from '@/domain/records/records';
import { shiftDate, type DateKey } from '@/domain/time/dates';
import { weekOf } from '@/domain/time/weeks';
import { useCalendar } from '@/hooks/useCalendar';
import { changeWords, lockedWords } from '@/wording/days';
import { formatDay } from '@/wording/formats';
import { AddEntryCard } from './AddEntryCard';
import { DailyLogRow } from './DailyLogRow';
import { DayGrid } from './DayGrid';
import { DayRatings } from './DayRatings';
import { DayStrip } from './DayStrip';
import { EntryList } from './EntryList';
import { PeriodCard } from './PeriodCard';
import { UnlockNote } from './UnlockNote';
import { useCourseChanges, useReadAround, useShownDays } from './useShownDays';

/** One day in its week: its entries on a strip and in time order, its ratings, and the ways to add to it. */
export function DayView({ date, onDate }: { date: DateKey; onDate: (date: DateKey) => void }): ReactElement {
  const { today, conventions } = useCalendar();
  const week = weekOf(date, conventions.firstWeekday);
  const { days, countable, complete, failed, damaged } = useShownDays(week);
  const changes = useCourseChanges(week);
  useReadAround(week);
  const place = days.findIndex((other) => other.date === date);
  const day = days[place];
  const entries = useMemo(() => (day ? entriesOf(day) : []), [day]);
  const future = date > today;
  const blank = day && complete && damaged.length === 0 && !holdsEntries(day);
  return (
    <>
      <PeriodCard
        unit="day"
        title={formatDay(date, today, conventions, true)}
        onStep={(steps) => onDate(shiftDate(date, steps))}
      >
        <DayGrid
          days={days}
          lanes={KINDS}
          changes={changes}
          complete={complete}
          selected={date}
          onOpen={onDate}
        />
      </PeriodCard>
      <ReadProblems failed={failed} damaged={damaged} />
      {changes
        .filter((each) => each.date === date)
        .map((each) => (
          <Note key={each.change + each.medicine.id} icon="repeat-outline" text={changeWords(each)} />
        ))}
      {day && entries.length > 0 && (
        <Card style={styles.rows}>
          <DayStrip day={day} />
          <EntryList key={date} entries={entries} date={date} whole nested />
        </Card>
      )}
      {day && day.locked > 0 && <UnlockNote lead={`This day has ${lockedWords(day.locked)}.`} />}
      {/* What a rating changes comes after the ratings, so that none of them moves. */}
      {day && complete && !future && <DayRatings key={date} day={day} stored={countable[place]?.log} />}
      {day?.log && (
        <Card style={styles.rows}>
          <DailyLogRow log={day.log} shows="everything" />
        </Card>
      )}
      {blank && !future && (
        <Note text="Not recorded. A day counts as symptom-free only when you rate it so." />
      )}
      {blank && future && (
        <EmptyState
          icon="calendar-clear-outline"
          title="Still to come"
          hint="Entries can be added once the day has begun."
        />
      )}
      {!future && <AddEntryCard date={date} hasLog={Boolean(day?.log)} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, paddingVertical: space.sm } });
