import { unzipSync } from 'fflate';
import { readBackup } from '@/data/backup/readBackup';
import { noRecords } from '@/domain/records/records';
import {
  launch,
  openLink,
  phone,
  prepare,
  relaunch,
  screen,
  stored,
  storedSettings,
  tap,
} from '../../support/app';
import { backupFile } from '../../support/backups';
import { FULL } from '../../support/faultyStorage';
import { NOW, headache } from '../../support/samples';

const OLD = headache('2026-10-05T10:00:00+02:00');
const OTHER = headache('2027-03-09T10:00:00+01:00');
const START = { records: { episodes: [OLD] }, path: '/settings' };

const sharedBackup = () => readBackup(phone.storage.disk.shared.at(-1)!.bytes);
const shows = (text: string | RegExp) => expect(screen.getByText(text)).toBeTruthy();

async function chooseOther() {
  phone.storage.disk.toPick = backupFile({ episodes: [OTHER], settings: {} });
  await tap('Restore from backup');
}

test('restore waits for the confirmation, and a file without settings leaves the user in Settings', async () => {
  await launch({ ...START, pro: true, settings: { mode: 'headache' } });
  await tap('Restore from backup');
  expect(screen.queryByText('Not restored')).toBeNull();
  await chooseOther();
  await tap('Cancel');
  expect((await stored()).episodes).toEqual([OLD]);
  await tap('Restore from backup', 'Replace all data');
  shows('Diary restored');
  shows('Save backup');
  expect((await stored()).episodes).toEqual([OTHER]);
  expect(await storedSettings()).toMatchObject({ firstLaunchAt: NOW, mode: 'headache', entitlement: 'pro' });
});

test('a write that fails halfway through a restore leaves the old diary whole', async () => {
  await launch(START);
  await chooseOther();
  phone.storage.fail((operation, key) => operation === 'set' && key === 'diary/3/settings');
  await tap('Replace all data');
  shows(/could not be stored/);
  expect(screen.queryByText(/space/)).toBeNull();
  phone.storage.before = undefined;
  await relaunch();
  expect((await stored()).episodes).toEqual([OLD]);
});

test('a restore that took effect before storage failed is not called a failure', async () => {
  await launch(START);
  await chooseOther();
  let failures = 0;
  phone.storage.before = (operation, key) => {
    if (key !== 'current' || failures === 2) return;
    if (operation === 'set' && phone.storage.values.has('diary/3/settings'))
      phone.storage.values.set(key, '3');
    if (phone.storage.values.get(key) !== '3') return;
    failures++;
    throw new Error('Storage failed');
  };
  await tap('Replace all data');
  expect(failures).toBe(2);
  shows('Diary restored');
  expect((await stored()).episodes).toEqual([OTHER]);
});

test('a diary that cannot be read can be replaced from a backup', async () => {
  await prepare(START);
  phone.storage.fail((operation, key) => operation === 'get' && key.startsWith('diary/2/'));
  await relaunch();
  shows('Your diary could not be read');
  await chooseOther();
  expect(screen.getByLabelText('Episodes: unknown now, 1 in the backup')).toBeTruthy();
  await tap('Replace all data');
  shows('Diary restored');
  expect((await stored()).episodes).toEqual([OTHER]);
});

test('a backup holds what could not be stored yet, and names what could not be read', async () => {
  await launch({ ...START, path: '/', settings: { mode: 'headache' } });
  phone.storage.fail((operation, key) => operation === 'set' || key.endsWith('2026-10'));
  await tap('Mild');
  await openLink('/settings');
  await tap('Save backup');
  shows(/lacks what could not be read of the records of October 2026/);
  expect(sharedBackup()).toMatchObject({
    incomplete: ['2026-10'],
    records: { dailyLogs: [{ date: '2027-03-10', headacheLevel: 'mild' }] },
  });
});

test('a backup that could not be shared is not shown as the last one', async () => {
  await launch(START);
  phone.storage.disk.canShare = false;
  await tap('Save backup');
  shows(/No file was saved/);
  shows('No backup yet');
});

test('CSV needs Pro, even during the trial', async () => {
  await launch(START);
  await tap('Export CSV');
  expect(phone.storage.disk.shared).toEqual([]);
  await tap('One-time');
  await openLink('/settings');
  await tap('Export CSV');
  const [zip] = phone.storage.disk.shared;
  expect(zip).toMatchObject({
    name: 'vertigo-headache-diary-csv-2027-03-10.zip',
    mimeType: 'application/zip',
  });
  expect(Buffer.from(unzipSync(zip!.bytes)['episodes.csv']!).toString()).toContain(
    'Headache,2026-10-05,10:00:00',
  );
});

test('deleting all data leaves no record, setting or file, and keeps the purchase', async () => {
  await launch({ ...START, pro: true, settings: { usageOptIn: true, customSigns: ['Thirst'] } });
  await tap('Save backup', 'Delete all data', 'Delete everything', 'Cancel');
  expect((await stored()).episodes).toEqual([OLD]);
  phone.storage.disk.files.set('file:///cache/Print/left.pdf', Buffer.from('report'));
  await tap('Delete all data', 'I am sure', 'Delete everything');
  shows('I understand');
  shows('All data deleted');
  expect(await stored()).toEqual(noRecords());
  expect(await storedSettings()).toMatchObject({ entitlement: 'pro', usageOptIn: false, customSigns: [] });
  expect(phone.storage.disk.under('file:///cache')).toEqual([]);
  expect([...phone.secrets.keys()]).toEqual(['receipt']);
});

const fillUp = () =>
  (phone.storage.before = (operation) => {
    if (operation === 'set') throw FULL;
  });

test('a full store is named as the cause of a failed restore, and can still be emptied', async () => {
  await launch(START);
  fillUp();
  await chooseOther();
  await tap('Replace all data');
  shows(/Storage is full/);
  await tap('Close', 'Delete all data', 'I am sure', 'Delete everything');
  shows('All data deleted');
  shows('I understand');
  expect(phone.storage.values.size).toBe(0);
});

test('a restore names what it will ignore', async () => {
  await launch(START);
  phone.storage.disk.toPick = backupFile({ meals: [1], episodes: [{ ...OTHER, mood: 3 }] });
  await tap('Restore from backup');
  shows(/will be ignored: “meals”, “episodes.mood”/);
});

test('a diary that cannot be opened can be exported as it is, and deleted', async () => {
  await prepare(START);
  const { values, disk } = phone.storage;
  values.set('current', '').set('diary/3/contents', values.get('diary/2/contents')!);
  await relaunch();
  shows(/Two diaries are stored/);
  await tap('Export as it is');
  expect(JSON.parse(disk.shared[0]!.bytes.toString())).toEqual(Object.fromEntries(values));
  await tap('Delete all data', 'I am sure', 'Delete everything');
  shows('I understand');
  expect([...values.values()].join()).not.toContain(OLD.id);
});
