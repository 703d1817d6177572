import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { storeTyping } from '@/stores/diary/typing';
import { Button } from './Button';
import { FieldError } from './Note';

/** The label of each field that holds a value which it could not store. */
const newRefusals = (): StoreApi<Record<string, string | undefined>> => createStore(() => ({}));

const Refusals = createContext(newRefusals());

/** Lets the Save button inside it know of the fields inside it. */
export function Form({ children }: { children: ReactNode }): ReactElement {
  const [refusals] = useState(newRefusals);
  return <Refusals value={refusals}>{children}</Refusals>;
}

/** Holds Save back for as long as a field shows an error, so that what it holds is not dropped unnoticed. */
export function useRefusal(label: string, error: string | undefined): void {
  const refusals = use(Refusals);
  const id = useId();
  const refused = error !== undefined;
  useEffect(() => {
    if (!refused) return undefined;
    refusals.setState({ [id]: label });
    return () => refusals.setState({ [id]: undefined });
  }, [id, label, refusals, refused]);
}

interface SaveProps {
  label?: string;
  /** What a new record still lacks. */
  lacking?: string;
  onSave: () => void;
}

/** Its message stands above it in a pinned footer, where nothing under the finger moves. */
export function SaveButton({ label = 'Save', lacking, onSave }: SaveProps): ReactElement {
  const refused = useStore(use(Refusals), (fields) => Object.values(fields).find(Boolean));
  const [presses, setPresses] = useState(0);
  const problem = refused ? `Correct “${refused}” first.` : lacking;
  // It is judged a render after the press, when the last keystrokes have reached the form.
  const judge = useEffectEvent(() => problem ?? onSave());
  useEffect(() => void (presses > 0 && judge()), [presses]);
  return (
    <>
      {/* New at each press, so that a screen reader says it again. */}
      <FieldError key={presses} message={presses > 0 ? problem : undefined} />
      <Button
        label={label}
        onPress={() => {
          storeTyping();
          setPresses(presses + 1);
        }}
      />
    </>
  );
}
