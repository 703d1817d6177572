import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { Drop } from '@/domain/weather/drops';
import type { Hour } from '@/domain/weather/forecast';
import { useCalendar } from '@/hooks/useCalendar';
import { SHORT_WEEKDAY_NAMES } from '@/wording/formats';
import { CONDITION_WORDS, clockAt, formatCelsius, formatHpa, weekdayAt } from '@/wording/weather';

const MOST_ROWS = 28;

/** The chart's values as text: hourly for a day, and every few hours for longer. */
export function PressureTable({
  hours,
  drops,
}: {
  hours: readonly Hour[];
  drops: readonly Drop[];
}): ReactElement {
  const local = useCalendar();
  const every = Math.max(1, Math.ceil((hours.length - 1) / MOST_ROWS));
  return (
    <Column gap="none" role="list" aria-label="Pressure table">
      {hours
        .filter((_, index) => index % every === 0)
        .map(({ at, pressureHpa, tempC, conditions }) => {
          const dropping = drops.some(({ start, end }) => at >= start && at < end);
          return (
            <Row key={at} accessible role="listitem" spread wrap style={styles.row}>
              <Column gap="none">
                <AppText variant="label" digits>
                  {weekdayAt(at, local, SHORT_WEEKDAY_NAMES)} {clockAt(at, local)}
                </AppText>
                <AppText variant="caption" muted>
                  {CONDITION_WORDS[conditions]}, {formatCelsius(tempC)}
                </AppText>
              </Column>
              <AppText variant="label" digits color={dropping ? colors.amber : undefined}>
                {dropping && 'Drop · '}
                {formatHpa(pressureHpa)}
              </AppText>
            </Row>
          );
        })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
