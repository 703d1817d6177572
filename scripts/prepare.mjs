// npm runs this after a plain install in a checkout too, where a build would only cost time.
// It builds when the package is going elsewhere: into a tarball, or into someone's install.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join, sep } from 'node:path';

const { env } = process;
const here = process.cwd();
const isGlobal = env.npm_config_global === 'true';
const askedFromHere = (realpathSync(env.INIT_CWD ?? here) + sep).startsWith(here + sep);
const isPacking = ['pack', 'publish', 'link'].includes(env.npm_command ?? '');

// For a git URL, npm runs `npm install` in a temporary clone and then packs that. It hands --global down, so the
// inner install links the destination to the clone, and the package would be unpacked into a folder about to be deleted.
// That link also sweeps away any dependency that the outer install is unpacking meanwhile. npm unpacks a package that
// has `bundleDependencies` before its dependencies, which is the only reason why package.json bundles one small library.
if (isGlobal && !askedFromHere && here.includes(join('_cacache', 'tmp'))) {
  const modules = join(
    env.npm_config_global_prefix ?? '',
    process.platform === 'win32' ? '' : 'lib',
    'node_modules',
  );
  const destination = join(modules, env.npm_package_name ?? '');
  if (existsSync(destination) && realpathSync(destination) === here) {
    unlinkSync(destination);
    mkdirSync(destination);
  }
}

if (!askedFromHere || isGlobal || isPacking) {
  // Output goes to stderr, because scripts read the tarball's name from the stdout of `npm pack`.
  const { status } = spawnSync(process.execPath, ['scripts/run.mjs', 'build'], { stdio: ['ignore', 2, 2] });
  process.exit(status ?? 1);
}
