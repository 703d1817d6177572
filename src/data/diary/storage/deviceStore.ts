import AsyncStorage from '@react-native-async-storage/async-storage';
import { journaled } from './journaled';
import type { KeyValueStore } from './keyValueStore';
import { paged } from './paged';

export const openDeviceStore = (): KeyValueStore => journaled(paged(AsyncStorage));
