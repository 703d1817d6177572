import { act } from '@testing-library/react-native';
import { repository } from '@/data/diary/deviceRepository';
import { noRecords } from '@/domain/records/records';
import { openNewDiary } from '@/stores/diary/diary';
import { phone, prepare, relaunch, screen, settle, stored, tap } from '../../support/app';
import { generateDiary } from '../../support/generateDiary';
import { CACHE } from '../../support/memoryDisk';
import { headache } from '../../support/samples';
import {
  OLD,
  RECENT,
  catchUp,
  copyFile,
  copyFiles,
  launchAndCopy,
  loseStore,
  stopSpell,
  storedKey,
} from '../../support/secondCopy';

const OTHER = headache('2026-01-05T10:00:00+01:00');
const TAPPED = { kind: 'headache', startedAt: expect.stringContaining('2027-03-10T14:32') };
const monthsIn = (names: string[]) =>
  [...new Set(names.flatMap((name) => /\/(\d{4}-\d\d)\b/.exec(name)?.[1] ?? []))].sort();

async function copiedEpisodes() {
  phone.storage.before = undefined;
  await loseStore();
  await tap('Restore my diary');
  return (await stored()).episodes;
}

async function replaceDiary() {
  await act(async () => {
    await repository.replace({ ...noRecords(), episodes: [OTHER] }, (settings) => settings);
    await openNewDiary();
  });
  await settle();
}

test('with ten years stored, launch and a tap touch only recent keys and files', async () => {
  await launchAndCopy({ records: generateDiary({ today: '2027-03-10', days: 3650, intensity: 0.2 }) });
  expect(copyFiles().length).toBeGreaterThan(120);
  expect([...phone.storage.disk.files.keys()]).toEqual(copyFiles());
  phone.storage.log = [];
  phone.storage.disk.written = [];
  await relaunch();
  await catchUp();
  expect(monthsIn(phone.storage.disk.written)).toEqual(['2027-01', '2027-02', '2027-03']);
  expect(monthsIn(phone.storage.log.map(({ key }) => key))[0]! >= '2026-11').toBe(true);
  phone.storage.log = [];
  phone.storage.disk.written = [];
  await tap('Hurts now');
  expect(monthsIn(phone.storage.log.map(({ key }) => key))).toEqual(['2027-03']);
  expect(monthsIn(phone.storage.disk.written)).toEqual(['2027-03']);
  expect(phone.storage.disk.written.filter((uri) => !uri.endsWith('.tmp'))).toEqual([]);
});

test('a stopped spell is in the copy once, and a deleted record not at all', async () => {
  await launchAndCopy();
  await tap('Hurts now', /^Undo/, 'Vertigo', 'Dizzy now');
  await stopSpell();
  expect(await copiedEpisodes()).toMatchObject([
    OLD,
    RECENT,
    { kind: 'vertigo', endedAt: expect.any(String) },
  ]);
});

test('a tap is saved though the copy cannot be written, which spoils no file and is made up for', async () => {
  await launchAndCopy();
  const good = phone.storage.disk.files.get(copyFile('2027-03'));
  phone.storage.disk.full = true;
  await tap('Hurts now');
  expect(screen.getByText('Saved 14:32')).toBeOnTheScreen();
  expect(phone.storage.disk.files.get(copyFile('2027-03'))).toEqual(good);
  phone.storage.disk.full = false;
  await relaunch({ now: '2027-09-01T09:00:00+02:00' });
  await catchUp();
  expect(await copiedEpisodes()).toMatchObject([OLD, RECENT, TAPPED]);
});

test.each([
  ['all files', () => copyFiles()],
  ['one file', () => [copyFile('2025-06')]],
])('a copy that the system purged of %s is rebuilt', async (_, purged) => {
  await launchAndCopy();
  purged().forEach((uri) => phone.storage.disk.files.delete(uri));
  await relaunch();
  await catchUp();
  expect(await copiedEpisodes()).toEqual([OLD, RECENT]);
});

test('a restore replaces the copy', async () => {
  await launchAndCopy();
  await replaceDiary();
  expect(await copiedEpisodes()).toEqual([OTHER]);
});

test('damage never reaches the copy, and what is logged after it does', async () => {
  await launchAndCopy();
  phone.storage.values.set(storedKey('2027-03'), '{"schemaVersion":1,"epis');
  phone.storage.values.set(
    storedKey('settings'),
    '{"schemaVersion":1,"settings":{"mode":"headache","alertsOn":3}}',
  );
  await relaunch();
  await catchUp();
  await tap('Hurts now');
  expect(await copiedEpisodes()).toMatchObject([OLD, RECENT, TAPPED]);
  expect(screen.queryByLabelText('I understand')).toBeNull();
});

test('an unreadable part leaves its good copy alone', async () => {
  await launchAndCopy();
  phone.storage.fail((operation, key) => operation === 'get' && key.endsWith('2027-03'));
  await relaunch();
  await catchUp();
  expect(await copiedEpisodes()).toEqual([OLD, RECENT]);
});

test('an edit that failed does not leak into the diary that replaces it', async () => {
  await launchAndCopy();
  phone.storage.fail((operation) => operation === 'set');
  await tap('Hurts now');
  phone.storage.before = undefined;
  await replaceDiary();
  expect(screen.queryByLabelText('Retry')).toBeNull();
  await tap('Vertigo', 'Dizzy now');
  expect((await stored()).episodes).toMatchObject([{ kind: 'vertigo' }, OTHER]);
});

test('launch clears what an interrupted restore and an interrupted share left behind', async () => {
  await prepare({ records: { episodes: [OLD] } });
  phone.storage.values.set('diary/9/2020-01', '{"schemaVersion":1}');
  phone.storage.disk.files.set(`${CACHE}/outgoing/1/diary.csv`, Buffer.from('date'));
  await relaunch();
  expect(phone.storage.values.has('diary/9/2020-01')).toBe(false);
  expect(phone.storage.disk.under(`${CACHE}/outgoing`)).toEqual([]);
  expect((await stored()).episodes).toEqual([OLD]);
});
