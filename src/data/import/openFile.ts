import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { BackupError, type ReadBackup } from '@/data/backup/format';
import { isZip, readBackup, textOf } from '@/data/backup/readBackup';
import { dateIn, whenReader, type WhenReader } from '@/domain/import/dateCells';
import { hasMigraineBuddyLayout, isMigraineBuddy, proposeRoles, type Role } from './columns';
import { ImportError, checkBytes, checkRows } from './format';
import { ownTable, type OwnTable } from './ownTables';
import { readTable, type Table } from './table';

export interface OtherDiary {
  /** Migraine Buddy's columns are known, and those of any other table only proposed. */
  type: 'migraineBuddy' | 'table';
  table: Table;
  when: WhenReader;
  /** Some of each column's values. */
  samples: string[][];
  roles: Role[];
  /** True for Migraine Buddy in any language. */
  buddyLayout: boolean;
}

export type Source =
  | { type: 'backup'; backup: ReadBackup }
  | { type: 'ownCsv'; tables: OwnTable[]; when: WhenReader; ignored: string[] }
  | OtherDiary;

type Code = 'pdf' | 'excel' | 'numbers' | 'openDocument';

const SAMPLES = 20;
const SIGNATURES: [Code, RegExp][] = [
  ['pdf', /^%PDF-/],
  ['excel', /^\xD0\xCF\x11\xE0/],
];
const WORKBOOK_FILES: [Code, RegExp][] = [
  ['excel', /^xl\//],
  ['numbers', /\.iwa$|(^|\/)Index\.zip$/],
  ['openDocument', /^content\.xml$/],
];
/** What macOS adds to a zip, and folders. */
const NO_CONTENT = /^__MACOSX\/|(^|\/)\.|\/$/;

const startOf = (bytes: Uint8Array): string => strFromU8(bytes.subarray(0, 200), true);
const isJson = (bytes: Uint8Array): boolean => /^(\xEF\xBB\xBF)?\s*(\{|\[\s*\{)/.test(startOf(bytes));

function refuseAny(kinds: [Code, RegExp][], text: string): void {
  const code = kinds.find(([, pattern]) => pattern.test(text))?.[0];
  if (code) throw new ImportError({ code });
}

/** A backup's own messages tell the user to come here. */
function inImportsWords<T>(read: () => T): T {
  try {
    return read();
  } catch (cause) {
    const code = cause instanceof BackupError && cause.problem.code;
    if (code !== 'notUtf8' && code !== 'foreign') throw cause;
    throw new ImportError({ code: code === 'foreign' ? 'otherJson' : code }, { cause });
  }
}

function unpacked(bytes: Uint8Array): Unzipped {
  let size = 0;
  try {
    // No file is unpacked past the size that it declares.
    return unzipSync(bytes, {
      filter({ name, originalSize }) {
        refuseAny(WORKBOOK_FILES, name);
        checkBytes((size += originalSize), 'unpacksTooLarge');
        return !NO_CONTENT.test(name);
      },
    });
  } catch (cause) {
    throw cause instanceof ImportError ? cause : new ImportError({ code: 'brokenZip' }, { cause });
  }
}

function tableIn(bytes: Uint8Array, when: WhenReader, file?: string): Table {
  refuseAny(SIGNATURES, startOf(bytes));
  const text = inImportsWords(() => textOf(bytes));
  if (!/\S/.test(text)) throw new ImportError({ code: 'empty' });
  if (startOf(bytes).slice(0, 8).includes('\0')) throw new ImportError({ code: 'notUtf8' });
  return readTable(text, when, file);
}

function otherDiary(table: Table, when: WhenReader): OtherDiary {
  const { headers, rows } = table;
  const samples = headers.map((): string[] => []);
  for (const { cells } of rows)
    samples.forEach((values, column) => {
      const cell = values.length < SAMPLES && cells[column]?.trim();
      if (cell) values.push(cell);
    });
  const roles = proposeRoles(headers, samples, when);
  if (!roles.includes('date') && !samples.flat().some((cell) => dateIn(when(cell))))
    throw new ImportError({ code: 'noTable' });
  const known = isMigraineBuddy(headers);
  return {
    type: known ? 'migraineBuddy' : 'table',
    table,
    when,
    samples,
    roles,
    buddyLayout: known || hasMigraineBuddyLayout(headers),
  };
}

/** Judges a file by its content. What is wrong with it is thrown as an `ImportError` or a `BackupError`. */
export function openFile(bytes: Uint8Array): Source {
  if (!isJson(bytes)) checkBytes(bytes.length);
  const files: [string | undefined, Uint8Array][] = isZip(bytes)
    ? Object.entries(unpacked(bytes))
    : [[undefined, bytes]];
  const only = files.length === 1 ? files[0]?.[1] : undefined;
  if (only && isJson(only)) return { type: 'backup', backup: inImportsWords(() => readBackup(only)) };

  const when = whenReader();
  const isTable = (name = ''): boolean => Boolean(only) || /\.(csv|tsv)$/i.test(name);
  const tables = files.flatMap(([name, content]) => (isTable(name) ? tableIn(content, when, name) : []));
  checkRows(tables.reduce((sum, { rows }) => sum + rows.length, 0));
  const own = tables.flatMap((table) => ownTable(table) ?? []);
  if (own.length > 0) {
    const unread = files.flatMap(([name]) => (name && !own.some(({ file }) => file === name) ? name : []));
    return {
      type: 'ownCsv',
      tables: own,
      when,
      ignored: [...unread, ...own.flatMap(({ unknown }) => unknown)],
    };
  }
  if (!tables[0] || tables.length > 1)
    throw new ImportError({ code: tables[0] ? 'severalTables' : 'noTable' });
  return otherDiary(tables[0], when);
}
