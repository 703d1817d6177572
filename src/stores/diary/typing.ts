import { onBackground } from '@/services/device/foreground';
import { askBeforeClosing } from '@/services/device/pageClose';
import { useDiary } from './diary';

/** For each field whose latest keystrokes are not stored yet, the way to store them. */
export const waitingText = new Set<() => void>();

export const storeTyping = (): void => [...waitingText].forEach((store) => store());

/** Stores what is being typed when the app leaves the front. A browser asks before it closes over an unstored entry. */
export function guardUnstored(): () => void {
  const stops = [
    onBackground(storeTyping),
    askBeforeClosing(() => {
      storeTyping();
      return useDiary.getState().unsaved.length > 0;
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
