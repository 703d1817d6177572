import { useState, type ComponentProps, type ReactElement } from 'react';
import { Note } from '@/components/common/Note';
import { SettingsRow } from '@/components/common/SettingsRow';
import { BackupError } from '@/data/backup/format';
import { describeParts, type PartName } from '@/data/parts';

const ADVICE = 'Check that there is free space, and try again.';

interface Props extends Pick<ComponentProps<typeof SettingsRow>, 'icon' | 'title' | 'subtitle'> {
  /** Makes and shares the file, and resolves to the parts of the diary that it lacks. */
  share: () => Promise<PartName[]>;
}

/** A row that hands the whole diary over as a file, and says so when that failed or left something out. */
export function ExportRow({ share, subtitle, ...row }: Props): ReactElement {
  const [state, setState] = useState<{ making?: boolean; lacks?: PartName[]; failure?: string }>({});
  const start = (): void => {
    setState({ making: true });
    share().then(
      (lacks) => setState({ lacks }),
      (error: unknown) => setState({ failure: error instanceof BackupError ? error.message : ADVICE }),
    );
  };
  return (
    <>
      <SettingsRow
        {...row}
        subtitle={state.making ? 'Making the file…' : subtitle}
        disabled={state.making}
        onPress={start}
      />
      {state.failure && <Note tone="error" text={`No file was saved. ${state.failure}`} />}
      {state.lacks && state.lacks.length > 0 && (
        <Note
          tone="error"
          text={`The file lacks what could not be read of ${describeParts(state.lacks)}. Keep your earlier files too.`}
        />
      )}
    </>
  );
}
