import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const project = resolve(__dirname, '../../..');
const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
const generated = (path: string) => readFileSync(join(scratch, path), 'utf8');
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => generated('ios/VertigoHeadacheDiary/Info.plist');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets'])
    cpSync(join(project, name), join(scratch, name), { recursive: true });
  symlinkSync(join(project, 'node_modules'), join(scratch, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: scratch,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(scratch, { recursive: true }));

test('prebuild leaves package.json as it is', () => {
  expect(generated('package.json')).toBe(readFileSync(join(project, 'package.json'), 'utf8'));
});

test('records stay out of cloud backups', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(infoPlist()).not.toContain('RCTAsyncStorageExcludeFromBackup');
});

test('Android’s storage cap is raised', () => {
  expect(generated('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=400');
});

test('Android asks only for what the app uses, and strikes out what its libraries would add', () => {
  const entries = [
    ...manifest().matchAll(/<uses-permission android:name="(?:android\.permission\.)?([^"]+)"([^>]*)>/g),
  ];
  const named = (removed: boolean) =>
    entries.filter(([, , rest]) => rest.includes('"remove"') === removed).map(([, name]) => name);
  expect(named(false).sort()).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
  expect(named(true)).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ]),
  );
});

test('iOS asks only for a rough location while in use, and has no push entitlement', () => {
  expect(infoPlist().match(/NS\w+UsageDescription/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(infoPlist()).toMatch(/NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/);
  expect(generated('ios/VertigoHeadacheDiary/VertigoHeadacheDiary.entitlements')).not.toContain(
    'aps-environment',
  );
});

test('both phones open the app’s links', () => {
  expect(manifest()).toContain('android:scheme="vertigo-headache-diary"');
  expect(infoPlist()).toContain('<string>vertigo-headache-diary</string>');
});

test('Android hides the app in its switcher, and does not replay a log link', () => {
  const activity = generated('android/app/src/main/java/app/vertigoheadachediary/MainActivity.kt');
  const beforeStart = activity.slice(0, activity.indexOf('super.onCreate('));
  expect(beforeStart).toContain('setRecentsScreenshotEnabled(false)');
  expect(beforeStart).toContain('FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY');
});
