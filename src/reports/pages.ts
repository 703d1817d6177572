import { REPORT_WORDS } from '@/wording/reports';
import { PAGE, type Paper } from './paper';
import type { ReportTable } from './report';
import { wrap } from './wrap';

// Page breaks are worked out here and not left to the browser engine, so that headers repeat, rows stay whole and
// pages are numbered alike on iOS, on Android and in a browser.

/** The rows of a table that fall on one page. */
export interface PlacedTable extends ReportTable {
  fontSize: number;
}

export type ReportPage = PlacedTable[];

/** Four crowded weeks are set smaller before they are given a second page. */
const DIARY_SIZES = [PAGE.text, 8, 7];
/** A longer row is continued in further rows, so that even the longest note fits on pages. */
const MOST_ROW_LINES = 40;
/** A table that is no taller than this is moved to the next page rather than divided. */
const KEPT_WHOLE = 160;
const SPARE = 8;

interface Measured {
  fontSize: number;
  /** The title, header and key. */
  frame: number;
  rows: { cells: string[]; height: number }[];
  height: number;
}

export function columnWidths({ columns }: ReportTable, paper: Paper): number[] {
  const total = columns.reduce((sum, { share }) => sum + share, 0);
  return columns.map(({ share }) => ((paper.width - 2 * PAGE.margin) * share) / total);
}

function measure(table: ReportTable, paper: Paper, fontSize: number): Measured {
  const widths = columnWidths(table, paper).map((width) => width - 2 * PAGE.cellPadX - PAGE.rule);
  const heightOf = (lines: number, size: number): number =>
    lines * size * PAGE.lineHeight + 2 * PAGE.cellPadY + PAGE.rule;
  const wrapped = (cells: string[], size: number, allBold: boolean): string[][] =>
    cells.map((cell, at) =>
      wrap(cell, widths[at] ?? 0, size, allBold || (table.look === 'facts' && at === 0)),
    );
  const tallest = (cells: string[][]): number => Math.max(...cells.map(({ length }) => length));

  const rowSize = table.look === 'figures' ? PAGE.figure : fontSize;
  const rows = table.rows.flatMap((cells) => {
    const lines = wrapped(cells, rowSize, table.look === 'figures');
    const count = tallest(lines);
    if (count <= MOST_ROW_LINES) return [{ cells, height: heightOf(count, rowSize) }];
    return Array.from({ length: Math.ceil(count / MOST_ROW_LINES) }, (_, part) => {
      const slice = lines.map((cell) => cell.slice(part * MOST_ROW_LINES, (part + 1) * MOST_ROW_LINES));
      return { cells: slice.map((cell) => cell.join('\n')), height: heightOf(tallest(slice), rowSize) };
    });
  });

  const titles = table.columns.map(({ title }) => title);
  const header = table.look === 'facts' ? 0 : heightOf(tallest(wrapped(titles, fontSize, true)), fontSize);
  const keyLines = table.key ? wrap(table.key, paper.width - 2 * PAGE.margin, PAGE.key).length : 0;
  const key = keyLines && keyLines * PAGE.key * PAGE.lineHeight + PAGE.keyGap;
  const frame = (table.title ? PAGE.tableTitle : PAGE.keyGap) + header + key + PAGE.rule;
  return { fontSize, frame, rows, height: rows.reduce((sum, { height }) => sum + height, frame) };
}

/** Lays the tables out on pages. A table without rows is left out. */
export function paginate(tables: readonly ReportTable[], paper: Paper): ReportPage[] {
  const printable = paper.height - 2 * PAGE.margin - SPARE;
  const wholePage = printable - PAGE.head;
  let page: ReportPage = [];
  const pages = [page];
  let room = printable - PAGE.firstHead;
  const turnPage = (): void => {
    pages.push((page = []));
    room = wholePage;
  };

  for (const table of tables.filter(({ rows }) => rows.length > 0)) {
    const isDiary = table.look === 'diary';
    const smaller = isDiary && DIARY_SIZES.find((size) => measure(table, paper, size).height <= wholePage);
    const { fontSize, frame, rows, height } = measure(table, paper, smaller || PAGE.text);
    if (isDiary || room < Math.min(height, table.look === 'facts' ? 0 : KEPT_WHOLE)) turnPage();

    let placed: PlacedTable | undefined;
    for (const row of rows) {
      const fits = row.height + (placed ? 0 : frame) <= room;
      if (!fits && page.length > 0) turnPage();
      if (!placed || !fits) {
        const title = placed && table.title ? REPORT_WORDS.continued(table.title) : table.title;
        page.push((placed = { ...table, title, fontSize, rows: [] }));
        room -= frame;
      }
      placed.rows.push(row.cells);
      room -= row.height;
    }
  }
  return pages;
}
