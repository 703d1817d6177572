import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";
/** Files that the user picks or saves are read through these. Neither leaves the device. */
const LOCAL = [SELF, 'blob:', 'data:'];

const headers = secureHeaders({
  // The browser itself then refuses a request to anyone but this server.
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // react-native-web writes its styles into the page, and a report's frame inherits this policy.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: LOCAL,
    fontSrc: LOCAL,
    connectSrc: LOCAL,
    frameSrc: [SELF, 'blob:'],
    objectSrc: [NONE],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [SELF],
  },
  permissionsPolicy: { geolocation: ['self'], camera: [], microphone: [] },
  // That is for the proxy that holds the certificate to decide.
  strictTransportSecurity: false,
});

export const isNamedByContent = (path: string): boolean => /^\/(_expo|assets)\/.*\.\w+$/.test(path);

/** Serves the built app from `root`. Any path without a file extension is a screen, and gets the app's page. */
export function siteRoute(root: string): Hono {
  const site = new Hono();
  site.use(headers, async (context, next) => {
    // Nothing here is fetched in parts, and serveStatic fails on a range that lies past the end of a file.
    context.req.raw.headers.delete('Range');
    await next();
    const forGood = context.res.ok && isNamedByContent(context.req.path);
    context.header('Cache-Control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  site.get('*', serveStatic({ root, precompressed: true }));
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  site.get('*', (context, next) => (/\.\w+$/.test(context.req.path) ? next() : page(context, next)));
  return site;
}
