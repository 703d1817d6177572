import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { TREND_COLORS } from '@/components/history/TrendChart';
import { colors } from '@/constants/colors';
import { typeStyles } from '@/constants/typography';
import { TREND_INKS } from '@/domain/counts/trendShapes';
import { useWidth } from '@/hooks/useWidth';
import type { Chart, DrawnLabel, Ink } from '@/reports/drawing';

const { size: FONT, line: LINE } = typeStyles.caption;

const INKS: Record<Ink, PathProps> = {
  grid: { stroke: colors.divider },
  free: { fill: TREND_COLORS.free },
  thin: { stroke: colors.outline, strokeDasharray: '3 3' },
  affected: { fill: colors.gold },
  rescue: { fill: TREND_COLORS.rescue },
  course: { stroke: colors.secondary },
};

function placeOf({ x, y, anchor }: DrawnLabel, width: number): TextStyle {
  const top = y + FONT / 3 - LINE;
  if (anchor === 'start') return { top, left: x };
  if (anchor === 'end') return { top, right: width - x };
  return { top, left: x - 2 * FONT, width: 4 * FONT, textAlign: 'center' };
}

/** A report's chart, drawn again for the screen's width. */
export function PreviewChart({ chart }: { chart: Chart }): ReactElement {
  const [width, onLayout] = useWidth();
  const drawing = width > 0 ? chart.draw(width, FONT) : undefined;
  return (
    <View accessible role="img" aria-label={chart.spoken} onLayout={onLayout}>
      {drawing && (
        <Svg width={width} height={drawing.height}>
          {TREND_INKS.map((ink) =>
            drawing.paths[ink] ? <Path key={ink} d={drawing.paths[ink]} fill="none" {...INKS[ink]} /> : null,
          )}
        </Svg>
      )}
      {drawing?.labels.map((label, index) => (
        <AppText key={index} variant="caption" maxScale={1} style={[styles.label, placeOf(label, width)]}>
          {label.text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
