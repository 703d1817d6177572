import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

const INK = { main: colors.onGold, outline: colors.text, quiet: colors.goldText, danger: colors.redText };

interface Props extends Omit<TapProps, 'children'> {
  look?: keyof typeof INK;
  icon?: IconName;
  /** The accessible name, when the label alone does not name the subject. */
  spoken?: string;
  maxScale?: number;
}

export function Button({
  label,
  spoken,
  look = 'main',
  icon,
  maxScale,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Tap label={spoken ?? label} style={[styles.button, styles[look], style]} {...rest}>
      {icon && <Icon name={icon} color={INK[look]} />}
      <AppText
        variant={look === 'main' ? 'button' : 'cardTitle'}
        color={INK[look]}
        maxScale={maxScale}
        center
        style={styles.label}
      >
        {label}
      </AppText>
    </Tap>
  );
}

export function IconButton({
  icon,
  color = colors.text,
  ...rest
}: Omit<TapProps, 'children'> & { icon: IconName; color?: string }): ReactElement {
  return (
    <Tap style={styles.icon} {...rest}>
      <Icon name={icon} color={color} size="large" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.row,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  main: { minHeight: size.button, backgroundColor: colors.gold },
  outline: { borderWidth: 1, borderColor: colors.outline },
  quiet: {},
  danger: { borderWidth: 1, borderColor: colors.red },
  icon: { alignItems: 'center', borderRadius: radius.row },
});
