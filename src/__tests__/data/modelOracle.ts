import type { Collection, DailyLog, Episode, RecordOf, Records } from '@/domain/records/records';

/** What each action must do to a plain list of records. It imports only types, so it shares no fault with the app. */
export type Effect = (diary: Records) => Records;

export const EMPTY: Records = {
  episodes: [],
  doses: [],
  medications: [],
  dailyLogs: [],
  warningSigns: [],
  lookBacks: [],
  appointments: [],
};

export const idOf = (record: RecordOf<Collection>) => ('id' in record ? record.id : record.date);

export const runs = ({ kind, endedAt, endUnknown }: Episode) => kind === 'vertigo' && !endedAt && !endUnknown;

export const without =
  (collection: Collection, id: string): Effect =>
  (diary) => ({ ...diary, [collection]: diary[collection].filter((record) => idOf(record) !== id) });

/** A spell cannot run beside another, and gets an unknown end. */
export const holding =
  (collection: Collection, record: RecordOf<Collection>): Effect =>
  (diary) => {
    const rest = without(collection, idOf(record))(diary);
    const second = 'kind' in record && runs(record) && rest.episodes.some(runs);
    return {
      ...rest,
      [collection]: [...rest[collection], second ? { ...record, endUnknown: true } : record],
    };
  };

/** Dizzy now during a spell returns to it, and a tap that is tried again adds nothing. */
export const tapped =
  (episode: Episode): Effect =>
  (diary) =>
    diary.episodes.some((other) => other.id === episode.id || (runs(episode) && runs(other)))
      ? diary
      : holding('episodes', episode)(diary);

/** An episode that was deleted meanwhile stays deleted. */
export const altered =
  (id: string, changes: Partial<Episode>): Effect =>
  (diary) => {
    const episode = diary.episodes.find((other) => other.id === id);
    return episode ? holding('episodes', { ...episode, ...changes })(diary) : diary;
  };

/** A log with no answer left is removed. */
export const answered =
  (date: string, answers: Partial<DailyLog>): Effect =>
  (diary) => {
    const log = { date, ...diary.dailyLogs.find((other) => other.date === date), ...answers };
    const isBlank = log.stress === undefined && log.dizziness === undefined;
    return (isBlank ? without('dailyLogs', date) : holding('dailyLogs', log))(diary);
  };

const printOf = (record: RecordOf<Collection>) => JSON.stringify(record, Object.keys(record).sort());

/** An import adds what the diary lacks, and changes nothing that it has. */
export const joinedBy =
  (file: Records): Effect =>
  (diary) =>
    (Object.keys(file) as Collection[]).reduce((joined, name) => {
      const fresh = file[name].filter((record) => !diary[name].some((own) => idOf(own) === idOf(record)));
      return { ...joined, [name]: [...diary[name], ...fresh] };
    }, diary);

/** Its Undo removes what it added, but for what was changed since. */
export const lacking =
  (added: Records): Effect =>
  (diary) => {
    const prints = fingerprint(added).split('\n');
    const isKept = (record: RecordOf<Collection>) => !prints.includes(printOf(record));
    const { episodes, doses, medications } = diary;
    return {
      ...diary,
      episodes: episodes.filter(isKept),
      doses: doses.filter(isKept),
      medications: medications.filter(isKept),
    };
  };

/** Equal for equal diaries, whatever the order of records and fields. A record stored twice shows twice. */
export const fingerprint = (diary: Records) => Object.values(diary).flat().map(printOf).sort().join('\n');
