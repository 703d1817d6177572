import { ValiError } from 'valibot';
import { NewerVersionError } from './migrations';

/** Why a write failed. Only `invalid` can never succeed when it is tried again. */
export type WriteFailure = 'full' | 'invalid' | 'newer' | 'unknown';

/** What a browser, Android's SQLite and iOS's file system each say. None of the phones' errors has a code. */
const FULL = /quota|disk is full|SQLITE_FULL|ENOSPC|no space|enough space|out of space|Code=640/i;

export function writeFailureOf(error: unknown): WriteFailure {
  if (error instanceof NewerVersionError) return 'newer';
  if (error instanceof ValiError) return 'invalid';
  return FULL.test(String(error)) ? 'full' : 'unknown';
}
