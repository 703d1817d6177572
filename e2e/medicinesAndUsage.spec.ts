import { expect, test, type Page } from '@playwright/test';
import { TEN_TRIPTAN_DAYS } from '@/__tests__/support/tenTriptanDays';
import { SCREEN_LINKS } from '@/__tests__/support/usageWalk';
import { USAGE_FEATURES, USAGE_SCREENS, type UsageEvent } from '@/domain/wire';
import { expectAccessible } from './support/access';
import { button, launch, tab, tap, touch } from './support/app';

async function walk(page: Page, answer: string) {
  const sent: UsageEvent[] = [];
  page.on('request', (request) => request.url().endsWith('/usage') && sent.push(request.postDataJSON()));
  await launch(page, { fresh: true, pro: true });
  await tap(page, 'I understand', answer, 'Skip', 'Headache', 'Hurts now', 'Done');
  for (const path of SCREEN_LINKS) {
    await page.goto(path);
    await expect(page.getByRole('main').getByRole('heading').first()).toBeVisible();
  }
  return sent;
}

test('check 5: ten triptan days show 10/10 with the note to ask a doctor', async ({ page }) => {
  await launch(page, { records: TEN_TRIPTAN_DAYS });
  await expect(page.getByText('10/10')).toBeVisible();
  await expect(page.getByText('Ask a doctor or pharmacist about')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Daily log');
  await expect(button(page, 'None of these')).toBeVisible();
  await expectAccessible(page);
});

test("check 12: with Don't send, no screen makes a usage request", async ({ page }) => {
  expect(await walk(page, "Don't send")).toEqual([]);
});

test('with Send, requests hold only listed names, and opting out deletes the install id', async ({
  page,
}) => {
  const sent = await walk(page, 'Send');
  const storedId = () => page.evaluate(() => localStorage.getItem('installId'));
  expect(sent.map(({ feature }) => feature)).toContain('log');
  for (const { screen, feature, ...rest } of sent) {
    expect(USAGE_SCREENS).toContain(screen);
    expect(USAGE_FEATURES).toContain(feature);
    expect(rest).toEqual({ appVersion: '1.1.0', installId: await storedId() });
  }
  await tap(page, 'Back');
  await touch(tab(page, 'Settings'));
  await touch(page.getByRole('switch', { name: 'Send usage data' }));
  await expect.poll(storedId).toBeNull();
});
