import { monthOf, monthRange, shiftDate, shiftMonth, weekdayOf, type DateKey, type DateRange } from './dates';

export const WEEK_DAYS = 7;

/** 0 to 6, from the device's first weekday. */
const columnOf = (date: DateKey, firstWeekday: number): number =>
  (weekdayOf(date) - firstWeekday + WEEK_DAYS) % WEEK_DAYS;

export function weekOf(date: DateKey, firstWeekday: number): DateRange {
  const from = shiftDate(date, -columnOf(date, firstWeekday));
  return { from, to: shiftDate(from, WEEK_DAYS - 1) };
}

/** Lays consecutive days out in rows of seven, with gaps before the first and after the last. */
export function inWeeks<T extends { date: DateKey }>(
  days: readonly T[],
  firstWeekday: number,
): (T | undefined)[][] {
  const lead = days[0] ? columnOf(days[0].date, firstWeekday) : 0;
  return Array.from({ length: Math.ceil((lead + days.length) / WEEK_DAYS) }, (_, row) =>
    Array.from({ length: WEEK_DAYS }, (_, column) => days[row * WEEK_DAYS + column - lead]),
  );
}

/** The same day of another month, or that month's last. */
function inOtherMonth(date: DateKey, months: number): DateKey {
  const month = shiftMonth(monthOf(date), months);
  const same = month + date.slice(7);
  const last = monthRange(month).to;
  return same < last ? same : last;
}

/** Where a key moves the focus in a calendar, or undefined for a key that does not. */
export function dateAfterKey(date: DateKey, key: string, firstWeekday: number): DateKey | undefined {
  const moves: Record<string, () => DateKey> = {
    ArrowLeft: () => shiftDate(date, -1),
    ArrowRight: () => shiftDate(date, 1),
    ArrowUp: () => shiftDate(date, -WEEK_DAYS),
    ArrowDown: () => shiftDate(date, WEEK_DAYS),
    Home: () => weekOf(date, firstWeekday).from,
    End: () => weekOf(date, firstWeekday).to,
    PageUp: () => inOtherMonth(date, -1),
    PageDown: () => inOtherMonth(date, 1),
  };
  return moves[key]?.();
}
