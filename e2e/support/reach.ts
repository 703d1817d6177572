import type { Locator, Page } from '@playwright/test';

export const CONTROLS =
  'a[href], button, input, select, textarea, [role=button], [role=tab], [role=switch], [role=slider]';

/** The top sheet or dialog, or else the whole app. */
export const front = (page: Page) => page.locator('#root, [aria-modal=true]').last();

const controlsIn = (scope: Locator) =>
  scope
    .locator(`:is(${CONTROLS}):not(:disabled, [aria-disabled=true], [aria-hidden=true] *)`)
    .filter({ visible: true });

/** Texts and controls that pass a side of the screen or of the column, outside a region that scrolls sideways. */
export const outsideColumn = (page: Page, width: number) =>
  front(page).evaluate((scope, width) => {
    const margin = Math.max(0, (innerWidth - width) / 2) - 1;
    const scrollsSideways = (part: Element | null): boolean =>
      part !== null && (getComputedStyle(part).overflowX === 'auto' || scrollsSideways(part.parentElement));
    return [...scope.querySelectorAll('[dir=auto], button, input, select, textarea')]
      .filter((part) => {
        const { left, right } = part.getBoundingClientRect();
        const outside = right > left && (left < margin || right > innerWidth - margin);
        return outside && !part.closest('[aria-hidden=true]') && !scrollsSideways(part);
      })
      .map((part) => part.ariaLabel ?? part.textContent);
  }, width);

/** Controls whose middle a finger cannot touch, even after scrolling to them. */
export const untouchable = (page: Page) =>
  controlsIn(front(page)).evaluateAll((controls) =>
    controls
      .filter((control) => {
        control.scrollIntoView({ block: 'center', inline: 'nearest' });
        // A script can scroll a region that only clips, and a finger cannot.
        for (let box = control.parentElement; box; box = box.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(box);
          if (overflowX === 'hidden') box.scrollLeft = 0;
          if (overflowY === 'hidden') box.scrollTop = 0;
        }
        const { x, y, width, height } = control.getBoundingClientRect();
        return !control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );

/** Controls that Tab never stops at. Calendar days share one stop, and arrow keys move between them. */
export async function skippedByTab(page: Page) {
  const count = await controlsIn(front(page)).evaluateAll((controls) => {
    const stops = controls.filter(
      (control) =>
        !/^\w+day \d+ \w+ \d{4},/.test(control.ariaLabel ?? '') || control.getAttribute('tabindex') !== '-1',
    );
    for (const stop of stops) {
      stop.setAttribute('data-unvisited', '');
      stop.addEventListener('focus', () => stop.removeAttribute('data-unvisited'), { once: true });
    }
    document.activeElement?.removeAttribute('data-unvisited');
    return stops.length;
  });
  // Scrolling regions and the browser itself take a few stops too.
  for (let press = 0; press < count + 8; press++) await page.keyboard.press('Tab');
  return front(page)
    .locator('[data-unvisited]')
    .evaluateAll((controls) => controls.map((control) => control.ariaLabel ?? control.textContent));
}
