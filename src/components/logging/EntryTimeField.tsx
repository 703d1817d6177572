import type { ReactElement } from 'react';
import { MomentField } from '@/components/common/MomentField';
import { dateOf } from '@/domain/timestamps';
import type { EntryTime } from '@/hooks/useEntryTime';
import { LockedDateNote } from './LockedDateNote';

export function EntryTimeField({
  label,
  time: { value, onChange, error },
}: {
  label: string;
  time: EntryTime;
}): ReactElement {
  return (
    <>
      <MomentField label={label} value={value} onChange={onChange} error={error} />
      <LockedDateNote date={dateOf(value)} />
    </>
  );
}
