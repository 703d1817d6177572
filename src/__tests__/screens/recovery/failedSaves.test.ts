import { act } from '@testing-library/react-native';
import { put } from '@/domain/records/edits';
import { save } from '@/stores/diary/saving';
import { launch, phone, prepare, relaunch, screen, settle, stored, tap, type, wait } from '../../support/app';
import { NOW, headache } from '../../support/samples';

const settings = { mode: 'headache' as const };

function fillStorage() {
  phone.storage.before = (operation) => {
    if (operation === 'set') throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  };
}

test('a full store is named as the cause, and another failure is not', async () => {
  await launch({ settings });
  phone.storage.fail((operation) => operation === 'set');
  await tap('Hurts now');
  expect(screen.getByText('Storage reported an error.')).toBeOnTheScreen();
  fillStorage();
  await tap('Retry');
  expect(screen.getByText('Storage is full. Free some space.')).toBeOnTheScreen();
});

test('a month from a newer version asks for the update', async () => {
  await prepare({ settings, records: { episodes: [headache('2027-03-01T09:00:00+01:00')] } });
  const key = [...phone.storage.values.keys()].find((name) => name.endsWith('2027-03'))!;
  phone.storage.values.set(key, '{"schemaVersion":99}');
  await relaunch();
  await tap('Hurts now');
  expect(screen.getByText(/^A newer version of the app wrote this part/)).toBeOnTheScreen();
});

test('an invalid record is refused with that cause, and holds nothing up', async () => {
  await launch({ settings });
  act(() => void save(put('episodes', headache(NOW, { endedAt: '2027-03-09T08:00:00+01:00' }))));
  await settle();
  expect(screen.getByText('Not saved: Headache at 14:32 would not be a valid entry.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Retry')).toBeNull();
  await tap('Hurts now');
  expect((await stored()).episodes).toHaveLength(1);
});

test('with a full store each answer costs one try, and the first save that works stores them all', async () => {
  const record = headache('2027-03-10T09:00:00+01:00');
  await launch({ settings, records: { episodes: [record] } });
  fillStorage();
  await tap('Mild', /^Headache, 09:00/);
  const tries = () =>
    phone.storage.log.filter(({ operation, key }) => operation === 'set' && key.startsWith('diary')).length;
  const before = tries();
  for (const text of ['a', 'ab', 'abc', 'abcd']) {
    await type('Notes', text);
    await wait(1_000);
  }
  expect(tries() - before).toBe(4);
  phone.storage.before = undefined;
  await tap('Nausea');
  expect(await stored()).toMatchObject({
    episodes: [{ notes: 'abcd', symptoms: ['Nausea'] }],
    dailyLogs: [{ headacheLevel: 'mild' }],
  });
});
