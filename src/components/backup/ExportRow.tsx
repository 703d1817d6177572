import { useState, type ComponentProps, type ReactElement } from 'react';
import { Note } from '@/components/common/Note';
import { SettingsRow } from '@/components/common/SettingsRow';
import type { PartName } from '@/data/diary/parts';
import { useAttempt } from '@/hooks/useAttempt';
import { lacksWords } from '@/wording/backup';

interface Props extends Pick<ComponentProps<typeof SettingsRow>, 'icon' | 'title' | 'subtitle'> {
  /** Makes and shares the file, and resolves to the parts of the diary that it lacks. */
  share: () => Promise<PartName[]>;
}

/** A row that hands the whole diary over as a file, and says so when that failed or left something out. */
export function ExportRow({ share, subtitle, ...row }: Props): ReactElement {
  const [lacks, setLacks] = useState<PartName[]>([]);
  const { busy, failure, start } = useAttempt('exporting', () => share().then(setLacks));
  return (
    <>
      <SettingsRow {...row} subtitle={busy ? 'Making the file…' : subtitle} disabled={busy} onPress={start} />
      {failure && <Note tone="error" text={`No file was saved. ${failure}`} />}
      {!busy && !failure && lacks.length > 0 && <Note tone="error" text={lacksWords(lacks)} />}
    </>
  );
}
