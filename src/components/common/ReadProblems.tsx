import { NavigationRouteContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { DamageNote } from '@/components/backup/DamageNote';
import { DiaryHealth } from '@/components/backup/DiaryHealth';
import { describeParts } from '@/data/parts';
import type { ReadState } from '@/hooks/useRecords';
import { openDiary } from '@/stores/diary';
import { Button } from './Button';
import { Note } from './Note';

/** Says which records are missing from the screen, so that a gap is never taken for an empty diary. */
export function ReadProblems({ failed, damaged }: Omit<ReadState, 'loading'>): ReactElement {
  // Home is the one screen that everybody sees, so it speaks for the whole diary.
  const onHome = use(NavigationRouteContext)?.name === 'Home';
  return (
    <>
      {failed.length > 0 && (
        <Note tone="error" text={`Could not read ${describeParts(failed)}. Nothing was changed.`}>
          <Button look="outline" label="Retry" onPress={() => void openDiary()} />
        </Note>
      )}
      {onHome ? <DiaryHealth /> : <DamageNote names={damaged} />}
    </>
  );
}
