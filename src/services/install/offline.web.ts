import { onForeground } from '@/services/device/foreground';
import { logged } from '@/services/failureLog';

/** A browser offers no locks, ids or service worker to a page on plain HTTP, unless it comes from the same machine. */
export const needsHttps = !isSecureContext;

async function fetchWorker(): Promise<void> {
  // Some private windows have no service workers.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  const known = await workers?.getRegistration();
  if (!known) await workers?.register('/worker.js').catch(logged('keeping the app for use offline'));
  // With no server to ask there is no news, and nothing has gone wrong.
  else await Promise.allSettled([known.update()]);
}

/** Has the worker keep every file of the app. A newer build is fetched beside it, and waits for the next launch. */
export function keepOffline(): () => void {
  const run = (): void => void fetchWorker().catch(logged('finding the service worker'));
  run();
  return onForeground(run);
}

/** The files that this page lacks may have gone with the build that it came from. */
export async function reloadIfRebuilt(): Promise<void> {
  const script = document.querySelector<HTMLScriptElement>('script[src]');
  const reply = script && (await fetch(script.src, { method: 'HEAD', cache: 'no-store' }));
  if (reply?.status === 404) location.reload();
}
