import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { TextField } from '@/components/common/TextField';
import { accents, colors } from '@/constants/colors';
import { size, space } from '@/constants/layout';
import { ENTRY_FILTERS, type EntryFilter, type EntrySearch } from '@/domain/history/entrySearch';

const FILTER_WORDS: Record<EntryFilter, string> = {
  all: 'All',
  vertigo: 'Dizzy spells',
  headache: 'Headaches',
  dose: 'Doses',
  warningSign: 'Warning signs',
  dailyLog: 'Daily logs',
};

interface Props {
  search: EntrySearch;
  onSearch: (search: EntrySearch) => void;
}

export function SearchControls({ search, onSearch }: Props): ReactElement {
  return (
    <Column gap="sm">
      <Column>
        <TextField
          hideLabel
          label="Search"
          placeholder="Search entries"
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={search.query}
          onChangeText={(query) => onSearch({ ...search, query })}
          style={search.query !== '' && styles.clearable}
        />
        {search.query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color={colors.secondary}
            onPress={() => onSearch({ ...search, query: '' })}
            style={styles.clear}
          />
        )}
      </Column>
      <Row wrap role="group" aria-label="Kind of entry">
        {ENTRY_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={FILTER_WORDS[filter]}
            accent={filter === 'headache' ? accents.headache : undefined}
            selected={filter === search.filter}
            onPress={() => onSearch({ ...search, filter: filter === search.filter ? 'all' : filter })}
            style={styles.chip}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  clearable: { paddingRight: size.target },
  clear: { position: 'absolute', top: 0, bottom: 0, right: 0 },
  chip: { flexGrow: 1, paddingHorizontal: space.sm },
});
