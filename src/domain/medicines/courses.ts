import type { Medication } from '@/domain/records/records';
import { inRange, type DateKey, type DateRange } from '@/domain/time/dates';

/** A preventive's time within a range. `start` and `stop` are set only where they lie inside it. */
export interface Course {
  medicine: Medication;
  start?: DateKey;
  stop?: DateKey;
}

export interface CourseChange {
  date: DateKey;
  change: 'start' | 'stop';
  medicine: Medication;
}

/** The preventives in use at some time in the range, deleted ones too, the earliest first. */
export function coursesIn(medications: readonly Medication[], range: DateRange): Course[] {
  const inside = (date?: DateKey): DateKey | undefined => (date && inRange(date, range) ? date : undefined);
  return medications
    .filter(
      ({ isPreventive, preventiveStart = range.from, preventiveEnd = range.to }) =>
        isPreventive && preventiveStart <= range.to && preventiveEnd >= range.from,
    )
    .sort((a, b) => (a.preventiveStart ?? '').localeCompare(b.preventiveStart ?? ''))
    .map((medicine) => ({
      medicine,
      start: inside(medicine.preventiveStart),
      stop: inside(medicine.preventiveEnd),
    }));
}

/** Each start and stop within the range, in order. */
export const changesIn = (medications: readonly Medication[], range: DateRange): CourseChange[] =>
  coursesIn(medications, range)
    .flatMap((course) =>
      (['start', 'stop'] as const).flatMap((change) => {
        const date = course[change];
        return date ? { date, change, medicine: course.medicine } : [];
      }),
    )
    .sort((a, b) => a.date.localeCompare(b.date));
