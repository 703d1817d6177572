import { dateIn, type DateOrder, type When, type WhenReader } from '@/domain/import/dateCells';
import { refuse } from '@/domain/import/problems';
import { folded } from '@/domain/records/matching';
import {
  COLLECTIONS,
  keyOf,
  noRecords,
  type Collection,
  type Medication,
  type Records,
} from '@/domain/records/records';
import type { OwnRow } from '@/reports/csvCells';
import { FORMULA } from '@/reports/csvColumns';
import { OWN_ROWS } from '@/reports/csvRecords';
import { FACTOR_PREFIX, tableOf } from '@/reports/csvTables';
import type { Surroundings, Unreadable } from './format';
import { eachRow, type Table } from './table';

/** One of the files of this app's CSV export. */
export interface OwnTable extends Table {
  collection: Collection;
  /** Where each of the export's headers is now. */
  columns: ReadonlyMap<string, number>;
  factors: OwnRow['factors'];
  /** Columns that someone added. */
  unknown: string[];
}

/** An earlier release wrote fewer columns, and a user may have deleted some. */
const LEAST_SHARE = 0.7;
const DATE_HEADER = /date$|^(from|to)$|^preventive (since|until)$/i;

const lettersOf = (header: string): string => folded(header).replace(/[^a-z\d]/g, '');

const OWN_HEADERS = COLLECTIONS.map((collection) => ({
  collection,
  headers: (tableOf(collection, noRecords())[0] ?? []).map(
    (header) => [String(header), lettersOf(String(header))] as const,
  ),
}));

/** Which of the export's tables a row is the header of. */
export function ownColumns(
  cells: readonly string[],
): { collection: Collection; columns: Map<string, number> } | undefined {
  const names = cells.map(lettersOf);
  for (const { collection, headers } of OWN_HEADERS) {
    const columns = new Map(
      headers.map(([header, name]) => [header, names.indexOf(name)] as const).filter(([, at]) => at >= 0),
    );
    if (columns.size >= headers.length * LEAST_SHARE) return { collection, columns };
  }
  return undefined;
}

export function ownTable(table: Table): OwnTable | undefined {
  const own = ownColumns(table.headers);
  if (!own) return undefined;
  const { collection, columns } = own;
  const factors: [string, string][] = [];
  const unknown: string[] = [];
  const known = new Set(columns.values());
  // Spaces around a cell belong to it, unless the headers have them too.
  const padded = [...known].some((index) => /^\s|\s$/.test(table.headers[index] ?? ''));
  table.headers.forEach((written, index) => {
    const header = padded ? written.trim() : written;
    if (collection === 'dailyLogs' && header.toLowerCase().startsWith(FACTOR_PREFIX.toLowerCase())) {
      columns.set(header, index);
      factors.push([header.slice(FACTOR_PREFIX.length), header]);
    } else if (header && !known.has(index)) unknown.push(header);
  });
  const rows = padded
    ? table.rows.map(({ line, cells }) => ({ line, cells: cells.map((cell) => cell.trim()) }))
    : table.rows;
  return { ...table, rows, collection, columns, factors, unknown };
}

export const ownDates = (tables: readonly OwnTable[], when: WhenReader): (When | undefined)[] =>
  tables.flatMap(({ columns, rows }) =>
    [...columns].flatMap(([header, index]) =>
      DATE_HEADER.test(header) ? rows.map(({ cells }) => when(cells[index] ?? '')) : [],
    ),
  );

const unescaped = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

function rowOf(
  { columns, factors }: OwnTable,
  cells: string[],
  when: WhenReader,
  order: DateOrder | undefined,
  zone: string,
): OwnRow {
  const cell = (header: string): string => unescaped(cells[columns.get(header) ?? -1] ?? '');
  const text = (header: string): string => (/\bid$/i.test(header) ? cell(header).trim() : cell(header));
  return {
    text,
    factors,
    zone,
    date: (header) =>
      text(header).trim()
        ? (dateIn(when(text(header)), order) ?? refuse('notDate', text(header)))
        : undefined,
    time(header) {
      const time = when(text(header));
      return time?.clock ? time : refuse('notTime', text(header));
    },
  };
}

/** A dose names its medicine too. That stands in only where the list of medicines has neither its id nor its name. */
function withMedicines(records: Records, named: ReadonlyMap<string, Medication>): Records {
  const listed = new Set(records.medications.map(keyOf));
  const byName = new Map(records.medications.map(({ id, name }) => [folded(name), id]));
  const idFor = (id: string): string =>
    listed.has(id) ? id : (byName.get(folded(named.get(id)?.name ?? '')) ?? id);
  return {
    ...records,
    medications: [...records.medications, ...[...named.values()].filter(({ id }) => !listed.has(idFor(id)))],
    doses: records.doses.map((dose) => ({ ...dose, medicationId: idFor(dose.medicationId) })),
  };
}

export async function readOwnTables(
  tables: readonly OwnTable[],
  when: WhenReader,
  order: DateOrder | undefined,
  { zone, onProgress }: Surroundings,
): Promise<{ records: Records; unreadable: Unreadable[] }> {
  const records = noRecords();
  const named = new Map<string, Medication>();
  const seen = new Set<string>();
  const unreadable: Unreadable[][] = [];
  for (const [index, table] of tables.entries()) {
    const keep = <C extends Collection>(collection: C, found: Partial<Records>): void => {
      for (const record of found[collection] ?? []) {
        if (seen.has(`${collection} ${keyOf(record)}`)) refuse('repeated', keyOf(record));
        seen.add(`${collection} ${keyOf(record)}`);
        (records[collection] as (typeof record)[]).push(record);
      }
    };
    const report = (share: number): void | Promise<void> => onProgress?.((index + share) / tables.length);
    unreadable.push(
      await eachRow(table, report, (cells) => {
        const found = OWN_ROWS[table.collection](rowOf(table, cells, when, order, zone));
        keep(table.collection, found);
        if (found.doses) found.medications?.forEach((medicine) => named.set(medicine.id, medicine));
      }),
    );
  }
  return { records: withMedicines(records, named), unreadable: unreadable.flat() };
}
