import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { MissedDayCard } from '@/components/history/MissedDayCard';
import { useMissedDays } from '@/components/history/useMissedDays';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { isDateLocked } from '@/domain/access/access';
import type { MissedDay } from '@/domain/history/missedDays';
import type { DailyLog } from '@/domain/records/records';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useStack } from '@/hooks/useScreen';
import { LOCKED_RATING } from '@/wording/days';

function MissedDays({ missed, logs }: { missed: MissedDay[]; logs: readonly DailyLog[] }): ReactElement {
  // A day stays once it is rated, so that nothing moves under the finger and a slip can be put right.
  const [days] = useState(missed);
  const firstOpen = useFirstOpenDate();
  if (days.length === 0)
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="No missed days"
        hint="Every day of the last two weeks is rated."
      />
    );
  return (
    <>
      <AppText variant="small" muted>
        Each tap is saved. Leave a day that you do not remember: it stays not recorded.
      </AppText>
      {days.some(({ kinds }) => kinds.includes('headache')) && (
        <AppText variant="small" muted>
          Rate a headache by how much it affected your day. Half: you managed half of the usual or less.
        </AppText>
      )}
      {days.some(({ date }) => isDateLocked(date, firstOpen)) && (
        <Note icon="lock-closed-outline" text={LOCKED_RATING} />
      )}
      {days.map((day) => (
        <MissedDayCard key={day.date} {...day} stored={logs.find(({ date }) => date === day.date)} />
      ))}
    </>
  );
}

export function MissedDaysScreen(): ReactElement {
  const navigation = useStack();
  const { missed, records, failed, damaged } = useMissedDays();
  return (
    <Screen title="Missed days">
      <ReadProblems failed={failed} damaged={damaged} />
      {missed && <MissedDays missed={missed} logs={records.dailyLogs} />}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </Screen>
  );
}
