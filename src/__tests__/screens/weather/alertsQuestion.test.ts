import { launch, relaunch, screen, tap, type } from '../../support/app';
import { BERLIN, START, fall, hoursAfter, series, timeAfter } from '../../support/forecasts';
import { notifications, pendingNotifications } from '../../support/native/notifications';
import { serve, shows } from '../../support/weather';

const isAsked = () => screen.queryByLabelText('Allow alerts') !== null;

beforeEach(() => serve(series(fall())));

test('after first launch with a place, Home offers alerts, and only that tap brings the prompt', async () => {
  await launch({ now: START, fresh: true });
  await tap('I understand', "Don't send", 'Enter a city');
  await type('City', 'Berlin');
  await tap('Berlin, Germany', 'Vertigo');
  expect([notifications.prompts, screen.getAllByLabelText('Dismiss').length]).toEqual([0, 1]);
  await tap('Allow alerts');
  expect([isAsked(), pendingNotifications().map(({ at }) => at)]).toEqual([false, [hoursAfter(7)]]);
});

test('it gives way to an open headache, and once dismissed to the other questions, for good', async () => {
  await launch({ now: START, settings: { ...BERLIN, mode: 'headache' } });
  await tap('Hurts now', 'Done');
  expect([isAsked(), notifications.prompts]).toEqual([false, 0]);
  await tap('Dismiss');
  expect(isAsked()).toBe(true);
  await tap('Dismiss');
  await relaunch({ now: timeAfter(24) });
  shows('Yesterday?');
});

test.each([
  ['no place', {}, 'undetermined'],
  ['both switches off', { ...BERLIN, alertsOn: false, eveningAlertsOn: false }, 'undetermined'],
  ['the trial over', { ...BERLIN, firstLaunchAt: timeAfter(-200) }, 'undetermined'],
  ['a refusal', BERLIN, 'denied'],
] as const)('with %s Home does not ask', async (_, settings, permission) => {
  notifications.permission = permission;
  await launch({ now: START, settings });
  shows('Yesterday?');
});
