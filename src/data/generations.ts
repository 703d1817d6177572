import { SUCCESSOR_MARK } from './slots';
import type { KeyValueStore } from './storage/keyValueStore';

/**
 * A diary's values share a key prefix such as `diary/3/`. One small value names the current prefix, so a restore can
 * be written beside the old diary and take its place in one step.
 */
export const CURRENT = 'current';
export const SETTINGS = 'settings';
const PREFIX = /^diary\/(\d+)\//;
const NAME = new RegExp(`^diary/\\d+/([^#${SUCCESSOR_MARK}]+)`);

const KEYS_PER_WRITE = 24;

export const prefixOf = (generation: number): string => `diary/${generation}/`;

const generationOf = (key: string): number => Number(PREFIX.exec(key)?.[1]);

const storedGenerations = async (store: KeyValueStore): Promise<number[]> =>
  [...new Set((await store.keys()).map(generationOf))].filter(Number.isInteger);

/** Undefined when the pointer is unsound and several diaries are stored. */
async function findGeneration(store: KeyValueStore): Promise<number | undefined> {
  const text = await store.get(CURRENT);
  const named = text !== null && /^\d{1,9}$/.test(text) ? Number(text) : undefined;
  // Settings that are there, readable or not, show that the pointer leads to a diary.
  if (named !== undefined && (await store.get(prefixOf(named) + SETTINGS).catch(() => '')) !== null)
    return named;
  const stored = await storedGenerations(store);
  // Before first launch is over there may be nothing stored, or only a restore that was cut short.
  if (
    named !== undefined &&
    (stored.includes(named) || (named === 1 && stored.every((other) => other === 2)))
  )
    return named;
  return stored.length > 1 ? undefined : (stored[0] ?? 1);
}

export async function currentGeneration(store: KeyValueStore): Promise<number> {
  const generation = await findGeneration(store);
  if (generation === undefined) throw new Error('The diary’s index is damaged.');
  return generation;
}

/** Goes with every write, so that the pointer is there from the first one on. */
export async function pointerWrites(store: KeyValueStore, generation: number): Promise<[string, string][]> {
  return (await store.get(CURRENT)) === null ? [[CURRENT, String(generation)]] : [];
}

/** `2027-03` for any key that holds some of that value; undefined for a key outside the diary. */
export const nameOf = (key: string): string | undefined => NAME.exec(key)?.[1];

export async function valueNames(store: KeyValueStore, generation: number): Promise<string[]> {
  const keys = (await store.keys()).filter((key) => key.startsWith(prefixOf(generation)));
  return [...new Set(keys.flatMap((key) => nameOf(key) ?? []))].sort();
}

export type Progress = (share: number) => void;

async function writeInBatches(
  store: KeyValueStore,
  writes: [string, string | null][],
  onProgress?: Progress,
): Promise<void> {
  for (let done = 0; done < writes.length; done += KEYS_PER_WRITE) {
    onProgress?.(done / writes.length);
    await store.writeEach(new Map(writes.slice(done, done + KEYS_PER_WRITE)));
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

/**
 * Writes a whole diary beside the current one, then switches to it. It works even if the current one cannot be
 * read, and leaves that untouched until the switch.
 */
export async function switchGeneration(
  store: KeyValueStore,
  values: [name: string, text: string][],
  onProgress?: Progress,
): Promise<number> {
  const old = await findGeneration(store);
  if (old !== undefined) {
    // Without a sound pointer, a restore that was cut short could be taken for the diary.
    await store.write(new Map([[CURRENT, String(old)]]));
    await removeOtherGenerations(store, old);
  }
  const next = Math.max(old ?? 0, ...(await storedGenerations(store))) + 1;
  try {
    await writeInBatches(
      store,
      values.map(([name, text]) => [prefixOf(next) + name, text]),
      onProgress,
    );
    await store.write(new Map([[CURRENT, String(next)]]));
  } catch (error) {
    // A write can fail after it has taken effect.
    if ((await store.get(CURRENT)) !== String(next)) {
      await removeKeys(store, (key) => generationOf(key) === next).catch(() => undefined);
      throw error;
    }
  }
  // Leftovers only take up room, and are tidied away later.
  await removeOtherGenerations(store, next).catch(() => undefined);
  return next;
}
