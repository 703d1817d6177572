import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { colors } from '@/constants/colors';
import type { FactorSummary } from '@/domain/counts/factors';
import type { Share } from '@/domain/counts/shares';
import { useTextScale } from '@/services/device/textScale';
import { factorWords } from '@/wording/insights';
import { describeShare, shortShare } from '@/wording/summaries';
import { Bar } from './ShareBar';

/** From this size of text on, a name takes a line of its own above its pair. */
const STACKED_FROM = 1.3;

function PairRow({ name, children }: { name: string; children: ReactElement[] }): ReactElement {
  const stacked = useTextScale() >= STACKED_FROM;
  return (
    <Row wrap gap="sm">
      <AppText variant="small" style={stacked ? styles.ownLine : styles.name}>
        {name}
      </AppText>
      {children}
    </Row>
  );
}

export function PairHeader(): ReactElement {
  return (
    <PairRow name="">
      {['With', 'Without'].map((title) => (
        <AppText key={title} variant="captionStrong" muted style={styles.side}>
          {title}
        </AppText>
      ))}
    </PairRow>
  );
}

function Side({ label, share, color }: { label: string; share: Share; color: string }): ReactElement {
  return (
    <Column
      gap="none"
      accessible
      role="img"
      aria-label={`${label}: ${describeShare(share, 'days')}`}
      style={styles.side}
    >
      <AppText variant="captionStrong" muted={share.of === 0} digits>
        {shortShare(share)}
      </AppText>
      <Bar share={share} color={color} />
    </Column>
  );
}

/** One factor on one row: the days with it, and the days without. */
export function FactorPair({ summary, color }: { summary: FactorSummary; color: string }): ReactElement {
  const { yes, no } = factorWords(summary.factor);
  return (
    <PairRow name={yes}>
      <Side label={yes} share={summary.present} color={color} />
      <Side label={no} share={summary.absent} color={colors.outline} />
    </PairRow>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1.4, minWidth: 0 },
  ownLine: { width: '100%' },
  side: { flex: 1, minWidth: 0 },
});
