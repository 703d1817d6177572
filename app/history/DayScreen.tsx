import { useCallback, type ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { DayView } from '@/components/history/DayView';
import { isDateKey, type DateKey } from '@/domain/time/dates';
import { useParams, useStack } from '@/hooks/useScreen';
import { formatMonth } from '@/wording/formats';

export function DayScreen(): ReactElement {
  const navigation = useStack();
  const { date } = useParams<'Day'>();
  // Stepping replaces the date, so Back leaves in one tap.
  const showDate = useCallback((other: DateKey) => navigation.setParams({ date: other }), [navigation]);
  if (!isDateKey(date)) return <NotFound hint="This link does not name a date, such as 2027-03-10." />;
  return (
    <Screen title={formatMonth(date)}>
      <DayView date={date} onDate={showDate} />
    </Screen>
  );
}
