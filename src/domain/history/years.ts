import { monthRange, shiftMonth, type DateRange, type MonthKey } from '@/domain/time/dates';

export const YEAR_MONTHS = 12;

/** The twelve months that end with this one. */
export const yearEnding = (last: MonthKey): DateRange => ({
  from: `${shiftMonth(last, 1 - YEAR_MONTHS)}-01`,
  to: monthRange(last).to,
});

/** Moves twelve months back or on, a year at a time, until they hold `month`. */
export function lastMonthShowing(month: MonthKey, last: MonthKey): MonthKey {
  const sameYear = month.slice(0, 4) + last.slice(4);
  return sameYear < month ? shiftMonth(sameYear, YEAR_MONTHS) : sameYear;
}
