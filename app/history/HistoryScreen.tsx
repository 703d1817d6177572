import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { ListView } from '@/components/history/ListView';
import { MonthView } from '@/components/history/MonthView';
import { ReadAhead } from '@/components/history/ReadAhead';
import { YearView } from '@/components/history/YearView';
import { space } from '@/constants/layout';
import { EVERY_ENTRY } from '@/domain/history/entrySearch';
import { lastMonthShowing } from '@/domain/history/years';
import { monthOf, type MonthKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';

const VIEWS = [
  { value: 'calendar', label: 'Calendar' },
  { value: 'year', label: 'Year' },
  { value: 'list', label: 'List' },
] as const;

/** The tab stays mounted under other screens, so coming back finds the same view, month, search and place. */
export function HistoryScreen(): ReactElement {
  const { today } = useCalendar();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('calendar');
  // Until another month is chosen, the calendar follows today past midnight.
  const [chosen, setChosen] = useState<MonthKey>();
  const [search, setSearch] = useState(EVERY_ENTRY);
  const [chosenLast, setChosenLast] = useState<MonthKey>();
  const thisMonth = monthOf(today);
  const month = chosen ?? thisMonth;
  const last = chosenLast ?? thisMonth;

  const showYear = (end?: MonthKey): void => setChosenLast(end && end < thisMonth ? end : undefined);

  function show(other: typeof view): void {
    if (other === 'year' && view === 'calendar') showYear(lastMonthShowing(month, last));
    setView(other);
  }

  function openMonth(other?: MonthKey): void {
    setChosen(other);
    if (!other) showYear();
    setView('calendar');
  }

  return (
    <Screen
      tab
      title="History"
      scroll={false}
      action={
        view !== 'list' && <Button look="quiet" label="Today" maxScale={1.4} onPress={() => openMonth()} />
      }
    >
      <View style={styles.views}>
        <Segments subject="View" segments={VIEWS} value={view} onChange={show} />
      </View>
      {view === 'calendar' && (
        <MonthView month={month} onMonth={setChosen} onChooseMonth={() => show('year')} />
      )}
      {view === 'year' && <YearView last={last} onLast={showYear} onOpen={openMonth} />}
      {view === 'list' && <ListView search={search} onSearch={setSearch} />}
      <ReadAhead />
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.lg, paddingBottom: space.md } });
