import type { WeatherDay } from '@/domain/records/records';
import { control, launch, screen, tap } from '../../support/app';
import { headache, weatherOn } from '../../support/samples';
import { shows } from '../../support/weather';

const weatherDays = [
  weatherOn('2027-03-02', 1003.2, 6),
  weatherOn('2027-03-03', 999, 5.9),
  weatherOn('2027-03-09', 1001, 8),
];
const episodes = [headache('2027-03-09T09:00:00+01:00', { pressureHpa: 1009.4 })];
const marked = () =>
  screen.queryAllByLabelText(/large pressure fall$/).map(({ props }) => props.accessibilityLabel);

test('the calendar marks a fall of 6 hPa or more, and a day with only weather stays not recorded', async () => {
  await launch({ path: '/history', records: { weatherDays, episodes } });
  expect(marked()).toEqual([
    'Tuesday 2 March 2027, not recorded; large pressure fall',
    'Tuesday 9 March 2027, headache: 1 episode; large pressure fall',
  ]);
  await tap('List');
  expect(screen.getAllByLabelText(/^Open \w+day/)).toHaveLength(1);
});

test.each([
  ['hPa', '1001.0 hPa', '1015.0 hPa', '8.0 hPa', '1009.4 hPa'],
  ['inHg', '29.56 inHg', '29.97 inHg', '0.24 inHg', '29.81 inHg'],
] as const)(
  'one day shows its figures in %s, and an episode its pressure at onset',
  async (pressureUnit, low, high, fall, onset) => {
    await launch({
      path: '/history/2027-03-09',
      records: { weatherDays, episodes },
      settings: { pressureUnit },
    });
    const figures = screen.getAllByText(/^(Low|High|Largest fall in 6 h|[\d.]+ (hPa|inHg))$/);
    expect(figures.map(({ props }) => props.children)).toEqual([
      'Low',
      low,
      'High',
      high,
      'Largest fall in 6 h',
      fall,
    ]);
    await tap(new RegExp(`^Headache.*Pressure at onset ${onset}`));
    shows(`Pressure at onset ${onset}, from the forecast`);
  },
);

test('a locked date shows no weather, and weather is no locked entry', async () => {
  await launch({
    path: '/history',
    records: { weatherDays },
    settings: { firstLaunchAt: '2027-01-10T09:00:00+01:00' },
  });
  expect(marked()).toEqual(['Tuesday 9 March 2027, not recorded; large pressure fall']);
  await tap('Tuesday 2 March 2027, not recorded');
  expect(screen.queryByText(/hPa|locked entr/)).toBeNull();
});

describe('after two years of weather', () => {
  const months: WeatherDay[] = Array.from({ length: 24 }, (_, back) =>
    weatherOn(new Date(Date.UTC(2027, 2 - back)).toISOString().slice(0, 10), 1001, 8),
  );

  test('and nothing else, there is no entry to list or to back up', async () => {
    await launch({ records: { weatherDays: months } });
    await tap('Dismiss');
    expect(screen.queryByText('Time for a backup?')).toBeNull();
    await tap('History', 'List');
    shows('No entries yet');
  });

  test('the list opens on the last entry, however old', async () => {
    await launch({
      path: '/history',
      records: { weatherDays: months, episodes: [headache('2026-05-04T09:00:00+02:00')] },
    });
    await tap('List');
    expect(control('Open Monday 4 May 2026')).toBeOnTheScreen();
  });
});
