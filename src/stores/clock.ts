import { create } from 'zustand';
import type { DateKey } from '@/domain/time/dates';
import { MINUTE_MS, dateOf, type Timestamp } from '@/domain/time/timestamps';
import { readDeviceLocale } from '@/services/device/deviceLocale';
import { readTime, readWhereabouts, type Whereabouts } from '@/services/device/deviceTime';
import { onForeground } from '@/services/device/foreground';
import { useLocale } from './locale';

interface ClockState extends Whereabouts {
  /** Up to a minute old. For a tap's own time, call `now()`. */
  now: Timestamp;
  today: DateKey;
}

function readClock({ zone, region }: Whereabouts): ClockState {
  const time = readTime(zone);
  return { zone, region, now: time, today: dateOf(time) };
}

export const useClock = create<ClockState>(() => readClock(readWhereabouts()));

export const now = (): Timestamp => readTime(useClock.getState().zone);

export const syncClock = (): void => useClock.setState(readClock);

/** Takes up a new time zone or clock style. */
export function readDeviceAgain(): void {
  useClock.setState(readClock(readWhereabouts()));
  useLocale.setState(readDeviceLocale());
}

/** Keeps the time current, and asks the device again whenever the app comes to the front. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    syncClock();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const stopListening = onForeground(() => {
    readDeviceAgain();
    tick();
  });
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
