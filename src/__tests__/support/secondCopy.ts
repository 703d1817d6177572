import { Platform } from 'react-native';
import { launch, phone, relaunch, tap, wait } from './app';
import { CACHE } from './memoryDisk';
import { headache } from './samples';
import type { Start } from './startingDiary';

export const OLD = headache('2025-06-01T09:00:00+02:00', { notes: '日本語 😀' });
export const RECENT = headache('2027-03-02T09:00:00+01:00');

export const copyFiles = () =>
  phone.storage.disk.under(`${Platform.OS === 'ios' ? CACHE : 'file:///documents'}/second-copy`);

export const copyFile = (part: string) => copyFiles().find((uri) => uri.endsWith(`/${part}.json`))!;

export const storedKey = (part: string) =>
  [...phone.storage.values.keys()].find((key) => key.endsWith(part))!;

export const catchUp = () => wait(5_000);

export async function stopSpell() {
  await wait(30_000);
  await tap('Stop', 'Save');
}

/** Opens the app in headache mode, and leaves it open until its copy is complete. */
export async function launchAndCopy(start: Start = {}) {
  await launch({ records: { episodes: [OLD, RECENT] }, settings: { mode: 'headache' }, ...start });
  await catchUp();
}

/** Opens the app after AsyncStorage has discarded everything. */
export async function loseStore(options?: Parameters<typeof relaunch>[0]) {
  phone.storage.values.clear();
  await relaunch(options);
}
