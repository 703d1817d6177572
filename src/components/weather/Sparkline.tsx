import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { Hour } from '@/domain/weather/forecast';
import { useWidth } from '@/hooks/useWidth';
import { pressureScale } from './pressureScale';

const STROKE = 2;

/** Fills the box that it is given, and never widens it. */
export function Sparkline({ hours, height }: { hours: readonly Hour[]; height: number }): ReactElement {
  const [width, onLayout] = useWidth();
  const scale = pressureScale(hours, {
    left: STROKE,
    right: width - STROKE,
    top: STROKE,
    bottom: height - STROKE,
  });
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.box, { height }]}>
      {width > 0 && (
        <Svg width={width} height={height} style={styles.drawing}>
          <Path
            d={scale.line(hours)}
            fill="none"
            stroke={colors.gold}
            strokeWidth={STROKE}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minWidth: space.xl },
  drawing: { position: 'absolute' },
});
