import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Icon } from '@/components/common/Icon';
import { KindMark } from '@/components/common/KindMark';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { iconSize, space } from '@/constants/layout';
import type { DateKey } from '@/domain/dates';
import type { Entry } from '@/domain/entries';
import { formatMoment, formatTime } from '@/domain/formats';
import { dateOf } from '@/domain/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useStandingRecords } from '@/hooks/useRecords';
import { entryWords } from './entryWords';

function EntryMark({ entry }: { entry: Entry }): ReactElement {
  if (entry.type === 'episode') return <KindMark kind={entry.record.kind} size={14} />;
  return <Icon name={entry.type === 'dose' ? 'medical' : 'flag'} color={colors.secondary} size="small" />;
}

/** One entry, under the heading of `date`. A tap opens it. */
export function EntryRow({ entry, date }: { entry: Entry; date: DateKey }): ReactElement {
  const { today, conventions } = useCalendar();
  const open = useOpenEntry();
  const { title, length, details, bare } = entryWords(entry, useStandingRecords().records.medications);
  const time =
    dateOf(entry.at) === date
      ? formatTime(entry.at, conventions)
      : formatMoment(entry.at, today, conventions);
  const spoken = [title, time, length?.spoken, details, bare && 'add details'].filter(Boolean).join(', ');
  return (
    <Tap label={spoken} onPress={() => open(entry)} style={styles.row}>
      <View style={styles.mark}>
        <EntryMark entry={entry} />
      </View>
      <Column gap="none" fill>
        <Row spread wrap gap="xs">
          <AppText>{title}</AppText>
          {length && (
            <AppText variant="cardTitle" digits>
              {length.shown}
            </AppText>
          )}
        </Row>
        <AppText variant="small" muted numberOfLines={2}>
          {time}
          {details ? ` · ${details}` : ''}
          {bare && ' · '}
          {bare && (
            <AppText variant="small" color={colors.goldText}>
              Add details
            </AppText>
          )}
        </AppText>
      </Column>
      <Icon name="chevron-forward" color={colors.secondary} size="small" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  mark: { width: iconSize.small, alignItems: 'center' },
});
