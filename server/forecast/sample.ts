import { SAMPLE_SOURCE, type Conditions } from '../../src/domain/wire';
import { HOUR, hoursAround, startOfHour, toPoint, type Forecaster } from './forecaster';

/**
 * A ridge, a front, and a settled week, in hours from the server's start. The sky lasts until the next row.
 * Pressure rises right up to hour 10, so that the scripted fall starts exactly there. Nothing else in the
 * week is steep, deep, warm or cold enough for an alert. The last row is the next week's first.
 */
const SCRIPT: [hour: number, pressureHpa: number, meanTempC: number, sky: Conditions][] = [
  [0, 1015.5, 11.8, 'clear'],
  [4, 1015.8, 12, 'partlyCloudy'],
  [10, 1016, 12.5, 'cloudy'],
  [13, 1012, 12, 'rain'],
  [16, 1008, 11, 'rain'],
  [21, 1008.3, 9.5, 'cloudy'],
  [30, 1011.2, 8.5, 'partlyCloudy'],
  [46, 1017.5, 8, 'clear'],
  [68, 1021.8, 9.5, 'clear'],
  [88, 1019.9, 11, 'partlyCloudy'],
  [104, 1015.6, 12, 'cloudy'],
  [118, 1012.1, 11.5, 'rain'],
  [127, 1011.4, 10.5, 'cloudy'],
  [144, 1012.4, 10, 'cloudy'],
  [154, 1013.6, 10.5, 'partlyCloudy'],
  [164, 1015.2, 11.5, 'clear'],
  [168, 1015.5, 11.8, 'clear'],
];
const WEEK_HOURS = 168;

const DAILY_SWING_C = 3;
const WARMEST_SOLAR_HOUR = 15;

/** Follows the sun at the place, so that afternoons are warm whenever and wherever the sample is asked for. */
function dailySwing(time: number, lon: number): number {
  const solarHour = time / HOUR + lon / 15;
  return DAILY_SWING_C * Math.cos(((solarHour - WARMEST_SOLAR_HOUR) / 24) * 2 * Math.PI);
}

/** The stand-in. Each hour has the same weather in every reply, so an alert that it promises does come. */
export const sampleForecaster =
  (startedAt: number): Forecaster =>
  ({ lon }, now) => ({
    source: SAMPLE_SOURCE,
    points: hoursAround(now).map((time) => {
      const sinceStart = (time - startOfHour(startedAt)) / HOUR;
      const hour = sinceStart - Math.floor(sinceStart / WEEK_HOURS) * WEEK_HOURS;
      const next = SCRIPT.findIndex(([rowHour]) => rowHour > hour);
      const [fromHour, fromHpa, fromC, conditions] = SCRIPT[next - 1]!;
      const [toHour, toHpa, toC] = SCRIPT[next]!;
      const share = (hour - fromHour) / (toHour - fromHour);
      return toPoint(time, {
        pressureHpa: fromHpa + (toHpa - fromHpa) * share,
        tempC: fromC + (toC - fromC) * share + dailySwing(time, lon),
        conditions,
      });
    }),
  });
