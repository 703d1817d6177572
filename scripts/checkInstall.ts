// Installs the last commit outside the checkout, in each way that a user can, and tries the installed command.
// It installs every package and builds the app several times, which is too slow for CI.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { touch } from '../e2e/support/app';

const NAME = 'vertigo-headache-diary';
const PORT = process.env.PORT ?? '4175';
const address = `http://127.0.0.1:${PORT}`;
const checkout = process.cwd();
const scratch = mkdtempSync(join(tmpdir(), 'vertigo-install-'));

/** A user's shell: without what `npm run` adds, which would lend the install this checkout's packages. */
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD$|EXPO_)/.test(name)),
  ),
  PATH: process.env.PATH?.split(delimiter)
    .filter((folder) => !folder.includes('node_modules'))
    .join(delimiter),
  PORT,
} as Partial<NodeJS.ProcessEnv> as NodeJS.ProcessEnv;

const run = (cwd: string, program: string, ...args: string[]): string =>
  execFileSync(program, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' }).trim();

async function tryTheApp(): Promise<void> {
  const forecast = await fetch(`${address}/forecast?lat=52.5&lon=13.4`);
  assert.ok((await forecast.json()).length > 168, 'The forecast covers a week.');
  const event = { screen: 'home', feature: 'open', appVersion: '1', installId: 'check' };
  assert.equal(
    (await fetch(`${address}/usage`, { method: 'POST', body: JSON.stringify(event) })).status,
    204,
  );

  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? run(scratch, 'which', 'chromium'),
  });
  try {
    const page = await browser.newPage({ locale: 'en-GB', timezoneId: 'Europe/Berlin' });
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    await page.goto(address);
    for (const name of ['I understand', "Don't send", 'Skip', 'Vertigo', 'Dizzy now', 'Stop'])
      await touch(page.getByRole('button', { name }).first());
    assert.deepEqual(faults, []);
  } finally {
    await browser.close();
  }
}

async function check(source: string, spec: string, where: 'local' | 'global'): Promise<void> {
  const home = join(scratch, `${source}-${where}`);
  mkdirSync(home);
  writeFileSync(join(home, 'package.json'), '{}');
  run(home, 'npm', 'install', ...(where === 'global' ? ['--global', '--prefix', home] : []), spec);
  const command = join(home, where === 'global' ? 'bin' : 'node_modules/.bin', NAME);
  const server = spawn(command, { cwd: home, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(server, 'exit');
  try {
    await Promise.race([once(server.stdout, 'data'), ended]);
    assert.equal(server.exitCode, null, 'The command keeps running.');
    await tryTheApp();
  } finally {
    server.kill();
    await ended;
  }
  console.log(`Works: ${source}, ${where}, ${run(home, 'du', '-sm', '.').split('\t')[0]} MB`);
}

async function main(): Promise<void> {
  const clone = join(scratch, 'clone');
  run(scratch, 'git', 'clone', checkout, clone);
  const tarball = join(clone, run(clone, 'npm', 'pack', '--silent'));
  for (const where of ['local', 'global'] as const) {
    await check('tarball', tarball, where);
    await check('git', `git+${pathToFileURL(clone).href}`, where);
  }
}

void main().finally(() => rmSync(scratch, { recursive: true }));
