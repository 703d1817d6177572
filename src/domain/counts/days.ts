import { IMPACTS } from '@/domain/logging/dailyLog';
import { byStart, coveredDates, durationSec, startDate } from '@/domain/logging/episodes';
import { isRescueDose } from '@/domain/medicines/rescue';
import {
  PERIODS,
  doseDate,
  type DailyLog,
  type Dose,
  type Episode,
  type Kind,
  type Records,
  type WarningSign,
} from '@/domain/records/records';
import { datesIn, inRange, type DateKey, type DateRange } from '@/domain/time/dates';
import { dateOf } from '@/domain/time/timestamps';

/** Everything that the diary holds for one date. */
export interface Day {
  date: DateKey;
  /** Every episode that covers the date, earliest first. */
  episodes: Episode[];
  doses: Dose[];
  /** Those of `doses` that are not a preventive's. */
  rescueDoses: Dose[];
  warningSigns: WarningSign[];
  log?: DailyLog;
}

/** A day without an answer is `unrecorded`, and is never counted as free. */
export type DayStatus = 'affected' | 'free' | 'unrecorded';

export const blankDay = (date: DateKey): Day => ({
  date,
  episodes: [],
  doses: [],
  rescueDoses: [],
  warningSigns: [],
});

function gather(records: Records, range: DateRange): Map<DateKey, Day> {
  const days = new Map<DateKey, Day>();
  const on = (date: DateKey): Day | undefined => {
    if (inRange(date, range) && !days.has(date)) days.set(date, blankDay(date));
    return days.get(date);
  };
  for (const episode of records.episodes) {
    const { from, to } = coveredDates(episode);
    if (to < range.from || from > range.to) continue;
    const inside = { from: from > range.from ? from : range.from, to: to < range.to ? to : range.to };
    for (const date of from === to ? [from] : datesIn(inside)) on(date)?.episodes.push(episode);
  }
  for (const dose of records.doses) {
    const day = on(doseDate(dose));
    day?.doses.push(dose);
    if (day && isRescueDose(dose, records.medications)) day.rescueDoses.push(dose);
  }
  for (const sign of records.warningSigns) on(dateOf(sign.at))?.warningSigns.push(sign);
  for (const log of records.dailyLogs) {
    const day = on(log.date);
    if (day) day.log = log;
  }
  for (const day of days.values()) day.episodes.sort(byStart);
  return days;
}

/** One day for each date of the range, in order. */
export function daysOf(records: Records, range: DateRange): Day[] {
  const days = gather(records, range);
  return datesIn(range).map((date) => days.get(date) ?? blankDay(date));
}

/** Only the days of the range that hold something, in order. */
export const daysWithEntries = (records: Records, range: DateRange): Day[] =>
  [...gather(records, range).values()].sort((a, b) => (a.date < b.date ? -1 : 1));

export const entryCount = ({ episodes, doses, warningSigns, log }: Day): number =>
  episodes.length + doses.length + warningSigns.length + (log ? 1 : 0);

export function dayStatus({ episodes, log }: Day, kind: Kind): DayStatus {
  if (episodes.some((episode) => episode.kind === kind)) return 'affected';
  if (kind === 'vertigo') {
    if (log?.dizziness === undefined) return 'unrecorded';
    return log.dizziness > 0 ? 'affected' : 'free';
  }
  if (PERIODS.some((period) => log?.headachePeriods?.[period])) return 'affected';
  if (log?.headacheLevel === undefined) return 'unrecorded';
  return log.headacheLevel === 'none' ? 'free' : 'affected';
}

export const isRecorded = (day: Day, kind: Kind): boolean => dayStatus(day, kind) !== 'unrecorded';

export interface ConditionCounts extends Record<DayStatus, number> {
  /** The affected days and the free ones. */
  recorded: number;
  /** Episodes that started on these days. */
  episodes: number;
  /** The total time of those that were timed. */
  seconds: number;
}

export type Impact = (typeof IMPACTS)[number];

export interface DayCounts extends Record<Kind, ConditionCounts>, Record<Impact, number> {
  /** Days with rescue medicine. */
  medication: number;
  /** Days with a warning sign. */
  warningSigns: number;
  /** Days on which each question was answered at all. With none, its count is "not recorded", and not 0. */
  answered: Record<Impact, number>;
}

export const episodesStartedOn = (days: readonly Day[], kind: Kind): Episode[] =>
  days.flatMap((day) =>
    day.episodes.filter((episode) => episode.kind === kind && startDate(episode) === day.date),
  );

/** Counts days. Dates after today count only for what is recorded on them. */
export function countDays(days: readonly Day[], today: DateKey): DayCounts {
  const count = (test: (day: Day) => unknown): number => days.filter(test).length;
  const condition = (kind: Kind): ConditionCounts => {
    const episodes = episodesStartedOn(days, kind);
    return {
      affected: count((day) => dayStatus(day, kind) === 'affected'),
      free: count((day) => dayStatus(day, kind) === 'free'),
      recorded: count((day) => isRecorded(day, kind)),
      unrecorded: count((day) => day.date <= today && !isRecorded(day, kind)),
      episodes: episodes.length,
      seconds: episodes.reduce((sum, episode) => sum + (durationSec(episode) ?? 0), 0),
    };
  };
  const impacts = (test: (answer?: boolean) => unknown): Record<Impact, number> =>
    Object.fromEntries(IMPACTS.map((name) => [name, count((day) => test(day.log?.[name]))])) as Record<
      Impact,
      number
    >;
  return {
    vertigo: condition('vertigo'),
    headache: condition('headache'),
    medication: count((day) => day.rescueDoses.length),
    warningSigns: count((day) => day.warningSigns.length),
    ...impacts(Boolean),
    answered: impacts((answer) => answer !== undefined),
  };
}
