import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../../app/App';
import { beginLaunch } from '../../../app/launch';
import { recordsIn, repositoryOver } from './memoryStorage';
import { keepLink, sendLinkEvent } from './native/links';
import { phone } from './phone';
import { resetStores } from './restartableStores';
import { NOW } from './samples';
import { PRO_RECEIPT, storedValues, type Start } from './startingDiary';

export { phone, screen };

const appStateListeners = new Set<(state: string) => void>();

/** Lets promises, and the effects and renders that follow from them, run out. No time passes. */
export async function settle() {
  for (let round = 0; round < 6; round++)
    await act(async () => {
      await jest.advanceTimersByTimeAsync(0);
      for (const callback of phone.afterPaint) if (phone.afterPaint.delete(callback)) callback();
    });
}

/** Lets time pass with the app open. */
export async function wait(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await settle();
}

async function start(path?: string) {
  resetStores();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener as never);
    return { remove: () => appStateListeners.delete(listener as never) };
  });
  keepLink(path);
  beginLaunch();
  render(<App />);
  await settle();
}

/** Puts the phone in a state without opening the app. */
export async function prepare(state: Start = {}) {
  jest.setSystemTime(Date.parse(state.now ?? NOW));
  phone.storage.values = await storedValues(state);
  if (state.pro) phone.secrets.set('receipt', PRO_RECEIPT);
}

/** Mounts the whole app over the real repository, at a `path` such as `/history`. */
export async function launch({ path, ...state }: Start & { path?: string } = {}) {
  await prepare(state);
  await start(path);
}

/** Kills the app if it runs, and opens it on what storage holds. */
export async function relaunch({ now, path }: { now?: string; path?: string } = {}) {
  if (!screen.isDetached) screen.unmount();
  jest.clearAllTimers();
  if (now) jest.setSystemTime(Date.parse(now));
  await start(path);
}

/** Android has closed the app's window but kept its process, and now opens a new window, perhaps for a link. */
export async function reopenWindow(path?: string) {
  screen.unmount();
  if (path) keepLink(path);
  render(<App />);
  await settle();
}

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await settle();
}

/** Leaves the app in the background, where no timer runs, and comes back at `now`. */
export async function returnAt(now: string) {
  await setAppState('background');
  jest.setSystemTime(Date.parse(now));
  await setAppState('active');
}

export async function openLink(path: string) {
  keepLink(path);
  act(() => sendLinkEvent(path));
  await settle();
}

/** A control by its accessible name. A sheet's or dialog's control wins over one of the same name under it. */
export const control = (name: string | RegExp) => screen.getAllByLabelText(name).at(-1)!;

export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(control(name));
    await settle();
  }
}

export async function type(name: string, text: string) {
  fireEvent.changeText(control(name), text);
  await settle();
}

/** Chooses the option with this label in a picker. */
export async function pick(name: string, label: string) {
  const picker = screen.UNSAFE_getAllByProps({ accessibilityLabel: name })[0]!;
  const options = picker.props.children as { props: { label: string; value: unknown } }[];
  const index = options.findIndex(({ props }) => props.label === label);
  act(() => picker.props.onValueChange(options[index]!.props.value, index));
  await settle();
}

export const stored = () => recordsIn(phone.storage);

export const storedSettings = async () => (await repositoryOver(phone.storage).read([])).settings;
