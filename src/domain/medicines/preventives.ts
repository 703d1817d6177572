import type { Day } from '@/domain/counts/days';
import { affectedShare, type Share } from '@/domain/counts/shares';
import type { Kind, Medication } from '@/domain/records/records';
import { daysBetween, inRange, shiftDate, type DateKey, type DateRange } from '@/domain/time/dates';

export const PREVENTIVE_WINDOW_DAYS = 30;
export const FEW_RECORDED_DAYS = 20;

/** A window may begin so many days before the diary does. */
const DAYS_BEFORE_DIARY = 10;

export type LeftOut = 'afterStop' | 'unfinished' | 'beforeDiary' | 'noRecords';

export interface PreventiveWindow extends DateRange {
  share: Share;
  /** Why the window is not in the average. */
  leftOut?: LeftOut;
  fewRecords: boolean;
}

export interface PreventiveSide {
  windows: PreventiveWindow[];
  /** Affected days per window; undefined when every window is left out. */
  average?: number;
}

/** Every preventive begun by a date, stopped and deleted ones too, the latest first. */
export const preventivesTried = (medications: readonly Medication[], until: DateKey): Medication[] =>
  medications
    .filter(({ isPreventive, preventiveStart = until }) => isPreventive && preventiveStart <= until)
    .sort((a, b) => (b.preventiveStart ?? '').localeCompare(a.preventiveStart ?? ''));

/** Three windows before a preventive's start date, and three from it on. `days` begin where the diary does. */
export function beforeAndAfter(
  days: readonly Day[],
  kind: Kind,
  { start, stop }: { start: DateKey; stop?: DateKey },
  today: DateKey,
): Record<'before' | 'after', PreventiveSide> {
  const diaryStart = days[0]?.date ?? today;

  function windowAt(place: number): PreventiveWindow {
    const from = shiftDate(start, place * PREVENTIVE_WINDOW_DAYS);
    const range = { from, to: shiftDate(from, PREVENTIVE_WINDOW_DAYS - 1) };
    const share = affectedShare(
      days.filter(({ date }) => inRange(date, range)),
      kind,
    );
    let leftOut: LeftOut | undefined;
    if (stop && range.to > stop) leftOut = 'afterStop';
    else if (range.to >= today) leftOut = 'unfinished';
    else if (daysBetween(from, diaryStart) > DAYS_BEFORE_DIARY) leftOut = 'beforeDiary';
    else if (share.of === 0) leftOut = 'noRecords';
    return { ...range, share, leftOut, fewRecords: share.of < FEW_RECORDED_DAYS };
  }

  function side(places: number[]): PreventiveSide {
    const windows = places.map(windowAt);
    const kept = windows.filter(({ leftOut }) => !leftOut);
    const total = kept.reduce((sum, { share }) => sum + share.count, 0);
    return { windows, average: kept.length > 0 ? total / kept.length : undefined };
  }

  return { before: side([-3, -2, -1]), after: side([0, 1, 2]) };
}
