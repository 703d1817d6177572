import { useEffect, useRef } from 'react';
import type { Edit } from '@/domain/records/edits';
import { joined, type Change } from '@/domain/records/undo';
import { save } from '@/stores/diary/saving';
import { storeTyping } from '@/stores/diary/typing';
import { changesOf, offerUndo, saveWithUndo } from '@/stores/diary/undo';

export interface EditSession {
  /** Stores at once, and resolves to whether that worked. */
  apply: (...edits: Edit[]) => Promise<boolean>;
  /** Deletes the form's record, with an Undo of its own. */
  remove: (edit: Edit) => void;
}

/** For a form over a stored record. When the form closes, one Undo takes back all that was changed in it. */
export function useEditSession(): EditSession {
  const session = useRef({ changes: [] as Change[], stored: Promise.resolve(true) });
  useEffect(
    () => () => {
      storeTyping();
      const { changes, stored } = session.current;
      void stored.then((done) => done && offerUndo('Changes saved', joined(changes)));
    },
    [],
  );
  return {
    apply(...edits) {
      session.current.changes.push(...changesOf(edits));
      return (session.current.stored = save(...edits));
    },
    remove(edit) {
      void saveWithUndo('Deleted', edit);
      session.current.changes = [];
    },
  };
}
