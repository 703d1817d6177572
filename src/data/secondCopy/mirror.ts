import { recordsCodec, settingsCodec } from '@/data/documents';
import { STANDING_PARTS, type PartName } from '@/data/parts';
import { SETTINGS, type PartRead, type Repository } from '@/data/repository';
import { countRecords } from '@/domain/records';
import type { CopyFolder } from './folders';

/** Holds the diary's generation, and is there only while no change is missing from the copy. */
export const UP_TO_DATE = 'up-to-date';
/** Ends the name of the file for what is left of a damaged part, which goes beside the part's last good copy. */
const REMAINS = '_remains';
/** Few, so that a tap never waits long for its turn. */
const PARTS_PER_READ = 4;

export const partOfFile = (name: string): PartName => name.replace(REMAINS, '');

function copyPart(folder: CopyFolder, name: PartName, read: PartRead): void {
  if (read.state === 'failed') return;
  const file = read.state === 'whole' ? name : name + REMAINS;
  if (countRecords(read.records) > 0) folder.write(file, recordsCodec.encode(read.records));
  else folder.remove(file);
  if (read.state === 'whole') folder.remove(name + REMAINS);
}

/** Gives whether every part could be read. */
async function copyParts(repository: Repository, folder: CopyFolder, names: PartName[]): Promise<boolean> {
  // In this order a spell that has stopped reaches its month's file before it leaves the ongoing one.
  const waiting = [...new Set(names)].filter((name) => name !== SETTINGS && name !== UP_TO_DATE).sort();
  let allRead = true;
  while (waiting.length > 0) {
    const { parts } = await repository.read(waiting.splice(0, PARTS_PER_READ));
    for (const [name, read] of Object.entries(parts)) {
      copyPart(folder, name, read);
      allRead &&= read.state !== 'failed';
    }
  }
  return allRead;
}

/**
 * Brings the files of the changed parts in line with the store. With `catchUp` it also writes those that the system
 * has purged, or all of them if the copy has fallen behind.
 */
export async function mirror(
  repository: Repository,
  folder: CopyFolder,
  changed: readonly PartName[],
  catchUp: boolean,
): Promise<void> {
  const mark = folder.read(UP_TO_DATE);
  folder.remove(UP_TO_DATE);
  const { settings, damaged, generation } = await repository.read([]);
  const wasUpToDate = mark === String(generation);
  const names = [...changed];
  if (catchUp) {
    const files = folder.names().map(partOfFile);
    const stored = [...STANDING_PARTS, ...(await repository.months())];
    names.push(...(wasUpToDate ? stored.filter((name) => !files.includes(name)) : [...stored, ...files]));
  }
  if (!damaged && (catchUp || !wasUpToDate || changed.includes(SETTINGS)))
    folder.write(SETTINGS, settingsCodec.encode(settings));
  const allRead = await copyParts(repository, folder, names);
  if (allRead && (wasUpToDate || catchUp)) folder.write(UP_TO_DATE, String(generation));
}
