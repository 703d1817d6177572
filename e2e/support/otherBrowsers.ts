// Playwright drives only its own builds of Firefox and WebKit, so the system's are driven through WebDriver.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { launch } from 'puppeteer-core';
import which from 'which';
import { freePort } from './site';

export interface OtherBrowser {
  open(url: string): Promise<unknown>;
  click(selector: string): Promise<unknown>;
  evaluate(expression: string): Promise<unknown>;
  /** Ends the page with no warning, and starts another on the same storage. */
  kill(): Promise<void>;
  quit(): Promise<unknown>;
}

const SIZE = { width: 390, height: 844 };
const env = { ...process.env, TZ: 'Europe/Berlin', LANG: 'en_GB.UTF-8' };

async function firefox(): Promise<OtherBrowser> {
  async function start() {
    const browser = await launch({
      browser: 'firefox',
      executablePath: which.sync('firefox-esr'),
      userDataDir: test.info().outputPath('profile'),
      defaultViewport: SIZE,
      env,
    });
    return browser.newPage();
  }
  let page = await start();
  return {
    open: (url) => page.goto(url),
    click: (selector) => page.click(selector),
    evaluate: (expression) => page.evaluate(expression),
    async kill() {
      const running = page.browser().process()!;
      process.kill(-running.pid!, 'SIGKILL');
      await once(running, 'exit');
      page = await start();
    },
    quit: () => page.browser().close(),
  };
}

async function webKit(): Promise<OtherBrowser> {
  const port = await freePort();
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env,
  });
  let address = `http://127.0.0.1:${port}`;
  async function send(path: string, body?: object, method = body ? 'POST' : 'GET') {
    const { value } = await (await fetch(address + path, { method, body: JSON.stringify(body) })).json();
    if (value?.error) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  await expect(() => send('/status')).toPass({ timeout: 30_000 });
  const { sessionId } = await send('/session', { capabilities: {} });
  address += `/session/${sessionId}`;
  return {
    open: (url) => send('/url', { url }),
    async click(value) {
      const [id] = Object.values(await send('/element', { using: 'css selector', value }));
      await send(`/element/${id}/click`, {});
    },
    evaluate: (expression) => send('/execute/sync', { script: `return ${expression}`, args: [] }),
    // A driven WebKit keeps its storage in memory, so only the page can be ended, not the browser.
    async kill() {
      const { handle } = await send('/window/new', {});
      await send('/window', undefined, 'DELETE');
      await send('/window', { handle });
    },
    quit: () => send('', undefined, 'DELETE').finally(() => process.kill(-driver.pid!)),
  };
}

export const OTHER_BROWSERS = [
  { name: 'Firefox', program: 'firefox-esr', start: firefox },
  { name: 'WebKitGTK', program: 'WebKitWebDriver', start: webKit },
];
