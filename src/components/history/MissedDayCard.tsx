import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Choice } from '@/components/common/Choice';
import { DayRating } from '@/components/logging/daily/DayRating';
import { accents } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { MissedDay } from '@/domain/history/missedDays';
import { HEADACHE_LEVELS, type DailyLog } from '@/domain/records/records';
import { useIsLocked } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useDayAnswers } from '@/hooks/useDayAnswers';
import { loggedAttacks } from '@/wording/days';
import { formatDay } from '@/wording/formats';
import { HEADACHE_LEVEL_WORDS } from '@/wording/labels';

export function MissedDayCard({
  date,
  kinds,
  attacks,
  stored,
}: MissedDay & { stored?: DailyLog }): ReactElement {
  const { today, conventions } = useCalendar();
  const { log, answer } = useDayAnswers(date, stored);
  const title = formatDay(date, today, conventions, true);
  const rate = (answers: Partial<DailyLog>): void => answer((old) => ({ ...old, ...answers }));
  return (
    <Card title={title} aside={useIsLocked(date) ? 'Locked' : undefined} style={styles.card}>
      {attacks.length > 0 && (
        <AppText variant="small" muted>
          {loggedAttacks(attacks)}
        </AppText>
      )}
      {kinds.includes('vertigo') && (
        <DayRating kind="vertigo" subject={`${title}, dizziness`} log={log} onAnswer={rate} />
      )}
      {kinds.includes('headache') && (
        <>
          <AppText variant="label">Headache</AppText>
          {/* The screen explains this rating once, and not on each of fourteen days. */}
          <Choice
            subject={`${title}, headache`}
            options={HEADACHE_LEVELS}
            words={HEADACHE_LEVEL_WORDS}
            accent={accents.headache}
            value={log.headacheLevel}
            onChange={(headacheLevel) => rate({ headacheLevel })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
