import { readBackup } from '@/data/backup/readBackup';
import type { Entry } from '@/domain/history/entries';
import { searchRecords, type EntryFilter } from '@/domain/history/entrySearch';
import { keyOf, type Dose } from '@/domain/records/records';
import { describeDailyLog } from '@/wording/dailyLog';
import { entryTime, entryWords } from '@/wording/entries';
import { searchTexts } from '@/wording/searchTexts';
import { fixture } from '../support/backups';
import { NOW, dose, headache, medicine } from '../support/samples';

const BRITISH = { hour12: false, dateOrder: 'dmy', firstWeekday: 1 } as const;

test.each<[Partial<Dose>, string]>([
  [{}, 'Sumatriptan'],
  [{ amount: 1, strength: '50 mg' }, 'Sumatriptan 50 mg'],
  [{ amount: 0.5, strength: '50 mg' }, '½ × Sumatriptan 50 mg'],
  [{ amount: 1.5 }, '1½ × Sumatriptan'],
  [{ amount: 2, strength: ' ' }, '2 × Sumatriptan'],
  [{ amount: 0.3 }, '0.3 × Sumatriptan'],
])('a dose with %j reads %s, whatever the medicine’s strength is now', (more, title) => {
  const entry: Entry = { type: 'dose', at: NOW, record: dose('Sumatriptan', NOW, more) };
  expect(entryWords(entry, [medicine('Sumatriptan', 'triptan', { strength: '100 mg' })]).title).toBe(title);
});

test('a headache shows its type, and no clock time when that is not known', () => {
  const at = '2027-03-08T00:00:00+01:00';
  const record = headache(at, { headacheType: 'tension', severity: 1, timeUnknown: true });
  const entry: Entry = { type: 'episode', at, record, timeUnknown: true };
  const timeUnder = (date: string) => entryTime(entry, date, '2027-03-10', BRITISH);
  expect(entryWords(entry, []).details).toBe('Tension-type · Mild');
  expect(timeUnder('2027-03-08')).toBe('Time not known');
  expect(timeUnder('2027-03-09')).toBe('Mon 8 Mar, time not known');
});

test('a daily log shows its own factors and its note, and bad news reads as bad news', () => {
  const factors = { 'Salty meal': true, 'Long drive': false, Cleared: undefined };
  expect(
    describeDailyLog({
      date: '2027-03-10',
      activity: 4,
      earRight: { hearing: 3 },
      factors,
      note: 'Dark room',
    }),
  ).toEqual([
    'Could do: nothing at all',
    'Right ear: hearing loss strong',
    'Salty meal: yes',
    'Long drive: no',
    'Dark room',
  ]);
});

test.each<[string, EntryFilter, string[]]>([
  ['migraine', 'all', ['e2', 'd1']],
  ['sumatriptan 50 mg', 'all', ['e2', 'd1']],
  ['100 mg', 'all', []],
  ['salty', 'all', ['2027-03-02']],
  ['DARK room', 'all', ['2027-03-02']],
  ['yawning train', 'all', ['w1']],
  ['hearing loss', 'all', ['2027-03-02']],
  ['ringing', 'vertigo', ['e1']],
  ['hearing loss', 'dailyLog', ['2027-03-02']],
])('a search for “%s” in %s finds the rows that show it', (query, filter, keys) => {
  const { records } = readBackup(fixture('backup-v2.json'));
  const { episodes, doses, warningSigns, dailyLogs } = searchRecords(
    records,
    { filter, query },
    searchTexts(records.medications, BRITISH),
  );
  expect([...episodes, ...doses, ...warningSigns, ...dailyLogs].map(keyOf)).toEqual(keys);
});
