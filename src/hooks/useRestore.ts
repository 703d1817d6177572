import { useState } from 'react';
import { BackupError, type Backup } from '@/data/backup/format';
import { pickFile } from '@/services/files';
import { readWholeDiary, type WholeDiary } from '@/stores/exporting';
import { openBackup, restore } from '@/stores/replacing';

const UNREADABLE = 'The file could not be opened. Copy it to this device, and choose it again.';
const NOT_STORED = 'The backup could not be stored. Check that there is free space, and try again.';

export interface Comparison {
  backup: Backup;
  /** Missing when the diary cannot be read at all. */
  current?: WholeDiary;
  /** From 0 to 1, once the user has confirmed. */
  progress?: number;
}

export interface Restoring {
  checking?: boolean;
  comparison?: Comparison;
  refusal?: string;
  choose: () => void;
  confirm: () => void;
  close: () => void;
}

/** Choosing a file, checking it, and replacing the diary once the user has seen what both hold. */
export function useRestore(): Restoring {
  const [state, setState] = useState<Pick<Restoring, 'checking' | 'comparison' | 'refusal'>>({});

  async function choose(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      setState({ checking: true });
      const backup = await openBackup(file);
      setState({ comparison: { backup, current: await readWholeDiary().catch(() => undefined) } });
    } catch (error) {
      setState({ refusal: error instanceof BackupError ? error.message : UNREADABLE });
    }
  }

  async function confirm(comparison: Comparison): Promise<void> {
    const show = (progress: number): void => setState({ comparison: { ...comparison, progress } });
    show(0);
    await restore(comparison.backup, show).then(
      () => setState({}),
      () => setState({ refusal: NOT_STORED }),
    );
  }

  return {
    ...state,
    choose: () => void choose(),
    confirm: () => void (state.comparison && confirm(state.comparison)),
    close: () => void (state.comparison?.progress === undefined && setState({})),
  };
}
