import { startDate } from '@/domain/logging/episodes';
import { doseDate, type Records } from '@/domain/records/records';
import { windowEndingToday, type DateKey } from '@/domain/time/dates';
import { dateOf } from '@/domain/time/timestamps';
import { daysOf, entryCount, type Day } from './days';

/** From the first entry on or after `from` until today, or until a later date that travel put an entry on. */
export function daysSince(records: Records, from: DateKey, today: DateKey): Day[] {
  const days = daysOf(records, { ...windowEndingToday(today, 1), from });
  const used = days.filter((day) => entryCount(day) > 0).map(({ date }) => date);
  const [first, last] = [used[0], used.at(-1)];
  return first && last ? days.filter(({ date }) => date >= first && (date <= today || date <= last)) : [];
}

/** Every day of the diary, from its first entry on. */
export function wholeDiary(records: Records, today: DateKey): Day[] {
  const first = [
    ...records.episodes.map(startDate),
    ...records.doses.map(doseDate),
    ...records.warningSigns.map(({ at }) => dateOf(at)),
    ...records.dailyLogs.map(({ date }) => date),
  ].reduce((earliest, date) => (date < earliest ? date : earliest), today);
  return daysSince(records, first, today);
}
