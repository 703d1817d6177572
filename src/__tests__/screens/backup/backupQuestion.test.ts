import { launch, phone, relaunch, returnAt, screen, tap } from '../../support/app';
import { headache } from '../../support/samples';

const isAsked = () => screen.queryByText('Time for a backup?') !== null;

/** Long ago, where launch does not read. */
const start = (entries: number, lastBackupAt?: string) =>
  launch({
    records: {
      episodes: Array.from({ length: entries }, (_, day) => headache(`2026-05-${day + 10}T10:00:00+02:00`)),
    },
    settings: { lastBackupAt },
  });

test.each([
  [19, undefined, false],
  [20, undefined, true],
  [20, '2027-02-09T10:00:00+01:00', false],
  [20, '2027-02-08T10:00:00+01:00', true],
])('with %i entries and the last backup at %s, Home asks for one: %s', async (entries, at, asked) => {
  await start(entries, at);
  expect(isAsked()).toBe(asked);
  expect(screen.queryByText('Yesterday?') === null).toBe(asked);
});

test('saving a backup answers the question', async () => {
  await start(20);
  await tap('Save backup');
  expect(phone.storage.disk.shared).toHaveLength(1);
  expect(isAsked()).toBe(false);
});

test('dismissing it puts it off for 30 days', async () => {
  await start(20);
  await tap('Dismiss');
  await relaunch({ now: '2027-04-08T10:00:00+02:00' });
  expect(isAsked()).toBe(false);
  await returnAt('2027-04-09T10:00:00+02:00');
  expect(isAsked()).toBe(true);
});
