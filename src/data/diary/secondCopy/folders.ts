import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { newId } from '@/services/device/ids';
import type { Copies, CopyFolder } from './copies';

const FINISHED = '.json';
const TEMPORARY = '.tmp';

/** iOS backs up its documents folder but not its caches. On Android the app has backups switched off. */
const root = (): Directory =>
  new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'second-copy');

const namesIn = (folder: Directory): string[] => (folder.exists ? folder.list().map(({ name }) => name) : []);

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function copyFolder(id: string): CopyFolder {
  const folder = new Directory(root(), id);
  const versions = (name: string): File[] =>
    [FINISHED, TEMPORARY].map((ending) => new File(folder, name + ending));
  return {
    names: () => [...new Set(namesIn(folder).map((name) => name.replace(/\.\w+$/, '')))].sort(),
    // A move deletes its target first, so the app can die with only the temporary file left.
    read: (name) =>
      versions(name)
        .find(({ exists }) => exists)
        ?.textSync() ?? null,
    write(name, text) {
      folder.create({ intermediates: true, idempotent: true });
      const temporary = new File(folder, name + TEMPORARY);
      try {
        temporary.write(text);
      } catch (error) {
        discard(temporary);
        throw error;
      }
      temporary.moveSync(new File(folder, name + FINISHED), { overwrite: true });
    },
    remove: (name) => versions(name).forEach(discard),
    removeAll: () => discard(folder),
  };
}

export const copiesOnDisk: Copies = {
  folder: copyFolder,
  newId: () => `${Date.now()}-${newId()}`,
  ids: () => namesIn(root()).sort(),
  removeAll: () => discard(root()),
};
