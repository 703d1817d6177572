import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { ReadProblems } from '@/components/common/ReadProblems';
import { EntryRow } from '@/components/history/EntryRow';
import { space } from '@/constants/layout';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

export function TodayEntries(): ReactElement {
  const { today } = useCalendar();
  const { failed, damaged } = useRecentRecords();
  // The timer or "Saved" is drawn first, and the new row after it.
  const entries = useDeferredValue(useToday().entries);
  return (
    <>
      <ReadProblems failed={failed} damaged={damaged} />
      {entries.length > 0 && (
        <Card title="Logged today" style={styles.card}>
          {entries.map((entry) => (
            <EntryRow key={`${entry.type} ${entry.record.id}`} entry={entry} date={today} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingBottom: space.sm } });
