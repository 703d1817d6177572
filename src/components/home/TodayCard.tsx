import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Scale } from '@/components/common/Choice';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { HeadacheRating } from '@/components/logging/daily/HeadacheRating';
import { accents } from '@/constants/colors';
import { useStack } from '@/hooks/useScreen';
import { describeDailyLog } from '@/wording/dailyLog';
import { space } from '@/constants/layout';
import { formatDate } from '@/wording/formats';
import type { Kind } from '@/domain/records/records';
import { dateOf } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useToday } from './useToday';
import { hapticTick } from '@/services/device/haptics';
import { now } from '@/stores/clock';
import { answerToday } from '@/stores/logging/dailyLog';

/** The current mode's one-tap rating, a summary of today's other answers, and the way to the whole daily log. */
export function TodayCard({ mode }: { mode: Kind }): ReactElement {
  const navigation = useStack();
  const { today, conventions } = useCalendar();
  const { log, entries } = useToday();
  const vertigo = mode === 'vertigo';
  const others = log
    ? describeDailyLog({ ...log, [vertigo ? 'dizziness' : 'headacheLevel']: undefined })
    : [];
  const wasDizzy =
    Boolean(log?.dizziness) ||
    entries.some(({ type, record }) => type === 'episode' && record.kind === 'vertigo');
  const clear = log?.dizziness === 0;

  function toggleClear(): void {
    hapticTick();
    void answerToday({ dizziness: clear ? undefined : 0 });
  }

  return (
    <Card
      title={vertigo ? 'How is today?' : 'Headache today'}
      aside={formatDate(today, conventions, { weekday: true })}
      style={styles.card}
    >
      {vertigo ? (
        <Scale
          title="Dizziness"
          value={log?.dizziness}
          onChange={(dizziness) => void answerToday({ dizziness })}
        />
      ) : (
        <HeadacheRating
          value={log?.headacheLevel}
          onChange={(headacheLevel) => void answerToday({ headacheLevel })}
        />
      )}
      {others.length > 0 && (
        <AppText variant="small" muted numberOfLines={2}>
          {others.join(' · ')}
        </AppText>
      )}
      <Row wrap gap="xs">
        {vertigo && !wasDizzy && <Chip label="No dizziness today" selected={clear} onPress={toggleClear} />}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.md },
  more: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
