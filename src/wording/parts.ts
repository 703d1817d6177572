import type { PartName, UndatedName } from '@/data/diary/parts';
import { isMonthKey } from '@/domain/time/dates';
import { andMore, formatMonth } from './formats';

const PART_WORDS = new Map(
  Object.entries({
    ongoing: 'running and very long episodes',
    medications: 'your medicines',
    appointments: 'your appointments',
    settings: 'your settings',
  } satisfies Record<UndatedName, string>),
);
const NAMED_AT_MOST = 3;

const partWords = (name: PartName): string =>
  isMonthKey(name) ? `the records of ${formatMonth(name)}` : (PART_WORDS.get(name) ?? 'the diary');

/** Names parts for a message: "the records of March 2027, your medicines and 2 more". */
export const describeParts = (names: readonly PartName[]): string =>
  andMore(names.slice(0, NAMED_AT_MOST).map(partWords), names.length);

export const newerFormatWords = (version: number): string =>
  `It was written by a newer version of the app (format ${version}). Update the app to open it.`;
