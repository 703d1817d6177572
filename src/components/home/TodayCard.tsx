import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { DayRating } from '@/components/logging/daily/DayRating';
import { accents } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { Kind } from '@/domain/records/records';
import { dateOf } from '@/domain/time/timestamps';
import { useStack } from '@/hooks/useScreen';
import { now } from '@/stores/clock';
import { answerToday } from '@/stores/logging/dailyLog';
import { TODAY_WORDS } from '@/wording/logging';
import { useToday } from './useToday';

/** The mode's one-tap rating, and the way to the whole daily log. Nothing that is logged changes its height. */
export function TodayCard({ mode }: { mode: Kind }): ReactElement {
  const navigation = useStack();
  const { log } = useToday();
  return (
    <Card style={styles.card}>
      <Row spread wrap gap="none">
        <AppText variant="cardTitle" role="heading">
          {TODAY_WORDS[mode]}
        </AppText>
        <Tap
          label="Daily log"
          style={styles.more}
          onPress={() => navigation.navigate('DailyLog', { date: dateOf(now()) })}
        >
          <AppText variant="label" color={accents[mode].text}>
            Daily log
          </AppText>
          <Icon name="chevron-forward" color={accents[mode].text} size="small" />
        </Tap>
      </Row>
      <DayRating kind={mode} log={log} onAnswer={answerToday} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  more: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
