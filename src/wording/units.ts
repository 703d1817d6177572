import {
  pressureIn,
  temperatureChangeIn,
  temperatureIn,
  type PressureUnit,
  type TemperatureUnit,
  type Units,
} from '@/domain/weather/units';

export const TEMPERATURE_SIGNS: Record<TemperatureUnit, string> = { celsius: '°C', fahrenheit: '°F' };

const DECIMALS: Record<PressureUnit, number> = { hPa: 1, inHg: 2, mmHg: 1 };

const figureOf = (hpa: number, unit: PressureUnit): string => pressureIn(unit, hpa).toFixed(DECIMALS[unit]);

/** A pressure, or a change of it: `1016.0 hPa`, `30.00 inHg`. */
export const formatPressure = (hpa: number, { pressure }: Units): string =>
  `${figureOf(hpa, pressure)} ${pressure}`;

/** A cut-off, without idle zeros: `6 hPa`, `0.18 inHg`. */
export const formatPressureCutOff = (hpa: number, { pressure }: Units): string =>
  `${Number(figureOf(hpa, pressure))}\u00a0${pressure}`;

export const formatTemperature = (tempC: number, { temperature }: Units): string =>
  `${Math.round(temperatureIn(temperature, tempC))} ${TEMPERATURE_SIGNS[temperature]}`;

export const formatTemperatureChange = (degreesC: number, { temperature }: Units): string =>
  `${Math.round(temperatureChangeIn(temperature, degreesC))} ${TEMPERATURE_SIGNS[temperature]}`;
