import { AMBULANCE_NUMBERS, countryAt } from '@/data/bundled/emergencyNumbers';
import { emergencyNumberFor } from '@/domain/emergency/emergencyNumber';

test.each([
  ['Europe/London', 'US', 'GB'],
  ['Asia/Bangkok', 'VN', 'VN'],
  ['Asia/Bangkok', 'US', 'TH'],
  ['Europe/Oslo', undefined, 'NO'],
  ['Europe/Amsterdam', 'BE', 'NL'],
  ['Asia/Calcutta', undefined, 'IN'],
  ['UTC', 'JP', 'JP'],
  ['UTC', undefined, undefined],
])('a phone in %s with region %s is in %s', (zone, region, country) => {
  expect(countryAt(zone, region)).toBe(country);
});

test('an own number holds only in its country, and an unknown country gets a guess', () => {
  const own = { emergencyNumber: '116117', emergencyCountry: 'DE' };
  expect(['DE', 'AU', 'ID'].map((country) => emergencyNumberFor(country, AMBULANCE_NUMBERS, own))).toEqual([
    { digits: '116117', isGuess: false },
    { digits: '000', isGuess: false },
    { digits: '112', isGuess: true },
  ]);
});
