import { addListener, initial, setItems, type Action } from 'expo-quick-actions';
import { logged } from '@/services/failureLog';
import { LOG_WORDS } from '@/wording/labels';

const SHORTCUTS: Action[] = [
  { id: 'log/dizzy', title: LOG_WORDS.vertigo, icon: 'symbol:timer' },
  { id: 'log/headache', title: LOG_WORDS.headache, icon: 'symbol:bolt' },
];

/** Puts the two log actions on the app icon's long-press menu. A shortcut's id is the path that it opens. */
export const installShortcuts = (): void => void setItems(SHORTCUTS).catch(logged('adding the shortcuts'));

export const launchShortcut = (): string | undefined => initial?.id;

export function onShortcut(listener: (path: string) => void): () => void {
  const subscription = addListener(({ id }) => listener(id));
  return () => subscription.remove();
}
