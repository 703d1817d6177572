import * as v from 'valibot';
import { SETTINGS_SCHEMA, type Settings } from '@/domain/records/settings';
import { msBetween, type Timestamp } from '@/domain/time/timestamps';
import { placeOf, placeSettings } from '@/domain/weather/place';

/** A purchase, a consent and an emergency number belong to the device, so a setting travels only if it is named here. */
const CARRIED = [
  'mode',
  'firstLaunchAt',
  'locationLat',
  'locationLon',
  'placeName',
  'alertsOn',
  'eveningAlertsOn',
  'pressureUnit',
  'temperatureUnit',
  'reminderTime',
  'timerDimmed',
  'customSymptoms',
  'customTriggers',
  'customPainSites',
  'customSigns',
  'customFactors',
] as const;

export type CarriedSettings = Partial<Pick<Settings, (typeof CARRIED)[number]>>;

/** Those that travel and have a value. */
export const carriedOf = (settings: Record<string, unknown>): CarriedSettings =>
  Object.fromEntries(CARRIED.flatMap((name) => (settings[name] == null ? [] : [[name, settings[name]]])));

/** Gives no defaults, since a default would overwrite what the device has. */
export const CARRIED_SETTINGS = v.pipe(
  v.nullish(v.looseObject({}), {}),
  v.transform(carriedOf),
  v.partial(v.pick(SETTINGS_SCHEMA, CARRIED)),
);

export const earlierOf = (at: Timestamp, other: Timestamp | undefined): Timestamp =>
  other && msBetween(other, at) > 0 ? other : at;

/**
 * The device's settings, with those that the file has laid over them. A device that has not been through first launch
 * still has to, because no file can accept the disclaimer or make the usage choice.
 */
export function restoredSettings(device: Settings, carried: CarriedSettings): Settings {
  const { firstLaunchAt, locationLat, locationLon, placeName, ...rest } = carried;
  const place = placeOf({ locationLat, locationLon });
  return {
    ...device,
    ...rest,
    ...(place && placeSettings(place, placeName)),
    firstLaunchAt: device.firstLaunchAt && earlierOf(device.firstLaunchAt, firstLaunchAt),
  };
}
