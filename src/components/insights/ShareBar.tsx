import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { Share } from '@/domain/counts/shares';
import { describeShare, type ShareUnit } from '@/wording/summaries';

interface Props {
  label: string;
  share: Share;
  color: string;
  unit?: ShareUnit;
  /** Under the bar. */
  remark?: string;
}

export function Bar({ share, color }: Pick<Props, 'share' | 'color'>): ReactElement {
  return (
    <View style={styles.track}>
      <View
        style={[styles.bar, { backgroundColor: color, width: `${(100 * share.count) / (share.of || 1)}%` }]}
      />
    </View>
  );
}

/** A bar with both of its numbers. A screen reader gets it as one line. */
export function ShareBar({ label, share, color, unit = 'days', remark }: Props): ReactElement {
  const numbers = describeShare(share, unit);
  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={[`${label}: ${numbers}`, remark].filter(Boolean).join('. ')}
    >
      <Row wrap spread gap="xs">
        <AppText variant="small">{label}</AppText>
        <AppText variant={share.of > 0 ? 'label' : 'small'} muted={share.of === 0} digits>
          {numbers}
        </AppText>
      </Row>
      <Bar share={share} color={color} />
      {remark !== undefined && (
        <AppText variant="caption" muted>
          {remark}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: space.xs, backgroundColor: colors.divider },
  bar: { height: space.sm, borderRadius: space.xs },
});
