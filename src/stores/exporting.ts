import { FORMAT } from '@/data/backup/format';
import { writeBackup } from '@/data/backup/writeBackup';
import { repository } from '@/data/deviceRepository';
import { withEdits, type PartName } from '@/data/parts';
import { readableParts } from '@/data/repository';
import { mergeRecords, type Records } from '@/domain/records';
import { dateOf } from '@/domain/timestamps';
import { csvArchive } from '@/reports/csv';
import { shareFile } from '@/services/files';
import { now } from './clock';
import { useDiary } from './diary';
import { betweenSaves } from './saving';
import { changeSettings, currentSettings } from './settings';
import { countFeature } from './usage';

export interface WholeDiary {
  records: Records;
  /** The parts that could not be read, or not in full. */
  incomplete: PartName[];
}

/** Every record, with those that are locked and those that could not be stored yet. */
export const readWholeDiary = (): Promise<WholeDiary> =>
  betweenSaves(async () => {
    const { parts } = await repository.read('all');
    const unsaved = useDiary.getState().unsaved.flatMap(({ edits }) => edits);
    return {
      records: mergeRecords(Object.values(withEdits(readableParts(parts), unsaved))),
      incomplete: Object.keys(parts).filter((name) => parts[name]?.state !== 'whole'),
    };
  });

/** Resolves to the parts that the file lacks. */
export async function saveBackup(): Promise<PartName[]> {
  const diary = await readWholeDiary();
  const exportedAt = now();
  await shareFile({
    name: `${FORMAT}-backup-${dateOf(exportedAt)}.json`,
    mimeType: 'application/json',
    content: writeBackup({ ...diary, exportedAt, settings: currentSettings() }),
  });
  countFeature('backup');
  await changeSettings({ lastBackupAt: exportedAt });
  return diary.incomplete;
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
