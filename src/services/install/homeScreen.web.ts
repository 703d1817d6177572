import type { InstallWay } from './homeScreen';

type Offer = Event & { prompt(): Promise<unknown> };

let offer: Offer | undefined;
let installed = false;
const listeners = new Set<() => void>();

function setOffer(next: Offer | undefined): void {
  offer = next;
  listeners.forEach((listener) => listener());
}

/** Undefined once it is installed. */
export function installWay(): InstallWay | undefined {
  if (installed || matchMedia('(display-mode: standalone)').matches) return undefined;
  if (offer) return 'prompt';
  // An iPad calls itself a Mac, but no Mac has a touch screen.
  return /iPhone|iPad/.test(navigator.userAgent) ||
    (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1)
    ? 'iphone'
    : 'menu';
}

export function onInstallWay(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The browser makes its offer once, soon after the page has loaded. */
export function listenForInstall(): void {
  addEventListener('beforeinstallprompt', (event) => {
    // Its own banner would slide in over the log button.
    event.preventDefault();
    setOffer(event as Offer);
  });
  addEventListener('appinstalled', () => {
    installed = true;
    setOffer(undefined);
  });
}

/** An offer can be taken up once. */
export async function promptInstall(): Promise<void> {
  const taken = offer;
  setOffer(undefined);
  await taken?.prompt();
}
