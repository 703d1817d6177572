import { unzipSync } from 'fflate';
import { parse } from 'papaparse';
import { readBackup } from '@/data/backup/readBackup';
import { noRecords, type Records } from '@/domain/records/records';
import { csvArchive } from '@/reports/csv';
import { fixture } from '../support/backups';
import { NOW, spell } from '../support/samples';

const { records: DIARY } = readBackup(fixture('backup-v1.json'));

const textsOf = (records: Records) =>
  Object.fromEntries(
    Object.entries(unzipSync(csvArchive(records))).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString(),
    ]),
  );
const rowsOf = (name: string, records = DIARY) =>
  parse<Record<string, string>>(textsOf(records)[name] ?? '', { header: true }).data;

test('each kind of record has a file with a byte-order mark, distinct headers and a row for each record', () => {
  const counts = Object.entries(textsOf(DIARY)).map(([name, text]) => {
    const [header = [], ...rows] = parse<string[]>(text).data;
    expect(text[0]).toBe('\uFEFF');
    expect(new Set(header).size).toBe(header.length);
    for (const row of rows) expect(row).toHaveLength(header.length);
    return `${name} ${rows.length}`;
  });
  expect(counts).toEqual([
    'episodes.csv 4',
    'doses.csv 2',
    'medicines.csv 3',
    'daily-logs.csv 2',
    'warning-signs.csv 1',
    'look-backs.csv 1',
    'appointments.csv 1',
  ]);
});

test('values are words, times are as recorded, and what is unanswered is blank', () => {
  expect(rowsOf('episodes.csv').slice(0, 3)).toMatchObject([
    {
      'Start date': '2027-02-10',
      'Start time': '08:00:00',
      'Start time zone': 'UTC+13:00',
      'Duration (seconds)': '65',
      Severity: 'Moderate',
      Symptoms: 'Spinning; Nausea',
      'Left ear hearing loss': 'None',
      'Right ear hearing loss': '',
    },
    { Kind: 'Headache', Severity: '' },
    { 'Start time zone': 'UTC+00:00', 'End date': '', 'End unknown': 'Yes', 'Duration (seconds)': '' },
  ]);
  expect(rowsOf('daily-logs.csv')).toMatchObject([
    {
      Activity: 'Nothing at all',
      Headache: 'Lying down',
      'Morning headache': 'Severe',
      Alcohol: 'No',
      Stress: 'None',
    },
    { Activity: '', Headache: 'None', Alcohol: '', 'Sleep (hours)': '' },
  ]);
  expect(rowsOf('doses.csv')).toMatchObject([
    { Medicine: 'Sumatriptan', Type: 'Triptan', Effect: 'Good' },
    { Medicine: 'Ibuprofen', Type: 'Simple painkiller', Effect: '' },
  ]);
  expect(rowsOf('look-backs.csv')).toMatchObject([{ 'Headache days': '0', 'Days in bed': '' }]);
});

test.each(['=', '+', '-', '@', '\t', '\r'])('a note that starts with %j is one text cell', (start) => {
  const notes = `${start}1+1, "quoted"\n日本語 <b>`;
  const rows = rowsOf('episodes.csv', {
    ...noRecords(),
    episodes: [spell(NOW, { notes, triggers: [notes] })],
  });
  expect(rows).toMatchObject([{ Notes: `'${notes}`, Triggers: `'${notes}` }]);
});

test('rows are in order of time', () => {
  const rows = rowsOf('episodes.csv', { ...DIARY, episodes: [...DIARY.episodes].reverse() });
  expect(rows.map(({ Id }) => Id)).toEqual(['e1', 'e2', 'e3', 'e4']);
});

describe('the fields that version 2 adds', () => {
  const { records } = readBackup(fixture('backup-v2.json'));

  test.each([
    ['episodes.csv', ['Notes', 'Headache type', 'Time unknown', 'Id']],
    ['doses.csv', ['Episode id', 'Amount', 'Strength', 'Id', 'Medicine id']],
    ['medicines.csv', ['Deleted', 'Strength', 'Preventive until', 'Id']],
    ['daily-logs.csv', ['Menstruation', 'Note', 'Factor: Long drive', 'Factor: Salty meal']],
  ])('come after the older columns of %s', (name, last) => {
    expect(Object.keys(rowsOf(name, records)[0] ?? {}).slice(-last.length)).toEqual(last);
  });

  test('have their values, and a time that is not known is blank', () => {
    expect(rowsOf('episodes.csv', records).slice(1, 3)).toMatchObject([
      { 'Headache type': 'Migraine', 'Time unknown': '', 'Start time': '22:00:00' },
      { 'Start date': '2027-03-05', 'Start time': '', 'Start time zone': '', 'Time unknown': 'Yes' },
    ]);
    const episodes = [spell('2027-03-09T00:00:00Z', { endedAt: '2027-03-09T04:00:00Z', timeUnknown: true })];
    expect(rowsOf('episodes.csv', { ...records, episodes })).toMatchObject([
      { 'End time': '', 'Duration (seconds)': '14400' },
    ]);
    expect(rowsOf('doses.csv', records)).toMatchObject([
      { Amount: '0.5', Strength: '50 mg' },
      { Amount: '', Strength: '' },
    ]);
    expect(rowsOf('medicines.csv', records)).toMatchObject([
      { Strength: '100 mg' },
      { 'Preventive until': '2027-03-08' },
      {},
    ]);
    expect(rowsOf('daily-logs.csv', records)).toMatchObject([
      { Note: 'Dark room all day', 'Factor: Salty meal': 'Yes', 'Factor: Long drive': 'No' },
      { Note: '', 'Factor: Salty meal': '' },
    ]);
  });

  test('a factor may share its name with a column or with a method of every object', () => {
    const dailyLogs: Records['dailyLogs'] = [
      { date: '2027-03-01', alcohol: false, factors: { Alcohol: true, valueOf: true as boolean } },
      { date: '2027-03-02', factors: {} },
    ];
    expect(rowsOf('daily-logs.csv', { ...records, dailyLogs })).toMatchObject([
      { Alcohol: 'No', 'Factor: Alcohol': 'Yes', 'Factor: valueOf': 'Yes' },
      { 'Factor: valueOf': '' },
    ]);
  });
});
