import type { ReactElement } from 'react';
import { daysInMonth, type DateKey } from '@/domain/time/dates';
import { twoDigits } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { SHORT_MONTH_NAMES, formatHour } from '@/wording/formats';
import { Row } from './Box';
import { Select, type Option } from './Select';

const YEARS_BACK = 30;

/** Stands for an hour or a minute that has not been picked. */
export const UNCHOSEN = '––';

const numbers = (
  first: number,
  last: number,
  label: (value: number) => string = twoDigits,
): Option<string>[] =>
  Array.from({ length: last - first + 1 }, (_, index) => ({
    value: twoDigits(first + index),
    label: label(first + index),
  }));

const MONTHS = numbers(1, 12, (month) => SHORT_MONTH_NAMES[month - 1] ?? '');
const CLOCK_PARTS = [
  { label: 'Hour', spoken: 'hour' },
  { label: 'Minute', spoken: 'minute' },
  { label: 'Second', spoken: 'second' },
];
const SIXTY = numbers(0, 59);

interface Props<T> {
  /** Begins each picker's accessible name: "Start" gives "Start day". */
  subject: string;
  value: T;
  onChange: (value: T) => void;
}

export function DatePicker({
  subject,
  value,
  onChange,
  yearsAhead = 0,
}: Props<DateKey> & { yearsAhead?: number }): ReactElement {
  const { today, conventions } = useCalendar();
  const [year = '', month = '', day = ''] = value.split('-');
  const thisYear = Number(today.slice(0, 4));
  const years = numbers(
    Math.min(Number(year), thisYear - YEARS_BACK),
    Math.max(Number(year), thisYear + yearsAhead),
  ).reverse();
  const pick = (y: string, m: string, d: string): void =>
    onChange(`${y}-${m}-${twoDigits(Math.min(Number(d), daysInMonth(`${y}-${m}`)))}`);
  const pickers = {
    d: (
      <Select
        key="d"
        share={1}
        label="Day"
        spoken={`${subject} day`}
        options={numbers(1, daysInMonth(`${year}-${month}`), String)}
        value={day}
        onChange={(d) => pick(year, month, d)}
      />
    ),
    m: (
      <Select
        key="m"
        share={1}
        label="Month"
        spoken={`${subject} month`}
        options={MONTHS}
        value={month}
        onChange={(m) => pick(year, m, day)}
      />
    ),
    y: (
      <Select
        key="y"
        share={1.2}
        label="Year"
        spoken={`${subject} year`}
        options={years}
        value={year}
        onChange={(y) => pick(y, month, day)}
      />
    ),
  };
  return (
    <Row wrap>{[...conventions.dateOrder].map((letter) => pickers[letter as keyof typeof pickers])}</Row>
  );
}

/** Picks `14:32`, or `14:32:05` when the value has seconds. */
export function ClockPicker({ subject, value, onChange }: Props<string>): ReactElement {
  const { conventions } = useCalendar();
  const fields = value.split(':');
  const hours = numbers(0, 23, (hour) =>
    conventions.hour12 ? formatHour(hour, conventions) : twoDigits(hour),
  );
  return (
    <Row wrap>
      {CLOCK_PARTS.slice(0, fields.length).map(({ label, spoken }, index) => (
        <Select
          key={label}
          share={index === 0 ? 1.2 : 1}
          label={label}
          spoken={`${subject} ${spoken}`}
          options={[
            ...(fields[index] === UNCHOSEN ? [{ value: UNCHOSEN, label: UNCHOSEN }] : []),
            ...(index === 0 ? hours : SIXTY),
          ]}
          value={fields[index] ?? ''}
          onChange={(picked) =>
            onChange(fields.map((field, at) => (at === index ? picked : field)).join(':'))
          }
        />
      ))}
    </Row>
  );
}
