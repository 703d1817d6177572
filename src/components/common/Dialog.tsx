import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { AppText } from './AppText';
import { Overlay, useIsInOverlay } from './Overlay';

interface Props {
  title: string;
  message?: string;
  /** Dismissing must always be the harmless answer. */
  onClose: () => void;
  /** Its answers add to it, so it hangs from the top, where that moves no control above. */
  grows?: boolean;
  /** Fields, then buttons. */
  children: ReactNode;
}

/** On screen for as long as it is mounted. */
export function Dialog({ title, message, onClose, grows, children }: Props): ReactElement {
  const inPlace = useIsInOverlay();
  return (
    <Overlay label={title} onClose={onClose}>
      <ScrollView
        style={[styles.dialog, grows && styles.atTop, inPlace && styles.inPlace]}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <AppText variant="screenTitle">{title}</AppText>
        {message !== undefined && <AppText muted>{message}</AppText>}
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexGrow: 0, margin: space.lg, borderRadius: radius.sheet, backgroundColor: colors.raised },
  atTop: { marginBottom: 'auto' },
  inPlace: { margin: 0, borderRadius: radius.row },
  content: { gap: space.md, padding: space.lg },
});
