import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { unparse } from 'papaparse';
import { BackupError } from '@/data/backup/format';
import { readBackup } from '@/data/backup/readBackup';
import { writeBackup } from '@/data/backup/writeBackup';
import { ImportError } from '@/data/import/format';
import { previewOf } from '@/domain/import/preview';
import { takeIn, type Incoming } from '@/domain/records/combining';
import { withoutChanges } from '@/domain/records/differences';
import { sameText } from '@/domain/records/matching';
import { COLLECTIONS, keyOf, mapCollections, noRecords, type Records } from '@/domain/records/records';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { csvArchive } from '@/reports/csv';
import { tableOf } from '@/reports/csvTables';
import { unreadableWords } from '@/wording/importing';
import { anyDiary } from '../support/anyDiary';
import { fixture, inOrder } from '../support/backups';
import { generateDiary } from '../support/generateDiary';
import { foundIn } from '../support/imports';
import { MemoryStorage, recordsIn, repositoryOver } from '../support/memoryStorage';
import { NOW } from '../support/samples';
import { BUDDY_ATTACK, DOUBTFUL_TABLE, TABLE, buddyTable } from '../support/tables';

const seeded = (numRuns: number) => ({
  seed: Number(process.env.IMPORT_SEED ?? 2027),
  endOnFailure: true,
  numRuns: numRuns * Number(process.env.IMPORT_TIMES ?? 1),
});

/** Few keys and names, so that two diaries share many. A dose's episode is often in the other one only. */
function crowded(diary: Records, shift: number): Records {
  const nth = (index: number) => (index + shift) % 9;
  const keyed = mapCollections((name) =>
    diary[name].map((record, index) =>
      'id' in record
        ? { ...record, id: `${name} ${nth(index)}` }
        : { ...record, date: `2027-01-1${nth(index)}` },
    ),
  );
  return {
    ...keyed,
    episodes: keyed.episodes.map((episode) => {
      const date = episode.startedAt.slice(0, 10);
      const times = { startedAt: `${date}T00:00:00Z`, endedAt: episode.endedAt && `${date}T04:00:00Z` };
      return episode.timeUnknown ? { ...episode, ...times } : episode;
    }),
    medications: keyed.medications.map((medicine, index) => ({
      ...medicine,
      name: ['Élan', 'elan', 'Aspirin', 'Other'][(index + shift * shift) % 4]!,
    })),
    doses: keyed.doses.map((dose, index) => ({
      ...dose,
      medicationId: keyed.medications[index % keyed.medications.length]!.id,
      episodeId: dose.episodeId && `episodes ${nth(index + 3)}`,
    })),
  };
}

const diary = fc.tuple(anyDiary, fc.nat(8)).map(([records, shift]) => crowded(records, shift));
const incoming = fc.record<Incoming>({ records: diary, fromAnotherApp: fc.boolean() });

test('a merge never loses or doubles a record, and every dose keeps its medicine', () => {
  fc.assert(
    fc.property(diary, diary, (file, device) => {
      const merged = takeIn({ records: file }, device);
      for (const name of COLLECTIONS.filter((other) => other !== 'medications')) {
        const keys = new Set([...file[name], ...device[name]].map(keyOf));
        expect(merged[name].map(keyOf).sort()).toEqual([...keys].sort());
      }
      const ids = merged.medications.map(keyOf);
      expect(ids).toEqual([...new Set(ids)]);
      expect(ids).toEqual(expect.arrayContaining(device.medications.map(keyOf)));
      expect(ids).toEqual(expect.arrayContaining(merged.doses.map(({ medicationId }) => medicationId)));
      for (const { id, name } of file.medications)
        expect(merged.medications.some((other) => other.id === id || sameText(other.name, name))).toBe(true);
      for (const log of [...file.dailyLogs, ...device.dailyLogs]) {
        const joined = merged.dailyLogs.find(({ date }) => date === log.date);
        if (log.stress !== undefined) expect(joined?.stress).toBeDefined();
        if (log.earLeft?.ringing !== undefined) expect(joined?.earLeft?.ringing).toBeDefined();
      }
    }),
    seeded(200),
  );
});

