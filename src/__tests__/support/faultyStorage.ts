import type { SingleKeyStore } from '@/data/diary/storage/keyValueStore';

export const FAULTS = ['failsBefore', 'failsAfter', 'diesBefore', 'diesAfter', 'stalls'] as const;
export type Fault = (typeof FAULTS)[number];

const STALL_TURNS = 200;
// Made once, since taking a stack trace is most of a run's cost.
const FAILED = new Error('Storage failed');
export const FULL = new Error('Database or disk is full');

/** AsyncStorage as one run of the app sees it. Once it has died, nothing more reaches `values`. */
export class FaultyStorage implements SingleKeyStore {
  /** What happens to the next operation. */
  nextFault: () => Fault | undefined = () => undefined;
  /** In characters. */
  capacity = Infinity;
  dead = false;

  constructor(readonly values = new Map<string, string>()) {}

  get used() {
    let sum = 0;
    for (const value of this.values.values()) sum += value.length;
    return sum;
  }

  private async run<T>(operation: () => T): Promise<T> {
    const fault = this.nextFault();
    for (let turn = fault === 'stalls' ? STALL_TURNS : 0; turn > 0; turn--) await undefined;
    this.dead ||= fault === 'diesBefore';
    if (this.dead || fault === 'failsBefore') throw FAILED;
    const result = operation();
    this.dead = fault === 'diesAfter';
    if (this.dead || fault === 'failsAfter') throw FAILED;
    return result;
  }

  getItem = (key: string) => this.run(() => this.values.get(key) ?? null);

  setItem = (key: string, value: string) =>
    this.run(() => {
      const growth = value.length - (this.values.get(key)?.length ?? 0);
      if (growth > 0 && this.capacity < Infinity && this.used + growth > this.capacity) throw FULL;
      this.values.set(key, value);
    });

  removeItem = (key: string) => this.run(() => void this.values.delete(key));

  getAllKeys = () => this.run(() => [...this.values.keys()]);
}
