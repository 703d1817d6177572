import { BackupError, DiaryTooLargeError, MAX_MEGABYTES } from '@/data/backup/format';
import { writeFailureOf, type WriteFailure } from '@/data/diary/writeFailure';

const CAUSES: Record<Exclude<WriteFailure, 'unknown'>, string> = {
  full: 'Storage is full. Free some space, and try again.',
  invalid: 'A record or a setting is not valid.',
  newer: 'A newer version of the app wrote part of the diary. Update the app.',
};
const UNKNOWN = 'The device reported an error. Try again.';

/** Why a restore, an export or a deletion failed. */
export function failureWords(error: unknown, otherwise = UNKNOWN): string {
  if (error instanceof BackupError) return error.message;
  if (error instanceof DiaryTooLargeError)
    return `A backup of this diary would be over ${MAX_MEGABYTES} MB, which is the most that one can be.`;
  const failure = writeFailureOf(error);
  return failure === 'unknown' ? otherwise : CAUSES[failure];
}

const NAMED_AT_MOST = 20;
const LONGEST_NAME = 60;

export function ignoredWords(fields: readonly string[]): string {
  const named = fields.slice(0, NAMED_AT_MOST).map((field) => `“${field.slice(0, LONGEST_NAME)}”`);
  const more = fields.length - named.length;
  return `These lists and fields in the file will be ignored: ${named.join(', ')}${more > 0 ? ` and ${more} more` : ''}.`;
}
