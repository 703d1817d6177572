import { combineRecords, mendedSettings } from '@/domain/records/combining';
import { mergeRecords, noRecords } from '@/domain/records/records';
import { recordsCodec, settingsCodec, type Codec } from './documents';
import { prefixOf } from './generations';
import { SETTINGS, UNDATED_PARTS, splitIntoParts, type PartName } from './parts';
import { keysOf, SUCCESSOR_MARK, type Slot } from './slots';
import { partWrite, type StoredDiary, type Write } from './storedDiary';

/** The last good text of a part or of the settings, from outside the store. */
export type CopyReader = <T>(name: PartName, codec: Codec<T>) => T | undefined;

export interface Health {
  /** The parts that are missing, or already known to be damaged. Other damage shows only when a part is read. */
  suspect: PartName[];
  /** Mended from the second copy, which the user has yet to acknowledge. */
  mended: PartName[];
}

/** A copy can lag by a save, so the text that it replaces is kept here until the user has been told. */
const shelfOf = ({ generation }: StoredDiary): string => `${prefixOf(generation)}mended/`;

const removals = (keys: readonly string[]): Write[] => keys.map((key) => [key, null]);

/** Makes a slot sound again: its first key gets the value, and those that carried on from it go. */
const reset = (slot: Slot<unknown>, write: (key: string) => Write): Write[] => [
  ...removals(keysOf(slot)),
  write(keysOf(slot)[0]),
];

async function shelve(diary: StoredDiary, name: PartName, slot: Slot<unknown>): Promise<Write> {
  const shelf = shelfOf(diary) + name;
  const texts = await Promise.all([shelf, ...keysOf(slot)].map((key) => diary.store.get(key)));
  return [shelf, texts.filter(Boolean).join('\n')];
}

async function mendSettings(diary: StoredDiary, copyOf: CopyReader): Promise<boolean> {
  const copy = diary.damaged.has(SETTINGS) && copyOf(SETTINGS, settingsCodec);
  if (!copy) return false;
  const slot = await diary.settings();
  const settings = mendedSettings(copy, slot.value);
  const writes = reset(slot, (key) => [key, settingsCodec.encode(settings)]);
  await diary.write([...writes, await shelve(diary, SETTINGS, slot)], settings);
  return true;
}

/** Reads the whole diary, since a record in the copy may have moved to any other part since. */
async function mendParts(diary: StoredDiary, copyOf: CopyReader): Promise<boolean> {
  if (![...diary.damaged].some((name) => name !== SETTINGS && copyOf(name, recordsCodec))) return false;
  const parts = await Promise.all(
    [...UNDATED_PARTS, ...(await diary.months())].map(async (name) => {
      const slot = await diary.part(name);
      return { name, slot, copy: slot.damaged ? copyOf(name, recordsCodec) : undefined };
    }),
  );
  const combined = splitIntoParts(
    combineRecords(
      mergeRecords(parts.flatMap(({ copy }) => copy ?? [])),
      mergeRecords(parts.map(({ slot }) => slot.value)),
    ),
  );
  // A second running spell is ended, which can send it to a month that holds nothing yet.
  for (const name of Object.keys(combined))
    if (!parts.some((part) => part.name === name))
      parts.push({ name, slot: await diary.part(name), copy: undefined });

  const writes: Write[] = [];
  for (const { name, slot, copy } of parts) {
    const records = combined[name] ?? noRecords();
    if (copy) writes.push(...reset(slot, (key) => partWrite(key, records)), await shelve(diary, name, slot));
    else if (recordsCodec.encode(records) !== recordsCodec.encode(slot.value))
      writes.push(partWrite(slot.key, records));
  }
  await diary.write(writes);
  return true;
}

/** Mends from the copy what was found damaged, in one write. Gives whether it wrote: the diary must then be opened anew. */
export const mend = async (diary: StoredDiary, copyOf: CopyReader): Promise<boolean> =>
  (await mendSettings(diary, copyOf)) || mendParts(diary, copyOf);

/** The writes that keep what can be read of these, and give up the rest. */
export async function dismissals(diary: StoredDiary, names: readonly PartName[]): Promise<Write[]> {
  const writes = names.map(async (name): Promise<Write[]> => {
    if (name === SETTINGS) {
      const slot = await diary.settings();
      return reset(slot, (key) => [key, settingsCodec.encode(slot.value)]);
    }
    const slot = await diary.part(name);
    return reset(slot, (key) => partWrite(key, slot.value));
  });
  return (await Promise.all(writes)).flat();
}

/** Looks at keys alone, so it takes no longer with a larger diary. */
export async function healthOf(diary: StoredDiary): Promise<Health> {
  const keys = new Set(await diary.store.keys());
  const [prefix, shelf] = [prefixOf(diary.generation), shelfOf(diary)];
  const shelved = [...keys].filter((key) => key.startsWith(shelf) && !key.includes('#'));
  return {
    suspect: diary.names.filter(
      (name) => name !== SETTINGS && (!keys.has(prefix + name) || keys.has(prefix + name + SUCCESSOR_MARK)),
    ),
    mended: shelved.map((key) => key.slice(shelf.length)).sort(),
  };
}

export const clearShelf = (diary: StoredDiary, names: readonly PartName[]): Promise<void> =>
  diary.store.writeEach(new Map(removals(names.map((name) => shelfOf(diary) + name))));
