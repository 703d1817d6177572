import { momentOf, readOffset, type When } from '@/domain/import/dateCells';
import { readDecimal, readWhole } from '@/domain/import/numberCells';
import { refuse } from '@/domain/import/problems';
import { sameText } from '@/domain/records/matching';
import { EAR_SYMPTOMS, LEVELS, SEVERITIES, type Ear, type Episode } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { msBetween, shiftTimestamp, type Timestamp } from '@/domain/time/timestamps';
import { LEVEL_WORDS, SEVERITY_WORDS, YES_OR_NO } from '@/wording/labels';
import { CHIP_KEYS, EAR_HEADERS } from './csvColumns';

// Reads each kind of value back from the cells of an exported row.

/** One row of an exported table, by its headers. A column that is missing reads as blank. */
export interface OwnRow {
  text(header: string): string;
  date(header: string): DateKey | undefined;
  time(header: string): When | undefined;
  /** Each of the user's own factors, with its header. */
  factors: readonly (readonly [name: string, header: string])[];
  zone: string;
}

export const filled = (row: OwnRow, header: string): string | undefined => row.text(header) || undefined;

export function word<T extends string | number>(
  row: OwnRow,
  header: string,
  options: readonly T[],
  words: Record<T, string>,
): T | undefined {
  const cell = row.text(header).trim();
  if (!cell) return undefined;
  return (
    options.find((option) => words[option] === cell) ??
    options.find((option) => sameText(words[option], cell)) ??
    refuse('unknownWord', cell)
  );
}

export const level = (row: OwnRow, header: string): Ear['ringing'] => word(row, header, LEVELS, LEVEL_WORDS);
export const severity = (row: OwnRow, header: string): Episode['severity'] =>
  word(row, header, SEVERITIES, SEVERITY_WORDS);
export const number = (row: OwnRow, header: string, read = readDecimal): number | undefined =>
  row.text(header).trim() ? read(row.text(header)) : undefined;
export const list = (row: OwnRow, header: string, separator: string): string[] =>
  filled(row, header)?.split(separator) ?? [];
export const chips = (row: OwnRow, header: string): string[] =>
  list(row, header, '; ').map((label) => CHIP_KEYS.get(label) ?? label);

export function flag(row: OwnRow, header: string): boolean | undefined {
  const answer = word(row, header, ['yes', 'no'] as const, YES_OR_NO);
  return answer && answer === 'yes';
}

export function group<K extends string, V>(
  answers: (readonly [K, V | undefined])[],
): Record<K, V> | undefined {
  const given = answers.filter(([, answer]) => answer !== undefined);
  return given.length > 0 ? (Object.fromEntries(given) as Record<K, V>) : undefined;
}

const ear = (row: OwnRow, side: string): Ear | undefined =>
  group(EAR_SYMPTOMS.map((symptom) => [symptom, level(row, `${side} ear ${EAR_HEADERS[symptom]}`)]));
export const ears = (row: OwnRow): Pick<Episode, 'earLeft' | 'earRight'> => ({
  earLeft: ear(row, 'Left'),
  earRight: ear(row, 'Right'),
});

export function moment(row: OwnRow, date = 'Date', time = 'Time', zone = 'Time zone'): Timestamp {
  const offset = row.text(zone).trim() && readOffset(row.text(zone));
  const { clock } = row.time(time) ?? refuse('notTime');
  return momentOf(row.date(date) ?? refuse('noDate'), { clock, offset }, row.zone);
}

export function times(row: OwnRow): Partial<Episode> {
  const timeUnknown = flag(row, 'Time unknown');
  const seconds = number(row, 'Duration (seconds)', readWhole);
  if (timeUnknown) {
    const startedAt = momentOf(row.date('Start date') ?? refuse('noDate'), {}, row.zone);
    if (seconds !== undefined && Math.abs(seconds) > 2 ** 32) refuse('notLength', String(seconds));
    return {
      timeUnknown,
      startedAt,
      endedAt: seconds === undefined ? undefined : shiftTimestamp(startedAt, seconds * 1000, row.zone),
    };
  }
  const startedAt = moment(row, 'Start date', 'Start time', 'Start time zone');
  const endedAt = row.date('End date') && moment(row, 'End date', 'End time', 'End time zone');
  // The file's times drop fractions of a second, which can make them a second further apart than the length.
  const rounded = endedAt && seconds === msBetween(startedAt, endedAt) / 1000 - 1;
  return { timeUnknown, endedAt, startedAt: rounded ? shiftTimestamp(startedAt, 500, row.zone) : startedAt };
}

/** A row that was typed into the spreadsheet has none, and must get the same one each time. */
export const idOf = (row: OwnRow, ...marks: (string | undefined)[]): string =>
  filled(row, 'Id') ?? ['import', ...marks].join(' ');
