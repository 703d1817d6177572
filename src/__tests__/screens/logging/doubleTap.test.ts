import { act, fireEvent, within } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { onTouch } from '@/services/device/touches';
import { control, launch, screen, settle, stored, storedSettings, tap, wait } from '../../support/app';

const HEADACHE_MODE = { settings: { mode: 'headache' } } as const;
const rating = async () => (await stored()).dailyLogs[0]?.headacheLevel;

/** A touch as React Native hands it out: the guard is asked first, and the control only if the guard declines. */
async function touch(name: string | RegExp, at: number, { x = 100, slide = 0, cancelled = false } = {}) {
  const guard = screen.getByTestId('touch-guard').props;
  const event = (ms: number, down: number) => ({
    nativeEvent: { pageX: x, pageY: 300 + down, timestamp: at + ms, target: String(name) },
  });
  let taken = false;
  act(() => void (taken = guard.onStartShouldSetResponderCapture(event(0, 0))));
  act(() => guard.onTouchMove(event(25, slide)));
  if (!taken && !cancelled && Math.abs(slide) < 10) fireEvent.press(control(name));
  act(() => (cancelled ? guard.onTouchCancel : guard.onTouchEnd)(event(50, slide)));
  await settle();
}

test('a double tap on "I understand" does not answer "Send", nor does a third tap', async () => {
  await launch({ fresh: true });
  await touch('I understand', 1000);
  await touch('Send', 1400);
  await touch('Send', 1800);
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});

test.each([
  { after: 500, away: 24, expected: 'mild' },
  { after: 501, away: 0, expected: 'half' },
  { after: 100, away: 25, expected: 'half' },
])('a touch $after ms and $away px from a rating leaves it $expected', async ({ after, away, expected }) => {
  await launch(HEADACHE_MODE);
  await touch('Mild', 1000);
  await touch('Half', 1050 + after, { x: 100 + away });
  expect(await rating()).toBe(expected);
});

test('a touch that is heard of late is judged by when it happened', async () => {
  await launch(HEADACHE_MODE);
  await touch('Mild', 1000);
  await wait(3_000);
  await touch('Mild', 1150);
  expect(await rating()).toBe('mild');
});

test.each([{ slide: -80 }, { cancelled: true }])('a tap right after a scroll counts: %o', async (scroll) => {
  await launch(HEADACHE_MODE);
  await touch('Half', 1000, scroll);
  expect(screen.queryByTestId('touch-shield')).toBeNull();
  await touch('Mild', 1150);
  expect(await rating()).toBe('mild');
});

test('a paging button repeats, but only onto itself', async () => {
  await launch({ path: '/history' });
  for (const at of [1000, 1150, 1300]) await touch('Previous month', at);
  expect(screen.queryByTestId('touch-shield')).toBeNull();
  for (const at of [1450, 1600]) await touch('Next month', at);
  expect(control('December 2026, choose a month')).toBeOnTheScreen();
});

test('"Started earlier" does not repeat', async () => {
  await launch();
  await tap('Dizzy now');
  for (const at of [1000, 1150]) await touch('Started earlier by 15 minutes', at);
  expect((await stored()).episodes).toMatchObject([{ startedAt: '2027-03-10T14:17:00+01:00' }]);
});

test('the place of a tap is covered for 500 ms, also in the sheet that it opened', async () => {
  await launch(HEADACHE_MODE);
  await touch('Hurts now', 1000);
  const sheet = within(within(screen.getByTestId('touch-guard')).UNSAFE_getByType(Modal));
  expect(sheet.getByTestId('touch-shield')).toHaveStyle({ left: 76, top: 276, width: 48, height: 48 });
  await wait(500);
  expect(screen.queryByTestId('touch-shield', { includeHiddenElements: true })).toBeNull();
});

test('a screen reader is not held back and is activity, which a stray touch is not', async () => {
  await launch(HEADACHE_MODE);
  await touch('Mild', 1000);
  const heard = jest.fn();
  const stop = onTouch(heard);
  await touch('Mild', 1150);
  expect(heard).not.toHaveBeenCalled();
  fireEvent(control('Half'), 'accessibilityTap');
  await settle();
  expect(await rating()).toBe('half');
  expect(heard).toHaveBeenCalledTimes(1);
  stop();
});

test('first launch goes back, on screen and by Android’s Back, and the later answer stands', async () => {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener as () => unknown);
    return { remove: () => void listeners.delete(listener as () => unknown) };
  });
  await launch({ fresh: true });
  expect(screen.queryByLabelText('Back')).toBeNull();
  await tap('I understand', 'Send', 'Skip', 'Back');
  if (Platform.OS === 'android') act(() => void [...listeners].reverse().some((listener) => listener()));
  else await tap('Back');
  await tap("Don't send", 'Skip', 'Vertigo');
  expect(await storedSettings()).toMatchObject({ usageOptIn: false, mode: 'vertigo' });
});
