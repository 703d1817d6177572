import type { Kind } from '@/domain/records/records';
import { daysBetween, type DateKey } from '@/domain/time/dates';
import TIPS from './tips.json';

export type Tip = (typeof TIPS)[number];

export const TIP_SOURCES: readonly string[] = [...new Set(TIPS.map(({ sourceName }) => sourceName))].sort();

/** A mode's cards take turns in order, one a day, beginning on the diary's first day. */
export function tipFor(mode: Kind, today: DateKey, firstDay: DateKey): Tip | undefined {
  const cards = TIPS.filter((tip) => tip.mode === mode || tip.mode === 'both');
  return cards.at(daysBetween(firstDay, today) % cards.length);
}
