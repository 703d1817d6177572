import { logUsage } from '../usage';
import { backend } from './support/backend';

const EVENT = { screen: 'home', feature: 'open', appVersion: '1.0.0', installId: 'a-random-id' };

function usageBackend() {
  const { app, usage } = backend();
  const post = (body: unknown) =>
    app.request('/usage', { method: 'POST', body: typeof body === 'string' ? body : JSON.stringify(body) });
  return { app, usage, post };
}

test('events are counted by screen and feature, and logged once without the install id', async () => {
  const { post, usage } = usageBackend();
  for (const event of [EVENT, EVENT, { ...EVENT, screen: 'settings', feature: 'backup' }])
    expect((await post(event)).status).toBe(204);
  const log = jest.fn();
  logUsage(usage, log);
  logUsage(usage, log);
  expect(log.mock.calls).toEqual([['Usage: {"home/open":2,"settings/backup":1}']]);
});

test('names that the app does not use share one count', async () => {
  const { post, usage } = usageBackend();
  for (let index = 0; index < 200; index++)
    await post({ ...EVENT, screen: `s${index}`, feature: `f${index}` });
  expect([...usage]).toEqual([['other/other', 200]]);
});

test.each([
  [{ ...EVENT, notes: 'dizzy' }, 'notes is not a known field.'],
  [{ ...EVENT, installId: undefined }, 'installId is missing.'],
  [{ ...EVENT, screen: 5 }, 'screen: give a text of 1 to 64 characters.'],
  [{ ...EVENT, feature: '' }, 'feature: give a text of 1 to 64 characters.'],
  [{ ...EVENT, appVersion: 'x'.repeat(65) }, 'appVersion: give a text of 1 to 64 characters.'],
  [null, 'The body must be a JSON object.'],
  ['{"screen":', 'The body is not JSON.'],
  ['', 'The body is not JSON.'],
])('%j is refused with the cause', async (body, error) => {
  const { post, usage } = usageBackend();
  const reply = await post(body);
  expect([reply.status, await reply.json(), usage.size]).toEqual([400, { error }, 0]);
});

test('a body may be 1024 bytes and no more', async () => {
  const { post } = usageBackend();
  expect((await post(JSON.stringify(EVENT).padEnd(1024))).status).toBe(204);
  const reply = await post(JSON.stringify(EVENT).padEnd(1025));
  expect([reply.status, await reply.json()]).toEqual([413, { error: 'The body is over 1024 bytes.' }]);
});

test('a body without an end is refused, not read', async () => {
  const body = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(100)) });
  const reply = await usageBackend().app.request('/usage', {
    method: 'POST',
    body,
    duplex: 'half',
  } as RequestInit);
  expect(reply.status).toBe(413);
});

test('the counts cannot be fetched', async () => {
  expect((await usageBackend().app.request('/usage')).status).toBe(405);
});
