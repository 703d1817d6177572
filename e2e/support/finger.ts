import type { Page } from '@playwright/test';
import { NOW } from '@/__tests__/support/samples';
import type { Point } from '@/domain/logging/taps';

/** Stops the date alone. Playwright's clock would also replace each event's own time by the time it is handled. */
export const dateFixedAt = (now: string) => `Date = new Proxy(Date, {
    construct: (Real, args, Kind) => Reflect.construct(Real, args.length ? args : [${Date.parse(now)}], Kind),
    get: (Real, key) => (key === 'now' ? () => ${Date.parse(now)} : Real[key]),
  })`;

export const fixDate = (page: Page, now = NOW) => page.addInitScript(dateFixedAt(now));

/** Real touches that carry their own times, so that a slow machine changes nothing about how far apart they are. */
export async function fingerOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  // An hour ahead, and so never near the time of a click.
  let time = Date.now() + 3_600_000;
  function send(type: 'touchStart' | 'touchMove' | 'touchEnd', ms: number, point?: Point) {
    time += ms;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [{ x: point.x, y: point.y }] : [],
      timestamp: time / 1000,
    });
  }
  return {
    /** Comes down `after` the last lift, for 50 ms. */
    async tap(point: Point, after = 2_000) {
      await Promise.all([send('touchStart', after, point), send('touchEnd', 50)]);
    },
    /** Rests before it lifts, so that nothing coasts on. */
    async drag(from: Point, down: number, after = 2_000) {
      await send('touchStart', after, from);
      for (const share of [0.25, 0.5, 0.75, 1])
        await send('touchMove', 20, { x: from.x, y: from.y + down * share });
      await send('touchEnd', 100);
    },
  };
}
