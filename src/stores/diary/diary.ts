import pLimit from 'p-limit';
import { create } from 'zustand';
import { repository } from '@/data/diary/deviceRepository';
import { partsCovering, UNDATED_PARTS, withEdits, type PartName, type Parts } from '@/data/diary/parts';
import { readableParts, type PartReads } from '@/data/diary/reads';
import type { WriteFailure } from '@/data/diary/writeFailure';
import { isRunning } from '@/domain/logging/episodes';
import type { Edit } from '@/domain/records/edits';
import { mergeRecords, type Episode, type Records } from '@/domain/records/records';
import { windowEndingToday, type DateKey, type DateRange, type MonthKey } from '@/domain/time/dates';
import { dateOf } from '@/domain/time/timestamps';
import { logFailure } from '@/services/failureLog';
import { useClock } from '@/stores/clock';
import { hideToasts } from '@/stores/toast';
import { forgetUnsavedSettings, receiveSettings } from './settings';

/** Edits that belong together and are not yet stored. */
export interface Unsaved {
  edits: readonly Edit[];
  /** The one that a message names. */
  about: Edit;
  /** Why the last try failed. */
  failed?: WriteFailure;
}

interface DiaryState {
  status: 'opening' | 'slow' | 'open' | 'failed';
  /** Why the diary could not be opened. */
  cause?: unknown;
  /** The parts that were read so far. */
  reads: PartReads;
  unsaved: readonly Unsaved[];
  /** What screens show: the parts that were read, with unsaved edits made. */
  view: Parts;
  /** Grows whenever the stored diary may have changed. */
  revision: number;
  /** Grows each time the whole diary is replaced or erased. */
  generation?: number;
}

const SLOW_MS = 2_000;
const RECENT_DAYS = 30;
/** Reading many parts is split up, so that a tap never waits long for its turn. */
const PARTS_PER_READ = 24;

export const useDiary = create<DiaryState>(() => ({
  status: 'opening',
  reads: {},
  unsaved: [],
  view: {},
  revision: 0,
}));

const beingRead = new Set<PartName>();

/** What launch reads, whatever the diary's size. */
export const recentRange = (today: DateKey): DateRange => windowEndingToday(today, RECENT_DAYS);

const viewOf = (reads: PartReads, unsaved: readonly Unsaved[]): Parts =>
  withEdits(
    readableParts(reads),
    unsaved.flatMap(({ edits }) => edits),
  );

export function updateDiary(update: (state: DiaryState) => Partial<Omit<DiaryState, 'view'>>): void {
  useDiary.setState((state) => {
    const next = { ...state, ...update(state) };
    return { ...next, view: viewOf(next.reads, next.unsaved) };
  });
}

/** Drops whatever could bring a record of a replaced diary back: failed edits, and Undo. Newer taps stay. */
export function forgetOldDiary(): void {
  hideToasts();
  forgetUnsavedSettings();
  updateDiary(({ unsaved }) => ({ unsaved: unsaved.filter(({ failed }) => !failed) }));
}

/** Reads the recent parts and these. Others that were read stay, unless the whole diary may have been replaced. */
async function readAgain(names: readonly PartName[], replaced = false): Promise<void> {
  const slow = setTimeout(
    () => useDiary.setState(({ status }) => ({ status: status === 'opening' ? 'slow' : status })),
    SLOW_MS,
  );
  try {
    // UTC's date is near enough here, so Home's first paint needs no time zone.
    const wanted = new Set([...partsCovering(recentRange(dateOf(new Date().toISOString()))), ...names]);
    const { parts, generation, ...settings } = await repository.read([...wanted]);
    const known = useDiary.getState().generation ?? generation;
    if (generation > known) forgetOldDiary();
    receiveSettings(settings);
    updateDiary(({ reads, revision }) => ({
      status: 'open',
      cause: undefined,
      reads: generation === known && !replaced ? { ...reads, ...parts } : parts,
      revision: revision + 1,
      generation,
    }));
  } catch (cause) {
    logFailure('opening the diary', cause);
    updateDiary(() => ({ status: 'failed', cause }));
  } finally {
    clearTimeout(slow);
  }
}

/** Opens the diary, or reads all that was read again, for Retry. */
export const openDiary = (): Promise<void> => readAgain(Object.keys(useDiary.getState().reads));

/** Opens a diary that may have been replaced. Screens then fetch the older parts that they need. */
export const openNewDiary = (): Promise<void> => readAgain([], true);

/** Reads those of the parts that have not been read yet. */
export async function loadParts(names: readonly PartName[]): Promise<void> {
  const missing = names.filter((name) => !(name in useDiary.getState().reads) && !beingRead.has(name));
  if (missing.length === 0) return;
  missing.forEach((name) => beingRead.add(name));
  for (let start = 0; start < missing.length; start += PARTS_PER_READ) {
    const batch = missing.slice(start, start + PARTS_PER_READ);
    const parts = await repository.read(batch).then(
      (read) => read.parts,
      (cause: unknown): PartReads => {
        logFailure('reading older parts', cause);
        return Object.fromEntries(batch.map((name) => [name, { state: 'failed', cause }]));
      },
    );
    batch.forEach((name) => beingRead.delete(name));
    updateDiary(({ reads }) => ({ reads: { ...reads, ...parts } }));
  }
}

export const storedMonths = (): Promise<MonthKey[]> => repository.months();

export const recordsIn = (view: Parts, names: readonly PartName[]): Records =>
  mergeRecords(names.flatMap((name) => view[name] ?? []));

export const runningSpell = (): Episode | undefined =>
  recordsIn(useDiary.getState().view, UNDATED_PARTS).episodes.find(isRunning);

export const recentRecords = (): Records =>
  recordsIn(useDiary.getState().view, partsCovering(recentRange(useClock.getState().today)));

/** Shows what other browser tabs write, and what is mended. A burst of writes leads to one more read, not one each. */
export function followOtherTabs(): () => void {
  let waiting: Set<PartName> | undefined;
  const inTurn = pLimit(1);
  return repository.watch((names) => {
    if (waiting) return names.forEach((name) => waiting?.add(name));
    const changed = (waiting = new Set(names));
    void inTurn(() => {
      waiting = undefined;
      return readAgain([...changed].filter((name) => name in useDiary.getState().reads));
    });
  });
}
