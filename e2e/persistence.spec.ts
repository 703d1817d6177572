import { expect, test } from '@playwright/test';
import { launch, tap } from './support/app';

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
