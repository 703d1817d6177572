import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { EntryRow } from '@/components/history/EntryRow';
import { space } from '@/constants/layout';
import { useCalendar } from '@/hooks/useCalendar';
import { useToday } from './useToday';

export function TodayEntries(): ReactElement | null {
  const { today } = useCalendar();
  // The timer or "Saved" is drawn first, and the new row after it.
  const entries = useDeferredValue(useToday().entries);
  if (entries.length === 0) return null;
  return (
    <Card title="Logged today" style={styles.card}>
      {entries.map((entry) => (
        <EntryRow key={`${entry.type} ${entry.record.id}`} entry={entry} date={today} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingBottom: space.sm } });
