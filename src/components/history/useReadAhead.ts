import { useEffect, useMemo } from 'react';
import { partsCovering } from '@/data/diary/parts';
import type { RowTexts } from '@/domain/history/entrySearch';
import { yearEnding } from '@/domain/history/years';
import type { MonthKey } from '@/domain/time/dates';
import { afterPaint } from '@/services/device/paint';
import { loadParts, recordsIn, useDiary } from '@/stores/diary/diary';

/** Few enough that a tap never waits long for its turn. */
const MONTHS_AT_A_TIME = 6;

/** Reads months in the background, the latest first. Given `texts`, it makes them ready to be searched as well. */
export function useReadAhead(months: readonly MonthKey[] | undefined, texts?: RowTexts): void {
  useEffect(() => {
    const left = [...(months ?? [])];
    async function read(): Promise<void> {
      const batch = left.splice(-MONTHS_AT_A_TIME);
      await loadParts(batch);
      if (texts) {
        const { episodes, doses, warningSigns, dailyLogs } = recordsIn(useDiary.getState().view, batch);
        episodes.forEach(texts.episodes);
        doses.forEach(texts.doses);
        warningSigns.forEach(texts.warningSigns);
        dailyLogs.forEach(texts.dailyLogs);
      }
      if (left.length > 0) cancel = afterPaint(() => void read());
    }
    let cancel = afterPaint(() => void read());
    return () => {
      cancel();
      left.length = 0;
    };
  }, [months, texts]);
}

/** Reads the twelve months that end with `last`, so that the year view draws once and whole. */
export function useReadYear(last: MonthKey): void {
  useReadAhead(useMemo(() => partsCovering(yearEnding(last)), [last]));
}
