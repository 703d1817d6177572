import type { GenericSchema } from 'valibot';
import type { Amended } from '@/domain/records/differences';
import type { Edit } from '@/domain/records/edits';
import { noRecords, type Records } from '@/domain/records/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';
import { logFailure, logged } from '@/services/failureLog';
import { planAmendment, type Amendment } from './amendment';
import { likelyPartsOf, planCommit } from './commit';
import { clearShelf, dismissals, healthOf, mend, type CopyReader, type Health } from './damage';
import { getDeviceValue, isDeviceKey, setDeviceValue } from './deviceValues';
import { settingsCodec } from './documents';
import {
  removeKeys,
  removeOtherGenerations,
  startAfresh,
  switchGeneration,
  textsOf,
  type Progress,
} from './generations';
import { SETTINGS, type PartName } from './parts';
import { asRead, readDiary, type DiaryRead, type PartReads } from './reads';
import type { KeyValueStore } from './storage/keyValueStore';
import { nameOf, openStoredDiary, type Outline, type StoredDiary } from './storedDiary';

/** The only door to storage. Each call is one step that no other call, in any tab, can interleave with. */
export interface Repository {
  /** Reads the settings and the named parts, or every part. One part's failure does not hide the others. */
  read(names: readonly PartName[] | 'all'): Promise<DiaryRead>;
  /** The months that hold records or should, earliest first. */
  months(): Promise<PartName[]>;
  /**
   * Makes all of the edits or none, and gives back each part that it looked at. A call that rejects may still have
   * taken effect; trying it `again` never stores a record twice.
   */
  commit(edits: readonly Edit[], options?: { again?: boolean }): Promise<PartReads>;
  /**
   * Changes any number of records at once, all or nothing, and gives back what it changed. It needs every part to be
   * readable, and leaves what is damaged as it is. A call that rejects may still have taken effect.
   */
  amend(amendment: Amendment): Promise<Amended>;
  changeSettings(update: (settings: Settings) => Settings): Promise<Settings>;
  /** Replaces the whole diary, all or nothing, even one that cannot be read. */
  replace(
    records: Records,
    settingsFrom: (current: Settings) => Settings,
    onProgress?: Progress,
  ): Promise<void>;
  /** Removes the diary and everything else that the app has stored. */
  erase(): Promise<void>;
  /** Removes what a restore or an erasure left behind, and stores the contents list of a diary that lacks one. */
  tidy(): Promise<void>;
  health(): Promise<Health>;
  /** Gives up what cannot be read or mended of these, so that they count as whole again. */
  dismissDamage(names: readonly PartName[]): Promise<void>;
  /** Removes the damaged texts that were kept when these were mended. */
  dismissMended(names: readonly PartName[]): Promise<void>;
  /** Every text of the diary by its key, or null where the read fails. It works when the diary cannot be opened. */
  rawValues(): Promise<Record<string, string | null>>;
  /** Reads a value that is no part of the diary, such as the forecast. One that is missing or invalid is undefined. */
  readDeviceValue<T>(name: string, schema: GenericSchema<unknown, T>): Promise<T | undefined>;
  writeDeviceValue(name: string, value: unknown): Promise<void>;
  /** Calls back when another tab or a mending has changed the diary, with the parts that it wrote. */
  watch(listener: (names: PartName[]) => void): () => void;
}

/** A copy of the diary outside the store. It is asked in the middle of a call, so it must not wait for the repository. */
export interface Spare {
  names(generation: number): Promise<PartName[]>;
  reader(generation: number): Promise<CopyReader>;
  /** Told of the parts that each commit wrote, or may have. With none, the whole diary may have been replaced. */
  changed(names: readonly PartName[]): void;
}

/** One for the settings and one for the parts. A store that does not keep what is written must not hold a call up. */
const MENDS_PER_CALL = 2;

const NO_SPARE: Spare = { names: async () => [], reader: async () => () => undefined, changed() {} };

