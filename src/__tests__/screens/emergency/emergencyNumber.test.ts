import { launch, phone, screen, tap, type } from '../../support/app';

test('the emergency number refuses words, keeps an edit when closed, and is then dialled', async () => {
  await launch({ path: '/settings' });
  await tap(/^Emergency number/);
  await type('Emergency number', 'ambulance');
  await tap('Save');
  expect(screen.getByText('Enter a phone number in digits, such as 112.')).toBeOnTheScreen();
  await type('Emergency number', '19 222');
  await tap('Close', /^Emergency number/, 'Save');
  expect(screen.getByText(/^19222/)).toBeOnTheScreen();
  await tap('Home', 'Dizzy now', 'Call 19222');
  expect(phone.openedUrls).toEqual(['tel:19222']);
});
