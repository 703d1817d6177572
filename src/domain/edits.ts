import type { DateKey } from './dates';
import { ended, episodeToResume, isRunning } from './episodes';
import type { Collection, DailyLog, Episode, RecordOf, Records } from './records';

/**
 * One change to one record. It is worked out against what storage holds at the moment of writing, so that another
 * browser tab's changes are kept, and it gives the same result when it is tried twice.
 */
export interface Edit<C extends Collection = Collection> {
  collection: C;
  /** The record as last seen, or as it will first be written. It tells where to look. */
  record: RecordOf<C>;
  /** True when the record should already be in the diary. */
  existing: boolean;
  /** Gives the new record, or undefined for none. `nearby` holds the records that are stored around it. */
  apply(current: RecordOf<C> | undefined, nearby: Records): RecordOf<C> | undefined;
}

/** Adds a record, or brings back a deleted one. */
export const put = <C extends Collection>(collection: C, record: RecordOf<C>): Edit<C> => ({
  collection,
  record,
  existing: false,
  apply: () => record,
});

/** Changes a record. One that was deleted meanwhile stays deleted. */
export const change = <C extends Collection>(
  collection: C,
  record: RecordOf<C>,
  update: (current: RecordOf<C>) => RecordOf<C>,
): Edit<C> => ({ collection, record, existing: true, apply: (current) => current && update(current) });

export const remove = <C extends Collection>(collection: C, record: RecordOf<C>): Edit<C> => ({
  collection,
  record,
  existing: true,
  apply: () => undefined,
});

/** A tap on the log button. It adds nothing when another tab has just logged the same attack. */
export const logEpisode = (episode: Episode): Edit<'episodes'> => ({
  ...put('episodes', episode),
  apply: (current, nearby) =>
    current ?? (episodeToResume(nearby.episodes, episode.kind, episode.startedAt) ? undefined : episode),
});

/** Keeps to one running spell: while another runs, this one gets an unknown end. */
export function besideRunningSpell(episode: Episode, others: readonly Episode[]): Episode {
  const clash = isRunning(episode) && others.some((other) => other.id !== episode.id && isRunning(other));
  return clash ? ended(episode, undefined, episode.updatedAt ?? episode.startedAt) : episode;
}

const isAnswered = (value: unknown): boolean =>
  typeof value === 'object' && value !== null ? Object.values(value).some(isAnswered) : value !== undefined;

/** Changes a date's answers. A log whose last answer is cleared is removed. */
export const answerDay = (date: DateKey, update: (log: DailyLog) => DailyLog): Edit<'dailyLogs'> => ({
  ...put('dailyLogs', { date }),
  apply: (current) => {
    const log = update(current ?? { date });
    return isAnswered({ ...log, date: undefined }) ? log : undefined;
  },
});
