import { billing } from '@/services/access/billing';
import { launch, phone, relaunch, returnAt, screen, stored, storedSettings, tap } from '../../support/app';
import { TEN_TRIPTAN_DAYS } from '../../support/tenTriptanDays';

const entitlement = async () => (await storedSettings()).entitlement;

test('a refused or cancelled purchase changes nothing, and a purchase by link leads Home', async () => {
  await launch({ path: '/paywall' });
  jest
    .spyOn(billing, 'purchase')
    .mockRejectedValueOnce(new Error('Declined'))
    .mockResolvedValueOnce('cancelled');
  await tap('Yearly');
  expect(screen.getByText(/did not go through/)).toBeTruthy();
  await tap('Yearly');
  expect(screen.getByText(/was cancelled/)).toBeTruthy();
  expect(await entitlement()).toBe('free');
  await tap('Yearly');
  expect(await entitlement()).toBe('pro');
  expect(screen.getByLabelText('Dizzy now')).toBeTruthy();
});

test('a purchase returns to where the user was, and its lapse deletes nothing', async () => {
  await launch({ path: '/settings', records: TEN_TRIPTAN_DAYS });
  await tap('Pro', 'Monthly');
  expect(screen.getByText('You have Pro. Its free trial ends 17 Mar 2027, 14:32.')).toBeTruthy();
  await returnAt('2027-05-01T08:00:00+02:00');
  await tap('Pro', 'Restore purchases');
  expect(screen.getByText(/^Pro ended 16 Apr 2027/)).toBeTruthy();
  expect(screen.getByText('No active purchase was found.')).toBeTruthy();
  expect((await stored()).doses).toHaveLength(10);
});

test('with an unreadable receipt the last known entitlement stands', async () => {
  await launch({ pro: true });
  phone.secretsFail = true;
  await relaunch({ path: '/paywall' });
  await tap('Restore purchases');
  expect(screen.getByText(/receipt could not be read/)).toBeTruthy();
  expect(await entitlement()).toBe('pro');
});
