import { restoredSettings } from '@/data/backup/carriedSettings';
import { checkSize, type Backup, type ReadBackup } from '@/data/backup/format';
import { readBackup } from '@/data/backup/readBackup';
import { encodeBackup } from '@/data/backup/writeBackup';
import { repository } from '@/data/diary/deviceRepository';
import type { Progress } from '@/data/diary/generations';
import { joinedLists, takeIn } from '@/domain/records/combining';
import { timestamp } from '@/domain/records/fields';
import type { Records } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import type { Timestamp } from '@/domain/time/timestamps';
import { clearTemporaryFiles, type PickedFile } from '@/services/device/files';
import { logFailure, logged } from '@/services/failureLog';
import { checkEntitlement } from '@/stores/access/entitlement';
import { now } from '@/stores/clock';
import { useDiary } from '@/stores/diary/diary';
import { currentSettings } from '@/stores/diary/settings';
import { showToast } from '@/stores/toast';
import { countFeature } from '@/stores/usage';
import { DIARY_RESTORED } from '@/wording/backup';
import { amendDiary, switchDiary } from './wholeDiary';

/** A restored diary's `firstLaunchAt` waits here until this device's own first launch is over. */
const RESTORED_START = 'restoredStart';

export async function openBackup(file: PickedFile): Promise<ReadBackup> {
  try {
    checkSize(file.size);
    const backup = readBackup(await file.bytes());
    // Throws for a diary that could not be backed up again.
    encodeBackup({ ...backup, exportedAt: now(), settings: { ...currentSettings(), ...backup.settings } });
    return backup;
  } finally {
    file.release();
  }
}

/** Those in force, unless the diary never opened and storage can be read now. */
function deviceSettings(stored: Settings): Settings {
  return useDiary.getState().generation === undefined ? stored : currentSettings();
}

async function replaceAll(
  records: Records,
  settingsFrom: (stored: Settings) => Settings,
  onProgress: Progress,
): Promise<void> {
  const before = useDiary.getState().generation ?? Infinity;
  await switchDiary(() => repository.replace(records, settingsFrom, onProgress)).catch((error: unknown) => {
    if ((useDiary.getState().generation ?? 0) <= before) throw error;
    logFailure('finishing a restore', error);
  });
}

/** With `keep`, the file's records join the device's and do not replace them. */
export async function restore(
  { records, settings, exportedAt }: Backup,
  onProgress: Progress,
  keep = false,
): Promise<void> {
  const restored = (stored: Settings): Settings => ({
    ...restoredSettings(deviceSettings(stored), settings),
    lastBackupAt: exportedAt,
  });
  const kept = (stored: Settings): Settings => ({
    ...restored(stored),
    ...joinedLists(restored(stored), deviceSettings(stored)),
  });
  if (keep)
    await amendDiary({ records: (device) => takeIn({ records }, device), settings: kept, onProgress });
  else await replaceAll(records, restored, onProgress);
  if (!currentSettings().firstLaunchAt)
    await repository
      .writeDeviceValue(RESTORED_START, settings.firstLaunchAt)
      .catch(logged('storing a restored start'));
  showToast(DIARY_RESTORED);
  countFeature('restore');
}

export const restoredStart = (): Promise<Timestamp | undefined> =>
  repository.readDeviceValue(RESTORED_START, timestamp).catch(logged('reading a restored start'));

/** The receipt stays, so a purchase is not lost with the diary. */
export async function deleteAllData(): Promise<void> {
  try {
    clearTemporaryFiles({ all: true });
    await switchDiary(() => repository.erase());
  } finally {
    await checkEntitlement();
  }
}
