import { ended, episodeToResume, isRunning } from '@/domain/logging/episodes';
import type { DateKey } from '@/domain/time/dates';
import type { Timestamp } from '@/domain/time/timestamps';
import { sameAnswers } from './answers';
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

/** Adds a record. */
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

/** Sets some of a record's fields. */
export const patch = <C extends Collection>(
  collection: C,
  record: RecordOf<C>,
  fields: Partial<RecordOf<C>>,
): Edit<C> => change(collection, record, (current) => ({ ...current, ...fields }));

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

/** Changes a date's answers. A log whose last answer is cleared is removed. */
export const answerDay = (date: DateKey, update: (log: DailyLog) => DailyLog): Edit<'dailyLogs'> => ({
  ...put('dailyLogs', { date }),
  apply: (current) => {
    const log = update(current ?? { date });
    return sameAnswers(log, { date }) ? undefined : log;
  },
});

/** The edit, marking the record with the time if it changes anything. */
export const stamped = <C extends Collection>(edit: Edit<C>, updatedAt: Timestamp): Edit<C> => ({
  ...edit,
  apply(current, nearby) {
    const record = edit.apply(current, nearby);
    if (!record || !current) return record && { ...record, updatedAt: record.updatedAt ?? updatedAt };
    return sameAnswers(record, current) ? current : { ...record, updatedAt };
  },
});
