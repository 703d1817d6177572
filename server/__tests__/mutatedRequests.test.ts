import fc from 'fast-check';
import * as v from 'valibot';
import { FORECAST_POINT, USAGE_EVENT } from '../../src/domain/wire';
import { backend } from './support/backend';

const EVENT = '{"screen":"home","feature":"open","appVersion":"1.0.0","installId":"a-random-id"}';
const AWKWARD = [
  ...[
    '',
    '%',
    '%00',
    '%zz',
    '%ff',
    '%2e%2e/',
    '../',
    '//',
    '\\',
    '?',
    '#',
    '&',
    '=',
    '-',
    '.',
    ',',
    '"',
    '{',
    '[',
  ],
  ...[
    '__proto__',
    'constructor',
    '"__proto__":{},',
    'null',
    '1e999',
    '\0',
    '\ud800',
    '東京',
    '9'.repeat(1100),
  ],
];

/** The text with up to three stretches replaced. */
const mutated = (...originals: string[]) =>
  fc
    .tuple(
      fc.constantFrom(...originals),
      fc.array(
        fc.tuple(fc.nat(), fc.nat(6), fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ maxLength: 4 }))),
        { maxLength: 3 },
      ),
    )
    .map(([original, edits]) =>
      edits.reduce((text, [position, length, added]) => {
        const at = position % (text.length + 1);
        return text.slice(0, at) + added + text.slice(at + length);
      }, original),
    );

const headers = fc.dictionary(
  fc.constantFrom(
    'Range',
    'Content-Type',
    'Content-Encoding',
    'Accept-Encoding',
    'If-None-Match',
    'Origin',
    'Cookie',
  ),
  mutated('bytes=0-10', 'bytes=90-2', 'application/json', 'gzip').map((text) => text.replace(/[^ -~]/g, '')),
  { maxKeys: 2 },
);
const method = fc.constantFrom('GET', 'GET', 'GET', 'HEAD', 'POST', 'PUT', 'DELETE', 'OPTIONS');
const body = mutated(EVENT);
const requests = fc.oneof(
  fc.record({ method, path: mutated('forecast?lat=52.5&lon=-13.4'), headers, body }),
  fc.record({ method: fc.constant('POST'), path: fc.constant('usage'), headers, body }),
  fc.record({
    method,
    path: mutated('', 'usage', 'index.html', '_expo/styles-1a2b.css', 'history/2027-03-10'),
    headers,
    body,
  }),
);

const isEvent = (text: string) => v.is(v.pipe(v.string(), v.parseJson(), USAGE_EVENT), text);

test('5,000 mutated requests cause no failure, and only valid events are counted', async () => {
  const { app, usage, lines } = backend();
  const statuses = new Set<number>();
  let accepted = 0;
  await fc.assert(
    fc.asyncProperty(requests, async ({ path, body: sent, ...rest }) => {
      const reply = await app.request(`/${path}`, {
        ...rest,
        body: /GET|HEAD/.test(rest.method) ? undefined : sent,
      });
      const text = await reply.text();
      statuses.add(reply.status);
      expect(reply.status).toBeLessThan(500);
      if (reply.status === 400 && text) expect(JSON.parse(text)).toEqual({ error: expect.any(String) });
      if (reply.headers.has('X-Forecast-Source') && text) v.parse(v.array(FORECAST_POINT), JSON.parse(text));
      if (reply.status === 204) {
        accepted++;
        expect(isEvent(sent)).toBe(true);
      }
    }),
    { seed: 20270310, numRuns: 5000 },
  );
  expect([...statuses].sort()).toEqual([200, 204, 400, 404, 405, 413]);
  expect([...usage.values()].reduce((sum, count) => sum + count)).toBe(accepted);
  expect(lines).toEqual([]);
});
