import { byStart, isRunning } from '@/domain/logging/episodes';
import { MINUTE_MS, dateOf, instantOf } from '@/domain/time/timestamps';
import { overlaid, sameAnswers } from './answers';
import { besideRunningSpell } from './edits';
import { folded } from './matching';
import {
  keyOf,
  mapCollections,
  mergeRecords,
  type Collection,
  type Episode,
  type RecordOf,
  type Records,
} from './records';
import { DEFAULT_SETTINGS, type Settings } from './settings';

const changedAt = ({ updatedAt }: RecordOf<Collection>): number =>
  updatedAt ? instantOf(updatedAt) : -Infinity;

/** Of several running spells, the one that started last runs on. The others get an unknown end. */
export function withOneRunningSpell(records: Records): Records {
  const latest = records.episodes.filter(isRunning).sort(byStart).slice(-1);
  return { ...records, episodes: records.episodes.map((episode) => besideRunningSpell(episode, latest)) };
}

/** A copy that says nothing new leaves the device's record exactly as it is. */
function combined<R extends RecordOf<Collection>>(collection: Collection, copy: R, own: R): R {
  const [older, newer]: [R, R] = changedAt(copy) > changedAt(own) ? [own, copy] : [copy, own];
  const result = collection === 'dailyLogs' ? overlaid<R>(older, newer) : newer;
  return sameAnswers(result, own) ? own : result;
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
        const other = byKey.get(keyOf(record));
        byKey.set(keyOf(record), other ? combined<RecordOf<C>>(collection, other, record) : record);
      }
      return [...byKey.values()];
    }),
  );
}

/** The device's medicine of the same name takes a medicine's doses, and its place. Two that the file keeps apart stay apart. */
function withDeviceMedicines(incoming: Records, device: Records): Records {
  const [incomingIds, deviceIds] = [incoming, device].map(
    ({ medications }) => new Set(medications.map(keyOf)),
  );
  const inUseFirst = ({ medications }: Records): Records['medications'] =>
    [...medications].sort((a, b) => Number(a.archived) - Number(b.archived));
  const unclaimed = new Map<string, string[]>();
  for (const { id, name } of inUseFirst(device)) {
    const key = folded(name.trim());
    if (!incomingIds?.has(id)) unclaimed.set(key, [...(unclaimed.get(key) ?? []), id]);
  }
  const ids = new Map(
    inUseFirst(incoming).map(({ id, name }) => [
      id,
      deviceIds?.has(id) ? id : unclaimed.get(folded(name.trim()))?.shift(),
    ]),
  );
  return {
    ...incoming,
    medications: incoming.medications.filter(({ id }) => (ids.get(id) ?? id) === id),
    doses: incoming.doses.map((dose) => ({
      ...dose,
      medicationId: ids.get(dose.medicationId) ?? dose.medicationId,
    })),
  };
}

const onDate = ({ kind, startedAt }: Episode): string => `${kind} ${dateOf(startedAt)}`;
const inMinute = ({ kind, startedAt }: Episode): string =>
  `${kind} ${Math.floor(instantOf(startedAt) / MINUTE_MS)}`;

/** Leaves out the episodes that the device has already, with their doses and the medicines that only those name. */
function withoutRepeats(incoming: Records, device: Records): Records {
  const known = new Set(
    device.episodes.flatMap((episode) =>
      episode.timeUnknown ? onDate(episode) : [onDate(episode), inMinute(episode)],
    ),
  );
  const episodes = incoming.episodes.filter(
    (episode) => !known.has(episode.timeUnknown ? onDate(episode) : inMinute(episode)),
  );
  const kept = new Set(episodes.map(keyOf));
  const doses = incoming.doses.filter(({ episodeId }) => episodeId === undefined || kept.has(episodeId));
  const taken = new Set(doses.map(({ medicationId }) => medicationId));
  return {
    ...incoming,
    episodes,
    doses,
    medications: incoming.medications.filter(({ id }) => taken.has(id)),
  };
}

/** Records on their way into the diary. Those from another app have no ids that the diary could know them by. */
export interface Incoming {
  records: Records;
  fromAnotherApp?: boolean;
}

/** Combines records that were made elsewhere with the device's. Doing so twice adds nothing. */
export const takeIn = ({ records, fromAnotherApp }: Incoming, device: Records): Records =>
  combineRecords(
    withDeviceMedicines(fromAnotherApp ? withoutRepeats(records, device) : records, device),
    device,
  );

/** The user's own chips and factors, of both. */
export function joinedLists(older: Settings, newer: Settings): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(older).flatMap(([name, value]) =>
      Array.isArray(value)
        ? [[name, [...new Set([...value, ...(newer[name as keyof Settings] as string[])])]]]
        : [],
    ),
  );
}

/** Choices made in a new first launch stand. The older diary supplies the rest, and the date of first use. */
export function combineSettings(older: Settings, newer: Settings): Settings {
  if (!newer.firstLaunchAt) return older;
  return { ...overlaid(older, newer), ...joinedLists(older, newer), firstLaunchAt: older.firstLaunchAt };
}

/** A setting that damage has taken reads as its default, so the copy supplies those. */
export function mendedSettings(copy: Settings, damaged: Settings): Settings {
  const left = Object.entries(damaged).filter(
    ([name, value]) => !sameAnswers(value, DEFAULT_SETTINGS[name as keyof Settings]),
  );
  return { ...copy, ...Object.fromEntries(left) };
}
