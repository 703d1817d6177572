import { act } from '@testing-library/react-native';
import { deleteAllData } from '@/stores/backup/replacing';
import '../../../../app/backgroundWork';
import { phone, relaunch, returnAt, screen, settle, stored, tap, type, wait } from '../../support/app';
import { fall, flat, hoursAfter, series, timeAfter } from '../../support/forecasts';
import { runBackgroundTasks } from '../../support/native/backgroundTasks';
import { network, setConnected } from '../../support/native/network';
import { resetStores } from '../../support/restartableStores';
import { SAMPLE, launchWithForecast, serve } from '../../support/weather';

const kept = async () =>
  (await stored()).weatherDays.map(
    ({ date, lowHpa, highHpa, largestFallHpa }) =>
      `${date.slice(8)}: ${lowHpa}-${highHpa}, ${largestFallHpa}`,
  );
const [WEDNESDAY, THURSDAY] = ['10: 1016-1016, 0', '11: 1008-1016, 8'];

test('a date is kept once it is over, in silence, and is no use of the log', async () => {
  await launchWithForecast({ now: timeAfter(9.9), settings: { usageOptIn: true } });
  expect(await kept()).toEqual([]);
  await wait(360_000);
  expect(await kept()).toEqual([WEDNESDAY]);
  expect(screen.queryByText(/Saved/)).toBeNull();
  expect(network.requests.filter(({ body }) => body?.includes('"log"'))).toEqual([]);
});

test.each([
  ['a reply that begins after them', 3, true, 3],
  ['no connection', 3, false, 3],
  ['a cache that ran out two months ago', 70, true, 7],
])('days on which the app was closed are kept, with %s', async (_, days, connected, count) => {
  await launchWithForecast();
  serve(series(() => 990, { start: timeAfter(days * 24) }));
  setConnected(connected);
  await relaunch({ now: timeAfter(days * 24) });
  expect((await kept()).slice(0, 3)).toEqual([WEDNESDAY, THURSDAY, '12: 1008-1008, 0']);
  expect(await kept()).toHaveLength(count);
});

test('a date takes the latest forecast that covers all of it', async () => {
  await launchWithForecast();
  serve(series(() => 1005, { from: 0 }));
  await returnAt(timeAfter(2));
  serve(series(() => 990, { from: 20 }));
  await relaunch({ now: timeAfter(22) });
  await relaunch({ now: timeAfter(60) });
  expect(await kept()).toEqual([WEDNESDAY, '11: 1005-1005, 0', '12: 990-990, 0']);
});

test('a sample gives no date its weather, and does not lose what was real', async () => {
  await launchWithForecast({ points: series(fall(), { to: 33 }) });
  serve(
    series(() => 990),
    SAMPLE,
  );
  await returnAt(timeAfter(2));
  await relaunch({ now: timeAfter(96) });
  expect(await kept()).toEqual([WEDNESDAY, THURSDAY]);
});

test('a place that was left gives no later date its weather', async () => {
  await launchWithForecast({ path: '/pressure' });
  setConnected(false);
  await returnAt(timeAfter(12));
  await tap('Change place', 'Enter a city');
  await type('City', 'Munich');
  await tap('Munich, Germany');
  await relaunch({ now: timeAfter(96) });
  expect(await kept()).toEqual([WEDNESDAY]);
});

test('a date that could not be stored raises no alarm, and outlasts its forecast', async () => {
  await launchWithForecast();
  phone.storage.fail((operation, key) => operation === 'set' && key.endsWith('2027-03'));
  serve(series(flat, { from: 12 }));
  await returnAt(timeAfter(12));
  expect(screen.queryByLabelText('Retry')).toBeNull();
  phone.storage.before = undefined;
  await relaunch({ now: timeAfter(14) });
  expect(await kept()).toEqual([WEDNESDAY]);
});

test('the background task keeps a date too', async () => {
  await launchWithForecast();
  screen.unmount();
  resetStores();
  jest.setSystemTime(hoursAfter(12));
  const running = runBackgroundTasks();
  await settle();
  await running;
  expect(await kept()).toEqual([WEDNESDAY]);
});

test('Delete all data removes it, and the forecast does not bring it back', async () => {
  await launchWithForecast();
  await returnAt(timeAfter(40));
  expect(await kept()).toEqual([WEDNESDAY, THURSDAY]);
  await act(deleteAllData);
  await returnAt(timeAfter(70));
  expect([...phone.storage.values.values()].filter((text) => text.includes('Hpa'))).toEqual([]);
});
