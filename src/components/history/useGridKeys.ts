import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { monthOf, type DateKey, type MonthKey } from '@/domain/time/dates';
import { dateAfterKey } from '@/domain/time/weeks';
import { useCalendar } from '@/hooks/useCalendar';

export type KeyPress = Pick<KeyboardEvent, 'key' | 'altKey' | 'ctrlKey' | 'metaKey' | 'preventDefault'>;

export interface GridKeys {
  /** The one date that Tab stops at. Its cell takes `stopRef`. */
  stop: DateKey;
  stopRef: RefObject<View | null>;
  onKey: (date: DateKey, press: KeyPress) => void;
}

/** Moves a browser's focus through a month with the arrow keys, and on into the next month. */
export function useGridKeys(month: MonthKey, onMonth: (month: MonthKey) => void): GridKeys {
  const { today, conventions } = useCalendar();
  const [moved, setMoved] = useState<{ date: DateKey }>();
  const stopRef = useRef<View>(null);
  useEffect(() => {
    if (moved) stopRef.current?.focus();
  }, [moved]);

  const onKey = useCallback(
    (from: DateKey, press: KeyPress) => {
      const date = dateAfterKey(from, press.key, conventions.firstWeekday);
      if (!date || press.altKey || press.ctrlKey || press.metaKey) return;
      press.preventDefault();
      setMoved({ date });
      onMonth(monthOf(date));
    },
    [conventions.firstWeekday, onMonth],
  );
  const stop = [moved?.date, today].find((date) => date?.startsWith(month)) ?? `${month}-01`;
  return { stop, stopRef, onKey };
}
