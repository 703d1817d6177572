import type { LookBack, Records } from '@/domain/records/records';
import { shiftDate, windowEndingToday, type DateKey } from '@/domain/time/dates';
import { dateOf, type Timestamp } from '@/domain/time/timestamps';
import { countDays, daysOf } from './days';

export const LOOK_BACK_DAYS = 30;

/** The first answer. The other two are free text. */
export const TRENDS = ['better', 'same', 'worse'] as const;

export const newestFirst = (lookBacks: readonly LookBack[]): LookBack[] =>
  [...lookBacks].sort((a, b) => b.periodEnd.localeCompare(a.periodEnd));

/** The date from which a look-back is due. Missed ones do not pile up. */
export function lookBackDueDate(lookBacks: readonly LookBack[], firstLaunchAt: Timestamp): DateKey {
  const last = newestFirst(lookBacks)[0]?.periodEnd ?? '';
  const launch = dateOf(firstLaunchAt);
  return shiftDate(last > launch ? last : launch, LOOK_BACK_DAYS);
}

export type LookBackCount =
  | 'vertigoDays'
  | 'vertigoFreeDays'
  | 'vertigoUnrecordedDays'
  | 'dizzySpells'
  | 'headacheDays'
  | 'headacheFreeDays'
  | 'headacheUnrecordedDays'
  | 'medicationDays'
  | 'daysInBed'
  | 'daysOffWork'
  | 'daysNotDriving';

export type LookBackPeriod = Pick<LookBack, 'periodStart' | 'periodEnd' | 'incomplete'> & {
  /** A question that was never answered has no count. */
  counts: Partial<Record<LookBackCount, number>>;
};

/** The 30 days that end on `lastDay`, and their counts. */
export function lookBackOver(records: Records, lastDay: DateKey, today: DateKey): LookBackPeriod {
  const { from, to } = windowEndingToday(lastDay, LOOK_BACK_DAYS);
  const range = { from, to: lastDay < today ? lastDay : to };
  const { vertigo, headache, medication, inBed, offWork, noDriving, answered } = countDays(
    daysOf(records, range),
    lastDay,
  );
  return {
    periodStart: range.from,
    periodEnd: lastDay,
    counts: {
      vertigoDays: vertigo.affected,
      vertigoFreeDays: vertigo.free,
      vertigoUnrecordedDays: vertigo.unrecorded,
      dizzySpells: vertigo.episodes,
      headacheDays: headache.affected,
      headacheFreeDays: headache.free,
      headacheUnrecordedDays: headache.unrecorded,
      medicationDays: medication,
      ...(answered.inBed > 0 && { daysInBed: inBed }),
      ...(answered.offWork > 0 && { daysOffWork: offWork }),
      ...(answered.noDriving > 0 && { daysNotDriving: noDriving }),
    },
  };
}
