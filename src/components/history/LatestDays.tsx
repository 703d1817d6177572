import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { space } from '@/constants/layout';
import type { ShownDay } from '@/domain/access/shownDays';
import { counted } from '@/wording/formats';
import { DayCard } from './DayCard';

/** Few enough that a full month opens as quickly as a quiet one. */
const DAYS_AT_FIRST = 7;

export function LatestDays({ title, days }: { title: string; days: readonly ShownDay[] }): ReactElement {
  const [all, setAll] = useState(false);
  const shown = all ? days : days.slice(0, DAYS_AT_FIRST);
  const more = days.length - shown.length;
  return (
    <>
      <AppText variant="section" style={styles.title}>
        {title}
      </AppText>
      {shown.map((day) => (
        <DayCard key={day.date} day={day} />
      ))}
      {more > 0 && (
        <Button look="outline" label={`Show ${counted(more, 'earlier day')}`} onPress={() => setAll(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.sm } });
