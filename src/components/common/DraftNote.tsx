import type { ReactElement } from 'react';
import type { Draft } from '@/hooks/useDraft';
import { Button } from './Button';
import { Note } from './Note';

/** Says that a form is not blank, so that an old draft is never saved as something that happened now. */
export function DraftNote({
  draft,
}: {
  draft: Pick<Draft<unknown>, 'resumed' | 'take'>;
}): ReactElement | null {
  return draft.resumed ? (
    <Note icon="create-outline" text="This is what you began earlier. It is not saved yet.">
      <Button look="outline" label="Start again" onPress={draft.take} />
    </Note>
  ) : null;
}
