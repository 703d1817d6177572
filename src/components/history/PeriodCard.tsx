import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { radius, space } from '@/constants/layout';

interface Props {
  unit: 'day' | 'month' | 'year';
  title: string;
  onStep: (steps: 1 | -1) => void;
  /** Makes the title a button that jumps further. */
  onChoose?: () => void;
  children: ReactNode;
}

/** A card for a day, a month or a year, under a stepper to the one before and the one after. */
export function PeriodCard({ unit, title, onStep, onChoose, children }: Props): ReactElement {
  const heading = (
    <AppText variant="cardTitle" aria-live="polite" center maxScale={1.2} style={styles.title}>
      {title}
    </AppText>
  );
  return (
    <Card style={styles.card}>
      <Row gap="none">
        <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
        {onChoose ? (
          <Tap label={`${title}, choose a ${unit}`} onPress={onChoose} style={styles.middle}>
            {heading}
            <Icon name="chevron-down" size="small" />
          </Tap>
        ) : (
          <Row style={styles.middle}>{heading}</Row>
        )}
        <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onStep(1)} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm, paddingTop: space.xs },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.row,
  },
  title: { flexShrink: 1 },
});
