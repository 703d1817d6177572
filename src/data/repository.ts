import * as v from 'valibot';
import type { Edit } from '@/domain/edits';
import { RECORD_SCHEMAS, countRecords, type Records } from '@/domain/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { recordsCodec, settingsCodec } from './documents';
import {
  CURRENT,
  currentGeneration,
  nameOf,
  pointerWrites,
  prefixOf,
  removeKeys,
  removeOtherGenerations,
  SETTINGS,
  switchGeneration,
  valueNames,
  type Progress,
} from './generations';
import {
  changedParts,
  isMonthPart,
  locate,
  otherPartsOf,
  outcomeOf,
  partOf,
  splitIntoParts,
  STANDING_PARTS,
  type PartName,
  type Parts,
} from './parts';
import { readSlot, SUCCESSOR_MARK, type Slot } from './slots';
import type { KeyValueStore } from './storage/keyValueStore';

export { SETTINGS };

const DEVICE_PREFIX = 'device/';

/** A part that could not be read is `failed`; one that was read but is partly invalid is `damaged`. */
export type PartRead = { state: 'whole' | 'damaged'; records: Records } | { state: 'failed'; cause: unknown };
export type PartReads = Record<PartName, PartRead>;

export interface SettingsRead {
  settings: Settings;
  damaged: boolean;
}

export interface DiaryRead extends SettingsRead {
  parts: PartReads;
  /** Grows each time the whole diary is replaced or erased. */
  generation: number;
}

/** The records of the parts that could be read. */
export const readableParts = (reads: PartReads): Parts =>
  Object.fromEntries(
    Object.entries(reads).flatMap(([name, read]) => (read.state === 'failed' ? [] : [[name, read.records]])),
  );

/** The only door to storage. Each call is one step that no other call, in any tab, can interleave with. */
export interface Repository {
  /** Reads the settings and the named parts, or every part. One part's failure does not hide the others. */
  read(names: readonly PartName[] | 'all'): Promise<DiaryRead>;
  /** The months that hold records, earliest first. */
  months(): Promise<PartName[]>;
  /**
   * Makes all of the edits or none, and gives back each part that it looked at. A call that rejects may still have
   * taken effect; trying it `again` never stores a record twice.
   */
  commit(edits: readonly Edit[], options?: { again?: boolean }): Promise<PartReads>;
  changeSettings(update: (settings: Settings) => Settings): Promise<Settings>;
  /** Replaces the whole diary, all or nothing, even one that cannot be read. */
  replace(
    records: Records,
    settingsFrom: (current: Settings) => Settings,
    onProgress?: Progress,
  ): Promise<void>;
  /** Removes the diary and everything else that the app has stored. */
  erase(): Promise<void>;
  /** Removes what a restore or an erasure left behind when it was cut short. */
  tidy(): Promise<void>;
  /** Reads a value that is no part of the diary, such as the forecast. One that is missing or invalid is undefined. */
  readDeviceValue<T>(name: string, schema: v.GenericSchema<unknown, T>): Promise<T | undefined>;
  writeDeviceValue(name: string, value: unknown): Promise<void>;
  /** Calls back when another tab has changed the diary, with the parts that it wrote. */
  watch(listener: (names: PartName[]) => void): () => void;
}

const asRead = ({ value, damaged }: Slot<Records>): PartRead => ({
  state: damaged ? 'damaged' : 'whole',
  records: value,
});

