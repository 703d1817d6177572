import { durationSec } from '@/domain/logging/episodes';
import type { Episode, Records } from '@/domain/records/records';
import {
  control,
  launch,
  pick,
  relaunch,
  returnAt,
  screen,
  stored,
  storedSettings,
  tap,
  wait,
} from '../../support/app';
import { NOW, dose, headache, medicine, spell } from '../../support/samples';

const episodes = async () => (await stored()).episodes;
const TRIPTAN = medicine('Sumatriptan', 'triptan');
const QUESTION = 'Is this spell still going?';

const open = (episode: Episode, more: Partial<Records> = {}, now = NOW) =>
  launch({
    now,
    path: `/episode/${episode.startedAt.slice(0, 10)}/${episode.id}`,
    records: { episodes: [episode], medications: [TRIPTAN], ...more },
  });

const EXACT_END = ['Give the time it ended', 'End: Exact time'];
const EXACT_START = [/^Start, /, 'Start: Another day', 'Start: Exact time'];

async function pickEnd(hour: string, minute: string) {
  await tap(...EXACT_END);
  await pick('End hour', hour);
  await pick('End minute', minute);
}

describe('the length stored is the one that the fields show', () => {
  test('Dizzy now at 20:00, and 20:20 picked as its end, is 20 minutes', async () => {
    await launch({ now: '2027-03-09T20:00:37.700+01:00' });
    await tap('Dizzy now');
    await returnAt(NOW);
    await tap('Ended at…');
    await pickEnd('20', '20');
    await tap('Save this end');
    expect((await episodes()).map(durationSec)).toEqual([1200]);
  });

  test.each([
    ['11', '00', 0],
    ['14', '32', 212 * 60],
  ])('a headache from 11:00:40 that ends at %s:%s lasts %d s', async (hour, minute, seconds) => {
    await open(headache('2027-03-10T11:00:40.250+01:00'));
    await tap('Add an end');
    await pickEnd(hour, minute);
    await tap('Save');
    expect((await episodes()).map(durationSec)).toEqual([seconds]);
  });

  test('so is that of a start picked afterwards', async () => {
    await open(headache('2027-03-10T11:00:40+01:00', { endedAt: '2027-03-10T12:00:10+01:00' }));
    await tap(...EXACT_START);
    await pick('Start hour', '10');
    expect((await episodes()).map(durationSec)).toEqual([7200]);
  });

  test('"Add an end" saves nothing until the hour and minute are chosen', async () => {
    const record = headache('2027-03-10T11:00:00+01:00');
    await open(record);
    await tap('Add an end', 'Save', ...EXACT_END);
    await pick('End hour', '12');
    await tap('Save');
    expect(screen.getByText('Choose when it ended.')).toBeOnTheScreen();
    expect(await episodes()).toEqual([record]);
  });
});

describe('a new start date', () => {
  test('moves a spell of 1:05 from December to November', async () => {
    await open(spell('2026-12-05T09:00:00.200+01:00', { endedAt: '2026-12-05T09:01:06.100+01:00' }));
    await tap(...EXACT_START);
    await pick('Start month', 'Nov');
    expect(await episodes()).toMatchObject([{ startedAt: '2026-11-05T09:00:00.200+01:00' }]);
    expect((await episodes()).map(durationSec)).toEqual([65]);
  });

  test('moves the doses too, through a date that is refused, and a new time of day moves nothing else', async () => {
    const record = headache('2027-03-09T22:00:00+01:00', { endedAt: '2027-03-10T06:00:00+01:00' });
    await open(record, {
      doses: [dose('Sumatriptan', '2027-03-10T00:30:00+01:00', { episodeId: record.id })],
    });
    await tap(...EXACT_START);
    await pick('Start month', 'Jul');
    expect(await episodes()).toEqual([record]);
    await pick('Start year', '2026');
    await pick('Start hour', '20');
    expect(await stored()).toMatchObject({
      episodes: [{ startedAt: '2026-07-09T20:00:00+02:00', endedAt: '2026-07-10T06:00:00+02:00' }],
      doses: [{ takenAt: '2026-07-10T00:30:00+02:00' }],
    });
    expect(control('Remove Sumatriptan')).toBeOnTheScreen();
  });

  test('is refused if a dose would then lie in the future', async () => {
    const record = headache('2027-03-09T10:00:00+01:00');
    await open(record, {
      doses: [dose('Sumatriptan', '2027-03-09T22:00:00+01:00', { episodeId: record.id })],
    });
    await tap(...EXACT_START);
    await pick('Start day', '10');
    expect(screen.getByText('This date would put a dose in the future.')).toBeOnTheScreen();
    expect(await episodes()).toEqual([record]);
  });
});

