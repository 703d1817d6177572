import type { ShownDay } from '@/domain/access/shownDays';
import { episodesStartedOn } from '@/domain/counts/days';
import { durationSec } from '@/domain/logging/episodes';
import type { Kind } from '@/domain/records/records';

export interface AttackTotals {
  attacks: number;
  untimed: number;
  seconds: number;
  /** Some of the days have locked entries, so there may have been more. */
  partial: boolean;
}

/** The attacks that began on these days. It takes shown days, since a total would give a locked entry's length away. */
export function attackTotals(days: readonly ShownDay[], kind: Kind): AttackTotals {
  const lengths = episodesStartedOn(days, kind).map(durationSec);
  return {
    attacks: lengths.length,
    untimed: lengths.filter((length) => length === undefined).length,
    seconds: lengths.reduce((sum: number, length = 0) => sum + length, 0),
    partial: days.some(({ locked }) => locked > 0),
  };
}
