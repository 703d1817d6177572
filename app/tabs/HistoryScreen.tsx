import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { EntryRow } from '@/components/history/EntryRow';
import { daysOf } from '@/domain/days';
import { entriesOf } from '@/domain/entries';
import { formatDay } from '@/domain/formats';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords } from '@/hooks/useRecords';
import { recentRange } from '@/stores/diary';

export function HistoryScreen(): ReactElement {
  const { today, conventions } = useCalendar();
  const days = daysOf(useRecentRecords().records, recentRange(today)).filter(
    (day) => entriesOf(day).length > 0,
  );
  return (
    <Screen tab title="History">
      {days.reverse().map((day) => (
        <Card key={day.date} title={formatDay(day.date, today, conventions)}>
          {entriesOf(day).map((entry) => (
            <EntryRow key={entry.record.id} entry={entry} date={day.date} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
