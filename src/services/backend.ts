import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A build setting, or else the dev server that the app was loaded from. A native build may have neither. */
function phoneAddress(): string | undefined {
  const devServer = Constants.expoConfig?.hostUri;
  return process.env.EXPO_PUBLIC_BACKEND_URL || (devServer && `http://${devServer}`);
}

/** A browser talks to the server that served it. */
const address = Platform.OS === 'web' ? '/' : phoneAddress();

/** The only client that makes requests. */
export const backend = axios.create({ baseURL: address, timeout: 10_000 });

export const hasBackend = Boolean(address);
