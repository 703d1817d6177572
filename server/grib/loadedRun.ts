import type { Forecaster } from '../forecast/forecaster';
import { QUANTITIES, type Quantity } from './quantities';
import { covers, type Run } from './runs';
import { hourlySeries } from './series';
import { openTable, type Table } from './table';

/** A decoded run. It no longer needs the files that it came from. */
export interface LoadedRun {
  run: Run;
  forecaster: Forecaster;
  close(): Promise<void>;
}

export async function loadRun(run: Run, signal: AbortSignal): Promise<LoadedRun> {
  const tables: Partial<Record<Quantity, Table>> = {};
  const close = async () => {
    for (const table of Object.values(tables)) await table.close();
  };
  try {
    for (const quantity of QUANTITIES)
      if (run.fields[quantity].length > 0) tables[quantity] = await openTable(run.fields[quantity], signal);
  } catch (error) {
    await close();
    throw error;
  }

  const forecaster: Forecaster = (place, now) => {
    if (!covers(run.times, now)) return 'noCurrentRun';
    const samplesOf = (quantity: Quantity) => {
      const values = tables[quantity]?.valuesAt(place);
      return run.fields[quantity].map(({ since, time }, step) => ({
        since,
        time,
        value: values?.[step] ?? NaN,
      }));
    };
    const samples = {
      pressure: samplesOf('pressure'),
      temperature: samplesOf('temperature'),
      cloud: samplesOf('cloud'),
      precipitation: samplesOf('precipitation'),
    };
    const points = hourlySeries(samples, now);
    return points ? { points, source: run.model.name, credit: run.model.credit } : 'outsideGrid';
  };
  return { run, forecaster, close };
}
