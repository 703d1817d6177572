import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Forecaster } from './forecast/forecaster';
import { forecastRoute } from './forecast/route';
import { refuse } from './refusals';
import { siteRoute } from './site';
import { usageRoute, type UsageCounts } from './usage';

export interface AppParts {
  /** The folder of the built app. */
  root: string;
  forecaster: Forecaster;
  usage: UsageCounts;
  clock: () => number;
  log: (line: string) => void;
}

export function createApp({ root, forecaster, usage, clock, log }: AppParts): Hono {
  const app = new Hono();
  app.route('/forecast', forecastRoute(forecaster, clock));
  app.route('/usage', usageRoute(usage));
  for (const [path, allowed] of Object.entries({ '/forecast': 'GET, HEAD', '/usage': 'POST' })) {
    app.all(path, (context) => {
      context.header('Allow', allowed);
      return refuse(405, `${path} takes ${allowed} only.`);
    });
  }
  app.route('/', siteRoute(root));
  app.onError((error, context) => {
    context.header('Cache-Control', 'no-store');
    if (error instanceof HTTPException) return context.json({ error: error.message }, error.status);
    // Only the stack's frames: a message can quote the request, and with it a place.
    log(`A request failed with ${error.name}${error.stack?.match(/\n {4}at .*/g)?.join('') ?? ''}`);
    return context.json({ error: 'The server failed.' }, 500);
  });
  return app;
}
