import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { control, launch, phone, tap, type, wait } from '../../support/app';
import { headache } from '../../support/samples';
import { launchWithForecast } from '../../support/weather';

const spoken = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const said = () => spoken.mock.calls.map(([text]) => text);

beforeEach(() => spoken.mockClear());

describe('a screen reader is told of', () => {
  test('a field’s error, once', async () => {
    await launch({ path: '/settings' });
    await tap(/^Emergency number/);
    await type('Emergency number', 'help');
    await tap('Save');
    await wait(60_000);
    expect(said()).toEqual(['Enter a phone number in digits, such as 112.']);
  });

  test('what holds Save back, at each press', async () => {
    await launch();
    await tap('Warning sign', 'Save', 'Save');
    expect(said()).toEqual(Array(2).fill(expect.stringMatching(/sign/)));
  });

  test('a record that is not stored yet, and why', async () => {
    await launch({ settings: { mode: 'headache' } });
    phone.storage.fail((operation) => operation === 'set');
    await tap('Hurts now');
    expect(said()).toEqual(['Not stored yet: Headache at 14:32. Storage reported an error.']);
  });

  test('each call that failed, and of none that started', async () => {
    await launch();
    await tap('Dizzy now');
    spoken.mockClear();
    await tap('Call 112');
    phone.canOpenUrls = false;
    await tap('Call 112', 'Call 112');
    expect(said()).toEqual(Array(2).fill('If no call started, dial 112'));
  });

  test('a city that is not found, once', async () => {
    await launch({ path: '/settings/place' });
    await tap('Enter a city');
    await type('City', 'Qqq');
    await type('City', 'Qqqq');
    expect(said()).toEqual(['No city of that name. Try the nearest larger town.']);
  });

  test('the month that a step leads to', async () => {
    await launch({ path: '/history', records: { episodes: [headache('2027-02-01T09:00:00+01:00')] } });
    await tap('Previous month');
    expect(said()).toEqual(['February 2027']);
  });

  test('a file that could not be saved', async () => {
    await launch({ path: '/settings' });
    phone.storage.disk.canShare = false;
    await tap('Save backup');
    expect(said()).toEqual([expect.stringMatching(/^No file was saved/)]);
  });
});

test('a screen reader can adjust the forecast’s time', async () => {
  await launchWithForecast({ path: '/pressure' });
  const scrubber = () => control('Forecast time');
  // `role` would win over `accessibilityRole`, and none of its values gives iOS the adjustable trait.
  expect([scrubber().props.accessibilityRole, scrubber().props.role]).toEqual(['adjustable', undefined]);
  for (const actionName of ['increment', 'increment', 'decrement'])
    fireEvent(scrubber(), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(scrubber()).toHaveAccessibilityValue({ now: 1 });
});

test('Notes does not scroll by itself, so that iOS lifts it clear of the keyboard', async () => {
  await launch();
  await tap('Dizzy now', 'Stop', 'Keep');
  expect(control('Notes').props).toMatchObject({ multiline: true, scrollEnabled: false });
});
