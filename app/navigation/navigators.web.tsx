// The same routers, without the headers and animations that the app never shows. In a browser those are all JavaScript,
// and a fifth of the launch.
import {
  StackRouter,
  TabRouter,
  createNavigatorFactory,
  useNavigationBuilder,
  type NavigationState,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabBarProps } from './TabBar';

interface ScenesProps {
  state: NavigationState;
  descriptors: Record<string, { render(): ReactNode }>;
}

/** A screen is mounted when it is first shown, and then keeps its state while it is covered. */
function Scenes({ state, descriptors }: ScenesProps): ReactNode {
  const keys = state.routes.map(({ key }) => key);
  const shown = keys[state.index];
  const [opened, setOpened] = useState([shown]);
  if (!opened.includes(shown)) setOpened(keys.filter((key) => key === shown || opened.includes(key)));
  return keys
    .filter((key) => opened.includes(key))
    .map((key) => (
      <View key={key} style={key === shown ? styles.shown : styles.covered}>
        {descriptors[key]?.render()}
      </View>
    ));
}

function Stack(props: { children: ReactNode }): ReactElement {
  const { NavigationContent, state, descriptors } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Scenes state={state} descriptors={descriptors} />
    </NavigationContent>
  );
}

function Tabs({
  tabBar,
  ...props
}: {
  children: ReactNode;
  tabBar(props: TabBarProps): ReactNode;
}): ReactElement {
  const { NavigationContent, state, descriptors, navigation } = useNavigationBuilder(TabRouter, props);
  return (
    <NavigationContent>
      <Scenes state={state} descriptors={descriptors} />
      {tabBar({ state, navigation })}
    </NavigationContent>
  );
}

export const createNativeStackNavigator = (): unknown => createNavigatorFactory(Stack)();

export const createBottomTabNavigator = (): unknown => createNavigatorFactory(Tabs)();

const styles = StyleSheet.create({ shown: { flex: 1 }, covered: { display: 'none' } });
