import { act } from '@testing-library/react-native';
import {
  control,
  launch,
  openLink,
  phone,
  prepare,
  relaunch,
  reopenWindow,
  screen,
  setAppState,
  stored,
  wait,
} from '../../support/app';
import { keepLink, sendLinkEvent, shortcutPath } from '../../support/native/links';
import { NOW } from '../../support/samples';

/** Longer than the minute in which a second Hurts now is the same entry, so that a replay would show. */
const LATER_MS = 120_000;

const kinds = async () => (await stored()).episodes.map(({ kind }) => kind).sort();

test('the icon’s shortcuts log from a cold start and while open', async () => {
  await launch();
  expect(phone.shortcuts.map(({ title }) => title)).toEqual(['Dizzy now', 'Hurts now']);
  await relaunch({ path: shortcutPath('Hurts now') });
  expect(screen.getByText('Saved 14:32')).toBeOnTheScreen();
  await openLink(shortcutPath('Dizzy now'));
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(await kinds()).toEqual(['headache', 'vertigo']);
});

test('a cold start logs once, though iOS sends the link as an event too and the app is mounted again', async () => {
  await launch({ path: '/log/headache' });
  await wait(LATER_MS);
  act(() => sendLinkEvent('/log/headache'));
  await setAppState('active');
  await reopenWindow();
  expect((await stored()).episodes).toMatchObject([{ kind: 'headache', startedAt: NOW }]);
});

test('a link that comes while the diary is still opening is not lost', async () => {
  await prepare();
  phone.storage.before = () => {
    phone.storage.before = undefined;
    keepLink('/log/dizzy');
    sendLinkEvent('/log/dizzy');
  };
  await relaunch();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(await kinds()).toEqual(['vertigo']);
});

test('a shortcut logs once after Android has closed the window and kept the process', async () => {
  await launch();
  await reopenWindow(shortcutPath('Hurts now'));
  expect(await kinds()).toEqual(['headache']);
  await wait(LATER_MS);
  await reopenWindow();
  expect(await kinds()).toEqual(['headache']);
});

test('a link that is kept only after the new window has been drawn logs when that comes to the front', async () => {
  await launch();
  await reopenWindow();
  keepLink('/log/dizzy');
  await setAppState('active');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('a link to no screen does nothing', async () => {
  await launch({ path: '/log/nothing' });
  await openLink('/no/such/screen');
  expect(control('Dizzy now')).toBeOnTheScreen();
  expect(await kinds()).toEqual([]);
});
