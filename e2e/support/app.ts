import type { Page } from '@playwright/test';
import { MemoryStorage, recordsIn } from '@/__tests__/support/memoryStorage';
import { NOW } from '@/__tests__/support/samples';
import { PRO_RECEIPT, storedValues, type Start } from '@/__tests__/support/startingDiary';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click();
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
