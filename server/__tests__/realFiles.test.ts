import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '../forecast/forecaster';
import { listFields } from '../grib/catalogue';
import { QUANTITIES } from '../grib/quantities';
import { oneToAStep } from '../grib/runs';
import { openTable } from '../grib/table';
import { describeUnless, folderBackend, lacksEcCodes } from './support/forecastFolder';

const folder = process.env.GRIB_SAMPLES;
const names = folder ? readdirSync(folder).filter((name) => name.endsWith('.grib2')) : ['each file'];

/** Grid points of a global grid and of the usual crops. Those that a file lacks are passed over. */
const PLACES = [
  [50, -2.5],
  [50, 7.5],
  [60, 5],
  [-17.5, 180],
] as const;

/** What grib_get must be asked for, how its numbers become ours, and how close 16 bits come. */
const REFERENCE = {
  pressure: { where: 'shortName=msl/prmsl', convert: (value: number) => value / 100, within: 0.01 },
  temperature: { where: 'shortName=2t', convert: (value: number) => value - 273.15, within: 0.01 },
  cloud: {
    where: 'shortName=tcc,typeOfFirstFixedSurface:i=1/10/200',
    convert: (value: number, units: string) => (units === '%' ? value : value * 100),
    within: 0.01,
  },
  precipitation: {
    where: 'shortName=tp',
    convert: (value: number, units: string) => (units === 'm' ? value * 1000 : value),
    within: 0.02,
  },
};

/** By valid time. Of several totals for one time, the longest. */
function gribGet(
  path: string,
  quantity: keyof typeof REFERENCE,
  lat: number,
  lon: number,
): Map<number, number> {
  const { where, convert } = REFERENCE[quantity];
  const keys = 'validityDate,validityTime,startStep,units';
  const printed = execFileSync(
    'grib_get',
    ['-w', where, '-F', '%.9f', '-p', keys, '-l', `${lat},${lon},1`, path],
    { encoding: 'utf8' },
  );
  const rows = printed
    .split('\n')
    .filter(Boolean)
    .map((line) => line.trim().split(/\s+/));
  const direction = quantity === 'precipitation' ? -1 : 1;
  return new Map(
    rows
      .sort((a, b) => direction * (Number(a[2]) - Number(b[2])))
      .map(([date, clock, , units, ...rest]) => [
        Date.parse(date!.replace(/(....)(..)(..)/, '$1-$2-$3')) + Number(clock) * 36_000,
        convert(Number(rest.at(-1)), units!),
      ]),
  );
}

describeUnless(
  lacksEcCodes || (!folder && 'GRIB_SAMPLES does not name a folder of them'),
  'real model files',
  () => {
    test.each(names)('%s gives the values that grib_get gives', async (name) => {
      const path = join(folder!, name);
      const all = await listFields({ path, version: '' });
      const server = folderBackend(all[0]!.time);
      await server.add(name, readFileSync(path));
      // A single step is no forecast, so it is given a twin.
      if (all.every(({ time }) => time === all[0]!.time)) {
        const step = `step=${(all[0]!.time - all[0]!.issuedAt) / HOUR + 3}`;
        const twin = join(server.path, 'twin');
        execFileSync('grib_set', ['-w', 'shortName=msl/prmsl/2t', '-S', '-s', step, path, twin]);
        await server.folder.refresh();
      }
      const isRun =
        all.some((field) => field.quantity === 'pressure') &&
        all.some((field) => field.quantity === 'temperature');
      expect((await server.ask(50, 0)).status).toBe(isRun ? 200 : 503);

      let compared = 0;
      for (const quantity of QUANTITIES) {
        const fields = oneToAStep(all, quantity);
        if (fields.length === 0) continue;
        const table = await openTable(fields);
        for (const [lat, lon] of PLACES) {
          const values = table.valuesAt({ lat, lon });
          if (!values) continue;
          const expected = gribGet(path, quantity, lat, lon);
          expect(fields.map(({ time }) => time).sort()).toEqual([...expected.keys()].sort());
          const served = isRun ? await server.points(lat, lon) : [];
          fields.forEach(({ time }, step) => {
            compared++;
            expect(Math.abs(values[step]! - expected.get(time)!)).toBeLessThan(REFERENCE[quantity].within);
            if (!isRun || (quantity !== 'pressure' && quantity !== 'temperature')) return;
            const key = quantity === 'pressure' ? 'pressureHpa' : 'tempC';
            const point = served.find((each) => Date.parse(each.time) === time)!;
            expect(Math.abs(point[key] - expected.get(time)!)).toBeLessThan(0.06);
          });
        }
        await table.close();
      }
      expect(compared).toBeGreaterThan(1);
    });
  },
);
