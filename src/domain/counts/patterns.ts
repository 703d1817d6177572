import { KINDS, PERIODS, type Kind, type Period } from '@/domain/records/records';
import { weekdayOf } from '@/domain/time/dates';
import { dayStatus, isRecorded, type Day } from './days';
import { episodesInPeriod, periodMarks } from './periodMarks';
import { affectedShare, shareOf, type Share } from './shares';

/** Affected days out of recorded days, for each weekday from `firstWeekday` on. 0 is Sunday. */
export function byWeekday(
  days: readonly Day[],
  kind: Kind,
  firstWeekday: number,
): { weekday: number; share: Share }[] {
  const groups = Array.from({ length: 7 }, (): Day[] => []);
  for (const day of days) groups[(weekdayOf(day.date) - firstWeekday + 7) % 7]?.push(day);
  return groups.map((group, place) => ({
    weekday: (firstWeekday + place) % 7,
    share: affectedShare(group, kind),
  }));
}

/** Out of the affected days that say when it happened. A day can count in several periods. */
export function byPeriod(days: readonly Day[], kind: Kind): { period: Period; share: Share }[] {
  const affected = days.filter((day) => dayStatus(day, kind) === 'affected');
  const marks = periodMarks(kind === 'headache' ? affected : []);
  const isAffected = (day: Day, period: Period): boolean =>
    kind === 'headache'
      ? Boolean(marks.get(day.date)?.[period])
      : episodesInPeriod(day, period, kind).length > 0;
  const timed = affected
    .map((day) => PERIODS.filter((period) => isAffected(day, period)))
    .filter((periods) => periods.length > 0);
  return PERIODS.map((period) => ({ period, share: shareOf(timed, (periods) => periods.includes(period)) }));
}

/** Days with both conditions, out of the days on which both were recorded. */
export const daysWithBoth = (days: readonly Day[]): Share =>
  shareOf(
    days.filter((day) => KINDS.every((kind) => isRecorded(day, kind))),
    (day) => KINDS.every((kind) => dayStatus(day, kind) === 'affected'),
  );
