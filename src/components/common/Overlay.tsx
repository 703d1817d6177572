import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that draws a Modal.
import { KeyboardAvoidingView, Modal, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors } from '@/constants/colors';
import { size } from '@/constants/layout';
import { addOverlay, useIsDrawn } from '@/stores/overlays';
import { useInsets } from './SafeArea';
import { TouchShield } from './TouchGuard';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const InOverlay = createContext(false);

export const useIsInOverlay = (): boolean => use(InOverlay);

/** A covered screen's overlay steps aside, since a Modal would stay on top of the screen that covers it. */
function useTurn(onClose: () => void): boolean {
  const id = useId();
  const inFront = useIsFocused();
  const close = useEffectEvent(onClose);
  useLayoutEffect(() => (inFront ? addOverlay({ id, close: () => close() }) : undefined), [id, inFront]);
  return useIsDrawn(id);
}

function OverScreen({ label, onClose, children }: Props): ReactElement | null {
  const { top } = useInsets();
  if (!useTurn(onClose)) return null;

  function dismiss(event: GestureResponderEvent): void {
    // A browser follows a touch with a click, which would land on what the scrim was covering.
    event.preventDefault();
    onClose();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={dismiss} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.column, { paddingTop: top }]}
        onAccessibilityEscape={onClose}
      >
        <InOverlay value>{children}</InOverlay>
      </KeyboardAvoidingView>
      <TouchShield />
    </Modal>
  );
}

/**
 * Darkens the screen and holds the focus. Escape, Android's Back and a tap outside all close it.
 *
 * Two Modals at once can freeze iOS, so there never are two: one that is opened from inside another is drawn in
 * place, and of two side by side the older waits until the newer has closed.
 */
export function Overlay(props: Props): ReactElement {
  return useIsInOverlay() ? (
    <View role="group" aria-label={props.label}>
      {props.children}
    </View>
  ) : (
    <OverScreen {...props} />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
