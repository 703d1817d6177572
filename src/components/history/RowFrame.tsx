import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { iconSize, space } from '@/constants/layout';

interface Props {
  label: string;
  mark: ReactElement;
  onPress: () => void;
  children: ReactNode;
}

/** What every row of a day shares: a mark, its lines and a chevron. */
export function RowFrame({ label, mark, onPress, children }: Props): ReactElement {
  return (
    <Tap label={label} onPress={onPress} style={styles.row}>
      <View style={styles.mark}>{mark}</View>
      <View style={styles.lines}>{children}</View>
      <Icon name="chevron-forward" color={colors.outline} size="small" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  mark: { width: iconSize.small, alignItems: 'center' },
  lines: { flex: 1, minWidth: 0 },
});
