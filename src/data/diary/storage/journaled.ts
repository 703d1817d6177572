import pLimit from 'p-limit';
import * as v from 'valibot';
import { logged } from '@/services/failureLog';
import type { KeyValueStore, SingleKeyStore, Writes } from './keyValueStore';

const JOURNAL = 'journal';
const JOURNAL_TEXT = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.tuple([v.string(), v.nullable(v.string())])),
);

/**
 * Makes a write to several keys all or nothing, which AsyncStorage's own is not on iOS. The whole write goes under
 * one key first. From then on it counts as done: reads see it, and if the app died, the next write that needs
 * one of its keys finishes it.
 */
export function journaled(store: SingleKeyStore): KeyValueStore {
  const inTurn = pLimit(1);
  /** Read once for each exclusive task, and again after a write. */
  let journal: Promise<Writes> | undefined;

  async function readJournal(): Promise<Writes> {
    const text = await store.getItem(JOURNAL);
    if (text === null) return new Map();
    const parsed = v.safeParse(JOURNAL_TEXT, text);
    if (parsed.success) return new Map(parsed.output);
    let shelf = `${JOURNAL}-damaged`;
    while (![null, text].includes(await store.getItem(shelf))) shelf += '+';
    await store.setItem(shelf, text);
    await store.removeItem(JOURNAL);
    return new Map();
  }
  const unfinished = (): Promise<Writes> => (journal ??= readJournal());

  async function apply(writes: Iterable<[string, string | null]>): Promise<void> {
    for (const [key, value] of writes)
      await (value === null ? store.removeItem(key) : store.setItem(key, value));
  }

  async function finish(writes: Writes): Promise<void> {
    await apply(writes);
    await store.removeItem(JOURNAL);
  }

  async function finishEarlier(): Promise<void> {
    const waiting = await unfinished();
    journal = undefined;
    if (waiting.size > 0) await finish(waiting);
  }

  /** Keys that the journal does not hold go first: on a full store, removing them is what lets it finish. */
  async function writeEach(writes: Writes): Promise<void> {
    const waiting = await unfinished();
    const held = [...writes].filter(([key]) => waiting.has(key));
    await apply([...writes].filter(([key]) => !waiting.has(key)));
    if (held.length === 0) return;
    await finishEarlier();
    await apply(held);
  }

  return {
    async get(key) {
      const waiting = (await unfinished()).get(key);
      return waiting === undefined ? store.getItem(key) : waiting;
    },
    async keys() {
      const waiting = await unfinished();
      const all = new Set([...(await store.getAllKeys()), ...waiting.keys()]);
      return [...all].filter((key) => key !== JOURNAL && waiting.get(key) !== null);
    },
    async write(writes) {
      if (writes.size <= 1) return writeEach(writes);
      await finishEarlier();
      await store.setItem(JOURNAL, JSON.stringify([...writes]));
      await finish(writes).catch(logged('finishing a write'));
    },
    writeEach,
    async clear() {
      journal = undefined;
      await apply((await store.getAllKeys()).map((key) => [key, null]));
    },
    exclusive: (task) =>
      inTurn(() => {
        journal = undefined;
        return task();
      }),
    watch: () => () => undefined,
  };
}