export function createRepository(store: KeyValueStore): Repository {
  const inDiary = <T>(task: (generation: number) => Promise<T>): Promise<T> =>
    store.exclusive(async () => task(await currentGeneration(store)));
  const partSlot = (generation: number, name: PartName): Promise<Slot<Records>> =>
    readSlot(store, prefixOf(generation) + name, recordsCodec);
  const settingsSlot = (generation: number): Promise<Slot<Settings>> =>
    readSlot(store, prefixOf(generation) + SETTINGS, settingsCodec);
  const storedMonths = async (generation: number): Promise<PartName[]> =>
    (await valueNames(store, generation)).filter(isMonthPart);

  async function write(generation: number, writes: [string, string | null][]): Promise<void> {
    if (writes.length > 0)
      await store.write(new Map([...(await pointerWrites(store, generation)), ...writes]));
  }

  async function commit(generation: number, edits: readonly Edit[], again: boolean): Promise<PartReads> {
    const slots = new Map<PartName, Slot<Records>>();
    const changed = new Set<PartName>();
    let parts: Parts = {};

    async function load(names: readonly PartName[]): Promise<void> {
      const missing = names.filter((name) => !slots.has(name));
      const loaded = await Promise.all(
        missing.map(async (name) => [name, await partSlot(generation, name)] as const),
      );
      for (const [name, slot] of loaded) slots.set(name, slot);
      parts = { ...parts, ...Object.fromEntries(loaded.map(([name, slot]) => [name, slot.value])) };
    }

    for (const edit of edits) {
      await load([partOf(edit.collection, edit.record)]);
      if (!locate(parts, edit)) {
        // A month that cannot be read must not keep a new spell from being stored.
        await load(otherPartsOf(edit)).catch((error: unknown) => {
          if (again) throw error;
        });
      }
      // Another tab, or an earlier try, may have moved the record. Looking everywhere prevents a second copy.
      if (edit.existing && !locate(parts, edit))
        await load([...STANDING_PARTS, ...(await storedMonths(generation))]);
      let outcome = outcomeOf(parts, edit);
      // What a part holds can send the record on to another, as a running spell does to a second one.
      while (outcome.to && !slots.has(outcome.to)) {
        await load([outcome.to]);
        outcome = outcomeOf(parts, edit);
      }
      if (outcome.record) v.assert(RECORD_SCHEMAS[edit.collection], outcome.record);
      const after = changedParts(parts, edit, outcome);
      Object.keys(after).forEach((name) => changed.add(name));
      parts = { ...parts, ...after };
    }

    const results = [...slots].map(([name, slot]) => ({ name, ...slot, value: parts[name] ?? slot.value }));
    const textOf = ({ key, value }: Slot<Records>): string | null =>
      countRecords(value) > 0 || key.endsWith(SUCCESSOR_MARK) ? recordsCodec.encode(value) : null;
    await write(
      generation,
      results.filter(({ name }) => changed.has(name)).map((slot) => [slot.key, textOf(slot)]),
    );
    return Object.fromEntries(results.map((slot) => [slot.name, asRead(slot)]));
  }

  return {
    read: (names) =>
      inDiary(async (generation) => {
        const wanted = names === 'all' ? [...STANDING_PARTS, ...(await storedMonths(generation))] : names;
        const readPart = async (name: PartName): Promise<[PartName, PartRead]> => [
          name,
          await partSlot(generation, name).then(asRead, (cause: unknown): PartRead => ({
            state: 'failed',
            cause,
          })),
        ];
        const [settings, parts] = await Promise.all([
          settingsSlot(generation),
          Promise.all(wanted.map(readPart)),
        ]);
        return {
          settings: settings.value,
          damaged: settings.damaged,
          parts: Object.fromEntries(parts),
          generation,
        };
      }),
    months: () => inDiary(storedMonths),
    commit: (edits, { again = false } = {}) => inDiary((generation) => commit(generation, edits, again)),
    changeSettings: (update) =>
      inDiary(async (generation) => {
        const slot = await settingsSlot(generation);
        const settings = update(slot.value);
        await write(generation, [[slot.key, settingsCodec.encode(settings)]]);
        return settings;
      }),
    replace: (records, settingsFrom, onProgress) =>
      store.exclusive(async () => {
        const slot = await currentGeneration(store)
          .then(settingsSlot)
          .catch(() => undefined);
        const settings = settingsFrom(slot?.value ?? DEFAULT_SETTINGS);
        const parts = Object.entries(splitIntoParts(records)).map(([name, part]): [string, string] => [
          name,
          recordsCodec.encode(part),
        ]);
        await switchGeneration(store, [...parts, [SETTINGS, settingsCodec.encode(settings)]], onProgress);
      }),
    erase: () =>
      store.exclusive(async () => {
        // These go first, to make room on a full store.
        await removeKeys(store, (key) => key.startsWith(DEVICE_PREFIX));
        const kept = prefixOf(
          await switchGeneration(store, [[SETTINGS, settingsCodec.encode(DEFAULT_SETTINGS)]]),
        );
        await removeKeys(store, (key) => key !== CURRENT && !key.startsWith(kept));
      }),
    tidy: () =>
      inDiary(async (generation) => {
        // A pointer that leads nowhere may be damaged, and the rest may be the diary.
        if ((await valueNames(store, generation)).includes(SETTINGS))
          await removeOtherGenerations(store, generation);
      }),
    async readDeviceValue(name, schema) {
      const text = await store.exclusive(() => store.get(DEVICE_PREFIX + name));
      const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
      return parsed.success ? parsed.output : undefined;
    },
    writeDeviceValue: (name, value) =>
      store.exclusive(() =>
        store.write(new Map([[DEVICE_PREFIX + name, value === undefined ? null : JSON.stringify(value)]])),
      ),
    watch: (listener) =>
      store.watch((keys) => {
        if (keys.every((key) => key.startsWith(DEVICE_PREFIX))) return;
        listener(keys.flatMap((key) => nameOf(key) ?? []).filter((name) => name !== SETTINGS));
      }),
  };
}
