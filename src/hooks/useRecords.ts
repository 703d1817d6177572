import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { UNDATED_PARTS, partsCovering, type PartName } from '@/data/diary/parts';
import { mergeRecords, type Records } from '@/domain/records/records';
import type { DateRange, MonthKey } from '@/domain/time/dates';
import { logFailure } from '@/services/failureLog';
import { useClock } from '@/stores/clock';
import { loadParts, recentRange, storedMonths, useDiary } from '@/stores/diary/diary';

export interface ReadState {
  loading: boolean;
  /** Parts that could not be read this time. Their records are missing, so never show the result as "nothing". */
  failed: PartName[];
  /** Parts that are missing, or of which only some records could be understood. */
  damaged: PartName[];
}

export interface LoadedRecords extends ReadState {
  /** Everything in the range and some around it, and all medicines and appointments. Locked records are included. */
  records: Records;
}

function useParts(names: readonly PartName[]): LoadedRecords {
  const parts = useDiary(useShallow(({ view }) => names.flatMap((name) => view[name] ?? [])));
  const states = useDiary(useShallow(({ reads }) => names.map((name) => reads[name]?.state)));
  useEffect(() => void loadParts(names), [names, states]);
  const records = useMemo(() => mergeRecords(parts), [parts]);
  return useMemo(
    () => ({
      records,
      loading: states.includes(undefined),
      failed: names.filter((_, index) => states[index] === 'failed'),
      damaged: names.filter((_, index) => states[index] === 'damaged'),
    }),
    [names, records, states],
  );
}

/** Reads the records that touch a range, and follows every change to them. */
export const useRecords = ({ from, to }: DateRange): LoadedRecords =>
  useParts(useMemo(() => partsCovering({ from, to }), [from, to]));

/** The last 30 days, which launch has already read. */
export const useRecentRecords = (): LoadedRecords => useRecords(recentRange(useClock(({ today }) => today)));

/** Medicines, appointments and the running spell. */
export const useUndatedRecords = (): LoadedRecords => useParts(UNDATED_PARTS);

interface StoredMonths {
  /** The months that hold records, earliest first; undefined until they are known. */
  months?: MonthKey[];
  failed: boolean;
}

export function useStoredMonths(): StoredMonths {
  const revision = useDiary((state) => state.revision);
  const [found, setFound] = useState<StoredMonths>({ failed: false });
  useEffect(() => {
    storedMonths().then(
      (months) =>
        setFound((old) =>
          !old.failed && old.months?.join() === months.join() ? old : { months, failed: false },
        ),
      (error: unknown) => {
        logFailure('listing the months', error);
        setFound((old) => ({ ...old, failed: true }));
      },
    );
  }, [revision]);
  return found;
}

/** Reads the whole diary, or only its `latest` so many months. */
export function useAllRecords(latest = Infinity): LoadedRecords & { hasOlder: boolean } {
  const { months, failed } = useStoredMonths();
  const loaded = useParts(
    useMemo(() => [...UNDATED_PARTS, ...(months ?? []).slice(-latest).reverse()], [months, latest]),
  );
  return {
    ...loaded,
    loading: loaded.loading || (!months && !failed),
    failed: failed ? [...loaded.failed, 'index'] : loaded.failed,
    hasOlder: (months?.length ?? 0) > latest,
  };
}
