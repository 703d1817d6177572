import { medicationDays, reachesThreshold } from '@/domain/medicines/medicationDays';
import { MEDICATION_TYPES, type Dose } from '@/domain/records/records';
import { windowEndingToday } from '@/domain/time/dates';
import { dose, medicine } from '../support/samples';

const medications = MEDICATION_TYPES.map((type) =>
  medicine(type, type, { archived: true, isPreventive: true }),
);
const count = (...doses: Dose[]) =>
  medicationDays({ doses, medications }, windowEndingToday('2027-03-30', 30));
const on = (type: string, ...days: number[]) =>
  days.map((day) => dose(type, `2027-03-${day}T08:00:00+01:00`));

test('the window is today, the 29 dates before it and a date ahead after travel, as the dose was dated', () => {
  const times = ['02-28T23:59:00-08:00', '03-01T00:00:00+13:00', '03-30T08:00:00Z', '03-31T08:00:00+13:00'];
  expect(count(...times.map((time) => dose('triptan', `2027-${time}`)))).toMatchObject([{ days: 3 }]);
});

test('two doses on a date are one day, and archived and preventive medicines count', () => {
  expect(count(...on('triptan', 11, 11, 12))).toEqual([{ type: 'triptan', days: 2, threshold: 10 }]);
});

test('each type has its threshold', () => {
  const thresholds = MEDICATION_TYPES.map((type) => count(...on(type, 11))[0]?.threshold);
  expect(thresholds).toEqual([15, 10, 10, 10, 10, undefined]);
});

test('six triptan days and six other painkiller days reach the threshold together', () => {
  const rows = count(
    ...on('triptan', 11, 12, 13, 14, 15, 16),
    ...on('simpleAnalgesic', 21, 22, 23, 24, 25, 26),
    ...on('other', 28),
  );
  expect(rows.filter(reachesThreshold)).toEqual([{ type: 'any', days: 12, threshold: 10 }]);
});

test('the type "other" adds no joint row', () => {
  expect(count(...on('triptan', 11), ...on('other', 12)).map(({ type }) => type)).toEqual([
    'triptan',
    'other',
  ]);
});
