import { durationSec } from '@/domain/logging/episodes';
import { control, launch, pick, relaunch, screen, stored, tap, type } from '../../support/app';
import { dose, headache, medicine, spell } from '../../support/samples';

const morning = spell('2027-03-10T09:00:00+01:00', { endedAt: '2027-03-10T09:05:00+01:00' });
const openMorning = (more = {}) =>
  launch({ records: { episodes: [morning], ...more }, path: `/episode/2027-03-10/${morning.id}` });

test('stores every topic, and remembers a chip that was typed but not added', async () => {
  await openMorning({ medications: [medicine('Dimenhydrinate', 'other')] });
  await tap('Severity, moderate', 'Spinning', 'Add your own symptom');
  await type('Your own symptom', 'Tilting floor');
  await tap(
    'Triggers',
    'Looking up',
    'Pain location',
    'Neck',
    'Ears',
    'Left ear ringing, moderate',
    'Right ear fullness, none',
  );
  await tap('Dimenhydrinate', 'Dimenhydrinate effect, good');
  await type('Notes', 'On the <b>stairs</b>');
  await tap('Save');

  const { episodes, doses } = await stored();
  expect(episodes).toMatchObject([
    {
      severity: 2,
      symptoms: ['Spinning', 'Tilting floor'],
      triggers: ['Looking up'],
      painSites: ['Neck'],
      earLeft: { ringing: 2 },
      earRight: { fullness: 0 },
      notes: 'On the <b>stairs</b>',
    },
  ]);
  expect(doses).toMatchObject([{ episodeId: morning.id, effect: 'good', takenAt: morning.startedAt }]);
  await relaunch({ path: '/add/vertigo/2027-03-09' });
  await tap('More details');
  expect(control('Tilting floor')).not.toBeSelected();
});

test('refuses a future time, an end before the start and an overlong note, and keeps what was typed', async () => {
  await openMorning();
  await tap(/^Start, /, 'Start: Exact time');
  await pick('Start hour', '15');
  await tap('Save');
  expect(screen.getByText('This time is in the future.')).toBeOnTheScreen();
  await pick('Start hour', '10');
  expect(screen.getByText('The end is before the start.')).toBeOnTheScreen();
  await pick('Start hour', '09');
  await type('Notes', 'x'.repeat(10_001));
  await tap('Save');
  expect(screen.getByText('This has 10001 characters. The most is 10000.')).toBeOnTheScreen();
  expect((await stored()).episodes).toEqual([morning]);
});

test('in Berlin on 28 March 2027, 01:30 to 03:30 is 60 minutes', async () => {
  await launch({ now: '2027-03-28T15:00:00+02:00', path: '/add/vertigo/2027-03-28' });
  await tap('01:00', 'Exact time');
  await pick('Start minute', '30');
  await tap('More details', 'Give the time it ended', 'End: Exact time');
  await pick('End hour', '03');
  await pick('End minute', '30');
  await tap('Save');
  const { episodes } = await stored();
  expect(episodes).toMatchObject([
    { startedAt: '2027-03-28T01:30:00+01:00', endedAt: '2027-03-28T03:30:00+02:00' },
  ]);
  expect(durationSec(episodes[0])).toBe(3600);
});

test('a past spell without an end does not run', async () => {
  await launch({ path: '/add/vertigo/2027-03-09' });
  await tap('Save');
  expect((await stored()).episodes).toMatchObject([
    { startedAt: '2027-03-09T00:00:00+01:00', timeUnknown: true, endUnknown: true },
  ]);
  expect(screen.queryByLabelText(/^Spell running/)).toBeNull();
});

test('Delete keeps the doses and offers Undo', async () => {
  const doses = [dose('Dimenhydrinate', morning.startedAt, { episodeId: morning.id })];
  await openMorning({ doses, medications: [medicine('Dimenhydrinate', 'other')] });
  await tap('Delete');
  expect(await stored()).toMatchObject({ episodes: [], doses });
  await tap(/^Undo/);
  expect((await stored()).episodes).toEqual([morning]);
});

test('the stiff-neck chip says when it is an emergency', async () => {
  await launch({ path: '/add/headache/2027-03-10' });
  await tap('More details', 'Stiff neck');
  expect(
    screen.getByText(/stiff neck with fever or a severe headache needs emergency care/),
  ).toBeOnTheScreen();
});

test('a link shows nothing of a locked entry, and says so when it leads nowhere', async () => {
  const old = headache('2027-03-01T09:00:00+01:00', { notes: 'private' });
  await launch({
    settings: { firstLaunchAt: '2027-02-01T09:00:00+01:00' },
    records: { episodes: [old] },
    path: `/episode/2027-03-01/${old.id}`,
  });
  expect(control('Unlock')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Notes')).toBeNull();
  await relaunch({ path: '/episode/yesterday/1' });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
