import { control, launch, returnAt, screen, tap, wait } from '../../support/app';
import { BERLIN, START, flat, hoursAfter, series, timeAfter } from '../../support/forecasts';
import { network, setConnected } from '../../support/native/network';
import { pendingNotifications } from '../../support/native/notifications';
import { SAMPLE, forecastRequests, launchWithForecast, serve, shows } from '../../support/weather';

test.each([
  ['a real forecast', undefined],
  ['a sample', SAMPLE],
])(
  '%s is fetched every hour while the app stays open, although each reply takes time',
  async (_, headers) => {
    network.reply = () => ({ body: series(flat), headers, delayMs: 300 });
    await launch({ now: START, settings: BERLIN });
    for (let hour = 0; hour < 3; hour++) await wait(3_600_000);
    expect(forecastRequests()).toHaveLength(4);
  },
);

describe('a short reply', () => {
  test("of two points leaves the week's cache and its alert", async () => {
    await launchWithForecast();
    serve(series(() => 990, { from: 2, to: 3 }));
    await returnAt(timeAfter(2));
    expect(control(/^Air pressure 1016.0 hPa.*next 24 h, updated 2 h ago/)).toBeOnTheScreen();
    expect(pendingNotifications()).toMatchObject([{ at: hoursAfter(7) }]);
  });

  test.each([
    ['covers 24 h', { to: 168 }, 26, undefined],
    ['ends no sooner than the cache', { to: 3 }, 3, undefined],
    ['is real, and the cache a sample', { to: 168 }, 3, SAMPLE],
  ])('is taken when it %s', async (_, cached, to, headers) => {
    await launchWithForecast({ points: series(flat, cached), headers });
    serve(series(() => 990, { to }));
    await returnAt(timeAfter(2));
    expect(control(/^Air pressure 990.0 hPa/)).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  test("outside the server's grid names that cause, and offers another place", async () => {
    network.reply = () => ({ status: 404, body: { error: 'This place is outside the area.' } });
    await launch({ now: START, settings: BERLIN });
    await tap('Pressure unavailable. Outside the forecast’s area');
    shows(/^Berlin is outside the area that the forecast covers/);
    expect(screen.queryByLabelText('Try again')).toBeNull();
    await tap('Choose another place');
    expect(control('Enter a city')).toBeOnTheScreen();
  });

  test("is not blamed on the place when the 404 is not the backend's", async () => {
    network.reply = () => ({ status: 404, body: '<h1>Not found</h1>' });
    await launch({ now: START, settings: BERLIN, path: '/pressure' });
    shows(/^The forecast for Berlin could not be fetched/);
  });

  test.each([
    ['with a cache', series(flat)],
    ['without one', 'Bad gateway'],
  ])('%s, Try again shows that it is working, even when it fails at once', async (_, points) => {
    await launchWithForecast({ path: '/pressure', points });
    setConnected(false);
    await returnAt(timeAfter(2));
    await tap('Try again');
    expect(control('Trying…')).toBeDisabled();
    await wait(1_000);
    expect(control('Try again')).toBeEnabled();
  });
});
