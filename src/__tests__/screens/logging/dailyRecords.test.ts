import { launch, phone, pick, returnAt, screen, stored, tap, type } from '../../support/app';
import { NOW, medicine } from '../../support/samples';

const date = '2027-03-10';

test('only what is tapped is answered; None of these fills the rest; the form keeps its date; Undo', async () => {
  await launch();
  await tap('Dizziness, none', 'Daily log', 'Stress, slight', 'Stress, slight');
  expect((await stored()).dailyLogs).toEqual([{ date, dizziness: 0, updatedAt: NOW }]);
  await returnAt('2027-03-11T00:01:00+01:00');
  await tap('Caffeine, yes', 'None of these', 'Half an hour more sleep', 'Half an hour less sleep');
  const logs = [
    {
      date,
      dizziness: 0,
      sleepHours: 6.5,
      caffeine: true,
      alcohol: false,
      skippedMeal: false,
      menstruation: false,
      updatedAt: '2027-03-11T00:01:00+01:00',
    },
  ];
  expect((await stored()).dailyLogs).toEqual(logs);
  await tap('Delete');
  expect((await stored()).dailyLogs).toEqual([]);
  await tap(/^Undo/);
  expect((await stored()).dailyLogs).toEqual(logs);
});

test('a locked daily log shows nothing stored and takes only the answers it lacks', async () => {
  const earlier = { date: '2027-03-05', dizziness: 3 as const, earLeft: { ringing: 2 as const } };
  await launch({
    path: '/daily/2027-03-05',
    records: { dailyLogs: [earlier] },
    settings: { firstLaunchAt: '2027-02-01T08:00:00Z' },
  });
  expect(screen.queryByText(/Strong|ringing moderate/)).toBeNull();
  expect(screen.queryByLabelText('Delete')).toBeNull();
  await tap(
    'Dizziness, none',
    'Distress, slight',
    'Ears',
    'Left ear ringing, none',
    'Left ear fullness, slight',
  );
  expect((await stored()).dailyLogs).toEqual([
    { ...earlier, distress: 1, earLeft: { ringing: 2, fullness: 1 }, updatedAt: NOW },
  ]);
  expect(screen.getByText('Earlier answers were kept')).toBeTruthy();
});

test('a dose takes two taps, gets its effect later, and is deleted with Undo', async () => {
  await launch({ records: { medications: [medicine('Ibuprofen', 'simpleAnalgesic')] } });
  await tap('Took medicine', 'Ibuprofen', 'Done');
  expect(screen.getByText('1/15')).toBeTruthy();
  await tap(/^Ibuprofen, 14:32/, 'Ibuprofen effect, good', 'Save', /^Ibuprofen, 14:32/, 'Delete');
  expect((await stored()).doses).toEqual([]);
  await tap(/^Undo/);
  expect((await stored()).doses).toMatchObject([{ takenAt: NOW, effect: 'good' }]);
});

test('a warning sign keeps its text when closed, and is edited and deleted with Undo', async () => {
  await launch();
  await tap('Warning sign');
  await type('Note', 'At lunch');
  await tap(
    'Close',
    'Warning sign',
    'Save',
    /^Warning sign, /,
    'Yawning',
    'Save',
    /^Warning sign, /,
    'Delete',
  );
  expect((await stored()).warningSigns).toEqual([]);
  await tap(/^Undo/);
  expect((await stored()).warningSigns).toMatchObject([{ at: NOW, signs: ['Yawning'], note: 'At lunch' }]);
});

test('a medicine keeps its text when closed, is edited, and is archived with Undo', async () => {
  await launch({ path: '/medicines' });
  await tap('New medicine');
  await type('Medicine name', 'Suma');
  await tap('Close', 'New medicine');
  await pick('Medicine type', 'Triptan');
  await tap('Add medicine', 'Suma');
  await type('Medicine name', 'Sumatriptan');
  await tap('Save medicine', 'Sumatriptan', 'Delete');
  expect((await stored()).medications).toMatchObject([{ name: 'Sumatriptan', archived: true }]);
  await tap(/^Undo: Deleted/);
  expect((await stored()).medications).toMatchObject([{ type: 'triptan', archived: false }]);
});

test('the tip follows the mode and the day, and Read more opens its source', async () => {
  await launch();
  await tap('Read more', 'Headache', 'Read more');
  await returnAt('2027-03-11T08:00:00+01:00');
  await tap('Read more');
  expect(phone.openedUrls).toEqual([
    'https://111.wales.nhs.uk/dizziness',
    'https://www.nice.org.uk/guidance/cg150',
    'https://www.migraineaustralia.org/about-migraine/',
  ]);
});
