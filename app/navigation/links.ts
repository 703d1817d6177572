import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { create } from 'zustand';
import type { StackRoutes } from '@/constants/routes';
import { launchShortcut, onShortcut } from '@/services/logging/shortcuts';

const SCHEME = 'vertigo-headache-diary://';

/** Android can mount the app again in the same process, where the launch shortcut must not log a second time. */
const useLaunchHandled = create<boolean>(() => false);

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [SCHEME],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          History: 'history',
          Pressure: 'pressure',
          Insights: 'insights',
          Settings: 'settings',
        },
      },
      LogDizzy: 'log/dizzy',
      LogHeadache: 'log/headache',
      Spell: 'spell',
      Episode: 'episode/:date/:id',
      NewEpisode: 'add/:kind/:date',
      Day: 'history/:date',
      DailyLog: 'daily/:date',
      Medications: 'medicines',
      LookBack: 'look-back',
      Reports: 'reports',
      Visit: 'visit',
      Paywall: 'paywall',
      Place: 'settings/place',
      About: 'settings/about',
    },
  },
  getInitialURL() {
    const shortcut = useLaunchHandled.getState() ? undefined : launchShortcut();
    useLaunchHandled.setState(true);
    return shortcut ? SCHEME + shortcut : Linking.getInitialURL();
  },
  subscribe(open) {
    const links = Linking.addEventListener('url', ({ url }) => open(url));
    const stopShortcuts = onShortcut((path) => open(SCHEME + path));
    return () => {
      links.remove();
      stopShortcuts();
    };
  },
};
