import * as v from 'valibot';

// What the app and its backend send each other. The server imports nothing else from the app.

export const CONDITIONS = ['clear', 'partlyCloudy', 'cloudy', 'rain', 'snow', 'unknown'] as const;
export type Conditions = (typeof CONDITIONS)[number];

export const FORECAST_POINT = v.object({
  time: v.pipe(v.string(), v.isoTimestamp()),
  /** At sea level. */
  pressureHpa: v.pipe(v.number(), v.minValue(800), v.maxValue(1200)),
  tempC: v.pipe(v.number(), v.minValue(-100), v.maxValue(70)),
  /** A word that this release does not know reads as `unknown`. */
  conditions: v.pipe(
    v.string(),
    v.transform((word): Conditions => CONDITIONS.find((known) => known === word) ?? 'unknown'),
  ),
});
export type ForecastPoint = v.InferOutput<typeof FORECAST_POINT>;

/** `sample` for the stand-in, else the weather model's name. */
export const SOURCE_HEADER = 'X-Forecast-Source';
export const SAMPLE_SOURCE = 'sample';
/** The data's credit line, in ASCII. */
export const CREDIT_HEADER = 'X-Forecast-Credit';

/** No name tells vertigo from headache: every logging screen and action is `log`. */
export const USAGE_SCREENS = [
  'home',
  'log',
  'history',
  'pressure',
  'insights',
  'reports',
  'visit',
  'lookBack',
  'settings',
  'paywall',
] as const;
export const USAGE_FEATURES = [
  'open',
  'log',
  'backup',
  'restore',
  'import',
  'csv',
  'report',
  'purchase',
] as const;

const NOT_SHORT_TEXT = 'give a text of 1 to 64 characters.';
const shortText = v.pipe(
  v.string(NOT_SHORT_TEXT),
  v.nonEmpty(NOT_SHORT_TEXT),
  v.maxLength(64, NOT_SHORT_TEXT),
);

export const USAGE_EVENT = v.strictObject({
  screen: shortText,
  feature: shortText,
  appVersion: shortText,
  installId: shortText,
});
export type UsageEvent = v.InferOutput<typeof USAGE_EVENT>;
