import { Platform } from 'react-native';
import {
  control,
  launch,
  phone,
  pick,
  relaunch,
  returnAt,
  screen,
  setAppState,
  stored,
  storedSettings,
  tap,
  type,
  wait,
} from '../../support/app';
import { NOW, headache, spell } from '../../support/samples';

const HEADACHE_MODE = { settings: { mode: 'headache' as const } };

test('the mode switches in one tap with a tick, hides no record, and survives a restart', async () => {
  const episodes = [
    spell('2027-03-10T09:00:00+01:00', { endUnknown: true }),
    headache('2027-03-10T10:00:00+01:00'),
  ];
  await launch({ records: { episodes } });
  await tap('Headache');
  expect(phone.haptics).toEqual(['tick']);
  await relaunch();
  for (const name of ['Hurts now', 'Lying down', "It's over", /^Dizzy spell, 09:00/, /^Headache, 10:00/])
    expect(control(name)).toBeOnTheScreen();
  expect((await stored()).episodes).toEqual(episodes);
});

test('"mild" at 23:58 and "half" at 00:01 rate two dates', async () => {
  await launch({ ...HEADACHE_MODE, now: '2027-03-10T23:58:00+01:00' });
  await tap('Mild');
  await wait(180_000);
  expect(control('Mild')).not.toBeSelected();
  await tap('Half');
  expect((await stored()).dailyLogs).toEqual([
    { date: '2027-03-10', headacheLevel: 'mild', updatedAt: '2027-03-10T23:58:00+01:00' },
    { date: '2027-03-11', headacheLevel: 'half', updatedAt: '2027-03-11T00:01:00+01:00' },
  ]);
});

test('a rating can be cleared again', async () => {
  await launch();
  await tap('Dizziness, moderate');
  expect((await stored()).dailyLogs).toEqual([{ date: '2027-03-10', dizziness: 2, updatedAt: NOW }]);
  await tap('Dizziness, moderate');
  expect((await stored()).dailyLogs).toEqual([]);
});

test.each([
  [true, 'Saved 14:32'],
  [false, 'Saved 2:32 PM'],
])('US English with the 24-hour switch %s says %s', async (uses24hourClock, text) => {
  Object.assign(phone, { languageTag: 'en-US', uses24hourClock });
  await launch(HEADACHE_MODE);
  await tap('Hurts now');
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Hurts now within 60 s reopens the same entry; later it adds one, which Undo takes back', async () => {
  await launch(HEADACHE_MODE);
  await tap('Hurts now', 'Severity, severe', 'Done');
  await wait(60_000);
  await tap('Hurts now');
  expect(control('Severity, severe')).toBeSelected();
  await tap('Done');
  await wait(1_000);
  await tap('Hurts now');
  expect((await stored()).episodes).toHaveLength(2);
  await tap(/^Undo/);
  expect((await stored()).episodes).toMatchObject([{ startedAt: NOW, severity: 3 }]);
});

test('the sheet stores each answer as it is tapped, a new medicine included', async () => {
  await launch(HEADACHE_MODE);
  await tap('Hurts now', 'Forehead', 'New medicine');
  await type('Medicine name', 'Sumatriptan');
  await pick('Medicine type', 'Triptan');
  await tap('Add medicine', 'When to call an ambulance');
  expect(screen.getByText(/worst headache ever/)).toBeOnTheScreen();
  const { episodes, doses, medications } = await stored();
  expect(episodes).toMatchObject([{ painSites: ['Forehead'] }]);
  expect(doses).toMatchObject([{ episodeId: episodes[0].id, medicationId: medications[0].id, takenAt: NOW }]);
});

test('"It\'s over" ends a headache, and is offered for 72 hours', async () => {
  await launch({
    records: { episodes: [headache('2027-03-07T14:31:00+01:00'), headache('2027-03-07T14:33:00+01:00')] },
  });
  await tap("It's over");
  expect((await stored()).episodes.map(({ endedAt }) => endedAt)).toEqual([undefined, NOW]);
  expect(screen.queryByLabelText("It's over")).toBeNull();
});

test('logged at 08:00 on 10 March in Auckland, it stays so in London', async () => {
  phone.zone = 'Pacific/Auckland';
  await launch({ ...HEADACHE_MODE, now: '2027-03-10T08:00:00+13:00' });
  await tap('Hurts now', 'Done');
  phone.zone = 'Europe/London';
  await returnAt('2027-03-09T22:00:00Z');
  expect(control(/^Headache, Wed 10 Mar, 08:00/)).toBeOnTheScreen();
  await tap('Vertigo', 'Dizzy now');
  expect(control('Call 999')).toBeOnTheScreen();
  expect((await stored()).episodes.map(({ startedAt }) => startedAt).sort()).toEqual([
    '2027-03-09T22:00:00+00:00',
    '2027-03-10T08:00:00+13:00',
  ]);
});

test('on iOS a cover hides the diary from the app switcher', async () => {
  await launch();
  await setAppState('inactive');
  expect(screen.queryAllByTestId('switcher-cover')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await setAppState('active');
  expect(screen.queryByTestId('switcher-cover')).toBeNull();
});

describe('first launch', () => {
  test('takes four taps, and stores no emergency number that was not edited', async () => {
    await launch({ fresh: true });
    await tap('I understand', 'Send', 'Skip', 'Headache');
    expect(control('Hurts now')).toBeOnTheScreen();
    const settings = await storedSettings();
    expect(settings).toMatchObject({ mode: 'headache', usageOptIn: true, firstLaunchAt: NOW });
    expect(settings.emergencyNumber).toBeUndefined();
  });

  test('asks for the number in a country that the table lacks, and keeps it for that country', async () => {
    phone.zone = 'America/Lima';
    await launch({ fresh: true });
    expect(screen.getByText(/112 is a guess/)).toBeOnTheScreen();
    await type('Emergency number', 'ambulance');
    await tap('I understand');
    expect(screen.getByText(/Enter a phone number/)).toBeOnTheScreen();
    await type('Emergency number', '1 06');
    await tap('I understand', "Don't send", 'Skip', 'Vertigo', 'Dizzy now');
    expect(control('Call 106')).toBeOnTheScreen();
    phone.zone = 'Australia/Sydney';
    await returnAt('2027-03-10T15:00:00+01:00');
    expect(control('Call 000')).toBeOnTheScreen();
  });
});