export function createRepository(store: KeyValueStore, spare = NO_SPARE): Repository {
  let lastSeen: Outline | undefined;
  const mendListeners = new Set<(names: PartName[]) => void>();

  const saw = (outline: Outline): void => void (lastSeen = outline);
  const open = (wanted: readonly PartName[] = []): Promise<StoredDiary> =>
    openStoredDiary(store, { lastSeen, saw, copiedNames: spare.names, wrote: spare.changed }, wanted);
  const inDiary = <T>(task: (diary: StoredDiary) => Promise<T>): Promise<T> =>
    store.exclusive(async () => task(await open()));

  /**
   * Runs `look`, which starts with the `wanted` values and must not write. If it met damage that the copy can mend,
   * that is done and it runs again. When mending fails the call goes on without, provided that what it found `mayGoOn`.
   */
  async function mendedLook<T>(
    wanted: readonly PartName[],
    look: (diary: StoredDiary) => Promise<T>,
    mayGoOn: (found: T) => boolean = () => true,
    mendsLeft = MENDS_PER_CALL,
  ): Promise<[T, StoredDiary]> {
    const diary = await open(wanted);
    const found = await look(diary);
    if (diary.damaged.size === 0 || mendsLeft === 0) return [found, diary];
    try {
      if (!(await mend(diary, await spare.reader(diary.generation)))) return [found, diary];
    } catch (error) {
      if (!mayGoOn(found)) throw error;
      logFailure('mending from the second copy', error);
      // The write may have taken effect all the same.
      const after = await open();
      return [await look(after), after];
    }
    mendListeners.forEach((listener) => listener([...diary.damaged].filter((name) => name !== SETTINGS)));
    return mendedLook(wanted, look, mayGoOn, mendsLeft - 1);
  }

  const replacing = (task: () => Promise<unknown>): Promise<void> =>
    store.exclusive(async () => {
      await task().finally(() => {
        lastSeen = undefined;
        spare.changed([]);
      });
    });

  return {
    read: (names) =>
      store.exclusive(async () => {
        const wanted = names === 'all' ? [] : [SETTINGS, ...names];
        return (await mendedLook(wanted, (diary) => readDiary(diary, names)))[0];
      }),
    months: () => inDiary((diary) => diary.months()),
    commit: (edits, { again = false } = {}) =>
      store.exclusive(async () => {
        const [{ writes, slots }, diary] = await mendedLook(
          edits.flatMap(likelyPartsOf),
          (stored) => planCommit(stored, edits, again),
          ({ allFound }) => allFound,
        );
        if (writes.length > 0) await diary.write(writes);
        return Object.fromEntries(slots.map(([name, slot]) => [name, asRead(slot)]));
      }),
    amend: (amendment) =>
      store.exclusive(async () => {
        const [{ writes, settings, amended }, diary] = await mendedLook(
          [],
          (stored) => planAmendment(stored, amendment),
          () => false,
        );
        if (writes.length > 0) await diary.write(writes, settings);
        return amended;
      }),
    changeSettings: (update) =>
      store.exclusive(async () => {
        const [{ key, value }, diary] = await mendedLook([SETTINGS], (stored) => stored.settings());
        const settings = update(value);
        await diary.write([[key, settingsCodec.encode(settings)]], settings);
        return settings;
      }),
    replace: (records, settingsFrom, onProgress) =>
      replacing(async () => {
        const old = await mendedLook([SETTINGS], (diary) => diary.settings()).catch(
          logged('reading the old settings'),
        );
        const settings = settingsFrom(old?.[0].value ?? DEFAULT_SETTINGS);
        await switchGeneration(store, textsOf(records, settings), onProgress);
      }),
    erase: () =>
      replacing(async () => {
        // These go first, to make room on a full store.
        await removeKeys(store, isDeviceKey).catch(logged('making room to erase'));
        await startAfresh(store, textsOf(noRecords(), DEFAULT_SETTINGS));
      }),
    tidy: () =>
      inDiary(async (diary) => {
        if (!diary.names.includes(SETTINGS)) return;
        const { value, damaged } = await diary.settings();
        // Without its settings this may not be the diary, and the rest may be.
        if (!damaged) await removeOtherGenerations(store, diary.generation);
        await diary.write([], value);
      }),
    health: () => inDiary(healthOf),
    dismissDamage: (names) =>
      store.exclusive(async () => {
        const [writes, diary] = await mendedLook(
          [],
          (stored) => dismissals(stored, names),
          () => false,
        );
        await diary.write(writes);
      }),
    dismissMended: (names) => inDiary((diary) => clearShelf(diary, names)),
    rawValues: () =>
      store.exclusive(async () => {
        const keys = (await store.keys()).filter((key) => !isDeviceKey(key)).sort();
        const texts = await Promise.all(keys.map((key) => store.get(key).catch(logged('exporting a value'))));
        return Object.fromEntries(keys.map((key, index) => [key, texts[index] ?? null]));
      }),
    readDeviceValue: (name, schema) => store.exclusive(() => getDeviceValue(store, name, schema)),
    writeDeviceValue: (name, value) => store.exclusive(() => setDeviceValue(store, name, value)),
    watch(listener) {
      mendListeners.add(listener);
      const stop = store.watch((keys) => {
        if (keys.every(isDeviceKey)) return;
        listener(keys.flatMap((key) => nameOf(key) ?? []).filter((name) => name !== SETTINGS));
      });
      return () => {
        mendListeners.delete(listener);
        stop();
      };
    },
  };
}
