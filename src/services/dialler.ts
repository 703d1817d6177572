import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/**
 * Opens the dialler, and tells whether it is known to have opened. A browser never says.
 * `canOpenURL` is not asked first: it wrongly says no on phones.
 */
export const dial = (digits: string): Promise<boolean> =>
  openURL(`tel:${digits}`).then(
    () => Platform.OS !== 'web',
    () => false,
  );
