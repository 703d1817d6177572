import { REPORT_WORDS } from '@/wording/reports';
import { measure } from './measure';
import { PAGE, type Paper } from './paper';
import type { ReportParts, ReportTable } from './report';

// Page breaks are worked out here and not left to the browser engine, so that headers repeat, rows stay whole and
// pages are numbered alike on iOS, on Android and in a browser.

/** The rows of a table that fall on one page. */
export interface PlacedTable extends ReportTable {
  fontSize: number;
}

export type ReportPage = PlacedTable[];

/** Page 1, and four crowded weeks of the diary, are set smaller before they are given a second page. */
const USUAL_SIZES = [PAGE.text, 8.5, PAGE.small];
const ALL_SIZES = [...USUAL_SIZES, 7.5, 7];
/** A table that is no taller than this is moved to the next page rather than divided. */
const KEPT_WHOLE = 160;
const SPARE = 8;

const printable = (paper: Paper): number => paper.height - 2 * PAGE.margin - SPARE;
const firstRoom = (paper: Paper): number => printable(paper) - PAGE.firstHead;

const hasContent = ({ rows, chart }: ReportTable): boolean => rows.length > 0 || chart !== undefined;

/** The largest of the sizes at which the tables fit the room. */
const sizeToFit = (
  tables: readonly ReportTable[],
  paper: Paper,
  room: number,
  sizes: number[],
): number | undefined =>
  sizes.find(
    (size) =>
      tables.filter(hasContent).reduce((sum, table) => sum + measure(table, paper, size).height, 0) <= room,
  );

/** Whether tables that open a report stay on page 1, whatever follows them. */
export const fitsPageOne = (tables: readonly ReportTable[], paper: Paper): boolean =>
  sizeToFit(tables, paper, firstRoom(paper), [PAGE.small]) !== undefined;

/** Lays a report out on pages. A table with nothing in it is left out. */
export function paginate({ front, lists, details }: ReportParts, paper: Paper): ReportPage[] {
  const wholePage = printable(paper) - PAGE.head;
  let page: ReportPage = [];
  const pages = [page];
  let room = firstRoom(paper);
  const turnPage = (): void => {
    pages.push((page = []));
    room = wholePage;
  };

  function place(table: ReportTable, size: number): void {
    const { fontSize, frame, rows, height } = measure(table, paper, size);
    const needed = table.chart ? height : Math.min(height, KEPT_WHOLE);
    if (room < needed && page.length > 0) turnPage();
    const begin = (title: string): PlacedTable => {
      const begun: PlacedTable = { ...table, title, fontSize, rows: [] };
      page.push(begun);
      room -= frame;
      return begun;
    };
    let placed = table.chart && begin(table.title);
    for (const row of rows) {
      const fits = table.chart !== undefined || row.height + (placed ? 0 : frame) <= room;
      if (!fits && page.length > 0) turnPage();
      if (!placed || !fits)
        placed = begin(placed && table.title ? REPORT_WORDS.continued(table.title) : table.title);
      placed.rows.push(row.cells);
      room -= row.height;
    }
  }

  /** Four weeks stay on one page, which they share only with what ran over from page 1. */
  function placeDiary(table: ReportTable): void {
    const shares = pages.length > 1 && page.every(({ look }) => look !== 'diary');
    const besideOthers = shares ? sizeToFit([table], paper, room, USUAL_SIZES) : undefined;
    if (!besideOthers) turnPage();
    place(table, besideOthers ?? sizeToFit([table], paper, wholePage, ALL_SIZES) ?? PAGE.small);
  }

  const frontSize =
    sizeToFit([...front, ...lists], paper, room, USUAL_SIZES) ??
    sizeToFit(front, paper, room, ALL_SIZES) ??
    PAGE.small;
  for (const table of front.filter(hasContent)) place(table, frontSize);
  for (const table of lists.filter(hasContent)) place(table, Math.max(frontSize, PAGE.small));
  for (const table of details.filter(hasContent)) {
    if (table.look === 'diary') placeDiary(table);
    else place(table, PAGE.small);
  }
  return pages;
}
