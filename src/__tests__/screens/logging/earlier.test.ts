import { coveredDates, durationSec } from '@/domain/logging/episodes';
import { control, launch, phone, pick, screen, stored, tap } from '../../support/app';
import { dose, headache, medicine, spell } from '../../support/samples';

const episodes = async () => (await stored()).episodes;
const medications = [medicine('Ibuprofen', 'simpleAnalgesic', { strength: '400 mg' })];
const openEarlier = (mode: 'vertigo' | 'headache', records = {}) =>
  launch({ path: '/earlier', settings: { mode }, records: { medications, ...records } });

test('needs a day, and takes no hour or length that lies in the future', async () => {
  await openEarlier('headache');
  await tap('15:00', '4 h', 'Save');
  expect(screen.getByText('Choose the day.')).toBeOnTheScreen();
  await tap('Today', 'Save');
  expect(screen.getByText('This time is in the future.')).toBeOnTheScreen();
  expect(control('16:00')).toBeDisabled();
  await tap('12:00', 'Save');
  expect(screen.getByText('That would end in the future.')).toBeOnTheScreen();
  expect(control('8 h')).toBeDisabled();
  expect(await episodes()).toEqual([]);
});

test('a three-day headache whose time is not known covers three dates, and shows no clock time', async () => {
  await openEarlier('headache');
  await tap('Another day', 'Sat 6 Mar', "Don't know the time", '3 days', 'Save');
  const [episode] = await episodes();
  expect(episode).toMatchObject({ timeUnknown: true });
  expect(coveredDates(episode)).toEqual({ from: '2027-03-06', to: '2027-03-08' });
  expect(screen.queryByText(/00:00/)).toBeNull();
});

test('one that began days ago can be given its end at once, and Undo names its date', async () => {
  await openEarlier('headache');
  await tap('Another day', 'Sun 7 Mar', '16:00');
  expect(control('3 days')).toBeDisabled();
  await tap('Give the time it ended', 'End: Today', 'End: 06:00', 'Save');
  expect(await episodes()).toMatchObject([{ endedAt: '2027-03-10T06:00:00+01:00' }]);
  expect(screen.getByText('Headache, Sun 7 Mar, 16:00')).toBeOnTheScreen();
});

test('the same medicine twice is two doses at the start, at its strength', async () => {
  await openEarlier('vertigo');
  await tap('Yesterday', '07:00', 'Exact time');
  await pick('Start minute', '45');
  await tap('30 s', 'Ibuprofen', 'Ibuprofen', 'Ibuprofen', 'Remove Ibuprofen', 'Save');
  const [episode] = await episodes();
  const taken = { takenAt: '2027-03-09T07:45:00+01:00', episodeId: episode.id, strength: '400 mg' };
  expect(durationSec(episode)).toBe(30);
  expect((await stored()).doses).toMatchObject([taken, taken]);
  await tap(/^Undo/);
  expect(await stored()).toMatchObject({ episodes: [], doses: [] });
});

test('"Still going" opens a headache, and starts the timer of a spell whose start is known', async () => {
  await openEarlier('headache');
  await tap('Yesterday', '22:00', 'Still going', 'Save');
  expect(screen.getByText('Since yesterday 22:00')).toBeOnTheScreen();
  await tap('Vertigo', 'Log an earlier one', 'Today', 'Still going', 'Save');
  expect(screen.getByText('A spell that is still going needs its start time.')).toBeOnTheScreen();
  await tap('09:00', 'Save', /^Spell running/);
  expect(screen.getByRole('timer')).toHaveTextContent('5:32:00');
  await tap('Back', 'Log an earlier one');
  expect(screen.queryByLabelText('Still going')).toBeNull();
});

test('says when it overlaps another spell', async () => {
  await openEarlier('vertigo', {
    episodes: [spell('2027-03-10T08:10:00+01:00', { endedAt: '2027-03-10T08:12:00+01:00' })],
  });
  await tap('Today', '08:00', '20 min');
  expect(screen.getByText('This overlaps another spell: Today, 08:10.')).toBeOnTheScreen();
});

test('hours are named as the phone writes them', async () => {
  phone.uses24hourClock = false;
  await openEarlier('headache');
  await tap('Yesterday', '4:00 PM', 'Save');
  expect(await episodes()).toMatchObject([{ startedAt: '2027-03-09T16:00:00+01:00', endUnknown: true }]);
});

test('in Details, an hour given for an unknown start keeps the length and takes the dose along', async () => {
  const startedAt = '2027-03-09T00:00:00+01:00';
  const record = headache(startedAt, { timeUnknown: true, endedAt: '2027-03-09T04:00:00+01:00' });
  await launch({
    path: `/episode/2027-03-09/${record.id}`,
    records: {
      medications,
      episodes: [record],
      doses: [dose('Ibuprofen', startedAt, { episodeId: record.id })],
    },
  });
  await tap('Start, Tue 9 Mar, time not known', 'Start: 18:00');
  const {
    episodes: [episode],
    doses,
  } = await stored();
  expect([episode.timeUnknown, episode.endedAt, doses[0].takenAt]).toEqual([
    undefined,
    '2027-03-09T22:00:00+01:00',
    '2027-03-09T18:00:00+01:00',
  ]);
  await tap(/^End, /, '8 h');
  expect((await episodes()).map(durationSec)).toEqual([8 * 3600]);
});
