export function WeatherWatcher(): null {
  return null;
}
