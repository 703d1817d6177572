import * as v from 'valibot';
import type { KeyValueStore } from './storage/keyValueStore';

const PREFIX = 'device/';

export const isDeviceKey = (key: string): boolean => key.startsWith(PREFIX);

export async function getDeviceValue<T>(
  store: KeyValueStore,
  name: string,
  schema: v.GenericSchema<unknown, T>,
): Promise<T | undefined> {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), await store.get(PREFIX + name));
  return parsed.success ? parsed.output : undefined;
}

export const setDeviceValue = (store: KeyValueStore, name: string, value: unknown): Promise<void> =>
  store.write(new Map([[PREFIX + name, value === undefined ? null : JSON.stringify(value)]]));
