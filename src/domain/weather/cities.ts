import { folded } from '@/domain/records/matching';
import type { Coordinates } from './place';

export interface City extends Coordinates {
  name: string;
  /** The country, after the state in the United States. */
  area: string;
  /** Every word for its region and country, as in `searchKey`, with a space before and after each. */
  areaWords: string;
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

/** Reads areas as `label|words`, and cities as `name|area's index|lat|lon|other key|other key…`. */
export function parseCities(list: { areas: string[]; cities: string[] }): City[] {
  const areas = list.areas.map((line) => {
    const [area = '', words] = line.split('|');
    return { area, areaWords: ` ${words} ` };
  });
  return list.cities.map((line) => {
    const [name = '', index, lat, lon, ...others] = line.split('|');
    const { area = '', areaWords = '' } = areas[Number(index)] ?? {};
    const [ownKey, otherKeys] = [`|${searchKey(name)}|`, `|${others.join('|')}|`];
    return { name, area, areaWords, lat: Number(lat), lon: Number(lon), ownKey, otherKeys };
  });
}

/** The ways to read a query as a name and then words for where it is. The longest name comes first. */
function readingsOf(query: string): { name: string; where: string[] }[] {
  const wordsOf = (text: string): string[] => searchKey(text).split(' ').filter(Boolean);
  const [head = '', ...rest] = query.split(',');
  const [words, afterComma] = [wordsOf(head), wordsOf(rest.join(' '))];
  return words
    .map((_, last) => ({
      name: words.slice(0, last + 1).join(' '),
      where: [...words.slice(last + 1), ...afterComma],
    }))
    .reverse();
}

/** A whole name before a beginning, and a city's own name before its others. */
const NAME_RANKS = [
  ['ownKey', '|', '|'],
  ['otherKeys', '|', '|'],
  ['ownKey', '|', ''],
  ['otherKeys', '|', ''],
  ['ownKey', ' ', ''],
] as const;

/** Finds "munich", "Paris France" or "Toronto, Ont". Equal matches keep the list's order, which has the largest first. */
export function searchCities(cities: readonly City[], query: string): City[] {
  const found = new Set<City>();
  for (const { name, where } of readingsOf(query)) {
    const lying = (ending: string) => (city: City) =>
      where.every((word) => city.areaWords.includes(` ${word}${ending}`));
    const near = cities.filter(lying(''));
    for (const [field, before, after] of NAME_RANKS) {
      if (found.size >= MOST_RESULTS) break;
      const text = before + name + after;
      const named = near.filter((city) => city[field].includes(text));
      // "MI" is Michigan before it is the beginning of Missouri.
      for (const city of [...named.filter(lying(' ')), ...named]) found.add(city);
    }
    if (found.size > 0) break;
  }
  return [...found].slice(0, MOST_RESULTS);
}

/** What to call a chosen city: with its state, or with its country where a larger one has its name. */
export function placeNameOf(city: City, cities: readonly City[]): string {
  const [stateOrCountry, country] = city.area.split(', ');
  const largest = cities.find(({ ownKey }) => ownKey === city.ownKey);
  return country || largest?.area !== city.area ? `${city.name}, ${stateOrCountry}` : city.name;
}
