import { readBackup } from '@/data/backup/readBackup';
import { readableParts } from '@/data/diary/reads';
import { withSecondCopy } from '@/data/diary/secondCopy/keeper';
import { journaled } from '@/data/diary/storage/journaled';
import { paged } from '@/data/diary/storage/paged';
import { countRecords, mergeRecords, type Records } from '@/domain/records/records';
import { fixture, inOrder } from '../support/backups';
import { MemoryCopies } from '../support/memoryCopies';
import { MemoryStorage, recordsIn, repositoryOver } from '../support/memoryStorage';

const SETTINGS = { mode: 'headache', placeName: 'Berlin', reminderTime: '20:30', customTriggers: ['Ferry'] };

const VERSIONS = [
  [1, undefined],
  [2, '2027-03-10T08:58:00+01:00'],
] as const;

function expectTheDiary(records: Records, updatedAt: string | undefined) {
  const { weatherDays, ...ofBothVersions } = inOrder(records);
  const { episodes, doses, medications, dailyLogs, warningSigns, lookBacks, appointments } = ofBothVersions;
  expect(countRecords(records) - weatherDays.length).toBe(14);
  expect(episodes).toMatchObject([
    {
      startedAt: '2027-02-10T08:00:00+13:00',
      endedAt: '2027-02-10T08:01:05+13:00',
      earLeft: { ringing: 2, hearing: 0, fullness: 4 },
      notes: '=1+1, "quoted"\n日本語 <b> café',
    },
    { kind: 'headache', painSites: ['Left temple'], symptoms: [], notes: '' },
    { endUnknown: true },
    { startedAt: '2027-03-10T08:55:00+01:00' },
  ]);
  for (const list of Object.values(ofBothVersions)) expect(list.at(-1)?.updatedAt).toBe(updatedAt);
  expect(episodes[1]?.severity).toBeUndefined();
  expect(doses).toMatchObject([{ episodeId: 'e2', effect: 'good' }, { medicationId: 'm3' }]);
  expect(medications).toMatchObject([
    { type: 'triptan' },
    { preventiveStart: '2027-01-15' },
    { archived: true },
  ]);
  expect(dailyLogs[0]).toMatchObject({ headachePeriods: { night: 0 }, sleepHours: 5.5, alcohol: false });
  expect(dailyLogs[1]).toEqual({ date: '2027-03-04', headacheLevel: 'none', updatedAt });
  expect(warningSigns).toMatchObject([{ signs: ['Yawning', 'Stiff neck'] }]);
  expect(lookBacks).toMatchObject([{ counts: { vertigoDays: 1 }, answers: ['better', 'Sleep', ''] }]);
  expect(appointments).toMatchObject([{ place: 'ENT clinic' }]);
}

function storageOf(version: number) {
  const storage = new MemoryStorage();
  storage.values = new Map(Object.entries(JSON.parse(fixture(`storage-v${version}.json`).toString())));
  return storage;
}

describe.each(VERSIONS)('version %i', (version, updatedAt) => {
  const backup = () => readBackup(fixture(`backup-v${version}.json`));

  test('a backup opens whole', () => {
    expectTheDiary(backup().records, updatedAt);
    expect(backup()).toMatchObject({ settings: SETTINGS, ignored: [] });
  });

  test('what a phone stored opens whole, and holds the same diary', async () => {
    const { parts, settings, damaged } = await repositoryOver(storageOf(version)).read('all');
    expect(inOrder(mergeRecords(Object.values(readableParts(parts))))).toEqual(inOrder(backup().records));
    expect(new Set(Object.values(parts).map(({ state }) => state))).toEqual(new Set(['whole']));
    expect(settings).toMatchObject({
      ...SETTINGS,
      entitlement: 'pro',
      usageOptIn: true,
      emergencyNumber: '999',
    });
    expect(damaged).toBe(false);
  });

  test('after one launch, a part that goes missing is noticed', async () => {
    const storage = storageOf(version);
    await repositoryOver(storage).tidy();
    storage.values.delete('diary/2/medications');
    expect((await repositoryOver(storage).health()).suspect).toEqual(['medications']);
  });

  test('the files of a second copy mend a store that has lost every value', async () => {
    const [storage, copies] = [storageOf(version), new MemoryCopies()];
    for (const name of ['2027-02', '2027-03', 'ongoing', 'medications', 'appointments', 'settings'])
      copies.folder('own').write(name, (await paged(storage).getItem(`diary/2/${name}`))!);
    copies.folder('own').write('up-to-date', '2');
    storage.values = new Map([['device/secondCopy', '"own"']]);
    jest.useFakeTimers();
    const { settings } = await withSecondCopy(journaled(storage), copies).repository.read('all');
    expect(settings).toMatchObject(SETTINGS);
    expect(inOrder(await recordsIn(storage))).toEqual(inOrder(backup().records));
  });
});

test('the fields that version 2 adds are read from a backup and from storage', async () => {
  const { records, settings } = readBackup(fixture('backup-v2.json'));
  expect(inOrder(records)).toMatchObject({
    episodes: [{}, { headacheType: 'migraine' }, { timeUnknown: true }, {}],
    doses: [{ amount: 0.5, strength: '50 mg' }, {}],
    medications: [{ strength: '100 mg' }, { preventiveEnd: '2027-03-08' }, {}],
    dailyLogs: [{ factors: { 'Salty meal': true, 'Long drive': false }, note: 'Dark room all day' }, {}],
    weatherDays: [{ date: '2027-03-01', lowHpa: 998.6, highHpa: 1009.4, largestFallHpa: 6.2 }],
    lookBacks: [{ incomplete: true }],
  });
  expect(records.appointments[0]?.at).toBeUndefined();
  const stored = await repositoryOver(storageOf(2)).read('all');
  for (const read of [settings, stored.settings])
    expect(read).toMatchObject({
      customFactors: ['Salty meal', 'Long drive'],
      pressureUnit: 'inHg',
      temperatureUnit: 'fahrenheit',
    });
});
