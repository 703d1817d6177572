import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { SwitcherCover } from '@/components/launch/SwitcherCover';
import { colors } from '@/constants/colors';
import { followOtherTabs, useDiary } from '@/stores/diary';
import { crashScreen } from './crashScreen';
import { useFontsReady } from './launch';
import { Navigation } from './Navigation';

export function App(): ReactElement {
  const fontsReady = useFontsReady();
  const opening = useDiary(({ status }) => status === 'opening');
  useEffect(followOtherTabs, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.page}>
      <StatusBar style="light" />
      <ErrorBoundary fallback={crashScreen}>{fontsReady && !opening && <Navigation />}</ErrorBoundary>
      <SwitcherCover />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });
