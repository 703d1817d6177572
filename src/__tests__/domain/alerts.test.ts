import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';
import { timestampAt } from '@/domain/time/timestamps';
import { findDrops } from '@/domain/weather/drops';
import { findEvenings } from '@/domain/weather/evenings';
import type { Forecast } from '@/domain/weather/forecast';
import { planNotifications, type AlertLog, type Situation } from '@/domain/weather/notifications';
import { worded } from '@/wording/notifications';
import {
  START,
  fall,
  flat,
  forecastOf,
  hoursAfter,
  series,
  timeAfter,
  type Shape,
} from '../support/forecasts';
import { ZONE } from '../support/samples';

type Changes = Partial<Omit<Situation, 'settings'>> & { settings?: Partial<Settings> };

const plan = (forecast: Forecast | undefined, { settings, ...more }: Changes = {}) =>
  planNotifications({
    now: hoursAfter(0),
    zone: ZONE,
    settings: { ...DEFAULT_SETTINGS, entitlement: 'pro', ...settings },
    forecast,
    log: [],
    loggedDates: [],
    ...more,
  }).notifications.map((planned) =>
    worded(planned, {
      today: '2027-03-10',
      units: { pressure: 'hPa', temperature: 'celsius' },
      zone: more.zone ?? ZONE,
      conventions: { hour12: false, dateOrder: 'dmy', firstWeekday: 1 },
    }),
  );
const of = (pressure: (hour: number) => number, shape?: Shape) => forecastOf(series(pressure, shape));
const hoursOf = (...given: Parameters<typeof plan>) =>
  plan(...given).map(({ time }) => (time - hoursAfter(0)) / 3_600_000);
const timesOf = (...given: Parameters<typeof plan>) =>
  plan(...given).map(({ time }) => timestampAt(time, ZONE));
const twoFalls = (second: number) => (hour: number) => fall(4, 6, 6)(hour) + fall(second, 6, 6, 0)(hour);

describe('the pre-drop alert', () => {
  test.each([1, 4, 6, 8])('8 hPa down over %i h from +10 h alerts at +7 h', (over) => {
    expect(hoursOf(of(fall(10, over)))).toEqual([7]);
  });

  test('8 hPa over 12 h is no drop', () => expect(plan(of(fall(10, 12)))).toEqual([]));

  test('1024.1 to 1018.1 hPa in 6 h qualifies, and a tenth less does not', () => {
    expect(hoursOf(of(fall(10, 6, 6, 1024.1)))).toEqual([7]);
    expect(hoursOf(of(fall(10, 6, 5.9, 1024.1)))).toEqual([]);
  });

  test('windows 3 h apart are one drop, and 4 h apart two', () => {
    expect(findDrops(of(twoFalls(13)).points)).toEqual([
      { start: hoursAfter(4), end: hoursAfter(19), fallHpa: 12 },
    ]);
    expect(findDrops(of(twoFalls(14)).points).map(({ start }) => start)).toEqual([
      hoursAfter(4),
      hoursAfter(14),
    ]);
  });

  test.each([
    ['at once for a drop nearer than 3 h', 2, [0]],
    ['never as the drop starts', 0, []],
    ['never once it has started', -2, []],
    ['for a drop in 24 h', 24, [21]],
    ['not yet for a drop in 25 h', 25, []],
  ])('comes %s', (_, start, expected) => expect(hoursOf(of(fall(start)))).toEqual(expected));

  const logged = (firedAt: number): AlertLog => [
    { id: 'a', kind: 'preDrop', targetTime: hoursAfter(4), firedAt: hoursAfter(firedAt) },
  ];

  test('a drop within 6 h of an announced one is the same drop', () => {
    expect(hoursOf(of(fall(10)), { log: logged(-1) })).toEqual([]);
    expect(hoursOf(of(fall(11)), { log: logged(-1) })).toEqual([8]);
  });

  test('an alert that is still pending is moved', () => {
    expect(hoursOf(of(fall(10)), { log: logged(1) })).toEqual([7]);
  });

  test('takes the first drop, and the second once that is announced', () => {
    expect(hoursOf(of(twoFalls(14)))).toEqual([1]);
    expect(hoursOf(of(twoFalls(14)), { log: logged(0) })).toEqual([11]);
  });

  test('names a clock time, and a sample as a sample', () => {
    expect(plan({ ...of(fall()), sample: true })).toMatchObject([
      {
        title: 'Sample forecast: Pressure drop ahead',
        body: 'Pressure falls 8.0 hPa over 6 h from Thursday 00:00.',
      },
    ]);
  });
});

