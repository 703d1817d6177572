import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { UnsavedBar } from '@/components/common/StatusBars';
import { NewerVersionError } from '@/data/diary/migrations';
import { AmbiguousDiaryError } from '@/data/diary/storedDiary';
import { KINDS } from '@/domain/records/records';
import { useLogAction } from '@/hooks/useLogAction';
import { openDiary, useDiary } from '@/stores/diary/diary';
import { LOG_WORDS } from '@/wording/labels';
import { newerFormatWords } from '@/wording/parts';
import { Trouble } from './Trouble';

function causeWords(cause: unknown): string {
  if (cause instanceof AmbiguousDiaryError)
    return ' Two diaries are stored, and the note of which is in use is damaged.';
  if (cause instanceof NewerVersionError) return ` (${newerFormatWords(cause.version)})`;
  return cause instanceof Error ? ` (${cause.message})` : '';
}

/** The diary could not be opened. A tap still notes its time, and is stored when storage answers again. */
export function StorageTrouble({ restore }: { restore: ReactNode }): ReactElement {
  const slow = useDiary(({ status }) => status === 'slow');
  const cause = useDiary((state) => causeWords(state.cause));
  const log = useLogAction();
  return (
    <Trouble
      title={slow ? 'Still opening your diary' : 'Your diary could not be read'}
      message={slow ? 'The device’s storage is slow to answer.' : `Nothing was changed or deleted.${cause}`}
      onRetry={() => void openDiary()}
    >
      <UnsavedBar />
      {KINDS.map((kind) => (
        <Button key={kind} look="outline" label={LOG_WORDS[kind]} onPress={() => log(kind)} />
      ))}
      {!slow && restore}
    </Trouble>
  );
}
