declare const self: ServiceWorkerGlobalScope;

/** Passes a pressed notification to an open page, or opens one: a reminder's daily log, or Pressure for an alert. */
export async function openPressed(notification: Notification): Promise<void> {
  notification.close();
  const { date }: { date?: string } = notification.data;
  const [page] = await self.clients.matchAll({ type: 'window' });
  page?.postMessage({ date });
  await (page ? page.focus() : self.clients.openWindow(date ? `/daily/${date}` : '/pressure'));
}
