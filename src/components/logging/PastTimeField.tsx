import type { ReactElement } from 'react';
import { MomentField } from '@/components/common/MomentField';
import { FUTURE_TIME } from '@/wording/problems';
import { dateOf, isFuture, type Timestamp } from '@/domain/time/timestamps';
import { useField } from '@/hooks/useField';
import { now } from '@/stores/clock';
import { LockedDateNote } from '@/components/access/LockedDateNote';

interface Props {
  label: string;
  value: Timestamp;
  onStore: (value: Timestamp) => void;
}

/** When something happened. A future time is refused. */
export function PastTimeField({ label, value, onStore }: Props): ReactElement {
  const { problem, ...field } = useField(value, onStore, {
    check: (at) => (at !== value && isFuture(at, now()) ? FUTURE_TIME : undefined),
  });
  return (
    <>
      <MomentField label={label} error={problem} {...field} />
      <LockedDateNote date={dateOf(value)} />
    </>
  );
}
