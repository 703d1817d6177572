// The three steps that an npm script cannot say: `install` if packages are missing, `build` if dist/ is stale,
// and a `server` that ends with npm. The other two imply `install`.
// Plain JavaScript on Node's own modules, because it must work before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const BUILD_INPUTS = [
  'app',
  'src',
  'assets',
  'public',
  'worker',
  'scripts/finishSite.ts',
  'scripts/trimLibrary.js',
  'index.ts',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

/** @param {string[]} args */
function npm(...args) {
  // The flags undo what an outer `npm install --global` or `npm pack --dry-run` hands down.
  const { status } = spawnSync('npm', [...args, '--global=false', '--dry-run=false'], {
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * @param {string} path
 * @returns {number} When the file, or anything in the folder, last changed; 0 if it is missing.
 */
function lastChange(path) {
  if (!existsSync(path) || path.endsWith('__tests__')) return 0;
  const stats = statSync(path);
  const inside = stats.isDirectory() ? readdirSync(path).map((name) => lastChange(join(path, name))) : [];
  return Math.max(stats.mtimeMs, ...inside);
}

/** Changes when npm dies. Debian's shell stays between npm and this process, so there its parent counts too. */
function ancestry() {
  const path = `/proc/${process.ppid}/stat`;
  const shellsParent = existsSync(path) && /\(sh\) \S (\d+)/.exec(readFileSync(path, 'utf8'))?.[1];
  return `${process.ppid} ${shellsParent}`;
}

const startedBy = ancestry();

/** Runs in this process, so that whatever ends `npm start` ends the server. */
function serve() {
  // npm passes signals on, but cannot when it is killed outright.
  if (process.env.npm_lifecycle_event)
    setInterval(() => ancestry() === startedBy || process.kill(process.pid), 500).unref();
  createRequire(import.meta.url)('../bin/vertigo-headache-diary.js');
}

const steps = process.argv.slice(2);

if (lastChange('node_modules/.package-lock.json') < lastChange('package-lock.json') - 1000)
  npm('ci', '--include=dev');
if (steps.includes('build') && lastChange('dist/worker.js') <= Math.max(...BUILD_INPUTS.map(lastChange)))
  npm('run', 'build');
if (steps.includes('server')) serve();
