import { fireEvent } from '@testing-library/react-native';
import { control, launch, screen } from './app';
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

export const SAMPLE = { 'X-Forecast-Source': 'sample' };

export const shows = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

/** The chart, with the width that it needs to draw its axes. */
export function drawnChart() {
  fireEvent(control(/^Pressure chart/), 'layout', { nativeEvent: { layout: { width: 320 } } });
  return control(/^Pressure chart/);
}
