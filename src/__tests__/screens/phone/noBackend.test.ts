import { launch, screen } from '../../support/app';
import { BERLIN } from '../../support/forecasts';
import { network } from '../../support/native/network';
import { launchWithForecast } from '../../support/weather';

jest.mock('@/services/backend', () => ({ ...jest.requireActual('@/services/backend'), hasBackend: false }));

test('a build with no backend says so, offers no Try again, and sends nothing', async () => {
  await launchWithForecast({ path: '/pressure', settings: { usageOptIn: true } });
  expect(screen.getByText(/built without a forecast server/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Try again')).toBeNull();
  expect(network.requests).toEqual([]);
});

test.each([{}, BERLIN])('its Home asks for neither a place nor alerts, with %j', async (settings) => {
  await launch({ settings });
  expect(screen.getByText('No forecast server is set up')).toBeOnTheScreen();
  expect(screen.queryByText(/Choose a place|Want weather alerts/)).toBeNull();
});
