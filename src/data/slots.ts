import type { Codec } from './documents';
import type { KeyValueStore } from './storage/keyValueStore';

export interface Slot<T> {
  value: T;
  /** Where the next write goes. */
  key: string;
  /** True when some of what was stored under this name could not be understood. */
  damaged: boolean;
}

export const SUCCESSOR_MARK = '+';

/**
 * Reads a named value. A damaged text is never overwritten: whatever can be read of it is carried on under the same
 * key with a `+` added, so that logging goes on and the original stays for repair.
 */
export async function readSlot<T>(store: KeyValueStore, name: string, codec: Codec<T>): Promise<Slot<T>> {
  const successor = name + SUCCESSOR_MARK;
  const [text, later] = await Promise.all([store.get(name), store.get(successor)]);
  if (later !== null) return { ...(await readSlot(store, successor, codec)), damaged: true };
  const { value, whole } = codec.decode(text);
  return { value, key: whole ? name : successor, damaged: !whole };
}
