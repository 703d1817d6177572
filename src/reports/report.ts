import type { Day } from '@/domain/counts/days';
import type { Kind, Records } from '@/domain/records/records';
import type { DateKey, DateRange } from '@/domain/time/dates';
import type { Conventions } from '@/wording/formats';
import type { Chart } from './drawing';

export interface ReportColumn {
  title: string;
  /** Its share of the table's width. */
  share: number;
  centered?: boolean;
}

/** A report is a list of tables of plain text, which the PDF and the preview each draw in their own way. */
export interface ReportTable {
  title: string;
  /**
   * - `figures`: one row of large numbers.
   * - `facts`: a label and its text on each row, with no header.
   * - `grid`: ruled, with a header.
   * - `halves`: a grid of one-line rows, whose second half stands beside its first.
   * - `diary`: a grid that is kept on one page, with a heavier rule after each week.
   */
  look: 'figures' | 'facts' | 'grid' | 'halves' | 'diary';
  columns: ReportColumn[];
  rows: string[][];
  /** Printed under the table, on every page that it reaches. */
  key?: string;
  /** Stands to the left of the rows. Such a table is never divided. */
  chart?: Chart;
}

export interface ReportParts {
  /** What page 1 must hold. */
  front: ReportTable[];
  /** Counts that join page 1 where it has room. */
  lists: ReportTable[];
  details: ReportTable[];
}

export interface Report extends ReportParts {
  kind: Kind;
  title: string;
  period: string;
  /** Where it comes from and when it was made. */
  origin: string;
}

export interface ReportSource {
  range: DateRange;
  /** Every date of the report, in order. */
  days: readonly Day[];
  /** Every date of the diary, for the counts that reach beyond the range. */
  diary: readonly Day[];
  records: Records;
  withNotes: boolean;
  today: DateKey;
  conventions: Conventions;
  /** Names the parts of the diary that are damaged, if any are. */
  damaged?: string;
}

export const column = (title: string, share: number): ReportColumn => ({ title, share });
export const centered = (title: string, share = 1): ReportColumn => ({ title, share, centered: true });

export type Fact = [label: string, text: string | undefined];

/** A fact without text is left out. */
export const factsTable = (title: string, facts: readonly Fact[], labelPercent = 22): ReportTable => ({
  title,
  look: 'facts',
  columns: [column('', labelPercent), column('', 100 - labelPercent)],
  rows: facts.flatMap(([label, text]) => (text ? [[label, text]] : [])),
});

export type Figure = [label: string, value: string | number];

export const figuresTable = (title: string, figures: readonly Figure[]): ReportTable => ({
  title,
  look: 'figures',
  columns: figures.map(([label], at) => centered(label, at === 0 ? 1.3 : 1)),
  rows: [figures.map(([, value]) => String(value))],
});

/** Gives the width of a column that no row fills to the others. */
export function withoutBlankColumns(table: ReportTable): ReportTable {
  const used = table.columns.map((_, at) => table.rows.some((cells) => cells[at]));
  const kept = <T>(items: T[]): T[] => items.filter((_, at) => used[at]);
  return { ...table, columns: kept(table.columns), rows: table.rows.map(kept) };
}
