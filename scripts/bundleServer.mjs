// Puts the server and its libraries into one file, so that the installed command needs no other package.
import { appendFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const outfile = '.cache/server.js';
const { metafile } = await build({
  entryPoints: ['server/main.ts'],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  metafile: true,
});

const libraries = Object.keys(metafile.inputs).flatMap(
  (path) => path.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
);
for (const folder of new Set(libraries)) {
  const licence = readdirSync(folder).find((name) => name.startsWith('LICENSE')) ?? 'LICENSE';
  appendFileSync(outfile, `\n/*! ${folder}\n\n${readFileSync(join(folder, licence), 'utf8')}*/\n`);
}
