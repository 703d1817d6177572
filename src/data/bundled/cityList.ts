import { parseCity, type City } from '@/domain/weather/cities';

export const CITIES_CREDIT = 'City names from GeoNames (geonames.org), CC BY 4.0';

/** The list is large, so only city search fetches it. */
export const loadCities = async (): Promise<City[]> =>
  (await import('./cities.json')).default.cities.map(parseCity);
