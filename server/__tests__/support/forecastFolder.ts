import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { ForecastFolder } from '../../grib/folder';
import type { Grid } from '../../grib/grid';
import { backend } from './backend';
import { gribMessage, type Message } from './gribWriter';

/** Jest only counts skipped tests when it runs many files, so the reason is printed as well. */
export function describeUnless(reason: string | false, name: string, tests: () => void) {
  if (reason) process.stderr.write(`SKIPPED ${name}: ${reason}\n`);
  (reason ? describe.skip : describe)(name, tests);
}

export const lacksEcCodes =
  spawnSync('grib_get', ['-V']).status !== 0 && 'ecCodes is not installed (libeccodes-tools)';

export const ISSUED = Date.parse('2027-03-10T00:00:00Z');
/** South to north and across 0°, as cropped files are. */
export const EUROPE: Grid = { columns: 5, rows: 4, firstLat: 45, lastLat: 60, firstLon: 350, lastLon: 10 };

export const stepsTo = (last: number, width = 3) =>
  Array.from({ length: last / width + 1 }, (_, index) => index * width);

export const field = (
  parameter: Message['parameter'],
  step: number,
  value: number | Message['value'],
  rest: Partial<Message> = {},
): Message => ({
  centre: 'noaa',
  issuedAt: ISSUED,
  grid: EUROPE,
  parameter,
  step,
  value: typeof value === 'number' ? () => value : value,
  ...rest,
});

/** A run with the same pressure everywhere, by which a test can tell it from another. */
export const flatRun = (hpa: number, steps: number[], rest: Partial<Message> = {}) =>
  steps.flatMap((step) => [field('prmsl', step, hpa * 100, rest), field('2t', step, 283.15, rest)]);

export const grib = (messages: Message[]) => Buffer.concat(messages.map(gribMessage));

const cleanUps: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

/** A server over an empty folder, with a clock that the test moves. */
export function folderBackend(start = ISSUED) {
  const path = mkdtempSync(join(tmpdir(), 'vertigo-test-'));
  const time = { now: start };
  const lines: string[] = [];
  const folder = new ForecastFolder(
    path,
    () => time.now,
    (line) => lines.push(line),
  );
  cleanUps.push(() => folder.close().then(() => rmSync(path, { recursive: true, force: true })));
  const { ask, points } = backend({ forecaster: folder.forecaster, clock: () => time.now });

  function write(name: string, content: Message[] | Buffer) {
    mkdirSync(dirname(join(path, name)), { recursive: true });
    writeFileSync(join(path, name), Array.isArray(content) ? grib(content) : content);
  }
  async function add(name: string, content: Message[] | Buffer) {
    write(name, content);
    await folder.refresh();
  }
  return { path, time, lines, folder, ask, points, write, add };
}
