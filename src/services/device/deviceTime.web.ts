// The first use of `Intl` costs Chromium an eighth of the launch, so a link logs and shows Call without it.
import { withOffset, type Timestamp } from '@/domain/time/timestamps';
import type { Whereabouts } from './deviceTime';

/** A browser has no region setting. The one in its language says nothing of where it is. Safari lacks `Temporal`. */
export const readWhereabouts = (): Whereabouts => ({
  zone: globalThis.Temporal?.Now.timeZoneId() ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
});

export function readTime(): Timestamp {
  const date = new Date();
  return withOffset(date.getTime(), -date.getTimezoneOffset());
}
