import { blankDay, entryCount, type Day } from '@/domain/counts/days';
import type { Episode } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { isDateLocked, isEpisodeUnlocked } from './access';

/** A day as History may show it. Locked entries are taken out, so nothing that draws or speaks it can leak them. */
export interface ShownDay extends Day {
  /** How many entries were taken out. */
  locked: number;
}

export function shownDay(day: Day, firstOpen: DateKey): ShownDay {
  if (!isDateLocked(day.date, firstOpen)) return { ...day, locked: 0 };
  const episodes = day.episodes.filter((episode) => isEpisodeUnlocked(episode, firstOpen));
  return { ...blankDay(day.date), episodes, locked: entryCount(day) - episodes.length };
}

export const holdsEntries = (day: ShownDay): boolean => day.locked + entryCount(day) > 0;

/** Turns days in order into a list: newest first, without empty days, and each episode once, on its first date. */
export function listedDays(days: readonly ShownDay[]): ShownDay[] {
  const listed = new Set<Episode>();
  return days
    .map((day) => {
      const episodes = day.episodes.filter((episode) => !listed.has(episode));
      episodes.forEach((episode) => listed.add(episode));
      return { ...day, episodes };
    })
    .filter(holdsEntries)
    .reverse();
}
