import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

/** A folder may import from its own row and the rows below it. */
const LAYERS = [['components'], ['hooks'], ['stores'], ['data', 'services', 'reports'], ['domain']];

const STORAGE_LIBRARIES = {
  group: ['@react-native-async-storage/*', 'idb-keyval', '@/data/diary/storage/*'],
  message: 'The repository is the only door to storage.',
};
const REACT = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
  message: 'This folder is pure: no React and no I/O.',
};
const PARENT = {
  group: ['../*'],
  message: 'Name another folder with @/, so that the layers can be checked.',
};
const WHOLE_LIBRARIES = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
  name,
  message: 'Import the one part that is needed; the whole library slows the launch.',
}));
const RAW_CONTROLS = {
  name: 'react-native',
  importNames: ['Alert', 'Animated', 'ActivityIndicator', 'LayoutAnimation', 'Switch'],
  message: 'Nothing may move, and Alert shows nothing in a browser. Use the common components.',
};
const PLAIN_NAVIGATION = {
  name: '@react-navigation/native',
  importNames: ['useNavigation'],
  message: 'Use useStack, which knows the stack’s own actions too.',
};

const restrict = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { paths: [...WHOLE_LIBRARIES, RAW_CONTROLS, PLAIN_NAVIGATION], patterns }] },
});

const layerRules = LAYERS.flatMap((row, index) =>
  row.map((folder) => {
    const above = LAYERS.slice(0, index).flat();
    const pure = folder === 'domain' || folder === 'reports';
    return restrict(
      [`src/${folder}/**`],
      [
        PARENT,
        ...above.map((name) => ({ group: [`@/${name}/*`], message: `${folder} sits below ${name}.` })),
        ...(folder === 'data' ? [] : [STORAGE_LIBRARIES]),
        ...(pure ? [REACT, { group: ['@/data/*', '@/services/*'], message: REACT.message }] : []),
      ],
    );
  }),
);

export default defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results', 'coverage'] },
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
  restrict(['app/**'], [STORAGE_LIBRARIES]),
  ...layerRules,
  {
    files: ['server/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@/|(\\.\\./)+src/(?!domain/wire$))',
              message: 'The server shares only the wire types.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/*.web.{ts,tsx}', '**/__tests__/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['Locale', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: 'Hermes lacks it, and tests on Node would not notice.',
          }),
        ),
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'CatchClause[param=null]',
          'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
          'CallExpression[callee.property.name="then"] > :function[params.length=0]:nth-child(2)',
        ].map((selector) => ({
          selector,
          message: 'Do not drop an error: use it, or pass it to logFailure.',
        })),
      ],
    },
  },
  {
    files: ['**/__tests__/**', 'e2e/**', 'bench/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['**/*.config.js', 'plugins/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
