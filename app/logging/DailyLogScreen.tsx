import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button, IconButton } from '@/components/common/Button';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { DailyLogForm } from '@/components/logging/daily/DailyLogForm';
import { LockedDailyLog } from '@/components/logging/daily/LockedDailyLog';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { colors } from '@/constants/colors';
import { answerDay, remove } from '@/domain/records/edits';
import { isDateKey, monthOf, type DateKey } from '@/domain/time/dates';
import { useIsLocked } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useEditSession } from '@/hooks/useEditSession';
import { useRecords } from '@/hooks/useRecords';
import { useParams, useStack } from '@/hooks/useScreen';
import { formatDate } from '@/wording/formats';

function DailyLogOf({ date }: { date: DateKey }): ReactElement {
  const navigation = useStack();
  const { today, conventions } = useCalendar();
  const locked = useIsLocked(date);
  const { records, loading, failed, damaged } = useRecords({ from: date, to: date });
  const log = records.dailyLogs.find((other) => other.date === date);
  const session = useEditSession();
  const known = !loading && !failed.includes(monthOf(date));
  // After westward travel a log can be dated tomorrow, and stays editable.
  if (known && date > today && !log) return <NotFound hint="This day has not come yet." />;

  function deleteLog(): void {
    session.remove(remove('dailyLogs', { date }));
    navigation.goBack();
  }

  return (
    <Screen
      title="Daily log"
      action={
        log &&
        !locked && (
          <IconButton icon="trash-outline" color={colors.redText} label="Delete" onPress={deleteLog} />
        )
      }
    >
      <Column gap="none">
        <AppText variant="cardTitle" color={colors.goldText}>
          {formatDate(date, conventions, { weekday: true, year: true, long: true })}
        </AppText>
        <AppText variant="small" muted>
          Each tap is saved. Tap an answer again to clear it.
        </AppText>
      </Column>
      <ReadProblems failed={failed} damaged={damaged} />
      {known && locked && <LockedDailyLog date={date} stored={log} />}
      {known && !locked && (
        <DailyLogForm
          log={log ?? { date }}
          onAnswer={(update) => void session.apply(answerDay(date, update))}
        />
      )}
      {known && <Button label="Done" onPress={() => navigation.goBack()} />}
    </Screen>
  );
}

export function DailyLogScreen(): ReactElement {
  const { date } = useParams<'DailyLog'>();
  return isDateKey(date) ? (
    <DailyLogOf key={date} date={date} />
  ) : (
    <NotFound hint="This link does not name a date." />
  );
}
