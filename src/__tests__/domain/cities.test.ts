import { loadCities } from '@/data/bundled/cityList';
import { placeNameOf, searchCities } from '@/domain/weather/cities';
import { daylightAt } from '@/domain/weather/daylight';

const loading = loadCities();
const find = async (query: string) =>
  searchCities(await loading, query).map(({ name, area }) => `${name}, ${area}`);

test.each([
  ['München', 'Munich, Germany'],
  ['munich', 'Munich, Germany'],
  ['東京', 'Tokyo, Japan'],
  ['Москва', 'Moscow, Russia'],
  ['서울', 'Seoul, South Korea'],
  ['cologne', 'Köln, Germany'],
  ['Wien', 'Vienna, Austria'],
  ['Roma', 'Rome, Italy'],
  ['  SAO paulo ', 'São Paulo, Brazil'],
  ['new york', 'New York City, NY, United States'],
  ['st louis, mo', 'St. Louis, MO, United States'],
  ['paris', 'Paris, France'],
  ['Paris, TX', 'Paris, TX, United States'],
  ['London, UK', 'London, United Kingdom'],
  ['london england', 'London, United Kingdom'],
  ['London, ON', 'London, Canada'],
  ['Paris France', 'Paris, France'],
  ['paris texas', 'Paris, TX, United States'],
  ['Austin TX', 'Austin, TX, United States'],
  ['Toronto, Ontario', 'Toronto, Canada'],
  ['Portland, Maine, USA', 'Portland, ME, United States'],
  ['new york ny', 'New York City, NY, United States'],
  ['Newcastle NSW', 'Newcastle, Australia'],
  ['München, Deutschland', 'Munich, Germany'],
  ['Jackson MI', 'Jackson, MI, United States'],
  ['berl', 'Berlin, Germany'],
])('%s finds %s first', async (query, city) => expect((await find(query))[0]).toBe(city));

test.each(['', ' ', '|', ',', '.*', 'zzzzqq', 'Paris, Japan'])('"%s" finds nothing', async (query) => {
  expect(await find(query)).toEqual([]);
});

test.each([
  ['Portland, ME', 'Portland, ME'],
  ['Portland', 'Portland, OR'],
  ['London, Ontario', 'London, Canada'],
  ['London', 'London'],
])('%s, once chosen, is called %s', async (query, name) => {
  const cities = await loading;
  expect(placeNameOf(searchCities(cities, query)[0]!, cities)).toBe(name);
});

test.each([
  ['2027-03-10T12:00+01:00', 52.5, 13.4, 'day'],
  ['2027-03-10T18:00+01:00', 52.5, 13.4, 'twilight'],
  ['2027-03-10T12:00+01:00', -36.8, 174.8, 'night'],
  ['2027-06-21T00:00Z', 78.2, 15.6, 'day'],
  ['2027-12-21T11:00Z', 78.2, 15.6, 'night'],
])('the sky at %s, %d %d, is %s', (time, lat, lon, daylight) => {
  expect(daylightAt(Date.parse(time), { lat, lon })).toBe(daylight);
});
