import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/common/Box';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { holdsEntries } from '@/domain/access/shownDays';
import { monthsIn, shiftMonth, type MonthKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { CountsCard } from './CountsCard';
import { HistoryScroll } from './HistoryScroll';
import { Key, Legend } from './Legend';
import { markSize } from './markScale';
import { PeriodCard } from './PeriodCard';
import { SmallMonth } from './SmallMonth';
import { UnlockNote } from './UnlockNote';
import { useShownDays } from './useShownDays';
import { YearChooser } from './YearChooser';

interface Props {
  /** Any month of the year to show. */
  month: MonthKey;
  onMonth: (month: MonthKey) => void;
  onOpen: (month: MonthKey) => void;
}

/** Twelve small months, in which the bad stretches stand out. */
export function YearView({ month, onMonth, onOpen }: Props): ReactElement {
  const { today } = useCalendar();
  const [choosing, setChoosing] = useState(false);
  const year = month.slice(0, 4);
  const range = { from: `${year}-01-01`, to: `${year}-12-31` };
  const { days, countable, complete, failed, damaged } = useShownDays(range);
  const anyLocked = days.some(({ locked }) => locked > 0);
  return (
    <HistoryScroll>
      <PeriodCard
        unit="year"
        title={year}
        onStep={(steps) => onMonth(shiftMonth(month, 12 * steps))}
        onChoose={() => setChoosing(true)}
      >
        <Row wrap gap="none" style={styles.months}>
          {monthsIn(range).map((each, index) => (
            <SmallMonth
              key={index}
              month={each}
              days={days.filter(({ date }) => date.startsWith(each))}
              countable={complete ? countable.filter(({ date }) => date.startsWith(each)) : undefined}
              onOpen={onOpen}
            />
          ))}
        </Row>
        <Legend>
          <Key label="Symptom-free">
            <View style={styles.free} />
          </Key>
          {anyLocked && (
            <Key label="Locked">
              <View style={styles.locked} />
            </Key>
          )}
        </Legend>
      </PeriodCard>
      <ReadProblems failed={failed} damaged={damaged} />
      {anyLocked && <UnlockNote />}
      {complete && days.some(holdsEntries) && <CountsCard period={year} days={countable} today={today} />}
      {choosing && (
        <YearChooser
          year={year}
          onClose={() => setChoosing(false)}
          onChoose={(chosen) => {
            setChoosing(false);
            onMonth(chosen + month.slice(4));
          }}
        />
      )}
    </HistoryScroll>
  );
}

const styles = StyleSheet.create({
  months: { alignItems: 'stretch' },
  free: { width: space.xs, height: space.xs, borderRadius: space.xs, backgroundColor: colors.outline },
  locked: { width: markSize.sign, height: markSize.sign, backgroundColor: colors.outline, opacity: 0.5 },
});
