import { act } from '@testing-library/react-native';
import '../../../../app/backgroundWork';
import { sampleForecaster } from '../../../../server/forecast/sample';
import {
  control,
  launch,
  phone,
  pick,
  relaunch,
  returnAt,
  screen,
  settle,
  tap,
  type,
} from '../../support/app';
import { BERLIN, START, fall, flat, hoursAfter, series, timeAfter } from '../../support/forecasts';
import { runBackgroundTasks } from '../../support/native/backgroundTasks';
import { network } from '../../support/native/network';
import {
  notifications,
  pendingNotifications,
  pressNotification,
  shownNotifications,
} from '../../support/native/notifications';
import { resetStores } from '../../support/restartableStores';
import { SAMPLE, launchWithForecast, serve, shows } from '../../support/weather';

const pendingTimes = () => pendingNotifications().map(({ at }) => at);

describe('alerts', () => {
  test('a newer forecast moves a pending alert, then cancels it', async () => {
    await launchWithForecast();
    serve(series(fall(12)));
    await returnAt(timeAfter(2));
    expect(pendingTimes()).toEqual([hoursAfter(9)]);
    serve(series(flat));
    await returnAt(timeAfter(4));
    expect(pendingTimes()).toEqual([]);
    serve(series(fall(10)));
    await relaunch({ now: timeAfter(9.5) });
    expect(shownNotifications()).toMatchObject([{ at: hoursAfter(9.5) }]);
  });

  test('one that came while the app was closed is not repeated, and a tap on it opens Pressure', async () => {
    await launchWithForecast();
    serve(series(fall(13)));
    await relaunch({ now: timeAfter(8) });
    expect(pendingTimes()).toEqual([]);
    expect(shownNotifications()).toHaveLength(1);
    act(() => pressNotification(shownNotifications()[0]!.id));
    await settle();
    expect(screen.getByText('No alert is due.')).toBeOnTheScreen();
  });

  test("the server's sample, reopened every 3 h, keeps its promised time and alerts once", async () => {
    const sample = sampleForecaster(hoursAfter(0));
    network.reply = () => {
      const reply = sample({ lat: 52.5, lon: 13.4 }, Date.now());
      return { headers: SAMPLE, body: typeof reply === 'string' ? reply : reply.points };
    };
    notifications.permission = 'granted';
    await launch({ now: START, settings: BERLIN, path: '/pressure' });
    for (let hours = 3; hours <= 27; hours += 3) {
      if (hours <= 9) shows('Next alert Today, 21:00');
      await returnAt(timeAfter(hours));
    }
    expect([shownNotifications().map(({ at }) => at), pendingTimes()]).toEqual([[hoursAfter(7)], []]);
  });

  test("another place's drop has its own alert, and going back does not repeat the first", async () => {
    const moveTo = async (city: string, points: unknown) => {
      serve(points);
      await tap('Change place', 'Enter a city');
      await type('City', city);
      await tap(`${city}, Germany`);
    };
    await launchWithForecast({ path: '/pressure', points: series(fall(2)) });
    await moveTo('Munich', series(fall(7)));
    expect(pendingTimes()).toEqual([hoursAfter(4)]);
    await moveTo('Berlin', series(fall(2)));
    expect([shownNotifications().length, pendingTimes()]).toEqual([1, []]);
  });

  test.each([
    [{ firstLaunchAt: timeAfter(-163) }, 'No alert will come after the free trial ends (Today, 19:00).'],
    [{ alertsOn: false }, 'Pressure drop alerts are switched off in Settings.'],
    [{ alertsOn: false, eveningAlertsOn: false }, 'Alerts are switched off in Settings.'],
  ])('with %j none comes, and Pressure gives the reason', async (settings, reason) => {
    await launchWithForecast({ path: '/pressure', settings });
    shows(reason);
    expect([screen.queryByText('No alert is due.'), pendingTimes()]).toEqual([null, []]);
  });

  test('a near drop is announced once, even when the log cannot be stored', async () => {
    phone.storage.fail((operation, key) => operation === 'set' && key.includes('alertLog'));
    await launchWithForecast({ points: series(fall(2)) });
    await returnAt(timeAfter(1));
    expect(shownNotifications()).toMatchObject([{ at: hoursAfter(0) }]);
  });

  test('the background task fetches and schedules with nothing mounted', async () => {
    await launchWithForecast({ points: series(flat) });
    screen.unmount();
    resetStores();
    serve(series(fall(12)));
    const running = runBackgroundTasks();
    await settle();
    expect(await running).toEqual([1]);
    expect(pendingTimes()).toEqual([hoursAfter(9)]);
  });

  test('a switch cancels its own kind only', async () => {
    await launchWithForecast({ path: '/settings', points: series(fall(10, 6, 8, 1005), { to: 33 }) });
    expect(pendingTimes()).toEqual([hoursAfter(6), hoursAfter(7)]);
    await tap('Evening weather alerts');
    expect(pendingTimes()).toEqual([hoursAfter(7)]);
    await tap('Evening weather alerts', 'Pressure drop alerts');
    expect(pendingTimes()).toEqual([hoursAfter(6)]);
  });

  test('after the trial none is scheduled, and Pressure says why', async () => {
    await launchWithForecast({ path: '/pressure', settings: { firstLaunchAt: timeAfter(-200) } });
    expect(pendingTimes()).toEqual([]);
    expect(screen.getByText(/^No alert will come: the free trial is over/)).toBeOnTheScreen();
  });

  test('a scheduler that fails is shown, and can be tried again', async () => {
    notifications.failing = true;
    await launchWithForecast({ path: '/pressure' });
    expect(screen.getByText('Alerts could not be scheduled.')).toBeOnTheScreen();
    notifications.failing = false;
    await tap('Try again');
    expect(pendingTimes()).toEqual([hoursAfter(7)]);
  });
});

