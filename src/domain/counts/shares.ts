import type { Kind } from '@/domain/records/records';
import { dayStatus, isRecorded, type Day } from './days';

/** "3 of 8". A summary always shows both numbers. */
export interface Share {
  count: number;
  of: number;
}

export const shareOf = <T>(items: readonly T[], test: (item: T) => unknown): Share => ({
  count: items.filter(test).length,
  of: items.length,
});

/** Vertigo or headache days, out of the days on which that condition was recorded. */
export const affectedShare = (days: readonly Day[], kind: Kind): Share =>
  shareOf(
    days.filter((day) => isRecorded(day, kind)),
    (day) => dayStatus(day, kind) === 'affected',
  );

/** How often each value occurs, most often first. */
export function tally<T>(values: readonly T[]): [value: T, count: number][] {
  const counts = new Map<T, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]);
}
