import { readSync } from 'node:fs';
import { mkdtemp, open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Place } from '../forecast/forecaster';
import type { Field } from './catalogue';
import { decode, MISSING, VALUE_BYTES, type Decoded } from './decode';
import { neighbours, type Grid } from './grid';
import { requireSound } from './soundness';

/**
 * One quantity of a run, on disk, with all the steps of a cell side by side. A place costs four small reads,
 * and the server's memory does not grow with the grid, the steps, or a second run being loaded.
 */
export interface Table {
  /** One value for each field, NaN where it has none; null outside the grid. */
  valuesAt(place: Place): number[] | null;
  close(): Promise<void>;
}

/** Small enough that requests are answered between two blocks without a wait that anyone notices. */
const BLOCK_VALUES = 2 ** 20;

async function writeByCell(source: Decoded, grid: Grid, target: FileHandle, signal?: AbortSignal) {
  const steps = source.offsets.length;
  const cells = grid.rows * grid.columns;
  const blockCells = Math.ceil(BLOCK_VALUES / steps);
  const step = new Int16Array(blockCells);
  const block = new Int16Array(blockCells * steps);
  for (let first = 0; first < cells; first += blockCells) {
    signal?.throwIfAborted();
    const count = Math.min(blockCells, cells - first);
    for (const [index, offset] of source.offsets.entries()) {
      await source.file.read(step, 0, count * VALUE_BYTES, offset + first * VALUE_BYTES);
      for (let cell = 0; cell < count; cell++) block[cell * steps + index] = step[cell]!;
    }
    await target.appendFile(new Uint8Array(block.buffer, 0, count * steps * VALUE_BYTES));
  }
}

function tableOver(file: FileHandle, grid: Grid, { offsets, conversion }: Decoded): Table {
  const bytes = Buffer.alloc(offsets.length * VALUE_BYTES);
  return {
    valuesAt(place) {
      const around = neighbours(grid, place);
      if (!around) return null;
      const values = offsets.map(() => conversion.offset);
      for (const { cell, weight } of around) {
        readSync(file.fd, bytes, 0, bytes.length, cell * bytes.length);
        for (let step = 0; step < values.length; step++) {
          const stored = bytes.readInt16BE(step * VALUE_BYTES);
          values[step]! += stored === MISSING ? NaN : stored * conversion.scale * weight;
        }
      }
      return values;
    },
    close: () => file.close(),
  };
}

/** The table's file is removed at once and lives on while it is open, so a killed server leaves no run behind. */
export async function openTable(fields: Field[], signal?: AbortSignal): Promise<Table> {
  const { grid } = fields[0]!;
  const folder = await mkdtemp(join(tmpdir(), 'vertigo-forecast-'));
  let decoded: Decoded | undefined;
  let file: FileHandle | undefined;
  try {
    decoded = await decode(fields, join(folder, 'by-step'), signal);
    await requireSound(fields, decoded);
    file = await open(join(folder, 'by-cell'), 'a+');
    await writeByCell(decoded, grid, file, signal);
    return tableOver(file, grid, decoded);
  } catch (error) {
    await file?.close();
    throw error;
  } finally {
    await decoded?.file.close();
    await rm(folder, { recursive: true, force: true });
  }
}
