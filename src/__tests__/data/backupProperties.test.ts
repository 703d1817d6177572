import fc from 'fast-check';
import { BackupError, failureOf } from '@/data/backup/format';
import { repository } from '@/data/diary/deviceRepository';
import { countRecords, type Records } from '@/domain/records/records';
import { csvArchive } from '@/reports/csv';
import { shareFile } from '@/services/device/files';
import { saveBackup } from '@/stores/backup/exporting';
import { openBackup, restore } from '@/stores/backup/replacing';
import { failureWords } from '@/wording/backup';
import { anyDiary } from '../support/anyDiary';
import { fixture, inOrder } from '../support/backups';
import { recordsIn, type MemoryStorage } from '../support/memoryStorage';

jest.mock('@/data/diary/deviceRepository', () => {
  const { MemoryStorage, repositoryOver } = require('../support/memoryStorage');
  const storage = new MemoryStorage();
  return { storage, repository: repositoryOver(storage) };
});
jest.mock('@/services/device/files', () => ({ shareFile: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
  getLocales: () => [{}],
}));
jest.mock('@/services/device/foreground', () => ({}));
jest.mock('@/stores/access/entitlement', () => ({}));
jest.mock('@/stores/usage', () => ({ countFeature() {} }));

const { storage } = jest.requireMock<{ storage: MemoryStorage }>('@/data/diary/deviceRepository');
const FILE = fixture('backup-v1.json');

async function restoreFrom(bytes: Uint8Array): Promise<Records> {
  const backup = await openBackup({ size: bytes.length, bytes: async () => bytes, release() {} });
  await restore(backup, () => undefined);
  return backup.records;
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2028, 5) }));
afterEach(() => (storage.log = []));

test('backup then restore gives identical records', async () => {
  await fc.assert(
    fc.asyncProperty(anyDiary, async (records) => {
      await repository.replace(records, (settings) => settings);
      await saveBackup();
      await restoreFrom(FILE);
      await restoreFrom(jest.mocked(shareFile).mock.lastCall?.[0].content as Uint8Array);
      expect(inOrder(await recordsIn(storage))).toEqual(inOrder(records));
    }),
    { seed: 11, numRuns: 200 },
  );
});

const place = fc.noBias(fc.nat(FILE.length - 1));
const spliced = fc
  .tuple(place, fc.nat(40), fc.uint8Array({ maxLength: 3 }))
  .map(([at, cut, added]) => Buffer.concat([FILE.subarray(0, at), added, FILE.subarray(at + cut)]));
const cutOff = place.map((length) => FILE.subarray(0, length));

const VALUES: unknown[] = [];
JSON.parse(FILE.toString(), (_, value) => (VALUES.push(value), value));
const AWKWARD = [undefined, null, '', -1, 1e308, '2027-02-30', '1900-01-01T00:00Z', '2999-12-31T23:59-14:00'];
/** Still JSON, with one value left out, or swapped for another of the file's or for anything at all. */
const edited = fc
  .tuple(
    fc.noBias(fc.nat(VALUES.length - 1)),
    fc.oneof(fc.constantFrom(...AWKWARD), fc.constantFrom(...VALUES), fc.jsonValue({ maxDepth: 2 })),
  )
  .map(([target, other]) => {
    let index = 0;
    const json = JSON.parse(FILE.toString(), (_, value) => (index++ === target ? other : value));
    return Buffer.from(JSON.stringify(json) ?? '');
  });

test('a mutated backup is refused with a cause and changes nothing, or is valid and restores whole', async () => {
  const outcomes = { refused: 0, restored: 0 };
  for (const bytes of fc.sample(fc.oneof(spliced, cutOff, edited, edited), { seed: 5, numRuns: 4000 })) {
    storage.log = [];
    const outcome: unknown = await restoreFrom(bytes).catch((error: unknown) => error);
    if (outcome instanceof BackupError) {
      outcomes.refused++;
      expect(failureWords(outcome.problem)).toMatch(/^[A-Z][^]{15,250}\.$/);
      expect(storage.log).toEqual([]);
    } else {
      outcomes.restored++;
      expect(outcome).toHaveProperty('episodes');
      const records = await recordsIn(storage);
      expect(countRecords(records)).toBe(countRecords(outcome as Records));
      expect(csvArchive(records).length).toBeGreaterThan(0);
      await expect(saveBackup()).resolves.toEqual([]);
    }
  }
  expect(outcomes.refused).toBeGreaterThan(2000);
  expect(outcomes.restored).toBeGreaterThan(300);
});

test('a file over 100 MB is refused unread', async () => {
  const file = { size: 100_000_001, bytes: jest.fn(), release: jest.fn() };
  expect(failureWords(failureOf(await openBackup(file).catch((error: unknown) => error)))).toContain(
    'over 100 MB',
  );
  expect(file.bytes).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalled();
});
