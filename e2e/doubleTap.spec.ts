import { isDeepStrictEqual } from 'node:util';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { fall, series } from '@/__tests__/support/forecasts';
import type { Start } from '@/__tests__/support/startingDiary';
import { button, leaveNotificationsUndecided, prepare, stored } from './support/app';
import { fingerOn, fixDate } from './support/finger';
import { outcome, visit, type Control } from './support/sweep';
import { TOURS } from './support/views';

test.use({ hasTouch: true });

/** From the first lift to the second touch, which makes the two 150 ms apart. */
const GAP_MS = 100;
/** Steppers and paging buttons. They are named here, so that the app cannot excuse a control by itself. */
const REPEATS = /^(Previous|Next) \w+$|^Half an hour \w+ sleep$|^\d+ hours? (earlier|later)$/;

for (const { start, views } of Object.values(TOURS)) {
  for (const [index, view] of views.entries()) {
    test(`${view.name}: on every control, a second tap adds nothing to the first`, async ({
      page,
      context,
    }) => {
      test.setTimeout(180_000);
      await context.route('**/forecast?*', (route) => route.fulfill({ json: series(fall()) }));
      // Nothing leaves the page: the browser's own question about a call would take every later touch.
      await page.addInitScript(`window.open = window.print = () => null;
        navigation.addEventListener('navigate', (event) => event.destination.url.startsWith('tel:') && event.preventDefault())`);
      await leaveNotificationsUndecided(page);
      page.on('filechooser', () => undefined);
      await fixDate(page, start.now);
      const finger = await fingerOn(page);
      const { controls, reach } = await visit(page, start, views.slice(0, index + 1));

      async function tapTwice(control: Control, { patiently = false } = {}) {
        const quietMs = patiently ? 1_000 : 20;
        const middle = await reach(control, { afresh: patiently });
        await finger.tap(middle);
        const once = await outcome(page, quietMs);
        await finger.tap(middle, GAP_MS);
        const twice = await outcome(page, quietMs);
        const repeats =
          REPEATS.test(control.name) && once.facts.states.some((state) => state.startsWith(control.name));
        return repeats
          ? { got: once.text !== twice.text, wanted: true }
          : { got: twice.facts, wanted: once.facts };
      }

      expect(controls.length).toBeGreaterThan(0);
      test.info().annotations.push({ type: 'controls', description: String(controls.length) });
      for (const control of controls) {
        const quick = await tapTwice(control);
        if (isDeepStrictEqual(quick.got, quick.wanted)) continue;
        // The difference may be the first tap's own work, finished late.
        const { got, wanted } = await tapTwice(control, { patiently: true });
        expect.soft(got, control.name).toEqual(wanted);
      }
    });
  }
}

async function open(page: Page, start: Start = {}, path = '/') {
  await fixDate(page);
  await prepare(page, start);
  await page.goto(path);
  return fingerOn(page);
}

async function middleOf(control: Locator) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

const HEADACHE_MODE: Start = { settings: { mode: 'headache' } };
const expectChosen = (control: Locator, chosen: boolean) =>
  expect(control).toHaveAttribute('aria-pressed', String(chosen));

test('a touch counts again after 500 ms, or 24 px away', async ({ page }) => {
  const finger = await open(page, HEADACHE_MODE);
  const mild = button(page, 'Mild');
  const { x, y } = await middleOf(mild);
  for (const [dx, after, chosen] of [
    [-13, 2_000, true],
    [10, 490, true],
    [10, 510, false],
    [-16, GAP_MS, true],
  ] as const) {
    await finger.tap({ x: x + dx, y }, after);
    await outcome(page, 200);
    await expectChosen(mild, chosen);
  }
});

test('a second touch is judged by when it happened, however long the first kept the page busy', async ({
  page,
}) => {
  const finger = await open(page, HEADACHE_MODE);
  const middle = await middleOf(button(page, 'Mild'));
  await page.evaluate(`addEventListener('click', () => {
    for (const end = performance.now() + 800; performance.now() < end; );
  }, { capture: true, once: true })`);
  await finger.tap(middle);
  await finger.tap(middle, GAP_MS);
  await outcome(page, 200);
  await expectChosen(button(page, 'Mild'), true);
});

test('a double click is one click, and the keyboard is not held back by it', async ({ page }) => {
  await open(page, HEADACHE_MODE);
  const mild = button(page, 'Mild');
  await mild.dblclick();
  await expectChosen(mild, true);
  await mild.press('Enter');
  await expectChosen(mild, false);
  await mild.press('Enter');
  await expectChosen(mild, true);
  // What a screen reader sends.
  await mild.evaluate((element: HTMLElement) => element.click());
  await expectChosen(mild, false);
});

test('a quick second scroll scrolls, and a tap right after it counts', async ({ page }) => {
  const finger = await open(page, {}, '/daily/2027-03-10');
  const none = button(page, 'Dizziness, none');
  const top = async () => (await none.boundingBox())!.y;
  const from = await middleOf(button(page, 'Dizziness, extreme'));
  await finger.drag(from, -40);
  const afterOne = await top();
  await finger.drag(from, -40, GAP_MS);
  await expect.poll(top).toBeLessThan(afterOne);
  await outcome(page, 200);
  const slight = await middleOf(button(page, 'Dizziness, slight'));
  await finger.drag(slight, 30);
  await outcome(page, 200);
  await finger.tap(await middleOf(button(page, 'Dizziness, slight')), GAP_MS);
  await expectChosen(button(page, 'Dizziness, slight'), true);
});

test('a tap or a double tap outside a sheet closes it, and presses nothing under it', async ({ page }) => {
  const finger = await open(page);
  const underScrim = await middleOf(button(page, 'Headache'));
  await button(page, 'Warning sign').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page
    .getByRole('main')
    .evaluate((main) => main.querySelectorAll('*').forEach((box) => box.scrollTo(0, 0)));
  await finger.tap(underScrim);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await finger.tap(underScrim, GAP_MS);
  await outcome(page, 200);
  await expectChosen(button(page, 'Headache'), false);
  expect((await stored(page)).warningSigns).toEqual([]);
});
