import { MINUTE_MS } from '@/domain/time/timestamps';
import type { Message, Notifier } from './notifierTypes';

/** A timer that slept with the computer may wake in the middle of the drop that it was to announce. */
const TOO_LATE_MS = 30 * MINUTE_MS;

const timers = new Map<string, { time: number; handle: ReturnType<typeof setTimeout> }>();
const pressListeners = new Set<(date: unknown) => void>();

function show({ id, title, body, date }: Message): void {
  // The tag lets two tabs show one notification.
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    pressListeners.forEach((listener) => listener(date));
  };
}

function cancel(id: string): void {
  clearTimeout(timers.get(id)?.handle);
  timers.delete(id);
}

/** Chrome on Android has the class, but lets only a service worker use it. */
const isSupported = (): boolean => 'Notification' in window && !/Android.*Chrome/.test(navigator.userAgent);

/** A browser cannot schedule, so these are timers that last as long as the page. */
export const notifier: Notifier = {
  async schedule(_kind, time, message, onCertain) {
    const fire = (): void => {
      cancel(message.id);
      if (Date.now() - time > TOO_LATE_MS) return;
      show(message);
      onCertain();
    };
    cancel(message.id);
    if (time <= Date.now()) fire();
    else timers.set(message.id, { time, handle: setTimeout(fire, time - Date.now()) });
  },
  cancel: async (id) => cancel(id),
  pending: async () => [...timers].filter(([, { time }]) => time > Date.now()).map(([id]) => id),
  async permission() {
    if (!isSupported()) return 'unsupported';
    return Notification.permission === 'default' ? 'undecided' : Notification.permission;
  },
  async askPermission() {
    if (isSupported()) await Notification.requestPermission();
  },
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
