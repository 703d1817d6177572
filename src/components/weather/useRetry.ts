import { useState } from 'react';

/** Offline a try fails at once, and must still be seen to have happened. */
const LEAST_BUSY_MS = 1_000;

export interface RetryAction {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** A "Try again" button's props, for work that reports its own failure. */
export function useRetry(work: () => Promise<void>): RetryAction {
  const [busy, setBusy] = useState(false);
  function onPress(): void {
    setBusy(true);
    const seen = new Promise((resolve) => setTimeout(resolve, LEAST_BUSY_MS));
    void Promise.all([work(), seen]).finally(() => setBusy(false));
  }
  return { label: busy ? 'Trying…' : 'Try again', disabled: busy, onPress };
}
