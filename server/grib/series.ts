import type { Conditions, ForecastPoint } from '../../src/domain/wire';
import { HOUR, hoursAround, toPoint } from '../forecast/forecaster';
import type { Quantity } from './quantities';
import { covers, WIDEST_STEP } from './runs';

/** A field's value at one place. */
export interface Sample {
  since: number;
  time: number;
  value: number;
}

const WET_MM_AN_HOUR = 0.1;
const SNOW_UP_TO_C = 1;
const CLEAR_BELOW_PERCENT = 25;
const CLOUDY_FROM_PERCENT = 75;

/** Like all values here, NaN where the samples cannot tell. */
function interpolate(samples: Sample[], time: number): number {
  const index = samples.findIndex((sample) => sample.time >= time);
  const [before, after] = [samples[index - 1], samples[index]];
  if (after?.time === time) return after.value;
  if (!before || !after || after.time - before.time > WIDEST_STEP) return NaN;
  return before.value + ((after.value - before.value) * (time - before.time)) / (after.time - before.time);
}

/** The mean mm an hour of the step that leads up to `time`. Totals run from the run's start or from a later reset. */
function precipitationRate(totals: Sample[], time: number): number {
  const index = totals.findIndex((total) => total.time >= time && total.time > total.since);
  const [before, total] = [totals[index - 1], totals[index]];
  if (!total) return NaN;
  const start = before?.since === total.since ? before : { time: total.since, value: 0 };
  if (time < start.time || total.time - start.time > WIDEST_STEP) return NaN;
  return ((total.value - start.value) * HOUR) / (total.time - start.time);
}

function conditionsOf(mmAnHour: number, cloudPercent: number, tempC: number): Conditions {
  if (mmAnHour >= WET_MM_AN_HOUR) return tempC <= SNOW_UP_TO_C ? 'snow' : 'rain';
  if (Number.isNaN(cloudPercent)) return 'unknown';
  if (cloudPercent < CLEAR_BELOW_PERCENT) return 'clear';
  return cloudPercent < CLOUDY_FROM_PERCENT ? 'partlyCloudy' : 'cloudy';
}

/** The hours that the samples span and no others; null where the model has no values for the place. */
export function hourlySeries(samples: Record<Quantity, Sample[]>, now: number): ForecastPoint[] | null {
  if ([...samples.pressure, ...samples.temperature].some(({ value }) => Number.isNaN(value))) return null;
  const steps = samples.pressure.map(({ time }) => time);
  return hoursAround(now)
    .filter((time) => covers(steps, time))
    .map((time) => {
      const tempC = interpolate(samples.temperature, time);
      return toPoint(time, {
        pressureHpa: interpolate(samples.pressure, time),
        tempC,
        conditions: conditionsOf(
          precipitationRate(samples.precipitation, time),
          interpolate(samples.cloud, time),
          tempC,
        ),
      });
    });
}
