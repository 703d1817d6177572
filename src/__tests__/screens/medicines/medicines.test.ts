import { KNOWN_MEDICINES } from '@/data/bundled/knownMedicines';
import { control, launch, pick, screen, stored, tap, type, wait } from '../../support/app';
import { dose, medicine } from '../../support/samples';

const TRIPTAN = medicine('Sumatriptan', 'triptan', { strength: '50 mg' });
const PREVENTIVE = medicine('Propranolol', 'other', { isPreventive: true, preventiveStart: '2027-01-15' });
const doses = async () => (await stored()).doses;

test.each([
  ['1,5', 1.5],
  [' 0.25 ', 0.25],
  ['1,000', undefined],
  ['0', undefined],
  ['two', undefined],
])('a typed amount of "%s" is stored as %s', async (text, amount) => {
  await launch({ records: { medications: [TRIPTAN] } });
  await tap('Took medicine', 'Sumatriptan', 'Amount of Sumatriptan, other');
  await type('Tablets or units', text);
  await wait(1_000);
  expect((await doses()).map((one) => one.amount)).toEqual([amount]);
  expect(screen.queryAllByText(/^Enter a number above 0/)).toHaveLength(amount ? 0 : 1);
});

test('a dose keeps the amount and strength that it was taken at', async () => {
  await launch({ records: { medications: [TRIPTAN] } });
  await tap(
    'Took medicine',
    'Sumatriptan',
    'Amount of Sumatriptan, ½',
    'Done',
    'Settings',
    'Medicines',
    'Sumatriptan',
  );
  await type('Strength', '100 mg');
  await tap('Save medicine', 'Back', 'Home', 'Took medicine', 'Sumatriptan');
  expect(await doses()).toMatchObject([{ amount: 0.5, strength: '50 mg' }, { strength: '100 mg' }]);
});

test.each([
  ['2027-03-09T14:33:00+01:00', 'SumatriptanLast yesterday 14:33'],
  ['2027-03-09T14:32:00+01:00', 'Sumatriptan50 mg'],
])('after a dose at %s, its chip reads "%s"', async (at, words) => {
  await launch({ records: { medications: [TRIPTAN], doses: [dose('Sumatriptan', at)] } });
  await tap('Took medicine');
  expect(control('Sumatriptan')).toHaveTextContent(words);
});

test('a preventive that is stopped is listed apart and no longer offered, and never stops before it starts', async () => {
  await launch({ path: '/medicines', records: { medications: [PREVENTIVE] } });
  await tap('Propranolol', 'Stopped');
  await pick('Stopped on month', 'Jan');
  expect(screen.getByText('The stop is before the start.')).toBeOnTheScreen();
  await pick('Stopped on month', 'Feb');
  await tap('Save medicine');
  expect(screen.getByText('Stopped')).toBeOnTheScreen();
  expect(screen.getByText('Other · Preventive from 15 Jan 2027 to 10 Feb 2027')).toBeOnTheScreen();
  await tap('Back', 'Took medicine');
  expect(screen.queryByLabelText('Propranolol')).toBeNull();
});

test('deleting a preventive stops it today, and Undo takes both back', async () => {
  await launch({ path: '/medicines', records: { medications: [PREVENTIVE] } });
  await tap('Propranolol', 'Delete');
  expect((await stored()).medications).toMatchObject([{ archived: true, preventiveEnd: '2027-03-10' }]);
  await tap(/^Undo/);
  expect((await stored()).medications[0]).not.toHaveProperty('preventiveEnd');
});

test.each([
  [[], 'combination'],
  [['Other'], 'other'],
])('a known name is completed and proposes its type; after choosing %j it is %s', async (choices, type_) => {
  await launch();
  await tap('Dizzy now', 'Took medicine', 'New medicine');
  await type('Medicine name', 'excedr');
  await tap('Use the name Excedrin Migraine');
  expect(screen.getByText(/model-compiled list/)).toBeOnTheScreen();
  for (const choice of choices) await pick('Medicine type', choice);
  await tap('Add medicine');
  const { medications, episodes } = await stored();
  expect(medications).toMatchObject([{ name: 'Excedrin Migraine', type: type_ }]);
  expect(await doses()).toMatchObject([{ episodeId: episodes[0].id }]);
});

test('no known name has two types', () => {
  expect(new Set(KNOWN_MEDICINES.map(({ name }) => name.toLowerCase())).size).toBe(KNOWN_MEDICINES.length);
});
