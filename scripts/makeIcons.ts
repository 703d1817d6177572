// Cuts Ionicons (MIT, https://ionic.io/ionicons) down to the icons that the source names, a tenth of the whole.
// Run `npm run icons` when `tsc` does not know an icon's name, and commit the output.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const ROOT = join(__dirname, '..');
const OUTPUT = join(ROOT, 'src/data/bundled/icons');

const fromLibrary = (path: string): Buffer =>
  readFileSync(require.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${path}`));

const source = ['app', 'src/components']
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((path) => /\.tsx?$/.test(path))
      .map((path) => readFileSync(join(ROOT, folder, path), 'utf8')),
  )
  .join();

const all: Record<string, number> = JSON.parse(fromLibrary('glyphmaps/Ionicons.json').toString());
const isNamed = (name: string): boolean => new RegExp(`['"]${name}['"]`).test(source);
// A tab names its filled icon and derives the outline.
const used = Object.entries(all).filter(([name]) => isNamed(name) || isNamed(name.replace(/-outline$/, '')));

const glyphs = String.fromCodePoint(...used.map(([, code]) => code));
void subsetFont(fromLibrary('Fonts/Ionicons.ttf'), glyphs, { targetFormat: 'sfnt' }).then((font) => {
  writeFileSync(`${OUTPUT}.ttf`, font);
  writeFileSync(`${OUTPUT}.json`, `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
  console.log(`${used.length} icons, ${font.length} bytes`);
});
