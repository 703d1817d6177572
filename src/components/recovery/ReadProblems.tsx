import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import type { ReadState } from '@/hooks/useRecords';
import { openDiary } from '@/stores/diary/diary';
import { describeParts } from '@/wording/parts';
import { DamageNote } from './DamageNote';

/** Says which records are missing from the screen, so that a gap is never taken for an empty diary. */
export function ReadProblems({
  failed,
  damaged = [],
}: Pick<ReadState, 'failed'> & Partial<ReadState>): ReactElement {
  return (
    <>
      {failed.length > 0 && (
        <Note tone="error" text={`Could not read ${describeParts(failed)}. Nothing was changed.`}>
          <Button look="outline" label="Retry" onPress={() => void openDiary()} />
        </Note>
      )}
      <DamageNote names={damaged} />
    </>
  );
}
