import { act } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { openSheet } from '@/stores/logging/sheets';
import {
  control,
  launch,
  openLink,
  phone,
  prepare,
  relaunch,
  screen,
  settle,
  stored,
  tap,
  type,
} from '../../support/app';
import { modals } from '../../support/native/modals';
import { medicine } from '../../support/samples';
import { storedKey } from '../../support/secondCopy';

// support/eachTest.ts fails any test, here or elsewhere, in which two Modals were up at once.

const shows = (text: string) => expect(screen.getByText(text)).toBeOnTheScreen();
const lacks = (text: string) => expect(screen.queryByText(text)).toBeNull();

test('a dialog that opens from a sheet is drawn inside it', async () => {
  await prepare({ records: { medications: [medicine('Aspirin', 'simpleAnalgesic')] } });
  phone.storage.values.delete(storedKey('medications'));
  await relaunch();
  await tap('Took medicine', 'Export or dismiss');
  shows('Give up what is damaged?');
  await tap('Cancel');
  lacks('Give up what is damaged?');
  shows('What did you take?');
  expect(modals.most).toBe(1);
});

test('of two side by side, the older waits for the newer and is back as it was', async () => {
  await launch({ path: '/settings' });
  await tap(/^Emergency number/);
  await type('Emergency number', '99');
  act(() => openSheet({ name: 'dose' }));
  // iOS gets a moment with neither, in which to take the first away.
  expect(modals.shown).toBe(Platform.OS === 'ios' ? 0 : 1);
  await settle();
  lacks('Calling for help');
  await tap('Done');
  expect(control('Emergency number')).toHaveDisplayValue('99');
});

test('a dialog is not left over the screen that covers its own', async () => {
  await launch({ path: '/settings' });
  await tap('Delete all data', /^About/);
  expect(modals.shown).toBe(0);
  await tap('Back');
  shows('Delete all data?');
});

describe('a log link', () => {
  test.each([
    ['a dialog', '/settings', 'Delete all data'],
    ['a form in a dialog', '/medicines', 'New medicine'],
    ['a sheet', undefined, 'Took medicine'],
  ])('closes %s, and leaves the timer and Call clear', async (_, path, opener) => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await launch({ path });
    await tap(opener);
    expect(modals.shown).toBe(1);
    await openLink('/log/dizzy');
    expect([modals.shown, dismissKeyboard.mock.calls.length]).toEqual([0, 1]);
    expect(control('Call 112')).toBeOnTheScreen();
    await tap(/^Back/);
    expect(screen.queryByRole('timer')).toBeNull();
    expect(modals.shown).toBe(0);
  });

  test('for a headache puts its sheet in a dialog’s place', async () => {
    await launch({ path: '/settings' });
    await tap('Delete all data');
    await openLink('/log/headache');
    shows('Add more?');
    await tap('Done');
    expect(modals.shown).toBe(0);
  });

  test('that comes at “Discard?” keeps the short spell and starts another', async () => {
    await launch();
    await tap('Dizzy now', 'Stop');
    shows('Discard?');
    await openLink('/log/dizzy');
    lacks('Discard?');
    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect((await stored()).episodes.map(({ endedAt }) => Boolean(endedAt)).sort()).toEqual([false, true]);
  });
});
