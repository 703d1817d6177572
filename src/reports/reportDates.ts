import type { DateKey } from '@/domain/time/dates';
import { dateOf, type Timestamp } from '@/domain/time/timestamps';
import { formatDate, formatTime } from '@/wording/formats';
import type { ReportSource } from './report';

/** A row's date has its year when the report spans more than one, and otherwise its weekday. */
export function reportDate(date: DateKey, { days, conventions }: ReportSource): string {
  const year = days[0]?.date.slice(0, 4) !== days.at(-1)?.date.slice(0, 4);
  return formatDate(date, conventions, { year, weekday: !year });
}

export function reportMoment(
  { at, timeUnknown }: { at: Timestamp; timeUnknown?: boolean },
  source: ReportSource,
  joint = '\n',
): string {
  const date = reportDate(dateOf(at), source);
  return timeUnknown ? date : date + joint + formatTime(at, source.conventions);
}
