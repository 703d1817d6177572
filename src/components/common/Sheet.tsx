import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { useSheetShowing } from '@/stores/logging/sheets';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { Button, IconButton } from './Button';
import { Overlay } from './Overlay';
import { useInsets } from './SafeArea';
import { ToastBar, UnsavedBar } from './StatusBars';

interface Props {
  title: string;
  onClose: () => void;
  /** For a sheet that stores each tap: "Done" closes it, in place of the cross. */
  done?: boolean;
  /** Pinned at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** At exactly 100% the library takes its position, 0, for none, and leaves the content off screen. */
const FULL_HEIGHT = ['99.99%'];

/** A bottom sheet that appears without sliding, and is on screen for as long as it is mounted. */
export function Sheet({ title, onClose, done, footer, children }: Props): ReactElement {
  const { bottom } = useInsets();
  useEffect(() => {
    useSheetShowing.setState(true);
    return () => useSheetShowing.setState(false);
  }, []);

  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.above}>
        <View style={styles.toasts}>
          <ToastBar />
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: bottom }]}>
        <Row style={styles.header}>
          <AppText variant="screenTitle" maxScale={1.4} style={styles.fill}>
            {title}
          </AppText>
          {done ? (
            <Button look="outline" label="Done" maxScale={1.4} style={styles.done} onPress={onClose} />
          ) : (
            <IconButton icon="close" label="Close" onPress={onClose} />
          )}
        </Row>
        <GestureHandlerRootView style={styles.fill}>
          <BottomSheet
            snapPoints={FULL_HEIGHT}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            // Room for over-dragging would hang below the sheet, where a browser scrolls to on focus.
            overDragResistanceFactor={0}
            animateOnMount={false}
            overrideReduceMotion={ReduceMotion.Always}
            handleComponent={null}
            backgroundComponent={null}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Column gap="lg" style={styles.content}>
                {children}
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
        <UnsavedBar />
        {footer !== undefined && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  done: { marginRight: space.md, marginVertical: space.xs, paddingHorizontal: space.lg },
  above: { flexGrow: 1, minHeight: size.button + space.lg + space.xs, pointerEvents: 'box-none' },
  // Out of the flow, so that a message never moves the sheet's controls.
  toasts: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexBasis: 660,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  content: { padding: space.lg, paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
