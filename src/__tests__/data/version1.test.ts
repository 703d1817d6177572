import { readBackup } from '@/data/backup/readBackup';
import { readableParts } from '@/data/repository';
import { countRecords, mergeRecords, type Records } from '@/domain/records';
import { fixture, inOrder } from '../support/backups';
import { MemoryStorage, repositoryOver } from '../support/memoryStorage';

const SETTINGS = { mode: 'headache', placeName: 'Berlin', reminderTime: '20:30', customTriggers: ['Ferry'] };

function expectTheDiary(records: Records) {
  const { episodes, doses, medications, dailyLogs, warningSigns, lookBacks, appointments } = inOrder(records);
  expect(countRecords(records)).toBe(14);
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
  expect(episodes[1]?.severity).toBeUndefined();
  expect(doses).toMatchObject([{ episodeId: 'e2', effect: 'good' }, { medicationId: 'm3' }]);
  expect(medications).toMatchObject([
    { type: 'triptan' },
    { preventiveStart: '2027-01-15' },
    { archived: true },
  ]);
  expect(dailyLogs[0]).toMatchObject({ headachePeriods: { night: 0 }, sleepHours: 5.5, alcohol: false });
  expect(dailyLogs[1]).toEqual({ date: '2027-03-04', headacheLevel: 'none' });
  expect(warningSigns).toMatchObject([{ signs: ['Yawning', 'Stiff neck'] }]);
  expect(lookBacks).toMatchObject([{ counts: { vertigoDays: 1 }, answers: ['better', 'Sleep', ''] }]);
  expect(appointments).toMatchObject([{ place: 'ENT clinic' }]);
}

test('a version 1 backup opens', () => {
  const { records, settings } = readBackup(fixture('backup-v1.json'));
  expectTheDiary(records);
  expect(settings).toMatchObject(SETTINGS);
});

test('what version 1 stored on a phone opens, and holds the same diary', async () => {
  const storage = new MemoryStorage();
  storage.values = new Map(Object.entries(JSON.parse(fixture('storage-v1.json').toString())));
  const { parts, settings, damaged } = await repositoryOver(storage).read('all');
  const records = mergeRecords(Object.values(readableParts(parts)));
  expectTheDiary(records);
  expect(inOrder(records)).toEqual(inOrder(readBackup(fixture('backup-v1.json')).records));
  expect(settings).toMatchObject({
    ...SETTINGS,
    entitlement: 'pro',
    usageOptIn: true,
    emergencyNumber: '999',
  });
  expect(damaged).toBe(false);
});
