import { restoredSettings } from '@/data/backup/carriedSettings';
import { DiaryTooLargeError, failureOf } from '@/data/backup/format';
import { readBackup } from '@/data/backup/readBackup';
import { encodeBackup, writeBackup } from '@/data/backup/writeBackup';
import { isRunning } from '@/domain/logging/episodes';
import { noRecords, type Records } from '@/domain/records/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';
import { failureWords } from '@/wording/backup';
import { UNKNOWN_MEDICINE } from '@/wording/medicines';
import { backupFile, fixture } from '../support/backups';
import { NOW, dose, headache, medicine, spell } from '../support/samples';

const FILE = fixture('backup-v1.json');
const TEXT = FILE.toString();

const DEVICE: Settings = {
  ...DEFAULT_SETTINGS,
  mode: 'headache',
  firstLaunchAt: NOW,
  locationLat: 48.1,
  locationLon: 11.6,
  placeName: 'Munich',
  alertsOn: false,
  reminderTime: '21:00',
  customSigns: ['Thirst'],
  emergencyNumber: '144',
  emergencyCountry: 'AT',
};
const restoredWith = (settings: unknown, device = DEVICE) =>
  restoredSettings(device, readBackup(backupFile({ settings })).settings);
const written = (records: Partial<Records>, settings = DEVICE) =>
  Buffer.from(
    writeBackup(
      { records: { ...noRecords(), ...records }, settings, exportedAt: NOW, incomplete: [] },
      UNKNOWN_MEDICINE,
    ),
  );

function refusalOf(attempt: () => unknown): string {
  try {
    attempt();
    return 'Not refused';
  } catch (error) {
    return failureWords(failureOf(error));
  }
}

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['a space between date and time', TEXT.replace(/(\d)T(\d)/g, '$1 $2')],
  ['blank lines around it', `\n\n${TEXT}\n\n`],
])('a file with %s restores the same', (_, text) => {
  expect(readBackup(Buffer.from(text))).toEqual(readBackup(FILE));
});

test.each([
  [Buffer.from(' \n'), 'The file is empty.'],
  [FILE.subarray(0, 900), 'The file is cut off or damaged'],
  [Buffer.from(`// My diary\n${TEXT}`), 'not valid JSON'],
  [FILE.subarray(0, FILE.indexOf('日') + 1), 'it is cut off'],
  [Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'save it again as UTF-8'],
  [Buffer.from(TEXT, 'latin1'), 'save it again as UTF-8'],
  [Buffer.from('date,level\n'), 'not a backup from this app'],
  [Buffer.from('null'), 'not a backup from this app'],
  [backupFile({ format: 'another-app' }), 'not a backup from this app'],
  [backupFile({ schemaVersion: 3, episodes: 'new' }), 'newer version of the app (format 3)'],
  [backupFile({ schemaVersion: undefined }), '“schemaVersion” is missing'],
  [backupFile({ schemaVersion: 0 }), '“schemaVersion” must be a whole number from 1 up'],
  [backupFile({ doses: {} }), '“doses” must be a list'],
  [backupFile({ doses: [7] }), 'Dose 1 has the wrong form'],
  [backupFile({ episodes: [spell(NOW), spell(NOW)] }), 'Episode 2 repeats the id'],
  [
    backupFile({ dailyLogs: [{ date: '2027-03-01' }, { date: '2027-03-01' }] }),
    'repeats the date “2027-03-01”',
  ],
  [backupFile({ doses: [dose('gone', NOW)] }), 'Dose 1 is of an unknown medicine, “gone”'],
  [
    backupFile({ episodes: [spell('2027-03-10T08:00:00')] }),
    'Episode 1: “startedAt” must be a time with its',
  ],
  [
    backupFile({ episodes: [spell(NOW, { endedAt: '2027-03-09T08:00:00Z' })] }),
    '“endedAt” is before the start',
  ],
  [backupFile({ episodes: [spell(NOW, { notes: 'x'.repeat(10_001) })] }), 'longer than 10000 characters'],
  [
    backupFile({ doses: [dose('a', NOW, { amount: 0 })] }),
    'Dose 1: “amount” must be a number from 0.01 to 10000.',
  ],
  [
    backupFile({ dailyLogs: [{ date: '2027-03-01', factors: { Salt: 1 } }] }),
    '“factors.Salt” must be true or false.',
  ],
  [backupFile({ settings: { mode: 'tinnitus' } }), '“settings.mode” must be one of vertigo, headache'],
])('refusal %# names the cause', (bytes, cause) => {
  expect(refusalOf(() => readBackup(bytes))).toContain(cause);
});

test('of several running spells only the latest runs on', () => {
  const starts = ['2027-03-08T10:00:00Z', '2027-03-10T10:00:00Z', '2027-03-10T20:00:00+13:00'];
  const { episodes } = readBackup(backupFile({ episodes: starts.map((at) => spell(at)) })).records;
  expect(episodes.map(isRunning)).toEqual([false, true, false]);
});

