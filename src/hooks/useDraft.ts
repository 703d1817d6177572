import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { withEdits } from '@/data/diary/parts';
import { put, type Edit } from '@/domain/records/edits';
import { COLLECTIONS, RECORD_SCHEMAS, mergeRecords, noRecords, type Records } from '@/domain/records/records';
import { keepDraft, readDraft, useDrafts } from '@/stores/diary/drafts';
import { storeTyping } from '@/stores/diary/typing';
import { saveWithUndo } from '@/stores/diary/undo';

export interface Draft<T> {
  value: T;
  change: (update: (value: T) => T) => void;
  /** The form opened on what an earlier visit left. */
  resumed: boolean;
  /** Ends the draft, and gives what it held. */
  take: () => T;
}

/** What is entered in a form for something new. It is back when the form next opens, even after a kill. */
export function useDraft<T>(name: string, schema: v.GenericSchema<unknown, T>, makeBlank: () => T): Draft<T> {
  const [blank, setBlank] = useState(makeBlank);
  const [resumed, setResumed] = useState(false);
  useEffect(() => void readDraft(name, schema).then(setResumed), [name, schema]);
  const latest = (): T => (useDrafts.getState()[name] as T | null | undefined) ?? blank;
  return {
    value: (useDrafts((drafts) => drafts[name]) as T | null | undefined) ?? blank,
    change: (update) => keepDraft(name, update(latest())),
    resumed,
    take() {
      storeTyping();
      const value = latest();
      keepDraft(name, undefined);
      setBlank(makeBlank);
      setResumed(false);
      return value;
    },
  };
}

const RECORDS = v.object(
  Object.fromEntries(COLLECTIONS.map((name) => [name, v.optional(v.array(RECORD_SCHEMAS[name]), [])])),
) as v.GenericSchema as v.GenericSchema<unknown, Records>;

export interface RecordsDraft extends Draft<Records> {
  /** Takes the same edits as a stored record does, so that one form serves both. */
  apply: (...edits: Edit[]) => void;
  /** Puts the records in the diary. */
  submit: () => void;
}

/** A draft of new records. */
export function useRecordsDraft(name: string, makeBlank: () => Partial<Records>): RecordsDraft {
  const draft = useDraft(name, RECORDS, () => ({ ...noRecords(), ...makeBlank() }));
  return {
    ...draft,
    apply: (...edits) =>
      draft.change((records) => mergeRecords(Object.values(withEdits({ records }, edits)))),
    submit() {
      const records = draft.take();
      void saveWithUndo(
        'Saved',
        ...COLLECTIONS.flatMap((name) => records[name].map((record) => put(name, record))),
      );
    },
  };
}
