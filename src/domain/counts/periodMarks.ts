import { PERIODS, type Episode, type Kind, type Period, type Severity } from '@/domain/records/records';
import { clockOf, wallTimeOf, type Timestamp } from '@/domain/time/timestamps';
import type { Day } from './days';

/** `unrated` is an episode with no severity, or severity 0. A 0 is always the user's own "none". */
export type PeriodMark = Severity | 'unrated';

export const PERIOD_HOURS: Record<Period, readonly [from: string, until: string]> = {
  morning: ['00', '12'],
  afternoon: ['12', '18'],
  night: ['18', '24'],
};

/** By the clock on the wall. With no end, an episode touches only the period in which it began; with no time, none. */
function overlapping({ date, episodes }: Day, period: Period, kind: Kind): Episode[] {
  const [from = '', until = ''] = PERIOD_HOURS[period].map((hour) => `${date}T${hour}:00:00`);
  return episodes.filter((episode) => {
    if (episode.kind !== kind || episode.timeUnknown) return false;
    const start = wallTimeOf(episode.startedAt);
    return start < until && (start >= from || wallTimeOf(episode.endedAt ?? episode.startedAt) > from);
  });
}

/** The user's own mark, else the worst headache in the period. The day's rating is never turned into a mark. */
export function periodMark(day: Day, period: Period): PeriodMark | undefined {
  const own = day.log?.headachePeriods?.[period];
  if (own !== undefined) return own;
  const headaches = overlapping(day, period, 'headache');
  if (headaches.length === 0) return undefined;
  return (Math.max(...headaches.map(({ severity = 0 }) => severity)) as Severity) || 'unrated';
}

export const isPeriodAffected = (day: Day, period: Period, kind: Kind): boolean =>
  kind === 'headache' ? Boolean(periodMark(day, period)) : overlapping(day, period, kind).length > 0;

export const periodAt = (at: Timestamp): Period =>
  PERIODS.findLast((period) => clockOf(at) >= PERIOD_HOURS[period][0]) ?? 'morning';
