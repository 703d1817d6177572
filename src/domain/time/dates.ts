import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** `2027-03-10`. A calendar date with no zone; two of them compare as strings. */
export type DateKey = string;
/** `2027-03`. */
export type MonthKey = string;

/** Both ends are inside the range. */
export interface DateRange {
  from: DateKey;
  to: DateKey;
}

export const DAY_MS = 86_400_000;

/** Zones are up to 26 hours apart, so after westward travel a record can be dated this far ahead. */
const TRAVEL_DAYS = 2;

/** Local noon, which no clock change moves to another date. */
const toDate = (date: DateKey): Date =>
  new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)), 12);
const toKey = (date: Date): DateKey => formatISO(date, { representation: 'date' });

export function isDateKey(text: string): boolean {
  return (
    /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
    (text.slice(8) < '29' || Number(text.slice(8)) <= daysInMonth(monthOf(text)))
  );
}

export const shiftDate = (date: DateKey, days: number): DateKey => toKey(addDays(toDate(date), days));

export const daysBetween = (from: DateKey, to: DateKey): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (date: DateKey): number => toDate(date).getDay();

export const isMonthKey = (text: string): boolean => /^\d{4}-\d\d$/.test(text);

export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

export const shiftMonth = (month: MonthKey, months: number): MonthKey =>
  monthOf(toKey(addMonths(toDate(`${month}-01`), months)));

export const daysInMonth = (month: MonthKey): number => getDaysInMonth(toDate(`${month}-01`));

export const monthRange = (month: MonthKey): DateRange => ({
  from: `${month}-01`,
  to: `${month}-${daysInMonth(month)}`,
});

export const inRange = (date: DateKey, { from, to }: DateRange): boolean => date >= from && date <= to;

export function datesIn({ from, to }: DateRange): DateKey[] {
  return Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => shiftDate(from, index));
}

export function monthsIn({ from, to }: DateRange): MonthKey[] {
  const months: MonthKey[] = [];
  for (let month = monthOf(from); month <= monthOf(to); month = shiftMonth(month, 1)) months.push(month);
  return months;
}

/** Today and the dates before it, `days` in all, and any later date that travel put a record on. */
export const windowEndingToday = (today: DateKey, days: number): DateRange => ({
  from: shiftDate(today, 1 - days),
  to: shiftDate(today, TRAVEL_DAYS),
});
