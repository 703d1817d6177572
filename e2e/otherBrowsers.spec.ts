import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import { Hono } from 'hono';
import which from 'which';
import { NOW } from '@/__tests__/support/samples';
import { siteRoute } from '../server/site';
import { PAUSE_MS } from './support/app';
import { dateFixedAt } from './support/finger';
import { OTHER_BROWSERS } from './support/otherBrowsers';
import { BUILT, host } from './support/site';

for (const { name, program, start } of OTHER_BROWSERS) {
  test(`${name}: a spell outlives its page, and shows in History`, async () => {
    test.skip(!which.sync(program, { nothrow: true }), `${program} is not installed.`);
    test.setTimeout(180_000);
    let now = NOW;
    const page = readFileSync(join(BUILT, 'index.html'), 'utf8').replace(
      '<head>',
      '<head><script src="/clock.js"></script>',
    );
    const site = await host(
      new Hono()
        .get('/clock.js', (context) => context.body(dateFixedAt(now), 200, { 'Cache-Control': 'no-store' }))
        .on('GET', ['/', '/index.html'], (context) => context.html(page))
        .route('/', siteRoute(BUILT)),
    );
    const browser = await start();
    const shows = (text: string) =>
      expect.poll(() => browser.evaluate('document.body.innerText'), { timeout: 30_000 }).toContain(text);
    async function tap(...names: string[]) {
      for (const label of names) {
        await sleep(PAUSE_MS);
        await expect(() => browser.click(`[aria-label="${label}"]`)).toPass({ timeout: 30_000 });
      }
    }

    try {
      await browser.open(site.url);
      await tap('I understand', "Don't send", 'Skip', 'Vertigo', 'Dizzy now');
      // It says so only once the spell is stored.
      await tap('Back');
      await shows('Timer started');
      await browser.kill();

      now = '2027-03-10T14:33:05+01:00';
      await browser.open(site.url);
      await shows('01:05');
      await tap('Stop', 'Save', 'History');
      await shows('1:05 min');
    } finally {
      await browser.quit();
    }
  });
}
