import type { LinkingOptions } from '@react-navigation/native';
import { STACK, TABS, type StackRoutes } from './screens';

const pathsOf = (table: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));

export const LINK_PATHS: LinkingOptions<StackRoutes> = {
  prefixes: ['vertigo-headache-diary://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK) },
  },
};
