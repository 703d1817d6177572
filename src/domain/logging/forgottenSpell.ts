import type { Episode } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import { HOUR_MS, MINUTE_MS, msBetween, type Timestamp } from '@/domain/time/timestamps';

const UNATTENDED_MS = 3 * HOUR_MS;
/** A clock that corrects itself by a few seconds puts no spell in doubt. */
const DRIFT_MS = MINUTE_MS;

/** Whether to ask if a running spell is still going: after 3 hours with no touch, or when it starts in the future. */
export function isInDoubt(spell: Episode, attended: Settings['spellAttended'], now: Timestamp): boolean {
  const touchedAt = attended?.id === spell.id ? attended.at : undefined;
  const sinceTouch = msBetween(touchedAt ?? spell.createdAt ?? spell.startedAt, now);
  if (sinceTouch > UNATTENDED_MS) return true;
  const confirmed = touchedAt !== undefined && sinceTouch >= -DRIFT_MS;
  return !confirmed && msBetween(spell.startedAt, now) < -DRIFT_MS;
}
