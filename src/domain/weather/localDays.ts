import { datesIn, shiftDate, type DateKey } from '@/domain/time/dates';
import { dateOf, fromWallTime, instantOf, timestampAt } from '@/domain/time/timestamps';
import type { Hour } from './forecast';

export const instantOn = (date: DateKey, clock: string, zone: string): number =>
  instantOf(fromWallTime(`${date}T${clock}:00`, zone));

/** The dates on which a series has a point. */
export function datesOf(points: readonly Hour[], zone: string): DateKey[] {
  const dateAt = (index: number): DateKey => dateOf(timestampAt(points.at(index)?.at ?? 0, zone));
  return datesIn({ from: dateAt(0), to: dateAt(-1) });
}

/** From a date's midnight up to the next. */
export const spanOf = (date: DateKey, zone: string): [from: number, to: number] => [
  instantOn(date, '00:00', zone),
  instantOn(shiftDate(date, 1), '00:00', zone),
];

export function hoursOn(date: DateKey, points: readonly Hour[], zone: string): Hour[] {
  const [from, to] = spanOf(date, zone);
  return points.filter(({ at }) => at >= from && at < to);
}
