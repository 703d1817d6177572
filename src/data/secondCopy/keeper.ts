import * as v from 'valibot';
import { create } from 'zustand';
import { CURRENT, nameOf } from '@/data/generations';
import type { PartName } from '@/data/parts';
import { createRepository, type Repository } from '@/data/repository';
import type { KeyValueStore } from '@/data/storage/keyValueStore';
import { newId } from '@/services/ids';
import { copyFolder, copyIds, removeEveryCopy, type CopyFolder } from './folders';
import { mirror } from './mirror';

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

const useKeeper = create<{ last: Promise<unknown>; writtenKeys: string[] }>(() => ({
  last: Promise.resolve(),
  writtenKeys: [],
}));

/** Work on the files takes turns, so that nothing read before an erasure is written after it. */
function inTurn<T>(task: () => Promise<T>): Promise<T> {
  const turn = useKeeper.getState().last.then(task);
  useKeeper.setState({ last: Promise.allSettled([turn]) });
  return turn;
}

/** A repository whose writes are repeated in files afterwards, since AsyncStorage can discard all that it holds. */
export function withSecondCopy(store: KeyValueStore): { repository: Repository; secondCopy: SecondCopy } {
  const repository = createRepository({
    ...store,
    // A write that fails may still have taken effect.
    write: (writes) => store.write(writes).finally(() => copySoon([...writes.keys()])),
  });
  const storedId = (): Promise<string | undefined> => repository.readDeviceValue(COPY_ID, v.string());

  /** A diary has none until it has been set up. */
  async function ownFolder(): Promise<CopyFolder | undefined> {
    let id = await storedId();
    if (id === undefined) {
      const { settings, damaged } = await repository.read([]);
      if (!settings.firstLaunchAt && !damaged) return undefined;
      id = `${Date.now()}-${newId()}`;
      await repository.writeDeviceValue(COPY_ID, id);
    }
    return copyFolder(id);
  }

  async function update(names: readonly PartName[], catchUp: boolean): Promise<void> {
    const keys = useKeeper.getState().writtenKeys;
    if (keys.length === 0 && !catchUp) return;
    useKeeper.setState({ writtenKeys: [] });
    try {
      const folder = await ownFolder();
      const changed = [...names, ...keys.flatMap((key) => nameOf(key) ?? [])];
      if (folder) await mirror(repository, folder, changed, catchUp || keys.includes(CURRENT));
    } catch {
      // The diary itself is saved. The next update tries these again.
      useKeeper.setState(({ writtenKeys }) => ({ writtenKeys: [...new Set([...keys, ...writtenKeys])] }));
    }
  }

  function copySoon(keys: string[]): void {
    if (!keys.some((key) => key === CURRENT || nameOf(key))) return;
    useKeeper.setState(({ writtenKeys }) => ({ writtenKeys: [...writtenKeys, ...keys] }));
    setTimeout(() => void inTurn(() => update([], false)), 0);
  }

  return {
    repository: {
      ...repository,
      erase: () =>
        inTurn(() => {
          // The copy goes first: if it outlived the store, the erased diary would be offered back.
          removeEveryCopy();
          return repository.erase();
        }),
    },
    secondCopy: {
      catchUp: (names) => inTurn(() => update(names, true)),
      leftBehind: () =>
        inTurn(async () => {
          const own = await storedId();
          return copyIds()
            .filter((id) => id !== own)
            .map(copyFolder);
        }),
    },
  };
}
