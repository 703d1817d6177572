import { useEffect, useMemo } from 'react';
import { partsCovering } from '@/data/diary/parts';
import { shownDay, type ShownDay } from '@/domain/access/shownDays';
import { daysOf, type Day } from '@/domain/counts/days';
import { changesIn, type CourseChange } from '@/domain/medicines/courses';
import { monthOf, shiftMonth, type DateRange } from '@/domain/time/dates';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { useRecords, type ReadState } from '@/hooks/useRecords';
import { loadParts } from '@/stores/diary/diary';

export interface ShownDays extends ReadState {
  /** One for each date, with the history lock applied. */
  days: ShownDay[];
  /** The same dates with their locked entries. For day counts only. */
  countable: Day[];
  /** False while records may be missing, when a blank day must not be called "not recorded". */
  complete: boolean;
}

export function useShownDays({ from, to }: DateRange): ShownDays {
  const { records, ...state } = useRecords({ from, to });
  const firstOpen = useFirstOpenDate();
  const countable = useMemo(() => daysOf(records, { from, to }), [records, from, to]);
  const days = useMemo(() => countable.map((day) => shownDay(day, firstOpen)), [countable, firstOpen]);
  return { ...state, days, countable, complete: !state.loading && state.failed.length === 0 };
}

export function useCourseChanges({ from, to }: DateRange): CourseChange[] {
  const medications = useMedicineNames();
  return useMemo(() => changesIn(medications, { from, to }), [medications, from, to]);
}

/** Reads the months on either side ahead of time, so that a step to one of them draws once and whole. */
export function useReadAround({ from, to }: DateRange): void {
  useEffect(() => {
    const around = { from: `${shiftMonth(monthOf(from), -2)}-01`, to: `${shiftMonth(monthOf(to), 1)}-01` };
    void loadParts(partsCovering(around));
  }, [from, to]);
}
