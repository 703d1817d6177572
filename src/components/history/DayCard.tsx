import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { ShownDay } from '@/domain/access/shownDays';
import { entryCount } from '@/domain/counts/days';
import { entriesOf, type UnknownStarts } from '@/domain/history/entries';
import { useCalendar } from '@/hooks/useCalendar';
import { useStack } from '@/hooks/useScreen';
import { lockedWords, spokenDate } from '@/wording/days';
import { formatDay } from '@/wording/formats';
import { DailyLogRow } from './DailyLogRow';
import { EntryList } from './EntryList';

interface Props {
  day: ShownDay;
  /** It is a search's result, so that nothing that may have matched is cut off or folded. */
  whole?: boolean;
  /** For a list that may leave a dose's attack out. */
  unknown?: UnknownStarts;
}

/** A day in a list, with its newest entry first. Its heading opens the day. */
export const DayCard = memo(function DayCard({ day, whole, unknown }: Props): ReactElement {
  const navigation = useStack();
  const { today, conventions } = useCalendar();
  const { date, locked, log } = day;
  const hasRows = entryCount(day) > 0;
  return (
    <Card style={[styles.card, hasRows && styles.withRows]}>
      <Tap
        label={`Open ${spokenDate(date, conventions)}${locked > 0 ? `, ${lockedWords(locked)}` : ''}`}
        onPress={() => navigation.navigate('Day', { date })}
        style={hasRows && styles.heading}
      >
        <Row spread wrap gap="xs">
          <AppText variant="cardTitle" muted={!hasRows}>
            {formatDay(date, today, conventions)}
          </AppText>
          {locked > 0 && (
            <Row gap="xs" style={styles.shrink}>
              <Icon name="lock-closed" color={colors.outline} size="small" />
              <AppText variant="small" muted style={styles.shrink}>
                {lockedWords(locked)}
              </AppText>
            </Row>
          )}
        </Row>
      </Tap>
      <EntryList
        entries={entriesOf(day, unknown).reverse()}
        date={date}
        whole={whole}
        opened={whole}
        nested
      />
      {log && <DailyLogRow log={log} shows={whole ? 'notable' : 'fewLines'} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  withRows: { paddingBottom: space.xs },
  heading: { marginBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  shrink: { flexShrink: 1 },
});
