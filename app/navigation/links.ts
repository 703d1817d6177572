import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { launchShortcut, onShortcut } from '@/services/logging/shortcuts';
import { STACK, TABS, type StackRoutes } from './screens';

const SCHEME = 'vertigo-headache-diary://';

/** Android can mount the app again in the same process, where the launch shortcut must not log a second time. */
let unhandledShortcut: string | undefined;

export const noteLaunchShortcut = (): void => void (unhandledShortcut = launchShortcut());

const pathsOf = (table: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [SCHEME],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK) },
  },
  getInitialURL() {
    const shortcut = unhandledShortcut;
    unhandledShortcut = undefined;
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
