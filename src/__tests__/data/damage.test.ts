import { NewerVersionError, SCHEMA_VERSION, upgrade, type Migration } from '@/data/diary/migrations';
import { put, remove } from '@/domain/records/edits';
import { noRecords } from '@/domain/records/records';
import { FaultyStorage } from '../support/faultyStorage';
import { recordsIn, repositoryOver, storageWith, type MemoryStorage } from '../support/memoryStorage';
import { NOW, headache, medicine, spell } from '../support/samples';

const FEBRUARY = headache('2027-02-02T09:00:00+01:00');
const MARCH = headache('2027-03-02T09:00:00+01:00');
const TODAY = headache(NOW);
const MARCH_KEY = 'diary/2/2027-03';
const SETTINGS_KEY = 'diary/2/settings';
const NEWER = JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1, episodes: [] });
const twoMonths = () => storageWith({ episodes: [FEBRUARY, MARCH] });
const document = (fields: object) => JSON.stringify({ schemaVersion: 1, ...fields });

describe('a damaged value', () => {
  test.each([
    ['cut short', '{"schemaVersion":1,"epis', []],
    ['without its last character', document({ episodes: [MARCH] }).slice(0, -1), [MARCH]],
    ['cut inside a record', document({ episodes: [MARCH, FEBRUARY] }).slice(0, -9), [MARCH]],
    ['with a misspelt field', document({ episodes: [MARCH, { ...spell(NOW), endedAu: NOW }] }), [MARCH]],
    ['empty', '', []],
    ['without a version', JSON.stringify({ episodes: [MARCH] }), []],
    ['with a misspelt list', document({ episodez: [MARCH] }), []],
    ['with one bad record', document({ episodes: [MARCH, { id: 'bad' }] }), [MARCH]],
    ['with its pages gone', '#pages a 2', []],
  ])('%s is never overwritten, and logging goes on', async (_, text, readable) => {
    const { storage, repository } = await twoMonths();
    storage.values.set(MARCH_KEY, text);
    await repository.commit([put('episodes', TODAY)]);
    await repository.tidy();
    expect(storage.values.get(MARCH_KEY)).toBe(text);
    expect((await repository.read('all')).parts).toMatchObject({
      '2027-02': { state: 'whole', records: { episodes: [FEBRUARY] } },
      '2027-03': { state: 'damaged', records: { episodes: [...readable, TODAY] } },
    });
  });

  test('does not bring back its last readable record once that is deleted', async () => {
    const { storage, repository } = await twoMonths();
    storage.values.set(MARCH_KEY, document({ episodes: [MARCH, null] }));
    await repository.commit([remove('episodes', MARCH)]);
    expect((await recordsIn(storage)).episodes).toEqual([FEBRUARY]);
  });

  test.each([
    [{ mode: 'headache', reminderTime: 'soon' }, 'headache'],
    [{ mode: 'headache', emergencyNumbeu: '999' }, 'headache'],
    ['text', 'vertigo'],
    [[1], 'vertigo'],
  ])('of settings %j keeps those that are sound', async (settings, mode) => {
    const { storage, repository } = await twoMonths();
    const text = document({ settings });
    storage.values.set(SETTINGS_KEY, text);
    await repository.changeSettings((current) => ({ ...current, alertsOn: false }));
    expect(await repository.read([])).toMatchObject({ damaged: true, settings: { mode, alertsOn: false } });
    expect(storage.values.get(SETTINGS_KEY)).toBe(text);
  });

  test.each(['', 'x', '1', '7'])('"%s" in the pointer hides no record', async (text) => {
    const { storage, repository } = await twoMonths();
    storage.values.set('current', text);
    await repository.tidy();
    await repository.commit([put('episodes', TODAY)]);
    expect((await recordsIn(storage)).episodes).toEqual([FEBRUARY, MARCH, TODAY]);
  });
});

describe('a missing value', () => {
  test.each(['2027-02', 'medications'])(
    '%s is damaged and not empty, until that is dismissed',
    async (name) => {
      const { storage } = await storageWith({ episodes: [FEBRUARY], medications: [medicine('A', 'other')] });
      storage.values.delete(`diary/2/${name}`);
      const repository = repositoryOver(storage);
      await repository.tidy();
      await repository.commit([put('episodes', headache('2027-02-03T09:00:00+01:00'))]);
      await repository.commit([put('medications', medicine('B', 'other'))]);
      expect((await repository.health()).suspect).toEqual([name]);
      expect((await repository.read('all')).parts[name]?.state).toBe('damaged');
      const readable = await recordsIn(storage);
      await repository.dismissDamage([name]);
      expect((await repository.health()).suspect).toEqual([]);
      expect((await repository.read('all')).parts[name]?.state).toBe('whole');
      expect(await recordsIn(storage)).toEqual(readable);
    },
  );

  test('is still known when the whole store is cleared under the app, and after the next save', async () => {
    const { storage, repository } = await twoMonths();
    await repository.read([]);
    storage.values.clear();
    await repository.commit([put('episodes', TODAY)]);
    expect(await repositoryOver(storage).read('all')).toMatchObject({
      damaged: true,
      parts: { '2027-02': { state: 'damaged' }, '2027-03': { state: 'damaged' } },
    });
  });

  test.each(['', undefined])('contents list (%j) is made again from what is stored', async (text) => {
    const { storage } = await twoMonths();
    const before = new Map(storage.values);
    if (text === undefined) storage.values.delete('diary/2/contents');
    else storage.values.set('diary/2/contents', text);
    await repositoryOver(storage).tidy();
    expect(storage.values).toEqual(before);
  });
});

