import Ionicons from '@expo/vector-icons/Ionicons';
import { create } from 'zustand';
import { logged } from '@/services/failureLog';

export const useIconsReady = create<boolean>(() => false);

/** The icon font is large, and logging needs none of it, so it is loaded after the first paint. */
export function loadIcons(): void {
  Ionicons.loadFont().then(() => useIconsReady.setState(true), logged('loading the icons'));
}
