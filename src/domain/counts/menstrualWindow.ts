import { inRange, type DateRange } from '@/domain/time/dates';
import { dayStatus, isRecorded, type Day } from './days';
import { shareOf, type Share } from './shares';

/** A period starts at a marked day with none in so many days before it. */
const DAYS_APART = 10;
/** The window runs from so many days before a period's first day to as many after it. */
const WINDOW_REACH = 2;

/**
 * The periods that start in the range with a headache day in their window, out of those with a recorded day in it.
 * Undefined when none starts there. `days` are consecutive, and should reach past both ends of the range.
 */
export function menstrualWindows(days: readonly Day[], range: DateRange): Share | undefined {
  const around = (index: number, before: number, after: number): Day[] =>
    days.slice(Math.max(0, index - before), index + after + 1);
  const isMarked = ({ log }: Day): boolean => log?.menstruation === true;
  const windows = days.flatMap((day, index) =>
    isMarked(day) && inRange(day.date, range) && !around(index, DAYS_APART, -1).some(isMarked)
      ? [around(index, WINDOW_REACH, WINDOW_REACH)]
      : [],
  );
  if (windows.length === 0) return undefined;
  return shareOf(
    windows.filter((window) => window.some((day) => isRecorded(day, 'headache'))),
    (window) => window.some((day) => dayStatus(day, 'headache') === 'affected'),
  );
}