test('importing twice equals importing once', () => {
  fc.assert(
    fc.property(incoming, diary, (file, device) => {
      const once = takeIn(file, device);
      expect(inOrder(takeIn(file, once))).toEqual(inOrder(once));
    }),
    seeded(300),
  );
});

test('storage gets what the preview showed, and Undo restores the diary exactly', async () => {
  await fc.assert(
    fc.asyncProperty(incoming, diary, async (file, records) => {
      const storage = new MemoryStorage();
      const repository = repositoryOver(storage);
      await repository.replace(records, (settings) => settings);
      const before = await recordsIn(storage);
      const { added } = previewOf(file, before);
      const done = await repository.amend({ records: (stored) => takeIn(file, stored) });
      const after = await recordsIn(storage);
      for (const name of COLLECTIONS)
        expect(after[name]).toHaveLength(before[name].length + added[name].length);
      await repository.amend({ records: (stored) => withoutChanges(stored, done) });
      expect(inOrder(await recordsIn(storage))).toEqual(inOrder(before));
    }),
    seeded(100),
  );
});

describe('CSV export then import', () => {
  // Half of a surrogate pair is no text that UTF-8 can hold.
  const writable = diary.map((records): Records =>
    JSON.parse(JSON.stringify(records).replaceAll('\\ud800', '?')),
  );

  test('gives back every exported value, in any time zone', async () => {
    await fc.assert(
      fc.asyncProperty(writable, fc.constantFrom('Europe/Berlin', 'Asia/Tokyo'), async (records, zone) => {
        const found = await foundIn(csvArchive(records), {}, zone);
        expect(found.unreadable).toEqual([]);
        const back = inOrder(takeIn(found, noRecords()));
        for (const name of COLLECTIONS) {
          const rows = (of: Records) =>
            tableOf(name, of)
              .map((cells) => JSON.stringify(cells.map((cell) => cell ?? '')))
              .sort();
          expect(rows(back)).toEqual(rows(records));
        }
      }),
      seeded(100),
    );
  });

  test('gives back a year of records, but for when they were written', async () => {
    const unstamped = (records: Records) =>
      inOrder(mapCollections((name) => records[name].map((it) => ({ ...it, createdAt: '', updatedAt: '' }))));
    const records = generateDiary({ today: '2027-03-10', days: 365 });
    expect(unstamped((await foundIn(csvArchive(records), {})).records)).toEqual(unstamped(records));
  });
});

test('a mutated table is refused with a cause, or gives records that a backup can hold', async () => {
  const { records } = readBackup(fixture('backup-v2.json'));
  const own = Object.values(unzipSync(csvArchive(records))).map((bytes) => Buffer.from(bytes).toString());
  const others = [unparse(TABLE), DOUBTFUL_TABLE, buddyTable([BUDDY_ATTACK, { Started: '02/02/27 7:00' }])];
  const piece = fc.oneof(
    fc.constantFrom('', ',', ';', '"', '\n', '\r', '\t', '\0', '-', '.', ':', '/', '0', '9', '99999999999'),
    fc.constantFrom('1e999', 'NaN', '__proto__', '+14:99', '0000-00-00', '9999-12-31', '0001-01-01', ' pm'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const splices = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(10), piece), { minLength: 1, maxLength: 5 });
  const tally = { refused: 0, partly: 0, whole: 0 };
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...own, ...others, ...others), splices, async (table, changes) => {
      const text = changes.reduce((before, [place, removed, put]) => {
        const at = place % (before.length + 1);
        return before.slice(0, at) + put + before.slice(at + removed);
      }, table);
      const found = await foundIn(text).catch((error: unknown) => {
        if (!(error instanceof ImportError || error instanceof BackupError)) throw error;
      });
      tally[found ? (found.unreadable.length > 0 ? 'partly' : 'whole') : 'refused']++;
      if (!found) return;
      for (const row of found.unreadable) expect(unreadableWords(row)).toMatch(/^Line \d+: \S/);
      const merged = takeIn(found, noRecords());
      const backup = { records: merged, incomplete: [], exportedAt: NOW, settings: DEFAULT_SETTINGS };
      expect(readBackup(Buffer.from(writeBackup(backup, '?'))).records).toEqual(merged);
    }),
    seeded(2500),
  );
  for (const count of Object.values(tally)) expect(count).toBeGreaterThan(100);
});
