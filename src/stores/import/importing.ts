import { create } from 'zustand';
import { BackupError, MAX_BYTES } from '@/data/backup/format';
import { ImportError, checkBytes, type Answers } from '@/data/import/format';
import { openFile, type Source } from '@/data/import/openFile';
import { readSource, type Reading } from '@/data/import/readSource';
import { previewOf, type Preview } from '@/domain/import/preview';
import { takeIn } from '@/domain/records/combining';
import { withoutChanges, type Amended } from '@/domain/records/differences';
import type { MedicationType } from '@/domain/records/records';
import { pickFile } from '@/services/device/files';
import { afterPaint } from '@/services/device/paint';
import { logFailure } from '@/services/failureLog';
import { readWholeDiary } from '@/stores/backup/exporting';
import { amendDiary } from '@/stores/backup/wholeDiary';
import { now, useClock } from '@/stores/clock';
import { useDiary } from '@/stores/diary/diary';
import { showToast } from '@/stores/toast';
import { countFeature } from '@/stores/usage';
import { IMPORT_UNDONE, RECORDS_ADDED, importFailureWords } from '@/wording/importing';

export type ImportStep = 'reading' | 'adding' | 'undoing';

export interface ImportState {
  source?: Source;
  answers: Answers;
  /** The types that the user gave new medicines, by their ids. */
  types: Record<string, MedicationType>;
  reading?: Reading;
  preview?: Preview;
  /** What the import did, for as long as it can be taken back. */
  done?: Amended;
  busy?: { step: ImportStep; share: number };
  failure?: { step: ImportStep; error: unknown };
  /** Marks the task whose result the screen is waiting for. */
  turn?: object;
}

const IDLE: ImportState = { answers: {}, types: {} };

export const useImport = create<ImportState>(() => IDLE);

type Report = (share: number) => Promise<void>;

/** A task that the user has moved on from runs out unseen, but a failure to store is still told. */
async function work(
  step: ImportStep,
  task: (report: Report, isShown: () => boolean) => Promise<Partial<ImportState>>,
): Promise<void> {
  const turn = {};
  const isShown = (): boolean => useImport.getState().turn === turn;
  const show = (state: Partial<ImportState>): void => void (isShown() && useImport.setState(state));
  const report: Report = (share) => {
    show({ busy: { step, share } });
    return new Promise((resolve) => afterPaint(resolve));
  };
  useImport.setState({ turn, failure: undefined });
  try {
    await report(0);
    show({ ...(await task(report, isShown)), busy: undefined });
  } catch (error) {
    // A wrong file is no fault of the app, and the screen names its cause.
    if (!(error instanceof ImportError || error instanceof BackupError))
      logFailure(`${step} an import`, error);
    if (!isShown() && step !== 'reading') showToast(importFailureWords(step));
    show({ busy: undefined, failure: { step, error } });
  }
}

async function previewWith(
  source: Source,
  answers: Answers,
  onProgress: Report,
): Promise<Partial<ImportState>> {
  const reading = await readSource(source, answers, {
    now: now(),
    zone: useClock.getState().zone,
    onProgress,
  });
  return {
    source,
    reading,
    preview: reading.found && previewOf(reading.found, (await readWholeDiary()).records),
  };
}

/** Calls `onChosen` once there is something to show. Nothing is stored before `addToDiary`. */
export async function chooseFile(onChosen?: () => void): Promise<void> {
  const file = await pickFile().catch((error: unknown) => {
    logFailure('choosing a file', error);
    showToast(importFailureWords('reading'));
  });
  if (!file) return;
  useImport.setState(IDLE, true);
  const reading = work('reading', async (report) => {
    // Up to here it could be a backup, which only its content tells.
    if (file.size > MAX_BYTES) checkBytes(file.size);
    return previewWith(openFile(await file.bytes()), {}, report);
  });
  onChosen?.();
  await reading.finally(file.release);
}

export async function answer(more: Answers): Promise<void> {
  const { source, answers: earlier } = useImport.getState();
  if (!source) return;
  const answers = { ...earlier, ...more };
  useImport.setState({ answers });
  await work('reading', (report) => previewWith(source, answers, report));
}

export const chooseType = (id: string, type: MedicationType): void =>
  useImport.setState(({ types }) => ({ types: { ...types, [id]: type } }));

const takeBack = (done: Amended, onProgress?: Report): Promise<void> =>
  amendDiary({ records: (stored) => withoutChanges(stored, done), onProgress }).then(() =>
    showToast(IMPORT_UNDONE),
  );

function offerUndo(done: Amended): void {
  const revert = (): void =>
    void takeBack(done).catch((error: unknown) => {
      logFailure('undoing an import', error);
      showToast(importFailureWords('undoing'), { subject: 'Import', changes: [], revert });
    });
  showToast(RECORDS_ADDED, { subject: 'Import', changes: [], revert });
}

export async function addToDiary(): Promise<void> {
  const { reading, types, busy, done } = useImport.getState();
  const found = reading?.found;
  if (!found || busy || done) return;
  const medications = found.records.medications.map((medicine) => ({
    ...medicine,
    type: types[medicine.id] ?? medicine.type,
  }));
  const incoming = { ...found, records: { ...found.records, medications } };
  await work('adding', async (onProgress, isShown) => {
    const amended = await amendDiary({ records: (stored) => takeIn(incoming, stored), onProgress });
    countFeature('import');
    if (!isShown()) offerUndo(amended);
    return { done: amended };
  });
}

/** Goes back to the preview, so that a wrong answer can be put right. */
export async function undoImport(): Promise<void> {
  const { done, busy } = useImport.getState();
  if (done && !busy)
    await work('undoing', (report) => takeBack(done, report).then(() => ({ done: undefined })));
}

/** Lets go of the file. Its Undo lasts a little longer, as a message. */
export function leaveImport(): void {
  const { done, busy } = useImport.getState();
  useImport.setState(IDLE, true);
  if (done && !busy) offerUndo(done);
}

// An Undo must not reach into a diary that has been replaced since.
useDiary.subscribe(({ generation }, before) => {
  if (generation !== (before.generation ?? generation)) useImport.setState(IDLE, true);
});
