import type { ReactElement } from 'react';
import { StorageTrouble } from '@/components/recovery/StorageTrouble';
import { usePainted } from '@/hooks/usePainted';
import { useDiary } from '@/stores/diary/diary';
import { useSettings } from '@/stores/diary/settings';
import { laterPart, laterScreen } from './later';
import { createBottomTabNavigator } from './navigators';
import { TABS, rowsOf, type TabRoutes } from './screens';
import { TabBar, type TabBarProps } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const FirstLaunch = laterScreen((code) => code.FirstLaunch);
const RestoreButton = laterPart((code) => code.RestoreButton);

/** Logging needs no tab, so the bar follows the first paint. */
function LateTabBar(props: TabBarProps): ReactElement | null {
  return usePainted(true, false) ? <TabBar {...props} /> : null;
}

export function Tabs(): ReactElement {
  const open = useDiary(({ status }) => status === 'open');
  const anyUnread = useDiary(({ reads }) => Object.values(reads).some(({ state }) => state === 'failed'));
  const isNew = useSettings(({ settings, damaged }) => !settings.firstLaunchAt && !damaged);

  // A diary that could not be read is never taken for a new one.
  if (!open || (isNew && anyUnread)) return <StorageTrouble restore={<RestoreButton unreadable />} />;
  if (isNew) return <FirstLaunch />;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <LateTabBar {...props} />}>
      {rowsOf(TABS).map(([name, { component }]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
