import type { Settings } from '@/domain/records/settings';
import { useSettings } from '@/stores/diary/settings';

export const useSetting = <K extends keyof Settings>(name: K): Settings[K] =>
  useSettings(({ settings }) => settings[name]);
