import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { devices, expect, test, type Page } from '@playwright/test';
import { BERLIN } from '@/__tests__/support/forecasts';
import { LIGHT_DIARY } from '@/__tests__/support/reportSamples';
import { NOW } from '@/__tests__/support/samples';
import { siteRoute } from '../server/site';
import { expectAccessible } from './support/access';
import { button, launch, prepare, setTime, stored, tap } from './support/app';
import { BUILT, host, keptOffline } from './support/site';

const SCRIPTS = '_expo/static/js/web';

/** Serves a copy of the build. A rebuild gives every script another name, as a changed source does. */
async function rebuildableSite() {
  const root = test.info().outputPath('site');
  cpSync(BUILT, root, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const renamed = (text: string) => text.replace(/\b(index|laterCode|cities)-(?=\w{32}\.js)/g, '$1-new');
  function rebuild() {
    const scripts = readdirSync(join(root, SCRIPTS)).map((name) => join(SCRIPTS, name));
    for (const path of [...scripts, 'index.html', 'worker.js'].map((each) => join(root, each))) {
      writeFileSync(path, renamed(readFileSync(path, 'utf8')).replaceAll('revision:"', 'revision:"new'));
      renameSync(path, renamed(path));
    }
  }
  return { ...(await host(siteRoute(root))), rebuild };
}

const isNewBuild = async (page: Page) => (await page.locator('script[src*="index-new"]').count()) > 0;

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit, links, screens, reports and backups work with the server off', async ({
    context,
  }) => {
    const site = await host(siteRoute(BUILT));
    await context.clock.setFixedTime(NOW);
    const first = await context.newPage();
    await prepare(first, { records: LIGHT_DIARY, pro: true }, site.url);
    await first.goto(site.url);
    await keptOffline(first);
    await first.close();
    site.stop();

    const page = await context.newPage();
    await page.goto(`${site.url}/log/dizzy`);
    await expect(page.getByRole('timer')).toHaveText('00:00');
    await setTime(page, '2027-03-10T14:33:05+01:00');
    await tap(page, 'Stop', 'Save');
    await page.goto(`${site.url}/history/2027-03-10`);
    await expect(button(page, /^Dizzy spell, /)).toHaveText(/1:05/);
    await page.goto(`${site.url}/reports`);
    await tap(page, 'Print or save PDF');
    await expect(page.locator('iframe')).toHaveAttribute('srcdoc', /Page 1 of/);
    await page.goto(`${site.url}/settings`);
    const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'Save backup')]);
    expect(JSON.parse(readFileSync(await file.path(), 'utf8')).episodes).toHaveLength(
      (await stored(page)).episodes.length,
    );
    await page.goto(`${site.url}/settings/place`);
    await tap(page, 'Enter a city');
    await page.getByRole('textbox', { name: 'City' }).fill('Berlin');
    await expect(button(page, /^Berlin, Germany/)).toBeVisible();
  });

  test('the worker never keeps or answers a forecast or a usage request', async ({ page }) => {
    await launch(page, { settings: { ...BERLIN, usageOptIn: true } });
    await keptOffline(page);
    const replies = ['**/forecast?*', '**/usage'].map((url) => page.waitForResponse(url));
    await page.reload();
    for (const reply of await Promise.all(replies)) expect(reply.fromServiceWorker()).toBe(false);
    const kept = await page.evaluate(async () => {
      const all = await Promise.all(
        (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
      );
      return all.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(kept).toContain('/index.html');
    expect(kept.filter((path) => /forecast|usage/.test(path))).toEqual([]);
  });

  test('a page left open over a rebuild goes on, and the next launch takes the new build', async ({
    context,
  }) => {
    const site = await rebuildableSite();
    const page = await context.newPage();
    await setTime(page, NOW);
    await prepare(page, {}, site.url);
    await page.goto(`${site.url}/settings/place`);
    await keptOffline(page);
    site.rebuild();
    await page.evaluate(`document.dispatchEvent(new Event('visibilitychange'))`);
    const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
    await expect.poll(() => page.evaluate(isWaiting)).toBe(true);

    // A second page, and a reload of it, must not take the old files away from the first.
    const second = await context.newPage();
    await second.goto(`${site.url}/log/dizzy`);
    await expect.poll(async () => (await stored(second)).episodes).toHaveLength(1);
    await second.reload();
    await expect(second.getByRole('timer')).toBeVisible();
    await second.close();
    await tap(page, 'Enter a city');
    await page.getByRole('textbox', { name: 'City' }).fill('Berlin');
    await expect(button(page, /^Berlin, Germany/)).toBeVisible();
    expect(await isNewBuild(page)).toBe(false);

    site.stop();
    await page.reload();
    await expect(button(page, 'Enter a city')).toBeVisible();
    expect(await isNewBuild(page)).toBe(true);
    expect((await stored(page)).episodes).toMatchObject([{ startedAt: NOW }]);
  });

  test('a reminder is shown by the worker, and a press on it opens that day’s log', async ({
    page,
    context,
  }) => {
    await context.grantPermissions(['notifications']);
    await page.clock.install({ time: NOW });
    await prepare(page, { settings: { reminderTime: '14:40' } });
    await page.goto('/settings');
    await expect(page.getByText(/reminders come only while/)).toBeVisible();
    await keptOffline(page);
    await page.clock.fastForward('08:00');
    const [worker] = context.serviceWorkers();
    const shown = 'registration.getNotifications().then((all) => all.map(({ title }) => title))';
    await expect.poll(() => worker.evaluate(shown)).toEqual(['How was your day?']);
    await worker.evaluate(`registration.getNotifications().then(([notification]) =>
      dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
    await expect(page).toHaveURL('/daily/2027-03-10');
  });

  test('the manifest lets Chromium install it, with both logging shortcuts', async ({ page, context }) => {
    await launch(page);
    const session = await context.newCDPSession(page);
    const { errors, data } = await session.send('Page.getAppManifest');
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    expect([...errors, ...installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')]).toEqual(
      [],
    );
    const { shortcuts, icons } = JSON.parse(data!);
    expect(shortcuts).toMatchObject([{ url: '/log/dizzy' }, { url: '/log/headache' }]);
    for (const { src } of icons) await expect(await page.request.get(src)).toBeOK();
  });
});

test('a page that lost its connection half loaded, and its build since, recovers at Retry', async ({
  page,
}) => {
  const site = await rebuildableSite();
  await page.route('**/laterCode*', (route) => route.abort(), { times: 1 });
  await setTime(page, NOW);
  await prepare(page, {}, site.url);
  await page.goto(`${site.url}/settings`);
  await expect(page.getByText('This screen needs a connection')).toBeVisible();
  site.rebuild();
  await tap(page, 'Retry');
  await expect(button(page, 'Save backup')).toBeVisible();
});

test('all that the first screen fetches comes to at most 800 kB', async ({ page }) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(button(page, 'I understand')).toBeVisible();
  const sizes = await page.evaluate(() =>
    performance.getEntries().flatMap((entry) => (entry as PerformanceResourceTiming).transferSize ?? []),
  );
  expect(sizes.length).toBeGreaterThan(5);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(800_000);
});

test('Settings offers Install once the browser does, and not after installing', async ({ page }) => {
  await launch(page, { path: '/settings' });
  await expect(page.getByText(/in your browser’s menu/)).toBeVisible();
  await page.evaluate(`dispatchEvent(Object.assign(new Event('beforeinstallprompt'), {
    prompt: async () => dispatchEvent(new Event('appinstalled')),
  }))`);
  await tap(page, 'Install');
  await expect(page.getByText(/Home Screen/)).toHaveCount(0);
});

test.describe('on an iPhone', () => {
  test.use({ userAgent: devices['iPhone 15'].userAgent });

  test('first launch says to install first, and Settings has the two steps', async ({ page }) => {
    await launch(page, { fresh: true });
    await expect(page.getByText(/^Install it first.*own storage.*Add to Home Screen/s)).toBeVisible();
    await expectAccessible(page);
    await launch(page, { path: '/settings' });
    await expect(page.getByText(/1\. Tap Share.*2\. Tap Add to Home Screen/s)).toBeVisible();
  });
});

test('on plain HTTP away from loopback it says that it needs HTTPS, and Call works', async ({ page }) => {
  // The test answers for this name itself, so no request leaves the browser.
  await page.route('http://diary.test/**', async (route) =>
    route.fulfill({ response: await page.request.get(new URL(route.request().url()).pathname) }),
  );
  await page.goto('http://diary.test/log/dizzy');
  await expect(page.getByRole('heading', { name: 'This diary needs HTTPS' })).toBeVisible();
  await expect(button(page, 'Call 112')).toBeVisible();
  await expectAccessible(page);
});
