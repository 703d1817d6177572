import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { highestOf, lowestOf, type Drop } from '@/domain/weather/drops';
import type { Hour } from '@/domain/weather/forecast';
import { formatPressure, formatTemperature } from '@/wording/units';
import { CONDITION_WORDS, momentAt } from '@/wording/weather';
import { useLocal } from './useLocal';

const MOST_ROWS = 28;

/** The chart's values as text: hourly for a day, and for longer every few hours and each turning point. */
export function PressureTable({
  hours,
  drops,
}: {
  hours: readonly Hour[];
  drops: readonly Drop[];
}): ReactElement {
  const local = useLocal();
  const every = Math.max(1, Math.ceil((hours.length - 1) / MOST_ROWS));
  const turns = [lowestOf(hours).at, highestOf(hours).at, ...drops.flatMap(({ start, end }) => [start, end])];
  return (
    <Column gap="none" role="list" aria-label="Pressure table">
      {hours
        .filter(({ at }, index) => index % every === 0 || turns.includes(at))
        .map(({ at, pressureHpa, tempC, conditions }) => {
          const dropping = drops.some(({ start, end }) => at >= start && at < end);
          return (
            <Row key={at} accessible role="listitem" spread wrap style={styles.row}>
              <Column gap="none">
                <AppText variant="label" digits>
                  {momentAt(at, local)}
                </AppText>
                <AppText variant="caption" color={dropping ? colors.amber : colors.secondary}>
                  {dropping && 'Drop · '}
                  {CONDITION_WORDS[conditions]}, {formatTemperature(tempC, local.units)}
                </AppText>
              </Column>
              <AppText variant="label" digits color={dropping ? colors.amber : undefined}>
                {formatPressure(pressureHpa, local.units)}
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
