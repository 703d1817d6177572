import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import type { Repository } from '@/data/repository';
import { COLLECTIONS, keyOf, noRecords, type Records } from '@/domain/records';
import { FAULTS, FaultyStorage } from '../support/faultyStorage';
import { recordsIn, repositoryOver } from '../support/memoryStorage';
import { expectedAfter, randomUser, type Action } from './modelActions';

const RUNS = Number(process.env.MODEL_RUNS ?? 2_000);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS = 12;
/** Small, so that values and the journal are often split into pages. */
const PAGE_SIZE = 500;

/** Equal for equal diaries, whatever the order of records and fields. A record stored twice shows twice. */
const fingerprint = (records: Records) =>
  COLLECTIONS.flatMap((name) =>
    records[name].map((record) => JSON.stringify(record, Object.keys(record).sort())),
  )
    .sort()
    .join('\n');

function perform(repository: Repository, action: Action) {
  if ('edits' in action) return repository.commit(action.edits, action);
  return action.name === 'erase'
    ? repository.erase()
    : repository.replace(action.records, (settings) => settings);
}

const keysOf = (action: Action) => ('edits' in action ? action.edits.map(({ record }) => keyOf(record)) : []);

const tally = { saved: 0, refused: 0, refusedYetStored: 0, deaths: 0, restoresCutShort: 0 };

async function run(seed: number) {
  const random = xoroshiro128plus(seed);
  random.unsafeJump?.();
  const int = (min: number, max: number) => unsafeUniformIntDistribution(min, max, random);
  const nextAction = randomUser(int);
  const oneFaultIn = [8, 25, 80][int(0, 2)]!;
  const story: string[] = [];
  let storage = new FaultyStorage();
  let repository = repositoryOver(storage, PAGE_SIZE);
  let diary = noRecords();
  let unsaved: Action[] = [];

  for (let step = 0; step < STEPS; step++) {
    storage.nextFault = () => (int(1, oneFaultIn) === 1 ? FAULTS[int(0, FAULTS.length - 1)] : undefined);
    if (int(0, 3) === 0) storage.capacity = int(0, 1) ? storage.used + int(0, 1500) : Infinity;

    // Two actions may be under way at once. As in the app, an edit waits behind a failed one to the same record.
    const actions = int(0, 2) === 0 ? unsaved.splice(0, 1) : [];
    for (let more = int(1, 2); more > 0; more--) {
      const action = nextAction(diary);
      const busy = [...unsaved, ...actions].flatMap(keysOf);
      if (!keysOf(action).some((key) => busy.includes(key))) actions.push(action);
    }
    const results = await Promise.allSettled(actions.map((action) => perform(repository, action)));

    // What was reported as saved must be there. What was not must be there whole, or not at all.
    let allowed = [diary];
    actions.forEach((action, index) => {
      const saved = results[index]?.status === 'fulfilled';
      allowed = [...(saved ? [] : allowed), ...allowed.map((records) => expectedAfter(records, action))];
      story.push(`${action.name} ${saved ? 'saved' : 'failed'}`);
      tally[saved ? 'saved' : 'refused']++;
      if (!saved && action.name === 'restore') tally.restoresCutShort++;
      if ('records' in action) unsaved = [];
      else if (!saved) unsaved.push({ ...action, again: true });
    });
    diary = await recordsIn(storage);
    const found = fingerprint(diary);
    const match = allowed.findIndex((records) => fingerprint(records) === found);
    if (match < 0) {
      const wanted = allowed.map(fingerprint).join('\nor\n');
      throw new Error(`MODEL_SEED=${seed}: ${story.join(', ')}\nStored:\n${found}\nExpected:\n${wanted}`);
    }
    if (match > 0) tally.refusedYetStored++;

    if (storage.dead) {
      tally.deaths++;
      story.push('restart');
      storage = new FaultyStorage(storage.values);
      repository = repositoryOver(storage, PAGE_SIZE);
      unsaved = [];
    }
  }

  // No run of faults may leave the store in a state that a healthy device cannot go on from.
  const healthy = repositoryOver(new FaultyStorage(storage.values), PAGE_SIZE);
  await healthy.tidy();
  for (const action of unsaved) await perform(healthy, action);
  const { parts } = await healthy.read('all');
  const whole = Object.values(parts).every(({ state }) => state === 'whole');
  if (!whole || fingerprint(await recordsIn(storage)) !== fingerprint(unsaved.reduce(expectedAfter, diary)))
    throw new Error(`MODEL_SEED=${seed}: ${story.join(', ')}\nThe diary is wrong after the last retries.`);
}

test(
  `no record is lost or doubled in ${RUNS} runs over a store that fails, stalls, fills up and dies`,
  async () => {
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) await run(seed);
    if (process.env.MODEL_RUNS) process.stdout.write(`${JSON.stringify(tally)}\n`);
    // Runs that never met a fault would prove nothing.
    for (const count of Object.values(tally)) expect(count).toBeGreaterThanOrEqual(Math.floor(RUNS / 10));
  },
  120_000 + RUNS * 100,
);
