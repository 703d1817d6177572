import type { Forecaster } from '../forecast/forecaster';
import { listFields, type Field } from './catalogue';
import { filesIn, requireUnchanged } from './files';
import { loadRun, type LoadedRun } from './loadedRun';
import { byMerit, covers, groupByRun, runName, toRun, type Run } from './runs';

/** A full disk or a killed tool can pass, so what failed is tried again even if its files stay the same. */
const RETRY_AFTER = 10 * 60_000;

const filesOf = (run: Run) => [
  ...new Set(Object.values(run.fields).flatMap((list) => list.map(({ file }) => file))),
];
const versionOf = (run: Run) =>
  JSON.stringify([runName(run), run.times, filesOf(run).map((file) => file.version)]);

/** Serves the best run that has been seen in a folder of GRIB2 files. */
export class ForecastFolder {
  private served: LoadedRun | undefined;
  private fieldsByFile = new Map<string, Field[]>();
  private readonly failures = new Map<string, { note: string; at: number }>();
  private lastNotes = new Set<string>();
  private readonly closing = new AbortController();
  private looking: Promise<void> | undefined;

  constructor(
    private readonly path: string,
    private readonly clock: () => number,
    private readonly log: (line: string) => void,
  ) {}

  readonly forecaster: Forecaster = (place, now) => this.served?.forecaster(place, now) ?? 'noCurrentRun';

  /** Looks at the folder, unless a look is under way. Never fails: trouble is logged, and the served run stays. */
  refresh(): Promise<void> {
    return (this.looking ??= this.look().finally(() => (this.looking = undefined)));
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.looking;
    await this.serve(undefined);
  }

  private async look(): Promise<void> {
    const notes: string[] = [];
    for (const [version, { at }] of this.failures)
      if (this.clock() - at >= RETRY_AFTER) this.failures.delete(version);
    try {
      await this.loadBest(await this.findRuns(notes), notes);
    } catch (error) {
      notes.push(`Cannot read the forecast folder: ${(error as Error).message}`);
    }
    if (this.closing.signal.aborted) return;
    if (!this.served || !covers(this.served.run.times, this.clock()))
      notes.push('No run covers the present hour, so /forecast answers 503.');
    // A state that lasts is logged once.
    for (const note of notes) if (!this.lastNotes.has(note)) this.log(note);
    this.lastNotes = new Set(notes);
  }

  /** Undefined if the work fails, or lately failed on the same `version` of its files. */
  private async attempt<T>(name: string, version: string, notes: string[], work: () => Promise<T>) {
    this.closing.signal.throwIfAborted();
    try {
      if (!this.failures.has(version)) return await work();
    } catch (error) {
      this.failures.set(version, { note: `Skipped ${name}: ${(error as Error).message}.`, at: this.clock() });
    }
    notes.push(this.failures.get(version)!.note);
    return undefined;
  }

  private async findRuns(notes: string[]): Promise<Run[]> {
    const fieldsByFile = new Map<string, Field[]>();
    for (const file of await filesIn(this.path)) {
      const fields =
        this.fieldsByFile.get(file.version) ??
        (await this.attempt(file.path, file.version, notes, () => listFields(file, this.closing.signal)));
      if (fields) fieldsByFile.set(file.version, fields);
    }
    this.fieldsByFile = fieldsByFile;
    return groupByRun([...fieldsByFile.values()].flat()).flatMap((group) => {
      const run = toRun(group, this.clock());
      if (typeof run !== 'string') return [run];
      notes.push(`Skipped ${runName(group[0]!)}: ${run}.`);
      return [];
    });
  }

  private async loadBest(runs: Run[], notes: string[]): Promise<void> {
    const now = this.clock();
    const current = this.served?.run;
    // The served run competes even when its files are gone. It comes last, so that a corrected copy wins a tie.
    const rivals = current && covers(current.times, now) ? [...runs, current] : runs;
    for (const run of rivals.sort(byMerit(now))) {
      if (!(current && versionOf(run) === versionOf(current))) {
        const loaded = await this.attempt(runName(run), versionOf(run), notes, () => this.load(run));
        if (!loaded) continue;
        await this.serve(loaded);
        this.log(`Serving ${runName(run)}: ${describe(run)}.`);
      }
      for (const newer of runs.filter(
        (other) => other.issuedAt > run.issuedAt && byMerit(now)(other, run) > 0,
      ))
        notes.push(`Waiting for more of ${runName(newer)}: it lacks a step or ends too early.`);
      return;
    }
  }

  private async load(run: Run): Promise<LoadedRun> {
    const loaded = await loadRun(run, this.closing.signal);
    await requireUnchanged(filesOf(run)).catch(async (error: unknown) => {
      await loaded.close();
      throw error;
    });
    return loaded;
  }

  private async serve(next: LoadedRun | undefined): Promise<void> {
    const old = this.served;
    this.served = next;
    await old?.close();
  }
}

function describe({ times, fields }: Run): string {
  const quantities = Object.entries(fields).flatMap(([quantity, list]) =>
    list.length > 0 ? [quantity] : [],
  );
  return `${quantities.join(', ')} in ${times.length} steps to ${new Date(times.at(-1)!).toISOString().slice(0, 16)}Z`;
}
