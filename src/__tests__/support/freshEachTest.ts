import { phone } from './phone';

/**
 * State for a stand-in in `native/`, which is put back along with the phone's. Those files load before
 * `beforeEach` exists, so a new test is told by the phone's having a new keychain.
 */
export function freshEachTest<T extends object>(initial: () => T): T {
  const states = new WeakMap<object, T>();
  const current = () => states.get(phone.secrets) ?? states.set(phone.secrets, initial()).get(phone.secrets)!;
  return new Proxy({} as T, {
    get: (_, key) => Reflect.get(current(), key),
    set: (_, key, value) => Reflect.set(current(), key, value),
  });
}
