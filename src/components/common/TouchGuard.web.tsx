import { useLayoutEffect, type ReactNode } from 'react';
import type { Contact } from '@/domain/logging/taps';
import { beginTouch, endTouch, forgetTouch, noteActivity } from '@/services/device/touches';

const contactOf = ({ clientX, clientY, timeStamp }: PointerEvent): Contact => ({
  x: clientX,
  y: clientY,
  at: timeStamp,
});

/** A screen reader may act out a touch: TalkBack as a mouse with no pressure, others as a pointer with no size. */
const isActedOut = ({ pointerType, pressure, width, height }: PointerEvent): boolean =>
  navigator.userAgent.includes('Android')
    ? pointerType === 'mouse' && pressure === 0
    : width === 0 && height === 0;

/** Listens on the window, which hears of an event before the app and its dialogs do. */
function guardWindow(): () => void {
  const listening = new AbortController();
  const on = <T extends keyof WindowEventMap>(
    type: T,
    listener: (event: WindowEventMap[T]) => void,
    passive = true,
  ): void => addEventListener(type, listener, { capture: true, passive, signal: listening.signal });

  let stray = false;
  function swallow(event: UIEvent): void {
    // A keyboard's or a screen reader's mouse event has no count of clicks.
    if (!stray || (event instanceof MouseEvent && event.detail === 0)) return;
    event.stopPropagation();
    if (event.cancelable) event.preventDefault();
  }

  on('pointerdown', (event) => {
    if (isActedOut(event)) forgetTouch();
    stray = !beginTouch(contactOf(event), event.target);
  });
  on('pointerup', (event) => endTouch(contactOf(event)));
  on('pointercancel', forgetTouch);
  on('wheel', forgetTouch);
  // Hidden from the app but not prevented, so that a stray touch can still become a scroll.
  on('touchstart', (event) => stray && event.stopPropagation());
  for (const type of ['touchend', 'mousedown', 'mouseup', 'click', 'dblclick'] as const)
    on(type, swallow, false);
  on('keydown', noteActivity);
  return () => listening.abort();
}

/** Makes a double tap, or a double click, one tap. */
export function TouchGuard({ children }: { children: ReactNode }): ReactNode {
  useLayoutEffect(guardWindow, []);
  return children;
}

/** A browser's own fields obey the guard, so nothing needs covering. */
export const TouchShield = (): null => null;
