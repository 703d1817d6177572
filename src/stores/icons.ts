import { create } from 'zustand';
import { Ionicons } from '@/services/device/iconFont';
import { logged } from '@/services/failureLog';

export const useIconsReady = create<boolean>(() => false);

/** Logging needs no icon, so they are loaded after the first paint. */
export function loadIcons(): void {
  Ionicons.loadFont().then(() => useIconsReady.setState(true), logged('loading the icons'));
}
