import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '../forecast/forecaster';
import {
  describeUnless,
  field,
  flatRun,
  folderBackend,
  ISSUED,
  lacksEcCodes,
} from './support/forecastFolder';
import type { Message } from './support/gribWriter';

const LATER = {
  issuedAt: ISSUED + 6 * HOUR,
  grid: { columns: 360, rows: 181, firstLat: 90, lastLat: -90, firstLon: 0, lastLon: 359 },
};

const systems = (lat: number, lon: number) =>
  Math.cos((lat * Math.PI) / 180) * Math.sin(lat / 13 + 1) * Math.cos((lon * Math.PI) / 45);
const pressure = (lat: number, lon: number) => 101_000 + 2500 * systems(lat, lon);
const temperature = (lat: number, lon: number) => 300 - Math.abs(lat) / 2 + 5 * systems(lat, lon);

/** A server with a good run of 1000 hPa, and a newer one that lacks only the given field at 6 h. */
async function lacking(parameter: Message['parameter'], rest: Partial<Message> = LATER) {
  const server = folderBackend(ISSUED + 7 * HOUR);
  await server.add('old', flatRun(1000, [0, 6, 12]));
  const newer = [0, 6].flatMap((step) => [
    field('prmsl', step, pressure, rest),
    field('2t', step, temperature, rest),
  ]);
  const last = newer.findLast((message) => message.parameter === parameter)!;
  server.write(
    'rest',
    newer.filter((message) => message !== last),
  );
  server.lines.length = 0;
  return { ...server, last };
}

describeUnless(lacksEcCodes, 'damage inside a message', () => {
  test.each([
    ['prmsl', 'grid_simple', 0],
    ['prmsl', 'grid_simple', 0xa5],
    ['prmsl', 'grid_complex_spatial_differencing', 0],
    ['prmsl', 'grid_ccsds', 0],
    ['2t', 'grid_simple', 0],
  ] as const)('%s as %s, with 4 KB set to %i, leaves the last good run', async (parameter, packing, byte) => {
    const { path, write, add, points, lines, last } = await lacking(parameter);
    write('.plain', [last]);
    execFileSync('grib_set', ['-r', '-s', `packingType=${packing}`, '.plain', '.packed'], { cwd: path });
    const whole = readFileSync(join(path, '.packed'));
    const middle = whole.length >> 1;
    await add('last', Buffer.from(whole).fill(byte, middle, middle + 4096));
    expect((await points(50, 0)).at(-1)?.pressureHpa).toBe(1000);
    expect(lines).toEqual([expect.stringMatching(/^Skipped the NOAA GFS run of 2027-03-10T06:00Z/)]);
    await add('last', whole);
    expect((await points(50, 0)).at(-1)?.pressureHpa).toBeCloseTo(pressure(50, 0) / 100, 0);
  });

  test('is logged with the file and the step', async () => {
    const { add, lines, last } = await lacking('prmsl');
    await add('last', [{ ...last, value: (lat, lon) => pressure(lat, lat < 0 ? lon + 30 : lon) }]);
    expect(lines).toEqual([expect.stringMatching(/last is damaged: its pressure at 6 h jumps from one row/)]);
  });

  test('is not seen in a hurricane of 900 hPa that fills a small grid', async () => {
    const grid = { columns: 41, rows: 41, firstLat: 30, lastLat: 20, firstLon: 275, lastLon: 285 };
    const { add, points, last } = await lacking('prmsl', { ...LATER, grid });
    // Holland's profile, with the strongest wind 0.3° from the eye.
    const storm = (lat: number, lon: number) =>
      90_000 + 11_000 * Math.exp(-((0.3 / Math.hypot(lat - 25, lon + 80)) ** 1.5));
    await add('last', [{ ...last, value: storm }]);
    expect((await points(25, -80)).at(-1)?.pressureHpa).toBe(900);
  });
});
