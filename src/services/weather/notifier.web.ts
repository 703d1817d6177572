import { MINUTE_MS } from '@/domain/time/timestamps';
import { logged } from '@/services/failureLog';
import type { Message, Notifier } from './notifierTypes';

/** A timer that slept with the computer may wake in the middle of the drop that it was to announce. */
const TOO_LATE_MS = 30 * MINUTE_MS;

const timers = new Map<string, { time: number; handle: ReturnType<typeof setTimeout> }>();

/** Through the service worker, which is the only way on Android and iOS. The tag lets two tabs show one notification. */
async function show({ id, title, body, date }: Message): Promise<void> {
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, { body, tag: id, icon: '/icons/192.png', data: { date } });
}

function cancel(id: string): void {
  clearTimeout(timers.get(id)?.handle);
  timers.delete(id);
}

/** An iPhone has notifications only for the app on its Home Screen. */
const isSupported = (): boolean => 'Notification' in window && 'serviceWorker' in navigator;

/** A browser cannot schedule, so these are timers that last as long as the page. */
export const notifier: Notifier = {
  async schedule(_kind, time, message, onCertain) {
    const fire = (): void => {
      cancel(message.id);
      if (Date.now() - time > TOO_LATE_MS) return;
      show(message).catch(logged('showing a notification'));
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
    if (!isSupported()) return () => undefined;
    const onMessage = ({ data }: MessageEvent<{ date?: unknown }>): void => listener(data.date);
    navigator.serviceWorker.addEventListener('message', onMessage);
    return () => navigator.serviceWorker.removeEventListener('message', onMessage);
  },
};
