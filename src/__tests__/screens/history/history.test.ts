import { control, launch, phone, screen, stored, tap, type } from '../../support/app';
import { dose, headache, medicine, spell } from '../../support/samples';

const path = '/history';

test('an entry from Auckland keeps its date and time in London, though that is tomorrow', async () => {
  phone.zone = 'Europe/London';
  const episodes = [headache('2027-04-01T08:00:00+13:00')];
  await launch({ path, now: '2027-03-31T22:00:00+01:00', records: { episodes } });
  expect(control(/^Headache, 08:00/)).toBeOnTheScreen();
  await tap('Next month');
  expect(control('Thursday 1 April 2027, headache: 1 episode')).toBeOnTheScreen();
  expect(control(/^1 headache day, 0 free, 0 not recorded/)).toBeOnTheScreen();
});

test('a headache from Monday 22:00 to Wednesday 06:00 is one entry of 32 h and three days', async () => {
  const episodes = [headache('2027-03-01T22:00:00+01:00', { endedAt: '2027-03-03T06:00:00+01:00' })];
  await launch({ path, records: { episodes } });
  expect(
    screen.getAllByLabelText(/March 2027, headache: 1 episode, (from the day before|into the next day)/),
  ).toHaveLength(3);
  expect(screen.getByLabelText(/^Headache, 22:00/)).toHaveTextContent(/1 d 8 h/);
  expect(control('3 headache days, 0 free, 7 not recorded')).toBeOnTheScreen();
  expect(control('1 episode, 1 day 8 hours in all')).toBeOnTheScreen();
});

test('blank days are never free, and two spells on a date are one vertigo day', async () => {
  const dailyLogs = Array.from({ length: 10 }, (_, index) => ({
    date: `2026-11-1${index}`,
    headacheLevel: index < 4 ? ('mild' as const) : ('none' as const),
  }));
  const episodes = [
    spell('2026-11-10T08:00:00+01:00', { endUnknown: true }),
    spell('2026-11-10T09:00:00+01:00', { endUnknown: true }),
    headache('2026-11-10T10:00:00+01:00'),
  ];
  await launch({ path, records: { dailyLogs, episodes } });
  await tap(
    'Year',
    'Last 12 months, choose a year',
    '2026',
    'November 2026, 1 vertigo day of 1 recorded, 4 headache days of 10 recorded',
  );
  expect(control('4 headache days, 6 free, 20 not recorded')).toBeOnTheScreen();
  expect(control('1 vertigo day, 0 free, 29 not recorded')).toBeOnTheScreen();
  expect(control('2 spells')).toBeOnTheScreen();
  expect(control('Saturday 14 November 2026, no headache')).toBeOnTheScreen();
  expect(control('Friday 20 November 2026, not recorded')).toBeOnTheScreen();
  await tap('Today');
  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

test('a day takes a past spell, and a delete can be undone', async () => {
  await launch({ path });
  await tap('Previous month', /^Sunday 28 February/, 'Previous day', 'Add dizzy spell', '12:00', 'Save');
  expect((await stored()).episodes).toMatchObject([{ startedAt: '2027-02-27T12:00:00+01:00' }]);
  await tap(/^Dizzy spell, 12:00.*add details/, 'Delete');
  expect(screen.getByText(/^Not recorded/)).toBeOnTheScreen();
  await tap(/^Undo/, 'Back');
  expect(control('Saturday 27 February 2027, vertigo: 1 spell')).toBeOnTheScreen();
});

test('search reaches the oldest month, and ignores case and accents', async () => {
  const episodes = [2019, 2024, 2025, 2026].map((year) =>
    headache(`${year}-01-05T08:00:00+01:00`, { notes: year === 2019 ? 'At the Café' : '' }),
  );
  const doses = [dose('Ibuprofène', '2027-03-09T08:00:00+01:00')];
  await launch({
    path,
    records: { episodes, doses, medications: [medicine('Ibuprofène', 'simpleAnalgesic')] },
  });
  await tap('List');
  await type('Search', 'CAFE');
  expect(screen.getByLabelText(/^Open /)).toHaveTextContent('Sat 5 Jan 2019');
  await type('Search', 'ibuprofene');
  expect(screen.getByLabelText(/^Open /)).toHaveTextContent('Tue 9 Mar');
  await tap('Headaches');
  expect(screen.getByText('No entries found')).toBeOnTheScreen();
});

test('a month that cannot be read is not shown as empty', async () => {
  await launch({ records: { episodes: [headache('2026-06-05T08:00:00+02:00')] } });
  phone.storage.fail((operation, key) => operation === 'get' && key.includes('2026-06'));
  await tap('History', 'Year', /^June 2026/);
  expect(control('Friday 5 June 2026, not read yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^Nothing recorded/)).toBeNull();
  phone.storage.before = undefined;
  await tap('Retry');
  expect(control(/^1 headache day, /)).toBeOnTheScreen();
});
