import { setItems, type Action } from 'expo-quick-actions';
import { logged } from '@/services/failureLog';
import { LOG_WORDS } from '@/wording/labels';

const SHORTCUTS: Action[] = [
  { id: 'log/dizzy', title: LOG_WORDS.vertigo, icon: 'symbol:timer' },
  { id: 'log/headache', title: LOG_WORDS.headache, icon: 'symbol:bolt' },
];

/**
 * Puts the two log actions on the app icon's long-press menu. A shortcut's id is a path, and it reaches the app as
 * the link to that path: see plugins/withShortcutsAsLinks.js.
 */
export const installShortcuts = (): void => void setItems(SHORTCUTS).catch(logged('adding the shortcuts'));
