import { create } from 'zustand';
import type { DateKey } from '@/domain/time/dates';
import { MINUTE_MS, dateOf, timestampAt, type Timestamp } from '@/domain/time/timestamps';
import { readDeviceLocale, type DeviceLocale } from '@/services/device/deviceLocale';
import { onForeground } from '@/services/device/foreground';

interface ClockState extends DeviceLocale {
  /** Up to a minute old. For a tap's own time, call `now()`. */
  now: Timestamp;
  today: DateKey;
}

function readClock(locale: DeviceLocale): ClockState {
  const time = timestampAt(Date.now(), locale.zone);
  return { ...locale, now: time, today: dateOf(time) };
}

export const useClock = create<ClockState>(() => readClock(readDeviceLocale()));

export const now = (): Timestamp => timestampAt(Date.now(), useClock.getState().zone);

export const syncClock = (): void => useClock.setState(readClock);

/** Keeps the time current, and takes up a new time zone or clock style whenever the app comes to the front. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    syncClock();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const stopListening = onForeground(() => {
    useClock.setState(readDeviceLocale());
    tick();
  });
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
