import { html, raw } from 'hono/html';
import { splitIsolates } from '@/wording/isolate';
import { REPORT_WORDS } from '@/wording/reports';
import { chartHtml } from './chartHtml';
import { chartWidth, columnWidths } from './measure';
import type { PlacedTable, ReportPage } from './pages';
import { PAGE, type Paper } from './paper';
import type { Report } from './report';
import { linesOf } from './wrap';

// The `html` tag escapes every value that is put into it, so what the user typed stays text.
type Html = ReturnType<typeof html>;

/** Margins are each page's own padding, since iOS ignores those of `@page`. It may drop backgrounds, so there are none. */
const styleSheet = (paper: Paper): string => `
@page { size: ${paper.name}; margin: 0 }
* { box-sizing: border-box; margin: 0 }
body { color: #000; font: ${PAGE.text}pt/${PAGE.lineHeight} Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none }
section { width: ${paper.width}pt; padding: ${PAGE.margin}pt ${PAGE.margin}pt 0 }
section + section { page-break-before: always }
header { height: ${PAGE.head}pt; border-bottom: 1.5pt solid }
header div { display: flex; justify-content: space-between; align-items: baseline; white-space: nowrap }
header small { font-size: ${PAGE.key}pt }
h1 { font-size: 10pt }
.first header { height: ${PAGE.firstHead}pt }
.first h1 { font-size: 17pt }
.first b { font-size: 11pt }
header .patient { justify-content: flex-start; gap: 6pt; margin-top: 8pt }
.patient i { flex: 2; border-bottom: ${PAGE.rule}pt solid #777 }
.patient i:last-child { flex: 1 }
h2 { height: ${PAGE.tableTitle}pt; padding-top: 7pt; font-size: 10pt; white-space: nowrap }
.across { display: flex; align-items: flex-start; margin-top: ${PAGE.tableGap}pt }
h2 + .across { margin-top: 0 }
.across > * + * { margin-left: ${PAGE.gutter}pt }
svg { flex: none }
table { flex: none; table-layout: fixed; border-collapse: collapse }
tr { page-break-inside: avoid }
th, td { padding: ${PAGE.cellPadY}pt ${PAGE.cellPadX}pt; border: ${PAGE.rule}pt solid #999; text-align: left; vertical-align: top; overflow-wrap: anywhere }
th { border-bottom-color: #000; vertical-align: bottom }
.centered { text-align: center }
.facts td { border-width: 0 0 ${PAGE.rule}pt; border-color: #ccc }
.facts td:first-child { padding-left: 0; font-weight: bold }
.figures th, .figures td { border-color: #000 }
.figures th { border-bottom: 0; font-weight: normal }
.figures td { border-top: 0; font-size: ${PAGE.figure}pt; font-weight: bold }
.diary td.centered { font-size: 1.25em; line-height: 1; font-weight: bold }
.diary tbody tr:nth-child(7n) td { border-bottom-color: #000 }
p { margin-top: ${PAGE.keyGap}pt; font-size: ${PAGE.key}pt }
`;

const lineHtml = (line: string): (Html | string)[] =>
  splitIsolates(line).map((piece, index) => (index % 2 ? html`<bdi>${piece}</bdi>` : piece));

const withBreaks = (text: string): Html[] =>
  linesOf(text).map((line, index) => html`${index > 0 && html`<br />`}${lineHtml(line)}`);

function tableHtml(table: PlacedTable, paper: Paper): Html {
  const { title, look, columns, rows, key, chart, fontSize } = table;
  const widths = columnWidths(table, paper);
  const width = widths.reduce((sum, own) => sum + own, 0);
  const align = (at: number): string => (columns[at]?.centered ? 'centered' : '');
  const header = columns.map((column, at) => html`<th class="${align(at)}">${withBreaks(column.title)}</th>`);
  const cell = (text: string, at: number): Html => html`<td class="${align(at)}">${withBreaks(text)}</td>`;
  const half = look === 'halves' ? Math.ceil(rows.length / 2) : rows.length;
  // prettier-ignore
  const parts = [rows.slice(0, half), rows.slice(half)].map((part) => part.length > 0 && html`
    <table class="${look}" style="width: ${width.toFixed(1)}pt; font-size: ${fontSize}pt">
      <colgroup>${widths.map((own) => html`<col style="width: ${own.toFixed(1)}pt" />`)}</colgroup>
      ${look !== 'facts' && html`<thead><tr>${header}</tr></thead>`}
      <tbody>${part.map((row) => html`<tr>${row.map(cell)}</tr>`)}</tbody>
    </table>`);
  // prettier-ignore
  return html`
    ${title && html`<h2>${title}</h2>`}
    <div class="across">${chart && chartHtml(chart, chartWidth(table, paper))}${parts}</div>
    ${key && html`<p>${withBreaks(key)}</p>`}`;
}

export function reportHtml(report: Report, pages: readonly ReportPage[], paper: Paper): string {
  // prettier-ignore
  const sections = pages.map((tables, index) => html`
    <section class="${index === 0 ? 'first' : ''}">
      <header>
        <div><h1>${report.title}</h1><b>${report.period}</b></div>
        <div><small>${report.origin}</small><small>${REPORT_WORDS.page(index + 1, pages.length)}</small></div>
        ${index === 0 && html`<div class="patient">${REPORT_WORDS.name} <i></i> ${REPORT_WORDS.dateOfBirth} <i></i></div>`}
      </header>
      ${tables.map((table) => tableHtml(table, paper))}
    </section>`);
  // prettier-ignore
  return String(html`<!doctype html>
    <html lang="${REPORT_WORDS.language}">
      <head>
        <meta charset="utf-8" />
        <title>${report.title}, ${report.period}</title>
        <style>${raw(styleSheet(paper))}</style>
      </head>
      <body>${sections}</body>
    </html>`);
}
