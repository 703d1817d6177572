import { useState } from 'react';
import type { DateKey } from '@/domain/dates';
import { futureError, suggestedTime, type Timestamp } from '@/domain/timestamps';
import { now, useClock } from '@/stores/clock';

export interface EntryTime {
  value: Timestamp;
  onChange: (value: Timestamp) => void;
  error?: string;
  changed: boolean;
}

/** When an entry happened: as stored, or else on `date`, or else as the form opened. Midnight does not move it. */
export function useEntryTime(stored?: Timestamp, date?: DateKey): EntryTime {
  // Following the clock lets a time that was in the future become valid.
  const { zone } = useClock();
  const [initial] = useState(() => stored ?? (date ? suggestedTime(date, now(), zone) : now()));
  const [value, onChange] = useState(initial);
  const changed = value !== initial;
  return { value, onChange, changed, error: changed ? futureError(value, now()) : undefined };
}
