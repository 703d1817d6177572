import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { logFailure } from '@/services/failureLog';

/**
 * Opens the dialler, and tells whether it is known to have opened. A browser never says.
 * `canOpenURL` is not asked first: it wrongly says no on phones.
 */
export const dial = (digits: string): Promise<boolean> =>
  openURL(`tel:${digits}`).then(
    () => Platform.OS !== 'web',
    (error: unknown) => {
      logFailure('opening the dialler', error);
      return false;
    },
  );
