import { createReadStream } from 'node:fs';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { NetCDFReader } from 'netcdfjs';
import { HOUR } from '../forecast/forecaster';
import type { Field } from './catalogue';
import { runTool } from './eccodes';
import type { Conversion } from './quantities';

/** Fields decoded to big-endian 16-bit numbers, in a file that the caller closes. */
export interface Decoded {
  file: FileHandle;
  /** Where each field's numbers begin. */
  offsets: number[];
  conversion: Conversion;
}

/** The number that grib_to_netcdf writes where a field has no value. */
export const MISSING = -32767;
export const VALUE_BYTES = 2;

const NETCDF_EPOCH = Date.UTC(1900, 0, 1);
/** Enough for the header and the three axes, which come before the values. */
const HEAD_BYTES = 2 ** 18;

async function* messagesOf(fields: Field[]) {
  for (const { file, offset, length } of fields)
    yield* createReadStream(file.path, { start: offset, end: offset + length - 1, highWaterMark: 2 ** 20 });
}

async function locate(file: FileHandle, fields: Field[]): Promise<Decoded> {
  const reader = new NetCDFReader((await file.read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES, 0)).buffer);
  const times = reader.getDataVariable('time').map((hours) => NETCDF_EPOCH + Number(hours) * HOUR);
  const values = reader.variables.filter((variable) => variable.dimensions.length > 1);
  const steps = fields.map((field) => times.indexOf(field.time));
  if (values.length !== 1 || values[0]?.dimensions.length !== 3 || steps.includes(-1))
    throw new Error(`its ${fields[0]!.quantity} fields do not form one series`);

  const { offset, attributes } = values[0];
  const attribute = (wanted: string) =>
    (attributes as { name: string; value: number }[]).find(({ name }) => name === wanted)?.value;
  const { grid, conversion: units } = fields[0]!;
  return {
    file,
    offsets: steps.map((step) => offset + step * grid.rows * grid.columns * VALUE_BYTES),
    conversion: {
      scale: (attribute('scale_factor') ?? 1) * units.scale,
      offset: (attribute('add_offset') ?? 0) * units.scale + units.offset,
    },
  };
}

/**
 * Decodes the fields of one quantity into files named after `scratch`. The messages are picked by position,
 * because grib_to_netcdf refuses a repeated step and grib_copy cannot leave one out.
 */
export async function decode(fields: Field[], scratch: string, signal?: AbortSignal): Promise<Decoded> {
  const [grib, netcdf] = [`${scratch}.grib2`, `${scratch}.nc`];
  await writeFile(grib, messagesOf(fields), { signal });
  await runTool('grib_to_netcdf', ['-M', '-D', 'NC_SHORT', '-o', netcdf, grib], signal);
  await rm(grib);
  const file = await open(netcdf);
  return locate(file, fields).catch(async (error: unknown) => {
    await file.close();
    throw error;
  });
}
