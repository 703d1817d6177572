import { EAR_SYMPTOMS, type Ear, type Records } from '@/domain/records/records';
import { dateOf, wallTimeOf, type Timestamp } from '@/domain/time/timestamps';
import {
  PAIN_SITE_CHIPS,
  SYMPTOM_CHIPS,
  TRIGGER_CHIPS,
  WARNING_SIGN_CHIPS,
  chipLabel,
} from '@/wording/chips';
import { LEVEL_WORDS, YES_OR_NO } from '@/wording/labels';

/**
 * Text that gets a leading `'`. The library's own pattern misses a cell of several lines. Text that only looks
 * escaped gets one too, so that an import can always take one off.
 */
export const FORMULA = /^'*[=+\-@\t\r\n]/;

/** Each preset chip's key, by its label. */
export const CHIP_KEYS: ReadonlyMap<string, string> = new Map(
  [
    PAIN_SITE_CHIPS,
    ...[SYMPTOM_CHIPS, TRIGGER_CHIPS, WARNING_SIGN_CHIPS].flatMap((byKind) => Object.values(byKind)),
  ]
    .flat()
    .map((key) => [chipLabel(key), key]),
);

/** Undefined is a blank cell. */
export type Cell = string | number | undefined;

/** One column's header, and its cell for a field's value. */
export type Column<V, R> = [header: string, cell: (value: V, record: R, diary: Records) => Cell];

export const asIs = (value: Cell): Cell => value;

export const word =
  <T extends string | number>(words: Record<T, string>) =>
  (value: T | undefined): Cell =>
    value === undefined ? undefined : words[value];

export const level = word(LEVEL_WORDS);

export const yesOrNo = (value: boolean | undefined): Cell =>
  value === undefined ? undefined : YES_OR_NO[value ? 'yes' : 'no'];

export const chips = (keys: readonly string[]): Cell => keys.map(chipLabel).join('; ');

/** A spreadsheet reads a date and a clock time, but not a timestamp with an offset, and takes `+01:00` for a formula. */
export function moment(
  date = 'Date',
  time = 'Time',
  zone = 'Time zone',
): Column<Timestamp | undefined, object>[] {
  const clock =
    (write: (at: Timestamp) => string) =>
    (at: Timestamp | undefined, record: { timeUnknown?: boolean }): Cell =>
      at && !record.timeUnknown ? write(at) : undefined;
  return [
    [date, (at) => at && dateOf(at)],
    [time, clock((at) => wallTimeOf(at).slice(11))],
    [zone, clock((at) => `UTC${at.endsWith('Z') ? '+00:00' : at.slice(-6)}`)],
  ];
}

export const EAR_HEADERS: Record<keyof Ear, string> = {
  ringing: 'ringing',
  hearing: 'hearing loss',
  fullness: 'fullness',
};

export const ear = (side: 'Left' | 'Right'): Column<Ear | undefined, object>[] =>
  EAR_SYMPTOMS.map((symptom) => [
    `${side} ear ${EAR_HEADERS[symptom]}`,
    (answers) => level(answers?.[symptom]),
  ]);
