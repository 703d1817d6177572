import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { HOUR_MS } from '@/domain/time/timestamps';
import { NEAR_HOURS, type Hour } from '@/domain/weather/forecast';
import { useWidth } from '@/hooks/useWidth';
import { pressureScale } from './pressureScale';

const STROKE = 2;

/** The box that it is given stands for 24 h, however many there are. It never widens the box. */
export function Sparkline({ hours, height }: { hours: readonly Hour[]; height: number }): ReactElement {
  const [width, onLayout] = useWidth();
  const frame = { left: STROKE, right: width - STROKE, top: STROKE, bottom: height - STROKE };
  const scale = pressureScale(hours, frame, 'hPa', (hours[0]?.at ?? 0) + NEAR_HOURS * HOUR_MS);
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
