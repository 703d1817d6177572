import { create } from 'zustand';
import { FORMAT } from '@/data/backup/format';
import { repository } from '@/data/diary/deviceRepository';
import type { PartName } from '@/data/diary/parts';
import { dateOf } from '@/domain/time/timestamps';
import { shareFile } from '@/services/device/files';
import { logged } from '@/services/failureLog';
import { now } from '@/stores/clock';
import { loadParts, openDiary } from '@/stores/diary/diary';

export const useMended = create<{ names: readonly PartName[] }>(() => ({ names: [] }));

/** Reading a suspect part mends it, or else leaves it among the damaged ones. */
async function checkHealth(): Promise<void> {
  const { suspect, mended } = await repository.health();
  useMended.setState({ names: mended });
  await loadParts(suspect);
}

/** Looks for missing and mended parts now, and again whenever the diary changes from outside. */
export function followHealth(): () => void {
  const check = (): void => void checkHealth().catch(logged('checking the diary'));
  check();
  return repository.watch(check);
}

export async function dismissDamage(names: readonly PartName[]): Promise<void> {
  await repository.dismissDamage(names);
  await openDiary();
}

export async function dismissMended(): Promise<void> {
  await repository.dismissMended(useMended.getState().names);
  await checkHealth();
}

/** Hands over the stored texts unchecked, damage and all, for repair by hand. */
export async function exportAsItIs(): Promise<void> {
  const values = await repository.rawValues();
  await shareFile({
    name: `${FORMAT}-as-stored-${dateOf(now())}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(values, null, 1),
  });
}
