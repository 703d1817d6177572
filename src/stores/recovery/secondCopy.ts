import { repository, secondCopy } from '@/data/diary/deviceRepository';
import { partsCovering, withEdits, type PartName } from '@/data/diary/parts';
import { readableParts } from '@/data/diary/reads';
import { readCopies, type FoundCopy } from '@/data/diary/secondCopy/foundCopy';
import { combineSettings, takeIn } from '@/domain/records/combining';
import { countRecords, mergeRecords } from '@/domain/records/records';
import { switchDiary } from '@/stores/backup/wholeDiary';
import { useClock } from '@/stores/clock';
import { recentRange, useDiary } from '@/stores/diary/diary';

/** Replacing the diary would give up what cannot be read of these parts. */
export class PartsAtRiskError extends Error {
  override name = 'PartsAtRiskError';
  constructor(readonly parts: PartName[]) {
    super();
  }
}

/** The recent parts are always copied, since the app may have died between a save and its copy. */
export const catchUpCopy = (): Promise<void> =>
  secondCopy.catchUp(partsCovering(recentRange(useClock.getState().today)));

/** A copy that a discarded store left behind, if it holds any record. */
export async function findLostDiary(): Promise<FoundCopy | undefined> {
  const folders = await secondCopy.leftBehind();
  if (folders.length === 0) return undefined;
  const found = readCopies(folders);
  if (countRecords(found.records) > 0) return found;
  found.removeRead();
  return undefined;
}

/** Adds the copy's records to whatever has been logged since, all or nothing. */
export const bringBack = (found: FoundCopy): Promise<void> =>
  switchDiary(async () => {
    const { parts } = await repository.read('all');
    const atRisk = Object.keys(parts).filter((name) => parts[name]?.state !== 'whole');
    if (atRisk.length > 0) throw new PartsAtRiskError(atRisk);
    // Replacing the diary drops the edits that failed, so they go in with it.
    const failed = useDiary.getState().unsaved.flatMap((entry) => (entry.failed ? entry.edits : []));
    const since = mergeRecords(Object.values(withEdits(readableParts(parts), failed)));
    await repository.replace(takeIn(found, since), (current) =>
      found.settings ? combineSettings(found.settings, current) : current,
    );
    // The old copy goes only once the new one has had its turn.
    await secondCopy.catchUp([]);
    found.removeRead();
  });
