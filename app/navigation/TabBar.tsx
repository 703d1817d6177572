import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Contained } from '@/components/common/Contained';
import { Icon, type IconName } from '@/components/common/Icon';
import { useInsets } from '@/components/common/SafeArea';
import { Tap } from '@/components/common/Tap';
import { WhileInFront } from '@/components/common/WhileInFront';
import { SpellBar } from '@/components/logging/spell/SpellBar';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { TabRoutes } from './screens';

const ICONS = {
  Home: 'home',
  History: 'calendar',
  Pressure: 'speedometer',
  Insights: 'bar-chart',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, IconName>;

export interface TabBarProps extends Pick<BottomTabBarProps, 'state'> {
  navigation: { navigate(name: string): void };
}

export function TabBar({ state, navigation }: TabBarProps): ReactElement {
  const insets = useInsets();
  return (
    <View role="navigation">
      <Contained quiet during="showing the spell bar">
        <WhileInFront>
          <SpellBar />
        </WhileInFront>
      </Contained>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name }, index) => {
          const icon = ICONS[name as keyof TabRoutes];
          const focused = index === state.index;
          return (
            <Tap
              key={key}
              role="tab"
              label={name}
              aria-selected={focused}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? colors.gold : colors.secondary}
                size="large"
              />
              <AppText
                variant={focused ? 'captionStrong' : 'caption'}
                color={focused ? colors.goldText : colors.secondary}
                maxScale={1.2}
                numberOfLines={1}
              >
                {name}
              </AppText>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
