import { clear, createStore, keys, promisifyRequest } from 'idb-keyval';
import { logged } from '@/services/failureLog';
import type { KeyValueStore, Writes } from './keyValueStore';

const NAME = 'vertigo-headache-diary';

/** IndexedDB, since localStorage holds only about 5 MB. */
export function openDeviceStore(): KeyValueStore {
  const database = createStore(NAME, 'values');
  // Opening the database is the slowest step, so it starts now. A failure shows at the first real read.
  database('readonly', () => undefined).catch(logged('opening the database'));
  const otherTabs = new BroadcastChannel(NAME);

  /** Reads that are asked for together share a transaction, which costs far more than a read. */
  let reading: Promise<IDBObjectStore> | undefined;
  async function get(key: string): Promise<string | null> {
    reading ??= database('readonly', (store) => store).finally(() => (reading = undefined));
    const request: IDBRequest<string | undefined> = (await reading).get(key);
    // Or one value that cannot be read would take the others with it.
    request.addEventListener('error', (event) => event.preventDefault());
    return (await promisifyRequest(request)) ?? null;
  }

  async function write(writes: Writes): Promise<void> {
    await database('readwrite', (store) => {
      try {
        for (const [key, value] of writes) {
          if (value === null) store.delete(key);
          else store.put(value, key);
        }
      } catch (error) {
        store.transaction.abort();
        throw error;
      }
      // Or it would first wait to hear that each request has worked.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
    otherTabs.postMessage([...writes.keys()]);
  }

  return {
    get,
    keys: () => keys<string>(database),
    write,
    writeEach: write,
    async clear() {
      const removed = await keys<string>(database);
      await clear(database);
      otherTabs.postMessage(removed);
    },
    exclusive: async (task) => await navigator.locks.request(NAME, task),
    watch(listener) {
      const onMessage = ({ data }: MessageEvent<string[]>): void => listener(data);
      otherTabs.addEventListener('message', onMessage);
      return () => otherTabs.removeEventListener('message', onMessage);
    },
  };
}
