/** A new value for a key, or null to remove it. */
export type Writes = ReadonlyMap<string, string | null>;

/** The seam between the repository and the platform. A read that fails rejects; null means "not there". */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  keys(): Promise<string[]>;
  /** All or nothing. */
  write(writes: Writes): Promise<void>;
  /** May stop halfway. In return it needs no room for a journal. */
  writeEach(writes: Writes): Promise<void>;
  /** Removes every value. It may stop halfway, and works however full the store is. */
  clear(): Promise<void>;
  /** Runs a task while no other task, in any tab, uses the store. */
  exclusive<T>(task: () => Promise<T>): Promise<T>;
  /** Calls back with the keys that another tab has written. */
  watch(listener: (keys: string[]) => void): () => void;
}

/** What AsyncStorage can be trusted with: one small value at a time. */
export interface SingleKeyStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
