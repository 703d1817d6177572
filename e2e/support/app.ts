import type { Locator, Page } from '@playwright/test';
import { MemoryStorage, recordsIn } from '@/__tests__/support/memoryStorage';
import { NOW } from '@/__tests__/support/samples';
import { PRO_RECEIPT, storedValues, type Start } from '@/__tests__/support/startingDiary';
import { DOUBLE_TAP_MS, isNear, type Contact } from '@/domain/logging/taps';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

const lastTouches = new WeakMap<Page, Contact>();
/** Under Playwright's clock an event's time moves in steps of up to 100 ms. */
export const PAUSE_MS = DOUBLE_TAP_MS + 150;

/** Taps as a person does, who pauses before a second tap in one place so as not to make a double tap. */
export async function touch(control: Locator) {
  const page = control.page();
  await control.hover();
  const middle = await control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const last = lastTouches.get(page);
  if (last && isNear(last, middle))
    await page.waitForTimeout(Math.max(0, last.at + PAUSE_MS - performance.now()));
  await control.click();
  lastTouches.set(page, { ...middle, at: performance.now() });
}

export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await touch(button(page, name).last());
}

/** Taps a control that opens the file chooser. The file's name and type say nothing of its content. */
export async function giveFile(page: Page, action: string, content: Buffer | string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, action)]);
  const buffer = Buffer.from(content);
  await chooser.setFiles({ name: 'attachment.bin', mimeType: 'application/octet-stream', buffer });
}

/** Writes values into the browser’s store or, given none, reads all that it holds. */
export const exchangeValues = (page: Page, values: [string, string][] = []) =>
  page.evaluate(
    (entries) =>
      new Promise<[string, string][]>((resolve, reject) => {
        const opening = indexedDB.open('vertigo-headache-diary');
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('values', 'readwrite');
          const store = transaction.objectStore('values');
          for (const [key, value] of entries) store.put(value, key);
          const [keys, texts] = entries.length > 0 ? [] : [store.getAllKeys(), store.getAll()];
          transaction.oncomplete = () => {
            opening.result.close();
            resolve(keys?.result.map((key, index) => [String(key), texts?.result[index]]) ?? []);
          };
        };
      }),
    values,
  );

/** Puts the browser in a state without opening the app. */
export async function prepare(page: Page, state: Start, origin = '') {
  await page.goto(`${origin}/metadata.json`);
  await exchangeValues(page, [...(await storedValues(state))]);
  if (state.pro) await page.evaluate((receipt) => localStorage.setItem('receipt', receipt), PRO_RECEIPT);
}

/** Moves the clock, which otherwise stands still. Timers keep running. */
export const setTime = (page: Page, now: string) => page.clock.setFixedTime(now);

export async function launch(page: Page, { path = '/', ...state }: Start & { path?: string } = {}) {
  await setTime(page, state.now ?? NOW);
  await prepare(page, state);
  await page.goto(path, { waitUntil: 'domcontentloaded' });
}

/** Every record in the browser's store. */
export async function stored(page: Page) {
  const storage = new MemoryStorage();
  storage.values = new Map(await exchangeValues(page));
  return recordsIn(storage);
}
