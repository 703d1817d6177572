/** expo-crypto does the same, and would bring its ciphers into the launch bundle. */
export const newId = (): string => crypto.randomUUID();
