import { useId, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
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
  /** A second, quieter line. It is spoken after the name. */
  note?: string;
}

/** When chosen it has a thicker edge as well as a colour. */
export function Chip({
  label,
  spoken,
  selected,
  icon,
  accent = gold,
  boxed,
  note,
  style,
  ...rest
}: Props): ReactElement {
  const chosen = {
    borderColor: accent.fill,
    backgroundColor: accent.tint,
    boxShadow: `inset 0 0 0 1.5px ${accent.fill}`,
  };
  const ink = selected ? accent.text : colors.text;
  const noteId = useId();
  const described = Platform.OS === 'web' ? { 'aria-describedby': noteId } : { accessibilityHint: note };
  const words = (
    <AppText variant={boxed ? 'label' : 'small'} color={ink} center style={styles.label}>
      {label}
    </AppText>
  );
  return (
    <Tap
      label={spoken ?? label}
      selected={selected}
      style={[styles.chip, boxed && styles.boxed, selected && chosen, style]}
      {...(note !== undefined && described)}
      {...rest}
    >
      {icon && <Icon name={icon} color={selected ? ink : accent.fill} size="small" />}
      {note === undefined ? (
        words
      ) : (
        <View style={styles.label}>
          {words}
          <AppText id={noteId} variant="caption" muted center digits>
            {note}
          </AppText>
        </View>
      )}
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
