import { control, launch, screen, tap } from '../../support/app';
import { weatherOn } from '../../support/samples';
import { shows } from '../../support/weather';

const weatherDays = [
  weatherOn('2025-12-24', 990, 9),
  weatherOn('2027-03-01', 1000, 6),
  weatherOn('2027-03-02', 1000.1, 9),
  weatherOn('2027-03-03', 1004, 7),
  weatherOn('2027-03-04', 998, 5.9),
  weatherOn('2027-03-05', 1010, 0),
  // Not recorded, so in neither group.
  weatherOn('2027-03-06', 990, 9),
];
// The 7th has no weather, so it is in neither group.
const dailyLogs = (['mild', 'half', 'none', 'none', 'none', undefined, 'mild'] as const).flatMap(
  (headacheLevel, day) => (headacheLevel ? { date: `2027-03-0${day + 1}`, headacheLevel } : []),
);

test.each([
  ['hPa', '6 hPa', '1000 hPa'],
  ['mmHg', '4.5 mmHg', '750.1 mmHg'],
] as const)(
  "days with and without a large fall and a deep low are counted by the alerts' cut-offs, in %s",
  async (pressureUnit, fall, low) => {
    await launch({
      path: '/insights',
      pro: true,
      records: { weatherDays, dailyLogs },
      settings: { mode: 'headache', pressureUnit },
    });
    for (const count of [
      `Pressure fell ${fall} or more within 6 h: 2 of 3 days`,
      'No large pressure fall: 0 of 2 days',
      `Pressure of ${low} or less: 1 of 2 days`,
      'No deep low: 1 of 3 days',
    ])
      expect(control(count)).toBeOnTheScreen();
  },
);

test('weather starts no diary', async () => {
  await launch({ path: '/insights', pro: true, records: { weatherDays } });
  shows('Nothing to count yet');
  screen.unmount();
  await launch({ path: '/insights', pro: true, records: { weatherDays, dailyLogs } });
  await tap('Month');
  expect(control('Previous month')).toBeDisabled();
});
