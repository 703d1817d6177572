import type { LinkingOptions } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { onLink, takeLink } from '@/services/logging/incomingLinks';
import { closeOverlays } from '@/stores/overlays';
import { STACK, TABS, type StackRoutes } from './screens';

const SCHEME = 'vertigo-headache-diary://';

const pathsOf = (table: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [SCHEME],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK) },
  },
  getInitialURL: () => takeLink(),
  subscribe: (open) =>
    onLink((url) => {
      // Nothing may be left over the timer or Call.
      Keyboard.dismiss();
      closeOverlays();
      open(url);
    }),
};
