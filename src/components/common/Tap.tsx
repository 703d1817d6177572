import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { size } from '@/constants/layout';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: named, thumb-sized, and dimmer while pressed. */
export function Tap({ label, selected, disabled, style, ...rest }: TapProps): ReactElement {
  // A browser allows `aria-selected` only in lists and tabs, and phones have no `aria-pressed`.
  const state = Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...state}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
