import { control, launch, screen, tap, type } from '../support/app';
import { dose, headache, medicine } from '../support/samples';

const DAY_NINE = { firstLaunchAt: '2027-03-02T09:00:00+01:00' };
const records = {
  episodes: [headache('2027-03-05T08:00:00+01:00', { severity: 3, notes: 'On the ferry' })],
  medications: [medicine('Sumatriptan', 'triptan')],
  doses: [dose('Sumatriptan', '2027-03-05T09:00:00+01:00')],
  dailyLogs: [{ date: '2027-03-05', menstruation: true }],
};

function expectNoLeak() {
  const secrets = /on the ferry|sumatriptan|severe|[;,] menstruation/i;
  expect(screen.queryAllByText(secrets)).toHaveLength(0);
  expect(screen.queryAllByLabelText(secrets)).toHaveLength(0);
}

test('check 6: on day 9 entries from 5 days ago are locked, and appear once Pro is bought', async () => {
  await launch({ records, settings: DAY_NINE });
  await tap('History');
  expect(control('Friday 5 March 2027, 3 locked entries')).toBeOnTheScreen();
  expect(control(/^1 headache day, /)).toBeOnTheScreen();
  expectNoLeak();
  await tap('Unlock', 'Yearly');
  expect(screen.queryByLabelText('Restore purchases')).toBeNull();
  expect(control(/^Headache, 08:00/)).toHaveTextContent(/On the ferry/);
  expect(screen.queryByLabelText('Unlock')).toBeNull();
});

test('a typed link, the year, the list, a filter and a search show nothing of a locked day', async () => {
  await launch({ records, settings: DAY_NINE, path: '/history/2027-03-05' });
  expect(screen.getByText(/This day has 3 locked entries/)).toBeOnTheScreen();
  expectNoLeak();
  await tap('Back', 'History', 'Year');
  expectNoLeak();
  await tap('List');
  expect(control('Open Friday 5 March 2027, 3 locked entries')).toBeOnTheScreen();
  expectNoLeak();
  await tap('Headaches');
  expect(screen.getByText('No entries found')).toBeOnTheScreen();
  await tap('All');
  await type('Search', 'ferry');
  expect(screen.getByText('No entries found')).toBeOnTheScreen();
});

test('an episode that reaches an open date is open, and the rest of its first day is not', async () => {
  const long = headache('2027-03-05T22:00:00+01:00', { endedAt: '2027-03-08T06:00:00+01:00' });
  await launch({
    records: { ...records, episodes: [...records.episodes, long] },
    settings: DAY_NINE,
    path: '/history',
  });
  expect(
    control('Friday 5 March 2027, headache: 1 episode, into the next day; 3 locked entries'),
  ).toBeOnTheScreen();
  expect(control(/^Headache, 22:00/)).toBeOnTheScreen();
  expectNoLeak();
});
