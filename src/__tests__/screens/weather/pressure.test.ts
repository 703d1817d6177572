import { act } from '@testing-library/react-native';
import { repository } from '@/data/diary/deviceRepository';
import { openDiary } from '@/stores/diary/diary';
import {
  control,
  launch,
  phone,
  relaunch,
  returnAt,
  screen,
  settle,
  stored,
  storedSettings,
  tap,
  type,
  wait,
} from '../../support/app';
import { BERLIN, START, fall, flat, series, timeAfter } from '../../support/forecasts';
import { location } from '../../support/native/location';
import { BACKEND_URL, network, setConnected, type Reply } from '../../support/native/network';
import { notifications, pendingNotifications } from '../../support/native/notifications';
import {
  SAMPLE,
  drawnChart,
  forecastRequests,
  launchWithForecast,
  serve,
  shows,
} from '../../support/weather';

describe('the place', () => {
  test('without one nothing is requested, and a location is rounded before it is stored or sent', async () => {
    await launch();
    await tap(/^Pressure unavailable/, 'Choose a place');
    expect(network.requests).toEqual([]);
    await tap('Use my location');
    expect(await storedSettings()).toMatchObject({ locationLat: 52.5, locationLon: 13.4 });
    expect(network.requests).toMatchObject([
      { url: `${BACKEND_URL}/forecast?lat=52.5&lon=13.4`, body: undefined },
    ]);
  });

  test('at first launch a denial leads to city entry, and no notification prompt comes', async () => {
    location.allowed = false;
    serve(series(fall()));
    await launch({ fresh: true });
    await tap('I understand', "Don't send", 'Use my location');
    shows(/Location is not allowed/);
    await type('City', '東京');
    await tap('Tokyo, Japan', 'Vertigo');
    expect(control(/^Air pressure .* Tokyo/)).toBeOnTheScreen();
    expect(notifications.prompts).toBe(0);
  });

  test('a chosen city keeps its state', async () => {
    await launch({ path: '/settings/place' });
    await tap('Enter a city');
    await type('City', 'Portland ME');
    await tap('Portland, ME, United States');
    expect(await storedSettings()).toMatchObject({ placeName: 'Portland, ME', locationLon: -70.3 });
  });

  test('a fix that never comes leads to city entry', async () => {
    location.coords = undefined;
    await launch({ path: '/settings/place' });
    await tap('Use my location');
    await wait(15_000);
    shows(/could not be found/);
    expect(control('City')).toBeOnTheScreen();
  });

  test('a restore to another place drops the old forecast and its alert', async () => {
    await launchWithForecast();
    network.reply = () => 'unreachable';
    await repository.changeSettings((settings) => ({
      ...settings,
      locationLat: 35.6895,
      placeName: 'Elsewhere',
    }));
    await act(openDiary);
    await settle();
    shows('Pressure unavailable');
    expect(forecastRequests().at(-1)?.url).toContain('lat=35.7&');
    expect(pendingNotifications()).toEqual([]);
  });

  test('erasing cancels everything, and a reply still on its way is not stored', async () => {
    await launchWithForecast({ settings: { reminderTime: '21:00' } });
    network.reply = () => ({ body: series(fall()), delayMs: 5_000 });
    await returnAt(timeAfter(8));
    await repository.erase();
    await act(openDiary);
    await wait(5_000);
    expect(pendingNotifications()).toEqual([]);
    expect([...phone.storage.values.keys()].filter((key) => key.startsWith('device/'))).toEqual([]);
  });
});

describe('fetching', () => {
  test('happens once at launch, on foreground only when stale, and on reconnect, and goes nowhere else', async () => {
    await launchWithForecast();
    await returnAt(timeAfter(0.5));
    expect(network.requests).toHaveLength(1);
    await returnAt(timeAfter(2));
    expect(network.requests).toHaveLength(2);
    setConnected(false);
    setConnected(true);
    await settle();
    expect(network.requests.map(({ path }) => path)).toEqual(['/forecast', '/forecast', '/forecast']);
  });

  test('a refusal, a malformed reply or an old series leaves the cache, until no point of it is near', async () => {
    await launchWithForecast({ points: series(flat, { to: 12 }) });
    const replies: Reply[] = [
      { status: 503, body: series(() => 990) },
      { body: '<html>' },
      { body: series(() => 990, { to: -5 }) },
    ];
    for (const [index, reply] of replies.entries()) {
      network.reply = () => reply;
      await returnAt(timeAfter(index + 2));
      expect(control(/^Air pressure 1016.0/)).toHaveTextContent(new RegExp(`updated ${index + 2} h ago`));
    }
    await returnAt(timeAfter(14));
    shows('Pressure unavailable');
  });

  test('a silent backend is given up after 10 s, and logging does not wait for it', async () => {
    network.reply = () => 'silence';
    await launch({ now: START, settings: { ...BERLIN, mode: 'headache' } });
    await tap('Hurts now', 'Done');
    expect((await stored()).episodes).toHaveLength(1);
    await wait(9_999);
    shows('Getting the forecast');
    await wait(1);
    serve(series(flat));
    await tap(/^Pressure unavailable/, 'Try again');
    shows('Berlin · updated just now');
  });
});

describe('pressure at onset', () => {
  test('is added when a link logs before the cache is read', async () => {
    await launchWithForecast();
    setConnected(false);
    await relaunch({ now: timeAfter(13), path: '/log/dizzy' });
    expect((await stored()).episodes).toMatchObject([{ pressureHpa: 1012 }]);
  });

  test('never comes from a sample, which is named wherever it shows', async () => {
    await launchWithForecast({ headers: SAMPLE });
    expect(pendingNotifications()[0]?.title).toMatch(/^Sample forecast/);
    await tap(/^Air pressure .* Sample forecast/);
    shows('Sample forecast, not real weather.');
    await tap('Home', 'Dizzy now');
    expect((await stored()).episodes.map(({ pressureHpa }) => pressureHpa)).toEqual([undefined]);
  });
});

describe('the Pressure screen', () => {
  test('speaks the chart, marks the drop, credits the data, and keeps a free user within 24 h', async () => {
    await launchWithForecast({ path: '/pressure', headers: { 'X-Forecast-Credit': 'Data: ECMWF' } });
    drawnChart();
    expect(
      control(/Highest 1016.0 hPa on Wednesday 14:00, lowest 1008.0 hPa on Thursday 06:00/),
    ).toHaveTextContent(/1008.*18:00/);
    shows('Pressure falls 8.0 hPa over 6 h from Thursday 00:00.');
    shows('Data: ECMWF');
    await tap('1 hour later');
    expect(control('Forecast time')).toHaveAccessibilityValue({
      max: 24,
      text: 'Today, 15:00: 1016.0 hPa, 10 °C, Cloudy, day',
    });
    await tap('Show as table');
    expect(screen.getAllByRole('listitem')).toHaveLength(25);
    expect(screen.getAllByText(/^Drop · /)).toHaveLength(6);
  });

  test('Pro opens 7 days, and a shorter series says where it ends', async () => {
    await launchWithForecast({ path: '/pressure', pro: true, points: series(flat, { to: 120 }) });
    await tap('7d');
    expect(control('Forecast time')).toHaveAccessibilityValue({ max: 120 });
    shows('This forecast ends in 5 d.');
  });
});
