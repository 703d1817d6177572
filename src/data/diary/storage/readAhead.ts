import type { KeyValueStore } from './keyValueStore';

export type Reader = Pick<KeyValueStore, 'get'>;

export interface ReadAhead extends Reader {
  /** Starts reading these. Each answers one `get`, which must come before anything is written. */
  ask(keys: readonly string[]): void;
}

/** A trip to storage costs far more than a value, so what will be needed is asked for with what must be read first. */
export function readAhead(store: Reader): ReadAhead {
  const asked = new Map<string, Promise<string | null>>();
  return {
    ask(keys) {
      for (const key of keys) if (!asked.has(key)) asked.set(key, store.get(key));
      // A failure shows at the `get`, and matters to nobody if none comes.
      void Promise.allSettled(asked.values());
    },
    get(key) {
      const reading = asked.get(key) ?? store.get(key);
      asked.delete(key);
      return reading;
    },
  };
}
