import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { KindMark } from '@/components/common/KindMark';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { holdsEntries, type ShownDay } from '@/domain/access/shownDays';
import { countDays, type Day } from '@/domain/counts/days';
import { isThin } from '@/domain/counts/trend';
import { KINDS } from '@/domain/records/records';
import { monthOf, type MonthKey } from '@/domain/time/dates';
import { WEEK_DAYS } from '@/domain/time/weeks';
import { useCalendar } from '@/hooks/useCalendar';
import { formatMonth, shortMonthName } from '@/wording/formats';
import { affectedOfRecorded } from '@/wording/trend';
import { markSize } from './markScale';
import { DAY_SIDE, monthPaths } from './yearShapes';

const MOST_WEEKS = 6;

interface Props {
  month: MonthKey;
  days: readonly ShownDay[];
  /** The same days with their locked entries, or undefined while some may be missing. */
  countable?: readonly Day[];
  onOpen: (month: MonthKey) => void;
}

export function SmallMonth({ month, days, countable, onOpen }: Props): ReactElement {
  const { today, conventions } = useCalendar();
  const counts = countable && days.some(holdsEntries) ? countDays(countable, today) : undefined;
  const recorded = KINDS.filter((kind) => counts?.[kind].recorded);
  const summary = counts
    ? recorded.map((kind) => affectedOfRecorded(counts[kind], kind)).join(', ') || 'symptoms not rated'
    : countable
      ? 'nothing recorded'
      : 'not read yet';
  const current = month === monthOf(today);
  return (
    <Tap
      label={`${formatMonth(month)}, ${summary}`}
      onPress={() => onOpen(month)}
      style={[styles.month, current && styles.current]}
    >
      <AppText variant="label" color={current ? colors.goldText : colors.text} maxScale={1.4}>
        {shortMonthName(month)}
      </AppText>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WEEK_DAYS * DAY_SIDE} ${MOST_WEEKS * DAY_SIDE}`}>
          {monthPaths(days, conventions.firstWeekday).map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </Svg>
      </View>
      <Row style={styles.counts}>
        {counts &&
          recorded.map((kind) => (
            <Row key={kind} gap="xs">
              <KindMark kind={kind} size={markSize.sign} />
              <AppText variant="caption" muted digits maxScale={1.2}>
                {counts[kind].affected}
                {isThin(month, counts[kind].recorded) && '?'}
              </AppText>
            </Row>
          ))}
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  month: {
    width: '33.33%',
    justifyContent: 'flex-start',
    padding: space.sm - 2,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.gold },
  drawing: { aspectRatio: WEEK_DAYS / MOST_WEEKS, marginTop: 2 },
  counts: { minHeight: space.lg },
});
