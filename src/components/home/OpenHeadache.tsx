import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { openHeadaches, stopOutcome } from '@/domain/logging/episodes';
import { formatMoment } from '@/wording/formats';
import type { Episode } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useRecentRecords } from '@/hooks/useRecords';
import { now, useClock } from '@/stores/clock';
import { endHeadache } from '@/stores/logging/episodes';

/** Offers "It's over" for the latest headache without an end, in either mode. */
export function OpenHeadache(): ReactElement | null {
  const { today, conventions } = useCalendar();
  const { episodes } = useRecentRecords().records;
  const headache = useClock((clock) => openHeadaches(episodes, clock.now)[0]);
  const openEntry = useOpenEntry();
  if (!headache) return null;

  function end(record: Episode): void {
    const tappedAt = now();
    if (stopOutcome(record, tappedAt) === 'askForEnd')
      openEntry({ type: 'episode', record, at: record.startedAt });
    else endHeadache(record, tappedAt);
  }

  return (
    <Card style={styles.card}>
      <Row wrap spread>
        <Column gap="none" style={styles.words}>
          <AppText variant="cardTitle" color={colors.lavenderText}>
            Still hurting?
          </AppText>
          <AppText variant="small" muted digits>
            Since {formatMoment(headache.startedAt, today, conventions).replace('Today, ', '')}
          </AppText>
        </Column>
        <Button look="outline" label="It's over" onPress={() => end(headache)} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  words: { flexShrink: 1 },
  button: { borderColor: colors.lavender, paddingHorizontal: space.lg },
});
