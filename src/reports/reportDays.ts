import { daysOf, entryCount, type Day } from '@/domain/counts/days';
import { presetRange } from '@/domain/counts/diarySpan';
import type { Records } from '@/domain/records/records';
import type { DateKey, DateRange } from '@/domain/time/dates';
import type { ReportSource } from './report';

/** A number of days that end today, or exact dates. */
export type Span = number | DateRange;

/** The dates of a report. There are none when they hold no entry. */
export function reportDays(
  records: Records,
  diary: readonly Day[],
  span: Span,
  today: DateKey,
): Pick<ReportSource, 'range' | 'days'> | undefined {
  const [from, to] = [diary[0]?.date, diary.at(-1)?.date];
  if (!from || !to) return undefined;
  const range = typeof span === 'number' ? presetRange({ from, to }, span, today) : span;
  const days = daysOf(records, range);
  return days.some(entryCount) ? { range, days } : undefined;
}
