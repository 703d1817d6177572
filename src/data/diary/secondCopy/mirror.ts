import { recordsCodec, settingsCodec } from '@/data/diary/documents';
import { SETTINGS, UNDATED_PARTS, isMonthPart, type PartName } from '@/data/diary/parts';
import type { PartRead } from '@/data/diary/reads';
import type { Repository } from '@/data/diary/repository';
import { combineRecords } from '@/domain/records/combining';
import { countRecords } from '@/domain/records/records';
import type { CopyFolder } from './copies';

/** Holds the generation that the files are of, followed by `BEHIND` while a change may be missing from them. */
const MARK = 'up-to-date';
const BEHIND = ' behind';
/** Ends the name of the file for what is left of a damaged part, which goes beside the part's last good copy. */
const REMAINS = '_remains';
/** Few, so that a tap never waits long for its turn. */
const PARTS_PER_READ = 4;

export const partFiles = (folder: CopyFolder): string[] => folder.names().filter((name) => name !== MARK);

export const partOfFile = (name: string): PartName => name.replace(REMAINS, '');

const markedGeneration = (mark: string | null): number => parseInt(mark ?? '', 10);

/** True when the files are of a diary that the user has since replaced. */
export const isSuperseded = (folder: CopyFolder, generation: number): boolean =>
  markedGeneration(folder.read(MARK)) < generation;

/** Only a part that is whole can take anything out of the copy. */
function copyPart(folder: CopyFolder, name: PartName, read: PartRead): void {
  if (read.state === 'failed') return;
  const isEmpty = countRecords(read.records) === 0;
  if (read.state === 'whole') {
    if (isEmpty && isMonthPart(name)) folder.remove(name);
    else folder.write(name, recordsCodec.encode(read.records));
    folder.remove(name + REMAINS);
  } else if (!isEmpty) {
    const earlier = recordsCodec.decode(folder.read(name + REMAINS)).value;
    folder.write(name + REMAINS, recordsCodec.encode(combineRecords(earlier, read.records)));
  }
}

/** Gives whether every part could be read. */
async function copyParts(repository: Repository, folder: CopyFolder, names: PartName[]): Promise<boolean> {
  // In this order a spell that has stopped reaches its month's file before it leaves the ongoing one.
  const waiting = [...new Set(names)].filter((name) => name !== SETTINGS).sort();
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
 * has purged, or all of them if the copy has fallen behind. A copy of another diary is made anew.
 */
export async function mirror(
  repository: Repository,
  folder: CopyFolder,
  changed: readonly PartName[],
  catchUp: boolean,
): Promise<void> {
  const { settings, damaged, generation } = await repository.read([]);
  if (isSuperseded(folder, generation)) folder.removeAll();
  const mark = folder.read(MARK);
  // On a full disk the write fails, and the old mark must not stay.
  folder.remove(MARK);
  folder.write(MARK, generation + BEHIND);
  const wasUpToDate = mark === String(generation);
  const thorough = catchUp || markedGeneration(mark) !== generation;
  const names = [...changed];
  if (thorough) {
    const files = partFiles(folder).map(partOfFile);
    const stored = [...UNDATED_PARTS, ...(await repository.months())];
    names.push(...(wasUpToDate ? stored.filter((name) => !files.includes(name)) : [...stored, ...files]));
  }
  if (!damaged && (thorough || !wasUpToDate || changed.includes(SETTINGS)))
    folder.write(SETTINGS, settingsCodec.encode(settings));
  const allRead = await copyParts(repository, folder, names);
  if (allRead && (wasUpToDate || thorough)) folder.write(MARK, String(generation));
}
