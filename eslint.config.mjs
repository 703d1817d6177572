import { fileURLToPath } from 'node:url';
import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

const ROOT = fileURLToPath(new URL('.', import.meta.url));

const BELOW_STORES = ['data', 'services', 'reports', 'wording', 'domain', 'constants'];
const EVERY_LAYER = ['components', 'hooks', 'stores', ...BELOW_STORES];

/** What each folder of src/ may import besides itself. A folder that is not named here is closed to all. */
const MAY_IMPORT = {
  components: ['hooks', 'stores', ...BELOW_STORES],
  hooks: ['stores', ...BELOW_STORES],
  stores: BELOW_STORES,
  data: ['services', 'reports', 'domain', 'constants'],
  services: ['data', 'reports', 'wording', 'domain', 'constants'],
  reports: ['wording', 'domain', 'constants'],
  // It words the codes of any layer, so it needs their types. ONLY_TYPES_FROM_ABOVE keeps their values out.
  wording: ['components', 'hooks', 'stores', 'data', 'services', 'reports', 'domain', 'constants'],
  domain: [],
  constants: ['domain'],
};

/**
 * Closes the whole project to `target`, but for the packages and the `open` paths.
 * @param {string} target
 * @param {string[]} open
 * @param {string} message
 */
const zone = (target, open, message) => ({ target, from: '.', except: ['node_modules', ...open], message });

/** These are checked on the file that an import resolves to, however its path is spelt. */
const ZONES = [
  zone(
    'app',
    ['app', 'assets', ...EVERY_LAYER.map((layer) => `src/${layer}`)],
    'A screen imports only the layers of src/.',
  ),
  ...Object.entries(MAY_IMPORT).map(([folder, open]) =>
    zone(
      `src/${folder}`,
      [folder, ...open].map((layer) => `src/${layer}`),
      `MAY_IMPORT in eslint.config.mjs says what ${folder} may import.`,
    ),
  ),
  zone('server', ['server', 'src/domain/wire.ts'], 'The server shares only the wire types.'),
  zone('worker', ['worker'], 'The service worker shares no code with the app.'),
  zone('src/domain/wire.ts', [], 'The installed command has no other file of src/.'),
  {
    target: ['index.ts', 'app', ...EVERY_LAYER.flatMap((layer) => (layer === 'data' ? [] : `src/${layer}`))],
    from: ['src/data/diary/storage', 'node_modules/@react-native-async-storage', 'node_modules/idb-keyval'],
    message: 'The repository is the only door to storage.',
  },
];

const IMPURE = {
  regex: '^(node:|@?(react|expo)([-/]|$)|(axios|zustand)(/|$))',
  message: 'This folder is pure: no React, no state and no I/O.',
};
/** The patterns that follow read a path as it is written, so it may not climb. */
const PARENT = {
  regex: '(^|/)\\.\\.(/|$)',
  message: 'Name another folder with @/.',
};
const ONLY_TYPES_FROM_ABOVE = {
  regex: '^@/(?!(domain|wording)/)',
  allowTypeImports: true,
  message: 'Wording takes values only from domain.',
};
const ONLY_DOMAIN_TYPES = [{ regex: '^(?!@/domain/)' }, { regex: '^@/domain/', allowTypeImports: true }].map(
  (pattern) => ({ ...pattern, message: 'Constants are plain values, and import only types from domain.' }),
);

const WHOLE_LIBRARIES = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one part that is needed; the whole library slows the launch.',
}));
const RAW_CONTROLS = {
  name: 'react-native',
  importNames: ['Alert', 'Animated', 'ActivityIndicator', 'LayoutAnimation', 'Switch'],
  message: 'Nothing may move, and Alert shows nothing in a browser. Use the common components.',
};
const RAW_MODAL = {
  name: 'react-native',
  importNames: ['Modal'],
  message: 'Use Dialog, Sheet or Overlay, which never show two Modals at once.',
};
const PLAIN_NAVIGATION = {
  name: '@react-navigation/native',
  importNames: ['useNavigation'],
  message: 'Use useStack, which knows the stack’s own actions too.',
};

const restrict = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: [...WHOLE_LIBRARIES, RAW_CONTROLS, RAW_MODAL, PLAIN_NAVIGATION], patterns },
    ],
  },
});

const DROPPED_ERRORS = [
  'CatchClause[param=null]',
  'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
  'CallExpression[callee.property.name="then"] > :function[params.length=0]:nth-child(2)',
].map((selector) => ({ selector, message: 'Do not drop an error: use it, or pass it to logFailure.' }));
/** no-restricted-imports does not see import(). */
const LATE_IMPORT = { selector: 'ImportExpression', message: 'This folder is pure: it loads no code later.' };

const NOT_IN_HERMES = 'Hermes lacks it, and tests on Node would not notice.';
const MISSING_PROPERTIES = [
  ...['Locale', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'toSorted' },
].map((missing) => ({ ...missing, message: NOT_IN_HERMES }));
/** Such as `map.values().filter()`. Lint has no types, so it knows an iterator only by the call that makes it. */
const ITERATOR_HELPER = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: `${NOT_IN_HERMES} Spread the iterator into an array first.`,
};
const BARE_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name=/^(View|ScrollView|Row|Column|Card)$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
  message: 'A browser shows text outside AppText, and a phone refuses it.',
};
const RISKY_SYNTAX = [...DROPPED_ERRORS, ITERATOR_HELPER, BARE_TEXT];

export default defineConfig([
  { ignores: ['dist', '.cache', '**/.expo', 'android', 'ios', 'test-results', 'coverage'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // tsc checks the same, and these two parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { rules: { 'import/no-restricted-paths': ['error', { basePath: ROOT, zones: ZONES }] } },
  {
    files: ['{app,src,e2e,bench}/**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    // A production install has no devDependencies.
    files: ['index.ts', '{app,src,server,worker,plugins,bin}/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  restrict(['app/**'], []),
  restrict(['src/{components,hooks,stores,data,services}/**'], [PARENT]),
  restrict(['src/{reports,domain}/**'], [PARENT, IMPURE]),
  restrict(['src/wording/**'], [PARENT, IMPURE, ONLY_TYPES_FROM_ABOVE]),
  restrict(['src/constants/**'], [PARENT, ...ONLY_DOMAIN_TYPES]),
  restrict(
    ['server/**'],
    [{ regex: '^@/', message: 'The installed command has no tsconfig.json to explain @/.' }],
  ),
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/*.web.{ts,tsx}', '**/__tests__/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-globals': ['error', { name: 'Iterator', message: NOT_IN_HERMES }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-syntax': ['error', ...RISKY_SYNTAX] },
  },
  {
    files: ['src/{reports,wording,domain,constants}/**'],
    rules: { 'no-restricted-syntax': ['error', ...RISKY_SYNTAX, LATE_IMPORT] },
  },
  {
    files: ['**/__tests__/**', 'e2e/**', 'bench/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
]);
