import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const project = resolve(__dirname, '../../..');
const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
const generated = (path: string) => readFileSync(join(scratch, path), 'utf8');
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => generated('ios/VertigoHeadacheDiary/Info.plist');
const appDelegate = () => generated('ios/VertigoHeadacheDiary/AppDelegate.swift');
const activity = () => generated('android/app/src/main/java/app/vertigoheadachediary/MainActivity.kt');
const beforeStart = () => activity().slice(0, activity().indexOf('super.onCreate('));
const installed = (path: string) => readFileSync(join(project, 'node_modules', path), 'utf8');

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
  expect(beforeStart()).toContain('setRecentsScreenshotEnabled(false)');
  expect(beforeStart()).toContain('FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY');
});

test('iOS starts the app from a scene, without which iOS 27 ends it at launch', () => {
  expect(infoPlist()).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  expect(appDelegate()).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
  expect(appDelegate()).not.toContain('startReactNative');
});

test('both phones turn a shortcut into a link, at a start and while running', () => {
  expect(appDelegate()).toMatch(
    /performActionFor shortcutItem[^}]+"vertigo-headache-diary:\/\/" \+ shortcutItem\.type/,
  );
  expect(activity()).toContain('parse("vertigo-headache-diary://" + shortcut.id)');
  expect(beforeStart()).toContain('intent = asLink(intent)');
  expect(activity().match(/fun onNewIntent.*\s+.*/g)).toEqual([
    expect.stringContaining('super.onNewIntent(asLink(intent))'),
  ]);
});

// No compiler sees the added Kotlin and Swift, so an upgrade that takes away what they rest on must fail here.
test.each([
  [
    'expo/ios/AppDelegates/ExpoAppDelegate.swift',
    /open func application\(\s+_ application: UIApplication,\s+performActionFor shortcutItem: UIApplicationShortcutItem,\s+completionHandler: @escaping \(Bool\) -> Void\s+\)/,
  ],
  [
    'expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    /connectionOptions\.shortcutItem \{\s+forwarder\.perform/,
  ],
  [
    'expo-linking/ios/LinkingAppDelegateSubscriber.swift',
    /open url: URL.*\s+ExpoLinkingRegistry\.shared\.initialURL = url/,
  ],
  [
    'expo-linking/android/src/main/java/expo/modules/linking/LinkingReactActivityLifecycleListener.kt',
    /fun onCreate.*\s+onReceiveURL[^]+fun onNewIntent.*\s+onReceiveURL[^]+initialURL = url/,
  ],
  [
    'expo-quick-actions/android/src/main/java/expo/modules.quickactions/ExpoQuickActionsModule.kt',
    /^package expo\.modules\.quickactions[^]+^ +fun convertShortcutIntent\(intent: Intent\): ActionObject\?/m,
  ],
])('%s is still as the shortcuts need it', (path, source) => {
  expect(installed(path)).toMatch(source);
});
