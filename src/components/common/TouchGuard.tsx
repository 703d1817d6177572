import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_PX, isNear, type Contact } from '@/domain/logging/taps';
import { beginTouch, endTouch, forgetTouch, useLastTouch } from '@/services/device/touches';

const contactOf = ({ nativeEvent }: GestureResponderEvent): Contact => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  at: nativeEvent.timestamp,
});

const takeIfStray = (event: GestureResponderEvent): boolean =>
  !beginTouch(contactOf(event), event.nativeEvent.target);

/** Android cancels a touch that becomes a scroll, and iOS lets it run on. */
function forgetIfDragged(event: GestureResponderEvent): void {
  const { touch } = useLastTouch.getState();
  if (touch && !isNear(touch.down, contactOf(event))) forgetTouch();
}

/**
 * Makes a double tap one tap. It is offered every touch before any control is, also those in a Modal, and keeps the
 * stray ones for itself.
 */
export function TouchGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      testID="touch-guard"
      style={styles.fill}
      onStartShouldSetResponderCapture={takeIfStray}
      onTouchMove={forgetIfDragged}
      onTouchEnd={(event) => endTouch(contactOf(event))}
      onTouchCancel={forgetTouch}
    >
      {children}
      <TouchShield />
    </View>
  );
}

/**
 * Text fields and pickers take a touch without asking JavaScript, so the place of the last tap is covered for a moment.
 * A Modal is drawn above the guard's shield, and needs its own.
 */
export function TouchShield(): ReactElement | null {
  const lift = useLastTouch(({ touch }) => (touch?.repeats ? undefined : touch?.up));
  const [lapsed, setLapsed] = useState<Contact>();
  useEffect(() => {
    if (!lift) return;
    const timer = setTimeout(() => setLapsed(lift), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [lift]);
  if (!lift || lift === lapsed) return null;
  const place = { left: lift.x - DOUBLE_TAP_PX, top: lift.y - DOUBLE_TAP_PX };
  return <View testID="touch-shield" collapsable={false} style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: { position: 'absolute', width: 2 * DOUBLE_TAP_PX, height: 2 * DOUBLE_TAP_PX },
});
