import type { PartName } from '@/data/diary/parts';
import type { Records } from '@/domain/records/records';
import type { Timestamp } from '@/domain/time/timestamps';
import type { CarriedSettings } from './carriedSettings';

export const FORMAT = 'vertigo-headache-diary';

export const MAX_MEGABYTES = 100;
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

/** Its message names the cause, in words for the user. */
export class BackupError extends Error {}

export function checkSize(bytes: number): void {
  if (bytes > MAX_BYTES)
    throw new BackupError(`The file is over ${MAX_MEGABYTES} MB, which is the most that a backup can be.`);
}
