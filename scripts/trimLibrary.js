const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const ROOT = dirname(require.resolve('../package.json'));

/** Left to Metro. The last is CommonJS, whose `require('react')` would not work inside an ES module. */
const SHARED = ['react', 'react-native', 'use-latest-callback'];

/** @returns {string[]} The text of each of the app's source files. */
const sources = () =>
  ['app', 'src'].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((path) => /\.tsx?$/.test(path) && !path.includes('__tests__'))
      .map((path) => readFileSync(join(ROOT, folder, path), 'utf8')),
  );

/**
 * @param {string} contents
 * @returns {{ code: string, names: string[] }}
 */
function bundle(contents) {
  const { outputFiles, metafile } = buildSync({
    stdin: { contents, resolveDir: ROOT },
    bundle: true,
    format: 'esm',
    external: SHARED,
    define: { 'process.env.NODE_ENV': '"production"' },
    minifySyntax: true,
    metafile: true,
    write: false,
  });
  return {
    code: outputFiles.map(({ text }) => text).join(''),
    names: Object.values(metafile.outputs).flatMap((output) => output.exports),
  };
}

/**
 * Writes a library's browser code as one file, with only the exports that a file which imports it mentions.
 *
 * @param {string} library
 * @returns {string} The file's path.
 */
function trimLibrary(library) {
  const users = sources().filter((text) => text.includes(`'${library}'`));
  const words = new Set(users.join().match(/\w+/g));
  const used = bundle(`export * from '${library}'`).names.filter((name) => words.has(name));
  const path = join(ROOT, '.cache/trimmed', `${library}.js`);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bundle(`export { ${used.join()} } from '${library}'`).code);
  return path;
}

module.exports = { trimLibrary };
