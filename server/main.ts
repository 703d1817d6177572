import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { serve } from '@hono/node-server';
import { createApp } from './app';
import { HOUR } from './forecast/forecaster';
import { sampleForecaster } from './forecast/sample';
import { requireTools } from './grib/eccodes';
import { ForecastFolder } from './grib/folder';
import { logUsage, type UsageCounts } from './usage';

// A browser keeps its diary under the page's address, so the server never picks another host or port by itself.
const HOST = '127.0.0.1';
const LOOK_EVERY = 5_000;

const port = Number(process.env.PORT ?? 4173);
const root = join(__dirname, '..', 'dist');
const folderPath = process.env.FORECAST_DIR;

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

async function main() {
  if (!Number.isInteger(port) || port < 1 || port > 65535)
    stop(`PORT must be a number from 1 to 65535, not "${process.env.PORT}".`);
  if (folderPath !== undefined) {
    // An empty value is refused too: it is a mistake in a script, and must not lead to sample data.
    if (!statSync(folderPath, { throwIfNoEntry: false })?.isDirectory())
      stop(`FORECAST_DIR must name a folder, and "${folderPath}" is none.`);
    await requireTools();
  }
  if (!existsSync(join(root, 'index.html'))) stop('The app is not built. Run "npm run build" first.');

  const folder = folderPath ? new ForecastFolder(folderPath, Date.now, console.log) : undefined;
  const usage: UsageCounts = new Map();
  const forecaster = folder?.forecaster ?? sampleForecaster(Date.now());
  const app = createApp({ root, forecaster, usage, clock: Date.now, log: console.log });

  serve({ fetch: app.fetch, hostname: HOST, port }, () => {
    console.log(`Vertigo Headache Diary is at http://${HOST}:${port}`);
    console.log(
      folder
        ? `Reading forecasts from ${folderPath}`
        : 'The forecast is a sample. Set FORECAST_DIR for real ones.',
    );
    setInterval(() => logUsage(usage, console.log), HOUR);
    if (!folder) return;
    void folder.refresh();
    setInterval(() => void folder.refresh(), LOOK_EVERY);
  }).on('error', (error: NodeJS.ErrnoException) => {
    stop(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop the program that uses it. A diary belongs to its address, so another PORT would open an empty one.`
        : error.message,
    );
  });

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      logUsage(usage, console.log);
      await folder?.close();
      process.exit(0);
    });
  }
}

main().catch((error: Error) => stop(error.message));
