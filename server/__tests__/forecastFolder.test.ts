import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '../forecast/forecaster';
import {
  describeUnless,
  field,
  flatRun,
  folderBackend,
  grib,
  ISSUED,
  lacksEcCodes,
  stepsTo,
} from './support/forecastFolder';

const LATER = { issuedAt: ISSUED + 6 * HOUR };
const WEEK = stepsTo(168, 6);

/** A server that has a good run of 1000 hPa. */
async function running() {
  const server = folderBackend(ISSUED + 10 * HOUR);
  await server.add('00/run', flatRun(1000, WEEK));
  const pressures = async () => [
    ...new Set((await server.points(50, 0)).map(({ pressureHpa }) => pressureHpa)),
  ];
  server.lines.length = 0;
  return { ...server, pressures };
}

describeUnless(lacksEcCodes, 'the forecast folder', () => {
  test('answers 503 before there is a run and after it ends, never with a sample', async () => {
    const { folder, add, ask, time, lines } = folderBackend();
    await folder.refresh();
    const reply = await ask(50, 0);
    expect([reply.status, reply.headers.get('Cache-Control')]).toEqual([503, 'no-store']);
    await add('run', flatRun(1000, [0, 3]));
    expect((await ask(50, 0)).status).toBe(200);
    time.now += 4 * HOUR;
    expect((await ask(50, 0)).status).toBe(503);
    expect(lines).toEqual([
      'No run covers the present hour, so /forecast answers 503.',
      'Serving the NOAA GFS run of 2027-03-10T00:00Z: pressure, temperature in 2 steps to 2027-03-10T03:00Z.',
    ]);
  });

  test('does not claim to serve a single step, which is no forecast', async () => {
    const { add, ask, lines } = folderBackend();
    await add('run', flatRun(1000, [0]));
    expect((await ask(50, 0)).status).toBe(503);
    expect(lines).toEqual([
      expect.stringMatching(/^Skipped .* a forecast needs a second/),
      expect.stringContaining('No run covers'),
    ]);
  });

  test('answers from the old run while a new one loads, and never joins the two', async () => {
    const { write, folder, pressures, lines } = await running();
    write('06/run', flatRun(1020, WEEK, LATER));
    let loading = true;
    void folder.refresh().then(() => (loading = false));
    const seen = new Set<string>();
    while (loading) {
      seen.add(String(await pressures()));
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
    expect([...seen.add(String(await pressures()))]).toEqual(['1000', '1020']);
    await folder.refresh();
    expect(lines).toEqual([expect.stringContaining('Serving the NOAA GFS run of 2027-03-10T06:00Z')]);
  });

  test('logs a half-copied file once, and takes it when it is whole', async () => {
    const { add, folder, pressures, lines } = await running();
    const whole = grib(flatRun(1020, WEEK, LATER));
    await add('new', whole.subarray(0, -30));
    await folder.refresh();
    expect([await pressures(), lines]).toEqual([
      [1000],
      [expect.stringMatching(/new: it is half-copied or damaged/)],
    ]);
    await add('new', whole);
    expect(await pressures()).toEqual([1020]);
  });

  test('waits for a run that arrives file by file', async () => {
    const { add, pressures, lines } = await running();
    await add('first', flatRun(1020, WEEK.slice(0, 10), LATER));
    await add('last', flatRun(1020, WEEK.slice(10), LATER).concat(flatRun(1020, [3, 15], LATER)));
    expect([await pressures(), lines]).toEqual([[1000], [expect.stringContaining('Waiting for more of')]]);
    await add('late', flatRun(1020, [9], LATER));
    expect(await pressures()).toEqual([1020]);
  });

  const undecodable = grib(flatRun(1020, WEEK, LATER));
  // The first message's data representation template becomes one that does not exist.
  undecodable.writeUInt16BE(999, undecodable.indexOf(Buffer.from([0, 0, 0, 21, 5])) + 9);

  test.each([
    ['an error page', Buffer.from('<h1>404</h1>'), 'holds no GRIB field'],
    ['an empty file', Buffer.alloc(0), 'holds no GRIB field'],
    ['another centre', flatRun(1020, WEEK, { ...LATER, centre: 'dwd' }), 'not from NOAA or ECMWF'],
    [
      'ground pressure',
      WEEK.flatMap((step) => [field('sp', step, 9e4, LATER), field('2t', step, 280, LATER)]),
      'no step has both',
    ],
    [
      'a run from the future',
      flatRun(1020, WEEK, { issuedAt: ISSUED + 48 * HOUR }),
      'do not cover the present hour',
    ],
    ['data that cannot be decoded', undecodable, 'Skipped'],
    [
      'pressure that the app would refuse',
      flatRun(10.2, WEEK, LATER),
      'pressure at 0 h has the impossible value 10.2',
    ],
  ])('keeps the last good run and logs %s', async (_, content, cause) => {
    const { add, pressures, lines } = await running();
    await add('new', content);
    expect([await pressures(), lines[0]]).toEqual([[1000], expect.stringContaining(cause)]);
  });

  test('passes over indexes and downloads under way in silence', async () => {
    const { write, folder, pressures, lines } = await running();
    for (const name of ['run.idx', 'run.index', 'run.part', '.run', '.incoming/run'])
      write(name, flatRun(1020, WEEK, LATER));
    await folder.refresh();
    expect([await pressures(), lines]).toEqual([[1000], []]);
  });

  test('takes a corrected copy, and keeps it when its files or the folder go', async () => {
    const { add, path, folder, pressures, lines } = await running();
    await add('00/run', flatRun(1001, WEEK));
    rmSync(join(path, '00'), { recursive: true });
    await add('older', flatRun(990, WEEK, { issuedAt: ISSUED - 6 * HOUR }));
    rmSync(path, { recursive: true });
    await folder.refresh();
    expect([await pressures(), lines.at(-1)]).toEqual([
      [1001],
      expect.stringContaining('Cannot read the forecast folder'),
    ]);
  });

  test('does not mix two ECMWF models of the same hour', async () => {
    const { add, ask } = folderBackend();
    await add(
      'run',
      [0, 3].flatMap((step) => [
        field('msl', step, 1e5, { centre: 'ecmwf', process: 158 }),
        field('2t', step, 280, { centre: 'ecmwf', process: 4 }),
      ]),
    );
    expect((await ask(50, 0)).status).toBe(503);
  });
});
