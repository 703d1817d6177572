import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves the built app from `root`. Any path without a file extension is a screen, and gets the app's page. */
export function siteRoute(root: string): Hono {
  const app = new Hono();
  app.use(async (context, next) => {
    await next();
    const namedByContent = context.res.ok && /^\/(_expo|assets)\//.test(context.req.path);
    context.header('Cache-Control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.get('*', serveStatic({ root }));
  const page = serveStatic({ root, path: 'index.html' });
  app.get('*', (context, next) => (/\.\w+$/.test(context.req.path) ? next() : page(context, next)));
  return app;
}
