/** All lengths are in points. */
export interface Paper {
  name: 'A4' | 'Letter';
  width: number;
  height: number;
}

export const A4: Paper = { name: 'A4', width: 595, height: 842 };
export const LETTER: Paper = { name: 'Letter', width: 612, height: 792 };

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperFor = (country: string | undefined): Paper =>
  LETTER_COUNTRIES.includes(country ?? '') ? LETTER : A4;

/** The lengths that the page breaks are worked out from, and that the style sheet sets. */
export const PAGE = {
  margin: 32,
  firstHead: 56,
  head: 28,
  tableTitle: 22,
  tableGap: 6,
  gutter: 12,
  text: 9,
  small: 8,
  figure: 14,
  key: 7,
  keyGap: 3,
  lineHeight: 1.25,
  cellPadX: 4,
  cellPadY: 1.5,
  rule: 0.75,
} as const;