describe('the evening alert', () => {
  const TONIGHT = '2027-03-10T20:00:00+01:00';
  const lowAt = (at: number, hpa: number) => (hour: number) => Math.min(1004, hpa + Math.abs(hour - at) / 2);
  const warmerFrom = (from: number, by: number) => (hour: number) => (hour < from ? 10.1 : 10.1 + by);

  test('comes at 20:00 before a day of 1000 hPa or less', () => {
    expect(plan(of(lowAt(22, 1000)))).toMatchObject([
      { time: Date.parse(TONIGHT), body: 'Pressure is as low as 1000.0 hPa around Thursday 12:00.' },
    ]);
    expect(plan(of(lowAt(22, 1000.1)))).toEqual([]);
  });

  test.each([
    [8, ['The high, around Thursday 00:00, is 8 °C warmer than the day before.']],
    [-8, ['The high, around Thursday 00:00, is 8 °C colder than the day before.']],
    [7.9, []],
  ])('for a high that changes by %d °C', (by, bodies) => {
    expect(plan(of(flat, { temp: warmerFrom(10, by) })).map(({ body }) => body)).toEqual(bodies);
  });

  test('is scheduled ahead for each evening that the forecast covers, but not for one that has passed', () => {
    expect(plan(of(() => 995))).toHaveLength(7);
    expect(
      plan(
        of(() => 995),
        { now: hoursAfter(6.5) },
      ),
    ).toHaveLength(6);
  });

  test('compares highs only when both afternoons are in the series', () => {
    expect(plan(of(flat, { temp: warmerFrom(10, -9), to: 20 }))).toEqual([]);
    expect(plan(of(flat, { temp: warmerFrom(10, -9), from: 0 }))).toEqual([]);
  });

  test('an evening that a new series cannot judge keeps its alert, and one that it can loses it', () => {
    const earlierEvenings = findEvenings(of(lowAt(118, 999.8), { temp: warmerFrom(10, 9) }), ZONE);
    expect(timesOf({ ...of(flat, { from: 0, to: 48 }), earlierEvenings })).toEqual([
      TONIGHT,
      '2027-03-14T20:00:00+01:00',
    ]);
    expect(timesOf({ ...of(flat), earlierEvenings })).toEqual([]);
  });

  test('is due once, at 20:00, on the day that the clocks change in Berlin', () => {
    const start = '2027-03-28T01:00:00+01:00';
    expect(timesOf(of(lowAt(34, 999), { start }), { now: Date.parse(start) })).toEqual([
      '2027-03-28T20:00:00+02:00',
    ]);
  });

  test('does not come again when westward travel repeats the evening', () => {
    const forecast = of(lowAt(22, 999));
    const log: AlertLog = [
      { id: plan(forecast)[0]!.id, kind: 'eveningChange', targetTime: 0, firedAt: hoursAfter(6) },
    ];
    const inLondon = { zone: 'Europe/London', now: hoursAfter(6.5) };
    expect(plan(forecast, inLondon)).toHaveLength(1);
    expect(plan(forecast, { ...inLondon, log })).toEqual([]);
  });
});

describe('what is allowed', () => {
  const stormy = of(fall(10, 6, 8, 1005));
  const kinds = (settings: Partial<Settings>) => [
    ...new Set(plan(stormy, { settings }).map(({ kind }) => kind)),
  ];

  test('each kind has its own switch', () => {
    expect(kinds({ alertsOn: false })).toEqual(['eveningChange']);
    expect(kinds({ eveningAlertsOn: false })).toEqual(['preDrop']);
  });

  test('no alert is planned past the end of the trial or the subscription', () => {
    expect(hoursOf(stormy, { settings: { entitlement: 'free', firstLaunchAt: timeAfter(7 - 168) } })).toEqual(
      [6],
    );
    expect(hoursOf(stormy, { settings: { proUntil: timeAfter(31) } })).toEqual([6, 7, 30]);
  });

  test('reminders are free, and with every alert they fit the 64 that iOS keeps', () => {
    const settings = { reminderTime: '21:00', firstLaunchAt: START };
    expect(kinds({ ...settings, entitlement: 'free', firstLaunchAt: timeAfter(-200) })).toEqual(['reminder']);
    expect(plan(of(fall(10, 6, 8, 1005), { to: 975 }), { settings }).length).toBeLessThanOrEqual(64);
  });

  test('a reminder keeps its clock time across a clock change', () => {
    expect(timesOf(undefined, { settings: { reminderTime: '21:00' } }).slice(17, 19)).toEqual([
      '2027-03-27T21:00:00+01:00',
      '2027-03-28T21:00:00+02:00',
    ]);
  });
});
