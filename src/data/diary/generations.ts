import type { Records } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import { logFailure, logged } from '@/services/failureLog';
import { contentsCodec, recordsCodec, settingsCodec } from './documents';
import { SETTINGS, splitIntoParts } from './parts';
import type { KeyValueStore } from './storage/keyValueStore';
import type { Reader } from './storage/readAhead';
import { writeFailureOf } from './writeFailure';

/**
 * A diary's values share a key prefix such as `diary/3/`. One small value names the current prefix, so a restore can
 * be written beside the old diary and take its place in one step.
 */
export const CURRENT = 'current';
export const CONTENTS = 'contents';
/** Written last and removed first, so either shows that a generation is a whole diary. Version 1 has only settings. */
const SEALS = [CONTENTS, SETTINGS];
const PREFIX = /^diary\/(\d+)\//;

const FIRST = 1;
const KEYS_PER_WRITE = 24;

export type Progress = (share: number) => void;
type NamedTexts = [name: string, text: string][];

export const prefixOf = (generation: number): string => `diary/${generation}/`;

const generationOf = (key: string): number => Number(PREFIX.exec(key)?.[1]);

export const generationsIn = (keys: readonly string[]): number[] =>
  [...new Set(keys.map(generationOf))].filter(Number.isInteger).sort((a, b) => a - b);

export async function readPointer(store: Reader): Promise<number | undefined> {
  const text = await store.get(CURRENT);
  return /^[1-9]\d{0,8}$/.test(text ?? '') ? Number(text) : undefined;
}

/** Checks the pointer against what is stored. Undefined when either of two generations could be the diary. */
export function chooseGeneration(named: number | undefined, keys: readonly string[]): number | undefined {
  const stored = generationsIn(keys);
  const namedIsStored = named !== undefined && stored.includes(named);
  const sealedBy = SEALS.map((seal) => stored.filter((each) => keys.includes(prefixOf(each) + seal)));
  if (namedIsStored && sealedBy.flat().includes(named)) return named;

  // The pointer leads to no whole diary. It is overruled only by the one whole diary, and only if it leads to nothing.
  const whole = sealedBy.find(({ length }) => length > 0);
  if (whole) return whole.length === 1 && !namedIsStored ? whole[0] : undefined;

  // No diary is whole: first launch is not over, and there may be nothing stored, or a restore that was cut short.
  if (named === FIRST || namedIsStored) return named;
  return stored[0] ?? named ?? FIRST;
}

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
  const keys = (await store.keys()).filter(unwanted);
  const seals = SEALS.flatMap((seal) => keys.filter((key) => key.replace(PREFIX, '') === seal));
  for (const some of [seals, keys.filter((key) => !seals.includes(key))])
    await writeInBatches(
      store,
      some.map((key) => [key, null]),
    );
}

/** Removes whatever does not belong to the given generation: an old diary, or a restore that was cut short. */
export const removeOtherGenerations = (store: KeyValueStore, generation: number): Promise<void> =>
  removeKeys(store, (key) => PREFIX.test(key) && generationOf(key) !== generation);

/** A whole diary by name, in the order in which it must be written. */
export function textsOf(records: Records, settings: Settings): NamedTexts {
  const parts = Object.entries(splitIntoParts(records));
  return [
    ...parts.map(([name, part]): [string, string] => [name, recordsCodec.encode(part)]),
    [SETTINGS, settingsCodec.encode(settings)],
    [CONTENTS, contentsCodec.encode({ names: [...parts.map(([name]) => name), SETTINGS], vital: settings })],
  ];
}

const keyed = (generation: number, values: NamedTexts): [string, string][] =>
  values.map(([name, text]) => [prefixOf(generation) + name, text]);

/**
 * Writes a whole diary beside the current one, then switches to it. It works even if the current one cannot be
 * read, and leaves that untouched until the switch.
 */
export async function switchGeneration(
  store: KeyValueStore,
  values: NamedTexts,
  onProgress?: Progress,
): Promise<number> {
  const named = await readPointer(store).catch(logged('finding the diary to replace'));
  const old = chooseGeneration(named, await store.keys());
  if (old !== undefined) {
    // Without a sound pointer, a restore that was cut short could be taken for the diary.
    if (old !== named) await store.write(new Map([[CURRENT, String(old)]]));
    await removeOtherGenerations(store, old);
  }
  const next = Math.max(old ?? 0, ...generationsIn(await store.keys())) + 1;
  try {
    await writeInBatches(store, keyed(next, values), onProgress);
    await store.write(new Map([[CURRENT, String(next)]]));
  } catch (error) {
    // A write can fail after it has taken effect.
    if ((await readPointer(store)) !== next) {
      await removeKeys(store, (key) => generationOf(key) === next).catch(logged('undoing a restore'));
      throw error;
    }
    logFailure('switching diaries', error);
  }
  // Leftovers only take up room, and are tidied away later.
  await removeOtherGenerations(store, next).catch(logged('removing the old diary'));
  return next;
}

/** Leaves nothing but a diary of these values. It is all or nothing, unless the store has no room for even those. */
export async function startAfresh(store: KeyValueStore, values: NamedTexts): Promise<void> {
  try {
    const kept = prefixOf(await switchGeneration(store, values));
    await removeKeys(store, (key) => key !== CURRENT && !key.startsWith(kept));
  } catch (error) {
    if (writeFailureOf(error) !== 'full') throw error;
    const next = Math.max(0, ...generationsIn(await store.keys())) + 1;
    await store.clear();
    await store
      .write(new Map([...keyed(next, values), [CURRENT, String(next)]]))
      .catch(logged('starting an empty diary'));
  }
}
