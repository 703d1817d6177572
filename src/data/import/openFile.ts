import { BackupError, type ReadBackup } from '@/data/backup/format';
import { isZip, readBackup, textOf } from '@/data/backup/readBackup';
import { dateIn, whenReader, type WhenReader } from '@/domain/import/dateCells';
import { hasMigraineBuddyLayout, isMigraineBuddy, proposeRoles, type Role } from './columns';
import { refuseDocument, startOf, unpacked } from './containers';
import { ImportError, checkBytes, checkRows } from './format';
import { ownColumns, ownTable, type OwnTable } from './ownTables';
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

const SAMPLES = 20;

const isJson = (bytes: Uint8Array): boolean => /^(\xEF\xBB\xBF)?\s*(\{|\[\s*\{)/.test(startOf(bytes));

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

function tableIn(bytes: Uint8Array, when: WhenReader, file?: string): Table {
  refuseDocument(bytes);
  const text = inImportsWords(() => textOf(bytes));
  if (!/\S/.test(text)) throw new ImportError({ code: 'empty' });
  if (startOf(bytes).slice(0, 8).includes('\0')) throw new ImportError({ code: 'notUtf8' });
  return readTable(text, when, (cells) => Boolean(ownColumns(cells)), file);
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
  return {
    type: isMigraineBuddy(headers) ? 'migraineBuddy' : 'table',
    table,
    when,
    samples,
    roles,
    buddyLayout: hasMigraineBuddyLayout(headers),
  };
}

/** Judges a file by its content. What is wrong with it is thrown as an `ImportError` or a `BackupError`. */
export function openFile(bytes: Uint8Array): Source {
  if (!isJson(bytes)) checkBytes(bytes.length);
  const files: [string | undefined, Uint8Array][] = isZip(bytes) ? unpacked(bytes) : [[undefined, bytes]];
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
