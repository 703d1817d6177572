import { create } from 'zustand';
import { loadFonts } from '@/services/device/fonts';
import { listenForInstall } from '@/services/install/homeScreen';
import { logUncaught } from '@/services/recovery/uncaught';
import { openDiary } from '@/stores/diary/diary';
import { noteLaunchShortcut } from './navigation/links';

export const useFontsReady = create<boolean>(() => false);

/** Starts what the first screen waits for. Storage and fonts then work while React is still getting ready. */
export function beginLaunch(): void {
  logUncaught();
  void openDiary();
  noteLaunchShortcut();
  listenForInstall();
  void loadFonts().then(() => useFontsReady.setState(true));
}
