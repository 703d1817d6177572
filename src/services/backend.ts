import axios from 'axios';
import { Platform } from 'react-native';

/** A browser talks to the server that served it. On phones the address is a build setting, and may be missing. */
const address = Platform.OS === 'web' ? '/' : process.env.EXPO_PUBLIC_BACKEND_URL;

/** The only client that makes requests. */
export const backend = axios.create({ baseURL: address, timeout: 10_000 });

export const hasBackend = Boolean(address);
