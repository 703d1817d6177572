import { expect, test, type Locator, type Page } from '@playwright/test';
import { fall, series } from '@/__tests__/support/forecasts';
import { size } from '@/constants/layout';
import { doubleTextSize, expectAccessible } from './support/access';
import { button, launch, setTime, stored, tap } from './support/app';
import { outsideColumn, skippedByTab, untouchable } from './support/reach';
import { TOURS, closeOverlay, show, type View } from './support/views';

const SMALL = { width: 320, height: 568 };
const WIDE = { width: 1280, height: 800 };

test.use({ viewport: SMALL, contextOptions: { reducedMotion: 'reduce' } });

async function check(page: Page, view: View) {
  const { name } = view;
  await show(page, view);
  await expectAccessible(page);
  expect.soft(await outsideColumn(page, SMALL.width), `${name}: overflows`).toEqual([]);
  expect.soft(await untouchable(page), `${name}: out of reach`).toEqual([]);
  expect.soft(await skippedByTab(page), `${name}: skipped by Tab`).toEqual([]);
  await page.setViewportSize(WIDE);
  await expect.poll(() => outsideColumn(page, size.column), `${name}: leaves the column`).toEqual([]);
  await page.setViewportSize(SMALL);
  if (view.overlay) await closeOverlay(page);
}

for (const [tour, { start, views }] of Object.entries(TOURS)) {
  test(`${tour}: every view works small, with 200% text, by keyboard and wide`, async ({ page }) => {
    test.slow();
    await page.route('**/forecast?*', (route) => route.fulfill({ json: series(fall()) }));
    await doubleTextSize(page);
    await launch(page, start);
    for (const view of views) await test.step(view.name, () => check(page, view));
  });
}

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 20_000 });
}

test('a spell and a headache are logged with the keyboard alone', async ({ page }) => {
  const press = async (...names: string[]) => {
    for (const name of names) {
      await tabTo(page, button(page, name).last());
      await page.keyboard.press('Enter');
    }
  };
  await launch(page);
  await press('Dizzy now');
  await setTime(page, '2027-03-10T14:34:00+01:00');
  await press('Stop', 'Spinning');
  await tabTo(page, page.getByLabel('Notes'));
  await page.keyboard.type('No mouse');
  await press('Save', 'Headache', 'Hurts now', 'Severity, mild', 'Done');
  await expect
    .poll(async () => (await stored(page)).episodes)
    .toMatchObject([
      { symptoms: ['Spinning'], notes: 'No mouse' },
      { kind: 'headache', severity: 1 },
    ]);
});

test('on a small phone a scale is one row, Call needs no scroll, and typing leaves a sheet in place', async ({
  page,
}) => {
  await launch(page);
  const top = async (name: string) => (await button(page, name).boundingBox())?.y;
  expect(await top('Dizziness, extreme')).toBe(await top('Dizziness, none'));
  await tap(page, 'Headache', 'Hurts now');
  await expect(button(page, 'Call 112')).toBeInViewport({ ratio: 1 });
  await tap(page, 'Add your own place');
  await expect(page.getByLabel('Your own place')).toBeInViewport({ ratio: 0.99 });
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, -2000);
  await expect(page.getByText('Severity', { exact: true })).toBeInViewport({ ratio: 1 });
});
