// Follows Expo's web export: adds the service worker, and a compressed twin of each file for the server to send.
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { isNamedByContent } from '../server/site';

const root = process.argv[2] ?? 'dist';
const WORKER = 'worker.js';
const COMPRESSIONS = { br: promisify(brotliCompress), gz: promisify(gzip) };
const COMPRESSIBLE = /\.(js|html|ttf|webmanifest)$/;
/** Expo's own note of the export, the pictures of headers that the app never shows, and what this script makes. */
const NOT_NEEDED = new RegExp(`^/(metadata\\.json|${WORKER})$|/@react-navigation/|\\.(br|gz|map)$`);

async function builtFiles(): Promise<{ url: string; bytes: Buffer }[]> {
  const paths = (await readdir(root, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => `/${relative(root, join(parentPath, name)).replaceAll(sep, '/')}`)
    .filter((url) => !NOT_NEEDED.test(url))
    .sort();
  return Promise.all(paths.map(async (url) => ({ url, bytes: await readFile(join(root, url)) })));
}

async function main(): Promise<void> {
  const files = await builtFiles();
  await Promise.all(
    files
      .filter(({ url }) => COMPRESSIBLE.test(url))
      .flatMap(({ url, bytes }) =>
        Object.entries(COMPRESSIONS).map(async ([ending, compress]) =>
          writeFile(join(root, `${url}.${ending}`), await compress(bytes)),
        ),
      ),
  );
  const entries = files.map(({ url, bytes }) => ({
    url,
    revision: isNamedByContent(url) ? null : createHash('sha256').update(bytes).digest('hex').slice(0, 16),
  }));
  // Last, so that a site that has a worker is whole.
  await build({
    entryPoints: [join(__dirname, '../worker/main.ts')],
    outfile: join(root, WORKER),
    bundle: true,
    minify: true,
    define: { BUILT_FILES: JSON.stringify(entries), 'process.env.NODE_ENV': '"production"' },
  });
}

void main();
