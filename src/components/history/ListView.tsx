import { useDeferredValue, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LiveText } from '@/components/common/LiveText';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { space } from '@/constants/layout';
import type { ShownDay } from '@/domain/access/shownDays';
import { EVERY_ENTRY, narrows, type EntrySearch } from '@/domain/history/entrySearch';
import { countListed } from '@/domain/history/listing';
import { usePainted } from '@/hooks/usePainted';
import { useStack } from '@/hooks/useScreen';
import { counted } from '@/wording/formats';
import { DayCard } from './DayCard';
import { SearchControls } from './SearchControls';
import { UnlockNote } from './UnlockNote';
import { useEntryList } from './useEntryList';

const DAYS_PER_DRAW = 3;
/** How many screenfuls stay drawn. */
const WINDOW = 7;

interface Props {
  search: EntrySearch;
  onSearch: (search: EntrySearch) => void;
}

/** Every entry, newest first and grouped by day. */
export function ListView({ search, onSearch }: Props): ReactElement {
  const navigation = useStack();
  // Typing never waits for a search of the whole diary.
  const applied = useDeferredValue(search);
  const { days, unknown, showsLock, readOlder, loading, failed, damaged } = useEntryList(applied);
  const narrowed = narrows(applied);
  // The list would draw several screens of a new result at once. Its first days come first.
  const drawn = usePainted(applied, applied);
  const found = narrowed ? countListed(days) : 0;
  const empty = days.length === 0 && !loading && !readOlder && failed.length + damaged.length === 0;

  const renderDay: ListRenderItem<ShownDay> = ({ item }) => (
    <Column style={styles.spaced}>
      <DayCard day={item} unknown={unknown} whole={applied.query !== ''} />
    </Column>
  );
  const header = (
    <Column style={styles.spaced}>
      <SearchControls search={search} onSearch={onSearch} />
      <ReadProblems failed={failed} damaged={damaged} />
      {showsLock && <UnlockNote lead={narrowed ? 'Locked days are left out.' : undefined} />}
      {narrowed && (loading || found > 0) && (
        <LiveText variant="small" muted>
          {loading
            ? 'Searching…'
            : `${counted(found, 'entry', 'entries')} found, on ${counted(days.length, 'day')}`}
        </LiveText>
      )}
    </Column>
  );
  const emptyState = narrowed ? (
    <EmptyState
      icon="search-outline"
      title="No entries found"
      hint="Search looks for all of your words in what an entry and its doses show, such as notes, symptoms, triggers, medicines and notable daily answers."
      action={{ label: 'Show all entries', onPress: () => onSearch(EVERY_ENTRY) }}
    />
  ) : (
    <EmptyState
      icon="list-outline"
      title="No entries yet"
      hint="Spells, headaches, doses and daily logs show here, newest first."
      action={{ label: 'Go to Home', onPress: () => navigation.navigate('Tabs', { screen: 'Home' }) }}
    />
  );

  return (
    <FlatList
      data={drawn === applied ? days : days.slice(0, DAYS_PER_DRAW)}
      keyExtractor={({ date }) => date}
      renderItem={renderDay}
      initialNumToRender={DAYS_PER_DRAW}
      maxToRenderPerBatch={DAYS_PER_DRAW}
      windowSize={WINDOW}
      onEndReached={loading ? undefined : readOlder}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={empty ? emptyState : null}
      ListFooterComponent={
        readOlder && <Button look="outline" label="Show older entries" onPress={readOlder} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  // A virtualised list measures its items, and would not count a gap between them.
  spaced: { paddingBottom: space.md },
});
