import {
  control,
  launch,
  relaunch,
  screen,
  stored,
  storedSettings,
  tap,
  type,
  wait,
} from '../../support/app';
import { headache, spell } from '../../support/samples';

const past = (date: string, more = {}) => spell(`${date}T08:00:00+01:00`, { endUnknown: true, ...more });
const DETAILS = { severity: 2, symptoms: ['Nausea'], triggers: ['Looking up'], earLeft: { ringing: 3 } };
const latest = async () => (await stored()).episodes.at(-1);
const inOrder = (names: RegExp) =>
  screen.getAllByLabelText(names).map(({ props }) => props.accessibilityLabel);

async function haveASpell() {
  await tap('Dizzy now');
  await wait(30_000);
  await tap('Stop');
}

describe('Same as last time', () => {
  test('copies the latest details, however long ago, but no notes; a second tap takes them back', async () => {
    const episodes = [
      past('2026-02-01', { severity: 1 }),
      past('2026-03-01', { ...DETAILS, notes: 'Then' }),
      past('2027-03-09'),
      headache('2027-03-08T08:00:00+01:00', { severity: 3, endUnknown: true }),
    ];
    await launch({ records: { episodes } });
    await haveASpell();
    expect(control('Same as last time')).toHaveTextContent(/Moderate · Nausea · Looking up · Left ear/);
    await tap('Spinning', 'Same as last time');
    expect(await latest()).toMatchObject({ ...DETAILS, symptoms: ['Spinning', 'Nausea'], notes: '' });
    await tap('Same as last time');
    expect(await latest()).toMatchObject({ symptoms: ['Spinning'], triggers: [] });
    expect((await latest())?.severity).toBeUndefined();
  });

  test('is not offered from a locked episode', async () => {
    await launch({
      settings: { firstLaunchAt: '2027-01-01T08:00:00+01:00' },
      records: { episodes: [past('2027-03-05', DETAILS)] },
    });
    await haveASpell();
    expect(screen.queryByLabelText('Same as last time')).toBeNull();
  });
});

test('the most used chips come first and stay put, and sections open as they were left', async () => {
  await launch({
    records: {
      episodes: [
        past('2027-03-08', { symptoms: ['Fell', 'Nausea'] }),
        past('2027-03-09', { symptoms: ['Fell'] }),
      ],
    },
  });
  await haveASpell();
  expect(inOrder(/^(Triggers|Ears|Pain location)$/)).toEqual(['Triggers', 'Ears', 'Pain location']);
  await tap('Spinning', 'Ears');
  expect(inOrder(/^(Spinning|Nausea|Fell)$/)).toEqual(['Fell', 'Nausea', 'Spinning']);
  await relaunch();
  await haveASpell();
  await tap('Left ear ringing, slight');
  expect(await latest()).toMatchObject({ earLeft: { ringing: 1 } });
});

test('a headache takes a type, and ear signs lead in vertigo mode', async () => {
  await launch();
  await tap('Warning sign');
  expect(inOrder(/^(Yawning|Louder ringing|Muffled hearing)$/)).toEqual([
    'Louder ringing',
    'Muffled hearing',
    'Yawning',
  ]);
  await tap('Close', 'Headache', 'Hurts now', 'More details', 'Type, migraine');
  expect(await latest()).toMatchObject({ headacheType: 'migraine' });
});

describe('a chip of one’s own', () => {
  const start = () =>
    launch({
      path: '/settings/chips',
      settings: { customSymptoms: ['Tiltng', 'Floaty'] },
      records: { episodes: [past('2025-03-09', { symptoms: ['Tiltng'] })] },
    });

  test.each([
    [[], 'Tiltng'],
    [['Rename it in past records too'], 'Tilting'],
  ])('is renamed, and with %j a past record says %s', async (taps, inPast) => {
    await start();
    await tap('Tiltng');
    await type('Name', 'Tilting ');
    await tap(...taps, 'Rename');
    expect((await storedSettings()).customSymptoms).toEqual(['Tilting', 'Floaty']);
    expect(await latest()).toMatchObject({ symptoms: [inPast] });
  });

  test('is removed with Undo, and records keep it', async () => {
    await start();
    await tap('Tiltng', 'Remove');
    expect((await storedSettings()).customSymptoms).toEqual(['Floaty']);
    expect(await latest()).toMatchObject({ symptoms: ['Tiltng'] });
    await tap('Undo: Removed, Tiltng');
    expect((await storedSettings()).customSymptoms).toContain('Tiltng');
  });

  test('is not pushed out by the twenty after it', async () => {
    await launch({ settings: { customSigns: Array.from({ length: 20 }, (_, index) => `Sign ${index}`) } });
    await tap('Warning sign', 'Add your own sign');
    await type('Your own sign', 'Hiccups');
    await tap('Add sign');
    expect((await storedSettings()).customSigns).toHaveLength(21);
  });
});

test('the daily log takes a note and up to eight factors of one’s own, which can be renamed', async () => {
  const seven = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
  await launch({ path: '/daily/2027-03-10', settings: { customFactors: seven } });
  await tap('Add your own factor');
  await type('Your own factor', 'constructor');
  expect(screen.getByText('The app uses this name itself. Choose another.')).toBeOnTheScreen();
  await type('Your own factor', 'Salty mael');
  await tap('Add factor', 'Salty mael, yes', 'None of these');
  expect(screen.queryByLabelText('Add your own factor')).toBeNull();
  await type('Notes', 'A long day');
  await tap('Done', 'Settings', 'Your own chips', 'Salty mael');
  await type('Name', 'Salty meal');
  await tap('Rename it in past records too', 'Rename');
  const [log] = (await stored()).dailyLogs;
  expect(log.note).toBe('A long day');
  expect(log.factors).toEqual({
    ...Object.fromEntries(seven.map((name) => [name, false])),
    'Salty meal': true,
  });
});
