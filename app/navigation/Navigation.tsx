import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Contained, Task } from '@/components/common/Contained';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { SpellRehearsal } from '@/components/logging/spell/SpellRehearsal';
import { colors } from '@/constants/colors';
import { useStack } from '@/hooks/useScreen';
import { runClock } from '@/stores/clock';
import { runningSpell, useDiary } from '@/stores/diary/diary';
import { guardUnstored } from '@/stores/diary/typing';
import { closeSheet, useSheet } from '@/stores/logging/sheets';
import { watchSpell } from '@/stores/logging/spellWatch';
import { showToast } from '@/stores/toast';
import { crashScreen } from './crashScreen';
import { laterPart, loadLaterCode } from './later';
import { createNativeStackNavigator } from './navigators';
import { STACK, rowsOf, type StackRoutes } from './screens';
import { Tabs } from './Tabs';
import { useLinks } from './useLinks';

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

const IconLoader = laterPart((code) => code.IconLoader);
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
function RestOfLaunch(): ReactElement {
  const open = useDiary(({ status }) => status === 'open');
  return (
    <Contained quiet during="finishing the launch">
      <Task run={loadLaterCode} />
      <IconLoader />
      <Task run={runClock} />
      <Task run={guardUnstored} />
      <Task run={watchSpell} />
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
    // The navigator takes actions only once it has mounted, which is after this effect.
    if (runningSpell())
      void Promise.resolve().then(() => navigation.canGoBack() || navigation.navigate('Spell'));
  }, [navigation, open]);
  return null;
}

function Container({ children }: { children: ReactNode }): ReactElement {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }} {...useLinks()}>
      {children}
    </NavigationContainer>
  );
}

export function Navigation(): ReactElement {
  return (
    <Container>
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
    </Container>
  );
}
