import { control, launch, phone, screen, stored, tap, wait } from '../support/app';
import { NOW } from '../support/samples';

test('check 1: a 65-second spell shows in History as 1:05', async () => {
  await launch();
  await tap('Dizzy now');
  await wait(65_000);
  expect(screen.getByText('01:05')).toBeOnTheScreen();
  await tap('Stop', 'Save');
  expect(control('Dizzy now')).toBeOnTheScreen();
  await tap('History');
  expect(screen.getAllByLabelText(/^Dizzy spell, /)).toHaveLength(1);
  expect(control(/^Dizzy spell, /)).toHaveTextContent(/1:05/);
  expect((await stored()).episodes).toMatchObject([
    { kind: 'vertigo', startedAt: NOW, endedAt: '2027-03-10T14:33:05+01:00' },
  ]);
});

test('check 2: the call button opens the dialler with the emergency number, and the timer runs on', async () => {
  await launch();
  await tap('Dizzy now', 'Call 112');
  expect(phone.openedUrls).toEqual(['tel:112']);
  await wait(3_000);
  expect(screen.getByText('00:03')).toBeOnTheScreen();
});

test('check 3: Hurts now stores the time of the tap, with no severity', async () => {
  await launch({ settings: { mode: 'headache' } });
  await tap('Hurts now');
  expect(screen.getByText('Saved 14:32')).toBeOnTheScreen();
  const { episodes } = await stored();
  expect(episodes).toMatchObject([{ kind: 'headache', startedAt: NOW }]);
  expect(episodes[0].severity).toBeUndefined();
});

test('check 4: a second rating replaces the first', async () => {
  await launch({ settings: { mode: 'headache' } });
  await tap('Mild', 'Half');
  expect(control('Half')).toBeSelected();
  expect(control('Mild')).not.toBeSelected();
  expect((await stored()).dailyLogs).toEqual([{ date: '2027-03-10', headacheLevel: 'half', updatedAt: NOW }]);
});
