import { useEffect } from 'react';
import { announce } from '@/services/device/screenReader';

/** Goes with every `role="alert"`: says the text on a phone when it appears, and when it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
