import { blankDay, entryCount, type Day } from '@/domain/counts/days';
import type { Records } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { dateOf } from '@/domain/time/timestamps';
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

/** The records that the lock leaves open. A search looks only in these, so that no match gives a locked one away. */
export function openRecords(records: Records, firstOpen: DateKey): Records {
  const isOpen = (at: string): boolean => !isDateLocked(dateOf(at), firstOpen);
  return {
    ...records,
    episodes: records.episodes.filter(
      (episode) => isOpen(episode.startedAt) || isEpisodeUnlocked(episode, firstOpen),
    ),
    doses: records.doses.filter(({ takenAt }) => isOpen(takenAt)),
    warningSigns: records.warningSigns.filter(({ at }) => isOpen(at)),
    dailyLogs: records.dailyLogs.filter(({ date }) => isOpen(date)),
  };
}
