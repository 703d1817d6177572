import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const PATHS = 'import/no-restricted-paths';
const NAMES = 'no-restricted-imports';
const PROPERTIES = 'no-restricted-properties';
const load = (path: string) => `export * from '${path}';`;
const loadType = (path: string) => `export type { Something } from '${path}';`;
const loadLater = (path: string) => `export const later = import('${path}');`;

/** Where the code lies, the code, and the rule that must refuse it. */
const FORBIDDEN = [
  ['src/components/home/x.ts', load('../../../app/App'), PATHS],
  ['src/components/home/x.ts', load('@/__tests__/support/samples'), PATHS],
  ['src/hooks/x.ts', load('@/components/common/AppText'), PATHS],
  ['src/stores/diary/x.ts', load('@/hooks/useRecords'), PATHS],
  ['src/services/device/x.web.ts', load('@/stores/clock'), PATHS],
  ['src/data/diary/x.ts', load('@/wording/formats'), PATHS],
  ['src/data/diary/x.ts', load('./../../wording/formats'), PATHS],
  ['src/data/diary/x.ts', loadLater('../../stores/clock'), PATHS],
  ['src/reports/x.ts', load('@/data/diary/parts'), PATHS],
  ['src/wording/x.ts', load('@/data/diary/parts'), NAMES],
  ['src/wording/x.ts', load('@/domain/../data/diary/parts'), NAMES],
  ['src/wording/x.ts', loadLater('@/data/diary/parts'), 'no-restricted-syntax'],
  ['src/wording/x.ts', load('react-native'), NAMES],
  ['src/domain/time/x.ts', loadType('@/wording/formats'), PATHS],
  ['src/domain/time/x.ts', load('../../constants/colors'), PATHS],
  ['src/domain/time/x.ts', load('node:fs'), NAMES],
  ['src/domain/wire.ts', load('./records/records'), PATHS],
  ['src/constants/x.ts', load('@/stores/clock'), PATHS],
  ['src/constants/x.ts', load('@/domain/records/records'), NAMES],
  ['src/constants/x.ts', load('valibot'), NAMES],
  ['src/constants/x.ts', load('@react-native-async-storage/async-storage'), PATHS],
  ['src/services/x.ts', loadLater('idb-keyval'), PATHS],
  ['app/home/x.ts', load('../../src/data/diary/storage/deviceStore'), PATHS],
  ['app/home/x.ts', load('../../server/app'), PATHS],
  ['server/x.ts', load('../src/domain/records/records'), PATHS],
  ['src/stores/x.ts', load('fast-check'), 'import/no-extraneous-dependencies'],
  ['src/components/home/x.ts', "export { Modal } from 'react-native';", NAMES],
  // What Hermes lacks.
  ['src/domain/time/x.ts', 'new Intl.PluralRules();', PROPERTIES],
  ['src/domain/time/x.ts', '[2, 1].toSorted();', PROPERTIES],
  ['src/stores/x.ts', 'Object.groupBy([], String);', PROPERTIES],
  ['src/reports/x.ts', 'Map.groupBy([], String);', PROPERTIES],
  ['app/home/x.ts', 'Array.fromAsync([]);', PROPERTIES],
  ['src/data/diary/x.ts', 'Iterator.from([]);', 'no-restricted-globals'],
  ['src/data/diary/x.ts', 'new Map().values().toArray();', 'no-restricted-syntax'],
  ['src/domain/time/x.ts', "'a'.matchAll(/a/g).map(String);", 'no-restricted-syntax'],
];

const ALLOWED = [
  ['app/home/x.ts', load('@/components/common/AppText')],
  ['src/stores/diary/x.ts', load('@/data/diary/parts')],
  ['src/data/diary/x.ts', load('@react-native-async-storage/async-storage')],
  ['src/data/diary/x.ts', load('@/services/failureLog')],
  ['src/reports/x.ts', load('@/wording/formats')],
  ['src/wording/x.ts', load('@/domain/records/records')],
  ['src/wording/x.ts', loadType('@/data/diary/parts')],
  ['src/constants/x.ts', loadType('@/domain/records/records')],
  ['server/x.ts', load('../src/domain/wire')],
  ['server/x.ts', '[2, 1].toSorted();'],
  ['src/domain/time/x.ts', 'Object.values({}).map(String);'],
  ['src/domain/time/x.ts', '[...new Map().values()].map(String);'],
];

// ESLint loads its config with import(), which Jest's sandbox lacks, so it gets a process of its own.
const LINT = `
  import { ESLint } from 'eslint';
  const eslint = new ESLint();
  const broken = {};
  for (const [filePath, code] of JSON.parse(process.argv[1])) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    broken[filePath + code] = messages.map(({ ruleId }) => ruleId);
  }
  console.log(JSON.stringify(broken));
`;

let brokenRules: Record<string, string[]>;

beforeAll(() => {
  const cases = JSON.stringify([...FORBIDDEN, ...ALLOWED]);
  brokenRules = JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '--eval', LINT, cases], {
      cwd: resolve(__dirname, '../../..'),
      encoding: 'utf8',
    }),
  );
});

test.each(FORBIDDEN)('%s may not say %s', (file, code, rule) => {
  expect(brokenRules[file + code]).toContain(rule);
});

test.each(ALLOWED)('%s may say %s', (file, code) => {
  expect(brokenRules[file + code]).toEqual([]);
});