test.each([{}, null, undefined, { mode: null, alertsOn: null, placeName: 'Nowhere' }])(
  'settings of %j leave the device’s as they are',
  (settings) => expect(restoredWith(settings)).toEqual(DEVICE),
);

test('a purchase, the usage choice and the emergency number neither enter a file nor come from one', () => {
  const own = {
    entitlement: 'pro',
    proUntil: NOW,
    usageOptIn: true,
    emergencyNumber: '1',
    emergencyCountry: 'US',
  };
  expect(restoredWith({ ...own, installId: 'x' })).toEqual(DEVICE);
  const { settings } = JSON.parse(written({}, { ...DEVICE, ...own } as Settings).toString());
  expect(Object.keys(own).filter((name) => name in settings)).toEqual([]);
});

test('the earlier first launch is kept, and a file never skips first launch', () => {
  const [earlier, later] = ['2027-03-10T20:00:00+13:00', '2027-03-10T10:00:00-08:00'];
  expect(restoredWith({ firstLaunchAt: earlier }).firstLaunchAt).toBe(earlier);
  expect(restoredWith({ firstLaunchAt: later }).firstLaunchAt).toBe(NOW);
  expect(restoredWith({ firstLaunchAt: earlier }, DEFAULT_SETTINGS).firstLaunchAt).toBeUndefined();
});

test('a place is rounded, and does not take the name of the one before', () => {
  expect(restoredWith({ locationLat: 52.5163, locationLon: 13.3777 })).toEqual({
    ...DEVICE,
    locationLat: 52.5,
    locationLon: 13.4,
    placeName: undefined,
  });
});

test('a file holds the derived duration and date', () => {
  const file = written({
    episodes: [spell('2027-03-10T14:30:55+01:00', { endedAt: NOW })],
    medications: [medicine('Aspirin', 'simpleAnalgesic')],
    doses: [dose('Aspirin', '2027-03-10T00:30:00+13:00')],
  });
  expect(JSON.parse(file.toString())).toMatchObject({
    format: 'vertigo-headache-diary',
    schemaVersion: 2,
    exportedAt: NOW,
    episodes: [{ durationSec: 65 }],
    doses: [{ date: '2027-03-10' }],
    lookBacks: [],
  });
});

test('a diary with a missing medicine or a record stored twice still gives a file that restores', () => {
  const doses = [dose('gone', NOW), dose('gone', '2027-03-09T10:00:00Z')];
  const { records } = readBackup(written({ doses, episodes: [spell(NOW), spell(NOW)] }));
  expect(records).toEqual({
    ...noRecords(),
    doses,
    episodes: [spell(NOW)],
    medications: [medicine('Unknown medicine', 'other', { id: 'gone', archived: true })],
  });
});

test('no file is given that would not restore', () => {
  expect(refusalOf(() => written({ episodes: [spell('yesterday')] }))).toContain(
    '“startedAt” must be a time',
  );
});

test('the lists and fields that a restore ignores are named once each, and derived ones are not', () => {
  const file = backupFile({
    meals: [{ food: 'Cheese' }],
    episodes: [
      { ...spell(NOW), mood: 2, durationSec: 9, aura: null, earLeft: { pain: 1 } },
      { ...headache(NOW), mood: 1 },
    ],
    settings: { mode: 'headache', emergencyNumber: '999' },
  });
  expect(readBackup(file).ignored.sort()).toEqual([
    'episodes.earLeft.pain',
    'episodes.mood',
    'meals',
    'settings.emergencyNumber',
  ]);
  expect(readBackup(FILE).ignored).toEqual([]);
});

describe('what restores can be backed up again', () => {
  test('with counts nested 11,000 deep', () => {
    const deep = `"counts": { "deep": ${'{"a":'.repeat(11_000)}1${'}'.repeat(11_000)},`;
    const { records, ignored } = readBackup(Buffer.from(TEXT.replace('"counts": {', deep)));
    expect(ignored).toEqual(['lookBacks.counts.deep']);
    expect(readBackup(written(records)).records).toEqual(readBackup(FILE).records);
  });

  const withLongNotes = (length: number) =>
    Array.from({ length }, (_, id) => ({
      id: `${id}`,
      kind: 'headache',
      startedAt: NOW,
      notes: 'x'.repeat(9_000),
    }));

  test('with a file of over 99 MB', () => {
    const file = backupFile({ episodes: withLongNotes(10_990) });
    expect(file.length).toBeGreaterThan(99_500_000);
    const again = written(readBackup(file).records);
    expect(again.length).toBeLessThanOrEqual(100_000_000);
    expect(readBackup(again).records.episodes).toHaveLength(10_990);
  });

  test('since a diary that no file could hold is refused', () => {
    const episodes = withLongNotes(11_100).map(({ id, notes }) => headache(NOW, { id, notes }));
    const backup = { records: { ...noRecords(), episodes }, settings: {}, incomplete: [] };
    expect(() => encodeBackup(backup)).toThrow(DiaryTooLargeError);
  });
});
