import { unzipSync, zipSync } from 'fflate';
import { parse, unparse } from 'papaparse';
import { failureOf } from '@/data/backup/format';
import { readBackup } from '@/data/backup/readBackup';
import { ImportError } from '@/data/import/format';
import { openFile } from '@/data/import/openFile';
import { takeIn } from '@/domain/records/combining';
import { changesBetween } from '@/domain/records/differences';
import { csvArchive } from '@/reports/csv';
import { failureWords } from '@/wording/backup';
import { refusalWords, unreadableWords } from '@/wording/importing';
import { backupFile, fixture } from '../support/backups';
import { foundIn } from '../support/imports';

const { records: DIARY } = readBackup(fixture('backup-v2.json'));
const FILES = unzipSync(csvArchive(DIARY));
const TABLE = 'Date,Notes\n2027-01-01,Café\n';

function refusalOf(content: string | Uint8Array, open: (bytes: Uint8Array) => unknown = openFile) {
  try {
    open(Buffer.from(content));
    return 'Opened';
  } catch (error) {
    return error instanceof ImportError ? refusalWords(error.problem) : failureWords(failureOf(error));
  }
}

const zipOf = (name: string, content: Uint8Array = Buffer.from(TABLE)) => zipSync({ [name]: content });

/** A zip whose list of files gives another size than its one file has. */
function declaring(size: number, zip: Uint8Array) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

const BOMB = zipOf('a.csv', Buffer.alloc(20_000_001, TABLE));

test.each<[string, string | Uint8Array]>([
  ['Excel workbook. In Excel, choose Save As', zipOf('xl/workbook.xml')],
  ['Excel workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['Numbers workbook. In Numbers, choose Export', zipOf('Index/Document.iwa')],
  ['OpenDocument', zipOf('content.xml')],
  ['PDF. In the app that made it, export', '%PDF-1.7\n'],
  ['not UTF-8 text. Open it in a spreadsheet', Buffer.from(TABLE, 'latin1')],
  ['not UTF-8 text', Buffer.from(`\uFEFF${TABLE}`, 'utf16le')],
  ['not UTF-8 text', Buffer.from('Date\n2027-01-01', 'utf16le')],
  ['empty', ' \n'],
  ['JSON, but not a backup', '[{"date":"2027-01-01"}]'],
  ['newer version', backupFile({ schemaVersion: 99 })],
  ['No table with dates', 'Dear diary,\nnothing today'],
  ['line 3 is out of place', `${TABLE}2027-01-02,"oh\n2027-01-03,no`],
  ['over 20 MB', Buffer.alloc(20_000_001, TABLE)],
  ['over 100,000 rows', `Date\n${'2027-01-01\n'.repeat(100_001)}`],
  ['unpacks to over 20 MB', BOMB],
  ['unpacks to over 20 MB', declaring(100, BOMB)],
  ['cut off, damaged or locked', declaring(12, zipOf('a.csv'))],
  ['cut off, damaged or locked', csvArchive(DIARY).subarray(0, 900)],
  ['several tables', zipSync({ 'a.csv': Buffer.from(TABLE), 'b.csv': Buffer.from(TABLE) })],
])('refusal %#: %s', (words, content) => {
  expect(refusalOf(content)).toContain(words);
});

test('a backup keeps its own limit', () => {
  expect(refusalOf(Buffer.concat([backupFile(), Buffer.alloc(20_000_001, ' ')]))).toBe('Opened');
});

test.each([TABLE, Buffer.from(TABLE, 'latin1'), csvArchive(DIARY)])(
  'Restore points table %# to Import',
  (content) => expect(refusalOf(content, readBackup)).toContain('use Import records'),
);

test.each(Object.keys(FILES))(
  '%s alone is recognised, and adds nothing to the diary it came from',
  async (name) => {
    expect(openFile(FILES[name]!).type).toBe('ownCsv');
    const found = await foundIn(FILES[name]!, {});
    expect(found.unreadable).toEqual([]);
    expect(changesBetween(DIARY, takeIn(found, DIARY))).toEqual([]);
  },
);

test('our CSV gives the same after a German spreadsheet has saved it and macOS has zipped it', async () => {
  const saved = Object.entries(FILES).map(([name, bytes]) => {
    const rows = parse<string[]>(Buffer.from(bytes).toString()).data.map((cells) =>
      cells.map((cell) =>
        cell
          .replace(/^20(\d\d)-(\d\d)-(\d\d)$/, '$3.$2.$1')
          .replace(/^(\d+)\.(\d+)$/, '$1,$2')
          .replace(/^(\d{3})(\d{3})$/, '$1.$2')
          .replace(/^0(\d:\d\d:\d\d)$/, '$1'),
      ),
    );
    return [`export/${name}`, Buffer.from(unparse(rows, { delimiter: ';' }))] as const;
  });
  const zip = zipSync({ ...Object.fromEntries(saved), '__MACOSX/export/._doses.csv': Buffer.of(0, 5) });
  expect(await foundIn(zip)).toEqual(await foundIn(csvArchive(DIARY), {}));
});

describe('our CSV with a medicine’s name wiped out', () => {
  const wiped = (name: string) =>
    Buffer.from(Buffer.from(FILES[name]!).toString().replaceAll('Sumatriptan', ' '));
  const namesIn = ({ records }: Awaited<ReturnType<typeof foundIn>>) =>
    records.medications.map(({ name }) => name);

  test('in the list of medicines, names the row and takes the name from the doses', async () => {
    const found = await foundIn(zipSync({ ...FILES, 'medicines.csv': wiped('medicines.csv') }));
    expect(found.unreadable.map(unreadableWords)).toEqual(['medicines.csv, line 2: It has no name.']);
    expect(namesIn(found).sort()).toEqual(DIARY.medications.map(({ name }) => name).sort());
  });

  test('in the doses, takes the name from the list of medicines', async () => {
    const found = await foundIn(zipSync({ ...FILES, 'doses.csv': wiped('doses.csv') }));
    expect(found).toEqual(await foundIn(csvArchive(DIARY)));
  });

  test('in doses that come alone, keeps them as those of an unknown medicine', async () => {
    const found = await foundIn(wiped('doses.csv'));
    expect(found.records.doses).toHaveLength(DIARY.doses.length);
    expect(namesIn(found)[0]).toBe('Unknown medicine');
  });
});
