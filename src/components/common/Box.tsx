import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/layout';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const gapStyle = (gap: NonNullable<Props['gap']>): { gap: number } | undefined =>
  gap === 'none' ? undefined : { gap: space[gap] };

export function Column({ gap = 'md', fill, style, ...rest }: Props): ReactElement {
  return <View style={[gapStyle(gap), fill && styles.fill, style]} {...rest} />;
}

export function Row({
  gap = 'sm',
  fill,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.row,
        gapStyle(gap),
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
