import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { DailyLogRow } from '@/components/history/DailyLogRow';
import { EntryList } from '@/components/history/EntryList';
import { space } from '@/constants/layout';
import { sameAnswers } from '@/domain/records/answers';
import { useCalendar } from '@/hooks/useCalendar';
import { useToday, useTodayEntries } from './useToday';

export function TodayEntries(): ReactElement | null {
  const { today } = useCalendar();
  // The timer or "Saved" is drawn first, and the new row after it.
  const entries = useDeferredValue(useTodayEntries());
  const log = useDeferredValue(useToday().log);
  // The two ratings are on screen already.
  const saysMore =
    log && !sameAnswers({ ...log, dizziness: undefined, headacheLevel: undefined }, { date: log.date });
  if (entries.length === 0 && !saysMore) return null;
  return (
    <Card title="Logged today" style={styles.card}>
      <EntryList entries={entries} date={today} />
      {saysMore && <DailyLogRow log={log} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingBottom: space.sm } });
