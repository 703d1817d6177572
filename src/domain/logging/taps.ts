export const DOUBLE_TAP_MS = 500;
export const DOUBLE_TAP_PX = 24;

export interface Point {
  x: number;
  y: number;
}

export interface Contact extends Point {
  /** The event's own time, in milliseconds: the wall clock can jump, and a busy app hears of a touch late. */
  at: number;
}

export interface Touch {
  down: Contact;
  up?: Contact;
  /** Whatever lay under the finger, compared by identity. */
  target: unknown;
  /** It pressed a stepper or a paging button. */
  repeats?: boolean;
}

export const isNear = (a: Point, b: Point): boolean => Math.hypot(a.x - b.x, a.y - b.y) <= DOUBLE_TAP_PX;

/** Whether a touch is the second of a double tap. Time counts from the lift, since a long press can bounce too. */
export function isStray({ down, target }: Touch, before: Touch | undefined): boolean {
  if (!before || (before.repeats && before.target === target)) return false;
  const lift = before.up ?? before.down;
  return Math.abs(down.at - lift.at) <= DOUBLE_TAP_MS && (isNear(down, before.down) || isNear(down, lift));
}
