import { ValiError, getDotPath } from 'valibot';
import { create } from 'zustand';

export interface Failure {
  /** Milliseconds since 1970. */
  at: number;
  /** What the app was doing, in fixed words such as "storing an entry". */
  during: string;
  cause: string;
}

const KEPT = 100;
const LONGEST_CAUSE = 200;

/** Oldest first. It holds no record contents, and is never sent. */
export const useFailureLog = create<{ failures: readonly Failure[] }>(() => ({ failures: [] }));

/** Validators and parsers quote what they refused, which may be a record, so only their verdict is kept. */
function causeOf(error: unknown): string {
  if (error instanceof ValiError) return `Invalid value in ${getDotPath(error.issues[0]) ?? 'the whole'}`;
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const message = error instanceof SyntaxError ? '' : error.message.replace(/["“][^]*["”]/, '…');
  return `${error.name}: ${message}`.slice(0, LONGEST_CAUSE);
}

export function logFailure(during: string, error: unknown): void {
  const failure = { at: Date.now(), during, cause: causeOf(error) };
  useFailureLog.setState(({ failures }) => ({ failures: [...failures.slice(1 - KEPT), failure] }));
}

/** For `catch`, where the app can carry on: it logs the error and gives undefined. */
export const logged =
  (during: string) =>
  (error: unknown): undefined =>
    void logFailure(during, error);
