import type { Settings } from '@/domain/settings';
import { useSettings } from '@/stores/settings';

export const useSetting = <K extends keyof Settings>(name: K): Settings[K] =>
  useSettings(({ settings }) => settings[name]);
