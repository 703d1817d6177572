import { control, launch, phone, screen, stored, storedSettings, tap, type, wait } from '../../support/app';
import { headache, medicine } from '../../support/samples';

const path = '/history/2027-03-08';
const ON_THAT_DAY = expect.stringMatching(/^2027-03-08T/);

test('a dose, a warning sign and a daily log added from a day belong to that day', async () => {
  await launch({ path, records: { medications: [medicine('Naproxen', 'simpleAnalgesic')] } });
  await tap('Add dose', 'Naproxen', 'Add warning sign', 'Yawning', 'Save');
  await tap('Add daily log', 'Dizziness, strong', 'Back');
  expect(await stored()).toMatchObject({
    doses: [{ medicationId: 'Naproxen', takenAt: ON_THAT_DAY }],
    warningSigns: [{ signs: ['Yawning'], at: ON_THAT_DAY }],
    dailyLogs: [{ date: '2027-03-08', dizziness: 3 }],
  });
  expect(screen.queryByLabelText('Add daily log')).toBeNull();
});

test('an own entry too long for a chip is saved whole, and not offered again', async () => {
  const long = 'A shimmer at the edge of things. '.repeat(4).trim();
  await launch({ path });
  await tap('Add warning sign', 'Add your own sign');
  await type('Your own sign', long);
  await tap('Save');
  expect((await stored()).warningSigns).toMatchObject([{ signs: [long] }]);
  expect(await storedSettings()).toMatchObject({ customSigns: [] });
});

test.each([
  ['09', 1004],
  ['08', undefined],
  ['12', undefined],
])('a start moved from 10:00 to %s:00 leaves the pressure %s', async (hour, pressureHpa) => {
  const episodes = [headache('2027-03-08T10:00:00+01:00', { pressureHpa: 1004 })];
  await launch({ path, records: { episodes } });
  await tap(/^Headache, 10:00/, /^Start, /, `Start: ${hour}:00`);
  await tap('Save');
  const [episode] = (await stored()).episodes;
  expect([episode?.startedAt, episode?.pressureHpa]).toEqual([`2027-03-08T${hour}:00:00+01:00`, pressureHpa]);
});

test('the calendar starts its weeks on the weekday that the phone does', async () => {
  phone.firstWeekday = 1;
  await launch({ path: '/history' });
  const headings = screen.getAllByText(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/, { includeHiddenElements: true });
  expect(headings.map(({ props }) => props.children).join(' ')).toBe('Sun Mon Tue Wed Thu Fri Sat');
  expect(control(/^Sunday 7 March/)).toBeOnTheScreen();
});

test('Undo is offered for ten seconds, however many sheets open meanwhile', async () => {
  await launch({ settings: { mode: 'headache' } });
  await tap('Hurts now');
  await wait(8_000);
  await tap('Done', 'Warning sign');
  expect(control(/^Undo/)).toBeOnTheScreen();
  await wait(2_000);
  expect(screen.queryByLabelText(/^Undo/)).toBeNull();
});
