import type { ReactElement } from 'react';
import { LockedDateNote } from '@/components/access/LockedDateNote';
import { MomentField } from '@/components/common/MomentField';
import { dateOf, isFuture, type Timestamp } from '@/domain/time/timestamps';
import { useField } from '@/hooks/useField';
import { now } from '@/stores/clock';
import { FUTURE_TIME } from '@/wording/problems';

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
