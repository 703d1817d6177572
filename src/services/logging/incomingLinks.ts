import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { onForeground } from '@/services/device/foreground';

/**
 * The link or shortcut that has come and not been followed yet. expo-linking keeps the latest natively, also while
 * no JavaScript runs, and taking it clears it. So it is followed once, however often the app is mounted.
 */
export function takeLink(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

export function onLink(listener: (url: string) => void): () => void {
  function look(): void {
    const url = takeLink();
    if (url) listener(url);
  }
  const subscription = addEventListener('url', look);
  // No event tells of a link that came before this, or of one with which Android opened a new window.
  const stopLooking = onForeground(look);
  look();
  return () => {
    subscription.remove();
    stopLooking();
  };
}
