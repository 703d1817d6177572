import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { parse } from 'date-fns/parse';
import { isDateKey, type DateKey } from '@/domain/time/dates';
import { fromWallTime, isTimestamp, twoDigits, type Timestamp } from '@/domain/time/timestamps';
import { refuse } from './problems';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date as each order reads it. The two differ only when it is in doubt. */
export type Readings = Partial<Record<DateOrder, DateKey>>;

/** What a cell says of a moment. */
export interface When extends Readings {
  /** `08:00:00`. */
  clock?: string;
  /** `+01:00`. */
  offset?: string;
}

const LOCALES = [enUS, de, fr, es, it];
/** Two-digit years are read as 1970 to 2069. No zone changed its clocks on this date. */
const REFERENCE = new Date(2020, 0, 15);
const LONGEST = 60;
const TIME_AT_END =
  /(?:^|[\s,]+|t)(?:at )?(\d\d?(?:[:.,h]\d\d)(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.? ?m\.?)?|\d\d? ?[ap]\.?m\.?)(?: ?(?:h|uhr))? ?(z|utc|(?:utc|gmt)?[+-]\d\d(?::?\d\d)?)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;

function dateBy(text: string, pattern: string, locale = enUS): DateKey | undefined {
  const date = parse(text, pattern, REFERENCE, { locale });
  const key = isValid(date) ? formatISO(date, { representation: 'date' }) : '';
  return isDateKey(key) ? key : undefined;
}

function readingsOf(written: string): Readings {
  const certain = (date: DateKey | undefined): Readings => ({ dayFirst: date, monthFirst: date });
  if (isDateKey(written)) return certain(written);
  const text = written
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/ (of|de) |[\s.,/-]+/g, ' ')
    .replace(/\bsept\b/, 'sep')
    .trim();
  if (/^\d{8}$/.test(text)) return certain(dateBy(text, 'yyyyMMdd'));
  if (/^\d{4} \d+ \d+$/.test(text)) return certain(dateBy(text, 'yyyy M d'));
  const year = / \d{4}$/.test(text) ? 'yyyy' : 'yy';
  if (/^\d+ \d+ (\d\d){1,2}$/.test(text))
    return { dayFirst: dateBy(text, `d M ${year}`), monthFirst: dateBy(text, `M d ${year}`) };
  if (!/^(\d+ \D{3,}|\D{3,} \d+) \d{2,4}$|^\d{4} \D{3,} \d+$/.test(text)) return {};
  const pattern = /^\d{4}/.test(text)
    ? 'yyyy MMMM d'
    : /^\d/.test(text)
      ? `d MMMM ${year}`
      : `MMMM d ${year}`;
  return certain(
    LOCALES.reduce<DateKey | undefined>((date, locale) => date ?? dateBy(text, pattern, locale), undefined),
  );
}

function clockOf(written: string): string | undefined {
  const text = written.replace(/^(\d+)[.,h]/, '$1:').replace(/\.\d+|[. ]/g, '');
  const fields = ['', ':mm', ':mm:ss'][text.split(':').length - 1] ?? '';
  const time = parse(text, text.endsWith('m') ? `h${fields}a` : `H${fields}`, REFERENCE);
  return isValid(time)
    ? [time.getHours(), time.getMinutes(), time.getSeconds()].map(twoDigits).join(':')
    : undefined;
}

export const offsetOfMinutes = (minutes: number): string =>
  `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(Math.abs(minutes) / 60))}:${twoDigits(Math.abs(minutes) % 60)}`;

/** Reads `UTC+13:00`, `+0100` or `Z`. */
export function readOffset(cell: string): string {
  const [whole, sign = '+', hours = '00', minutes = '00'] =
    /^(?:z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$/i.exec(cell.trim()) ?? [];
  return whole ? `${sign}${hours}:${minutes}` : refuse('notZone', cell);
}

export function remembering<T>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => (known.has(text) ? known : known.set(text, read(text))).get(text) as T;
}

/** Reads a date, a time of day or both. Anything else gives undefined. */
export type WhenReader = (cell: string) => When | undefined;

/** One for each file: the same dates and times come up again and again, and the library is slow. */
export function whenReader(): WhenReader {
  const [dates, clocks] = [remembering(readingsOf), remembering(clockOf)];
  return remembering((cell) => {
    const text = cell.trim().normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
    if (text.length > LONGEST || !/\d/.test(text)) return undefined;
    const time = TIME_AT_END.exec(text);
    const before = text.slice(0, time?.index);
    const readings = before ? dates(before) : {};
    const clock = time?.[1] && clocks(time[1]);
    if ((before && !readings.dayFirst && !readings.monthFirst) || (time && !clock)) return undefined;
    return { ...readings, clock, offset: time?.[2] && readOffset(time[2]) };
  });
}

/** A date that only one order can read is read that way. */
export const dateIn = (when: When | undefined, order: DateOrder = 'dayFirst'): DateKey | undefined =>
  when?.[order] ?? when?.dayFirst ?? when?.monthFirst;

/** The order that a file's dates prove, or else the dates that are in doubt. */
export function orderOf(dates: readonly (When | undefined)[]): { order?: DateOrder; doubtful: Readings[] } {
  const proven = DATE_ORDERS.filter((order) =>
    dates.some((when) => when && dateIn(when) && !when[order === 'dayFirst' ? 'monthFirst' : 'dayFirst']),
  );
  if (proven.length === 1) return { order: proven[0], doubtful: [] };
  return {
    doubtful: dates.flatMap((when) =>
      when?.dayFirst && when.monthFirst && when.dayFirst !== when.monthFirst ? when : [],
    ),
  };
}

/** Without an offset, the time is read in `zone` on that date. */
export function momentOf(date: DateKey, { clock = '00:00:00', offset }: When, zone: string): Timestamp {
  if (!offset) return fromWallTime(`${date}T${clock}`, zone);
  const at = `${date}T${clock}${offset}`;
  return isTimestamp(at) ? at : refuse('notZone', offset);
}
