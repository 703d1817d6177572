import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { size } from '@/constants/layout';
import { TouchShield } from './TouchGuard';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Darkens the screen and holds the focus. Escape, Android's Back and a tap outside all close it. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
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
        {children}
      </KeyboardAvoidingView>
      <TouchShield />
    </Modal>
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
