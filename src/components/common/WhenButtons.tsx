import { useState, type ReactElement } from 'react';
import type { Accent } from '@/constants/colors';
import { size } from '@/constants/layout';
import { shiftDate, type DateKey } from '@/domain/time/dates';
import { clockOf, twoDigits } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useClock } from '@/stores/clock';
import { formatClock, formatDate, formatHour } from '@/wording/formats';
import { ButtonGrid, type GridButton } from './ButtonGrid';
import { ClockPicker, DatePicker, UNCHOSEN } from './TimePickers';

interface Props<T> {
  /** Names the group and its pickers: "Start". */
  subject: string;
  /** Each button is named by its label alone, on a screen that has only one time. */
  alone?: boolean;
  accent?: Accent;
  value: T | undefined;
  onChange: (value: T) => void;
}

const nameIn = ({ subject, alone }: Pick<Props<never>, 'subject' | 'alone'>, label: string): string =>
  alone ? label : `${subject}: ${label}`;

export function DayButtons({ value, onChange, accent, ...naming }: Props<DateKey>): ReactElement {
  const { today, conventions } = useCalendar();
  const near = [
    { label: 'Today', date: today },
    { label: 'Yesterday', date: shiftDate(today, -1) },
  ];
  const isOther = value !== undefined && !near.some(({ date }) => date === value);
  const [picking, setPicking] = useState(false);
  const earlier = [2, 3, 4, 5, 6, 7].map((days) => shiftDate(today, -days));
  const dayButton = (label: string, date: DateKey): GridButton => ({
    label,
    spoken: nameIn(naming, label),
    selected: date === value,
    onPress: () => onChange(date),
  });
  const other = {
    label: isOther ? formatDate(value, conventions, { weekday: true }) : 'Another day',
    spoken: nameIn(naming, 'Another day'),
    selected: isOther,
    onPress: () => setPicking(!picking),
  };
  return (
    <>
      <ButtonGrid
        subject={naming.subject}
        accent={accent}
        width={80}
        buttons={[...near.map(({ label, date }) => dayButton(label, date)), other]}
      />
      {picking && (
        <>
          <ButtonGrid
            subject="The days before"
            accent={accent}
            width={92}
            buttons={earlier.map((date) => dayButton(formatDate(date, conventions, { weekday: true }), date))}
          />
          <DatePicker subject={naming.subject} value={value ?? today} onChange={onChange} />
        </>
      )}
    </>
  );
}

const HOURS = Array.from({ length: 24 }, (_, hour) => `${twoDigits(hour)}:00`);

interface HourProps extends Props<string> {
  /** Hours that this date has not reached cannot be chosen. */
  date: DateKey | undefined;
  /** What the seconds are until they are picked, so that those which a button hides never change a length. */
  seconds?: string;
  withSeconds?: boolean;
  /** Adds "Don't know". */
  unknown?: { selected: boolean; onPress: () => void };
}

/** Gives a clock time such as `16:00:00`. The exact minute is one tap further. */
export function HourButtons({
  value,
  onChange,
  date,
  seconds = '00',
  withSeconds,
  unknown,
  accent,
  ...naming
}: HourProps): ReactElement {
  const { now, today } = useClock();
  const { conventions } = useCalendar();
  const [exact, setExact] = useState(false);
  const [begun, setBegun] = useState(`${UNCHOSEN}:${UNCHOSEN}:${seconds}`);
  const clock = value ?? begun;
  const hours = HOURS.map((hour, index) => ({
    label: formatHour(index, conventions),
    spoken: nameIn(naming, formatClock(hour, conventions)),
    selected: value?.slice(0, 2) === hour.slice(0, 2),
    disabled: date === today && hour > clockOf(now),
    onPress: () => onChange(`${hour}:${seconds}`),
  }));
  const others = [
    ...(unknown ? [{ label: "Don't know", spoken: nameIn(naming, "Don't know the time"), ...unknown }] : []),
    {
      label: 'Exact time',
      spoken: nameIn(naming, 'Exact time'),
      selected: exact,
      onPress: () => setExact(!exact),
    },
  ];
  function pick(picked: string): void {
    const whole = withSeconds ? picked : `${picked}:${seconds}`;
    (whole.includes(UNCHOSEN) ? setBegun : onChange)(whole);
  }
  return (
    <>
      <ButtonGrid subject={naming.subject} accent={accent} width={size.target + 2} buttons={hours} />
      <ButtonGrid subject={naming.subject} accent={accent} buttons={others} />
      {exact && (
        <ClockPicker
          subject={naming.subject}
          value={withSeconds ? clock : clock.slice(0, 5)}
          onChange={pick}
        />
      )}
    </>
  );
}
