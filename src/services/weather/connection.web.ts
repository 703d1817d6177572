/** In Chromium netinfo listens for a change of connection type, which going offline and back need not be. */
export function onReconnect(listener: () => void): () => void {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
}
