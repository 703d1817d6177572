// CSS knows the insets, so a browser need not lay out an empty page to measure them before the first screen.
import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import type { Insets } from './SafeArea';

const inset = (side: keyof Insets, gap: number): DimensionValue =>
  `calc(env(safe-area-inset-${side}) + ${gap}px)` as DimensionValue;

export const useInsets = (gap = 0): Insets => ({ top: inset('top', gap), bottom: inset('bottom', gap) });

export const SafeArea = ({ children }: { children: ReactNode }): ReactNode => children;
