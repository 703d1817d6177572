import { recordsCodec, settingsCodec } from '@/data/diary/documents';
import { SETTINGS, isMonthPart, type PartName } from '@/data/diary/parts';
import { combineRecords, combineSettings } from '@/domain/records/combining';
import { mergeRecords, type Records } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import { logFailure } from '@/services/failureLog';
import type { CopyFolder } from './copies';
import { partFiles, partOfFile } from './mirror';

/** What is in the copies that a discarded store left behind. */
export interface FoundCopy {
  records: Records;
  settings?: Settings;
  /** The parts that are damaged, or could not be read at all. */
  incomplete: PartName[];
  /** Removes the files that were read. The others stay, and may be readable at a later launch. */
  removeRead(): void;
  removeAll(): void;
}

export function readCopies(folders: readonly CopyFolder[]): FoundCopy {
  const parts: Records[] = [];
  const incomplete = new Set<PartName>();
  const unread = new Map<CopyFolder, string[]>();
  let settings: Settings | undefined;

  function readFile(folder: CopyFolder, name: string): boolean {
    if (name === SETTINGS) {
      const { value, whole } = settingsCodec.decode(folder.read(name));
      if (value.firstLaunchAt) settings = settings ? combineSettings(settings, value) : value;
      return whole;
    }
    const { value, whole } = recordsCodec.decode(folder.read(name));
    parts.push(value);
    return whole;
  }

  for (const folder of folders) {
    const names = partFiles(folder);
    const inMonth = (name: string): boolean => isMonthPart(partOfFile(name));
    // Of equals the later file wins, and a spell that is in both its month and the ongoing part has stopped.
    for (const name of [...names.filter((name) => !inMonth(name)), ...names.filter(inMonth)]) {
      try {
        if (!readFile(folder, name)) incomplete.add(partOfFile(name));
      } catch (error) {
        logFailure('reading a copy of a lost diary', error);
        incomplete.add(partOfFile(name));
        unread.set(folder, [...(unread.get(folder) ?? []), name]);
      }
    }
  }

  return {
    records: combineRecords(mergeRecords(parts)),
    settings,
    incomplete: [...incomplete],
    removeRead() {
      for (const folder of folders) {
        const kept = unread.get(folder);
        if (!kept) folder.removeAll();
        else for (const name of folder.names()) if (!kept.includes(name)) folder.remove(name);
      }
    },
    removeAll: () => folders.forEach((folder) => folder.removeAll()),
  };
}
