import { act } from '@testing-library/react-native';
import { logFailure, useFailureLog } from '@/services/failureLog';
import { deleteAllData } from '@/stores/backup/replacing';
import { control, launch, phone, relaunch, screen, settle, stored, tap, wait } from '../../support/app';

const mockBroken = new Set<string>();

/** The real module, with one function that throws while its name is in `mockBroken`. */
function mockBreakable(path: string, name: string) {
  const real = jest.requireActual(path);
  const breakable = (...args: unknown[]) => {
    if (mockBroken.has(name)) throw new Error(`${name} broke`);
    return real[name](...args);
  };
  return { ...real, [name]: breakable };
}

jest.mock('@/components/weather/PressureStrip', () =>
  mockBreakable('@/components/weather/PressureStrip', 'PressureStrip'),
);
jest.mock('@/components/home/TodayCard', () => mockBreakable('@/components/home/TodayCard', 'TodayCard'));
jest.mock('@/components/home/TipCard', () => mockBreakable('@/components/home/TipCard', 'TipCard'));
jest.mock('@/components/history/MonthView', () =>
  mockBreakable('@/components/history/MonthView', 'MonthView'),
);
jest.mock('@/components/logging/spell/SpellBar', () =>
  mockBreakable('@/components/logging/spell/SpellBar', 'SpellBar'),
);
jest.mock('@/components/logging/SheetHost', () =>
  mockBreakable('@/components/logging/SheetHost', 'SheetHost'),
);
jest.mock('@/components/recovery/DiaryKeeper', () =>
  mockBreakable('@/components/recovery/DiaryKeeper', 'DiaryKeeper'),
);
jest.mock('@/components/emergency/EmergencySigns', () =>
  mockBreakable('@/components/emergency/EmergencySigns', 'EmergencySigns'),
);
jest.mock('@/components/logging/spell/useStayAwake', () =>
  mockBreakable('@/components/logging/spell/useStayAwake', 'useStayAwake'),
);
jest.mock('@/services/weather/connection', () =>
  mockBreakable('@/services/weather/connection', 'onReconnect'),
);
jest.mock('@/services/logging/shortcuts', () =>
  mockBreakable('@/services/logging/shortcuts', 'installShortcuts'),
);
jest.mock('@/components/common/IconLoader', () =>
  mockBreakable('@/components/common/IconLoader', 'IconLoader'),
);

const causes = () => useFailureLog.getState().failures.map(({ cause }) => cause);
const storedLog = () => phone.storage.values.get('device/failureLog');

async function fail(during: string, error: unknown) {
  act(() => logFailure(during, error));
  await settle();
}

describe('a part that fails', () => {
  // React reports each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => {
    mockBroken.clear();
    jest.mocked(console.error).mockRestore();
  });

  test.each([
    'PressureStrip',
    'TodayCard',
    'TipCard',
    'SpellBar',
    'DiaryKeeper',
    'EmergencySigns',
    'useStayAwake',
    'onReconnect',
    'installShortcuts',
    'IconLoader',
  ])('%s is logged, and leaves the log button, the timer and Call working', async (name) => {
    mockBroken.add(name);
    await launch();
    await tap('Dizzy now', 'Call 112');
    await wait(65_000);
    expect(screen.getByRole('timer')).toHaveTextContent('01:05');
    await tap('Stop');
    expect(phone.openedUrls).toEqual(['tel:112']);
    expect((await stored()).episodes).toMatchObject([{ endedAt: '2027-03-10T14:33:05+01:00' }]);
    expect(storedLog()).toContain(`${name} broke`);
  });

  test('a card leaves the others, and can be tried again', async () => {
    mockBroken.add('TodayCard');
    await launch();
    expect(control('Took medicine')).toBeOnTheScreen();
    mockBroken.clear();
    await tap('Try again');
    expect(control('Dizziness, strong')).toBeOnTheScreen();
  });

  test('a sheet closes with its entry stored, and the next one opens', async () => {
    mockBroken.add('SheetHost');
    await launch({ settings: { mode: 'headache' } });
    await tap('Hurts now');
    expect((await stored()).episodes).toHaveLength(1);
    mockBroken.clear();
    await tap('Took medicine');
    expect(screen.getByText('What did you take?')).toBeOnTheScreen();
  });

  test('another tab leaves Home', async () => {
    mockBroken.add('MonthView');
    await launch({ path: '/history' });
    expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
    await tap('Home', 'Dizzy now');
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

describe('the log', () => {
  test('outlives the app, and About shows and shares it', async () => {
    await launch();
    phone.canOpenUrls = false;
    await tap('Dizzy now', 'Call 112');
    await relaunch({ path: '/settings/about' });
    await tap(/^Problem log/, 'Share log');
    expect(screen.getByText(/14:32, while opening the dialler$/)).toBeOnTheScreen();
    expect(String(phone.storage.disk.shared[0]?.bytes)).toContain(
      'While opening the dialler: Error: No app opens this',
    );
  });

  test('takes in an uncaught error before React Native ends the app', async () => {
    const logAtEnd = jest.fn();
    ErrorUtils.setGlobalHandler(() => logAtEnd(storedLog()));
    await launch();
    act(() => ErrorUtils.getGlobalHandler()(new RangeError('Too deep'), true));
    await wait(1_000);
    expect(logAtEnd.mock.calls).toEqual([[expect.stringContaining('RangeError: Too deep')]]);
  });

  test('goes with all data, from memory too', async () => {
    await launch();
    await fail('testing', new Error('Before'));
    expect(storedLog()).toContain('Before');
    await act(deleteAllData);
    await settle();
    expect(storedLog()).toBeUndefined();
    await fail('testing', new Error('After'));
    expect(causes()).toEqual(['Error: After']);
    expect(storedLog()).not.toContain('Before');
  });

  test('tries a failing store once, and catches up with the next failure', async () => {
    await launch();
    let tries = 0;
    phone.storage.before = (operation, key) => {
      if (operation === 'set' && key.includes('failureLog'))
        throw new Error(`Refused ${'again '.repeat(++tries)}`);
    };
    await fail('testing', new Error('First'));
    await wait(60_000);
    expect(tries).toBe(1);
    phone.storage.before = undefined;
    await fail('testing', new Error('Second'));
    expect(storedLog()).toMatch(/First.*Second/);
  });
});
