import { useState, type ComponentProps, type ReactElement } from 'react';
import { wallTimeOf, withWallTime, type Timestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { formatMoment } from '@/wording/formats';
import { FieldLine } from './FieldLine';
import { DayButtons, HourButtons } from './WhenButtons';

interface ButtonsProps extends Pick<
  ComponentProps<typeof HourButtons>,
  'subject' | 'accent' | 'withSeconds' | 'unknown'
> {
  value: Timestamp;
  /** No time has been chosen yet. `value` gives only the date and the seconds to begin with. */
  unchosen?: boolean;
  onChange: (value: Timestamp) => void;
}

/** The day and the hour of a past moment. */
export function MomentButtons({
  value,
  unchosen,
  onChange,
  withSeconds,
  unknown,
  ...shared
}: ButtonsProps): ReactElement {
  const { zone } = useCalendar();
  const [begunDate, setBegunDate] = useState<string>();
  const [ownDate = '', clock = ''] = wallTimeOf(value).split('T');
  const date = (unchosen && begunDate) || ownDate;
  const pick = (wall: string): void => onChange(withWallTime(value, wall, zone));
  return (
    <>
      <DayButtons
        {...shared}
        value={date}
        onChange={(picked) =>
          unchosen ? setBegunDate(picked) : picked !== date && pick(`${picked}T${clock}`)
        }
      />
      <HourButtons
        {...shared}
        date={date}
        value={unchosen || unknown?.selected ? undefined : clock}
        seconds={withSeconds ? clock.slice(-2) : undefined}
        withSeconds={withSeconds}
        unknown={unknown}
        onChange={(picked) => pick(`${date}T${picked}`)}
      />
    </>
  );
}

interface Props extends Omit<ComponentProps<typeof FieldLine>, 'shown' | 'children'> {
  value: Timestamp;
  onChange: (value: Timestamp) => void;
}

export function MomentField({ value, onChange, ...line }: Props): ReactElement {
  const { today, conventions } = useCalendar();
  return (
    <FieldLine {...line} shown={formatMoment(value, today, conventions)}>
      <MomentButtons subject={line.label} value={value} onChange={onChange} />
    </FieldLine>
  );
}
