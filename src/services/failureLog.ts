import * as v from 'valibot';
import { create } from 'zustand';
import { HOUR_MS } from '@/domain/time/timestamps';

export const FAILURE = v.object({
  /** When it last happened, in milliseconds since 1970. */
  at: v.pipe(v.number(), v.minValue(0), v.maxValue(8.64e15)),
  /** What the app was doing, in fixed words such as "storing an entry". */
  during: v.string(),
  cause: v.string(),
});

export type Failure = v.InferOutput<typeof FAILURE>;

const KEPT = 50;
const LONGEST_CAUSE = 160;

/** Where a message begins to quote something: a text, a structure, an address or a second line. */
const QUOTATION = /(["“„«`{[<\n]|\B['‘]|\S*[/\\])[^]*/;
/** Any figure but a code such as 503 could be a date, a time, a place or a dose. */
const FIGURE = /(code |#)?\d[\d.,:+TZ-]*/gi;

/** Oldest first. It holds no record contents, and is never sent. */
export const useFailureLog = create<{ failures: readonly Failure[] }>(() => ({ failures: [] }));

/** Errors quote what they refused, which may be a record, so only their verdict is kept. */
function causeOf(error: unknown): string {
  // Keys below the first can be the user's own words.
  if (v.isValiError(error)) return `Invalid value in ${String(error.issues[0].path?.[0].key ?? 'the whole')}`;
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  if (error instanceof SyntaxError) return error.name;
  const verdict = error.message
    .replace(QUOTATION, '…')
    .replace(FIGURE, (figure, code?: string) => (code ? figure : '#'));
  return `${error.name}: ${verdict}`.slice(0, LONGEST_CAUSE);
}

const isSame = (a: Failure, b: Failure): boolean => a.during === b.during && a.cause === b.cause;

/** Keeps the latest of each kind, so that being offline for a week pushes nothing else out. */
export const collapsed = (failures: readonly Failure[]): Failure[] =>
  [...failures]
    .sort((a, b) => a.at - b.at)
    .filter((failure, index, all) => !all.slice(index + 1).some((later) => isSame(failure, later)))
    .slice(-KEPT);

export function logFailure(during: string, error: unknown): void {
  const failure = { at: Date.now(), during, cause: causeOf(error) };
  const { failures } = useFailureLog.getState();
  // Each change is stored, and a device with no haptic motor fails at every tap.
  if (failures.some((known) => isSame(known, failure) && failure.at - known.at < HOUR_MS)) return;
  useFailureLog.setState({ failures: collapsed([...failures, failure]) });
}

/** For `catch`, where the app can carry on: it logs the error and gives undefined. */
export const logged =
  (during: string) =>
  (error: unknown): undefined =>
    void logFailure(during, error);
