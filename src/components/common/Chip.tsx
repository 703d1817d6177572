import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, gold, type Accent } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children'> {
  /** The accessible name, when the label alone does not name the subject. */
  spoken?: string;
  icon?: IconName;
  accent?: Accent;
  /** Square corners, and a share of its row. */
  boxed?: boolean;
}

/** When chosen it has a thicker edge as well as a colour. */
export function Chip({
  label,
  spoken,
  selected,
  icon,
  accent = gold,
  boxed,
  style,
  ...rest
}: Props): ReactElement {
  const chosen = {
    borderColor: accent.fill,
    backgroundColor: accent.tint,
    boxShadow: `inset 0 0 0 1.5px ${accent.fill}`,
  };
  const ink = selected ? accent.text : colors.text;
  return (
    <Tap
      label={spoken ?? label}
      selected={selected}
      style={[styles.chip, boxed && styles.boxed, selected && chosen, style]}
      {...rest}
    >
      {icon && <Icon name={icon} color={selected ? ink : accent.fill} size="small" />}
      <AppText variant={boxed ? 'label' : 'small'} color={ink} center style={styles.label}>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  boxed: { flexGrow: 1, borderRadius: radius.row, paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
});
