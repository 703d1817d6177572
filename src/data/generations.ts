import { SUCCESSOR_MARK } from './slots';
import type { KeyValueStore } from './storage/keyValueStore';

/**
 * A diary's values share a key prefix such as `diary/3/`. One small value names the current prefix, so a restore can
 * be written beside the old diary and take its place in one step.
 */
export const CURRENT = 'current';
const PREFIX = /^diary\/(\d+)\//;

const KEYS_PER_WRITE = 24;

export const prefixOf = (generation: number): string => `diary/${generation}/`;

const generationOf = (key: string): number => Number(PREFIX.exec(key)?.[1]);

const storedGenerations = async (store: KeyValueStore): Promise<number[]> =>
  [...new Set((await store.keys()).map(generationOf))].filter(Number.isInteger);

export async function currentGeneration(store: KeyValueStore): Promise<number> {
  const text = await store.get(CURRENT);
  if (text !== null && /^\d+$/.test(text)) return Number(text);
  const stored = await storedGenerations(store);
  if (stored.length > 1) throw new Error('The diary’s index is damaged.');
  return stored[0] ?? 1;
}

/** Goes with every write, so that the pointer is there from the first one on. */
export async function pointerWrites(store: KeyValueStore, generation: number): Promise<[string, string][]> {
  return (await store.get(CURRENT)) === null ? [[CURRENT, String(generation)]] : [];
}

export async function valueNames(store: KeyValueStore, generation: number): Promise<string[]> {
  const prefix = prefixOf(generation);
  const keys = (await store.keys()).filter((key) => key.startsWith(prefix));
  return [
    ...new Set(
      keys.map((key) => key.slice(prefix.length).split(new RegExp(`[#${SUCCESSOR_MARK}]`))[0] ?? ''),
    ),
  ].sort();
}

export type Progress = (share: number) => void;

async function writeInBatches(
  store: KeyValueStore,
  writes: [string, string | null][],
  onProgress?: Progress,
): Promise<void> {
  for (let done = 0; done < writes.length; done += KEYS_PER_WRITE) {
    onProgress?.(done / writes.length);
    await store.write(new Map(writes.slice(done, done + KEYS_PER_WRITE)));
  }
}

export async function removeKeys(store: KeyValueStore, unwanted: (key: string) => boolean): Promise<void> {
  await writeInBatches(
    store,
    (await store.keys()).filter(unwanted).map((key) => [key, null]),
  );
}

/** Removes whatever does not belong to the given generation: an old diary, or a restore that was cut short. */
export const removeOtherGenerations = (store: KeyValueStore, generation: number): Promise<void> =>
  removeKeys(store, (key) => PREFIX.test(key) && generationOf(key) !== generation);

/** Writes a whole diary beside the current one, then switches to it. */
export async function switchGeneration(
  store: KeyValueStore,
  values: [name: string, text: string][],
  onProgress?: Progress,
): Promise<void> {
  const old = await currentGeneration(store);
  const next = old + 1;
  // Without a sound pointer, a restore that was cut short could be taken for the diary.
  await store.write(new Map([[CURRENT, String(old)]]));
  await removeOtherGenerations(store, old);
  try {
    await writeInBatches(
      store,
      values.map(([name, text]) => [prefixOf(next) + name, text]),
      onProgress,
    );
    await store.write(new Map([[CURRENT, String(next)]]));
  } finally {
    // The pointer is read again because a write can fail after it has taken effect. Leftovers do no harm.
    await currentGeneration(store)
      .then((generation) => removeOtherGenerations(store, generation))
      .catch(() => undefined);
  }
}
