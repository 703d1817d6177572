import { coveredDates } from '@/domain/logging/episodes';
import { doseDate, type Records } from '@/domain/records/records';
import { windowEndingToday, type DateKey, type DateRange } from '@/domain/time/dates';
import { dateOf } from '@/domain/time/timestamps';
import { daysOf, type Day } from './days';

/** From the first entry until today, or until a later date that travel put an entry on. Undefined for an empty diary. */
export function diarySpan(records: Records, today: DateKey): DateRange | undefined {
  const latest = windowEndingToday(today, 1).to;
  const dates = [
    ...records.episodes.flatMap((episode) => Object.values(coveredDates(episode))),
    ...records.doses.map(doseDate),
    ...records.warningSigns.map(({ at }) => dateOf(at)),
    ...records.dailyLogs.map(({ date }) => date),
  ].filter((date) => date <= latest);
  if (dates.length === 0) return undefined;
  return {
    from: dates.reduce((first, date) => (date < first ? date : first)),
    to: dates.reduce((last, date) => (date > last ? date : last), today),
  };
}

/** So many days that end today, shortened only to the diary's first entry. */
export function presetRange(diary: DateRange, days: number, today: DateKey): DateRange {
  const { from } = windowEndingToday(today, days);
  return { from: from > diary.from ? from : diary.from, to: diary.to };
}

/** Every day of the diary, from its first entry on. */
export function wholeDiary(records: Records, today: DateKey): Day[] {
  const span = diarySpan(records, today);
  return span ? daysOf(records, span) : [];
}
