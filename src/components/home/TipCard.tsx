import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { WebLink } from '@/components/common/WebLink';
import { space } from '@/constants/layout';
import { tipFor } from '@/data/bundled/dailyTip';
import { dateOf } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useSetting } from '@/hooks/useSetting';

export function TipCard(): ReactElement | null {
  const { today } = useCalendar();
  const tip = tipFor(useSetting('mode'), today, dateOf(useSetting('firstLaunchAt') ?? today));
  if (!tip) return null;
  return (
    <Card title="Today’s tip" style={styles.card}>
      <AppText>{tip.text}</AppText>
      <Row spread wrap gap="xs">
        <AppText variant="small" muted>
          Source: {tip.sourceName}
        </AppText>
        <WebLink label="Read more" url={tip.sourceUrl} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, paddingBottom: space.xs } });
