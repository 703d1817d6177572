import { useEffect, useState } from 'react';
import { isRunning } from '@/domain/logging/episodes';
import type { Episode } from '@/domain/records/records';
import { instantOf, type Timestamp } from '@/domain/time/timestamps';
import { onForeground } from '@/services/device/foreground';
import { now } from '@/stores/clock';
import { useUndatedRecords } from './useRecords';

export const useRunningSpell = (): Episode | undefined =>
  useUndatedRecords().records.episodes.find(isRunning);

/** The time, renewed on each whole second after `startedAt`. Nothing is counted up, so sleep changes nothing. */
export function useSecondHand(startedAt: Timestamp): Timestamp {
  const [time, setTime] = useState(now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function wait(): void {
      clearTimeout(timer);
      timer = setTimeout(tick, 1000 - (Math.abs(Date.now() - instantOf(startedAt)) % 1000));
    }
    function tick(): void {
      setTime(now());
      wait();
    }
    wait();
    const stopListening = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [startedAt]);
  return time;
}
