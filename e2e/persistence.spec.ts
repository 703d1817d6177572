import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { button, exchangeValues, launch, tap } from './support/app';

test('the browser is asked to keep the diary once it has been set up', async ({ page }) => {
  let requests = 0;
  await page.exposeFunction('askedToPersist', () => ++requests > 0);
  await page.addInitScript('navigator.storage.persist = () => window.askedToPersist()');
  await launch(page, { fresh: true });
  await tap(page, 'I understand', "Don't send", 'Skip');
  expect(requests).toBe(0);
  await tap(page, 'Vertigo');
  await expect.poll(() => requests).toBe(1);
});

test('in a browser with no navigator.storage, the app works and nothing fails', async ({ page }) => {
  await page.addInitScript('delete Navigator.prototype.storage');
  await launch(page, { fresh: true });
  await tap(page, 'I understand', "Don't send", 'Skip', 'Vertigo', 'Dizzy now');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.goto('/settings/about');
  await tap(page, /^Problem log/);
  await expect(page.getByText('The log holds nothing')).toBeVisible();
  await expect(page.getByText('TypeError')).toHaveCount(0);
});

test('an uncaught error and a rejection are in the problem log after a reload, and in its file', async ({
  page,
}) => {
  await launch(page, { path: '/settings/about' });
  await button(page, /^Problem log/).waitFor();
  await page.evaluate(
    `reportError(new RangeError('Too deep')); void Promise.reject(new Error('Refused "Aspirin"'))`,
  );
  await expect.poll(async () => (await exchangeValues(page)).join()).toContain('Refused');
  await page.reload();
  await tap(page, 'Problem log: 2 problems');
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share log')]);
  expect(readFileSync(await file.path(), 'utf8').split('\n')).toEqual([
    'Vertigo Headache Diary 1.1.0, web',
    '2027-03-10T13:32:00+00:00 While working in the background: Error: Refused …',
    '2027-03-10T13:32:00+00:00 While running the app: RangeError: Too deep',
    '',
  ]);
});