describe('a dose', () => {
  test('taken from Home during a spell is listed in its details, unless it is a preventive', async () => {
    const medications = [TRIPTAN, medicine('Betahistine', 'other', { isPreventive: true })];
    await launch({ records: { medications } });
    await tap('Dizzy now', 'Back', 'Took medicine', 'Sumatriptan', 'Betahistine', 'Done');
    await wait(30_000);
    await tap(/^Spell running/, 'Stop');
    expect(control('Remove Sumatriptan')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Remove Betahistine')).toBeNull();
  });

  test('added at 08:00 to a headache open since 22:00 is timed now', async () => {
    const record = headache('2027-03-09T22:00:00+01:00');
    const now = '2027-03-10T08:00:00+01:00';
    await open(record, { doses: [dose('Sumatriptan', record.startedAt, { episodeId: record.id })] }, now);
    await tap('Sumatriptan', 'Save');
    expect((await stored()).doses).toMatchObject([{}, { takenAt: now, episodeId: record.id }]);
    expect(screen.getByText('2/10')).toBeOnTheScreen();
  });

  test('is timed at the tap, though its sheet was opened the night before', async () => {
    await launch({ now: '2027-03-09T22:00:00+01:00', records: { medications: [TRIPTAN] } });
    await tap('Took medicine');
    await returnAt(NOW);
    await tap('Sumatriptan');
    expect((await stored()).doses).toMatchObject([{ takenAt: NOW }]);
  });

  test('shows in its episode, however far away it is dated', async () => {
    const record = headache('2027-03-09T22:00:00+01:00');
    await open(record, {
      doses: [dose('Sumatriptan', '2025-01-01T10:00:00+01:00', { episodeId: record.id })],
    });
    expect(control('Remove Sumatriptan')).toBeOnTheScreen();
  });
});

describe('a running spell', () => {
  test('left at 22:30 brings the question to a Dizzy now at 07:30, and then a new spell', async () => {
    await launch({ now: '2027-03-09T22:30:00+01:00' });
    await tap('Dizzy now', 'Back');
    await returnAt('2027-03-10T07:30:00+01:00');
    await tap('Dizzy now', "Don't know");
    expect(await episodes()).toMatchObject([
      { startedAt: '2027-03-10T07:30:00+01:00' },
      { endUnknown: true },
    ]);
  });

  test('is not asked about for 3 hours after a touch or after "Still going", across a relaunch', async () => {
    await launch({ now: '2027-03-10T08:00:00+01:00' });
    await tap('Dizzy now');
    await returnAt('2027-03-10T10:30:00+01:00');
    await tap('Back');
    await relaunch({ now: '2027-03-10T13:30:00+01:00' });
    expect(screen.queryByText(QUESTION)).toBeNull();
    await wait(2_000);
    await tap('Still going');
    await relaunch({ now: '2027-03-10T16:30:00+01:00' });
    expect(screen.queryByText(QUESTION)).toBeNull();
    await wait(5_000);
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('started with the clock a day ahead brings the question, and then a new spell', async () => {
    await launch({ now: '2027-03-11T14:00:00+01:00' });
    await tap('Dizzy now', 'Back');
    await returnAt(NOW);
    await tap('Dizzy now', "Don't know");
    expect(await episodes()).toMatchObject([{ startedAt: NOW }, { endUnknown: true }]);
  });

  test('cannot be started earlier than the end of the one before', async () => {
    await launch({
      records: { episodes: [spell('2027-03-10T14:20:00+01:00', { endedAt: '2027-03-10T14:25:00+01:00' })] },
    });
    await tap('Dizzy now');
    expect(control('Started earlier by 5 minutes')).toBeEnabled();
    expect(control('Started earlier by 15 minutes')).toBeDisabled();
  });
});

test('Hurts now just after "It\'s over" opens a new headache', async () => {
  await launch({ settings: { mode: 'headache' } });
  await tap('Hurts now', 'Done');
  await wait(20_000);
  await tap("It's over", 'Hurts now', 'Done');
  expect(control("It's over")).toBeOnTheScreen();
  expect((await episodes()).map(({ endedAt }) => Boolean(endedAt))).toEqual([true, false]);
});

test.each(['1970-01-01T01:00:00+01:00', '2099-01-01T01:00:00+01:00'])(
  'a first launch at %s gets its 7 days once the clock is right',
  async (now) => {
    await launch({ now, fresh: true });
    await tap('I understand', "Don't send", 'Skip', 'Vertigo');
    expect((await storedSettings()).firstLaunchAt).toBe(now);
    await returnAt(NOW);
    expect((await storedSettings()).firstLaunchAt).toBe(NOW);
  },
);
