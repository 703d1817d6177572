// The browser build's service worker. It holds the built files and nothing else: the forecast and usage requests
// match no route, so they go straight to the network.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { openPressed } from './notifications';
import { TAKE_OVER, updateOnReload } from './updates';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/finishSite.ts. */
declare const BUILT_FILES: PrecacheEntry[];

const page = (): ReturnType<typeof createHandlerBoundToURL> => createHandlerBoundToURL('/index.html');

// As on the server, any path without a file extension is a screen.
registerRoute(
  new NavigationRoute(async (options) => (await updateOnReload(options.request)) ?? page()(options), {
    denylist: [/^[^?]*\.\w+(\?|$)/, /^\/(forecast|usage)\b/],
  }),
);
precacheAndRoute(BUILT_FILES);
// The page of the first visit can then do without the server too.
clientsClaim();

self.addEventListener('message', ({ data }) => data === TAKE_OVER && void self.skipWaiting());
self.addEventListener('notificationclick', (event) => event.waitUntil(openPressed(event.notification)));
