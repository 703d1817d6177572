import { readableParts } from '@/data/diary/reads';
import { createRepository } from '@/data/diary/repository';
import { journaled } from '@/data/diary/storage/journaled';
import type { SingleKeyStore } from '@/data/diary/storage/keyValueStore';
import { paged } from '@/data/diary/storage/paged';
import { mergeRecords, noRecords, type Records } from '@/domain/records/records';
import { MemoryDisk } from './memoryDisk';

export type Operation = 'get' | 'set' | 'remove' | 'keys';

/** AsyncStorage in memory. `before` runs ahead of each operation, and can throw or stall. */
export class MemoryStorage {
  values = new Map<string, string>();
  /** The files beside it. */
  disk = new MemoryDisk();
  log: { operation: Operation; key: string }[] = [];
  before?: (operation: Operation, key: string) => unknown;

  private async step(operation: Operation, key = '') {
    this.log.push({ operation, key });
    await this.before?.(operation, key);
  }

  /** Makes matching operations fail until `before` is cleared. */
  fail(matches: (operation: Operation, key: string) => boolean) {
    this.before = (operation, key) => {
      if (matches(operation, key)) throw new Error('Storage failed');
    };
  }

  async getItem(key: string) {
    await this.step('get', key);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    await this.step('set', key);
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    await this.step('remove', key);
    this.values.delete(key);
  }

  async getAllKeys() {
    await this.step('keys');
    return [...this.values.keys()];
  }
}

/** The repository as a phone has it after a fresh start. */
export const repositoryOver = (storage: SingleKeyStore, pageSize?: number) =>
  createRepository(journaled(paged(storage, pageSize)));

/** Every record that a fresh start would find. */
export async function recordsIn(storage: Pick<MemoryStorage, 'values'>) {
  const copy = new MemoryStorage();
  copy.values = new Map(storage.values);
  const { parts } = await repositoryOver(copy).read('all');
  return mergeRecords(Object.values(readableParts(parts)));
}

/** A store that holds these records, under `diary/2/`. */
export async function storageWith(records: Partial<Records>) {
  const storage = new MemoryStorage();
  const repository = repositoryOver(storage);
  await repository.replace({ ...noRecords(), ...records }, (settings) => settings);
  return { storage, repository };
}
