import { parse, type ParseResult } from 'papaparse';
import { dateIn, type WhenReader } from '@/domain/import/dateCells';
import { RowError, refuse } from '@/domain/import/problems';
import { hasMigraineBuddyLayout, roleNamed } from './columns';
import { ImportError, MOST_LINES, checkRows, type Surroundings, type Unreadable } from './format';

export interface Row {
  /** Where it starts in the file, from 1. */
  line: number;
  cells: string[];
}

export interface Table {
  /** Its name in a zip. */
  file?: string;
  /** Blank in a table that has none. */
  headers: string[];
  rows: Row[];
  /** Dated rows above the header. */
  outside: Row[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is looked for in so many rows. */
const TOP_ROWS = 30;
const TOP_CHARACTERS = 20_000;
const MOST_COLUMNS = 200;
const ROWS_PER_REPORT = 2000;

const filled = (cells: readonly string[]): string[] => cells.filter((cell) => cell.trim());
const isDated = (cells: readonly string[], when: WhenReader): boolean =>
  cells.slice(0, MOST_COLUMNS).some((cell) => dateIn(when(cell)));

/** Rows may end in LF and CRLF in one file. Line breaks inside a cell stay as they are. */
function parsed(text: string, delimiter: string, preview: number): ParseResult<string[]> {
  const newline =
    parse(text.slice(0, TOP_CHARACTERS), { delimiter, preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
  const result = parse<string[]>(text, { delimiter, newline, preview });
  for (const cells of result.data) cells.push(cells.pop()?.replace(/\r$/, '') ?? '');
  return result;
}

type IsOwnHeader = (cells: string[]) => boolean;

/** The row above the dates that looks most like a header. A title has fewer cells, and fewer known names. */
function findHeader(rows: readonly string[][], when: WhenReader): { index: number; score: number } {
  const best = { index: -1, score: 0 };
  let dated = 0;
  for (const [index, cells] of rows.slice(0, TOP_ROWS).entries()) {
    const names = filled(cells.slice(0, MOST_COLUMNS));
    const known = names.filter((name) => roleNamed(name.slice(0, MOST_COLUMNS))).length;
    if (isDated(cells, when)) dated += names.length > 2 ? 2 : 1;
    else if (names.length + known > best.score && (dated === 0 || known > 1))
      Object.assign(best, { index, score: names.length + known });
    if (dated > 2) break;
  }
  return best;
}

/** The library's own guess is misled by a title and by decimal commas. */
function delimiterOf(text: string, when: WhenReader, isOwnHeader: IsOwnHeader): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parsed(text, delimiter, TOP_ROWS).data;
    if (rows.some((cells) => isOwnHeader(cells) || hasMigraineBuddyLayout(cells))) return Infinity;
    return findHeader(rows, when).score + rows.filter((cells) => isDated(cells, when)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function filledRows(text: string, delimiter: string): Row[] {
  const { data, errors } = parsed(text, delimiter, MOST_LINES);
  if (data.length >= MOST_LINES) checkRows(data.length);
  const rows: Row[] = [];
  let line = 1;
  for (const [index, cells] of data.entries()) {
    // The rows after an unpaired quote would vanish into one cell.
    if (index === errors[0]?.row) throw new ImportError({ code: 'openQuote', line });
    if (cells.some((cell) => cell.trim())) rows.push({ line, cells });
    line += cells.reduce((breaks, cell) => breaks + (cell.match(/\r\n?|\n/g)?.length ?? 0), 1);
  }
  return rows;
}

export function readTable(text: string, when: WhenReader, isOwnHeader: IsOwnHeader, file?: string): Table {
  const rows = filledRows(text, delimiterOf(text, when, isOwnHeader));
  const top = rows.slice(0, TOP_ROWS).map(({ cells }) => cells);
  // Migraine Buddy puts a table of any length above its attacks.
  const known = Math.max(
    top.findIndex(isOwnHeader),
    rows.findIndex(({ cells }) => hasMigraineBuddyLayout(cells)),
  );
  const index = known >= 0 ? known : findHeader(top, when).index;
  const widest = top.reduce((most, cells) => Math.max(most, cells.length), 0);
  const headers = rows[index]?.cells ?? Array.from({ length: widest }, () => '');
  const header = headers.join();
  const below = rows
    .slice(index + 1)
    .filter(({ cells }) => cells[0] !== headers[0] || cells.join() !== header);
  checkRows(below.length);
  if (filled(headers).length > MOST_COLUMNS) throw new ImportError({ code: 'noTable' });
  const outside = rows
    .slice(0, Math.max(0, index))
    .filter(({ cells }) => filled(cells).length > 2 && isDated(cells, when));
  return { file, headers: headers.slice(0, MOST_COLUMNS), rows: below, outside };
}

/** Reads each row that can be read, and gives the others with their causes. */
export async function eachRow(
  { file, headers, rows, outside }: Table,
  onProgress: Surroundings['onProgress'],
  read: (cells: string[]) => void,
): Promise<Unreadable[]> {
  const unreadable = outside.map(({ line }): Unreadable => ({
    file,
    line,
    cause: { code: 'otherTable', value: '' },
  }));
  for (const [index, { line, cells }] of rows.entries()) {
    if (index % ROWS_PER_REPORT === ROWS_PER_REPORT - 1) await onProgress?.(index / rows.length);
    try {
      // A separator in an unquoted cell has moved the rest under the wrong headers.
      const [extra] = filled(cells.slice(headers.length));
      if (extra) refuse('extraCells', extra);
      read(cells);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      unreadable.push({ file, line, cause: error.problem });
    }
  }
  return unreadable;
}
