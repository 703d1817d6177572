import type { Severity } from '@/domain/records/records';
import { refuse } from './problems';

export const LENGTH_UNITS = ['seconds', 'minutes', 'hours', 'days'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** The top of each scale. */
export const SCALES = [10, 5, 3] as const;
export type Scale = (typeof SCALES)[number];

const SECONDS: Record<LengthUnit, number> = { seconds: 1, minutes: 60, hours: 3600, days: 86_400 };
const UNIT_NAMES: Record<LengthUnit, RegExp> = {
  seconds: /^(ss?|secs?|seconds?|sek\w*)$/,
  minutes: /^(mm?|mins?|minut\w+)$/,
  hours: /^(hh?|hrs?|hours?|std|stunden?|heures?|horas?|or[ae])$/,
  days: /^(d|days?|t|tage?|j|jours?|dias?|g|giorn[oi])$/,
};
const LONGEST_SEC = 366 * SECONDS.days;
const LONGEST_CELL = 60;
const AMOUNT_OF_UNIT = /(\d[\d.,]*) ?([a-z]+)\.?,? ?(?:and )?/g;

const unitNamed = (word: string): LengthUnit | undefined =>
  LENGTH_UNITS.find((unit) => UNIT_NAMES[unit].test(word));

/** Of `Length (min)`. Neither `spell(s)` nor `d’attaque` names one. */
export const unitInHeader = (header: string): LengthUnit | undefined =>
  header
    .replace(/(\w)\(s\)/g, '$1s')
    .split(/[^a-z'’]+/)
    .map(unitNamed)
    .find(Boolean);

/** Also turns full-width digits and no-break spaces into plain ones. */
const tidy = (cell: string): string => cell.normalize('NFKC').trim();

export const isFigure = (cell: string): boolean =>
  /^[+-]?[.,]?\d([\d.,]| \d{3})*(e[+-]?\d+)?$/i.test(tidy(cell));

/** Reads `0.5`, `0,5`, `1,013.2` or `1.013,2`. */
export function readDecimal(cell: string): number {
  const text = tidy(cell).replace(/(\d) (?=\d{3}\b)/g, '$1');
  const ungrouped = /^\d{1,3}(,\d{3})+\.\d+$|^\d{1,3}(\.\d{3})+,\d+$/.test(text)
    ? text.replace(/[.,](?=.*[.,])/g, '')
    : text;
  const number = isFigure(text) ? Number(ungrouped.replace(',', '.')) : NaN;
  return Number.isFinite(number) ? number : refuse('notNumber', cell);
}

/** The same, where `1,500` could as well be thousands. */
export const readNumber = (cell: string): number =>
  /^[1-9]\d{0,2}[.,]\d{3}$/.test(tidy(cell)) ? refuse('thousands', cell) : readDecimal(cell);

/** For a column that can hold no fraction. */
export const readWhole = (cell: string): number => readDecimal(cell.replace(/[.,](?=\d{3}\b)/g, ''));

/** True for `90` and for `1:30`, which could be hours or minutes. */
export const lacksUnit = (cell: string): boolean => isFigure(cell) || /^\d+:[0-5]\d$/.test(tidy(cell));

function secondsIn(text: string, unit: LengthUnit): number {
  if (isFigure(text)) return readNumber(text) * SECONDS[unit];
  if (/^\d+(:[0-5]\d){1,2}$/.test(text)) {
    const fields = text.split(':').map(Number);
    const sum = fields.reduce((total, field) => total * 60 + field);
    return fields.length === 2 && SECONDS[unit] >= SECONDS.hours ? sum * 60 : sum;
  }
  const worded = text.replace(/(\d ?h ?\d\d)$/, '$1m');
  if (text.length > LONGEST_CELL || worded.replace(AMOUNT_OF_UNIT, '') !== '') return NaN;
  return [...worded.matchAll(AMOUNT_OF_UNIT)].reduce((total, [, amount = '', word = '']) => {
    const named = unitNamed(word);
    return total + (named ? readNumber(amount) * SECONDS[named] : NaN);
  }, 0);
}

/** Whole seconds. `unit` is for a length that names none. */
export function readLength(cell: string, unit: LengthUnit): number {
  const seconds = Math.round(secondsIn(tidy(cell).toLowerCase().replace(/\s+/g, ' '), unit));
  return seconds >= 0 && seconds <= LONGEST_SEC ? seconds : refuse('notLength', cell);
}

/** Out of 10: 0 is none, 1–3 mild, 4–6 moderate and 7–10 severe. Out of 5, a figure counts double. */
export function severityOn(figure: number, scale: number): Severity {
  if (!(figure >= 0 && figure <= scale)) return refuse('offScale', `${figure}/${scale}`);
  if (scale === 3) return Math.ceil(figure) as Severity;
  const outOfTen = (figure * 10) / scale;
  return outOfTen === 0 ? 0 : outOfTen < 4 ? 1 : outOfTen < 7 ? 2 : 3;
}
