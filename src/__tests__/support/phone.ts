import { MemoryStorage } from './memoryStorage';
import { ZONE } from './samples';

const newPhone = () => ({
  zone: ZONE,
  languageTag: 'en-GB',
  region: 'DE' as string | null,
  uses24hourClock: true,
  /** 1 is Sunday. */
  firstWeekday: 2,
  secrets: new Map<string, string>(),
  secretsFail: false,
  openedUrls: [] as string[],
  canOpenUrls: true,
  haptics: [] as string[],
  awake: false,
  shortcuts: [] as { id: string; title: string }[],
  ids: 0,
  /** What waits for the next paint. */
  afterPaint: new Set<() => void>(),
});

/** The state of the stand-in phone that the native modules in `native/` read and write. It is new for each test. */
export const phone = { ...newPhone(), storage: new MemoryStorage() };

export function resetPhone() {
  Object.assign(phone, newPhone());
  Object.assign(phone.storage, new MemoryStorage(), { before: undefined });
}
