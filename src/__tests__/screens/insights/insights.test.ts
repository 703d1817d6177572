import {
  control,
  launch,
  phone,
  prepare,
  relaunch,
  returnAt,
  screen,
  stored,
  tap,
  type,
} from '../../support/app';
import { LIGHT_DIARY } from '../../support/reportSamples';
import { headache } from '../../support/samples';

describe('Insights', () => {
  test('a free user is told what Pro gives, even in the trial, and is shown no record', async () => {
    await launch({ path: '/insights', records: LIGHT_DIARY });
    expect(screen.getByText('Insights come with Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Days with and without')).toBeNull();
    await tap('Reports');
    expect(screen.getByText('Reports come with Pro')).toBeOnTheScreen();
    await tap('Back', 'Visit Prep');
    expect(screen.getByText('Visit Prep comes with Pro')).toBeOnTheScreen();
  });

  test('an empty diary says what to log', async () => {
    await launch({ pro: true, path: '/insights' });
    expect(screen.getByText('Nothing to count yet')).toBeOnTheScreen();
  });

  test('it shows both numbers, for either condition and for earlier months', async () => {
    await launch({ pro: true, path: '/insights', records: LIGHT_DIARY, settings: { mode: 'headache' } });
    expect(control('Headache days: 4 of 5 days')).toBeOnTheScreen();
    expect(control('Menstruation: 1 of 1 day')).toBeOnTheScreen();
    expect(control('No menstruation: No days recorded')).toBeOnTheScreen();
    expect(control('Monday: 2 of 2 days')).toBeOnTheScreen();
    await tap('Vertigo', 'Month', 'Previous month');
    expect(control('Vertigo days: 1 of 1 day')).toBeOnTheScreen();
    expect(control('Previous month')).toBeDisabled();
  });

  test('the factor summary takes a month, 3 months, 12 months or everything, with the user’s own factors', async () => {
    const dailyLogs = ['2025-04-01', '2026-06-01', '2027-01-10', '2027-03-02'].map((date) => ({
      date,
      dizziness: 2 as const,
      factors: { 'Salty meal': true },
    }));
    await launch({ pro: true, path: '/insights', records: { dailyLogs } });
    expect(control('Salty meal: 2 of 2 days')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Alcohol/)).toBeNull();
    for (const [span, share] of [
      ['Month', '1 of 1 day'],
      ['12 months', '3 of 3 days'],
      ['All', '4 of 4 days'],
    ]) {
      await tap(span);
      expect(control(`Salty meal: ${share}`)).toBeOnTheScreen();
    }
  });

  test('nothing that needs an old month is counted while it cannot be read', async () => {
    await launch({ pro: true, records: { episodes: [headache('2025-05-01T08:00:00+02:00')] } });
    phone.storage.fail((operation, key) => operation === 'get' && key.endsWith('2025-05'));
    await tap('Insights');
    expect(screen.getByText(/^Could not read the records of May 2025/)).toBeOnTheScreen();
    expect(screen.queryByText(/Patterns|Nothing to count/)).toBeNull();
    await tap('All');
    expect(screen.queryByLabelText(/^Vertigo days/)).toBeNull();
  });
});

describe('Look-back', () => {
  const BANNER = 'Your look-back is ready';

  test('it is due 30 days after first launch, then 30 days after the last one', async () => {
    await launch({ settings: { firstLaunchAt: '2027-02-09T20:00:00+01:00' } });
    expect(screen.queryByLabelText(BANNER)).toBeNull();
    await returnAt('2027-03-11T08:00:00+01:00');
    await tap(BANNER, 'Save', 'Back');
    await returnAt('2027-04-09T23:00:00+02:00');
    expect(screen.queryByLabelText(BANNER)).toBeNull();
    await returnAt('2027-04-10T08:00:00+02:00');
    expect(control(BANNER)).toBeOnTheScreen();
  });

  test('a free user’s counts include locked days, keep their dates past midnight, and freeze at Save', async () => {
    await launch({
      records: LIGHT_DIARY,
      settings: { firstLaunchAt: '2026-01-01T08:00:00+01:00', mode: 'headache' },
    });
    await tap(BANNER, 'Better');
    await type('What helped?', 'Regular sleep');
    await returnAt('2027-03-11T00:05:00+01:00');
    await tap('Save', 'Back', 'Mild');
    expect(screen.queryByLabelText(BANNER)).toBeNull();
    expect((await stored()).lookBacks).toMatchObject([
      {
        periodStart: '2027-02-09',
        periodEnd: '2027-03-10',
        answers: ['better', 'Regular sleep', ''],
        counts: { headacheDays: 4, headacheFreeDays: 1, headacheUnrecordedDays: 25, dizzySpells: 2 },
      },
    ]);
    await tap('Insights', 'Look-back', '9 Feb – 10 Mar 2027: Better');
    expect(screen.getByText('Regular sleep')).toBeOnTheScreen();
    expect(screen.getByText('25')).toBeOnTheScreen();
    // Of bed, work and driving, only work was never answered.
    expect(screen.getAllByText('Not recorded')).toHaveLength(1);
    expect(screen.queryByText(/may be too low/)).toBeNull();
  });

  test('one saved over a damaged month keeps a mark that says so', async () => {
    await prepare({ records: LIGHT_DIARY, settings: { firstLaunchAt: '2026-01-01T08:00:00+01:00' } });
    phone.storage.values.set(
      [...phone.storage.values.keys()].find((key) => key.endsWith('2027-02'))!,
      '{"episodes":[',
    );
    await relaunch({ path: '/look-back' });
    await tap('Save');
    await relaunch({ path: '/look-back' });
    await tap('9 Feb – 10 Mar 2027: Incomplete');
    expect(screen.getByText(/were damaged, so the counts may be too low/)).toBeOnTheScreen();
  });
});
