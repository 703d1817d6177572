const { readdirSync } = require('node:fs');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const alias = { '^@/(.*)$': '<rootDir>/src/$1' };
const NATIVE = `${__dirname}/src/__tests__/support/native`;
const nativeModules = readdirSync(NATIVE).map((name) => `${NATIVE}/${name}`);
const ON_PHONES = ['acceptance', 'screens'].map((folder) => `<rootDir>/src/__tests__/${folder}/`);

/** The acceptance checks, and the tests that reach code in which the two phones differ. */
const ON_ANDROID_TOO = [
  'acceptance/*',
  'screens/phone/*',
  'screens/backup/dataSettings',
  'screens/logging/{home,doubleTap}',
  'screens/weather/notifications',
].map((path) => `<rootDir>/src/__tests__/${path}.test.ts?(x)`);

/** Screen tests mount the whole app. */
const phone = ({ watchPlugins: _unused, ...preset }, testMatch) => ({
  ...preset,
  testMatch,
  moduleNameMapper: { ...alias, ...preset.moduleNameMapper },
  setupFiles: [...preset.setupFiles, ...nativeModules],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/eachTest.ts'],
});

module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves a core free, which on two cores means one worker.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'Node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,server}/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ON_PHONES,
      moduleNameMapper: alias,
      transformIgnorePatterns: ['/node_modules/(?!netcdfjs|iobuffer)'],
    },
    phone(
      getIOSPreset(),
      ON_PHONES.map((folder) => `${folder}**/*.test.ts?(x)`),
    ),
    phone(getAndroidPreset(), ON_ANDROID_TOO),
  ],
};
