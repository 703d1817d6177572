import { coveredDates, durationSec } from '@/domain/logging/episodes';
import { isDateKey, monthsIn, shiftDate } from '@/domain/time/dates';
import {
  fromWallTime,
  isTimestamp,
  shiftTimestamp,
  timestampAt,
  withWallTime,
} from '@/domain/time/timestamps';
import {
  formatClock,
  formatDate,
  formatDuration,
  formatDurationInUnits,
  formatTimer,
} from '@/wording/formats';
import { headache } from '../support/samples';

const british = { hour12: false, dateOrder: 'dmy', firstWeekday: 1 } as const;

test.each([
  ['Pacific/Auckland', '2027-03-10T08:00:00+13:00'],
  ['America/St_Johns', '2027-03-09T15:30:00-03:30'],
  ['Asia/Kathmandu', '2027-03-10T00:45:00+05:45'],
  ['UTC', '2027-03-09T19:00:00+00:00'],
])('a timestamp in %s carries its offset', (zone, text) => {
  expect(timestampAt(Date.parse('2027-03-09T19:00:00Z'), zone)).toBe(text);
});

test('a wall time that a clock change skips moves forward, and a repeated one is its first', () => {
  expect(fromWallTime('2027-03-28T02:30:00', 'Europe/Berlin')).toBe('2027-03-28T03:30:00+02:00');
  expect(fromWallTime('2027-10-31T02:30:00', 'Europe/Berlin')).toBe('2027-10-31T02:30:00+02:00');
});

test('an edit keeps the offset of a record from elsewhere, or from the repeated hour', () => {
  expect(withWallTime('2027-03-10T08:00:00+13:00', '2027-03-10T07:00:00', 'Europe/London')).toBe(
    '2027-03-10T07:00:00+13:00',
  );
  expect(withWallTime('2027-10-31T02:30:00+01:00', '2027-10-31T02:40:00', 'Europe/Berlin')).toBe(
    '2027-10-31T02:40:00+01:00',
  );
  expect(shiftTimestamp('2027-03-28T03:05:00+02:00', -900_000, 'Europe/Berlin')).toBe(
    '2027-03-28T01:50:00+01:00',
  );
});

test('only real dates, and times with an offset, are valid', () => {
  expect(['2028-02-29', '2027-02-29', '2027-04-31', '2027-3-1'].map(isDateKey)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(
    ['2027-03-10T08:00Z', '2027-03-10T08:00:00', '2027-03-10T24:00:00Z', '2027-02-30T08:00:00Z'].map(
      isTimestamp,
    ),
  ).toEqual([true, false, false, false]);
});

test('dates and months cross a year', () => {
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
  expect(monthsIn({ from: '2026-12-31', to: '2027-02-01' })).toEqual(['2026-12', '2027-01', '2027-02']);
});

test.each([
  ['2027-03-10T06:00:00+01:00', '2027-03-10'],
  ['2027-03-10T00:00:00+01:00', '2027-03-09'],
  ['2027-03-10T00:00:01+01:00', '2027-03-10'],
  ['2027-03-08T14:00:00-08:00', '2027-03-08'],
  [undefined, '2027-03-08'],
])('an episode from Monday 22:00 to %s covers up to %s', (endedAt, to) => {
  expect(coveredDates(headache('2027-03-08T22:00:00+01:00', { endedAt }))).toEqual({
    from: '2027-03-08',
    to,
  });
});

test('Monday 22:00 to Wednesday 06:00 is 32 hours', () => {
  expect(durationSec(headache('2027-03-08T22:00:00+01:00', { endedAt: '2027-03-10T06:00:00+01:00' }))).toBe(
    32 * 3600,
  );
});

test.each([
  [0, '00:00', '0 s', '0 seconds'],
  [65, '01:05', '1:05 min', '1 minute 5 seconds'],
  [20, '00:20', '20 s', '20 seconds'],
  [1200, '20:00', '20 min', '20 minutes'],
  [3600, '1:00:00', '1 h', '1 hour'],
  [7800, '2:10:00', '2 h 10 min', '2 hours 10 minutes'],
  [115_200, '32:00:00', '1 d 8 h', '1 day 8 hours'],
])('%i seconds on the timer, in History and spoken', (seconds, timer, history, spoken) => {
  expect([formatTimer(seconds), formatDuration(seconds), formatDurationInUnits(seconds, 'spoken')]).toEqual([
    timer,
    history,
    spoken,
  ]);
});

test('clock style and date order follow the device', () => {
  expect(['00:05', '12:00'].map((clock) => formatClock(clock, { ...british, hour12: true }))).toEqual([
    '12:05 AM',
    '12:00 PM',
  ]);
  const orders = ['dmy', 'mdy', 'ymd'] as const;
  expect(
    orders.map((dateOrder) =>
      formatDate('2027-03-10', { ...british, dateOrder }, { weekday: true, year: true }),
    ),
  ).toEqual(['Wed 10 Mar 2027', 'Wed, Mar 10, 2027', 'Wed, 2027 Mar 10']);
});
