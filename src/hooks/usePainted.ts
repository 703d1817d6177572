import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '@/services/device/paint';
import { useDiary } from '@/stores/diary/diary';

/** A write that hangs must not keep half of a screen away. */
const WRITE_FIRST_MS = 300;

/**
 * Gives `initial`, and each `value` only once the screen that was drawn with it has been painted. An entry that is
 * being stored goes first, since more drawing would get between its steps.
 */
export function usePainted<T>(value: T, initial: T): T {
  const [painted, setPainted] = useState(initial);
  const waiting = useDiary(({ unsaved }) => painted !== value && unsaved.some(({ failed }) => !failed));
  useEffect(() => {
    const show = (): void => startTransition(() => setPainted(value));
    if (!waiting) return afterPaint(show);
    const timer = setTimeout(show, WRITE_FIRST_MS);
    return () => clearTimeout(timer);
  }, [value, waiting]);
  return painted;
}
