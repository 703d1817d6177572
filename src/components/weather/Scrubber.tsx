import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { useWidth } from '@/hooks/useWidth';
import { noteActivity } from '@/services/device/touches';
import { counted } from '@/wording/formats';

const THUMB = 20;
const KEY_DIRECTIONS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

interface Props {
  /** Hours from now, from 0 to `last`. */
  value: number;
  last: number;
  /** How far a button moves it. */
  step: number;
  spokenValue: string;
  onChange: (value: number) => void;
}

/** Moves through time by a tap, a drag, the arrow keys or the buttons at its ends. */
export function Scrubber({ value, last, step, spokenValue, onChange }: Props): ReactElement {
  const [width, onLayout] = useWidth();
  const travel = Math.max(1, width - THUMB);
  const moveTo = (next: number): void => onChange(Math.min(Math.max(Math.round(next), 0), last));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    moveTo(((nativeEvent.locationX - THUMB / 2) / travel) * last);
  const keys = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const direction = KEY_DIRECTIONS[event.key];
      if (!direction) return;
      event.preventDefault();
      moveTo(value + direction * step);
    },
  };
  const left = (travel * value) / (last || 1);

  return (
    <Row gap="none">
      <IconButton
        repeats
        icon="chevron-back"
        label={`${counted(step, 'hour')} earlier`}
        disabled={value === 0}
        onPress={() => moveTo(value - step)}
      />
      <View
        accessible
        // A browser takes this for a slider. iOS does not take `role="slider"` for adjustable.
        accessibilityRole="adjustable"
        aria-label="Forecast time"
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={value}
        aria-valuetext={spokenValue}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          noteActivity();
          moveTo(value + (nativeEvent.actionName === 'increment' ? step : -step));
        }}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={styles.slider}
        {...keys}
      >
        <View style={styles.track} />
        <View style={[styles.thumb, { left }]} />
      </View>
      <IconButton
        repeats
        icon="chevron-forward"
        label={`${counted(step, 'hour')} later`}
        disabled={value === last}
        onPress={() => moveTo(value + step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: size.target, justifyContent: 'center', userSelect: 'none' },
  // A touch is measured from the view that it lands on, so the parts let it through.
  track: {
    height: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.outline,
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.chip,
    backgroundColor: colors.gold,
    pointerEvents: 'none',
  },
});
