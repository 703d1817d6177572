import type { Amendment } from '@/data/diary/amendment';
import { repository } from '@/data/diary/deviceRepository';
import { readableParts } from '@/data/diary/reads';
import { countEntries, type Amended } from '@/domain/records/differences';
import { mergeRecords } from '@/domain/records/records';
import { forgetOldDiary, openDiary, openNewDiary, recentRecords, storedMonths } from '@/stores/diary/diary';
import { betweenSaves } from '@/stores/diary/saving';

/** Runs a task that replaces the diary. Screens then show what storage holds, also after a failure, which may have come after the switch. */
export const switchDiary = (task: () => Promise<void>): Promise<void> =>
  betweenSaves(async () => {
    try {
      await task();
      forgetOldDiary();
    } finally {
      await openNewDiary();
    }
  });

/** The diary stays the same one, so earlier Undos, drafts and unsaved entries all stand. */
export const amendDiary = (amendment: Amendment): Promise<Amended> =>
  betweenSaves(() => repository.amend(amendment).finally(openDiary));

/** Reads no further back than it must. */
export async function hasEntries(atLeast: number): Promise<boolean> {
  if (countEntries(recentRecords()) >= atLeast) return true;
  const months = await storedMonths();
  let count = 0;
  for (const month of months.reverse()) {
    const { parts } = await repository.read([month]);
    count += countEntries(mergeRecords(Object.values(readableParts(parts))));
    if (count >= atLeast) return true;
  }
  return false;
}
