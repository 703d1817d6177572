import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { serve } from '@hono/node-server';
import type { Page } from '@playwright/test';
import { Hono } from 'hono';

export const BUILT = join(__dirname, '../../dist');

/** A server of the caller's own, on a free port, which it can switch off. */
export async function host(app: Hono) {
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }) as Server;
  await once(server, 'listening');
  server.unref();
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

export async function freePort() {
  const { url, stop } = await host(new Hono());
  stop();
  return new URL(url).port;
}

/** Resolves once the service worker holds every file. */
export const keptOffline = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);
