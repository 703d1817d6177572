import { useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/common/Button';
import { FieldError, Note } from '@/components/common/Note';
import { SETTINGS } from '@/data/diary/parts';
import { useAttempt } from '@/hooks/useAttempt';
import { useDiary } from '@/stores/diary/diary';
import { useSettings } from '@/stores/diary/settings';
import { dismissMended, followHealth, useMended } from '@/stores/recovery/damage';
import { describeParts } from '@/wording/parts';
import { DamageNote } from './DamageNote';
import { ExportAsItIs } from './ExportAsItIs';

function MendedNote(): ReactElement | null {
  const names = useMended((state) => state.names);
  const { busy, failure, start } = useAttempt('dismissing a mending', dismissMended);
  return names.length > 0 ? (
    <Note
      text={`This phone’s storage lost or damaged ${describeParts(names)}. The app mended that from its second copy. Check that your latest changes are there.`}
    >
      <Button look="outline" label="Got it" disabled={busy} onPress={start} />
      <FieldError message={failure} />
      <ExportAsItIs />
    </Note>
  ) : null;
}

/** What was mended, and what could not be, anywhere in the diary. */
export function DiaryHealth(): ReactElement {
  const generation = useDiary((state) => state.generation);
  useEffect(followHealth, [generation]);
  const parts = useDiary(
    useShallow(({ reads }) => Object.keys(reads).filter((name) => reads[name]?.state === 'damaged')),
  );
  const settingsDamaged = useSettings(({ damaged }) => damaged);
  return (
    <>
      <MendedNote />
      <DamageNote names={settingsDamaged ? [...parts, SETTINGS] : parts} />
    </>
  );
}
