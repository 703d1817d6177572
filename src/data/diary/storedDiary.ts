import { overlaid } from '@/domain/records/answers';
import { countRecords, type Records } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import { contentsCodec, recordsCodec, settingsCodec, type Codec, type Contents } from './documents';
import { CONTENTS, CURRENT, chooseGeneration, generationsIn, prefixOf, readPointer } from './generations';
import { SETTINGS, UNDATED_PARTS, isMonthPart, type PartName } from './parts';
import { firstKeysOf, readSlot, type Slot } from './slots';
import type { KeyValueStore } from './storage/keyValueStore';
import { readAhead, type Reader } from './storage/readAhead';

export type Write = [key: string, text: string | null];

/** Which diary is in use, and what it should hold. */
export interface Outline extends Contents {
  generation: number;
}

/** What else knows of the diary, for when its own contents list is missing or damaged. */
export interface Witnesses {
  /** As this run of the app last saw it. */
  lastSeen?: Outline;
  copiedNames(generation: number): Promise<PartName[]>;
  /** Told of each write, also of one that failed, which may still have taken effect. */
  wrote(names: PartName[]): void;
  saw(outline: Outline): void;
}

/** The diary in use, for the length of one exclusive task. */
export interface StoredDiary extends Outline {
  store: KeyValueStore;
  /** The names that were read so far and found damaged or missing. */
  damaged: ReadonlySet<PartName>;
  part(name: PartName): Promise<Slot<Records>>;
  settings(): Promise<Slot<Settings>>;
  /** The months that hold records or should, earliest first. */
  months(): Promise<PartName[]>;
  /** All or nothing, and keeps the pointer and the contents list true. `settings` are those in force afterwards. */
  write(writes: readonly Write[], settings?: Settings): Promise<void>;
}

export class AmbiguousDiaryError extends Error {
  override name = 'AmbiguousDiaryError';
}

/** `2027-03` for that part's key and its successors; undefined for any key that is not a part's or the settings'. */
export function nameOf(key: string): PartName | undefined {
  const name = /^diary\/\d+\/([^+]+)\+*$/.exec(key)?.[1] ?? '';
  return isMonthPart(name) || name === SETTINGS || UNDATED_PARTS.includes(name) ? name : undefined;
}

const namesIn = (keys: readonly string[], generation: number): PartName[] =>
  keys.filter((key) => key.startsWith(prefixOf(generation))).flatMap((key) => nameOf(key) ?? []);

/** Only a month is removed when it is empty, so that starting and stopping a spell never changes the contents list. */
export const partWrite = (key: string, records: Records): Write => [
  key,
  countRecords(records) === 0 && isMonthPart(key.replace(/.*\//, '')) ? null : recordsCodec.encode(records),
];

const readContents = async (store: Reader, generation: number): Promise<Contents | undefined> =>
  contentsCodec.decode(await store.get(prefixOf(generation) + CONTENTS));

/** For a diary of version 1, which has no contents list, or one whose pointer or list is unsound. */
async function rebuildOutline(
  store: KeyValueStore,
  named: number | undefined,
  { lastSeen, copiedNames }: Witnesses,
): Promise<Outline> {
  const keys = await store.keys();
  // The store was cleared while the app was open.
  if (lastSeen && generationsIn(keys).length === 0) return lastSeen;
  const generation = chooseGeneration(named, keys);
  if (generation === undefined) throw new AmbiguousDiaryError();
  const known =
    (await readContents(store, generation)) ?? (lastSeen?.generation === generation ? lastSeen : undefined);
  // Every generation but the first began with its settings.
  const names = [...namesIn(keys, generation), ...(generation > 1 ? [SETTINGS] : [])];
  return {
    generation,
    names: [...new Set([...names, ...(known?.names ?? (await copiedNames(generation)))])],
    vital: known?.vital ?? {},
  };
}

/** `wanted` names what the caller is likely to read before it writes. */
export async function openStoredDiary(
  store: KeyValueStore,
  witnesses: Witnesses,
  wanted: readonly PartName[],
): Promise<StoredDiary> {
  const reader = readAhead(store);
  const askAhead = (prefix: string): void =>
    reader.ask([prefix + CONTENTS, ...wanted.flatMap((name) => firstKeysOf(prefix + name))]);
  const pointer = readPointer(store);
  if (witnesses.lastSeen) askAhead(prefixOf(witnesses.lastSeen.generation));
  const named = await pointer;
  if (named) askAhead(prefixOf(named));
  const contents = named === undefined ? undefined : await readContents(reader, named);
  const outline =
    named && contents ? { ...contents, generation: named } : await rebuildOutline(store, named, witnesses);
  witnesses.saw(outline);
  const { generation, names, vital } = outline;
  const prefix = prefixOf(generation);
  const damaged = new Set<PartName>();

  async function slot<T>(name: PartName, codec: Codec<T>): Promise<Slot<T>> {
    const read = await readSlot(reader, prefix + name, codec, names.includes(name));
    if (read.damaged) damaged.add(name);
    return read;
  }

  return {
    ...outline,
    store,
    damaged,
    part: (name) => slot(name, recordsCodec),
    async settings() {
      const read = await slot(SETTINGS, settingsCodec);
      return read.damaged ? { ...read, value: overlaid(read.value, vital) } : read;
    },
    months: async () =>
      [...new Set([...names, ...namesIn(await store.keys(), generation)])].filter(isMonthPart).sort(),
    async write(writes, settings) {
      const all = new Map(writes);
      const written = namesIn([...all.keys()], generation);
      const kept = [...all].flatMap(([key, text]) => (text === null ? [] : (nameOf(key) ?? [])));
      const next = {
        names: [...names.filter((name) => !written.includes(name)), ...kept],
        vital: settings ?? vital,
      };
      const text = contentsCodec.encode(next);
      if (!contents || text !== contentsCodec.encode(contents)) all.set(prefix + CONTENTS, text);
      if (named !== generation) all.set(CURRENT, String(generation));
      if (all.size === 0) return;
      await store.write(all).finally(() => witnesses.wrote([...new Set(written)]));
      witnesses.saw({ ...outline, ...contentsCodec.decode(text) });
    },
  };
}
