import { create } from 'zustand';
import { loadFonts } from '@/services/device/fonts';
import { listenForInstall } from '@/services/install/homeScreen';
import { logUncaught } from '@/services/recovery/uncaught';
import { openDiary } from '@/stores/diary/diary';

export const useFontsReady = create<boolean>(() => false);

/** Starts what the first screen waits for. Storage and fonts then work while React is still getting ready. */
export function beginLaunch(): void {
  logUncaught();
  void openDiary();
  listenForInstall();
  void loadFonts().then(() => useFontsReady.setState(true));
}
