import { backend } from './support/backend';

const { app } = backend();

test.each(['/', '/history/2027-03-10', '/assets/no-such-screen'])(
  '%s gets the page, to be checked for news each time',
  async (path) => {
    const reply = await app.request(path);
    expect(await reply.text()).toContain('The app');
    expect(reply.headers.get('Cache-Control')).toBe('no-cache');
  },
);

test('a file that is named by its content is kept for good, and a missing one is not', async () => {
  expect((await app.request('/_expo/styles-1a2b.css')).headers.get('Cache-Control')).toContain('immutable');
  const missing = await app.request('/_expo/styles-ffff.css');
  expect([missing.status, missing.headers.get('Cache-Control')]).toEqual([404, 'no-cache']);
});

test('the page may load from, and talk to, its own origin only', async () => {
  const { headers } = await app.request('/');
  const policy = headers.get('Content-Security-Policy')!.split('; ');
  expect(policy).toContain("default-src 'self'");
  const sources = policy.flatMap((rule) => rule.split(' ').slice(1));
  expect(new Set(sources)).toEqual(new Set(["'self'", "'none'", "'unsafe-inline'", 'blob:', 'data:']));
  expect(policy.filter((rule) => rule.includes('unsafe'))).toEqual(["style-src 'self' 'unsafe-inline'"]);
  expect([headers.get('Referrer-Policy'), headers.get('X-Content-Type-Options')]).toEqual([
    'no-referrer',
    'nosniff',
  ]);
});

test.each(['/../backend.ts', '/%2e%2e/backend.ts', '/..%2fbackend.ts', '/..%5cbackend.ts'])(
  '%s stays inside the app',
  async (path) => {
    expect((await app.request(path)).status).toBe(404);
  },
);

test('a range past the end of a file gets the whole file', async () => {
  const reply = await app.request('/index.html', { headers: { Range: 'bytes=9000-' } });
  expect([reply.status, await reply.text()]).toEqual([200, expect.stringContaining('The app')]);
});
