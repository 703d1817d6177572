import { restoredSettings } from '@/data/backup/carriedSettings';
import { checkSize, type Backup } from '@/data/backup/format';
import { readBackup } from '@/data/backup/readBackup';
import { repository } from '@/data/deviceRepository';
import type { Progress } from '@/data/generations';
import { timestamp } from '@/domain/fields';
import type { Settings } from '@/domain/settings';
import type { Timestamp } from '@/domain/timestamps';
import { clearTemporaryFiles, type PickedFile } from '@/services/files';
import { forgetOldDiary, openNewDiary, useDiary } from './diary';
import { checkEntitlement } from './entitlement';
import { betweenSaves } from './saving';
import { currentSettings } from './settings';
import { showToast } from './toast';
import { countFeature } from './usage';

/** A restored diary's `firstLaunchAt` waits here until this device's own first launch is over. */
const RESTORED_START = 'restoredStart';

export async function openBackup(file: PickedFile): Promise<Backup> {
  try {
    checkSize(file.size);
    return readBackup(await file.bytes());
  } finally {
    file.release();
  }
}

/** Screens then show what storage holds, also after a failure, which may have come after the switch. */
const switchDiary = (task: () => Promise<void>): Promise<void> =>
  betweenSaves(async () => {
    try {
      await task();
      forgetOldDiary();
    } finally {
      await openNewDiary();
    }
  });

/** Those in force, unless the diary never opened and storage can be read now. */
function deviceSettings(stored: Settings): Settings {
  return useDiary.getState().generation === undefined ? stored : currentSettings();
}

export async function restore(
  { records, settings, exportedAt }: Backup,
  onProgress: Progress,
): Promise<void> {
  const before = useDiary.getState().generation ?? Infinity;
  await switchDiary(() =>
    repository.replace(
      records,
      (stored) => ({ ...restoredSettings(deviceSettings(stored), settings), lastBackupAt: exportedAt }),
      onProgress,
    ),
  ).catch((error: unknown) => {
    if ((useDiary.getState().generation ?? 0) <= before) throw error;
  });
  if (!currentSettings().firstLaunchAt)
    await repository.writeDeviceValue(RESTORED_START, settings.firstLaunchAt).catch(() => undefined);
  showToast('Diary restored');
  countFeature('restore');
}

export const restoredStart = (): Promise<Timestamp | undefined> =>
  repository.readDeviceValue(RESTORED_START, timestamp).catch(() => undefined);

/** The receipt stays, so a purchase is not lost with the diary. */
export async function deleteAllData(): Promise<void> {
  try {
    clearTemporaryFiles({ all: true });
    await switchDiary(() => repository.erase());
  } finally {
    await checkEntitlement();
  }
}
