import type { SecretName } from './secrets';

// A browser has no keychain.
export const readSecret = async (name: SecretName): Promise<string | null> => localStorage.getItem(name);

export const writeSecret = async (name: SecretName, value: string | null): Promise<void> =>
  value === null ? localStorage.removeItem(name) : localStorage.setItem(name, value);
