import { useEffect, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCurrentToasts } from '@/hooks/useCurrentToasts';
import { announce } from '@/services/device/screenReader';
import { useDiary } from '@/stores/diary/diary';
import { labelOf } from '@/stores/diary/labels';
import { retrySaving } from '@/stores/diary/saving';
import { useSettings } from '@/stores/diary/settings';
import { takeBack } from '@/stores/diary/undo';
import type { Toast } from '@/stores/toast';
import { UNSTORED_WORDS } from '@/wording/problems';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { Button } from './Button';
import { Icon } from './Icon';

const MAX_SCALE = 1.4;

/** Whatever could not be stored, and why, with Retry. It stays until it is stored. */
export function UnsavedBar(): ReactElement | null {
  const entries = useDiary(useShallow(({ unsaved }) => unsaved.filter(({ failed }) => failed)));
  const settingsFailed = useSettings(({ saveFailed }) => saveFailed);
  const all = [
    ...entries.map(({ about, failed }) => ({ label: labelOf(about), failed })),
    ...(settingsFailed ? [{ label: 'Settings', failed: settingsFailed }] : []),
  ];
  const what = `Not stored yet: ${[...new Set(all.map(({ label }) => label))].join('; ')}.`;
  const why = [...new Set(all.map(({ failed = 'unknown' }) => UNSTORED_WORDS[failed]))].join(' ');
  useAnnouncement(all.length > 0 ? `${what} ${why}` : undefined);
  if (all.length === 0) return null;
  return (
    <Row style={[styles.bar, styles.unsaved]}>
      <Icon name="warning-outline" color={colors.redText} />
      <Column gap="none" fill role="alert" style={styles.words}>
        <AppText variant="small" maxScale={MAX_SCALE} numberOfLines={2}>
          {what}
        </AppText>
        <AppText variant="small" maxScale={MAX_SCALE} color={colors.redText}>
          {why}
        </AppText>
      </Column>
      <Button look="quiet" label="Retry" maxScale={MAX_SCALE} onPress={() => void retrySaving()} />
    </Row>
  );
}

export function UndoButton({ toast }: { toast: Toast }): ReactElement {
  return (
    <Button
      look="quiet"
      label="Undo"
      spoken={`Undo: ${toast.text}, ${toast.undo?.subject}`}
      maxScale={MAX_SCALE}
      onPress={() => takeBack(toast)}
    />
  );
}

function ToastRow({ toast }: { toast: Toast }): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') announce(toast.text);
  }, [toast]);
  return (
    <Row style={styles.bar}>
      <Column gap="none" fill style={styles.words}>
        <AppText variant="cardTitle" maxScale={MAX_SCALE} digits>
          {toast.text}
        </AppText>
        {toast.undo && (
          <AppText variant="caption" muted maxScale={MAX_SCALE} numberOfLines={1}>
            {toast.undo.subject}
          </AppText>
        )}
      </Column>
      {toast.undo && <UndoButton toast={toast} />}
    </Row>
  );
}

/** A new message goes on top, so an Undo that is already there stays where it is. */
export function ToastBar(): ReactElement {
  const toasts = useCurrentToasts();
  return (
    <View aria-live="polite" style={styles.toasts}>
      {toasts.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled">
          {toasts.map((toast) => (
            <ToastRow key={toast.id} toast={toast} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.button,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  // Two and a half rows, so that it shows when there are more.
  toasts: { maxHeight: 2.5 * (size.button + space.sm), flexShrink: 1 },
  unsaved: { borderColor: colors.red },
  words: { paddingVertical: space.xs },
});
