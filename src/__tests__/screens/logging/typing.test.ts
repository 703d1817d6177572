import {
  control,
  launch,
  relaunch,
  screen,
  setAppState,
  stored,
  storedSettings,
  tap,
  type,
  wait,
} from '../../support/app';
import { APPOINTMENT } from '../../support/reportSamples';
import { NOW, headache, medicine } from '../../support/samples';

const episodes = async () => (await stored()).episodes;
const RESUMED = /what you began earlier/;

async function stopASpell() {
  await launch();
  await tap('Dizzy now');
  await wait(30_000);
  await tap('Stop');
}

describe('a record that exists', () => {
  test('stores each answer at once, and its text within a second', async () => {
    await stopASpell();
    await tap('Spinning');
    expect(await episodes()).toMatchObject([{ symptoms: ['Spinning'] }]);
    for (const text of ['O', 'On', 'On the', 'On the stairs']) {
      await type('Notes', text);
      await wait(250);
    }
    await wait(750);
    await relaunch();
    expect(await episodes()).toMatchObject([{ symptoms: ['Spinning'], notes: 'On the stairs' }]);
  });

  test.each([
    ['the app leaves the front', () => setAppState('inactive')],
    ['Back is tapped', () => tap('Back')],
  ])('stores its text when %s', async (_, leave) => {
    await stopASpell();
    await tap('Add your own symptom');
    await type('Your own symptom', 'Tilting ');
    await type('Notes', 'Half a thought');
    await leave();
    expect(await episodes()).toMatchObject([{ symptoms: ['Tilting'], notes: 'Half a thought' }]);
  });

  test('keeps the space that is being typed in a name, and stores no name that is refused', async () => {
    const medications = [medicine('Aspirin', 'simpleAnalgesic'), medicine('Naproxen', 'simpleAnalgesic')];
    await launch({ path: '/medicines', records: { medications } });
    await tap('Aspirin');
    await type('Medicine name', 'Aspirin plus ');
    await wait(1_000);
    expect(control('Medicine name')).toHaveDisplayValue('Aspirin plus ');
    await type('Medicine name', 'naproxen');
    await wait(1_000);
    await tap('Save medicine');
    expect(screen.getByText('This medicine is already in your list.')).toBeOnTheScreen();
    expect((await stored()).medications).toMatchObject([{ name: 'Aspirin plus' }, { name: 'Naproxen' }]);
  });

  test('an appointment stores its questions, but never a blank one', async () => {
    await launch({
      pro: true,
      path: '/visit',
      records: { appointments: [{ ...APPOINTMENT, questions: [] }] },
    });
    await tap('Add a question', 'Add a question');
    await type('Question 2', 'May I drive?');
    await wait(1_000);
    expect(control('Question 1')).toHaveDisplayValue('');
    expect((await stored()).appointments).toMatchObject([{ questions: ['May I drive?'] }]);
  });

  test('is not marked as changed by being looked at', async () => {
    const record = headache('2027-03-10T09:00:00+01:00');
    await launch({ path: `/episode/2027-03-10/${record.id}`, records: { episodes: [record] } });
    await tap('Save');
    expect(await episodes()).toEqual([record]);
    expect(screen.queryByLabelText(/^Undo/)).toBeNull();
  });
});

describe('a new record is a draft that is back after a kill', () => {
  const settings = { firstLaunchAt: '2027-01-10T09:00:00+01:00' };

  test.each([
    ['/', ['Warning sign'], 'Note', 'At lunch'],
    ['/medicines', ['New medicine'], 'Medicine name', 'Suma'],
    ['/visit', [], 'Clinic', 'ENT'],
    ['/look-back', [], 'What helped?', 'Sleep'],
    ['/settings', ['Emergency number'], 'Emergency number', '14'],
  ])('%s %j', async (path, taps, field, text) => {
    await launch({ pro: true, path, settings });
    const before = [await stored(), await storedSettings()];
    await tap(...taps);
    await type(field, text);
    await wait(1_000);
    expect(screen.queryByText(RESUMED)).toBeNull();
    await relaunch({ path });
    await tap(...taps);
    expect(control(field)).toHaveDisplayValue(text);
    expect(screen.getByText(RESUMED)).toBeOnTheScreen();
    expect([await stored(), await storedSettings()]).toEqual(before);
    await tap('Start again');
    expect(control(field)).not.toHaveDisplayValue(text);
  });

  test('with its times and doses, and is gone once it is saved', async () => {
    const path = '/add/headache/2027-03-09';
    await launch({ path, records: { medications: [medicine('Aspirin', 'simpleAnalgesic')] } });
    await tap('18:00', 'Aspirin', 'More details');
    await type('Notes', 'Typed');
    await wait(1_000);
    await relaunch({ path });
    expect(control('Notes')).toHaveDisplayValue('Typed');
    await type('Notes', 'Typed at the last moment');
    await tap('Save');
    const startedAt = '2027-03-09T18:00:00+01:00';
    expect(await stored()).toMatchObject({
      episodes: [{ startedAt, notes: 'Typed at the last moment' }],
      doses: [{ takenAt: startedAt, updatedAt: NOW }],
    });
    await relaunch({ path });
    expect(control('18:00')).not.toBeSelected();
  });

  test('until all data is deleted', async () => {
    await launch();
    await tap('Warning sign');
    await type('Note', 'Private');
    await tap('Close', 'Settings', 'Delete all data', 'I am sure', 'Delete everything');
    await tap('I understand', "Don't send", 'Skip', 'Vertigo', 'Home', 'Warning sign');
    expect(control('Note')).toHaveDisplayValue('');
  });
});
