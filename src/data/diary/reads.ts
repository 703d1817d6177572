import type { Records } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import { logFailure } from '@/services/failureLog';
import { UNDATED_PARTS, type PartName, type Parts } from './parts';
import type { Slot } from './slots';
import type { StoredDiary } from './storedDiary';

/** A part that could not be read is `failed`; one that is missing or partly invalid is `damaged`. */
export type PartRead = { state: 'whole' | 'damaged'; records: Records } | { state: 'failed'; cause: unknown };
export type PartReads = Record<PartName, PartRead>;

export interface SettingsRead {
  settings: Settings;
  damaged: boolean;
}

export interface DiaryRead extends SettingsRead {
  parts: PartReads;
  /** Grows each time the whole diary is replaced or erased. */
  generation: number;
}

/** The records of the parts that could be read. */
export const readableParts = (reads: PartReads): Parts =>
  Object.fromEntries(
    Object.entries(reads).flatMap(([name, read]) => (read.state === 'failed' ? [] : [[name, read.records]])),
  );

export const asRead = ({ value, damaged }: Slot<Records>): PartRead => ({
  state: damaged ? 'damaged' : 'whole',
  records: value,
});

export async function readDiary(diary: StoredDiary, names: readonly PartName[] | 'all'): Promise<DiaryRead> {
  const wanted = names === 'all' ? [...UNDATED_PARTS, ...(await diary.months())] : names;
  const readPart = async (name: PartName): Promise<[PartName, PartRead]> => [
    name,
    await diary.part(name).then(asRead, (cause: unknown): PartRead => {
      logFailure('reading a part', cause);
      return { state: 'failed', cause };
    }),
  ];
  const [{ value, damaged }, parts] = await Promise.all([
    diary.settings(),
    Promise.all(wanted.map(readPart)),
  ]);
  return { settings: value, damaged, parts: Object.fromEntries(parts), generation: diary.generation };
}
