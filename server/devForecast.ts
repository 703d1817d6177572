import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { forecastRoute } from './forecast/route';
import { sampleForecaster } from './forecast/sample';

/** The sample forecast, for metro.config.js to serve: the backend listens on loopback, which a phone cannot reach. */
export const answerForecast = getRequestListener(
  new Hono().route('/forecast', forecastRoute(sampleForecaster(Date.now()), Date.now)).fetch,
  // The process is Expo's, and keeps Node's own Request and Response.
  { overrideGlobalObjects: false },
);
