import { PAGE, type Paper } from './paper';
import type { ReportTable } from './report';
import { wrap } from './wrap';

/** A longer row is continued in further rows, so that even the longest note fits on pages. */
const MOST_ROW_LINES = 40;

export interface Measured {
  fontSize: number;
  /** The title, header and key, and what a chart stands out below the rows. */
  frame: number;
  rows: { cells: string[]; height: number }[];
  height: number;
}

const pageWidth = (paper: Paper): number => paper.width - 2 * PAGE.margin;

export const chartWidth = ({ chart }: ReportTable, paper: Paper): number =>
  pageWidth(paper) * (chart?.share ?? 0);

export function columnWidths(table: ReportTable, paper: Paper): number[] {
  const beside = pageWidth(paper) - (table.chart ? chartWidth(table, paper) + PAGE.gutter : 0);
  const width = table.look === 'halves' ? (beside - PAGE.gutter) / 2 : beside;
  const total = table.columns.reduce((sum, { share }) => sum + share, 0);
  return table.columns.map(({ share }) => (width * share) / total);
}

/** The height that a table takes, and never less. */
export function measure(table: ReportTable, paper: Paper, fontSize: number): Measured {
  const { look, chart } = table;
  const widths = columnWidths(table, paper).map((width) => width - 2 * PAGE.cellPadX - PAGE.rule);
  const heightOf = (lines: number, size: number): number =>
    lines * size * PAGE.lineHeight + 2 * PAGE.cellPadY + PAGE.rule;
  const wrapped = (cells: string[], size: number, allBold: boolean): string[][] =>
    cells.map((cell, at) => wrap(cell, widths[at] ?? 0, size, allBold || (look === 'facts' && at === 0)));
  const tallest = (cells: string[][]): number => Math.max(...cells.map(({ length }) => length));

  const rowSize = look === 'figures' ? PAGE.figure : fontSize;
  const sideBySide = look === 'halves' ? 2 : 1;
  const rows = table.rows.flatMap((cells) => {
    const lines = wrapped(cells, rowSize, look === 'figures');
    const count = tallest(lines);
    if (count <= MOST_ROW_LINES) return [{ cells, height: heightOf(count, rowSize) / sideBySide }];
    return Array.from({ length: Math.ceil(count / MOST_ROW_LINES) }, (_, part) => {
      const slice = lines.map((cell) => cell.slice(part * MOST_ROW_LINES, (part + 1) * MOST_ROW_LINES));
      return { cells: slice.map((cell) => cell.join('\n')), height: heightOf(tallest(slice), rowSize) };
    });
  });
  const rowsHeight = rows.reduce((sum, { height }) => sum + height, 0);

  const titles = table.columns.map(({ title }) => title);
  const header =
    look === 'facts' ? 0 : heightOf(tallest(wrapped(titles, fontSize, look !== 'figures')), fontSize);
  const keyLines = table.key ? wrap(table.key, pageWidth(paper), PAGE.key).length : 0;
  const key = keyLines && keyLines * PAGE.key * PAGE.lineHeight + PAGE.keyGap;
  const overhang = chart
    ? Math.max(0, chart.draw(chartWidth(table, paper), PAGE.key).height - rowsHeight)
    : 0;
  const oddRow = look === 'halves' ? heightOf(1, fontSize) / 2 : 0;
  const frame =
    (table.title ? PAGE.tableTitle : PAGE.tableGap) + header + key + overhang + oddRow + PAGE.rule;
  return { fontSize, frame, rows, height: frame + rowsHeight };
}
