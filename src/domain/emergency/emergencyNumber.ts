import type { Settings } from '@/domain/records/settings';

export interface EmergencyNumber {
  digits: string;
  /** True when the country's number is not known and the user has not given one. */
  isGuess: boolean;
}

const MOST_WIDELY_USED = '112';

/** Where the phone is: its time zone's country, or its region when that fits the zone. Never its language. */
export function countryOf(zoneCountries: readonly string[], region: string | undefined): string | undefined {
  return region && zoneCountries.includes(region) ? region : (zoneCountries[0] ?? region);
}

/** A number that the user gave holds only in the country where it was given. */
export function emergencyNumberFor(
  country: string | undefined,
  table: Readonly<Record<string, { ambulance: string }>>,
  { emergencyNumber, emergencyCountry }: Pick<Settings, 'emergencyNumber' | 'emergencyCountry'>,
): EmergencyNumber {
  const own = emergencyCountry === country ? emergencyNumber : undefined;
  const digits = own ?? table[country ?? '']?.ambulance;
  return { digits: digits ?? MOST_WIDELY_USED, isGuess: !digits };
}
