import { parseCities, type City } from '@/domain/weather/cities';

/** The list is large, so only city search fetches it. */
export const loadCities = async (): Promise<City[]> =>
  parseCities((await import('./cities.json')).default);
