import type { PartName } from '@/data/diary/parts';
import { writeFailureOf, type WriteFailure } from '@/data/diary/writeFailure';
import type { Rule } from '@/domain/records/fields';
import type { Collection, Records } from '@/domain/records/records';
import type { Timestamp } from '@/domain/time/timestamps';
import type { CarriedSettings } from './carriedSettings';

export const FORMAT = 'vertigo-headache-diary';

const MAX_MEGABYTES = 100;
export const MAX_BYTES = MAX_MEGABYTES * 1_000_000;

export interface Backup {
  exportedAt?: Timestamp;
  records: Records;
  settings: CarriedSettings;
  /** The parts of the diary that could not be read, or not in full, when the file was written. */
  incomplete: PartName[];
}

export interface ReadBackup extends Backup {
  /** The lists and fields that a restore leaves out, such as `meals` or `episodes.mood`. */
  ignored: string[];
}

/** No file of the diary would be small enough to restore. */
export class DiaryTooLargeError extends Error {
  override name = 'DiaryTooLargeError';
}

/** Where a value is in the file. Without a record, `field` is a path from the top. */
export interface Position {
  record?: { collection: Collection; index: number };
  field?: string;
}

/** Why a file is refused. */
export type BackupProblem =
  | { code: 'empty' | 'notUtf8' | 'notJson' | 'foreign' }
  | { code: 'fileTooLarge'; megabytes: number }
  | { code: 'newerFormat'; version: number }
  | { code: 'invalidValue'; at: Position; rule: Rule }
  | { code: 'repeatedId' | 'repeatedDate' | 'unknownMedicine'; at: Position; value: string };

export class BackupError extends Error {
  override name = 'BackupError';
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    super(problem.code, options);
    this.problem = problem;
  }
}

export function checkSize(bytes: number): void {
  if (bytes > MAX_BYTES) throw new BackupError({ code: 'fileTooLarge', megabytes: MAX_MEGABYTES });
}

/** Why a restore, an export or a deletion failed. */
export type DataFailure =
  BackupProblem | { code: 'diaryTooLarge'; megabytes: number } | { code: WriteFailure };

export function failureOf(error: unknown): DataFailure {
  if (error instanceof BackupError) return error.problem;
  if (error instanceof DiaryTooLargeError) return { code: 'diaryTooLarge', megabytes: MAX_MEGABYTES };
  return { code: writeFailureOf(error) };
}
