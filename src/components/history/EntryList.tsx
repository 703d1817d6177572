import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { KindMark } from '@/components/common/KindMark';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { iconSize, space } from '@/constants/layout';
import type { Entry } from '@/domain/history/entries';
import { groupEntries, type EntryGroup } from '@/domain/history/entryGroups';
import type { DateKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { groupWords } from '@/wording/logging';
import { medicineName } from '@/wording/medicines';
import { EntryRow } from './EntryRow';
import { markSize } from './markScale';
import { SignMark } from './SignMark';

const ROWS_AT_A_TIME = 40;

/** Draws only so many rows at once, however many a day has. */
function Paged<T>({ items, row }: { items: readonly T[]; row: (item: T) => ReactElement }): ReactElement {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <>
      {items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button
          look="quiet"
          label={`Show more (${items.length - shown})`}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}

interface Listing {
  /** The date that the entries are listed under. */
  date: DateKey;
  /** Shows every detail, not only two lines. */
  whole?: boolean;
}

function Group({ group, ...listing }: Listing & { group: EntryGroup }): ReactElement {
  const { conventions } = useCalendar();
  const medications = useMedicineNames();
  const [open, setOpen] = useState(false);
  const [first] = group.entries;
  const words = groupWords(
    group,
    first.type === 'dose' ? medicineName(medications, first.record) : undefined,
    conventions,
  );
  return (
    <>
      <Tap label={words} aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <View style={styles.mark}>
          {first.type === 'dose' ? (
            <SignMark sign="dose" size={markSize.key} />
          ) : (
            <KindMark kind="vertigo" size={markSize.row} />
          )}
        </View>
        <AppText digits style={styles.words}>
          {words}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color={colors.outline} size="small" />
      </Tap>
      {open && (
        <View style={styles.inside}>
          <Paged
            items={group.entries}
            row={(entry) => <EntryRow key={entry.record.id} entry={entry} {...listing} />}
          />
        </View>
      )}
    </>
  );
}

/** Entries in the order given. Repeated spells and doses are one row, which opens to them. */
export function EntryList({ entries, ...listing }: Listing & { entries: readonly Entry[] }): ReactElement {
  return (
    <Paged
      items={groupEntries(entries, listing.date)}
      row={(group) =>
        group.entries.length > 1 ? (
          <Group key={group.key} group={group} {...listing} />
        ) : (
          <EntryRow key={group.key} entry={group.entries[0]} {...listing} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { width: iconSize.small, alignItems: 'center' },
  words: { flex: 1 },
  inside: {
    marginLeft: space.sm,
    paddingLeft: space.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
});
