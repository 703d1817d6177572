import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { CREDIT_HEADER, SOURCE_HEADER } from '../../src/domain/wire';
import { HOUR } from '../forecast/forecaster';
import {
  describeUnless,
  field,
  flatRun,
  folderBackend,
  ISSUED,
  lacksEcCodes,
  stepsTo,
} from './support/forecastFolder';

const ECMWF = { centre: 'ecmwf' } as const;
const GLOBE = { columns: 36, rows: 19, firstLat: 90, lastLat: -90 };

describeUnless(lacksEcCodes, 'the GRIB reader', () => {
  test('interpolates in space and to the hour, past look-alikes and a repeated step', async () => {
    const { add, ask, points } = folderBackend();
    const messages = [6, 0, 3, 12, 6].flatMap((step) => [
      field('mslet', step, 99_000),
      field('sp', step, 95_000),
      field('prmsl', step, (lat, lon) => 100_000 + 20 * lat + 10 * lon - 100 * step, {
        process: step ? 96 : 81,
      }),
      field('2t', step, (lat) => 273.15 + 60 - lat + step),
    ]);
    await add('run.grib2', messages);
    expect(await points(52, -3)).toEqual(
      stepsTo(12, 1).map((hour) => ({
        time: `2027-03-10T${String(hour).padStart(2, '0')}:00:00Z`,
        pressureHpa: expect.closeTo(1010.1 - hour),
        tempC: 8 + hour,
        conditions: 'unknown',
      })),
    );
    const { headers } = await ask(52, -3);
    expect([headers.get(SOURCE_HEADER), headers.get(CREDIT_HEADER)]).toEqual([
      'NOAA GFS',
      expect.stringContaining('NOAA'),
    ]);
  });

  test('answers up to the edges of a cropped grid, and 404 outside it or where values are missing', async () => {
    const { add, ask } = folderBackend();
    const masked = (lat: number, lon: number) => (lat === 50 && lon === 5 ? NaN : 101_000 + lat);
    await add(
      'run',
      [0, 3].flatMap((step) => [field('prmsl', step, masked), field('2t', step, 280)]),
    );
    const statusAt = async ([lat, lon]: number[]) => (await ask(lat!, lon!)).status;
    for (const inside of [
      [45, -10],
      [60, 10],
      [50, 0],
      [55, 5],
    ])
      expect(await statusAt(inside)).toBe(200);
    for (const outside of [
      [44.9, 0],
      [60.1, 0],
      [55, -10.1],
      [55, 10.1],
      [55, 180],
      [51, 4],
    ])
      expect(await statusAt(outside)).toBe(404);
  });

  test.each([
    ['0°', { ...GLOBE, firstLon: 0, lastLon: 350 }],
    ['180°', { ...GLOBE, firstLon: 180, lastLon: 170 }],
    ['0° and repeats it', { ...GLOBE, columns: 37, firstLon: 0, lastLon: 360 }],
  ])('joins the ends of a global grid that starts at %s', async (_, grid) => {
    const { add, points } = folderBackend();
    const pressure = (lat: number, lon: number) =>
      100_000 + 10 * lat + 10 * Math.abs(lon) + (lon === 20 ? 500 : 0);
    await add(
      'run',
      [0, 3].flatMap((step) => [
        field('msl', step, pressure, { ...ECMWF, grid }),
        field('2t', step, 280, { ...ECMWF, grid }),
      ]),
    );
    for (const [lat, lon] of [
      [51, -4],
      [-17, 176],
      [-17, -176],
      [0, 180],
      [0, -180],
      [90, 0],
      [-90, 20],
      [30, -20],
    ] as const)
      expect((await points(lat, lon))[0]!.pressureHpa).toBeCloseTo(pressure(lat, lon) / 100);
  });

  test('reads GFS skies: the whole atmosphere, and the longer of two totals', async () => {
    const { add, points } = folderBackend();
    const totals = { 3: 0, 6: 0, 9: 6, 12: 6.1 };
    await add('run', [
      ...flatRun(1010, stepsTo(12)),
      ...[0, 0, 90, 90, 30].flatMap((percent, index) => [
        field('tccLowLayer', index * 3, 100),
        field('tccPercent', index * 3, percent),
        ...(index > 0 ? [field('tccPercent', index * 3, 100, { since: index * 3 - 3 })] : []),
      ]),
      ...Object.entries(totals).flatMap(([step, mm]) => [
        field('tpMm', Number(step), mm, { since: Number(step) > 6 ? 6 : 0 }),
        field('tpMm', Number(step), mm, { since: 0 }),
      ]),
    ]);
    expect((await points(50, 0)).map(({ conditions }) => conditions).join(' ')).toBe(
      'clear clear clear clear partlyCloudy partlyCloudy cloudy rain rain rain partlyCloudy partlyCloudy partlyCloudy',
    );
  });

  test('reads totals that start afresh, and cloud that is only an average', async () => {
    const { add, points } = folderBackend();
    const periods = [
      [0, 3, 3],
      [0, 6, 3],
      [6, 9, 1],
      [6, 12, 1],
    ] as const;
    await add('run', [
      ...flatRun(1010, stepsTo(12)),
      field('tccPercent', 0, 100),
      ...periods.flatMap(([since, step, mm]) => [
        field('tpMm', step, mm, { since }),
        field('tccPercent', step, 100, { since }),
      ]),
    ]);
    expect((await points(50, 0)).map(({ conditions }) => conditions).join(' ')).toBe(
      'rain rain rain rain cloudy cloudy cloudy rain rain rain cloudy cloudy cloudy',
    );
  });

  test('reads ECMWF units and packing, and gives the credit', async () => {
    const { path, write, folder, ask, points } = folderBackend();
    write(
      '.plain',
      [0, 3, 6].flatMap((step) => [
        field('msl', step, (lat) => 100_000 + 10 * lat, ECMWF),
        field('2t', step, (lat) => (lat > 52 ? 268 : 285), ECMWF),
        field('tccShare', step, (lat) => lat / 60, ECMWF),
        field('tpMetres', step, (lat) => (step ? lat * 0.00002 : 0), { ...ECMWF, since: 0 }),
      ]),
    );
    execFileSync('grib_set', ['-r', '-s', 'packingType=grid_ccsds', join(path, '.plain'), join(path, 'run')]);
    await folder.refresh();
    expect((await points(50, 0))[2]).toMatchObject({ pressureHpa: 1005, conditions: 'rain' });
    expect((await points(60, 0)).map(({ conditions }) => conditions).slice(3, 5)).toEqual(['snow', 'cloudy']);
    expect((await ask(50, 0)).headers.get(CREDIT_HEADER)).toMatch(/ECMWF.*CC BY 4\.0/);
  });

  test('gives a day back and a week ahead at most, and invents no hours', async () => {
    const { add, points, time } = folderBackend(ISSUED + 30.5 * HOUR);
    await add('run', flatRun(1010, [...stepsTo(240, 6), 252]));
    const span = async () =>
      (await points(50, 0))
        .map((point) => (Date.parse(point.time) - ISSUED) / HOUR)
        .filter((_, index, all) => index % (all.length - 1) === 0);
    expect(await span()).toEqual([7, 198]);
    time.now = ISSUED + 200 * HOUR;
    expect(await span()).toEqual([176, 240]);
  });
});
