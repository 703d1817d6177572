import { besideRunningSpell } from './edits';
import { isRunning } from './episodes';
import { keyOf, mapCollections, mergeRecords, type Collection, type RecordOf, type Records } from './records';
import type { Settings } from './settings';

const overlaid = <T extends object>(older: T, newer: T): T => ({
  ...older,
  ...Object.fromEntries(Object.entries(newer).filter(([, value]) => value !== undefined)),
});

/**
 * Makes one diary of several, oldest first. Of two records with one id the later stays, a date's answers are joined,
 * and only the last running spell goes on running.
 */
export function combineRecords(...diaries: Records[]): Records {
  const all = mergeRecords(diaries);
  const records = mapCollections(<C extends Collection>(collection: C) => {
    const byKey = new Map<string, RecordOf<C>>();
    for (const record of all[collection]) {
      const older = collection === 'dailyLogs' ? byKey.get(keyOf(record)) : undefined;
      byKey.set(keyOf(record), older ? overlaid(older, record) : record);
    }
    return [...byKey.values()];
  });
  const running = records.episodes.filter(isRunning).slice(-1);
  return { ...records, episodes: records.episodes.map((episode) => besideRunningSpell(episode, running)) };
}

/** Choices made in a new first launch stand. The older diary supplies the rest, and the date of first use. */
export function combineSettings(older: Settings, newer: Settings): Settings {
  if (!newer.firstLaunchAt) return older;
  const lists = Object.entries(older).flatMap(([name, value]) =>
    Array.isArray(value)
      ? [[name, [...new Set([...value, ...(newer[name as keyof Settings] as string[])])]]]
      : [],
  );
  return { ...overlaid(older, newer), ...Object.fromEntries(lists), firstLaunchAt: older.firstLaunchAt };
}
