import { screen } from '../../support/app';
import { network } from '../../support/native/network';
import { launchWithForecast } from '../../support/weather';

jest.mock('@/services/backend', () => ({ ...jest.requireActual('@/services/backend'), hasBackend: false }));

test('a build with no backend says so, offers no Try again, and sends nothing', async () => {
  await launchWithForecast({ path: '/pressure', settings: { usageOptIn: true } });
  expect(screen.getByText(/built without a forecast server/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Try again')).toBeNull();
  expect(network.requests).toEqual([]);
});
