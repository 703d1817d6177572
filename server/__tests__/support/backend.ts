import { join } from 'node:path';
import * as v from 'valibot';
import { FORECAST_POINT } from '../../../src/domain/wire';
import { createApp, type AppParts } from '../../app';
import { sampleForecaster } from '../../forecast/sample';

export const NOW = Date.parse('2027-03-10T08:20:00Z');

/** The whole server, in this process, over a stand-in for the built app. */
export function backend(parts: Partial<AppParts> = {}) {
  const lines: string[] = [];
  const usage = new Map<string, number>();
  const app = createApp({
    root: join(__dirname, 'site'),
    forecaster: sampleForecaster(NOW),
    clock: () => NOW,
    log: (line) => lines.push(line),
    usage,
    ...parts,
  });
  const ask = async (lat: number, lon: number) => app.request(`/forecast?lat=${lat}&lon=${lon}`);
  const points = async (lat: number, lon: number) =>
    v.parse(v.array(FORECAST_POINT), await (await ask(lat, lon)).json());
  return { app, lines, usage, ask, points };
}
