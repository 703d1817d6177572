import { Fragment, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Paged } from '@/components/common/Paged';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { iconSize, space } from '@/constants/layout';
import { inTimeOrder, nestDoses, type Entry, type Nested } from '@/domain/history/entries';
import { groupEntries, type EntryGroup } from '@/domain/history/entryGroups';
import type { DateKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { groupWords } from '@/wording/logging';
import { medicineName } from '@/wording/medicines';
import { EntryMark, EntryRow } from './EntryRow';

interface Listing {
  /** The date that the entries are listed under. */
  date: DateKey;
  /** Shows every detail, not only two lines. */
  whole?: boolean;
  /** Groups start open. */
  opened?: boolean;
}

interface Attacks extends Listing {
  doses?: Nested['doses'];
}

/** The doses of some attacks, set in under them. */
function DosesOf({ attacks, doses, ...listing }: Attacks & { attacks: readonly Entry[] }): ReactNode {
  const own = attacks.flatMap(({ type, record }) => (type === 'episode' && doses?.get(record.id)) || []);
  return (
    own.length > 0 && (
      <View style={styles.inside}>
        <EntryList entries={inTimeOrder(own)} {...listing} />
      </View>
    )
  );
}

function single(entry: Entry, listing: Attacks): ReactElement {
  return (
    <Fragment key={`${entry.type} ${entry.record.id}`}>
      <EntryRow entry={entry} date={listing.date} whole={listing.whole} />
      <DosesOf attacks={[entry]} {...listing} />
    </Fragment>
  );
}

function Group({ group, ...listing }: Attacks & { group: EntryGroup }): ReactElement {
  const { conventions } = useCalendar();
  const medications = useMedicineNames();
  const [toggled, setToggled] = useState<boolean>();
  const open = toggled ?? listing.opened ?? false;
  const [first] = group.entries;
  const words = groupWords(
    group,
    first.type === 'dose' ? medicineName(medications, first.record) : undefined,
    conventions,
  );
  return (
    <>
      <Tap label={words} aria-expanded={open} onPress={() => setToggled(!open)} style={styles.head}>
        <View style={styles.mark}>
          <EntryMark entry={first} medications={medications} />
        </View>
        <AppText digits style={styles.words}>
          {words}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color={colors.outline} size="small" />
      </Tap>
      {open ? (
        <View style={styles.inside}>
          <Paged items={group.entries} row={(entry) => single(entry, listing)} />
        </View>
      ) : (
        <DosesOf attacks={group.entries} {...listing} />
      )}
    </>
  );
}

interface Props extends Listing {
  entries: readonly Entry[];
  /** Doses sit under their attack. */
  nested?: boolean;
}

/** Entries in the order given. Repeated spells and doses are one row, which opens to them. */
export function EntryList({ entries, nested, ...listing }: Props): ReactElement {
  const { groups, doses } = useMemo(() => {
    const rows = nested ? nestDoses(entries) : undefined;
    return { groups: groupEntries(rows?.entries ?? entries, listing.date), doses: rows?.doses };
  }, [entries, nested, listing.date]);
  return (
    <Paged
      items={groups}
      row={(group) =>
        group.entries.length > 1 ? (
          <Group key={group.key} group={group} doses={doses} {...listing} />
        ) : (
          single(group.entries[0], { ...listing, doses })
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
