import { PRESSURE_LIMITS_HPA, TEMPERATURE_LIMITS_C } from '../../src/domain/wire';
import { HOUR } from '../forecast/forecaster';
import type { Field } from './catalogue';
import { MISSING, VALUE_BYTES, type Decoded } from './decode';
import type { Grid } from './grid';
import type { Conversion, Quantity } from './quantities';

// GRIB has no checksum, and most damage inside a message decodes without complaint. It leaves a seam, though:
// from there on the values are constant, noise, or those of another place.

interface Bounds {
  limits: readonly [least: number, most: number];
  /** By how much a seam exceeds twice the change between the rows near it. */
  seam: number;
}

/** For what alerts are made from. Temperature has more room, because it does jump along a coast. */
const BOUNDS: Partial<Record<Quantity, Bounds>> = {
  pressure: { limits: PRESSURE_LIMITS_HPA, seam: 2 },
  temperature: { limits: TEMPERATURE_LIMITS_C, seam: 5 },
};
const NEAR_ROWS = 3;
/** Along fewer, one storm or mountain could pass for a seam. */
const LEAST_COLUMNS = 32;

/** The extremes of a field, and the mean change from each row to the next, in stored numbers. */
function survey(values: Int16Array, { rows, columns }: Grid) {
  // An import is looked up at each use, which over a hundred million values takes seconds.
  const missing = MISSING;
  let [lowest, highest] = [2 ** 15, -(2 ** 15)];
  const changes: number[] = [];
  for (let row = 0; row < rows; row++) {
    let [sum, count] = [0, 0];
    for (let cell = row * columns; cell < (row + 1) * columns; cell++) {
      const value = values[cell]!;
      if (value === missing) continue;
      if (value < lowest) lowest = value;
      if (value > highest) highest = value;
      const above = row > 0 ? values[cell - columns]! : missing;
      if (above === missing) continue;
      sum += Math.abs(value - above);
      count++;
    }
    if (count >= LEAST_COLUMNS) changes.push(sum / count);
  }
  return { lowest, highest, changes };
}

const meanOf = (values: number[]) =>
  values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : Infinity;

function faultOf(values: Int16Array, grid: Grid, { scale, offset }: Conversion, { limits, seam }: Bounds) {
  const { lowest, highest, changes } = survey(values, grid);
  if (lowest > highest) return 'has no values';
  const impossible = [lowest, highest]
    .map((stored) => stored * scale + offset)
    .find((value) => !(value >= limits[0] && value <= limits[1]));
  if (impossible !== undefined) return `has the impossible value ${impossible.toFixed(1)}`;
  const hasSeam = changes.some((change, row) => {
    const before = changes.slice(Math.max(0, row - NEAR_ROWS), row);
    const after = changes.slice(row + 1, row + 1 + NEAR_ROWS);
    return (change - 2 * Math.min(meanOf(before), meanOf(after))) * scale > seam;
  });
  return hasSeam ? 'jumps from one row to the next, as weather does not' : undefined;
}

/** Fails, naming the file and the step, if a decoded field cannot be weather. */
export async function requireSound(fields: Field[], { file, offsets, conversion }: Decoded): Promise<void> {
  const { grid, quantity } = fields[0]!;
  const bounds = BOUNDS[quantity];
  if (!bounds) return;
  const values = new Int16Array(grid.rows * grid.columns);
  for (const [index, { file: source, time, issuedAt }] of fields.entries()) {
    await file.read(values, 0, values.length * VALUE_BYTES, offsets[index]);
    Buffer.from(values.buffer).swap16();
    const fault = faultOf(values, grid, conversion, bounds);
    if (fault)
      throw new Error(`${source.path} is damaged: its ${quantity} at ${(time - issuedAt) / HOUR} h ${fault}`);
  }
}
