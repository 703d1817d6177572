import { folded } from '@/domain/records/matching';
import type { Coordinates } from './place';

export interface City extends Coordinates {
  name: string;
  /** The country, after the state in the United States. */
  area: string;
  /** `searchKey` of the name, and of each other name, with `|` before and after each. */
  ownKey: string;
  otherKeys: string;
}

const MOST_RESULTS = 8;

/** "St. John's" and "st johns" are the same name. */
export const searchKey = (name: string): string =>
  folded(name)
    .replace(/[.'’‘ʻ`|]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();

/** Reads `name|area|lat|lon|other key|other key…`. */
export function parseCity(line: string): City {
  const [name = '', area = '', lat, lon, ...others] = line.split('|');
  const ownKey = `|${searchKey(name)}|`;
  return { name, area, lat: Number(lat), lon: Number(lon), ownKey, otherKeys: `|${others.join('|')}|` };
}

/**
 * Finds "munich" or "Paris, united". Whole names come before beginnings, a city's own name before its others,
 * and then the order of the list, which has the largest first.
 */
export function searchCities(cities: readonly City[], query: string): City[] {
  const [name, area = ''] = query.split(',').map(searchKey);
  if (!name) return [];
  const inArea = area ? cities.filter((city) => searchKey(city.area).includes(area)) : cities;
  const found = new Set<City>();
  const ranks = [
    ['ownKey', `|${name}|`],
    ['otherKeys', `|${name}|`],
    ['ownKey', `|${name}`],
    ['otherKeys', `|${name}`],
    ['ownKey', ` ${name}`],
  ] as const;
  for (const [field, text] of ranks)
    if (found.size < MOST_RESULTS) inArea.forEach((city) => city[field].includes(text) && found.add(city));
  return [...found].slice(0, MOST_RESULTS);
}
