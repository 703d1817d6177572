import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { hapticTick } from '@/services/device/haptics';
import { AppText } from './AppText';
import { Column } from './Box';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'label' | 'children'> {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** In place of the chevron. */
  end?: ReactNode;
  danger?: boolean;
}

/** A small card that opens or does something. Its accessible name is its title. */
export function SettingsRow({ icon, title, subtitle, end, danger, ...rest }: Props): ReactElement {
  const hint = Platform.OS === 'web' ? undefined : subtitle;
  return (
    <Tap label={title} accessibilityHint={hint} style={styles.row} {...rest}>
      <Icon name={icon} color={danger ? colors.red : colors.gold} size="large" />
      <Column gap="none" fill>
        <AppText variant="cardTitle" color={danger ? colors.redText : undefined}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" muted>
            {subtitle}
          </AppText>
        )}
      </Column>
      {end ?? <Icon name="chevron-forward" color={colors.secondary} />}
    </Tap>
  );
}

/** A row with a switch that jumps, where the system's own slides. */
export function SwitchRow({
  value,
  onChange,
  ...rest
}: Omit<Props, 'end'> & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  const toggle = (): void => {
    hapticTick();
    onChange(!value);
  };
  // React Native for Web presses only buttons with the space bar.
  const keys = Platform.OS === 'web' && { onKeyUp: ({ key }: { key: string }) => key === ' ' && toggle() };
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return <SettingsRow role="switch" aria-checked={value} onPress={toggle} end={track} {...keys} {...rest} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <AppText variant="section">{title}</AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  track: {
    width: 48,
    padding: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.gold, backgroundColor: colors.goldTint },
  thumb: { width: 18, height: 18, borderRadius: radius.chip, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.gold },
});
