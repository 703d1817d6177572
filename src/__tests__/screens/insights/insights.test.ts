import { control, launch, phone, pick, returnAt, screen, stored, tap, type } from '../../support/app';
import { APPOINTMENT, LIGHT_DIARY } from '../../support/reportSamples';
import { headache } from '../../support/samples';

describe('Insights', () => {
  test('a free user is told what Pro gives, even in the trial, and is shown no record', async () => {
    await launch({ path: '/insights', records: LIGHT_DIARY });
    expect(screen.getByText('Insights come with Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Monthly summary')).toBeNull();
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
    await tap('Vertigo', 'Previous month');
    expect(control('Vertigo days: 1 of 1 day')).toBeOnTheScreen();
    expect(control('Previous month')).toBeDisabled();
  });

  test('nothing is counted while an old month cannot be read', async () => {
    await launch({ pro: true, records: { episodes: [headache('2025-05-01T08:00:00+02:00')] } });
    phone.storage.fail((operation, key) => operation === 'get' && key.endsWith('2025-05'));
    await tap('Insights');
    expect(screen.getByText(/^Could not read the records of May 2025/)).toBeOnTheScreen();
    expect(screen.queryByText(/Monthly summary|Nothing to count/)).toBeNull();
  });
});

describe('Visit Prep', () => {
  test('it saves one appointment without blank questions, and deletes it with Undo', async () => {
    await launch({ pro: true, path: '/visit' });
    await pick('When day', '9');
    expect(screen.getByText('This date has passed.')).toBeOnTheScreen();
    await tap('Save');
    expect((await stored()).appointments).toEqual([]);
    await pick('When day', '18');
    await type('Clinic', 'ENT ');
    await tap('Add a question', 'Add a question');
    await type('Question 2', 'May I drive?');
    await tap('Save', 'Insights', 'Visit Prep');
    const saved = [{ at: '2027-03-18T09:00:00+01:00', place: 'ENT', questions: ['May I drive?'] }];
    expect((await stored()).appointments).toMatchObject(saved);
    await tap('Delete appointment');
    expect((await stored()).appointments).toEqual([]);
    await tap(/^Undo/);
    expect((await stored()).appointments).toMatchObject(saved);
  });

  test('typed text is not lost by a failed save', async () => {
    await launch({ pro: true, path: '/visit', records: { appointments: [APPOINTMENT] } });
    phone.storage.fail((operation) => operation === 'set');
    await type('Question 1', 'A new one');
    await tap('Save', 'Insights', 'Visit Prep');
    expect(screen.queryByText('Changes saved')).toBeNull();
    expect(control('Question 1')).toHaveDisplayValue('A new one');
    phone.storage.before = undefined;
    await tap('Retry');
    expect((await stored()).appointments[0].questions[0]).toBe('A new one');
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
  });
});
