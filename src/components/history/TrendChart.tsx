import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Text, type PathProps } from 'react-native-svg';
import { accents, colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { typeStyles } from '@/constants/typography';
import type { Trend } from '@/domain/counts/trend';
import { TREND_INKS, trendShapes, type TrendInk } from '@/domain/counts/trendShapes';
import type { MonthKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useWidth } from '@/hooks/useWidth';
import { fontStyle } from '@/services/device/fonts';
import { useTextScale } from '@/services/device/textScale';
import { monthLabel, trendSummary } from '@/wording/trend';

const HEIGHT = 190;
/** Twelve columns leave no room for more. The table has the same figures at any size. */
const LABEL_SCALE = 1.2;

export const TREND_COLORS = { free: '#3B405A', rescue: colors.outline };

export function TrendChart({
  trend,
  onOpen,
}: {
  trend: Trend;
  onOpen: (month: MonthKey) => void;
}): ReactElement {
  const { conventions } = useCalendar();
  const [width, onLayout] = useWidth();
  const fontSize = typeStyles.caption.size * Math.min(useTextScale(), LABEL_SCALE);
  const { height, paths, labels, columns } = trendShapes(trend, {
    width,
    height: HEIGHT,
    fontSize,
    monthLabel,
  });
  const inks: Record<TrendInk, PathProps> = {
    grid: { stroke: colors.divider },
    free: { fill: TREND_COLORS.free },
    thin: { stroke: colors.outline, strokeDasharray: '3 3' },
    affected: { fill: accents[trend.kind].fill },
    rescue: { fill: TREND_COLORS.rescue },
    course: { stroke: colors.secondary, strokeWidth: 2, strokeLinecap: 'round' },
  };
  return (
    <View onLayout={onLayout} style={styles.chart}>
      <View accessible role="img" aria-label={trendSummary(trend, conventions)} style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height} style={styles.drawing}>
            {TREND_INKS.map((ink) => (
              <Path key={ink} d={paths[ink]} fill="none" {...inks[ink]} />
            ))}
            {labels.map(({ role, text, x, y, anchor }, index) => (
              <Text
                key={index}
                x={x}
                y={y}
                textAnchor={anchor}
                fontSize={fontSize}
                fill={role === 'count' ? colors.text : colors.secondary}
                fontFamily={fontStyle('regular').fontFamily}
              >
                {text}
              </Text>
            ))}
          </Svg>
        )}
      </View>
      {/* A short cut for a finger. The table's rows and the small months do the same for keyboards and screen readers. */}
      {width > 0 &&
        columns.map(({ month, x, width: step }) => (
          <Pressable
            key={month}
            aria-hidden
            tabIndex={-1}
            onPress={() => onOpen(month)}
            style={({ pressed }) => [styles.column, { left: x, width: step }, pressed && styles.pressed]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: space.xs },
  drawing: { position: 'absolute' },
  column: { position: 'absolute', top: 0, height: HEIGHT, borderRadius: radius.input },
  pressed: { backgroundColor: colors.divider },
});
