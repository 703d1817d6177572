import { useShallow } from 'zustand/react/shallow';
import { keyOf, type Collection, type Dose, type RecordOf } from '@/domain/records/records';
import { instantOf } from '@/domain/time/timestamps';
import { useDiary } from '@/stores/diary/diary';

/** Follows a record to whichever month an edit moves it. Undefined once it is deleted. */
export const useStoredRecord = <C extends Collection>(collection: C, key: string): RecordOf<C> | undefined =>
  useDiary(({ view }) =>
    Object.values(view)
      .flatMap((part): RecordOf<C>[] => part[collection])
      .find((record) => keyOf(record) === key),
  );

/** An episode's doses in all the months that have been read, earliest first. */
export const useDosesOf = (episodeId: string): Dose[] =>
  useDiary(
    useShallow(({ view }) =>
      Object.values(view)
        .flatMap(({ doses }) => doses.filter((dose) => dose.episodeId === episodeId))
        .sort((a, b) => instantOf(a.takenAt) - instantOf(b.takenAt)),
    ),
  );
