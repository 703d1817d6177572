import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, isDateKey, type DateKey } from './dates';

/**
 * ISO 8601 with the UTC offset where it was recorded: `2027-03-10T08:00:00+13:00`.
 * Its date and clock time are read from the text, so travel never moves a record.
 */
export type Timestamp = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;

const SHAPE = /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const isTimestamp = (text: string): boolean => SHAPE.test(text) && isDateKey(dateOf(text));

export const dateOf = (at: Timestamp): DateKey => at.slice(0, 10);

/** `08:00`. */
export const clockOf = (at: Timestamp): string => at.slice(11, 16);

/** Milliseconds since 1970, for ordering and durations. */
export const instantOf = (at: Timestamp): number => Date.parse(at);

export const msBetween = (from: Timestamp, to: Timestamp): number => instantOf(to) - instantOf(from);

function offsetOf(at: Timestamp): number {
  if (at.endsWith('Z')) return 0;
  return (at.at(-6) === '-' ? -1 : 1) * (Number(at.slice(-5, -3)) * 60 + Number(at.slice(-2)));
}

/** `2027-03-10T08:00:00`: what a clock on the wall showed. */
export const wallTimeOf = (at: Timestamp): string =>
  new Date(instantOf(at) + offsetOf(at) * MINUTE_MS).toISOString().slice(0, 19);

const askOffset = (zone: string, instant: number): number => Math.round(tzOffset(zone, new Date(instant)));

const offsetsByDay = new Map<string, number>();

function offsetAtMidnight(zone: string, day: number): number {
  const key = `${zone} ${day}`;
  const offset = offsetsByDay.get(key) ?? askOffset(zone, day * DAY_MS);
  offsetsByDay.set(key, offset);
  return offset;
}

/** `Intl` is slow, so it is asked about an instant only on a day when the clocks change. */
function zoneOffset(zone: string, instant: number): number {
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetAtMidnight(zone, day);
  return offset === offsetAtMidnight(zone, day + 1) ? offset : askOffset(zone, instant);
}

export function withOffset(instant: number, offset: number): Timestamp {
  const wall = new Date(instant + offset * MINUTE_MS).toISOString().replace(/(\.000)?Z$/, '');
  const minutes = Math.abs(offset);
  return `${wall}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export const timestampAt = (instant: number, zone: string): Timestamp =>
  withOffset(instant, zoneOffset(zone, instant));

/** Reads a wall time in a zone. One that a clock change repeats is its first; one that it skips moves forward. */
export function fromWallTime(wall: string, zone: string): Timestamp {
  const asUtc = Date.parse(`${wall}Z`);
  const before = zoneOffset(zone, asUtc - DAY_MS);
  const fits = (offset: number): boolean => zoneOffset(zone, asUtc - offset * MINUTE_MS) === offset;
  const offset = [before, zoneOffset(zone, asUtc + DAY_MS)].find(fits) ?? before;
  return timestampAt(asUtc - offset * MINUTE_MS, zone);
}

const recordedIn = (at: Timestamp, zone: string): boolean => zoneOffset(zone, instantOf(at)) === offsetOf(at);

/** Gives a timestamp another wall time. One that was recorded in another zone keeps its offset. */
export function withWallTime(at: Timestamp, wall: string, zone: string): Timestamp {
  const sameOffset = withOffset(Date.parse(`${wall}Z`) - offsetOf(at) * MINUTE_MS, offsetOf(at));
  return recordedIn(at, zone) && !recordedIn(sameOffset, zone) ? fromWallTime(wall, zone) : sameOffset;
}

/** Moves a timestamp in time. One that was recorded in another zone keeps its offset. */
export function shiftTimestamp(at: Timestamp, ms: number, zone: string): Timestamp {
  const instant = instantOf(at) + ms;
  return recordedIn(at, zone) ? timestampAt(instant, zone) : withOffset(instant, offsetOf(at));
}

/** Where a new entry for a date starts out: now for today, else noon. */
export const suggestedTime = (date: DateKey, now: Timestamp, zone: string): Timestamp =>
  date >= dateOf(now) ? now : fromWallTime(`${date}T12:00:00`, zone);

/** By whole minutes, as times are shown: seconds that nobody picked never put a time in the future. */
export const isFuture = (at: Timestamp, now: Timestamp): boolean =>
  Math.floor(instantOf(at) / MINUTE_MS) > Math.floor(instantOf(now) / MINUTE_MS);
