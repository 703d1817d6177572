import { isDateLocked } from '@/domain/access/access';
import { conditionsInUse, ratingOf } from '@/domain/logging/questions';
import type { Kind, Records } from '@/domain/records/records';
import { datesIn, shiftDate, type DateKey } from '@/domain/time/dates';

const LOOKS_BACK_DAYS = 14;

export interface MissedDay {
  date: DateKey;
  /** The ratings to offer. */
  kinds: Kind[];
}

/**
 * The days of the two weeks before today that lack the rating of a condition in use, newest first. A locked one offers
 * every rating, so as not to tell which it has.
 */
export function missedDays(records: Records, mode: Kind, today: DateKey, firstOpen: DateKey): MissedDay[] {
  const inUse = conditionsInUse(records, mode, today);
  return datesIn({ from: shiftDate(today, -LOOKS_BACK_DAYS), to: shiftDate(today, -1) })
    .flatMap((date) => {
      const log = records.dailyLogs.find((other) => other.date === date);
      const lacking = inUse.filter((kind) => ratingOf(log, kind) === undefined);
      return lacking.length > 0 ? { date, kinds: isDateLocked(date, firstOpen) ? inUse : lacking } : [];
    })
    .reverse();
}
