import { Hono } from 'hono';
import * as v from 'valibot';
import { CREDIT_HEADER, SOURCE_HEADER } from '../../src/domain/wire';
import { checked, refuse } from '../refusals';
import { HOUR, startOfHour, type Forecaster } from './forecaster';

function degrees(limit: number) {
  const message = `give one decimal number from -${limit} to ${limit}.`;
  return v.pipe(
    v.array(v.string()),
    // Joined, a repeated parameter is no number. A cache and this server could read different ones.
    v.transform((values) => values.join()),
    v.decimal(message),
    v.transform(Number),
    v.minValue(-limit, message),
    v.maxValue(limit, message),
  );
}

const PLACE = v.object({ lat: degrees(90), lon: degrees(180) });

export function forecastRoute(forecaster: Forecaster, clock: () => number): Hono {
  return new Hono().get('/', (context) => {
    const now = clock();
    const forecast = forecaster(checked(PLACE, context.req.queries()), now);
    if (forecast === 'noCurrentRun') refuse(503, 'No forecast covers the present hour. Try again later.');
    if (forecast === 'outsideGrid') refuse(404, 'This place is outside the area that the forecast covers.');

    // The series moves on at the full hour. Only shared caches keep it: the app has its own copy and shows its age.
    const secondsLeft = Math.floor((startOfHour(now) + HOUR - now) / 1000);
    context.header('Cache-Control', `public, max-age=0, s-maxage=${secondsLeft}`);
    context.header(SOURCE_HEADER, forecast.source);
    context.header(CREDIT_HEADER, forecast.credit);
    return context.json(forecast.points);
  });
}
