import * as v from 'valibot';
import type { KeyValueStore, SingleKeyStore, Writes } from './keyValueStore';

const JOURNAL = 'journal';
const JOURNAL_TEXT = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.tuple([v.string(), v.nullable(v.string())])),
);

/**
 * Makes a write to several keys all or nothing, which AsyncStorage's own is not on iOS. The whole write goes under
 * one key first. From then on it counts as done: reads see it, and the next write finishes it if the app died.
 */
export function journaled(store: SingleKeyStore): KeyValueStore {
  let queue: Promise<unknown> = Promise.resolve();
  /** Read once for each exclusive task, and again after a write. */
  let journal: Promise<Writes> | undefined;

  async function readJournal(): Promise<Writes> {
    const text = await store.getItem(JOURNAL);
    if (text === null) return new Map();
    const parsed = v.safeParse(JOURNAL_TEXT, text);
    if (parsed.success) return new Map(parsed.output);
    await store.setItem(`${JOURNAL}-damaged`, text);
    await store.removeItem(JOURNAL);
    return new Map();
  }
  const unfinished = (): Promise<Writes> => (journal ??= readJournal());

  async function apply(writes: Writes): Promise<void> {
    for (const [key, value] of writes)
      await (value === null ? store.removeItem(key) : store.setItem(key, value));
  }

  async function finish(writes: Writes): Promise<void> {
    await apply(writes);
    await store.removeItem(JOURNAL);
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
      try {
        const waiting = await unfinished();
        if (waiting.size > 0) await finish(waiting);
        if (writes.size <= 1) return await apply(writes);
        await store.setItem(JOURNAL, JSON.stringify([...writes]));
        await finish(writes).catch(() => undefined);
      } finally {
        journal = undefined;
      }
    },
    exclusive(task) {
      const result = queue.then(() => {
        journal = undefined;
        return task();
      });
      queue = result.catch(() => undefined);
      return result;
    },
    watch: () => () => undefined,
  };
}
