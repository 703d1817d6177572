import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '@/services/device/paint';

/** Gives `initial`, and each `value` only once the screen that was drawn with it has been painted. */
export function usePainted<T>(value: T, initial: T): T {
  const [painted, setPainted] = useState(initial);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(value))), [value]);
  return painted;
}
