import pLimit from 'p-limit';
import * as v from 'valibot';
import type { CopyReader } from '@/data/diary/damage';
import { getDeviceValue } from '@/data/diary/deviceValues';
import { recordsCodec } from '@/data/diary/documents';
import { UNDATED_PARTS, type PartName } from '@/data/diary/parts';
import { createRepository, type Repository } from '@/data/diary/repository';
import type { KeyValueStore } from '@/data/diary/storage/keyValueStore';
import { countRecords, noRecords } from '@/domain/records/records';
import { logFailure } from '@/services/failureLog';
import type { Copies, CopyFolder } from './copies';
import { isSuperseded, mirror, partFiles, partOfFile } from './mirror';

/**
 * The store remembers the name of its copy's folder. A store that was discarded has forgotten it, so it starts a
 * folder of its own and cannot overwrite the old one.
 */
const COPY_ID = 'secondCopy';

export interface SecondCopy {
  /** Copies these parts again, and whatever else the copy lacks. */
  catchUp(names: readonly PartName[]): Promise<void>;
  /** The copies that a discarded store left behind, oldest first. */
  leftBehind(): Promise<CopyFolder[]>;
}

/** Trouble with the files must not keep the diary itself from opening. */
function orElse<T>(fallback: T, readFiles: () => T): T {
  try {
    return readFiles();
  } catch (error) {
    logFailure('reading the second copy', error);
    return fallback;
  }
}

const readerOf =
  (folder: CopyFolder | undefined): CopyReader =>
  (name, codec) =>
    orElse(undefined, () => {
      const text = folder?.read(name);
      const decoded = text ? codec.decode(text) : undefined;
      return decoded?.whole ? decoded.value : undefined;
    });

/** An undated part has a file even if it was never stored. */
const namesHeldIn = (folder: CopyFolder): PartName[] =>
  orElse([], () => partFiles(folder))
    .filter(
      (name) =>
        !UNDATED_PARTS.includes(name) ||
        countRecords(readerOf(folder)(name, recordsCodec) ?? noRecords()) > 0,
    )
    .map(partOfFile);

/** A repository whose commits are repeated in files, and mended from them, since AsyncStorage can lose what it holds. */
export function withSecondCopy(
  store: KeyValueStore,
  copies: Copies,
): { repository: Repository; secondCopy: SecondCopy } {
  /** Work on the files takes turns, so that nothing read before an erasure is written after it. */
  const inTurn = pLimit(1);
  /** What was committed since the last update; undefined when nothing was. */
  let committed: readonly PartName[] | undefined;
  /** Outlasts a store that is cleared while the app is open. */
  let knownId: string | undefined;
  const repository = createRepository(store, {
    names: (generation) => copyOf(generation).then((folder) => (folder ? namesHeldIn(folder) : [])),
    reader: (generation) => copyOf(generation).then(readerOf),
    changed(names) {
      noteChanged(names);
      setTimeout(() => void inTurn(() => update([], false)), 0);
    },
  });

  function noteChanged(names: readonly PartName[]): void {
    committed = [...new Set([...(committed ?? []), ...names])];
  }

  const storedId = (): Promise<string | undefined> => getDeviceValue(store, COPY_ID, v.string());
  const ownId = async (): Promise<string | undefined> => (await storedId()) ?? knownId;

  async function copyOf(generation: number): Promise<CopyFolder | undefined> {
    const id = await ownId();
    const folder = id === undefined ? undefined : copies.folder(id);
    return folder && !orElse(false, () => isSuperseded(folder, generation)) ? folder : undefined;
  }

  /** A diary has none until it has been set up. */
  async function ownFolder(): Promise<CopyFolder | undefined> {
    let id = await store.exclusive(storedId);
    if (id === undefined) {
      const { settings, damaged } = await repository.read([]);
      if (!settings.firstLaunchAt && !damaged) return undefined;
      id = knownId ?? copies.newId();
      await repository.writeDeviceValue(COPY_ID, id);
    }
    knownId = id;
    return copies.folder(id);
  }

  async function update(names: readonly PartName[], catchUp: boolean): Promise<void> {
    const changed = committed;
    if (!changed && !catchUp) return;
    committed = undefined;
    try {
      const folder = await ownFolder();
      if (folder) await mirror(repository, folder, [...names, ...(changed ?? [])], catchUp);
    } catch (error) {
      // The diary itself is saved. The next update tries these again.
      logFailure('writing the second copy', error);
      noteChanged(changed ?? []);
    }
  }

  return {
    repository: {
      ...repository,
      erase: () =>
        inTurn(() => {
          // The copy goes first: if it outlived the store, the erased diary would be offered back.
          copies.removeAll();
          knownId = undefined;
          return repository.erase();
        }),
    },
    secondCopy: {
      catchUp: (names) => inTurn(() => update(names, true)),
      leftBehind: () =>
        inTurn(async () => {
          const own = await store.exclusive(ownId);
          return copies
            .ids()
            .filter((id) => id !== own)
            .map(copies.folder);
        }),
    },
  };
}
