import type { ReactElement } from 'react';
import { DamageNote } from '@/components/backup/DamageNote';
import { describeParts } from '@/data/parts';
import type { ReadState } from '@/hooks/useRecords';
import { openDiary } from '@/stores/diary';
import { Button } from './Button';
import { Note } from './Note';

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
