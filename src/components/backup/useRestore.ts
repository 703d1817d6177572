import { useState } from 'react';
import { BackupError, type ReadBackup } from '@/data/backup/format';
import { pickFile } from '@/services/device/files';
import { logFailure, logged } from '@/services/failureLog';
import { readWholeDiary, type WholeDiary } from '@/stores/backup/exporting';
import { openBackup, restore } from '@/stores/backup/replacing';

export interface Comparison {
  backup: ReadBackup;
  /** Missing when the diary cannot be read at all. */
  current?: WholeDiary;
  /** From 0 to 1, once the user has confirmed. */
  progress?: number;
}

export interface Restoring {
  checking?: boolean;
  comparison?: Comparison;
  refusal?: { during: 'checking' | 'storing'; error: unknown };
  choose: () => void;
  /** With `keep`, the device's entries stay beside the file's. */
  confirm: (keep: boolean) => void;
  close: () => void;
}

/** Choosing a file, checking it, and replacing the diary once the user has seen what both hold. */
export function useRestore(): Restoring {
  const [state, setState] = useState<Pick<Restoring, 'checking' | 'comparison' | 'refusal'>>({});

  function refuse(during: 'checking' | 'storing', error: unknown): void {
    // A wrong file is no fault of the app, and the dialog names its cause.
    if (!(error instanceof BackupError)) logFailure(`${during} a backup`, error);
    setState({ refusal: { during, error } });
  }

  async function choose(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      setState({ checking: true });
      const backup = await openBackup(file);
      setState({
        comparison: { backup, current: await readWholeDiary().catch(logged('counting the diary')) },
      });
    } catch (error) {
      refuse('checking', error);
    }
  }

  async function confirm(comparison: Comparison, keep: boolean): Promise<void> {
    const show = (progress: number): void => setState({ comparison: { ...comparison, progress } });
    show(0);
    await restore(comparison.backup, show, keep).then(
      () => setState({}),
      (error: unknown) => refuse('storing', error),
    );
  }

  return {
    ...state,
    choose: () => void choose(),
    confirm: (keep) => void (state.comparison && confirm(state.comparison, keep)),
    close: () => void (state.comparison?.progress === undefined && setState({})),
  };
}
