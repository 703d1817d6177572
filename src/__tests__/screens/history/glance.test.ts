import { fireEvent } from '@testing-library/react-native';
import { control, launch, screen, settle, stored, tap } from '../../support/app';
import { dose, headache, medicine, spell } from '../../support/samples';

const path = '/history';
const DAY_NINE = { firstLaunchAt: '2027-03-02T09:00:00+01:00' };

test('a day in bed is not ticked, and a preventive marks its start but no medicine day', async () => {
  await launch({
    path,
    records: {
      dailyLogs: [{ date: '2027-03-02', dizziness: 0, inBed: true, earLeft: { ringing: 4 } }],
      medications: [medicine('Propranolol', 'other', { isPreventive: true, preventiveStart: '2027-03-04' })],
      doses: [dose('Propranolol', '2027-03-04T08:00:00+01:00')],
    },
  });
  expect(control('Tuesday 2 March 2027, no dizziness; other symptoms')).toBeOnTheScreen();
  expect(control('Thursday 4 March 2027, not recorded; Propranolol started')).toBeOnTheScreen();
  for (const count of ['0 days with rescue medicine', '1 day in bed', 'Off work, not recorded'])
    expect(control(count)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/headache day/)).toBeNull();
});

test('each count stands beside last month’s, and a locked spell gives away no length', async () => {
  const episodes = [spell('2027-03-03T08:00:00+01:00', { endedAt: '2027-03-03T08:42:10+01:00' })];
  await launch({
    path,
    settings: DAY_NINE,
    records: { episodes, dailyLogs: [{ date: '2027-02-03', dizziness: 0 }] },
  });
  expect(control('1 vertigo day, 0 free, 9 not recorded')).toBeOnTheScreen();
  expect(control('February: 0 vertigo days, 1 free, 27 not recorded')).toBeOnTheScreen();
  for (const view of ['Calendar', 'Year']) {
    await tap(view);
    expect(screen.getByText(/left out of the number and length/)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/42 min|spell/).length).toBe(0);
  }
});

test('a locked month has no number of spells, and a month with open ones says what it leaves out', async () => {
  const episodes = ['02-03', '03-03', '03-09'].map((date) =>
    spell(`2027-${date}T08:00:00+01:00`, { endedAt: `2027-${date}T08:00:20+01:00` }),
  );
  await launch({ path, settings: DAY_NINE, records: { episodes } });
  expect(control('1 spell, 20 seconds in all, not counting locked')).toBeOnTheScreen();
  expect(control('February: Spells, locked')).toBeOnTheScreen();
  await tap('Fill in missed days');
  expect(screen.getAllByText(/^Logged/).map(({ props }) => props.children)).toEqual(['Logged: 1 spell']);
});

test('the year is the last twelve months, and a column or a row of its trend opens the month', async () => {
  const episodes = ['2026-03-31', '2026-04-01'].map((date) => headache(`${date}T08:00:00+02:00`));
  await launch({ path, records: { episodes } });
  await tap('Year');
  const chart = control(/^Chart of 12 months: 1 headache day of 1 recorded.*12 months with few or no days/);
  expect(control('April 2026, 1 headache day of 1 recorded')).toHaveTextContent(/1\?$/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent.press(screen.UNSAFE_getAllByProps({ tabIndex: -1 })[0]!);
  await settle();
  expect(control('April 2026, choose a month')).toBeOnTheScreen();
  await tap('Year', 'Previous year', 'Table', 'March 2026, 1 headache day of 1 recorded, few days recorded');
  expect(control('Tuesday 31 March 2026, headache: 1 episode')).toBeOnTheScreen();
  await tap('Today', 'Year');
  expect(control('Next year')).toBeDisabled();
});

test('missed days take one tap each and stay in place; a locked one keeps and hides what it had', async () => {
  const dailyLogs = [
    { date: '2027-03-09', dizziness: 1 as const, headacheLevel: 'none' as const },
    { date: '2027-03-04', dizziness: 3 as const },
  ];
  await launch({ path, settings: DAY_NINE, records: { dailyLogs } });
  await tap('Fill in missed days');
  expect(screen.queryByLabelText(/^Tuesday 9 March, /)).toBeNull();
  expect(control('Thursday 4 March, dizziness, strong')).not.toBeSelected();
  await tap('Monday 8 March, dizziness, none', 'Monday 8 March, headache, mild');
  await tap('Thursday 4 March, dizziness, none', 'Thursday 4 March, headache, half');
  expect(control('Monday 8 March, headache, mild')).toBeSelected();
  expect(screen.getByText('Earlier answers were kept')).toBeOnTheScreen();
  expect((await stored()).dailyLogs).toMatchObject([
    dailyLogs[0],
    { date: '2027-03-04', dizziness: 3, headacheLevel: 'half' },
    { date: '2027-03-08', dizziness: 0, headacheLevel: 'mild' },
  ]);
});

test('a day is rated in place, and a locked day shows no rating', async () => {
  const dailyLogs = [{ date: '2027-03-07', dizziness: 3 as const }];
  await launch({ path: '/history/2027-03-08', settings: DAY_NINE, records: { dailyLogs } });
  await tap('Dizziness, slight', 'Previous day');
  for (const level of ['slight', 'strong']) expect(control(`Dizziness, ${level}`)).not.toBeSelected();
  await tap('Dizziness, none');
  expect((await stored()).dailyLogs).toMatchObject([dailyLogs[0], { date: '2027-03-08', dizziness: 1 }]);
});
