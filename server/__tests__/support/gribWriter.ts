import type { Grid } from '../../grib/grid';

// Writes GRIB2 from the WMO's templates 3.0, 4.0, 4.8 and 5.0, so that tests do not rest on the reader's own tools.

/** Category and number within discipline 0, and the surface with its value. */
const PARAMETERS = {
  msl: [3, 0, 101, 0],
  prmsl: [3, 1, 101, 0],
  mslet: [3, 192, 101, 0],
  sp: [3, 0, 1, 0],
  '2t': [0, 0, 103, 2],
  tccPercent: [6, 1, 10, 0],
  tccLowLayer: [6, 1, 214, 0],
  tccShare: [6, 192, 1, 0],
  tpMm: [1, 8, 1, 0],
  tpMetres: [1, 193, 1, 0],
} as const;
const CENTRES = { noaa: 7, ecmwf: 98, dwd: 78 };

export interface Message {
  centre: keyof typeof CENTRES;
  process?: number;
  parameter: keyof typeof PARAMETERS;
  issuedAt: number;
  step: number;
  /** The first hour of a total or an average. */
  since?: number;
  grid: Grid;
  /** NaN for a point without a value. */
  value: (lat: number, lon: number) => number;
}

type Octets = [size: number, value: number];

/** GRIB marks a negative number by its top bit. */
function octets(...numbers: Octets[]): Buffer {
  return Buffer.concat(
    numbers.map(([size, value]) => {
      const bytes = Buffer.alloc(size);
      bytes.writeUIntBE(Math.abs(value), 0, size);
      if (value < 0) bytes[0]! |= 0x80;
      return bytes;
    }),
  );
}

const bytes = (...values: number[]) => Buffer.from(values);
const unset = (size: number) => Buffer.alloc(size, 0xff);
const micro = (degrees: number): Octets => [4, Math.round(degrees * 1e6)];

function section(number: number, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([octets([4, body.length + 5], [1, number]), body]);
}

function moment(time: number): Buffer {
  const date = new Date(time);
  const rest = bytes(date.getUTCMonth() + 1, date.getUTCDate(), date.getUTCHours(), 0, 0);
  return Buffer.concat([octets([2, date.getUTCFullYear()]), rest]);
}

const lonStep = (grid: Grid) => ((grid.lastLon - grid.firstLon + 360) % 360 || 360) / (grid.columns - 1);
const latStep = (grid: Grid) => (grid.lastLat - grid.firstLat) / (grid.rows - 1);

function gridSection(grid: Grid): Buffer {
  return section(
    3,
    octets([1, 0], [4, grid.columns * grid.rows], [2, 0], [2, 0], [1, 6]),
    unset(15),
    octets([4, grid.columns], [4, grid.rows], [4, 0]),
    unset(4),
    octets(micro(grid.firstLat), micro(grid.firstLon), [1, 48], micro(grid.lastLat), micro(grid.lastLon)),
    octets(micro(lonStep(grid)), micro(Math.abs(latStep(grid))), [1, latStep(grid) > 0 ? 64 : 0]),
  );
}

function productSection({ parameter, process = 96, issuedAt, step, since }: Message): Buffer {
  const [category, number, surface, level] = PARAMETERS[parameter];
  const wholeColumn = parameter === 'tccShare';
  const common = [
    octets([2, 0], [2, since === undefined ? 0 : 8]),
    bytes(category, number, 2, 0, process, 0, 0, 0, 1),
    octets([4, since ?? step], [1, surface], [1, 0], [4, level], [1, wholeColumn ? 8 : 255]),
    unset(5),
  ];
  if (since === undefined) return section(4, ...common);
  const statistic = parameter.startsWith('tp') ? 1 : 0;
  const period = octets([1, 1], [4, 0], [1, statistic], [1, 2], [1, 1], [4, step - since], [1, 255], [4, 0]);
  return section(4, ...common, moment(issuedAt + step * 3_600_000), period);
}

function dataSections({ grid, value }: Message): Buffer[] {
  const values = new Float64Array(grid.columns * grid.rows);
  const bitmap = Buffer.alloc(Math.ceil(values.length / 8));
  const [north, east] = [latStep(grid), lonStep(grid)];
  let [count, low, high] = [0, Infinity, -Infinity];
  for (let cell = 0; cell < values.length; cell++) {
    const lon = ((grid.firstLon + (cell % grid.columns) * east + 180) % 360) - 180;
    const found = value(grid.firstLat + Math.floor(cell / grid.columns) * north, lon);
    if (Number.isNaN(found)) continue;
    bitmap[cell >> 3]! |= 0x80 >> (cell & 7);
    values[count++] = found;
    low = Math.min(low, found);
    high = Math.max(high, found);
  }
  const reference = Buffer.alloc(4);
  reference.writeFloatBE(low);
  const exponent = high > low ? Math.ceil(Math.log2((high - low) / 65_000)) : 0;
  const [base, unit] = [reference.readFloatBE(), 2 ** exponent];
  const packed = Uint16Array.from(
    values.subarray(0, count).map((each) => Math.max(0, Math.round((each - base) / unit))),
  );
  return [
    section(5, octets([4, count], [2, 0]), reference, octets([2, exponent], [2, 0], [1, 16], [1, 0])),
    count < values.length ? section(6, bytes(0), bitmap) : section(6, bytes(255)),
    section(7, Buffer.from(packed.buffer).swap16()),
  ];
}

export function gribMessage(message: Message): Buffer {
  const body = Buffer.concat([
    section(
      1,
      octets([2, CENTRES[message.centre]], [2, 0]),
      bytes(2, 1, 1),
      moment(message.issuedAt),
      bytes(0, 1),
    ),
    gridSection(message.grid),
    productSection(message),
    ...dataSections(message),
    Buffer.from('7777'),
  ]);
  return Buffer.concat([Buffer.from('GRIB'), bytes(0, 0, 0, 2), octets([4, 0], [4, body.length + 16]), body]);
}
