import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StorageTrouble } from '@/components/recovery/StorageTrouble';
import type { TabRoutes } from '@/constants/routes';
import { useDiary } from '@/stores/diary/diary';
import { useSettings } from '@/stores/diary/settings';
import { laterPart, laterScreen } from './later';
import { HomeScreen } from '../home/HomeScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const FirstLaunch = laterScreen('FirstLaunch');
const RestoreButton = laterPart('RestoreButton');
const LATER_TABS = (['History', 'Pressure', 'Insights', 'Settings'] as const).map((name) => ({
  name,
  component: laterScreen(name),
}));

export function Tabs(): ReactElement {
  const open = useDiary(({ status }) => status === 'open');
  const anyUnread = useDiary(({ reads }) => Object.values(reads).some(({ state }) => state === 'failed'));
  const isNew = useSettings(({ settings, damaged }) => !settings.firstLaunchAt && !damaged);

  // A diary that could not be read is never taken for a new one.
  if (!open || (isNew && anyUnread)) return <StorageTrouble restore={<RestoreButton unreadable />} />;
  if (isNew) return <FirstLaunch />;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      {LATER_TABS.map((screen) => (
        <Tab.Screen key={screen.name} {...screen} />
      ))}
    </Tab.Navigator>
  );
}
