import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/**
 * Stops drawing its children while their screen is covered, so that they cost a tap on another screen nothing. Only in
 * a browser: a phone's scroll view would lose its place.
 */
export function WhileInFront({ children }: { children: ReactNode }): ReactElement {
  return <Freeze freeze={!useIsFocused() && Platform.OS === 'web'}>{children}</Freeze>;
}
