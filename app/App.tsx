import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Contained, Task } from '@/components/common/Contained';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { SwitcherCover } from '@/components/common/SwitcherCover';
import { TouchGuard } from '@/components/common/TouchGuard';
import { NeedsHttps } from '@/components/install/NeedsHttps';
import { colors } from '@/constants/colors';
import { needsHttps } from '@/services/install/offline';
import { followOtherTabs, useDiary } from '@/stores/diary/diary';
import { guardUnstored } from '@/stores/diary/typing';
import { watchSpell } from '@/stores/logging/spellWatch';
import { keepFailureLog } from '@/stores/recovery/failures';
import { useFontsReady } from './launch';
import { crashScreen } from './navigation/crashScreen';
import { Navigation } from './navigation/Navigation';

export function App(): ReactElement {
  const fontsReady = useFontsReady();
  const opening = useDiary(({ status }) => status === 'opening');

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.page}>
      {Platform.OS !== 'web' && <StatusBar style="light" />}
      <TouchGuard>
        <ErrorBoundary during="showing the app" fallback={crashScreen}>
          {needsHttps ? <NeedsHttps /> : fontsReady && !opening && <Navigation />}
        </ErrorBoundary>
      </TouchGuard>
      <Contained quiet during="starting the app">
        <Task run={keepFailureLog} />
        <Task run={followOtherTabs} />
        <Task run={guardUnstored} />
        <Task run={watchSpell} />
        <SwitcherCover />
      </Contained>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });
