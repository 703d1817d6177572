import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { sameAnswers } from '@/domain/records/answers';
import { waitingText } from '@/stores/diary/typing';

/** Storing each keystroke would write a month, and draw every screen, several times a second. */
const TYPING_MS = 400;

interface Options<T, P> {
  /** Why a value cannot be stored. */
  check?: (value: T) => P | undefined;
  /** What is stored for a value, such as the text without the spaces around it. */
  tidy?: (value: T) => T;
  /** Gathers keystrokes for a moment. They are stored sooner when the form closes or the app leaves the front. */
  typed?: boolean;
}

export interface Field<T, P> {
  value: T;
  problem?: P;
  onChange: (value: T) => void;
}

/** A field that stores as it goes. It shows what is stored, except while it holds something newer or refused. */
export function useField<T, P = never>(
  stored: T,
  store: (value: T) => void,
  { check, tidy = (value) => value, typed }: Options<T, P> = {},
): Field<T, P> {
  const [entered, setEntered] = useState<{ value: T; problem?: P; waiting?: boolean; over: T }>();
  const latestStore = useRef(store);
  useLayoutEffect(() => {
    latestStore.current = store;
  });
  const waiting = useRef<{ value: T; flush: () => void }>(undefined);
  useEffect(() => () => waiting.current?.flush(), []);

  function gather(value: T): void {
    if (waiting.current) return void (waiting.current.value = value);
    const timer = setTimeout(flush, TYPING_MS);
    const batch = (waiting.current = { value, flush });
    waitingText.add(flush);
    function flush(): void {
      clearTimeout(timer);
      waitingText.delete(flush);
      waiting.current = undefined;
      setEntered((old) => old && { ...old, waiting: false, over: batch.value });
      latestStore.current(batch.value);
    }
  }

  function onChange(value: T): void {
    const problem = check?.(value);
    setEntered({ value, problem, waiting: typed && problem === undefined, over: stored });
    if (problem === undefined) (typed ? gather : store)(tidy(value));
  }

  const holds =
    entered &&
    (entered.waiting ||
      sameAnswers(stored, entered.problem === undefined ? tidy(entered.value) : entered.over));
  return holds ? { value: entered.value, problem: entered.problem, onChange } : { value: stored, onChange };
}
