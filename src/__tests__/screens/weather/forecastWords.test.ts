import { fireEvent } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { Sparkline } from '@/components/weather/Sparkline';
import { control, phone, relaunch, returnAt, screen, tap } from '../../support/app';
import { fall, flat, series, timeAfter } from '../../support/forecasts';
import { pendingNotifications } from '../../support/native/notifications';
import { SAMPLE, drawnChart, launchWithForecast, shows } from '../../support/weather';

const strip = () => control(/^Air pressure/);

describe("Home's strip", () => {
  test.each([
    ['a fall this evening', series(fall(4)), undefined, /Fall ahead8.0 hPa fall from 18:00 · Berlin$/],
    ['a fall under way', series(fall(-2)), undefined, /Falling8.0 hPa fall until 18:00 · Berlin$/],
    ["a sample's fall", series(fall(4)), SAMPLE, /Fall aheadSample forecast · 8.0 hPa from 18:00$/],
    ['a fall that is over a day off', series(fall(25)), undefined, /SteadyBerlin · next 24 h$/],
  ])('tells of %s', async (_, points, headers, words) => {
    await launchWithForecast({ points, headers });
    expect(strip()).toHaveTextContent(words);
  });

  test('says that a forecast ends in 2 h, and draws it as a twelfth of the day', async () => {
    await launchWithForecast({ points: series(flat, { to: 2 }) });
    expect(strip()).toHaveTextContent(/Forecast ends in 2 h$/);
    const sparkline = screen.UNSAFE_getByType(Sparkline);
    fireEvent(sparkline.children[0] as typeof sparkline, 'layout', {
      nativeEvent: { layout: { width: 124 } },
    });
    expect(sparkline.findByType(Path).props.d).toMatch(/^M2.0 \S+L7.0 \S+L12.0 \S+$/);
  });
});

describe('the Pressure screen', () => {
  test('gives a fall next week its date, and the table has each row once and the dip', async () => {
    // From Wednesday 14:00, down at 01:00 next Wednesday and up again before the next sixth hour.
    const dip = (hour: number) => fall(155, 3)(hour) - fall(158, 3, 8, 0)(hour);
    await launchWithForecast({ path: '/pressure', pro: true, points: series(dip) });
    await tap('7d', 'Show as table');
    shows('Pressure falls 8.0 hPa over 3 h from Wednesday 17 March, 01:00.');
    shows('Today, 14:00');
    shows('Wed 17 Mar, 14:00');
    expect(screen.getAllByRole('listitem').at(-3)).toHaveTextContent(/^Wed 17 Mar, 04:00.*1008.0 hPa$/);
  });

  test('in India the axis has whole hours', async () => {
    Object.assign(phone, { zone: 'Asia/Kolkata', uses24hourClock: false });
    await launchWithForecast({ path: '/pressure' });
    expect(drawnChart()).toHaveTextContent(/101612 AM6 AM12 PM6 PM$/);
  });

  test("says whose clock it shows, only when the place is far from the device's zone", async () => {
    await launchWithForecast({ path: '/pressure' });
    expect(screen.queryByText(/device’s clock/)).toBeNull();
    phone.zone = 'America/New_York';
    await relaunch({ path: '/pressure' });
    shows('Times follow this device’s clock (America/New York).');
  });

  test('the sky returns to now when it is opened again', async () => {
    await launchWithForecast({ path: '/pressure' });
    await tap('1 hour later', 'Home', 'Pressure');
    expect(control('Forecast time')).toHaveAccessibilityValue({ now: 0 });
    await tap('1 hour later');
    expect(control('Forecast time')).toHaveAccessibilityValue({ now: 1 });
    await returnAt(timeAfter(0.2));
    expect(control('Forecast time')).toHaveAccessibilityValue({ now: 0 });
  });
});

describe('units', () => {
  const cooling = (hour: number) => (hour < 10 ? 20 : 10);
  const points = series(fall(10, 6, 8, 1005), { to: 33, temp: cooling });

  test.each([
    ['inHg', '29.68 inHg', '0.24 inHg', '29.44 inHg', '0.18 inHg', '29.53 inHg', /^29.429.529.629.7/],
    ['mmHg', '753.8 mmHg', '6.0 mmHg', '747.8 mmHg', '4.5 mmHg', '750.1 mmHg', /^746748750752754/],
  ])(
    '%s and °F reach Settings, Home, the chart, the table and pending alerts',
    async (unit, now, drop, low, large, deep, axis) => {
      await launchWithForecast({ path: '/settings', points });
      await tap(unit, '°F');
      shows(`3 h before a fall of ${large} or more within 6 h`);
      shows(`At 20:00 before a low of ${deep} or less, or a swing of 14 °F or more`);
      expect(pendingNotifications().map(({ body }) => body)).toEqual([
        `Pressure is as low as ${low} around Thursday 06:00. The high, around Thursday 00:00, is 18 °F colder than the day before.`,
        `Pressure falls ${drop} over 6 h from Thursday 00:00.`,
      ]);
      await tap('Home');
      expect(strip()).toHaveTextContent(new RegExp(`^${now}.*${drop} fall`));
      await tap('Pressure');
      shows(`Sea level, ${unit}`);
      expect(drawnChart()).toHaveTextContent(axis);
      await tap('Show as table');
      expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(`Today, 14:00Cloudy, 68 °F${now}`);
      expect(screen.queryByText(/hPa|°C/)).toBeNull();
    },
  );

  test('temperature follows the region until the user picks, and pressure does not', async () => {
    phone.region = 'US';
    await launchWithForecast({ path: '/pressure' });
    expect(control('Forecast time')).toHaveAccessibilityValue({ text: /1016.0 hPa, 50 °F/ });
    await tap('Settings', '°C');
    await relaunch({ path: '/pressure' });
    expect(control('Forecast time')).toHaveAccessibilityValue({ text: /1016.0 hPa, 10 °C/ });
  });
});
