import type * as v from 'valibot';
import { create } from 'zustand';
import { repository } from '@/data/diary/deviceRepository';
import { logged } from '@/services/failureLog';
import { useDiary } from './diary';

/** The drafts that are known, by name. Null is known to be none. They are kept here too, in case storage is full. */
export const useDrafts = create<Record<string, unknown>>(() => ({}));

useDiary.subscribe(({ generation }, before) => {
  if (generation !== (before.generation ?? generation)) useDrafts.setState({}, true);
});

const keyFor = (name: string): string => `draft/${name}`;

/** Resolves to whether an earlier visit left one. */
export async function readDraft(name: string, schema: v.GenericSchema): Promise<boolean> {
  if (name in useDrafts.getState()) return useDrafts.getState()[name] !== null;
  const draft = await repository.readDeviceValue(keyFor(name), schema).catch(logged('reading a draft'));
  if (name in useDrafts.getState()) return false;
  useDrafts.setState({ [name]: draft ?? null });
  return draft !== undefined;
}

export function keepDraft(name: string, draft: unknown): void {
  useDrafts.setState({ [name]: draft ?? null });
  repository.writeDeviceValue(keyFor(name), draft).catch(logged('keeping a draft'));
}
