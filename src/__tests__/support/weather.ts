import { launch } from './app';
import { BERLIN, START, fall, series } from './forecasts';
import { network } from './native/network';
import { notifications } from './native/notifications';
import type { Start } from './startingDiary';

export const serve = (body: unknown, headers?: Record<string, string>) =>
  void (network.reply = () => ({ body, headers }));

export const forecastRequests = () => network.requests.filter(({ path }) => path === '/forecast');

/** Opens the app in Berlin, with notifications allowed and, unless told otherwise, 8 hPa to fall in 10 h. */
export async function launchWithForecast({
  points = series(fall()),
  headers,
  settings,
  ...start
}: Start & { path?: string; points?: unknown; headers?: Record<string, string> } = {}) {
  notifications.permission = 'granted';
  serve(points, headers);
  await launch({ now: START, settings: { ...BERLIN, ...settings }, ...start });
}
