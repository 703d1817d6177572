import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Contained, Task } from '@/components/common/Contained';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { SafeArea } from '@/components/common/SafeArea';
import { SwitcherCover } from '@/components/common/SwitcherCover';
import { TouchGuard } from '@/components/common/TouchGuard';
import { NeedsHttps } from '@/components/install/NeedsHttps';
import { needsHttps } from '@/services/install/offline';
import { followOtherTabs, useDiary } from '@/stores/diary/diary';
import { keepFailureLog } from '@/stores/recovery/failures';
import { useFontsReady } from './launch';
import { crashScreen } from './navigation/crashScreen';
import { Navigation } from './navigation/Navigation';

export function App(): ReactElement {
  const fontsReady = useFontsReady();
  const opening = useDiary(({ status }) => status === 'opening');

  return (
    <SafeArea>
      {Platform.OS !== 'web' && <StatusBar style="light" />}
      <TouchGuard>
        <ErrorBoundary during="showing the app" fallback={crashScreen}>
          {needsHttps ? <NeedsHttps /> : fontsReady && !opening && <Navigation />}
        </ErrorBoundary>
      </TouchGuard>
      <Contained quiet during="starting the app">
        <Task run={keepFailureLog} />
        <Task run={followOtherTabs} />
        <SwitcherCover />
      </Contained>
    </SafeArea>
  );
}
