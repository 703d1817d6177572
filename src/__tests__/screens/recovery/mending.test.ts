import { readBackup } from '@/data/backup/readBackup';
import { openLink, phone, prepare, relaunch, screen, stored, storedSettings, tap } from '../../support/app';
import { NOW, medicine, spell } from '../../support/samples';
import {
  OLD,
  RECENT,
  catchUp,
  copyFile,
  launchAndCopy,
  stopSpell,
  storedKey,
} from '../../support/secondCopy';

const STOPPED = spell('2027-03-10T09:00:00+01:00', { endedAt: '2027-03-10T09:20:00+01:00' });
const START = {
  records: { episodes: [OLD, RECENT, STOPPED], medications: [medicine('Aspirin', 'simpleAnalgesic')] },
  settings: {
    emergencyNumber: '999',
    emergencyCountry: 'DE',
    reminderTime: '20:30',
    customSigns: ['Thirst'],
  },
};
const MENDED = /mended that from its second copy/;
const DAMAGED = /is damaged or missing/;

const remove = (name: string) => phone.storage.values.delete(storedKey(name));
const alter = (name: string, how: (text: string) => string) =>
  phone.storage.values.set(storedKey(name), how(phone.storage.values.get(storedKey(name))!));
const lastShared = () => phone.storage.disk.shared.at(-1)!.bytes;

test.each<[string, () => unknown]>([
  ['a recent month is gone', () => remove('2027-03')],
  ['an old month is gone', () => remove('2025-06')],
  ['the medicines are gone', () => remove('medications')],
  ['a month is gone, with no contents list as in version 1', () => ['2025-06', 'contents'].map(remove)],
  ['a month lacks its last character', () => alter('2027-03', (text) => text.slice(0, -1))],
  ['“endedAt” has become “endedAu”', () => alter('2027-03', (text) => text.replace('endedAt', 'endedAu'))],
  ['the settings are cut short', () => alter('settings', (text) => text.slice(0, 40))],
])('when %s, the copy mends it and the user is told until they have read that', async (_, spoil) => {
  await launchAndCopy(START);
  const before = [await stored(), await storedSettings()];
  spoil();
  await relaunch();
  expect([await stored(), await storedSettings()]).toEqual(before);
  expect(screen.queryByText(DAMAGED)).toBeNull();
  await catchUp();
  expect(phone.storage.disk.files.get(copyFile('2025-06'))?.toString()).toContain(OLD.id);
  await relaunch();
  expect(screen.getByText(MENDED)).toBeOnTheScreen();
  await tap('Got it');
  expect(screen.queryByText(MENDED)).toBeNull();
});

test('a spell that is lost while it runs can still be stopped', async () => {
  await launchAndCopy();
  await tap('Vertigo', 'Dizzy now');
  remove('ongoing');
  await stopSpell();
  expect((await stored()).episodes).toMatchObject([OLD, RECENT, { endedAt: expect.any(String) }]);
});

test('a store that is cleared under the open app is mended before a backup is made', async () => {
  await launchAndCopy({ ...START, path: '/settings' });
  const before = await stored();
  phone.storage.values.clear();
  await tap('Save backup');
  expect(readBackup(lastShared())).toMatchObject({ records: before, incomplete: [] });
  expect(screen.getByText(MENDED)).toBeOnTheScreen();
  await relaunch();
  expect(screen.queryByText('Restore your diary?')).toBeNull();
});

describe('with no copy', () => {
  test('a missing month is reported, a backup names it, and it can be exported and dismissed', async () => {
    await prepare(START);
    remove('2025-06');
    await relaunch();
    expect(screen.getByText(/June 2025 is damaged or missing/)).toBeOnTheScreen();
    await openLink('/settings');
    await tap('Save backup');
    expect(readBackup(lastShared()).incomplete).toEqual(['2025-06']);
    await tap('Export or dismiss', 'Export as it is');
    expect(lastShared().toString()).toContain(RECENT.id);
    await tap('Remove what is damaged');
    expect(screen.queryByText(DAMAGED)).toBeNull();
    await tap('Save backup');
    expect(readBackup(lastShared())).toMatchObject({
      incomplete: [],
      records: { episodes: [RECENT, STOPPED] },
    });
  });

  test('a spell whose end is damaged does not run again, and the next save leaves its text alone', async () => {
    await prepare({ ...START, settings: { mode: 'headache' } });
    alter('2027-03', (text) => text.replace('endedAt', 'endedAu'));
    await relaunch();
    expect(screen.queryByLabelText(/Stop/)).toBeNull();
    expect(screen.getByText(DAMAGED)).toBeOnTheScreen();
    await tap('Hurts now');
    expect(phone.storage.values.get(storedKey('2027-03'))).toContain(`"endedAu":"${STOPPED.endedAt}"`);
  });

  test('settings that are cut short are reported, and keep the emergency number and the trial', async () => {
    await prepare(START);
    alter('settings', (text) => text.slice(0, 20));
    await relaunch();
    expect(screen.getByText(/Your settings are damaged/)).toBeOnTheScreen();
    await tap('Export or dismiss', 'Remove what is damaged');
    expect(screen.queryByText(/Your settings are damaged/)).toBeNull();
    expect(await storedSettings()).toMatchObject({ firstLaunchAt: NOW, emergencyNumber: '999' });
    await tap('Dizzy now', 'Call 999');
    expect(phone.openedUrls).toEqual(['tel:999']);
  });

  test('a lost first day is reported, and Look-back still opens', async () => {
    await prepare(START);
    ['settings', 'contents'].forEach(remove);
    await relaunch();
    expect(screen.getByText(/The date you started was lost/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/look.back/i)).toBeOnTheScreen();
  });

  test('a pointer changed from 2 to 1 opens the diary, not first launch', async () => {
    await prepare(START);
    phone.storage.values.set('current', '1');
    await relaunch();
    await catchUp();
    expect(screen.getByLabelText('Dizzy now')).toBeOnTheScreen();
    expect((await stored()).episodes).toEqual([OLD, RECENT, STOPPED]);
  });
});
