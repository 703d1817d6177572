import { FORMAT } from '@/data/backup/format';
import { writeBackup } from '@/data/backup/writeBackup';
import { repository } from '@/data/diary/deviceRepository';
import { SETTINGS, withEdits, type PartName } from '@/data/diary/parts';
import { readableParts } from '@/data/diary/reads';
import { combineRecords } from '@/domain/records/combining';
import { mergeRecords, type Records } from '@/domain/records/records';
import { dateOf } from '@/domain/time/timestamps';
import { csvArchive } from '@/reports/csv';
import { shareFile } from '@/services/device/files';
import { now } from '@/stores/clock';
import { updateDiary, useDiary } from '@/stores/diary/diary';
import { betweenSaves } from '@/stores/diary/saving';
import { changeSettings, currentSettings, useSettings } from '@/stores/diary/settings';
import { countFeature } from '@/stores/usage';
import { UNKNOWN_MEDICINE } from '@/wording/medicines';

export interface WholeDiary {
  records: Records;
  /** The parts that could not be read, or not in full. */
  incomplete: PartName[];
}

/** Every record, with those that are locked and those that could not be stored yet. */
export const readWholeDiary = (): Promise<WholeDiary> =>
  betweenSaves(async () => {
    const { parts } = await repository.read('all');
    const lacking = Object.entries(parts).filter(([, { state }]) => state !== 'whole');
    const incomplete = lacking.map(([name]) => name);
    // Damage in a part that no screen has read yet gets its note too.
    updateDiary(({ reads }) => ({ reads: { ...Object.fromEntries(lacking), ...reads } }));
    const { view, unsaved } = useDiary.getState();
    const edits = unsaved.flatMap((entry) => entry.edits);
    const records = mergeRecords(Object.values(withEdits(readableParts(parts), edits)));
    // What storage has lost since it was read may still be on screen.
    const held = incomplete.flatMap((name) => view[name] ?? []);
    return { records: held.length > 0 ? combineRecords(...held, records) : records, incomplete };
  });

/** Resolves to the parts that the file lacks. */
export async function saveBackup(): Promise<PartName[]> {
  const diary = await readWholeDiary();
  const incomplete = [...diary.incomplete, ...(useSettings.getState().damaged ? [SETTINGS] : [])];
  const exportedAt = now();
  await shareFile({
    name: `${FORMAT}-backup-${dateOf(exportedAt)}.json`,
    mimeType: 'application/json',
    content: writeBackup({ ...diary, incomplete, exportedAt, settings: currentSettings() }, UNKNOWN_MEDICINE),
  });
  countFeature('backup');
  await changeSettings({ lastBackupAt: exportedAt });
  return incomplete;
}

/** Resolves to the parts that the file lacks. */
export async function exportCsv(): Promise<PartName[]> {
  const { records, incomplete } = await readWholeDiary();
  await shareFile({
    name: `${FORMAT}-csv-${dateOf(now())}.zip`,
    mimeType: 'application/zip',
    content: csvArchive(records),
  });
  countFeature('csv');
  return incomplete;
}
