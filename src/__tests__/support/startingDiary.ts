import { noRecords, type Records } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import { MemoryStorage, repositoryOver } from './memoryStorage';
import { NOW } from './samples';

export interface Start {
  now?: string;
  records?: Partial<Records>;
  /** By default first launch was at `now`, so the 7-day trial is on. */
  settings?: Partial<Settings>;
  /** Has made the one-time purchase. */
  pro?: boolean;
  /** Has never been opened. */
  fresh?: boolean;
}

export const PRO_RECEIPT = JSON.stringify({ product: 'oneTime' });

/** The stored values of a device in this state, written by the real repository. */
export async function storedValues({ now = NOW, records, settings, pro, fresh }: Start) {
  const storage = new MemoryStorage();
  if (!fresh) {
    // A browser keeps each value whole, and a phone can read it so.
    await repositoryOver(storage, Infinity).replace({ ...noRecords(), ...records }, (defaults) => ({
      ...defaults,
      firstLaunchAt: now,
      entitlement: pro ? 'pro' : 'free',
      ...settings,
    }));
  }
  return storage.values;
}
