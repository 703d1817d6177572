import {
  control,
  launch,
  phone,
  prepare,
  relaunch,
  screen,
  settle,
  stored,
  tap,
  wait,
} from '../../support/app';
import { NOW, headache } from '../../support/samples';

const writes = (operation: string) => operation === 'set' || operation === 'remove';
const mend = () => (phone.storage.before = undefined);

test('a failed write never says "Saved", and Retry stores the time of the tap', async () => {
  await launch({ settings: { mode: 'headache' } });
  phone.storage.fail(writes);
  await tap('Hurts now');
  expect(screen.queryByText(/^Saved/)).toBeNull();
  expect(screen.getByText(/Not stored yet: Headache at 14:32/)).toBeOnTheScreen();
  await wait(300_000);
  mend();
  await tap('Retry');
  expect((await stored()).episodes).toMatchObject([{ startedAt: NOW }]);
  expect(screen.queryByLabelText('Retry')).toBeNull();
});

test('a whole spell can be timed while storage is full, and is stored afterwards', async () => {
  await launch();
  phone.storage.fail(writes);
  await tap('Dizzy now', 'Call 112');
  await wait(65_000);
  await tap('Stop', 'Spinning', 'Save');
  expect(phone.openedUrls).toEqual(['tel:112']);
  mend();
  await tap('Retry');
  expect((await stored()).episodes).toMatchObject([
    { startedAt: NOW, endedAt: '2027-03-10T14:33:05+01:00', symptoms: ['Spinning'] },
  ]);
});

test.each(['current', 'settings', '2027-03'])(
  'a failed read of "%s" at launch gives Retry, no first launch, and no write',
  async (name) => {
    await prepare({ records: { episodes: [headache('2027-03-10T09:00:00+01:00')] } });
    const diary = () => [...phone.storage.values].filter(([key]) => !key.startsWith('device/'));
    const before = diary();
    phone.storage.fail((operation, key) => operation === 'get' && key.endsWith(name));
    await relaunch();
    expect(screen.queryByLabelText('I understand')).toBeNull();
    expect(diary()).toEqual(before);
    mend();
    await tap('Retry');
    expect(control(/^Headache, 09:00/)).toBeOnTheScreen();
  },
);

test('with storage stalled, Call and the timer work, and the spell is stored when it answers', async () => {
  await prepare();
  let answer = () => {};
  const stall = new Promise<void>((resolve) => (answer = resolve));
  phone.storage.before = () => stall;
  await relaunch();
  await wait(2_000);
  await tap('Call 112', 'Dizzy now');
  expect(phone.openedUrls).toEqual(['tel:112']);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  answer();
  await settle();
  expect((await stored()).episodes).toMatchObject([{ startedAt: '2027-03-10T14:32:02+01:00' }]);
});

test('a damaged month is named and left as it is, and logging goes on', async () => {
  await prepare({
    settings: { mode: 'headache' },
    records: { episodes: [headache('2027-03-01T09:00:00+01:00')] },
  });
  const key = [...phone.storage.values.keys()].find((name) => name.endsWith('2027-03'))!;
  phone.storage.values.set(key, '{"schemaVersion":1,"epis');
  await relaunch();
  expect(screen.getByText(/March 2027 is damaged/)).toBeOnTheScreen();
  await tap('Hurts now');
  expect(phone.storage.values.get(key)).toBe('{"schemaVersion":1,"epis');
  expect((await stored()).episodes).toMatchObject([{ startedAt: NOW }]);
});
