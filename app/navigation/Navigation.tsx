import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Contained, Task } from '@/components/common/Contained';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { SpellRehearsal } from '@/components/logging/spell/SpellRehearsal';
import { colors } from '@/constants/colors';
import { UNDATED_PARTS } from '@/data/diary/parts';
import { isRunning } from '@/domain/logging/episodes';
import { useStack } from '@/hooks/useScreen';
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

/** A module runs when it is first named, so these are named only here. */
function RestOfLaunch(): ReactElement | null {
  const open = useDiary(({ status }) => status === 'open');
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
      {open && <Upkeep />}
    </Contained>
  );
}

/** A relaunch goes straight back to a running timer, unless a link asked for something else. */
function ResumeSpell(): null {
  const navigation = useStack();
  const open = useDiary(({ status }) => status === 'open');
  const launched = useRef(false);
  useEffect(() => {
    if (!open || launched.current) return;
    launched.current = true;
    const running = recordsIn(useDiary.getState().view, UNDATED_PARTS).episodes.some(isRunning);
    // The navigator takes actions only once it has mounted, which is after this effect.
    if (running) void Promise.resolve().then(() => navigation.canGoBack() || navigation.navigate('Spell'));
  }, [navigation, open]);
  return null;
}

export function Navigation(): ReactElement {
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={{ enabled: false }}>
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
      <ResumeSpell />
      <Sheets />
      <AfterPaint>
        <RestOfLaunch />
      </AfterPaint>
    </NavigationContainer>
  );
}
