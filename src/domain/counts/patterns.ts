import { KINDS, PERIODS, type Kind, type Period } from '@/domain/records/records';
import { DAY_MS, weekdayOf } from '@/domain/time/dates';
import { instantOf } from '@/domain/time/timestamps';
import { dayStatus, episodesStartedOn, isRecorded, type Day } from './days';
import { isPeriodAffected } from './periodMarks';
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
  const timed = days
    .map((day) => PERIODS.filter((period) => isPeriodAffected(day, period, kind)))
    .filter((periods) => periods.length > 0);
  return PERIODS.map((period) => ({ period, share: shareOf(timed, (periods) => periods.includes(period)) }));
}

/** Warning signs after which a headache began within 24 hours, out of all warning signs. */
export function signsFollowedByHeadache(days: readonly Day[]): Share {
  const onsets = episodesStartedOn(days, 'headache')
    .filter(({ timeUnknown }) => !timeUnknown)
    .map(({ startedAt }) => instantOf(startedAt));
  return shareOf(
    days.flatMap(({ warningSigns }) => warningSigns.map(({ at }) => instantOf(at))),
    (sign) => onsets.some((onset) => onset >= sign && onset - sign <= DAY_MS),
  );
}

/** Days with both conditions, out of the days on which both were recorded. */
export const daysWithBoth = (days: readonly Day[]): Share =>
  shareOf(
    days.filter((day) => KINDS.every((kind) => isRecorded(day, kind))),
    (day) => KINDS.every((kind) => dayStatus(day, kind) === 'affected'),
  );
