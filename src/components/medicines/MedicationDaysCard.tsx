import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import {
  MEDICATION_WINDOW_DAYS,
  medicationDays,
  medicationWindow,
  reachesThreshold,
  type MedicationDays,
} from '@/domain/medicines/medicationDays';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecords } from '@/hooks/useRecords';
import { counted } from '@/wording/formats';
import { MEDICATION_DAYS_WORDS } from '@/wording/labels';

const Counter = memo(function Counter(row: MedicationDays): ReactElement {
  const { type, days, threshold } = row;
  const name = MEDICATION_DAYS_WORDS[type];
  const amber = reachesThreshold(row) ? colors.amber : undefined;
  const spoken = `${name}, ${counted(days, 'day')}${threshold ? `, guideline threshold ${threshold}` : ''}`;
  return (
    <Column gap="xs" accessible role="group" aria-label={spoken}>
      <Row spread wrap>
        <AppText color={amber}>{name}</AppText>
        <AppText variant="cardTitle" color={amber} digits>
          {threshold ? `${days}/${threshold}` : counted(days, 'day')}
        </AppText>
      </Row>
      {threshold !== undefined && (
        <View style={styles.track}>
          <View style={{ flex: Math.min(1, days / threshold), backgroundColor: amber ?? colors.outline }} />
        </View>
      )}
    </Column>
  );
});

export function MedicationDaysCard(): ReactElement | null {
  const { today } = useCalendar();
  const { records, loading, failed, damaged } = useRecords(medicationWindow(today));
  const rows = useMemo(() => medicationDays(records, medicationWindow(today)), [records, today]);
  if (loading) return null;
  const incomplete = failed.length + damaged.length > 0;
  const footnote = incomplete
    ? 'Some records could not be read, so days may be missing here.'
    : rows.length === 0
      ? 'No medicine logged.'
      : rows.some(({ threshold }) => threshold) &&
        'Your days, beside the monthly threshold of an international guideline (ICHD-3).';
  return (
    <Card title="Medication days" aside={`last ${MEDICATION_WINDOW_DAYS} days`}>
      {rows.map((row) => (
        <Counter key={row.type} {...row} />
      ))}
      {rows.some(reachesThreshold) && (
        <Note
          tone="amber"
          text="You have reached a threshold. Ask a doctor or pharmacist about your medicines."
        />
      )}
      {footnote && (
        <AppText variant="small" muted>
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: space.xs,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
});
