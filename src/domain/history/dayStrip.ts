import type { Day } from '@/domain/counts/days';
import { isOpen } from '@/domain/logging/episodes';
import { KINDS, type Episode, type Kind } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { clockOf, dateOf, type Timestamp } from '@/domain/time/timestamps';
import { entriesOf } from './entries';

export const DAY_MINUTES = 1440;
/** A shorter bar could not be seen, and marks that are nearer would hide each other. */
const SHORTEST_BAR = 20;
const NEAREST_MARKS = 40;

/** In minutes from midnight, by the clock on the wall. */
export interface StripBar {
  from: number;
  to: number;
  /** False where an attack has no end. */
  ended: boolean;
}

export interface DayStrip {
  bars: Record<Kind, StripBar[]>;
  marks: Record<'dose' | 'preventive' | 'warningSign', number[]>;
}

function minuteOf(at: Timestamp, date: DateKey): number {
  if (dateOf(at) !== date) return dateOf(at) < date ? 0 : DAY_MINUTES;
  const clock = clockOf(at);
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

function barOf(attack: Episode, date: DateKey, now: Timestamp): StripBar {
  const { startedAt, endedAt } = attack;
  const from = Math.min(minuteOf(startedAt, date), DAY_MINUTES - SHORTEST_BAR);
  // On an earlier date, an attack that nobody ended says nothing of how long it lasted.
  const end = endedAt ?? (date === dateOf(now) && isOpen(attack, now) ? now : startedAt);
  return { from, to: Math.max(from + SHORTEST_BAR, minuteOf(end, date)), ended: endedAt !== undefined };
}

/** Bars that overlap become one, so that a day of any size is a few dozen shapes. */
function joined(bars: StripBar[]): StripBar[] {
  const result: StripBar[] = [];
  for (const bar of bars.sort((a, b) => a.from - b.from)) {
    const last = result.findLast(({ ended }) => ended === bar.ended);
    if (last && bar.from < last.to) last.to = Math.max(last.to, bar.to);
    else result.push(bar);
  }
  return result;
}

function spaced(minutes: number[]): number[] {
  const kept: number[] = [];
  for (const minute of minutes.sort((a, b) => a - b))
    if (minute - (kept.at(-1) ?? -Infinity) >= NEAREST_MARKS) kept.push(minute);
  return kept;
}

/** A day on a 24-hour line, or undefined when nothing in it has a time. */
export function dayStrip(day: Day, now: Timestamp): DayStrip | undefined {
  const timed = entriesOf(day).filter(({ timeUnknown }) => !timeUnknown);
  if (timed.length === 0) return undefined;
  const rescue = new Set(day.rescueDoses);
  const { bars, marks }: DayStrip = {
    bars: { vertigo: [], headache: [] },
    marks: { dose: [], preventive: [], warningSign: [] },
  };
  for (const { type, record, at } of timed) {
    if (type === 'episode') bars[record.kind].push(barOf(record, day.date, now));
    else marks[type === 'dose' && !rescue.has(record) ? 'preventive' : type].push(minuteOf(at, day.date));
  }
  for (const kind of KINDS) bars[kind] = joined(bars[kind]);
  return {
    bars,
    marks: {
      dose: spaced(marks.dose),
      preventive: spaced(marks.preventive),
      warningSign: spaced(marks.warningSign),
    },
  };
}
