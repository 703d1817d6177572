import { repository, secondCopy } from '@/data/diary/deviceRepository';
import { change } from '@/domain/records/edits';
import { COLLECTIONS } from '@/domain/records/records';
import { openLink, phone, relaunch, screen, settle, stored, storedSettings, tap } from '../../support/app';
import { generateDiary } from '../../support/generateDiary';
import { NOW, spell } from '../../support/samples';
import {
  OLD,
  RECENT,
  catchUp,
  copyFile,
  copyFiles,
  launchAndCopy,
  loseStore,
  stopSpell,
} from '../../support/secondCopy';

const LATER = '2027-03-11T08:00:00+01:00';
const offer = () => screen.queryByText('Restore your diary?');
const setUpAgain = () => tap('I understand', "Don't send", 'Skip', 'Vertigo');

test('a discarded store comes back whole, with its settings, and is offered only once', async () => {
  const records = generateDiary({ today: '2027-03-10', days: 200 });
  await launchAndCopy({ records, settings: { mode: 'headache', customTriggers: ['Ferry'] } });
  const [before, settings] = [await stored(), await storedSettings()];
  await loseStore({ now: LATER });
  expect(screen.getByText(`${records.episodes.length} episodes`)).toBeOnTheScreen();
  expect(screen.getByText(`${records.dailyLogs.length} daily logs`)).toBeOnTheScreen();
  await tap('Restore my diary');
  expect(screen.getByLabelText('Hurts now')).toBeOnTheScreen();
  const after = await stored();
  for (const name of COLLECTIONS) expect(after[name]).toEqual(before[name]);
  expect(await storedSettings()).toEqual(settings);
  await relaunch();
  expect(offer()).toBeNull();
  await loseStore();
  expect(screen.getByText(`${records.episodes.length} episodes`)).toBeOnTheScreen();
});

test('the copy outlasts "Not now", a new first launch and a second loss', async () => {
  await launchAndCopy({ settings: { customTriggers: ['Ferry'], mode: 'headache' } });
  await loseStore({ now: LATER });
  await catchUp();
  await tap('Not now');
  await setUpAgain();
  await tap('Dizzy now');
  await stopSpell();
  await catchUp();
  await loseStore();
  await tap('Not now');
  await setUpAgain();
  await relaunch();
  await tap('Restore my diary');
  expect((await stored()).episodes).toMatchObject([OLD, RECENT, { kind: 'vertigo' }]);
  expect(await storedSettings()).toMatchObject({
    mode: 'vertigo',
    firstLaunchAt: NOW,
    customTriggers: ['Ferry'],
  });
});

test('a link starts the timer with nothing over it, and that spell is kept', async () => {
  const forgotten = spell('2027-03-10T14:00:00+01:00');
  await launchAndCopy({ records: { episodes: [OLD, forgotten] } });
  await loseStore({ now: LATER, path: '/log/dizzy' });
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(offer()).toBeNull();
  await stopSpell();
  await tap('Restore my diary');
  const { episodes } = await stored();
  expect(episodes.map(({ startedAt }) => startedAt).sort()).toEqual([
    OLD.startedAt,
    forgotten.startedAt,
    LATER,
  ]);
});

test('a failed restore keeps the copy, and a headache that could not be stored meanwhile goes in with it', async () => {
  await launchAndCopy();
  phone.storage.fail((operation) => operation === 'set');
  await loseStore({ now: LATER, path: '/log/headache' });
  await tap('Restore my diary');
  expect(screen.getByText(/could not be restored. It is still there/)).toBeOnTheScreen();
  phone.storage.before = undefined;
  await tap('Restore my diary');
  expect((await stored()).episodes).toMatchObject([OLD, RECENT, { startedAt: LATER }]);
});

test('an edit made since a backup survives restoring that file and then the copy', async () => {
  await launchAndCopy();
  await openLink('/settings');
  await tap('Save backup');
  const edited = { ...RECENT, notes: 'Edited', updatedAt: NOW };
  await repository.commit([change('episodes', RECENT, () => edited)]);
  await settle();
  await loseStore();
  phone.storage.disk.toPick = phone.storage.disk.shared[0]?.bytes;
  await tap('Not now', 'Restore from backup', 'Replace all data');
  await relaunch();
  await tap('Restore my diary');
  expect((await stored()).episodes).toEqual([OLD, edited]);
});

test('a file that cannot be read is named, and offered when it can be', async () => {
  await launchAndCopy();
  phone.storage.disk.unreadable.add(copyFile('2025-06'));
  await loseStore();
  expect(screen.getByText(/June 2025 could not be read in full/)).toBeOnTheScreen();
  await tap('Restore my diary');
  expect((await stored()).episodes).toEqual([RECENT]);
  phone.storage.disk.unreadable.clear();
  await relaunch();
  await tap('Restore my diary');
  expect((await stored()).episodes).toEqual([OLD, RECENT]);
  expect(await storedSettings()).toMatchObject({ mode: 'headache' });
});

test('a file that the app died before moving still counts', async () => {
  await launchAndCopy();
  const { files } = phone.storage.disk;
  const uri = copyFile('2025-06');
  files.set(uri.replace('.json', '.tmp'), files.get(uri)!).delete(uri);
  await loseStore();
  expect(screen.getByText('2 episodes')).toBeOnTheScreen();
});

test('deleting the copy asks first', async () => {
  await launchAndCopy();
  await loseStore();
  await tap('Delete the copy', 'Keep the copy');
  expect(copyFiles()).not.toEqual([]);
  await tap('Delete the copy', 'Delete for good');
  expect(copyFiles()).toEqual([]);
  expect(screen.getByLabelText('I understand')).toBeOnTheScreen();
});

test('erasing removes every copy, even with one half made', async () => {
  await launchAndCopy();
  await loseStore();
  await tap('Not now');
  await setUpAgain();
  await tap('Headache', 'Hurts now');
  await Promise.all([secondCopy.catchUp(['2027-03']), repository.erase()]);
  await settle();
  await relaunch();
  await catchUp();
  expect(copyFiles()).toEqual([]);
  expect(offer()).toBeNull();
});