test('wherever the settings are cut, the emergency number and the first launch stand', async () => {
  const { storage, repository } = await twoMonths();
  const vital = { firstLaunchAt: NOW, emergencyNumber: '999', emergencyCountry: 'DE' };
  await repository.changeSettings((settings) => ({ ...settings, ...vital, mode: 'headache' }));
  const text = storage.values.get(SETTINGS_KEY)!;
  for (let length = 0; length < text.length; length++) {
    storage.values.set(SETTINGS_KEY, text.slice(0, length));
    const mode = length > text.indexOf('"headache"') + '"headache"'.length ? 'headache' : 'vertigo';
    expect(await repository.read([])).toMatchObject({ damaged: true, settings: { ...vital, mode } });
  }
});

test('an empty pointer beside a half-written restore leads to the whole diary', async () => {
  const { storage } = await twoMonths();
  storage.values.set('current', '').set('diary/3/2027-03', document({ episodes: [TODAY] }));
  await repositoryOver(storage).tidy();
  expect((await recordsIn(storage)).episodes).toEqual([FEBRUARY, MARCH]);
  expect(storage.values.get('current')).toBe('2');
});

test('a full store can be erased', async () => {
  const storage = new FaultyStorage((await twoMonths()).storage.values);
  storage.capacity = storage.used;
  await repositoryOver(storage).erase();
  expect(await recordsIn(storage)).toEqual(noRecords());
  expect(await repositoryOver(storage).read([])).toMatchObject({ damaged: false, generation: 3 });
});

test('a month that cannot be read hides no other, takes no write, and lets a spell start', async () => {
  const { storage, repository } = await twoMonths();
  storage.fail((operation, key) => operation === 'get' && key === MARCH_KEY);
  expect((await repository.read('all')).parts).toMatchObject({
    '2027-02': { state: 'whole' },
    '2027-03': { state: 'failed' },
  });
  await expect(repository.commit([put('episodes', TODAY)])).rejects.toThrow('Storage failed');
  await repository.commit([put('episodes', spell(NOW))]);
  expect((await recordsIn(storage)).episodes).toEqual([spell(NOW), FEBRUARY, MARCH]);
});

test.each<[string, (storage: MemoryStorage) => unknown]>([
  [
    'no value can be read',
    (storage) => storage.fail((step, key) => step === 'get' && key.startsWith('diary/2/')),
  ],
  ['the pointer is damaged', ({ values }) => values.set('current', '?').set('diary/5/contents', '')],
  ['the settings are of a newer version', ({ values }) => values.set(SETTINGS_KEY, NEWER)],
])('a restore works when %s', async (_, spoil) => {
  const { storage, repository } = await twoMonths();
  spoil(storage);
  await expect(repository.read([])).rejects.toThrow();
  await repository.replace({ ...noRecords(), episodes: [TODAY] }, (settings) => settings);
  expect((await recordsIn(storage)).episodes).toEqual([TODAY]);
  expect(storage.values.size).toBe(4);
});

describe('versions', () => {
  test('what a newer version wrote is refused and left as it is', async () => {
    const { storage, repository } = await twoMonths();
    storage.values.set(MARCH_KEY, NEWER);
    expect((await repository.read('all')).parts['2027-03']).toEqual({
      state: 'failed',
      cause: expect.any(NewerVersionError),
    });
    const before = new Map(storage.values.set(SETTINGS_KEY, NEWER));
    await expect(repository.commit([put('episodes', TODAY)])).rejects.toThrow(NewerVersionError);
    await expect(repository.changeSettings((settings) => settings)).rejects.toThrow(NewerVersionError);
    await expect(repository.tidy()).rejects.toThrow(NewerVersionError);
    expect(storage.values).toEqual(before);
  });

  test('migrations run in order, from the stored version on', () => {
    const migrations = ['two', 'three'].map((name): Migration => ({ steps }) => ({
      steps: `${steps} ${name}`,
    }));
    const upgraded = [1, 2, 3].map((version) => upgrade({ steps: 'stored' }, version, migrations).steps);
    expect(upgraded).toEqual(['stored two three', 'stored three', 'stored']);
    expect(() => upgrade({}, 4, migrations)).toThrow(NewerVersionError);
  });

  // These texts are on users' devices. They never change, whatever the app comes to write.
  test('what version 1 stored opens whole, with pages and an unfinished write', async () => {
    const { storage } = await storageWith({});
    storage.values = new Map(
      Object.entries({
        current: '1',
        'diary/1/settings': '{"schemaVersion":1,"settings":{"mode":"headache"}}',
        'diary/1/2027-02': '#pages b 2',
        'diary/1/2027-02#b0': '{"schemaVersion":1,"episodes":[{"id":"e","kind":"headache",',
        'diary/1/2027-02#b1': '"startedAt":"2027-02-02T09:00:00+01:00","severity":2}]}',
        journal:
          '[["diary/1/2027-03","{\\"schemaVersion\\":1,\\"dailyLogs\\":[{\\"date\\":\\"2027-03-01\\",\\"stress\\":3}]}"]]',
      }),
    );
    expect(await repositoryOver(storage).read('all')).toMatchObject({
      damaged: false,
      settings: { mode: 'headache' },
      parts: {
        '2027-02': { state: 'whole', records: { episodes: [{ id: 'e', kind: 'headache', severity: 2 }] } },
        '2027-03': { state: 'whole', records: { dailyLogs: [{ date: '2027-03-01', stress: 3 }] } },
      },
    });
  });
});
