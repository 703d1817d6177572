import { expect, type Page } from '@playwright/test';
import type { Start } from '@/__tests__/support/startingDiary';
import { exchangeValues, prepare } from './app';
import { CONTROLS } from './reach';
import { closeOverlay, proofOf, show, type View } from './views';

/** A control, by its name and its place among those of that name. */
export interface Control {
  name: string;
  nth: number;
}

/**
 * Runs in the page. It waits until nothing has changed for `quietMs`, then describes the screen and finds the middle
 * of a control. Playwright's locators would take several round trips for each of a thousand controls.
 */
async function survey({
  selector,
  quietMs,
  wanted,
}: {
  selector: string;
  quietMs: number;
  wanted?: Control;
}) {
  await new Promise<void>((resolve) => {
    let timer = 0;
    const restart = () => {
      clearTimeout(timer);
      timer = window.setTimeout(() => resolve(observer.disconnect()), quietMs);
    };
    const observer = new MutationObserver(restart);
    observer.observe(document.body, { subtree: true, childList: true });
    requestAnimationFrame(restart);
  });
  const front = [...document.querySelectorAll('#root, [aria-modal=true]')].at(-1)!;
  const elements = [...front.querySelectorAll<HTMLInputElement>(selector)].filter(
    (element) =>
      element.checkVisibility() && !element.closest(':disabled, [aria-disabled=true], [aria-hidden=true]'),
  );
  const nameOf = (element: Element) => element.ariaLabel ?? element.textContent;
  const target = wanted && elements.filter((element) => nameOf(element) === wanted.name)[wanted.nth];
  let middle;
  if (target) {
    target.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    const { x, y, width, height } = target.getBoundingClientRect();
    const point = { x: x + width / 2, y: y + height / 2 };
    if (target.contains(document.elementFromPoint(point.x, point.y))) middle = point;
  }
  return {
    middle,
    route: location.pathname,
    dialog: front.id === 'root' ? undefined : (front.ariaLabel ?? ''),
    tab: elements.find((element) => element.role === 'tab' && element.ariaSelected === 'true')?.ariaLabel,
    names: elements.map(nameOf),
    // A toast leaves by itself.
    states: elements
      .filter((element) => !element.closest('[aria-live]'))
      .map((element) =>
        [
          nameOf(element),
          element.ariaPressed,
          element.ariaChecked,
          element.ariaValueNow,
          element.value,
        ].join(),
      ),
    typingIn: document.activeElement?.closest('input, textarea, select')?.ariaLabel,
    text: front.textContent,
  };
}

/** Runs in the page. It presses Back, or else this tab. */
function goBack(tab?: string | null) {
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].findLast((element) => element.checkVisibility());
  (shown('[aria-label=Back]') ?? shown(`[role=tab][aria-label="${tab}"]`))?.click();
}

const look = (page: Page, quietMs: number, wanted?: Control) =>
  page.evaluate(survey, { selector: CONTROLS, quietMs, wanted });

/** All that a tap may have changed. The forecast and the log of failures change by themselves, and are left out. */
export async function outcome(page: Page, quietMs: number) {
  const { route, dialog, states, typingIn, text } = await look(page, quietMs);
  const diary = (await exchangeValues(page)).filter(([key]) => !key.startsWith('device/'));
  return { text, facts: { route, dialog, states, typingIn, diary } };
}

/** Opens the last of these views of a tour, and gives its controls and the ways back to it. */
export async function visit(page: Page, start: Start, tour: View[]) {
  const view = tour.at(-1)!;
  // What lies before the last link is skipped. Only a first launch is walked, once, for what it stores.
  const lastLink = Math.max(
    0,
    tour.findLastIndex(({ path }) => path),
  );
  async function walk(views: View[]) {
    if (!views[0]!.path) await page.goto('/');
    for (const step of views) {
      await show(page, step);
      if (step.overlay && step !== view) await closeOverlay(page);
    }
  }
  await prepare(page, start);
  if (start.fresh && lastLink > 0) {
    await walk(
      tour.slice(
        0,
        tour.findIndex(({ path }) => path),
      ),
    );
    await expect.poll(async () => (await exchangeValues(page)).join()).toContain('firstLaunchAt');
  }
  const values = await exchangeValues(page);
  const secrets = await page.evaluate(() => ({ ...localStorage }));

  async function reopen() {
    await page.goto('/metadata.json');
    await page.evaluate(async (kept) => {
      localStorage.clear();
      Object.assign(localStorage, kept);
      for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
    }, secrets);
    await exchangeValues(page, values);
    await walk(tour.slice(lastLink));
  }

  await walk(tour.slice(lastLink));
  // Taken again at each launch, since a route can hold a new record's id.
  let first = await look(page, 300);
  const controls = first.names.map((name, index) => ({
    name,
    nth: first.names.slice(0, index).filter((earlier) => earlier === name).length,
  }));

  /** The middle of a control. After a tap has led elsewhere, the quick ways back are tried before a new launch. */
  async function reach(control: Control, { afresh = false } = {}) {
    for (let step = 0, quietMs = 0; step < 3 && !afresh; step++, quietMs = 20) {
      const { middle, route, dialog, names } = await look(page, quietMs, control);
      if (route === first.route && dialog === first.dialog) {
        if (middle && (names.join() === first.names.join() || (await proofOf(page, view).isVisible())))
          return middle;
        break;
      }
      if (first.dialog !== undefined) break;
      if (dialog !== undefined) await page.keyboard.press('Escape');
      else await page.evaluate(goBack, first.tab);
    }
    await reopen();
    await expect
      .poll(async () => (first = await look(page, 50, control)).middle, `${control.name} is in reach`)
      .toBeDefined();
    return first.middle!;
  }

  return { controls, reach };
}
