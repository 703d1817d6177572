import { useState } from 'react';
import { failureOf } from '@/data/backup/format';
import { logFailure } from '@/services/failureLog';
import { failureWords } from '@/wording/backup';

interface Attempt {
  busy?: boolean;
  /** Why the last try failed, in words. */
  failure?: string;
  start: () => void;
}

/** Runs what a button does. `during` names it in the failure log. */
export function useAttempt(during: string, work: () => Promise<unknown>): Attempt {
  const [state, setState] = useState<Omit<Attempt, 'start'>>({});
  function start(): void {
    setState({ busy: true });
    work().then(
      () => setState({}),
      (error: unknown) => {
        logFailure(during, error);
        setState({ failure: failureWords(failureOf(error)) });
      },
    );
  }
  return { ...state, start };
}
