import { freshEachTest } from '../freshEachTest';
import { phone as mockPhone } from '../phone';

const SCHEME = 'vertigo-headache-diary:/';

const mockLinks = freshEachTest(() => ({
  /** expo-linking's `initialURL`, which every link sets and which lasts as long as the process. */
  kept: null as string | null,
  listeners: new Set<(event: { url: string }) => void>(),
}));

/** A link that comes with a new Android window, or before there is any JavaScript, is kept and sends no event. */
export const keepLink = (path: string | undefined) => void (mockLinks.kept = path ? SCHEME + path : null);

/** React Native's own event, which reaches only those who are listening by then. */
export const sendLinkEvent = (path: string) =>
  [...mockLinks.listeners].forEach((listener) => listener({ url: SCHEME + path }));

/** The link into which plugins/withShortcutsAsLinks.js turns a shortcut that the app has installed. */
export const shortcutPath = (title: string) =>
  `/${mockPhone.shortcuts.find((shortcut) => shortcut.title === title)!.id}`;

jest.mock('expo-linking', () => {
  const openURL = async (url: string) => {
    if (!mockPhone.canOpenUrls) throw new Error('No app opens this');
    mockPhone.openedUrls.push(url);
  };
  return {
    openURL,
    openSettings: () => openURL('app-settings:'),
    getLinkingURL: () => mockLinks.kept,
    clearInitialURL: () => void (mockLinks.kept = null),
    addEventListener(_: 'url', listener: never) {
      mockLinks.listeners.add(listener);
      return { remove: () => mockLinks.listeners.delete(listener) };
    },
  };
});

jest.mock('expo-quick-actions', () => ({
  setItems: async (items: never[]) => void (mockPhone.shortcuts = items),
}));
