import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import type { Repository } from '@/data/diary/repository';
import { withSecondCopy } from '@/data/diary/secondCopy/keeper';
import { journaled } from '@/data/diary/storage/journaled';
import { paged } from '@/data/diary/storage/paged';
import type { Settings } from '@/domain/records/settings';
import { FAULTS, FULL, FaultyStorage } from '../support/faultyStorage';
import { MemoryCopies } from '../support/memoryCopies';
import { recordsIn } from '../support/memoryStorage';
import { NOW } from '../support/samples';
import { pickWith, randomUser, type Action, type Dice } from './modelActions';
import { EMPTY, fingerprint, idOf } from './modelOracle';

const RUNS = Number(process.env.MODEL_RUNS ?? 800);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS = 12;
/** Small, so that values and the journal are often split into pages. */
const PAGE_SIZE = 500;
const EVERY_PART = ['ongoing', 'medications', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'];

const setUp = (settings: Settings) => ({ ...settings, firstLaunchAt: NOW, reminderTime: '20:30' });

function perform(repository: Repository, action: Action) {
  if ('edits' in action) return repository.commit(action.edits, action);
  if ('amend' in action) return repository.amend({ records: action.amend });
  return action.name === 'erase' ? repository.erase() : repository.replace(action.records, setUp);
}

const keysOf = (action: Action) => ('edits' in action ? action.edits.map(({ record }) => idOf(record)) : []);

/** One run of the app on a phone. */
function start(copies: MemoryCopies, values?: Map<string, string>) {
  const storage = new FaultyStorage(values);
  copies.beforeChange = () => {
    if (storage.dead || storage.nextFault()) throw FULL;
  };
  return { storage, ...withSecondCopy(journaled(paged(storage, PAGE_SIZE)), copies) };
}

/** Removes one or two stored values or pages, or cuts them short. */
function spoil(values: Map<string, string>, int: Dice) {
  return Array.from({ length: int(1, 2) }, () => {
    const key = pickWith(int)([...values.keys()].filter((name) => /^(current|diary)/.test(name)));
    const text = values.get(key)!;
    if (int(0, 1)) values.delete(key);
    else values.set(key, text.slice(0, int(0, Math.max(0, text.length - 1))));
    return `spoilt ${key}`;
  });
}

const tally = {
  saved: 0,
  refused: 0,
  refusedYetStored: 0,
  deaths: 0,
  restoresCutShort: 0,
  importsCutShort: 0,
  mended: 0,
};

async function run(seed: number) {
  const random = xoroshiro128plus(seed);
  random.unsafeJump?.();
  const int: Dice = (min, max) => unsafeUniformIntDistribution(min, max, random);
  const nextAction = randomUser(int);
  const oneFaultIn = [8, 25, 80][int(0, 2)]!;
  const faults = () => (int(1, oneFaultIn) === 1 ? FAULTS[int(0, FAULTS.length - 1)] : undefined);
  const story: string[] = [];
  const wrong = (what: string) => new Error(`MODEL_SEED=${seed}: ${story.join(', ')}\n${what}`);
  const copies = new MemoryCopies();
  let app = start(copies);
  let diary = EMPTY;
  let unsaved: Action[] = [];

  /** Two actions may be under way at once. As in the app, an edit waits behind a failed one to the same record. */
  async function act() {
    const actions = int(0, 2) === 0 ? unsaved.splice(0, 1) : [];
    for (let more = int(1, 2); more > 0; more--) {
      const action = nextAction(diary);
      const busy = [...unsaved, ...actions].flatMap(keysOf);
      if (!keysOf(action).some((key) => busy.includes(key))) actions.push(action);
      // The app lets no save overlap an erasure, which first waits for the copy.
      if (action.name === 'erase') break;
    }
    const results = await Promise.allSettled(actions.map((action) => perform(app.repository, action)));

    // What was reported as saved must be there. What was not must be there whole, or not at all.
    let allowed = [diary];
    for (const [index, action] of actions.entries()) {
      const saved = results[index]?.status === 'fulfilled';
      allowed = [...(saved ? [] : allowed), ...allowed.map(action.effect)];
      story.push(`${action.name} ${saved ? 'saved' : 'failed'}`);
      tally[saved ? 'saved' : 'refused']++;
      if (!saved && action.name === 'restore') tally.restoresCutShort++;
      if (!saved && 'amend' in action) tally.importsCutShort++;
      if ('records' in action) unsaved = [];
      else if (!saved && 'edits' in action) unsaved.push({ ...action, again: true });
      // Only an erasure of a full store may stop halfway. A second try must then work, still with no room.
      if (!saved && action.name === 'erase' && app.storage.capacity < Infinity) {
        const { values, used } = app.storage;
        app = start(copies, values);
        app.storage.capacity = used;
        await app.repository.erase();
        allowed = [EMPTY];
      }
    }
    return allowed;
  }

  /** Once the copy has caught up, no loss from the store may cost anything, even if the app dies while mending. */
  async function actOnSpoiltStore() {
    app = start(copies, app.storage.values);
    await app.repository.changeSettings(setUp);
    await app.repository.tidy();
    await app.secondCopy.catchUp(EVERY_PART);
    story.push(...spoil(app.storage.values, int));
    if (int(0, 1)) {
      app = start(copies, app.storage.values);
      app.storage.nextFault = faults;
      await Promise.allSettled([app.repository.read('all'), app.secondCopy.catchUp([])]);
      app = start(copies, app.storage.values);
    }
    const allowed = await act();
    const { settings, damaged } = await app.repository.read('all');
    if (damaged || (settings.firstLaunchAt && !settings.reminderTime)) throw wrong('Settings were lost.');
    if ((await app.repository.health()).mended.length > 0) tally.mended++;
    return allowed;
  }

  async function actOnFaultyStore() {
    const { storage } = app;
    storage.nextFault = faults;
    if (int(0, 3) === 0) storage.capacity = int(0, 1) ? storage.used + int(0, 1500) : Infinity;
    const allowed = await act();
    if (int(0, 3) === 0) await app.secondCopy.catchUp([]);
    return allowed;
  }

  for (let step = 0; step < STEPS; step++) {
    const allowed = await (int(0, 7) === 0 ? actOnSpoiltStore() : actOnFaultyStore());
    const found = fingerprint(await recordsIn(app.storage));
    const match = allowed.findIndex((records) => fingerprint(records) === found);
    if (match < 0) throw wrong(`Stored:\n${found}\nExpected:\n${allowed.map(fingerprint).join('\nor\n')}`);
    if (match > 0) tally.refusedYetStored++;
    diary = allowed[match]!;

    if (app.storage.dead) {
      tally.deaths++;
      story.push('restart');
      app = start(copies, app.storage.values);
      unsaved = [];
    }
  }

  // No run of faults may leave the store in a state that a healthy device cannot go on from.
  const { repository, storage } = start(copies, app.storage.values);
  await repository.tidy();
  for (const action of unsaved) await perform(repository, action);
  const whole = Object.values((await repository.read('all')).parts).every(({ state }) => state === 'whole');
  const expected = unsaved.reduce((before, { effect }) => effect(before), diary);
  if (!whole || fingerprint(await recordsIn(storage)) !== fingerprint(expected))
    throw wrong('The diary is wrong after the last retries.');
}

test(
  `no record is lost or doubled in ${RUNS} runs over a store that fails, stalls, fills up, dies and loses values`,
  async () => {
    // The copy is then written only where a step asks for it, so that a seed always gives the same run.
    jest.useFakeTimers({ now: Date.parse(NOW) });
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++)
      await run(seed).finally(jest.clearAllTimers);
    if (process.env.MODEL_RUNS) process.stdout.write(`${JSON.stringify(tally)}\n`);
    // Runs that never met a fault would prove nothing.
    for (const count of Object.values(tally)) expect(count).toBeGreaterThanOrEqual(Math.floor(RUNS / 50));
  },
  120_000 + RUNS * 100,
);
