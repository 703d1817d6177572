import { answerDay, besideRunningSpell, change, logEpisode, put, remove, type Edit } from '@/domain/edits';
import { ended, isRunning, newEpisode } from '@/domain/episodes';
import {
  keyOf,
  noRecords,
  type Collection,
  type Episode,
  type RecordOf,
  type Records,
} from '@/domain/records';
import { dose, medicine } from '../support/samples';

/** What the model test's user does, and what a plain list of records says must come of it. */
export type Action =
  { name: string; edits: Edit[]; again?: boolean } | { name: 'restore' | 'erase'; records: Records };

const DATES = ['2026-11-30', '2026-12-31', '2027-01-01', '2027-02-28', '2027-03-10'];

export function expectedAfter(records: Records, action: Action): Records {
  if ('records' in action) return action.records;
  return action.edits.reduce((all, edit) => {
    const list: RecordOf<Collection>[] = all[edit.collection];
    const isIt = (record: RecordOf<Collection>) => keyOf(record) === keyOf(edit.record);
    let next = edit.apply(list.find(isIt), all);
    if (next && 'kind' in next) next = besideRunningSpell(next, all.episodes);
    return {
      ...all,
      [edit.collection]: [...list.filter((record) => !isIt(record)), ...(next ? [next] : [])],
    };
  }, records);
}

/** Makes up actions on the records that the user sees. */
export function randomUser(int: (min: number, max: number) => number) {
  const pick = <T>(options: readonly T[]): T => options[int(0, Math.max(0, options.length - 1))]!;
  const undoable: Edit[] = [];
  let count = 0;
  // No two times are within a minute, so that no tap counts as a repeat.
  const time = () => `${pick(DATES)}T${new Date(++count * 120_000).toISOString().slice(11, 19)}+01:00`;
  const episode = (kind: Episode['kind']) => newEpisode(`e${++count}`, kind, time());
  const edit = (record: Episode | undefined, changes: Partial<Episode>) =>
    record ? [change('episodes', record, (current) => ({ ...current, ...changes }))] : [];

  function deleting<C extends Collection>(collection: C, record: RecordOf<C> | undefined) {
    if (!record) return [];
    undoable.push(put(collection, record));
    return [remove(collection, record)];
  }

  const EDITS: Record<string, (seen: Records) => Edit[]> = {
    dizzy: () => [logEpisode(episode('vertigo'))],
    hurts: () => [logEpisode(episode('headache'))],
    stop: ({ episodes }) =>
      episodes
        .filter(isRunning)
        .map((spell) => change('episodes', spell, (it) => ended(it, it.startedAt, it.startedAt))),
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
      const headache = episode('headache');
      return [
        put('episodes', headache),
        put('medications', medicine(headache.id, 'triptan')),
        put('doses', dose(headache.id, time(), { episodeId: headache.id })),
      ];
    },
    rate() {
      const answers = pick([{ stress: 2 }, { dizziness: 1 }, { stress: undefined }] as const);
      return [answerDay(pick(DATES), (log) => ({ ...log, ...answers }))];
    },
    deleteEpisode: ({ episodes }) => deleting('episodes', pick(episodes)),
    deleteDose: ({ doses }) => deleting('doses', pick(doses)),
    undo: (seen) =>
      undoable
        .splice(-1)
        .filter(
          ({ collection, record }) => !seen[collection].some((other) => keyOf(other) === keyOf(record)),
        ),
  };
  const names = [...Object.keys(EDITS), 'dizzy', 'move'];

  return (seen: Records): Action => {
    if (int(0, 9) > 0) {
      const name = pick(names);
      return { name, edits: EDITS[name]!(seen) };
    }
    if (int(0, 3) === 0) return { name: 'erase', records: noRecords() };
    const episodes = Array.from({ length: int(0, 4) }, () => episode('headache'));
    return { name: 'restore', records: { ...noRecords(), episodes } };
  };
}
