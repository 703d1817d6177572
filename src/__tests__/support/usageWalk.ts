/** A link to every screen that opens without logging something. */
export const SCREEN_LINKS = [
  '/history',
  '/history/2027-03-09',
  '/daily/2027-03-09',
  '/add/headache/2027-03-09',
  '/earlier',
  '/settings/chips',
  '/pressure',
  '/insights',
  '/reports',
  '/visit',
  '/look-back',
  '/settings',
  '/medicines',
  '/settings/place',
  '/settings/about',
  '/paywall',
];
