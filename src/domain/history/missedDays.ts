import { isDateLocked } from '@/domain/access/access';
import { shownDay } from '@/domain/access/shownDays';
import { daysOf } from '@/domain/counts/days';
import { conditionsInUse, ratingOf } from '@/domain/logging/questions';
import type { Episode, Kind, Records } from '@/domain/records/records';
import { shiftDate, type DateKey } from '@/domain/time/dates';

const LOOKS_BACK_DAYS = 14;

export interface MissedDay {
  date: DateKey;
  /** The ratings to offer. */
  kinds: Kind[];
  /** The open attacks that cover the date, as a reminder of how it was. */
  attacks: Episode[];
}

/**
 * The days of the two weeks before today that lack the rating of a condition in use, newest first. A locked one offers
 * every rating, so as not to tell which it has.
 */
export function missedDays(records: Records, mode: Kind, today: DateKey, firstOpen: DateKey): MissedDay[] {
  const inUse = conditionsInUse(records, mode, today);
  return daysOf(records, { from: shiftDate(today, -LOOKS_BACK_DAYS), to: shiftDate(today, -1) })
    .flatMap((day) => {
      const { date, log } = day;
      const lacking = inUse.filter((kind) => ratingOf(log, kind) === undefined);
      const kinds = isDateLocked(date, firstOpen) ? inUse : lacking;
      return lacking.length > 0 ? { date, kinds, attacks: shownDay(day, firstOpen).episodes } : [];
    })
    .reverse();
}
