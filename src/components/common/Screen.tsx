import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/layout';
import { useStack } from '@/hooks/useScreen';
import { useSheetShowing } from '@/stores/logging/sheets';
import { AfterPaint } from './AfterPaint';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { IconButton } from './Button';
import { useInsets } from './SafeArea';
import { ToastBar, UnsavedBar } from './StatusBars';

interface Props {
  title?: string;
  /** A tab has a large title and no Back. */
  tab?: boolean;
  /** Beside the title. */
  action?: ReactNode;
  /** Pinned at the bottom, clear of the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Lets a keyboard scroll a region that may hold no control. */
export const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

function Messages(): ReactElement | null {
  const focused = useIsFocused();
  const covered = useSheetShowing() || !focused;
  return covered ? null : (
    <>
      <ToastBar />
      <UnsavedBar />
    </>
  );
}

/** Every screen's frame. The status bars sit between the content and the footer, so they never cover a control. */
export function Screen({
  title,
  tab,
  action,
  footer,
  scroll = true,
  scrollRef,
  children,
}: Props): ReactElement {
  const navigation = useStack();
  const insets = useInsets();
  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <Row gap="xs" style={[styles.header, tab && styles.tabHeader]}>
            {!tab && <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />}
            <AppText variant={tab ? 'tabTitle' : 'screenTitle'} maxScale={1.4} style={styles.fill}>
              {title}
            </AppText>
            {action}
          </Row>
        )}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, title === undefined && styles.untitled]}
              {...KEYBOARD_SCROLLABLE}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        <AfterPaint>
          <Messages />
        </AfterPaint>
        {footer !== undefined && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { minHeight: size.target + space.sm, paddingHorizontal: space.xs },
  tabHeader: { paddingLeft: space.lg, paddingTop: space.sm },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  untitled: { paddingTop: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
