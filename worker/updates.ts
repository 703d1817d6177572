declare const self: ServiceWorkerGlobalScope;

export const TAKE_OVER = 'take over';

/**
 * A new build waits until no page of the old one is open, and a browser takes a page that reloads for one that stays.
 * So when the only page reloads, this hands over to the new build and has the page asked for once more.
 */
export async function updateOnReload(request: Request): Promise<Response | undefined> {
  const { waiting } = self.registration;
  const isReload = request.cache === 'no-cache' || request.cache === 'reload';
  if (!waiting || !isReload || (await self.clients.matchAll({ type: 'window' })).length > 1) return undefined;
  waiting.postMessage(TAKE_OVER);
  return new Response('<meta name="color-scheme" content="dark">', {
    headers: { 'Content-Type': 'text/html', Refresh: '0' },
  });
}
