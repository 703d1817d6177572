import { HOUR } from '../forecast/forecaster';
import { runTool } from './eccodes';
import type { Grid } from './grid';
import { MODELS, READINGS, type Conversion, type Model, type Quantity } from './quantities';

export interface SourceFile {
  path: string;
  /** Changes whenever the file does. */
  version: string;
}

/** One GRIB message: one quantity over the whole grid at one time. Times are epoch milliseconds. */
export interface Field {
  file: SourceFile;
  offset: number;
  length: number;
  /** Equal for the fields that may be joined into one series. */
  runId: string;
  model: Model;
  issuedAt: number;
  grid: Grid;
  quantity: Quantity;
  conversion: Conversion;
  /** Before `time` for a total or an average. */
  since: number;
  time: number;
}

const KEYS = {
  name: 'shortName',
  centre: 'centre:s',
  gridType: 'gridType',
  edition: 'edition:i',
  template: 'productDefinitionTemplateNumber:i',
  process: 'generatingProcessIdentifier:i',
  surface: 'typeOfFirstFixedSurface:i',
  scanning: 'scanningMode:i',
  offset: 'offset:i',
  length: 'totalLength:i',
  date: 'dataDate:i',
  clock: 'dataTime:i',
  startStep: 'startStep:i',
  endStep: 'endStep:i',
  columns: 'Ni:i',
  rows: 'Nj:i',
  firstLat: 'latitudeOfFirstGridPointInDegrees:d',
  lastLat: 'latitudeOfLastGridPointInDegrees:d',
  firstLon: 'longitudeOfFirstGridPointInDegrees:d',
  lastLon: 'longitudeOfLastGridPointInDegrees:d',
} as const;

/** `units` is printed last, as the only value with spaces in it. */
type Row = Record<keyof typeof KEYS | 'units', string>;

function toRow(line: string): Row {
  const words = line.trim().split(/\s+/);
  const entries = Object.keys(KEYS).map((key) => [key, words.shift()]);
  return { ...Object.fromEntries(entries), units: words.join(' ') };
}

/** Rows from north to south, or from south to north. */
const SCANNING_MODES = ['0', '64'];
/** A plain forecast, at an instant or over a period. Ensemble members have other templates. */
const TEMPLATES = ['0', '8'];

function whyUnsupported(row: Row): string | undefined {
  if (row.edition !== '2') return `it is GRIB${row.edition}, not GRIB2`;
  if (!MODELS[row.centre]) return `it comes from "${row.centre}", not from NOAA or ECMWF`;
  if (row.gridType !== 'regular_ll') return `its grid is ${row.gridType}, not regular latitude and longitude`;
  if (Number(row.columns) < 2 || Number(row.rows) < 2) return 'its grid is smaller than 2 by 2 points';
  if (!SCANNING_MODES.includes(row.scanning)) return `its scanning mode is ${row.scanning}, not 0 or 64`;
  if (!TEMPLATES.includes(row.template)) return `it is not a plain forecast (template 4.${row.template})`;
  return undefined;
}

function toField(file: SourceFile, row: Row): Field[] {
  const reading = READINGS[row.name];
  if (!reading || reading.surfaces?.includes(Number(row.surface)) === false) return [];
  const fault = whyUnsupported(row);
  if (fault) throw new Error(fault);
  const conversion = reading.units[row.units];
  if (!conversion) throw new Error(`its ${row.name} is in unknown units, "${row.units}"`);

  const stamp = row.date + row.clock.padStart(4, '0');
  const issuedAt = Date.parse(stamp.replace(/(....)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5Z'));
  if (Number.isNaN(issuedAt)) throw new Error(`its run time, ${stamp}, is no date`);
  const grid: Grid = {
    columns: Number(row.columns),
    rows: Number(row.rows),
    firstLat: Number(row.firstLat),
    lastLat: Number(row.lastLat),
    firstLon: Number(row.firstLon),
    lastLon: Number(row.lastLon),
  };
  // ECMWF's models differ only in this number, whereas one GFS run has two: analysis and forecast.
  const process = row.centre === 'ecmf' ? row.process : '';
  return [
    {
      file,
      offset: Number(row.offset),
      length: Number(row.length),
      runId: JSON.stringify([row.centre, process, issuedAt, grid]),
      model: MODELS[row.centre]!,
      issuedAt,
      grid,
      quantity: reading.quantity,
      conversion,
      since: issuedAt + Number(row.startStep) * HOUR,
      time: issuedAt + Number(row.endStep) * HOUR,
    },
  ];
}

/** Lists the fields that a forecast can use, without decoding them. Fails with the reason why a file is of no use. */
export async function listFields(file: SourceFile, signal?: AbortSignal): Promise<Field[]> {
  const keys = [...Object.values(KEYS), 'units'].join();
  const names = Object.keys(READINGS);
  // -f prints a word for a key that a message lacks. A broken message still fails the command.
  const args = ['-M', '-f', '-F', '%.6f', '-w', `shortName=${names.join('/')}`, '-p', keys, file.path];
  const printed = await runTool('grib_get', args, signal).catch((error: Error) => {
    throw new Error(`it is half-copied or damaged (${error.message})`);
  });
  const fields = printed
    .split('\n')
    .filter(Boolean)
    .flatMap((line) => toField(file, toRow(line)));
  if (fields.length === 0) throw new Error(`it holds no GRIB field named ${names.join(', ')}`);
  return fields;
}
