import { create } from 'zustand';
import { repository } from '@/data/diary/deviceRepository';
import type { SettingsRead } from '@/data/diary/reads';
import { writeFailureOf, type WriteFailure } from '@/data/diary/writeFailure';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';
import { logFailure } from '@/services/failureLog';

interface SettingsState extends SettingsRead {
  /** Changes that are in force but not yet stored. */
  unsaved: Partial<Settings>;
  /** Why they could not be stored. */
  saveFailed?: WriteFailure;
}

export const useSettings = create<SettingsState>(() => ({
  settings: DEFAULT_SETTINGS,
  damaged: false,
  unsaved: {},
}));

export const currentSettings = (): Settings => useSettings.getState().settings;

/** Takes in what storage holds. Equal settings keep their identity, so nothing that watches them runs again. */
export function receiveSettings({ settings: stored, damaged }: SettingsRead): void {
  useSettings.setState(({ settings, unsaved }) => {
    const next = { ...stored, ...unsaved };
    return { damaged, settings: JSON.stringify(next) === JSON.stringify(settings) ? settings : next };
  });
}

export const forgetUnsavedSettings = (): void => useSettings.setState({ unsaved: {}, saveFailed: undefined });

/** Takes effect at once, and resolves to whether it was stored. A failed change stays in force, with Retry on screen. */
export async function changeSettings(changes: Partial<Settings>): Promise<boolean> {
  const unsaved = { ...useSettings.getState().unsaved, ...changes };
  useSettings.setState(({ settings }) => ({ unsaved, settings: { ...settings, ...changes } }));
  try {
    await repository.changeSettings((stored) => ({ ...stored, ...unsaved }));
    useSettings.setState((state) => ({
      saveFailed: undefined,
      unsaved: state.unsaved === unsaved ? {} : state.unsaved,
    }));
    return true;
  } catch (error) {
    logFailure('storing a setting', error);
    useSettings.setState({ saveFailed: writeFailureOf(error) });
    return false;
  }
}
