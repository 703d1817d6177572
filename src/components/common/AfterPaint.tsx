import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { afterPaint } from '@/services/device/paint';

/** Draws its children just after the rest of the screen, so that they never hold up what a tap asked for. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  const [painted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return painted ? children : null;
}
