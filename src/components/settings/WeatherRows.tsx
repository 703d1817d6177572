export function WeatherRows(): null {
  return null;
}
