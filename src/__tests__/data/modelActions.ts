import { takeIn } from '@/domain/records/combining';
import { changesBetween, withoutChanges } from '@/domain/records/differences';
import { answerDay, change, logEpisode, put, remove, type Edit } from '@/domain/records/edits';
import type { Collection, Episode, RecordOf, Records } from '@/domain/records/records';
import { dose, headache, medicine, spell } from '../support/samples';
import {
  EMPTY,
  altered,
  answered,
  holding,
  idOf,
  joinedBy,
  lacking,
  runs,
  tapped,
  without,
  type Effect,
} from './modelOracle';

/** What the model test's user does, and the `effect` that it must have. */
export type Action = { effect: Effect } & (
  | { name: string; edits: Edit[]; again?: boolean }
  | { name: 'restore' | 'erase'; records: Records }
  | { name: 'import' | 'undoImport'; amend: (stored: Records) => Records }
);
export type Dice = (min: number, max: number) => number;

/** An edit for the app, and the same for the oracle. */
type Step = [Edit, Effect];

const DATES = ['2026-11-30', '2026-12-31', '2027-01-01', '2027-02-28', '2027-03-10'];

export const pickWith =
  (int: Dice) =>
  <T>(options: readonly T[]): T =>
    options[int(0, Math.max(0, options.length - 1))]!;

const tap = (episode: Episode): Step[] => [[logEpisode(episode), tapped(episode)]];

const add = <C extends Collection>(collection: C, record: RecordOf<C>): Step => [
  put(collection, record),
  holding(collection, record),
];

const edit = (record: Episode | undefined, changes: Partial<Episode>): Step[] =>
  record
    ? [[change('episodes', record, (current) => ({ ...current, ...changes })), altered(record.id, changes)]]
    : [];

/** Makes up actions on the records that the user sees. */
export function randomUser(int: Dice) {
  const pick = pickWith(int);
  const undoable: Step[] = [];
  let count = 0;
  // No two times are within a minute, so that no tap counts as a repeat.
  const time = () => `${pick(DATES)}T${new Date(++count * 120_000).toISOString().slice(11, 19)}+01:00`;

  function deleting<C extends Collection>(collection: C, record: RecordOf<C> | undefined): Step[] {
    if (!record) return [];
    undoable.push(add(collection, record));
    return [[remove(collection, record), without(collection, idOf(record))]];
  }

  const STEPS: Record<string, (seen: Records) => Step[]> = {
    dizzy: () => tap(spell(time())),
    hurts: () => tap(headache(time())),
    anotherSpell: () => [add('episodes', spell(time()))],
    stop: ({ episodes }) => episodes.filter(runs).flatMap((it) => edit(it, { endedAt: it.startedAt })),
    move({ episodes }) {
      const startedAt = time();
      return edit(pick(episodes), {
        startedAt,
        endedAt: pick([undefined, startedAt]),
        endUnknown: undefined,
      });
    },
    lengthen: ({ episodes }) => edit(pick(episodes), { endedAt: '2027-03-20T00:00:00+01:00' }),
    note: ({ episodes }) => edit(pick(episodes), { notes: '日本語😀'.repeat(int(0, 150)) }),
    withDose() {
      const episode = headache(time());
      return [
        add('episodes', episode),
        add('medications', medicine(episode.id, 'triptan')),
        add('doses', dose(episode.id, time(), { episodeId: episode.id })),
      ];
    },
    rate() {
      const [date, answers] = [
        pick(DATES),
        pick([{ stress: 2 }, { dizziness: 1 }, { stress: undefined }] as const),
      ];
      return [[answerDay(date, (log) => ({ ...log, ...answers })), answered(date, answers)]];
    },
    deleteEpisode: ({ episodes }) => deleting('episodes', pick(episodes)),
    deleteDose: ({ doses }) => deleting('doses', pick(doses)),
    undo: (seen) =>
      undoable
        .splice(-1)
        .filter(([{ collection, record }]) => !seen[collection].some((it) => idOf(it) === idOf(record))),
  };
  const names = [...Object.keys(STEPS), 'dizzy', 'move'];

  let lastImport: Records | undefined;

  /** A file of headaches across several months, each with a dose. One of the diary's own is in it too. */
  function importing(seen: Records): Action {
    const episodes = Array.from({ length: int(1, 4) }, () => headache(time()));
    const added = {
      ...EMPTY,
      episodes,
      medications: episodes.map(({ id }) => medicine(id, 'other')),
      doses: episodes.map(({ id, startedAt }) => dose(id, startedAt, { episodeId: id })),
    };
    const known = seen.episodes.filter((episode) => !runs(episode)).slice(0, 1);
    const records = { ...added, episodes: [...episodes, ...known] };
    lastImport = added;
    return { name: 'import', amend: (stored) => takeIn({ records }, stored), effect: joinedBy(records) };
  }

  function undoingImport(added: Records): Action {
    const done = { before: EMPTY, changes: changesBetween(EMPTY, added) };
    return { name: 'undoImport', amend: (stored) => withoutChanges(stored, done), effect: lacking(added) };
  }

  return (seen: Records): Action => {
    if (int(0, 7) === 0) return lastImport && int(0, 1) ? undoingImport(lastImport) : importing(seen);
    if (int(0, 9) > 0) {
      const name = pick(names);
      const steps = STEPS[name]!(seen);
      return {
        name,
        edits: steps.map(([forApp]) => forApp),
        effect: (diary) => steps.reduce((before, [, effect]) => effect(before), diary),
      };
    }
    if (int(0, 3) === 0) return { name: 'erase', records: EMPTY, effect: () => EMPTY };
    const records = { ...EMPTY, episodes: Array.from({ length: int(0, 4) }, () => headache(time())) };
    return { name: 'restore', records, effect: () => records };
  };
}
