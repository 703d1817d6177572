import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { holdsEntries } from '@/domain/access/shownDays';
import { byMonth } from '@/domain/counts/trend';
import { quietMark } from '@/domain/history/dayMarks';
import { YEAR_MONTHS, yearEnding } from '@/domain/history/years';
import { monthOf, shiftMonth, type MonthKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { shortMonthName } from '@/wording/formats';
import { CountsCard } from './CountsCard';
import { HistoryScroll } from './HistoryScroll';
import { Key, Legend } from './Legend';
import { markSize } from './markScale';
import { PeriodCard } from './PeriodCard';
import { SignMark } from './SignMark';
import { SmallMonth } from './SmallMonth';
import { TrendPanel } from './TrendPanel';
import { UnlockNote } from './UnlockNote';
import { useReadYear } from './useReadAhead';
import { useShownDays, type ShownDays } from './useShownDays';
import { YearChooser } from './YearChooser';

interface Props {
  /** The last of the twelve months. */
  last: MonthKey;
  onLast: (month: MonthKey) => void;
  onOpen: (month: MonthKey) => void;
}

/** Twelve small months, in which the bad stretches stand out. */
function SmallMonths({ days, countable, complete, onOpen }: ShownDays & Pick<Props, 'onOpen'>): ReactElement {
  const counted = byMonth(countable);
  return (
    <Card style={styles.card}>
      <Row wrap gap="none" style={styles.months}>
        {[...byMonth(days)].map(([month, own], index) => (
          <SmallMonth
            key={index}
            month={month}
            days={own}
            countable={complete ? counted.get(month) : undefined}
            onOpen={onOpen}
          />
        ))}
      </Row>
      <Legend days={days}>
        <Key label="Symptom-free">
          <View style={styles.free} />
        </Key>
        {days.some((day) => quietMark(day) === 'trouble') && (
          <Key label="Other symptoms">
            <SignMark sign="trouble" size={markSize.sign} />
          </Key>
        )}
        {days.some(({ locked }) => locked > 0) && (
          <Key label="Locked">
            <View style={styles.locked} />
          </Key>
        )}
      </Legend>
    </Card>
  );
}

const withYear = (month: MonthKey): string => `${shortMonthName(month)}\u00a0${month.slice(0, 4)}`;

/** Twelve months: their trend, each of them in small, and their counts. */
export function YearView({ last, onLast, onOpen }: Props): ReactElement {
  const { today } = useCalendar();
  const [choosing, setChoosing] = useState(false);
  const range = yearEnding(last);
  const year = last.endsWith('-12') ? last.slice(0, 4) : undefined;
  const latest = last >= monthOf(today);
  const shown = useShownDays(range);
  const { days, countable, complete, failed, damaged } = shown;
  useReadYear(shiftMonth(last, -YEAR_MONTHS));
  return (
    <HistoryScroll>
      <PeriodCard
        unit="year"
        title={latest ? 'Last 12 months' : (year ?? `${withYear(range.from)} – ${withYear(last)}`)}
        atLast={latest}
        onStep={(steps) => onLast(shiftMonth(last, YEAR_MONTHS * steps))}
        onChoose={() => setChoosing(true)}
      >
        <TrendPanel days={complete ? countable : undefined} onOpen={onOpen} />
      </PeriodCard>
      <ReadProblems failed={failed} damaged={damaged} />
      <AfterPaint>
        <SmallMonths {...shown} onOpen={onOpen} />
        {days.some(({ locked }) => locked > 0) && <UnlockNote />}
        {complete && days.some(holdsEntries) && (
          <CountsCard period={{ ...shown, name: year ?? '12 months' }} />
        )}
      </AfterPaint>
      {choosing && (
        <YearChooser
          year={year}
          onClose={() => setChoosing(false)}
          onChoose={(chosen) => {
            setChoosing(false);
            onLast(`${chosen}-12`);
          }}
        />
      )}
    </HistoryScroll>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm },
  months: { alignItems: 'stretch' },
  free: { width: space.xs, height: space.xs, borderRadius: space.xs, backgroundColor: colors.outline },
  locked: { width: markSize.sign, height: markSize.sign, backgroundColor: colors.outline, opacity: 0.5 },
});
