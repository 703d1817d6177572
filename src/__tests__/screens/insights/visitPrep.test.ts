import { control, launch, phone, pick, relaunch, screen, stored, tap, type, wait } from '../../support/app';
import { APPOINTMENT, LIGHT_DIARY } from '../../support/reportSamples';

const open = (...appointments: (typeof APPOINTMENT)[]) =>
  launch({ pro: true, path: '/visit', records: { ...LIGHT_DIARY, appointments } });
const appointments = async () => (await stored()).appointments;

test('it saves one appointment without blank questions, and deletes it with Undo', async () => {
  await open();
  await tap('When, No date yet');
  await pick('When day', '9');
  expect(screen.getByText('This date has passed.')).toBeOnTheScreen();
  await tap('Save');
  expect(await appointments()).toEqual([]);
  await pick('When day', '18');
  await type('Clinic', 'ENT ');
  await tap('Add a question', 'Add a question');
  await type('Question 2', 'May I drive?');
  await tap('Save', 'Insights', 'Visit Prep');
  const saved = [{ at: '2027-03-18T09:00:00+01:00', place: 'ENT', questions: ['May I drive?'] }];
  expect(await appointments()).toMatchObject(saved);
  await tap('Delete appointment');
  expect(await appointments()).toEqual([]);
  await tap(/^Undo/);
  expect(await appointments()).toMatchObject(saved);
});

test('a blank form saves nothing', async () => {
  await open();
  await tap('When, No date yet', 'Save');
  expect(await appointments()).toEqual([]);
});

test('questions saved with no date are given none, and wait for one', async () => {
  await open();
  await tap('Add a question');
  await type('Question 1', 'May I drive?');
  await tap('Save');
  expect((await appointments())[0].at).toBeUndefined();
  await relaunch({ now: '2027-03-20T10:00:00+01:00', path: '/reports' });
  expect(screen.getByText('No date yet')).toBeOnTheScreen();
  expect(screen.getByText('May I drive?')).toBeOnTheScreen();
  await tap('Visit Prep', 'When, No date yet', 'Use this date');
  expect(await appointments()).toMatchObject([
    { at: '2027-03-21T09:00:00+01:00', questions: ['May I drive?'] },
  ]);
  await tap('Clear the date');
  expect((await appointments())[0].at).toBeUndefined();
});

test('a follow-up entered on the day of a visit is kept beside it, and either can be edited', async () => {
  const visit = { ...APPOINTMENT, at: '2027-03-10T10:30:00+01:00' };
  await open(visit);
  await tap('Add another appointment', 'When, No date yet');
  await pick('When month', 'Jun');
  await relaunch({ path: '/visit' });
  expect(screen.getByText(/^This is what you began earlier/)).toBeOnTheScreen();
  await tap('Save');
  expect(await appointments()).toMatchObject([visit, { at: '2027-06-11T09:00:00+02:00' }]);

  await relaunch({ now: '2027-03-12T10:00:00+01:00', path: '/visit' });
  await type('Clinic', 'ENT');
  await tap(/^Wed 10 Mar, 10:30/);
  await type('Question 1', 'Asked and answered');
  await tap('Save');
  expect(await appointments()).toMatchObject([
    { at: visit.at, questions: ['Asked and answered', visit.questions[1]] },
    { place: 'ENT' },
  ]);
});

test('it says when the questions are more than page 1 holds', async () => {
  await open(APPOINTMENT);
  expect(screen.queryByText(/page 2/)).toBeNull();
  await type('Question 1', 'And what then? '.repeat(600));
  await wait(1000);
  expect(screen.getByText(/The last go on to page 2/)).toBeOnTheScreen();
});

test('typed text is not lost by a failed save', async () => {
  await open(APPOINTMENT);
  phone.storage.fail((operation) => operation === 'set');
  await type('Question 1', 'A new one');
  await tap('Save', 'Insights', 'Visit Prep');
  expect(screen.queryByText('Changes saved')).toBeNull();
  expect(control('Question 1')).toHaveDisplayValue('A new one');
  phone.storage.before = undefined;
  await tap('Retry');
  expect((await appointments())[0].questions[0]).toBe('A new one');
});
