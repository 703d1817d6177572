import { create } from 'zustand';
import { isStray, type Contact, type Touch } from '@/domain/logging/taps';

const listeners = new Set<() => void>();

/** The latest touch, stray or not, so that a triple tap is one tap too. A scroll leaves none. */
export const useLastTouch = create<{ touch?: Touch }>(() => ({}));

/** Calls `listener` whenever the user is active: a touch that counts, a key, or a screen reader's activation. */
export function onTouch(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function noteActivity(): void {
  listeners.forEach((listener) => listener());
}

/** Takes note of a finger or a mouse button going down, and tells whether that touch counts. */
export function beginTouch(down: Contact, target: unknown): boolean {
  const touch = { down, target };
  const counts = !isStray(touch, useLastTouch.getState().touch);
  useLastTouch.setState({ touch });
  if (counts) noteActivity();
  return counts;
}

const amendTouch = (change: Partial<Touch>): void =>
  useLastTouch.setState(({ touch }) => ({ touch: touch && { ...touch, ...change } }));

export const endTouch = (up: Contact): void => amendTouch({ up });

/** Lets the next touch count if it lands on the control that this one pressed. */
export const allowRepeat = (): void => amendTouch({ repeats: true });

/** A scroll is no tap, so whatever follows it counts. */
export const forgetTouch = (): void => useLastTouch.setState({ touch: undefined });
