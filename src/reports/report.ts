import type { Day } from '@/domain/counts/days';
import type { Kind, Records } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import type { Conventions } from '@/wording/formats';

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
   * - `diary`: a grid on a page of its own, with a heavier rule after each week.
   */
  look: 'figures' | 'facts' | 'grid' | 'diary';
  columns: ReportColumn[];
  rows: string[][];
  /** Printed under the table, on every page that it reaches. */
  key?: string;
}

export interface Report {
  kind: Kind;
  title: string;
  period: string;
  /** Where it comes from and when it was made. */
  origin: string;
  tables: ReportTable[];
}

export interface ReportSource {
  /** Every date of the report, in order. */
  days: readonly Day[];
  records: Pick<Records, 'medications' | 'appointments'>;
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

export const figuresTable = (title: string, figures: readonly [string, string | number][]): ReportTable => ({
  title,
  look: 'figures',
  columns: figures.map(([label]) => centered(label)),
  rows: [figures.map(([, value]) => String(value))],
});

/** What is particular to one condition's report. The questions for the doctor go between the two. */
export type ReportParts = Record<'summary' | 'details', ReportTable[]>;
