import type { Role } from '@/data/import/columns';
import type { ImportProblem, Unreadable } from '@/data/import/format';
import type { Source } from '@/data/import/openFile';
import type { LengthUnit, Scale } from '@/domain/import/numberCells';
import type { CellCause } from '@/domain/import/problems';
import type { ImportStep } from '@/stores/import/importing';
import { quoted, ruleWords } from './backup';
import { counted } from './formats';

export const IMPORT_RECORDS = 'Import records';
export const RECORDS_ADDED = 'Records added';
export const IMPORT_UNDONE = 'Import undone';

export const SOURCE_WORDS: Record<Source['type'], string> = {
  backup: 'A backup from this app',
  ownCsv: 'A CSV export from this app',
  migraineBuddy: 'An export from Migraine Buddy',
  table: 'A table with dates',
};

export const STEP_WORDS: Record<ImportStep, string> = {
  reading: 'Reading the file',
  adding: 'Adding the records',
  undoing: 'Taking the records back',
};

export const ROLE_WORDS: Record<Role, string> = {
  date: 'Date',
  start: 'Start time',
  end: 'End',
  length: 'Length',
  kind: 'Kind of attack',
  severity: 'Severity',
  medicine: 'Medicine',
  helpful: 'Medicine that helped',
  partlyHelpful: 'Medicine that partly helped',
  unhelpful: 'Medicine with no effect',
  symptoms: 'Symptoms',
  triggers: 'Triggers',
  sites: 'Pain location',
  notes: 'Notes',
  startOffset: 'Start’s minutes from UTC',
  endOffset: 'End’s minutes from UTC',
  other: 'Add to notes, with its name',
  leftOut: 'Leave out',
};

export const UNIT_WORDS: Record<LengthUnit, string> = {
  seconds: 'Seconds',
  minutes: 'Minutes',
  hours: 'Hours',
  days: 'Days',
};
export const SCALE_WORDS: Record<Scale, string> = { 10: 'Out of 10', 5: 'Out of 5', 3: 'Out of 3' };

const FAILED: Record<ImportStep, string> = {
  reading: 'The file could not be imported.',
  adding: 'The records could not be added. Trying again adds nothing twice.',
  undoing: 'The import could not be undone.',
};

export const importFailureWords = (step: ImportStep, cause?: string): string =>
  cause ? `${FAILED[step]} ${cause}` : FAILED[step];

export const previewBelowWords = (entries: number, unreadable: number): string =>
  unreadable > 0
    ? `Previewed below: ${counted(entries, 'record')} to add, ${counted(unreadable, 'row')} left out`
    : `Previewed below: ${counted(entries, 'record')} to add`;

export function refusalWords(problem: ImportProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'It is empty. Copy or download it again.';
    case 'excel':
      return 'It is an Excel workbook. In Excel, choose Save As, then CSV UTF-8, and import that file.';
    case 'numbers':
      return 'It is a Numbers workbook. In Numbers, choose Export, then CSV, and import that file.';
    case 'openDocument':
      return 'It is an OpenDocument file. Choose Save As, then Text CSV with UTF-8, and import that file.';
    case 'pdf':
      return 'It is a PDF. In the app that made it, export your records as CSV, and import that file.';
    case 'notUtf8':
      return 'It is not UTF-8 text. Open it in a spreadsheet, save it as CSV UTF-8, and import that file.';
    case 'otherJson':
      return 'It is JSON, but not a backup from this app. In the app that made it, export your records as CSV.';
    case 'brokenZip':
      return 'It is a zip that is cut off, damaged or locked. Unpack it, and import the CSV file in it.';
    case 'noTable':
      return 'No table with dates was found in it. It needs a column of dates such as 2027-03-10.';
    case 'severalTables':
      return 'It is a zip of several tables from another app. Unpack it, and import them one at a time.';
    case 'tooLarge':
      return `It is over ${problem.megabytes} MB. Split the table, and import each part.`;
    case 'unpacksTooLarge':
      return `It is a zip that unpacks to over ${problem.megabytes} MB. Unpack it, and import each file.`;
    case 'tooManyRows':
      return `It has over ${problem.rows.toLocaleString('en')} rows. Split it, and import each part.`;
    case 'openQuote':
      return `A quotation mark in the row at line ${problem.line} is out of place. Remove it, or save the file again from a spreadsheet.`;
  }
}

const CAUSES: Record<CellCause, (value: string) => string> = {
  noDate: () => 'It has no date.',
  noName: () => 'It has no name.',
  notDate: (value) => `${value} is not a date such as 2027-03-10.`,
  notTime: (value) => `${value} is not a time such as 14:30.`,
  notZone: (value) => `${value} is not an offset from UTC.`,
  notLength: (value) => `${value} is not a length such as 1 h 30 min.`,
  notNumber: (value) => `${value} is not a number.`,
  thousands: (value) =>
    `${value} could be thousands or a decimal. Write it without the separator, or with fewer decimals.`,
  offScale: (value) => `${value} is off the scale.`,
  unknownWord: (value) => `${value} is not an answer that its column can have.`,
  unknownKind: (value) => `${value} is neither vertigo nor headache.`,
  future: (value) => `${value} gives a time in the future.`,
  endBeforeStart: (value) => `The end, ${value}, is before the start.`,
  extraCells: (value) => `It has more cells than the header, from ${value} on.`,
  otherTable: () => 'It is above the table of attacks.',
  sameRow: () => 'It is the same as an earlier row.',
  repeated: (value) => `An earlier row has ${value} too.`,
};

export function unreadableWords({ file, line, cause }: Unreadable): string {
  const value = quoted(cause.value.trim());
  const why = cause.code === 'invalid' ? ruleWords(value, cause.rule) : CAUSES[cause.code](value);
  return file ? `${file}, line ${line}: ${why}` : `Line ${line}: ${why}`;
}
