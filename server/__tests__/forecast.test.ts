import { CONDITIONS, SOURCE_HEADER } from '../../src/domain/wire';
import { HOUR } from '../forecast/forecaster';
import { sampleForecaster } from '../forecast/sample';
import { NOW, backend } from './support/backend';

describe('the sample forecast', () => {
  test('is hourly, from under a day ago to a week ahead, and marked as a sample', async () => {
    const { ask, points } = backend();
    const times = (await points(52.5, 13.4)).map(({ time }) => time);
    expect([times[0], times.at(-1)]).toEqual(['2027-03-09T09:00:00Z', '2027-03-17T08:00:00Z']);
    expect(times.map(Date.parse)).toEqual(times.map((_, index) => Date.parse(times[0]!) + index * HOUR));
    expect((await ask(52.5, 13.4)).headers.get(SOURCE_HEADER)).toBe('sample');
  });

  test.each(['2027-03-10T08:00:00Z', '2027-03-10T08:59:59Z', '2031-12-31T23:30:00Z'])(
    'falls 8 hPa from ten hours after the hour of a start at %s, and is calm otherwise',
    async (now) => {
      const started = Date.parse(now);
      const server = backend({ forecaster: sampleForecaster(started), clock: () => started });
      const series = await server.points(52.5, 13.4);
      const start = series.findIndex(({ time }) => time.startsWith(now.slice(0, 13))) + 10;
      const tenths = series.map(({ pressureHpa }) => Math.round(pressureHpa * 10));
      const fall = (from: number, hours: number) => tenths[from]! - tenths[from + hours]!;
      expect(fall(start, 6)).toBe(80);
      expect(fall(start, 1)).toBeGreaterThan(0);
      for (let hour = 0; hour < start; hour++) expect(fall(hour, 1)).toBeLessThanOrEqual(0);
      for (let hour = start + 6; hour < tenths.length - 6; hour++) expect(fall(hour, 6)).toBeLessThan(30);
      expect(Math.min(...tenths)).toBeGreaterThan(10_000);
    },
  );

  test('gives an hour the same weather whenever it is asked, and repeats each week', async () => {
    const askedAfter = (hours: number) => backend({ clock: () => NOW + hours * HOUR }).points(52.5, 13.4);
    const first = await askedAfter(0);
    for (const hours of [3, 8, 27])
      expect((await askedAfter(hours)).slice(0, -hours)).toEqual(first.slice(hours));
    const weather = (series: typeof first) => series.map(({ time: _, ...rest }) => rest);
    expect(weather(await askedAfter(3 * 168))).toEqual(weather(first));
  });

  test.each([
    [0, '15', '03'],
    [135, '06', '18'],
  ])('at longitude %d is warmer in the afternoon than at night', async (lon, afternoon, night) => {
    const series = await backend().points(35, lon);
    const at = (hour: string) => series.find(({ time }) => time.startsWith(`2027-03-14T${hour}`))!.tempC;
    expect(at(afternoon) - at(night)).toBeGreaterThan(4);
    for (const { conditions } of series) expect(CONDITIONS.slice(0, 4)).toContain(conditions);
  });
});

describe('GET /forecast', () => {
  test('may be kept by a shared cache until the full hour', async () => {
    expect((await backend().ask(0, 0)).headers.get('Cache-Control')).toBe('public, max-age=0, s-maxage=2400');
  });

  test.each([
    ['', 'lat is missing.'],
    ['lat=52.5', 'lon is missing.'],
    ...['', '90.1', '-91', 'NaN', 'Infinity', '0x10', '52,5', '%2052', '1&lat=2'].map((lat) => [
      `lat=${lat}&lon=0`,
      'lat: give one decimal number from -90 to 90.',
    ]),
    ['lat=0&lon=180.1', 'lon: give one decimal number from -180 to 180.'],
  ])('refuses "%s" and names the cause', async (query, error) => {
    const reply = await backend().app.request(`/forecast?${query}`);
    expect([reply.status, await reply.json()]).toEqual([400, { error }]);
    expect(reply.headers.get('Cache-Control')).toBe('no-store');
  });

  test.each([
    [90, 180],
    [-90, -180],
    [0, 0],
  ])('accepts %d, %d', async (lat, lon) => {
    expect((await backend().ask(lat, lon)).status).toBe(200);
  });

  test('names the methods that it takes', async () => {
    const reply = await backend().app.request('/forecast?lat=1&lon=1', { method: 'POST' });
    expect([reply.status, reply.headers.get('Allow')]).toEqual([405, 'GET, HEAD']);
  });

  test('logs a failure without the place', async () => {
    const { ask, lines } = backend({
      forecaster: ({ lat }) => {
        throw new RangeError(`No row for ${lat}`);
      },
    });
    const reply = await ask(52.5, 13.4);
    expect([reply.status, await reply.json()]).toEqual([500, { error: 'The server failed.' }]);
    expect(lines).toEqual([expect.stringContaining('RangeError')]);
    expect(lines[0]).not.toContain('52.5');
  });
});