describe('permission', () => {
  test('is asked for only by a tap, and the time shows before that', async () => {
    serve(series(fall()));
    await launch({ now: START, settings: BERLIN, path: '/pressure' });
    expect(screen.getByText('Next alert Today, 21:00')).toBeOnTheScreen();
    expect([notifications.prompts, pendingTimes()]).toEqual([0, []]);
    await tap('Allow notifications');
    expect(pendingTimes()).toEqual([hoursAfter(7)]);
  });

  test('when denied, Settings links to the system, and coming back allowed schedules', async () => {
    notifications.permission = 'denied';
    serve(series(fall()));
    await launch({ now: START, settings: BERLIN, path: '/settings' });
    await tap('Open system settings');
    expect(phone.openedUrls).toEqual(['app-settings:']);
    notifications.permission = 'granted';
    await returnAt(timeAfter(0.1));
    expect(pendingTimes()).toEqual([hoursAfter(7)]);
    expect(screen.queryByLabelText('Open system settings')).toBeNull();
  });
});

describe('the daily reminder', () => {
  const remindAt21 = (now: string) => {
    notifications.permission = 'granted';
    return launch({ now, settings: { reminderTime: '21:00', mode: 'headache' } });
  };

  test('is switched on and moved in Settings, and keeps its time while it is off', async () => {
    await launch({ now: START, path: '/settings' });
    await tap('Daily reminder');
    await pick('Reminder hour', '19');
    expect(pendingTimes().slice(0, 2)).toEqual([hoursAfter(5), hoursAfter(29)]);
    await tap('Daily reminder');
    expect(pendingTimes()).toEqual([]);
    await relaunch({ path: '/settings' });
    await tap('Daily reminder');
    expect(pendingTimes()[0]).toBe(hoursAfter(5));
  });

  test('closes an open sheet, so that its log is seen', async () => {
    await remindAt21(START);
    await tap('Hurts now');
    await returnAt(timeAfter(7.5));
    shows('Add more?');
    act(() => pressNotification(shownNotifications()[0]!.id));
    await settle();
    expect(screen.queryByText('Add more?')).toBeNull();
    shows('Daily log');
  });

  test('a logged day has none tonight, and five launches leave one for tomorrow', async () => {
    await remindAt21(START);
    expect(pendingTimes()[0]).toBe(hoursAfter(7));
    await tap('Mild');
    expect(pendingTimes()[0]).toBe(hoursAfter(31));
    for (let launches = 0; launches < 5; launches++) await relaunch();
    expect(pendingTimes().filter((at) => at < hoursAfter(34))).toEqual([hoursAfter(31)]);
  });

  test("Monday's reminder, tapped on Tuesday, opens Monday's log, and only that once", async () => {
    await remindAt21('2027-03-08T10:00:00+01:00');
    screen.unmount();
    jest.setSystemTime(Date.parse('2027-03-09T08:00:00+01:00'));
    pressNotification(shownNotifications()[0]!.id);
    await relaunch();
    const [opened] = screen.UNSAFE_root.findAll(({ props }) => props.route?.name === 'DailyLog');
    expect(opened?.props.route.params).toEqual({ date: '2027-03-08' });
    await relaunch();
    expect(control('Hurts now')).toBeOnTheScreen();
  });
});
