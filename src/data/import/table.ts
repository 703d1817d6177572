import { parse, type ParseResult } from 'papaparse';
import { dateIn, type WhenReader } from '@/domain/import/dateCells';
import { RowError, refuse } from '@/domain/import/problems';
import { hasMigraineBuddyLayout, isMigraineBuddy, roleNamed } from './columns';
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
const MOST_COLUMNS = 200;
const ROWS_PER_REPORT = 2000;

const filled = (cells: readonly string[]): string[] => cells.filter((cell) => cell.trim());
const isDated = (cells: readonly string[], when: WhenReader): boolean =>
  cells.slice(0, MOST_COLUMNS).some((cell) => dateIn(when(cell)));
const parsed = (text: string, delimiter: string, preview: number): ParseResult<string[]> =>
  parse<string[]>(text, { delimiter, newline: '\n', preview });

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
function delimiterOf(text: string, when: WhenReader): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parsed(text, delimiter, TOP_ROWS).data;
    return findHeader(rows, when).score + rows.filter((cells) => isDated(cells, when)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readTable(content: string, when: WhenReader, file?: string): Table {
  const text = content.replace(/\r\n?/g, '\n');
  const { data, errors } = parsed(text, delimiterOf(text, when), MOST_LINES);
  if (data.length >= MOST_LINES) checkRows(data.length);
  const rows: Row[] = [];
  let line = 1;
  for (const [index, cells] of data.entries()) {
    // The rows after an unpaired quote would vanish into one cell.
    if (index === errors[0]?.row) throw new ImportError({ code: 'openQuote', line });
    if (cells.some((cell) => cell.trim())) rows.push({ line, cells });
    line += cells.reduce(
      (breaks, cell) => breaks + (cell.includes('\n') ? cell.split('\n').length - 1 : 0),
      1,
    );
  }

  // Migraine Buddy puts a table of any length above its attacks.
  const attacks = rows.findIndex(
    ({ cells }) =>
      cells.length > 4 &&
      !isDated(cells.slice(0, 2), when) &&
      (hasMigraineBuddyLayout(cells) || (cells[0]?.trim() === '#' && isMigraineBuddy(cells))),
  );
  const index =
    attacks >= 0
      ? attacks
      : findHeader(
          rows.slice(0, TOP_ROWS).map(({ cells }) => cells),
          when,
        ).index;
  const headers = rows[index]?.cells ?? rows[0]?.cells.map(() => '') ?? [];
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
