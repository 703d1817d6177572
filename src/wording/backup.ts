import type { DataFailure, Position } from '@/data/backup/format';
import { MAX_TEXT, type Rule } from '@/domain/records/fields';
import { COLLECTION_WORDS } from './collections';
import { andMore } from './formats';
import { describeParts, newerFormatWords } from './parts';

export const DIARY_RESTORED = 'Diary restored';

const UNKNOWN = 'The device reported an error. Try again.';
const QUOTED_AT_MOST = 40;

export const quoted = (text: string): string =>
  `“${text.slice(0, QUOTED_AT_MOST)}${text.length > QUOTED_AT_MOST ? '…' : ''}”`;

/** "Episode 3: “endedAt”". */
function positionWords({ record, field }: Position): string {
  const where = record ? COLLECTION_WORDS[record.collection].nth(record.index + 1) : 'The file';
  return field ? `${where}: ${quoted(field)}` : where;
}

const RULE_WORDS: Record<Extract<Rule, string>, (value: string) => string> = {
  present: (value) => `${value} is missing.`,
  form: (value) => `${value} has the wrong form.`,
  text: (value) => `${value} must be text.`,
  shortEnough: (value) => `${value} is longer than ${MAX_TEXT} characters.`,
  notEmpty: (value) => `${value} must not be empty.`,
  flag: (value) => `${value} must be true or false.`,
  date: (value) => `${value} must be a date such as 2027-03-10.`,
  timestamp: (value) => `${value} must be a time with its UTC offset, such as 2027-03-10T08:00:00+01:00.`,
  clock: (value) => `${value} must be a time such as 20:30.`,
  phoneNumber: (value) => `${value} must be a phone number.`,
  list: (value) => `${value} must be a list.`,
  version: (value) => `${value} must be a whole number from 1 up.`,
  notBeforeStart: (value) => `${value} is before the start.`,
  threeAnswers: (value) => `${value} must hold at most three answers.`,
};

export function ruleWords(value: string, rule: Rule): string {
  if (typeof rule === 'string') return RULE_WORDS[rule](value);
  return 'options' in rule
    ? `${value} must be one of ${rule.options.join(', ')}.`
    : `${value} must be a number from ${rule.min} to ${rule.max}.`;
}

/** Why a restore, an export or a deletion failed. */
export function failureWords(failure: DataFailure, otherwise = UNKNOWN): string {
  switch (failure.code) {
    case 'empty':
      return 'The file is empty. Copy or download it again.';
    case 'notUtf8':
      return 'The file is not UTF-8 text: it is not a backup from this app, or it is cut off, or an editor changed its encoding. In that case, save it again as UTF-8. For a CSV file or a zip, use Import records.';
    case 'notJson':
      return 'The file is cut off or damaged: it is not valid JSON. Copy or download it again.';
    case 'foreign':
      return 'The file is not a backup from this app. For a CSV file or a zip, use Import records.';
    case 'fileTooLarge':
      return `The file is over ${failure.megabytes} MB, which is the most that a backup can be.`;
    case 'diaryTooLarge':
      return `A backup of this diary would be over ${failure.megabytes} MB, which is the most that one can be.`;
    case 'newerFormat':
      return newerFormatWords(failure.version);
    case 'invalidValue':
      return ruleWords(positionWords(failure.at), failure.rule);
    case 'repeatedId':
      return `${positionWords(failure.at)} repeats the id ${quoted(failure.value)}.`;
    case 'repeatedDate':
      return `${positionWords(failure.at)} repeats the date ${quoted(failure.value)}.`;
    case 'unknownMedicine':
      return `${positionWords(failure.at)} is of an unknown medicine, ${quoted(failure.value)}.`;
    case 'full':
      return 'Storage is full. Free some space, and try again.';
    case 'invalid':
      return 'A record or a setting is not valid.';
    case 'newer':
      return 'A newer version of the app wrote part of the diary. Update the app.';
    case 'unknown':
      return otherwise;
  }
}

export const lacksWords = (parts: readonly string[]): string =>
  `The file lacks what could not be read of ${describeParts(parts)}. Keep your earlier files too.`;

export const onlyHereWords = (count: number): string =>
  count === 1
    ? '1 entry on this device is not in the file.'
    : `${count} entries on this device are not in the file.`;

const NAMED_AT_MOST = 20;
const LONGEST_NAME = 60;

export function ignoredWords(fields: readonly string[]): string {
  const named = fields.slice(0, NAMED_AT_MOST).map((field) => `“${field.slice(0, LONGEST_NAME)}”`);
  return `These lists and fields in the file will be ignored: ${andMore(named, fields.length)}.`;
}
