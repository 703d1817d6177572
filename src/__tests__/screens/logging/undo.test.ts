import { control, launch, openLink, pick, screen, stored, tap, type, wait } from '../../support/app';
import { NOW, dose, headache, medicine } from '../../support/samples';

const episodes = async () => (await stored()).episodes;
const undos = () => screen.queryAllByLabelText(/^Undo/).map(({ props }) => props.accessibilityLabel);
const settings = { mode: 'headache' as const };
const MORNING = headache('2027-03-10T09:00:00+01:00');
const IBUPROFEN = medicine('Ibuprofen', 'simpleAnalgesic');

test.each([['Severity, mild'], ['Ibuprofen']])(
  'once %s is added to a headache, no Undo deletes it, nor does a second Hurts now offer one',
  async (answer) => {
    await launch({ settings, records: { medications: [IBUPROFEN] } });
    await tap('Hurts now', answer, 'Done', 'Hurts now');
    expect(screen.getByText('Saved 14:32')).toBeOnTheScreen();
    expect(undos()).toEqual([]);
    expect(await episodes()).toHaveLength(1);
  },
);

test('Hurts now and Dizzy now each have their own Undo, which names it', async () => {
  await launch({ settings });
  await tap('Hurts now', 'Done', 'Vertigo', 'Dizzy now', 'Back');
  expect(undos()).toEqual([
    'Undo: Timer started, Dizzy spell at 14:32',
    'Undo: Saved 14:32, Headache at 14:32',
  ]);
  await tap(/^Undo: Timer started/);
  expect(await episodes()).toMatchObject([{ kind: 'headache' }]);
  await tap(/^Undo: Deleted, Dizzy spell/);
  expect(control(/^Spell running/)).toBeOnTheScreen();
});

test('a deleted daily log comes back under the answers given since', async () => {
  const date = '2027-03-10';
  await launch({ path: `/daily/${date}`, records: { dailyLogs: [{ date, dizziness: 1, stress: 2 }] } });
  await tap('Delete', 'Dizziness, strong', /^Undo: Deleted/);
  expect((await stored()).dailyLogs).toEqual([{ date, dizziness: 3, stress: 2, updatedAt: NOW }]);
});

test('undoing "It\'s over" shows in the open form, and keeps what was answered there', async () => {
  await launch({ records: { episodes: [MORNING] } });
  await tap("It's over", /^Headache, 09:00/, 'Severity, severe', /^Undo: Ended/);
  expect(control('Add an end')).toBeOnTheScreen();
  await tap('Save');
  expect(await episodes()).toEqual([{ ...MORNING, severity: 3, updatedAt: NOW }]);
});

test('a form closes when its record is deleted, and its last keystrokes do not bring it back', async () => {
  await launch({ settings });
  await tap('Hurts now', 'More details', /^Undo/);
  expect(screen.queryByLabelText('Notes')).toBeNull();
  await tap(/^Undo: Deleted/, /^Headache, 14:32/);
  await type('Notes', 'Last words');
  await tap('Delete');
  await wait(1_000);
  expect(await episodes()).toEqual([]);
  await tap(/^Undo: Deleted/);
  expect(await episodes()).toMatchObject([{ notes: 'Last words' }]);
});

test('a deleted medicine is not brought back beside another of its name', async () => {
  await launch({ path: '/medicines', records: { medications: [IBUPROFEN] } });
  await tap('Ibuprofen', 'Delete');
  expect(undos()).toEqual(['Undo: Deleted, Ibuprofen']);
  await tap('New medicine');
  await type('Medicine name', 'ibuprofen');
  await pick('Medicine type', 'Simple painkiller');
  await tap('Add medicine');
  expect(undos()).toEqual([]);
  expect((await stored()).medications.filter(({ archived }) => !archived)).toHaveLength(1);
});

test('a closed edit is taken back whole, doses included', async () => {
  const doses = [dose('Ibuprofen', MORNING.startedAt, { episodeId: MORNING.id, updatedAt: NOW })];
  await launch({ records: { episodes: [MORNING], doses, medications: [IBUPROFEN] } });
  await tap(/^Headache, 09:00/, 'Nausea', /^Start, /, 'Start: Another day');
  await pick('Start month', 'Jan');
  await type('Notes', 'Wrong entry');
  await tap('Ibuprofen', 'Save', 'Undo: Changes saved, Headache, Sun 10 Jan, 09:00');
  expect(await episodes()).toEqual([{ ...MORNING, updatedAt: NOW }]);
  expect((await stored()).doses).toEqual(doses);
});

test('a removed dose and Started earlier each offer Undo, and a second does not cost the first', async () => {
  const doses = [dose('Ibuprofen', MORNING.startedAt, { episodeId: MORNING.id, updatedAt: NOW })];
  await launch({ records: { episodes: [MORNING], doses, medications: [IBUPROFEN] } });
  await tap(/^Headache, 09:00/, 'Remove Ibuprofen', 'Undo: Deleted, Ibuprofen at 09:00');
  expect((await stored()).doses).toEqual(doses);
  await openLink('/log/dizzy');
  await tap('Started earlier by 15 minutes', 'Started earlier by 5 minutes', /^Undo: Started 5 min/);
  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  await tap(/^Undo: Started 15 min/);
  expect(screen.getByRole('timer')).toHaveTextContent('00:00');
});
