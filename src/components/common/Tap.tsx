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
import { allowRepeat, noteActivity } from '@/services/device/touches';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  selected?: boolean;
  /** For a stepper or a paging button: each tap of a quick run counts. */
  repeats?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: named, thumb-sized, and dimmer while pressed. */
export function Tap({ label, selected, disabled, repeats, onPress, style, ...rest }: TapProps): ReactElement {
  // A browser allows `aria-selected` only in lists and tabs, and phones have no `aria-pressed`.
  const state = Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
  function press(): void {
    noteActivity();
    if (repeats) allowRepeat();
    onPress?.();
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      // Without this VoiceOver acts out a touch, which could be taken for a stray one.
      onAccessibilityTap={disabled ? undefined : press}
      style={({ pressed }) => [
        styles.target,
        repeats && styles.whole,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...state}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  // A touch then has the same target on the icon as beside it.
  whole: { pointerEvents: 'box-only' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
