import { COLLECTIONS } from '@/domain/records/records';
import { launch, phone, relaunch, screen, stored, storedSettings, tap } from '../support/app';
import { backupFile, inOrder } from '../support/backups';
import { generateDiary } from '../support/generateDiary';
import { resetPhone } from '../support/phone';
import { NOW } from '../support/samples';

const LONG_AGO = '2026-11-01T09:00:00+01:00';

test('check 11: a backup restores on a fresh install, and the counts match the original', async () => {
  const records = generateDiary({ today: '2027-03-10', days: 90 });
  await launch({
    records,
    settings: { firstLaunchAt: LONG_AGO, usageOptIn: true, reminderTime: '20:30' },
    path: '/settings',
  });
  expect(screen.getByText('No backup yet')).toBeTruthy();
  await tap('Save backup');
  expect(screen.getByText('Last backup: Today, 14:32')).toBeTruthy();
  const [file] = phone.storage.disk.shared;
  expect(file?.name).toBe('vertigo-headache-diary-backup-2027-03-10.json');

  screen.unmount();
  resetPhone();
  await launch({ fresh: true });
  phone.storage.disk.toPick = file?.bytes;
  await tap('Restore from backup');
  expect(screen.getByLabelText(`Episodes: 0 now, ${records.episodes.length} in the backup`)).toBeTruthy();
  await tap('Replace all data');
  expect(screen.getByText('Diary restored')).toBeTruthy();

  const restored = await stored();
  for (const name of COLLECTIONS) expect(restored[name]).toHaveLength(records[name].length);
  expect(inOrder(restored)).toEqual(inOrder(records));

  // The disclaimer and the usage choice are still to come, even after a kill, and the trial does not start again.
  await relaunch();
  await tap('I understand', "Don't send", 'Skip', 'Vertigo');
  expect(screen.getByLabelText('Dizzy now')).toBeTruthy();
  expect(await storedSettings()).toMatchObject({
    firstLaunchAt: LONG_AGO,
    usageOptIn: false,
    reminderTime: '20:30',
  });
});

test('an invalid file is refused with its cause, and nothing changes', async () => {
  await launch({ records: generateDiary({ today: '2027-03-10', days: 5 }), path: '/settings' });
  const before = new Map(phone.storage.values);
  phone.storage.disk.toPick = backupFile({ schemaVersion: 3, exportedAt: NOW });
  await tap('Restore from backup');
  expect(screen.getByText(/newer version of the app \(format 3\)/)).toBeTruthy();
  expect(screen.queryByLabelText('Replace all data')).toBeNull();
  expect(phone.storage.values).toEqual(before);
  expect(phone.storage.disk.under('file:///cache')).toEqual([]);
});
