import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { colors } from '@/constants/colors';

/** Hides the diary, sheets and dialogs included, from iOS's app switcher. On Android a config plugin does this. */
export function SwitcherCover(): ReactElement | null {
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setCovered(state !== 'active'));
    return () => subscription.remove();
  }, []);
  return covered && Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <View testID="switcher-cover" style={styles.cover} />
    </FullWindowOverlay>
  ) : null;
}

const styles = StyleSheet.create({ cover: { position: 'absolute', inset: 0, backgroundColor: colors.page } });
