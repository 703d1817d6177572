import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export type SecretName = 'receipt' | 'installId';

// Readable on a locked iPhone, where the background forecast runs.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name: SecretName): Promise<string | null> => getItemAsync(name, OPTIONS);

export const writeSecret = (name: SecretName, value: string | null): Promise<void> =>
  value === null ? deleteItemAsync(name, OPTIONS) : setItemAsync(name, value, OPTIONS);
