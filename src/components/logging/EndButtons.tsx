import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ButtonGrid, type GridButton } from '@/components/common/ButtonGrid';
import { MomentButtons } from '@/components/common/MomentField';
import { accents } from '@/constants/colors';
import {
  USUAL_LENGTHS,
  lengthOf,
  withEnd,
  withLength,
  type Length,
  type Times,
} from '@/domain/logging/episodeTimes';
import type { Kind } from '@/domain/records/records';
import { MINUTE_MS, isFuture, msBetween, type Timestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useClock } from '@/stores/clock';
import { lengthLabel } from '@/wording/logging';

type NoEnd = Exclude<Length, number>;

const NO_END = {
  stillGoing: { label: 'Still going' },
  unknown: { label: "Don't know", spoken: "Don't know how long" },
};

interface LengthProps {
  kind: Kind;
  value: Length | undefined;
  /** With it, a length that would end in the future cannot be chosen. */
  startedAt?: Timestamp;
  /** The answers besides a length. */
  others: readonly NoEnd[];
  onChange: (length: Length) => void;
}

export function LengthButtons({ kind, value, startedAt, others, onChange }: LengthProps): ReactElement {
  const now = useClock((clock) => clock.now);
  // A clock that has been set back cannot tell.
  const longestMs = startedAt && !isFuture(startedAt, now) ? msBetween(startedAt, now) + MINUTE_MS : Infinity;
  const button = (length: Length): GridButton => ({
    ...(typeof length === 'number' ? { label: lengthLabel(length) } : NO_END[length]),
    selected: length === value,
    disabled: typeof length === 'number' && length * 1000 > longestMs,
    onPress: () => onChange(length),
  });
  return (
    <>
      <ButtonGrid
        subject="How long"
        accent={accents[kind]}
        width={52}
        buttons={USUAL_LENGTHS[kind].map(button)}
      />
      {others.length > 0 && (
        <ButtonGrid subject="How long" accent={accents[kind]} buttons={others.map(button)} />
      )}
    </>
  );
}

interface EndProps {
  times: Times;
  onChange: (times: Times) => void;
}

/** The end's own day and hour, one tap away. An episode whose start is not known has only a length. */
export function EndByClock({ times, onChange }: EndProps): ReactElement | null {
  const { zone } = useCalendar();
  const [open, setOpen] = useState(false);
  const { kind, startedAt, endedAt, timeUnknown } = times;
  if (timeUnknown) return null;
  return (
    <>
      <Button
        look="quiet"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label="Give the time it ended"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <MomentButtons
          subject="End"
          accent={accents[kind]}
          withSeconds={kind === 'vertigo'}
          value={endedAt ?? startedAt}
          unchosen={!endedAt}
          onChange={(picked) => onChange(withEnd(times, picked, zone))}
        />
      )}
    </>
  );
}

interface Props extends EndProps, Pick<LengthProps, 'others'> {
  /** Nothing has been answered yet, whatever `times` says. */
  unanswered?: boolean;
}

/** An end by the episode's length, or else by its day and hour. */
export function EndButtons({ times, unanswered, others, onChange }: Props): ReactElement {
  const { zone } = useCalendar();
  return (
    <>
      <LengthButtons
        kind={times.kind}
        startedAt={times.startedAt}
        value={unanswered ? undefined : lengthOf(times)}
        others={others}
        onChange={(length) => onChange(withLength(times, length, zone))}
      />
      <EndByClock times={times} onChange={onChange} />
    </>
  );
}
