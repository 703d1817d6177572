import { partsCovering } from '@/data/diary/parts';
import { createRepository } from '@/data/diary/repository';
import { journaled } from '@/data/diary/storage/journaled';
import { answerDay, change, logEpisode, put, remove } from '@/domain/records/edits';
import { rule } from '@/domain/records/fields';
import { noRecords, type Episode } from '@/domain/records/records';
import { windowEndingToday } from '@/domain/time/dates';
import { generateDiary } from '../support/generateDiary';
import { MemoryStorage, recordsIn, repositoryOver, storageWith } from '../support/memoryStorage';
import { NOW, headache, spell } from '../support/samples';

const MARCH = headache('2027-03-02T09:00:00+01:00');
const JANUARY = '2027-01-05T09:00:00+01:00';
const edit = (episode: Episode, changes: Partial<Episode>) =>
  change('episodes', episode, (current) => ({ ...current, ...changes }));

test('with ten years stored, launch reads only recent months and a tap writes one key', async () => {
  const { storage, repository } = await storageWith(generateDiary({ today: '2027-03-10', days: 3650 }));
  storage.log = [];
  await repository.read(partsCovering(windowEndingToday('2027-03-10', 30)));
  await repository.commit([logEpisode(headache(NOW))]);
  const months = storage.log.flatMap(({ key }) => /\d{4}-\d\d/.exec(key) ?? []);
  expect(new Set(months)).toEqual(new Set(['2027-01', '2027-02', '2027-03']));
  expect(storage.log.filter(({ operation }) => operation !== 'get')).toEqual([
    { operation: 'set', key: 'diary/2/2027-03' },
  ]);
});

test('a save reads the pointer once, and no settings', async () => {
  const { storage, repository } = await storageWith({ episodes: [MARCH] });
  storage.log = [];
  await repository.commit([edit(MARCH, { severity: 1 })]);
  const keys = storage.log.map(({ key }) => key);
  expect(keys.filter((key) => key === 'current' || key.endsWith('settings'))).toEqual(['current']);
});

describe('reading ahead', () => {
  test('a save asks for its month without waiting for the pointer, and for no value twice', async () => {
    const { storage } = await storageWith({ episodes: [MARCH] });
    const repository = createRepository(journaled(storage));
    await repository.read([]);
    let answerPointer = () => {};
    storage.log = [];
    storage.before = (_, key) => {
      if (key === 'current') return new Promise<void>((resolve) => (answerPointer = resolve));
      if (key === 'diary/2/2027-03') answerPointer();
    };
    await repository.commit([logEpisode(headache(NOW))]);
    const read = storage.log.filter(({ operation }) => operation === 'get').map(({ key }) => key);
    expect(read).toEqual([...new Set(read)]);
    expect((await recordsIn(storage)).episodes).toHaveLength(2);
  });

  test('after a restore elsewhere, what was asked of the old diary is not used, even if it fails', async () => {
    const { storage, repository } = await storageWith({ episodes: [MARCH] });
    await repository.read([]);
    const restored = headache('2027-03-05T09:00:00+01:00');
    await repositoryOver(storage).replace({ ...noRecords(), episodes: [restored] }, (settings) => settings);
    storage.fail((operation, key) => operation === 'get' && key.startsWith('diary/2/'));
    await repository.commit([logEpisode(headache(NOW))]);
    expect((await recordsIn(storage)).episodes).toMatchObject([restored, { startedAt: NOW }]);
  });
});

test('a field that no schema has is not stored, since it would read back as damage', async () => {
  const { repository } = await storageWith({});
  await repository.commit([put('episodes', { ...MARCH, draft: true } as Episode)]);
  expect((await repository.read('all')).parts['2027-03']).toMatchObject({ state: 'whole' });
});

describe('a record that moves', () => {
  test('is in its new month only', async () => {
    const { storage, repository } = await storageWith({ episodes: [MARCH] });
    await repository.commit([edit(MARCH, { startedAt: JANUARY })]);
    expect(await repository.months()).toEqual(['2027-01']);
    expect((await recordsIn(storage)).episodes).toEqual([{ ...MARCH, startedAt: JANUARY }]);
  });

  test('is still found by an edit that knows only its old month', async () => {
    const { storage, repository } = await storageWith({ episodes: [MARCH] });
    await repository.commit([edit(MARCH, { startedAt: JANUARY })]);
    await repository.commit([edit(MARCH, { notes: 'Later' })]);
    expect((await recordsIn(storage)).episodes).toMatchObject([{ startedAt: JANUARY, notes: 'Later' }]);
    await repository.commit([remove('episodes', MARCH)]);
    expect(await repository.months()).toEqual([]);
  });

  test.each([
    ['a running spell', spell('2026-01-05T09:00:00+01:00')],
    ['an episode of many months', headache('2026-01-05T09:00:00+01:00', { endedAt: NOW })],
    ['an episode from the month before', headache('2027-02-27T09:00:00+01:00', { endedAt: NOW })],
  ])('%s is among the parts of a date that it covers', async (_, episode) => {
    const { repository } = await storageWith({});
    await repository.commit([put('episodes', episode)]);
    const { parts } = await repository.read(partsCovering({ from: '2027-03-10', to: '2027-03-10' }));
    expect(JSON.stringify(parts)).toContain(episode.id);
  });
});

test('an invalid record is refused along with the edits beside it', async () => {
  const { storage, repository } = await storageWith({});
  const backwards = headache(NOW, { endedAt: JANUARY });
  await expect(repository.commit([put('episodes', MARCH), put('episodes', backwards)])).rejects.toThrow(
    rule('notBeforeStart'),
  );
  expect((await recordsIn(storage)).episodes).toEqual([]);
});

describe('two repositories over one store', () => {
  function twoTabs() {
    const storage = new MemoryStorage();
    const store = journaled(storage);
    return { storage, one: createRepository(store), other: createRepository(store) };
  }

  test("keep each other's answers and settings", async () => {
    const { storage, one, other } = twoTabs();
    await Promise.all([
      one.commit([answerDay('2027-03-10', (log) => ({ ...log, stress: 2 }))]),
      other.commit([answerDay('2027-03-10', (log) => ({ ...log, dizziness: 1 }))]),
      one.changeSettings((settings) => ({ ...settings, mode: 'headache' })),
      other.changeSettings((settings) => ({ ...settings, alertsOn: false })),
    ]);
    expect((await recordsIn(storage)).dailyLogs).toEqual([{ date: '2027-03-10', stress: 2, dizziness: 1 }]);
    expect((await one.read([])).settings).toMatchObject({ mode: 'headache', alertsOn: false });
  });

  test('start one spell between them', async () => {
    const { storage, one, other } = twoTabs();
    await Promise.all([
      one.commit([logEpisode(spell(NOW, { id: 'first' }))]),
      other.commit([logEpisode(spell(NOW, { id: 'second' }))]),
    ]);
    expect((await recordsIn(storage)).episodes).toMatchObject([{ id: 'first' }]);
  });

  test('write to the new diary once the other has erased the old', async () => {
    const { storage, one, other } = twoTabs();
    await one.commit([put('episodes', MARCH)]);
    await one.writeDeviceValue('forecast', [1009]);
    await other.erase();
    await one.commit([put('episodes', headache(JANUARY))]);
    expect([...storage.values.keys()].sort()).toEqual([
      'current',
      'diary/2/2027-01',
      'diary/2/contents',
      'diary/2/settings',
    ]);
  });
});
