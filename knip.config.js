const { existsSync, readdirSync } = require('node:fs');
const { posix, sep } = require('node:path');
const { expo } = require('./app.json');

/** Metro takes x.web.ts in place of x.ts, so a twin is in use as long as the file that it stands in for is. */
const webTwins = ['app', 'src']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((path) => posix.join(folder, ...path.split(sep))),
  )
  .filter((path) => /\.web\.tsx?$/.test(path))
  .filter((path) => ['.ts', '.tsx'].some((ending) => existsSync(path.replace(/\.web\.tsx?$/, ending))));

const configPlugins = expo.plugins
  .map((plugin) => [plugin].flat()[0])
  .filter((name) => name.startsWith('./'))
  .map((name) => `${name}.js`);

/** @type {import('knip').KnipConfig} */
module.exports = {
  entry: [
    ...webTwins,
    ...configPlugins,
    // Its exports are read off a promise, where Knip cannot follow them.
    'app/navigation/laterCode.ts',
    'metro.config.js',
    'server/devForecast.ts',
    'scripts/makeCities.ts',
    'worker/main.ts',
    // The benchmarks hand these to Metro and to the browser by path.
    'bench/bare/{index.tsx,metro.config.js}',
    'bench/stopwatch.js',
  ],
  // Knip assumes expo-router, under which every file in app/ would count as used.
  expo: { entry: ['!app/**'] },
  // Knip looks for Babel only beside an @babel/ package.
  babel: true,
  // A type that an exported function takes or returns may be exported with it.
  ignoreExportsUsedInFile: { interface: true, type: true },
};
