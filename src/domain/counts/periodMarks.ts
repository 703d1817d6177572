import { PERIODS, type Episode, type Kind, type Period, type Severity } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { clockOf, wallTimeOf, type Timestamp } from '@/domain/time/timestamps';
import type { Day } from './days';

/** `unrated` is an episode with no severity, or severity 0. A 0 is always the user's own "none". */
export type PeriodMark = Severity | 'unrated';
export type DayMarks = Record<Period, PeriodMark | undefined>;

export const PERIOD_HOURS: Record<Period, readonly [from: string, until: string]> = {
  morning: ['00', '12'],
  afternoon: ['12', '18'],
  night: ['18', '24'],
};

/** As wall times, which compare as strings. */
export function periodSpan(date: DateKey, period: Period): [from: string, until: string] {
  const [from, until] = PERIOD_HOURS[period];
  return [`${date}T${from}:00:00`, `${date}T${until}:00:00`];
}

/** By the clock on the wall. With no end, an episode touches only the period in which it began; with no time, none. */
export function episodesInPeriod({ date, episodes }: Day, period: Period, kind: Kind): Episode[] {
  const [from, until] = periodSpan(date, period);
  return episodes.filter((episode) => {
    if (episode.kind !== kind || episode.timeUnknown) return false;
    const start = wallTimeOf(episode.startedAt);
    return start < until && (start >= from || wallTimeOf(episode.endedAt ?? episode.startedAt) > from);
  });
}

/**
 * The marks of days that are in order. A period shows the user's own mark, unless a worse headache starts in it, and else its
 * worst headache. A mark above 0 stands for the rest of that headache, until the next. The day's rating makes no mark.
 */
export function periodMarks(days: readonly Day[]): Map<DateKey, DayMarks> {
  const carried = new Map<Episode, Severity>();
  const levelOf = (headache: Episode): Severity => carried.get(headache) ?? headache.severity ?? 0;

  function markOf(day: Day, period: Period): PeriodMark | undefined {
    const own = day.log?.headachePeriods?.[period];
    const [from] = periodSpan(day.date, period);
    const headaches = episodesInPeriod(day, period, 'headache');
    const starting = headaches.filter(({ startedAt }) => wallTimeOf(startedAt) >= from);
    if (own) {
      for (const headache of headaches)
        if (!starting.includes(headache) || own > levelOf(headache)) carried.set(headache, own);
    }
    const shown = own === undefined ? headaches : starting;
    if (shown.length === 0) return own;
    return (Math.max(own ?? 0, ...shown.map(levelOf)) as Severity) || 'unrated';
  }

  return new Map(
    days.map((day) => [
      day.date,
      Object.fromEntries(PERIODS.map((period) => [period, markOf(day, period)])) as DayMarks,
    ]),
  );
}

export const periodAt = (at: Timestamp): Period =>
  PERIODS.findLast((period) => clockOf(at) >= PERIOD_HOURS[period][0]) ?? 'morning';
