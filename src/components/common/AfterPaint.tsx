import type { ReactNode } from 'react';
import { usePainted } from '@/hooks/usePainted';

/** Draws its children just after the rest of the screen, so that they never hold up what a tap asked for. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return usePainted(true, false) ? children : null;
}
