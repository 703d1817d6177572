import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';

export type Insets = Record<'top' | 'bottom', DimensionValue>;

/** The padding that keeps content `gap` away from the status bar and from the home bar. */
export function useInsets(gap = 0): Insets {
  const { top, bottom } = useSafeAreaInsets();
  return { top: top + gap, bottom: bottom + gap };
}

export function SafeArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.page}>
      {children}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });
