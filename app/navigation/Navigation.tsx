import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Contained, Task } from '@/components/common/Contained';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { SpellRehearsal } from '@/components/logging/spell/SpellRehearsal';
import { colors } from '@/constants/colors';
import { UNDATED_PARTS } from '@/data/diary/parts';
import { isRunning } from '@/domain/logging/episodes';
import { runClock } from '@/stores/clock';
import { recordsIn, useDiary } from '@/stores/diary/diary';
import { loadIcons } from '@/stores/icons';
import { closeSheet, useSheet } from '@/stores/logging/sheets';
import { showToast } from '@/stores/toast';
import { crashScreen } from './crashScreen';
import { laterPart, loadLaterCode } from './later';
import { linking } from './links';
import { createNativeStackNavigator } from './navigators';
import { STACK, rowsOf, type StackRoutes } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.gold,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.divider,
  },
};

const SheetHost = laterPart((code) => code.SheetHost);
const Upkeep = laterPart((code) => code.Upkeep);

/** Closing it lets the next sheet start afresh. */
function dropSheet(): void {
  closeSheet();
  showToast('That could not be shown. Your records are not affected.');
}

function Sheets(): ReactElement | null {
  const sheet = useSheet((state) => state.sheet);
  if (!sheet) return null;
  return (
    <ErrorBoundary during="showing a sheet" fallback={() => <Task run={dropSheet} />}>
      <SheetHost sheet={sheet} />
    </ErrorBoundary>
  );
}

/** A module runs when it is first named, and the clock's costs a tenth of the launch, so these are named only here. */
function RestOfLaunch({ upkeep }: { upkeep: boolean }): ReactElement | null {
  // What a link has logged is stored first.
  const storing = useDiary(
    ({ status, unsaved }) => status === 'open' && unsaved.some(({ failed }) => !failed),
  );
  const [begun, setBegun] = useState(false);
  if (!begun && !storing) setBegun(true);
  if (!begun) return null;
  return (
    <Contained quiet during="finishing the launch">
      <Task run={loadLaterCode} />
      <Task run={loadIcons} />
      <Task run={runClock} />
      <AfterPaint>
        <SpellRehearsal />
      </AfterPaint>
      {upkeep && <Upkeep />}
    </Contained>
  );
}

export function Navigation(): ReactElement {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  const open = useDiary(({ status }) => status === 'open');
  const launched = useRef(false);

  useEffect(() => {
    if (!ready || !open || launched.current) return;
    launched.current = true;
    // A relaunch goes straight back to a running timer, unless a link asked for something else.
    if (
      !navigation.canGoBack() &&
      recordsIn(useDiary.getState().view, UNDATED_PARTS).episodes.some(isRunning)
    )
      navigation.navigate('Spell');
  }, [navigation, open, ready]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false }}
        screenLayout={({ children }) => (
          <ErrorBoundary during="showing a screen" fallback={crashScreen}>
            {children}
          </ErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {rowsOf(STACK).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <Sheets />
      <AfterPaint>
        <RestOfLaunch upkeep={ready && open} />
      </AfterPaint>
    </NavigationContainer>
  );
}
