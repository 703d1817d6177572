import { combineRecords } from '@/domain/records/combining';
import { countEntries } from '@/domain/records/differences';
import { noRecords } from '@/domain/records/records';
import type { Forecast } from '@/domain/weather/forecast';
import { findWeatherDays, keepWeather } from '@/domain/weather/weatherDays';
import { START, fall, flat, forecastOf, series, type Shape } from '../support/forecasts';
import { ZONE } from '../support/samples';

// Hour 0 is Wednesday 10 March at 14:00, so Thursday runs from hour 10 to hour 34.
const daysOf = (pressure: (hour: number) => number, shape?: Shape, more?: Partial<Forecast>, zone = ZONE) =>
  findWeatherDays(forecastOf(series(pressure, shape), more), zone);
const THURSDAY = { date: '2027-03-11', lowHpa: 1008, highHpa: 1016, largestFallHpa: 8, updatedAt: START };

test('a date has its low, its high and its largest fall within 6 h', () => {
  expect(daysOf(fall(20))[1]).toEqual(THURSDAY);
  expect(daysOf(fall(14, 12))[1]).toEqual({ ...THURSDAY, largestFallHpa: 4 });
  expect(daysOf(fall(20, 6, -8, 1008))[1]).toEqual({ ...THURSDAY, largestFallHpa: 0 });
});

test.each([
  ['18:00 to midnight', 4, [8, 0]],
  ['20:00 to 02:00', 6, [8, 5.3]],
  ['21:00 to 03:00', 7, [8, 8]],
  ['22:00 to 04:00', 8, [5.3, 8]],
  ['midnight to 06:00', 10, [0, 8]],
])('8 hPa from %s count on the side of midnight where most of them fall', (_, from, falls) => {
  const [wednesday, thursday] = daysOf(fall(from));
  expect([wednesday?.largestFallHpa, thursday?.largestFallHpa]).toEqual(falls);
});

test.each([
  ['00:00 to 23:00', { from: 10, to: 33 }, ZONE, ['2027-03-11']],
  ['01:00 to 23:00', { from: 11, to: 33 }, ZONE, []],
  ['00:00 to 22:00', { from: 10, to: 32 }, ZONE, []],
  ['00:30 to 23:30 in India', { from: 6, to: 29 }, 'Asia/Kolkata', ['2027-03-11']],
  [
    'the 23 hours of a clock change',
    { start: '2027-03-28T00:00:00+01:00', from: 0, to: 22 },
    ZONE,
    ['2027-03-28'],
  ],
  ['24 of the 25 hours of one', { start: '2027-10-31T00:00:00+02:00', from: 0, to: 23 }, ZONE, []],
])('only a series that covers all of a date gives its weather: %s', (_, shape, zone, dates) => {
  expect(daysOf(flat, shape, {}, zone).map(({ date }) => date)).toEqual(dates);
});

test('a later series replaces what it covers and keeps the rest, and a sample changes nothing', () => {
  const earlierDays = daysOf(fall(20), { to: 33 });
  expect(daysOf(() => 990, { from: 0, to: 33 }, { earlierDays }).map(({ lowHpa }) => lowHpa)).toEqual([
    1016, 990,
  ]);
  expect(daysOf(() => 990, {}, { earlierDays, sample: true })).toEqual(earlierDays);
});

test('of two versions of a date, that of the later forecast stays, in the diary and in a merge', () => {
  const later = { ...THURSDAY, lowHpa: 1007, updatedAt: '2027-03-11T23:00:00+01:00' };
  for (const [coming, held] of [
    [later, THURSDAY],
    [THURSDAY, later],
  ] as const) {
    expect(keepWeather(coming).apply(held, noRecords())).toEqual(later);
    const merged = combineRecords(
      { ...noRecords(), weatherDays: [coming] },
      { ...noRecords(), weatherDays: [held] },
    );
    expect([merged.weatherDays, countEntries(merged)]).toEqual([[later], 0]);
  }
});
