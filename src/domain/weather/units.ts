export const PRESSURE_UNITS = ['hPa', 'inHg', 'mmHg'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export type PressureUnit = (typeof PRESSURE_UNITS)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** Only for showing: values are stored and compared in hPa and °C. */
export interface Units {
  pressure: PressureUnit;
  temperature: TemperatureUnit;
}

const HPA_IN: Record<PressureUnit, number> = { hPa: 1, inHg: 33.86389, mmHg: 1.333224 };

export const pressureIn = (unit: PressureUnit, hpa: number): number => hpa / HPA_IN[unit];

export const temperatureChangeIn = (unit: TemperatureUnit, degreesC: number): number =>
  unit === 'fahrenheit' ? degreesC * 1.8 : degreesC;

export const temperatureIn = (unit: TemperatureUnit, tempC: number): number =>
  temperatureChangeIn(unit, tempC) + (unit === 'fahrenheit' ? 32 : 0);

const FAHRENHEIT_REGIONS = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'BS', 'BZ', 'KY', 'PW'];

/** What the user picked, or else hPa and the region's own scale. */
export const unitsOf = (
  picked: { pressureUnit?: PressureUnit; temperatureUnit?: TemperatureUnit },
  region = '',
): Units => ({
  pressure: picked.pressureUnit ?? 'hPa',
  temperature: picked.temperatureUnit ?? (FAHRENHEIT_REGIONS.includes(region) ? 'fahrenheit' : 'celsius'),
});
