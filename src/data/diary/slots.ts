import type { Codec } from './documents';
import type { Reader } from './storage/readAhead';

export interface Slot<T> {
  value: T;
  /** Where the next write goes. */
  key: string;
  /** True when some of what was stored under this name is missing or could not be understood. */
  damaged: boolean;
}

export const SUCCESSOR_MARK = '+';

/** What reading a named value starts with. */
export const firstKeysOf = (name: string): [string, string] => [name, name + SUCCESSOR_MARK];

/**
 * Reads a named value. One that is damaged, or `expected` and missing, is left so: whatever can be read of it is
 * carried on under the same key with a `+` added, so that logging goes on and the loss is not covered up.
 */
export async function readSlot<T>(
  store: Reader,
  name: string,
  codec: Codec<T>,
  expected = false,
): Promise<Slot<T>> {
  const [, successor] = firstKeysOf(name);
  const [text, later] = await Promise.all([store.get(name), store.get(successor)]);
  if (later !== null) return { ...(await readSlot(store, successor, codec)), damaged: true };
  const { value, whole } = codec.decode(text);
  const damaged = !whole || (expected && text === null);
  return { value, key: damaged ? successor : name, damaged };
}

/** The value's first key, then each that has carried on from it. */
export const keysOf = ({ key }: { key: string }): [string, ...string[]] =>
  key.endsWith(SUCCESSOR_MARK) ? [...keysOf({ key: key.slice(0, -1) }), key] : [key];
