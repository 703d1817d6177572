import type { DateOrder, Readings } from '@/domain/import/dateCells';
import type { LengthUnit, Scale } from '@/domain/import/numberCells';
import type { RowCause } from '@/domain/import/problems';
import type { Kind } from '@/domain/records/records';
import type { Timestamp } from '@/domain/time/timestamps';
import type { Role } from './columns';

const MAX_MEGABYTES = 20;
const MAX_ROWS = 100_000;

/** Why a whole file is refused. */
export type ImportProblem =
  | {
      code:
        | 'empty'
        | 'excel'
        | 'numbers'
        | 'openDocument'
        | 'pdf'
        | 'notUtf8'
        | 'otherJson'
        | 'brokenZip'
        | 'noTable'
        | 'severalTables';
    }
  | { code: 'tooLarge' | 'unpacksTooLarge'; megabytes: number }
  | { code: 'tooManyRows'; rows: number }
  | { code: 'openQuote'; line: number };

export class ImportError extends Error {
  override name = 'ImportError';
  constructor(
    readonly problem: ImportProblem,
    options?: ErrorOptions,
  ) {
    super(problem.code, options);
  }
}

export function checkBytes(bytes: number, code: 'tooLarge' | 'unpacksTooLarge' = 'tooLarge'): void {
  if (bytes > MAX_MEGABYTES * 1_000_000) throw new ImportError({ code, megabytes: MAX_MEGABYTES });
}

export function checkRows(rows: number): void {
  if (rows > MAX_ROWS) throw new ImportError({ code: 'tooManyRows', rows: MAX_ROWS });
}

/** Room for the empty rows and titles that do not count towards the limit. */
export const MOST_LINES = 3 * MAX_ROWS;

export interface Unreadable {
  /** Its name in a zip. */
  file?: string;
  line: number;
  cause: RowCause;
}

/** What the user has said about a file. */
export interface Answers {
  roles?: readonly Role[];
  order?: DateOrder;
  kind?: Kind;
  unit?: LengthUnit;
  scale?: Scale;
}

/** What the file leaves open. Each stays on screen once it is answered. */
export interface Questions {
  /** Some of the dates that are in doubt. */
  order?: Readings[];
  kind?: boolean;
  unit?: boolean;
  scale?: boolean;
}

export interface Surroundings {
  now: Timestamp;
  zone: string;
  /** It is waited for, so that a screen can be drawn meanwhile. */
  onProgress?: (share: number) => void | Promise<void>;
}
