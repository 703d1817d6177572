import * as v from 'valibot';
import { create } from 'zustand';
import type { CopyReader } from '@/data/diary/damage';
import { getDeviceValue } from '@/data/diary/deviceValues';
import { recordsCodec } from '@/data/diary/documents';
import { STANDING_PARTS, type PartName } from '@/data/diary/parts';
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

interface KeeperState {
  last: Promise<unknown>;
  /** What was committed since the last update; undefined when nothing was. */
  changed?: readonly PartName[];
  /** Outlasts a store that is cleared while the app is open. */
  id?: string;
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

/** A standing part has a file even if it was never stored. */
const namesHeldIn = (folder: CopyFolder): PartName[] =>
  orElse([], () => partFiles(folder))
    .filter(
      (name) =>
        !STANDING_PARTS.includes(name) ||
        countRecords(readerOf(folder)(name, recordsCodec) ?? noRecords()) > 0,
    )
    .map(partOfFile);

/** A repository whose commits are repeated in files, and mended from them, since AsyncStorage can lose what it holds. */
export function withSecondCopy(
  store: KeyValueStore,
  copies: Copies,
): { repository: Repository; secondCopy: SecondCopy } {
  const useKeeper = create<KeeperState>(() => ({ last: Promise.resolve() }));
  const repository = createRepository(store, {
    names: (generation) => copyOf(generation).then((folder) => (folder ? namesHeldIn(folder) : [])),
    reader: (generation) => copyOf(generation).then(readerOf),
    changed(names) {
      noteChanged(names);
      setTimeout(() => void inTurn(() => update([], false)), 0);
    },
  });

  /** Work on the files takes turns, so that nothing read before an erasure is written after it. */
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const turn = useKeeper.getState().last.then(task);
    useKeeper.setState({ last: Promise.allSettled([turn]) });
    return turn;
  }

  function noteChanged(names: readonly PartName[]): void {
    useKeeper.setState(({ changed = [] }) => ({ changed: [...new Set([...changed, ...names])] }));
  }

  const storedId = (): Promise<string | undefined> => getDeviceValue(store, COPY_ID, v.string());
  const ownId = async (): Promise<string | undefined> => (await storedId()) ?? useKeeper.getState().id;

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
      id = useKeeper.getState().id ?? copies.newId();
      await repository.writeDeviceValue(COPY_ID, id);
    }
    useKeeper.setState({ id });
    return copies.folder(id);
  }

  async function update(names: readonly PartName[], catchUp: boolean): Promise<void> {
    const { changed } = useKeeper.getState();
    if (!changed && !catchUp) return;
    useKeeper.setState({ changed: undefined });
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
          useKeeper.setState({ id: undefined });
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
