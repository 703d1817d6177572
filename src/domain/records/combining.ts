import { byStart, isRunning } from '@/domain/logging/episodes';
import { instantOf } from '@/domain/time/timestamps';
import { overlaid, sameAnswers } from './answers';
import { besideRunningSpell } from './edits';
import { keyOf, mapCollections, mergeRecords, type Collection, type RecordOf, type Records } from './records';
import { DEFAULT_SETTINGS, type Settings } from './settings';

const changedAt = ({ updatedAt }: RecordOf<Collection>): number =>
  updatedAt ? instantOf(updatedAt) : -Infinity;

/** Of several running spells, the one that started last runs on. The others get an unknown end. */
export function withOneRunningSpell(records: Records): Records {
  const latest = records.episodes.filter(isRunning).sort(byStart).slice(-1);
  return { ...records, episodes: records.episodes.map((episode) => besideRunningSpell(episode, latest)) };
}

/**
 * Makes one diary of several, of which the device's comes last. Of two records with one id the one that was changed
 * later stays, or else the device's. A date's answers are joined by the same rule.
 */
export function combineRecords(...diaries: Records[]): Records {
  const all = mergeRecords(diaries);
  return withOneRunningSpell(
    mapCollections(<C extends Collection>(collection: C) => {
      const byKey = new Map<string, RecordOf<C>>();
      for (const record of all[collection]) {
        const other = byKey.get(keyOf(record)) ?? record;
        const [older, newer]: [RecordOf<C>, RecordOf<C>] =
          changedAt(other) > changedAt(record) ? [record, other] : [other, record];
        byKey.set(keyOf(record), collection === 'dailyLogs' ? overlaid<RecordOf<C>>(older, newer) : newer);
      }
      return [...byKey.values()];
    }),
  );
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

/** A setting that damage has taken reads as its default, so the copy supplies those. */
export function mendedSettings(copy: Settings, damaged: Settings): Settings {
  const left = Object.entries(damaged).filter(
    ([name, value]) => !sameAnswers(value, DEFAULT_SETTINGS[name as keyof Settings]),
  );
  return { ...copy, ...Object.fromEntries(left) };
}
