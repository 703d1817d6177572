import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { useDiary } from '@/stores/diary';
import { retrySaving } from '@/stores/saving';
import { useSettings } from '@/stores/settings';
import { hideToasts, useToast } from '@/stores/toast';
import { AppText } from './AppText';
import { Row } from './Box';
import { Button } from './Button';
import { Icon } from './Icon';

const MAX_SCALE = 1.4;

/** Whatever could not be stored, with Retry. It stays until it is stored. */
export function UnsavedBar(): ReactElement | null {
  const labels = useDiary(
    useShallow(({ unsaved }) => unsaved.filter(({ failed }) => failed).map(({ label }) => label)),
  );
  const settingsFailed = useSettings(({ saveFailed }) => saveFailed);
  const all = [...new Set(labels), ...(settingsFailed ? ['Settings'] : [])];
  if (all.length === 0) return null;
  return (
    <Row style={[styles.bar, styles.unsaved]}>
      <Icon name="warning-outline" color={colors.redText} />
      <AppText variant="small" role="alert" maxScale={MAX_SCALE} numberOfLines={4} style={styles.text}>
        Not stored yet: {all.join('; ')}. Is storage full?
      </AppText>
      <Button look="quiet" label="Retry" maxScale={MAX_SCALE} onPress={() => void retrySaving()} />
    </Row>
  );
}

export function ToastBar(): ReactElement {
  const toast = useToast((state) => state.toast);
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);
  const undo = (): void => {
    hideToasts();
    toast?.undo?.();
  };
  return (
    <View aria-live="polite" style={styles.passThrough}>
      {toast && (
        <Row style={[styles.bar, styles.passThrough]}>
          <AppText variant="cardTitle" maxScale={MAX_SCALE} digits style={styles.text}>
            {toast.text}
          </AppText>
          {toast.undo && <Button look="quiet" label="Undo" maxScale={MAX_SCALE} onPress={undo} />}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.button,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  passThrough: { pointerEvents: 'box-none' },
  unsaved: { borderColor: colors.red },
  text: { flex: 1, paddingVertical: space.sm },
});
