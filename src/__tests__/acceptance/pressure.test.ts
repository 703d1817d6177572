import { control, relaunch, screen, stored, tap } from '../support/app';
import { hoursAfter, timeAfter } from '../support/forecasts';
import { setConnected } from '../support/native/network';
import { pendingNotifications } from '../support/native/notifications';
import { launchWithForecast } from '../support/weather';

test('check 7: on day 2, an 8 hPa fall starting in 10 h schedules a notification 7 h from now', async () => {
  await launchWithForecast({ settings: { firstLaunchAt: timeAfter(-30) } });
  expect(pendingNotifications()).toMatchObject([{ at: hoursAfter(7), title: 'Pressure drop ahead' }]);
  await tap(/^Air pressure 1016.0 hPa, steady/);
  expect(screen.getByText('Next alert Today, 21:00')).toBeOnTheScreen();
});

test('check 8: in airplane mode the cache shows with its age, and logging works', async () => {
  await launchWithForecast();
  setConnected(false);
  await relaunch({ now: timeAfter(3) });
  await tap(/^Air pressure 1016.0 hPa.*updated 3 h ago/);
  expect(screen.getByText('Berlin · updated 3 h ago')).toBeOnTheScreen();
  expect(control(/^Pressure chart/)).toBeOnTheScreen();
  await tap('Home', 'Dizzy now');
  expect((await stored()).episodes).toMatchObject([{ kind: 'vertigo', pressureHpa: 1016 }]);
});

test.each(['7d', '3d'])('check 9: a free user who selects %s gets the Paywall', async (range) => {
  await launchWithForecast({ path: '/pressure' });
  await tap(range);
  expect(control('Restore purchases')).toBeOnTheScreen();
  await tap('Back');
  expect(control('24h')).toBeSelected();
});
