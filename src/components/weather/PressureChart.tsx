import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { typeStyles } from '@/constants/typography';
import { weekdayOf } from '@/domain/time/dates';
import { HOUR_MS, twoDigits } from '@/domain/time/timestamps';
import type { Drop } from '@/domain/weather/drops';
import type { Hour } from '@/domain/weather/forecast';
import { datesOf, instantOn } from '@/domain/weather/localDays';
import { useWidth } from '@/hooks/useWidth';
import { useTextScale } from '@/services/device/textScale';
import { SHORT_WEEKDAY_NAMES, formatHour } from '@/wording/formats';
import { describeHours, type Local } from '@/wording/weather';
import { pressureScale } from './pressureScale';
import { useLocal } from './useLocal';

const HEIGHT = 168;
const LABEL_SCALE = 1.3;
/** The room that a label needs, at the usual text size. */
const LABEL_WIDTH = { level: 38, clock: 48, weekday: 30 };

interface Tick {
  at: number;
  label: string;
}

/** Every sixth hour of a single day; for longer, each noon with its weekday. In some zones these lie between points. */
function ticksOf(hours: readonly Hour[], oneDay: boolean, { zone, conventions }: Local): Tick[] {
  const [first, last] = [hours[0]?.at ?? 0, hours.at(-1)?.at ?? 0];
  return datesOf(hours, zone)
    .flatMap((date) =>
      (oneDay ? [0, 6, 12, 18] : [12]).map((hour) => ({
        at: instantOn(date, `${twoDigits(hour)}:00`, zone),
        label: oneDay ? formatHour(hour, conventions) : (SHORT_WEEKDAY_NAMES[weekdayOf(date)] ?? ''),
      })),
    )
    .filter(({ at }) => at >= first && at <= last);
}

interface Props {
  hours: readonly Hour[];
  drops: readonly Drop[];
  /** The hour that the sky view shows. */
  chosen: Hour;
}

export function PressureChart({ hours, drops, chosen }: Props): ReactElement {
  const local = useLocal();
  const [width, onLayout] = useWidth();
  const textScale = Math.min(useTextScale(), LABEL_SCALE);
  const lineHeight = typeStyles.caption.line * textScale;
  const oneDay = hours.length <= 25;
  const ticks = useMemo(() => ticksOf(hours, oneDay, local), [hours, oneDay, local]);
  const frame = {
    left: LABEL_WIDTH.level * textScale,
    right: width - space.sm,
    top: lineHeight / 2,
    bottom: HEIGHT - lineHeight - space.sm,
  };
  const { x, y, levels, line, area } = pressureScale(hours, frame, local.units.pressure);
  const tickWidth = LABEL_WIDTH[oneDay ? 'clock' : 'weekday'] * textScale;
  const tickGap = x((oneDay ? 6 : 24) * HOUR_MS) - x(0);
  const everyNth = Math.ceil(tickWidth / Math.max(1, tickGap));
  const falls = drops.map(({ start, end }) => hours.filter(({ at }) => at >= start && at <= end));
  const label = {
    variant: 'caption',
    muted: true,
    digits: true,
    maxScale: LABEL_SCALE,
    numberOfLines: 1,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={`Pressure chart. ${describeHours(hours, local)}`}
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT} style={styles.placed}>
            <G stroke={colors.divider}>
              {levels.map((level) => (
                <Line key={level.label} x1={frame.left} x2={frame.right} y1={level.y} y2={level.y} />
              ))}
            </G>
            <G stroke={colors.outline}>
              {ticks.map(({ at }) => (
                <Line key={at} x1={x(at)} x2={x(at)} y1={frame.bottom} y2={frame.bottom + space.xs} />
              ))}
            </G>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path d={line(hours)} stroke={colors.gold} strokeWidth={2} />
              {falls.map((fall, index) => (
                <G key={index}>
                  <Path d={area(fall)} fill={colors.amber} fillOpacity={0.16} />
                  <Path d={line(fall)} stroke={colors.amber} strokeWidth={4} />
                </G>
              ))}
            </G>
            <Line
              x1={x(chosen.at)}
              x2={x(chosen.at)}
              y1={frame.top}
              y2={frame.bottom}
              stroke={colors.outline}
            />
            <Circle
              cx={x(chosen.at)}
              cy={y(chosen.pressureHpa)}
              r={5}
              fill={colors.text}
              stroke={colors.card}
              strokeWidth={2}
            />
          </Svg>
          {levels.map((level) => (
            <AppText key={level.label} {...label} style={[styles.placed, { top: level.y - lineHeight / 2 }]}>
              {level.label}
            </AppText>
          ))}
          {ticks
            .filter((_, index) => index % everyNth === 0)
            .map(({ at, label: text }) => (
              <AppText
                key={at}
                {...label}
                center
                style={[styles.placed, { bottom: 0, width: tickWidth, left: x(at) - tickWidth / 2 }]}
              >
                {text}
              </AppText>
            ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT }, placed: { position: 'absolute' } });
