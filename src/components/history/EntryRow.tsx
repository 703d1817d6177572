import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { KindMark } from '@/components/common/KindMark';
import { colors } from '@/constants/colors';
import type { Entry } from '@/domain/history/entries';
import { isRescueDose } from '@/domain/medicines/rescue';
import type { Medication } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { entryTime, entryWords } from '@/wording/entries';
import { markSize } from './markScale';
import { RowFrame } from './RowFrame';
import { SignMark } from './SignMark';

export function EntryMark({
  entry: { type, record },
  medications,
}: {
  entry: Entry;
  medications: readonly Medication[];
}): ReactElement {
  if (type === 'episode') return <KindMark kind={record.kind} size={markSize.row} />;
  const preventive = type === 'dose' && !isRescueDose(record, medications);
  return <SignMark sign={preventive ? 'preventive' : type} size={markSize.key} />;
}

interface Props {
  entry: Entry;
  /** The date that the row is listed under. An entry from another date names its own. */
  date: DateKey;
  /** Shows every detail, not only two lines. */
  whole?: boolean;
}

const sameProps = (a: Props, b: Props): boolean =>
  a.entry.record === b.entry.record &&
  a.entry.timeUnknown === b.entry.timeUnknown &&
  a.date === b.date &&
  a.whole === b.whole;

/** One entry. A tap opens it. */
export const EntryRow = memo(function EntryRow({ entry, date, whole }: Props): ReactElement {
  const { today, conventions } = useCalendar();
  const open = useOpenEntry();
  const medications = useMedicineNames();
  const { title, length, details, bare } = entryWords(entry, medications);
  const time = entryTime(entry, date, today, conventions);
  const spoken = [title, time, length?.spoken, details, bare && 'add details'].filter(Boolean).join(', ');
  return (
    <RowFrame
      label={spoken}
      mark={<EntryMark entry={entry} medications={medications} />}
      onPress={() => open(entry)}
    >
      <Row spread wrap gap="xs">
        <AppText>{title}</AppText>
        {length && (
          <AppText variant="cardTitle" digits>
            {length.shown}
          </AppText>
        )}
      </Row>
      <AppText variant="small" muted numberOfLines={whole ? undefined : 2}>
        {[time, details].filter(Boolean).join(' · ') + (bare ? ' · ' : '')}
        {bare && (
          <AppText variant="small" color={colors.goldText}>
            Add details
          </AppText>
        )}
      </AppText>
    </RowFrame>
  );
}, sameProps);
