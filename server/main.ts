import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { serve } from '@hono/node-server';
import { createApp } from './app';
import { sampleForecaster } from './forecast/sample';

// A browser keeps its diary under the page's address, so the server never picks another host or port by itself.
const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 4173);
const root = join(__dirname, '..', 'dist');

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

if (!Number.isInteger(port) || port < 1 || port > 65535)
  stop(`PORT must be a number from 1 to 65535, not "${process.env.PORT}".`);
if (!existsSync(join(root, 'index.html'))) stop('The app is not built. Run "npm run build" first.');

const app = createApp({
  root,
  forecaster: sampleForecaster,
  usage: new Map(),
  clock: Date.now,
  log: console.log,
});

serve({ fetch: app.fetch, hostname: HOST, port }, () => {
  console.log(`Vertigo Headache Diary is at http://${HOST}:${port}`);
}).on('error', (error: NodeJS.ErrnoException) => {
  stop(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is taken. Stop the program that uses it. A diary belongs to its address, so another PORT would open an empty one.`
      : error.message,
  );
});
