import { act } from '@testing-library/react-native';
import {
  control,
  launch,
  openLink,
  phone,
  pick,
  relaunch,
  returnAt,
  screen,
  settle,
  stored,
  tap,
  wait,
} from '../../support/app';
import { NOW, spell } from '../../support/samples';

const episodes = async () => (await stored()).episodes;

test('the spell is stored at the tap, under the emergency signs, with the screen kept awake', async () => {
  await launch();
  await tap('Dizzy now');
  expect(await episodes()).toMatchObject([{ kind: 'vertigo', startedAt: NOW }]);
  expect(
    screen.getByText(/sudden weakness, slurred speech, worst headache ever, fainting/),
  ).toBeOnTheScreen();
  expect(phone.awake).toBe(true);
  await tap('Back');
  expect(phone.awake).toBe(false);
});

test('started at 14:00, killed at 14:01 and reopened at 14:20, the timer shows 20:00', async () => {
  await launch({ now: '2027-03-10T14:00:00+01:00' });
  await tap('Dizzy now');
  await wait(60_000);
  await relaunch({ now: '2027-03-10T14:20:00+01:00' });
  expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  expect(screen.getByRole('timer')).toHaveAccessibleName('Dizzy for 20 minutes');
  expect(await episodes()).toHaveLength(1);
});

test('a write that hangs keeps Call and Stop working, and the timer’s other buttons away for only a moment', async () => {
  await launch();
  let finish = () => {};
  const hanging = new Promise<void>((resolve) => (finish = resolve));
  phone.storage.before = (operation) => operation === 'set' && hanging;
  await tap('Dizzy now');
  for (const name of ['Call 112', 'Stop']) expect(control(name)).toBeOnTheScreen();
  await wait(300);
  for (const name of ['Back', 'Dim']) expect(control(name)).toBeOnTheScreen();
  finish();
  await settle();
  expect(await episodes()).toMatchObject([{ startedAt: NOW }]);
});

test('time in the background counts', async () => {
  await launch();
  await tap('Dizzy now');
  await returnAt('2027-03-10T16:12:00+01:00');
  expect(screen.getByRole('timer')).toHaveTextContent('1:40:00');
});

test('Back leaves it running; the bar and the log button both return to the same spell', async () => {
  await launch();
  await tap('Dizzy now', 'Back', 'Headache', 'Settings', /^Spell running/);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  await wait(120_000);
  await tap('Back', 'Home', 'Vertigo', 'Dizzy now');
  expect(screen.getByRole('timer')).toHaveTextContent('02:00');
  expect(await episodes()).toMatchObject([{ startedAt: NOW }]);
});

test('Started earlier moves the start back, and Dim is remembered', async () => {
  await launch();
  await tap(
    'Dizzy now',
    'Started earlier by 15 minutes',
    'Started earlier by 5 minutes',
    'Started earlier by 1 minute',
    'Dim',
  );
  await relaunch();
  expect(screen.getByRole('timer')).toHaveTextContent('21:00');
  expect(control('Brighten')).toBeOnTheScreen();
});

test('leaving the details without Save keeps the spell and its end', async () => {
  await launch();
  await tap('Dizzy now');
  await wait(5_000);
  await tap('Stop', 'Back');
  expect(control('Dizzy now')).toBeOnTheScreen();
  expect(await episodes()).toMatchObject([{ endedAt: '2027-03-10T14:32:05+01:00' }]);
});

describe('a spell under 5 seconds', () => {
  beforeEach(async () => {
    await launch();
    await tap('Dizzy now');
    await wait(4_000);
    await tap('Stop');
  });

  test('is kept when the question is dismissed', async () => {
    expect(screen.getByText('Discard?')).toBeOnTheScreen();
    act(() => screen.UNSAFE_getByProps({ transparent: true, animationType: 'none' }).props.onRequestClose());
    await settle();
    expect(await episodes()).toMatchObject([{ endedAt: '2027-03-10T14:32:04+01:00' }]);
  });

  test('is deleted by Discard, and comes back with Undo', async () => {
    await tap('Discard');
    expect(await episodes()).toEqual([]);
    await tap(/^Undo/);
    expect(await episodes()).toMatchObject([{ endedAt: '2027-03-10T14:32:04+01:00' }]);
  });
});

describe('a timer that has been left alone for weeks', () => {
  const old = spell('2027-01-05T20:00:00+01:00');
  beforeEach(() => launch({ records: { episodes: [old] } }));

  test('asks, beside Call, and is not stopped for the user', async () => {
    expect(screen.getByText('Is this spell still going?')).toBeOnTheScreen();
    expect(control('Call 112')).toBeOnTheScreen();
    await tap('Still going');
    expect(control('Stop')).toBeOnTheScreen();
    expect(await episodes()).toEqual([old]);
  });

  test('takes an end time, but none before the start', async () => {
    await tap('Ended at…', 'Give the time it ended', 'End: Exact time');
    expect(control('Save this end')).toBeDisabled();
    await pick('End hour', '19');
    await pick('End minute', '00');
    expect(screen.getByText('The end is before the start.')).toBeOnTheScreen();
    await pick('End hour', '21');
    await tap('Save this end');
    expect(await episodes()).toMatchObject([{ endedAt: '2027-01-05T21:00:00+01:00' }]);
  });

  test('closed after a Dizzy now tap, starts a new spell at that tap', async () => {
    await tap('Back', 'Dizzy now');
    await wait(30_000);
    await tap("Don't know");
    expect(screen.getByRole('timer')).toHaveTextContent('00:30');
    expect(await episodes()).toMatchObject([{ startedAt: NOW }, { id: old.id, endUnknown: true }]);
  });
});

test('a clock set backwards asks for the end, and never gives a negative duration', async () => {
  await launch();
  await tap('Dizzy now');
  await returnAt('2027-03-10T13:00:00+01:00');
  await tap('Still going');
  expect(screen.getByRole('timer')).toHaveTextContent('00:00');
  await tap('Stop', 'Ended at…', 'Give the time it ended', 'End: Exact time');
  await pick('End hour', '14');
  await pick('End minute', '40');
  await tap('Save this end', 'Save');
  expect(control('Dizzy now')).toBeOnTheScreen();
  expect(await episodes()).toMatchObject([{ startedAt: NOW, endedAt: '2027-03-10T14:40:00+01:00' }]);
});

test('the number is shown when calling fails', async () => {
  phone.canOpenUrls = false;
  await launch();
  await tap('Dizzy now', 'Call 112');
  expect(screen.getByText('112')).toBeOnTheScreen();
});

test('a link logs from a cold start, even before first launch, and again only returns to the spell', async () => {
  await launch({ fresh: true, path: '/log/dizzy' });
  await wait(9_000);
  await openLink('/log/dizzy');
  expect(screen.getByRole('timer')).toHaveTextContent('00:09');
  expect(await episodes()).toMatchObject([{ startedAt: NOW }]);
});
