import type { ReactElement } from 'react';
import { describeParts } from '@/data/parts';
import type { ReadState } from '@/hooks/useRecords';
import { openDiary } from '@/stores/diary';
import { Button } from './Button';
import { Note } from './Note';

/** Says which records are missing from the screen, so that a gap is never taken for an empty diary. */
export function ReadProblems({ failed, damaged }: Omit<ReadState, 'loading'>): ReactElement {
  return (
    <>
      {failed.length > 0 && (
        <Note tone="error" text={`Could not read ${describeParts(failed)}. Nothing was changed.`}>
          <Button look="outline" label="Retry" onPress={() => void openDiary()} />
        </Note>
      )}
      {damaged.length > 0 && (
        <Note
          tone="amber"
          text={`Part of ${describeParts(damaged)} is damaged and cannot be shown. It is kept as it is, and you can go on logging.`}
        />
      )}
    </>
  );
}
