import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { Trend } from '@/domain/counts/trend';
import type { MonthKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { shortMonthName } from '@/wording/formats';
import { courseDates, trendMonthWords } from '@/wording/trend';

const HEADINGS = ['Month', 'Of recorded days', 'Rescue medicine'];

/** The chart's figures, newest first. A row opens its month. */
export function TrendTable({
  trend,
  onOpen,
}: {
  trend: Trend;
  onOpen: (month: MonthKey) => void;
}): ReactElement {
  const { conventions } = useCalendar();
  return (
    <Column gap="none" style={styles.table}>
      <Row aria-hidden gap="xs" style={styles.head}>
        {HEADINGS.map((heading, index) => (
          <AppText
            key={heading}
            variant="caption"
            muted
            maxScale={1.4}
            style={[styles.cell, index > 0 && styles.right]}
          >
            {heading}
          </AppText>
        ))}
      </Row>
      {[...trend.months].reverse().map((each) => {
        const { month, affected, recorded, rescue, thin } = each;
        return (
          <Tap
            key={month}
            label={trendMonthWords(each, trend.kind)}
            onPress={() => onOpen(month)}
            style={styles.row}
          >
            <AppText variant="small" style={styles.cell}>
              {shortMonthName(month)} {month.slice(0, 4)}
            </AppText>
            <Column gap="none" fill>
              {recorded > 0 && (
                <AppText variant="label" digits style={styles.right}>
                  {affected} of {recorded}
                </AppText>
              )}
              {thin && (
                <AppText variant="caption" muted maxScale={1.4} style={styles.right}>
                  {recorded > 0 ? 'few recorded' : 'not recorded'}
                </AppText>
              )}
            </Column>
            <AppText variant="small" digits style={[styles.cell, styles.right]}>
              {recorded + rescue > 0 ? rescue : '–'}
            </AppText>
          </Tap>
        );
      })}
      {trend.courses.map((course) => (
        <AppText key={course.medicine.id} variant="small" muted style={styles.course}>
          {courseDates(course, conventions)}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: space.sm },
  head: { alignItems: 'flex-end', paddingBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  cell: { flex: 1 },
  right: { textAlign: 'right' },
  course: { paddingVertical: space.xs },
});
