import { Platform } from 'react-native';
import { readDeviceLocale } from '@/services/device/deviceLocale';
import { control, launch, phone, relaunch, screen, stored, tap, wait } from '../../support/app';
import { hoursAfter, timeAfter } from '../../support/forecasts';
import { runBackgroundTasks } from '../../support/native/backgroundTasks';
import {
  notifications,
  pendingNotifications,
  pressNotification,
  shownNotifications,
} from '../../support/native/notifications';
import { NOW, headache } from '../../support/samples';
import { catchUp } from '../../support/secondCopy';
import { launchWithForecast } from '../../support/weather';

const records = { episodes: [headache('2027-03-09T10:00:00+01:00')] };

test('a tap on an alert starts the app on Pressure, and only that once', async () => {
  await launchWithForecast();
  screen.unmount();
  jest.setSystemTime(hoursAfter(7.5));
  pressNotification(shownNotifications()[0]!.id);
  await relaunch();
  expect(control('Pressure')).toBeSelected();
  await relaunch({ now: timeAfter(8) });
  expect(control('Home')).toBeSelected();
});

test('refusing the prompt for notifications schedules nothing, leads to the system’s settings, and is not asked again', async () => {
  notifications.answer = 'denied';
  await launch({ path: '/settings' });
  await tap('Daily reminder');
  expect(control('Open system settings')).toBeOnTheScreen();
  await relaunch();
  await tap('Dizzy now');
  expect([notifications.prompts, pendingNotifications()]).toEqual([1, []]);
  expect((await stored()).episodes).toMatchObject([{ startedAt: NOW }]);
});

test('a share sheet that is cancelled shows no error, and its file does not stay on the phone', async () => {
  const { disk } = phone.storage;
  const outgoing = () => disk.under('file:///cache/outgoing');
  await launch({ records, path: '/settings' });
  disk.cancelsSharing = true;
  await tap('Save backup');
  expect(disk.shared).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(control('Save backup')).toBeEnabled();
  // Android answers before a receiver has read the file, and just the same when there is none.
  expect(outgoing()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await wait(10 * 60_000);
  expect(outgoing()).toEqual([]);
});

test('deleting all data clears the keychain but for the receipt, the files, and all that is scheduled', async () => {
  const { disk } = phone.storage;
  const settings = { usageOptIn: true, reminderTime: '21:00' };
  await launchWithForecast({ records, settings, pro: true, path: '/settings' });
  await catchUp();
  await tap('Save backup');
  expect([...phone.secrets.keys()].sort()).toEqual(['installId', 'receipt']);
  expect([...disk.files.values()].join()).toContain(records.episodes[0]!.id);
  expect(pendingNotifications().length).toBeGreaterThan(1);
  expect(await runBackgroundTasks()).toHaveLength(1);

  await tap('Delete all data', 'I am sure', 'Delete everything');
  expect([...phone.secrets.keys()]).toEqual(['receipt']);
  expect([...disk.files.values(), ...phone.storage.values.values()].join()).not.toMatch(
    new RegExp(`${records.episodes[0]!.id}|Berlin|pressureHpa|21:00`),
  );
  expect(disk.under('file:///cache')).toEqual([]);
  expect(pendingNotifications()).toEqual([]);
  expect(await runBackgroundTasks()).toEqual([]);
});

describe('the order of a date', () => {
  afterEach(() => jest.mocked(Intl.DateTimeFormat).mockRestore());

  test.each([
    ['th-TH', 'dmy'],
    ['de-DE', 'dmy'],
    ['ar-EG', 'dmy'],
    ['en-US', 'mdy'],
    ['ja-JP', 'ymd'],
    ['fa-IR', 'ymd'],
  ])('in %s is %s, though Hermes on Android keeps to the locale’s own calendar', (languageTag, dateOrder) => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((tag, options) => new DateTimeFormat(tag, { ...options, calendar: undefined }));
    phone.languageTag = languageTag;
    expect(readDeviceLocale().conventions.dateOrder).toBe(dateOrder);
  });
});
