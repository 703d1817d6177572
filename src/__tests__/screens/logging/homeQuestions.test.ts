import { control, launch, relaunch, returnAt, screen, stored, tap, wait } from '../../support/app';
import { NOW, dose, headache, medicine, spell } from '../../support/samples';

const settings = { mode: 'headache' as const };
const medications = [
  medicine('Sumatriptan', 'triptan'),
  medicine('Betahistine', 'other', { isPreventive: true }),
];
const OPEN = headache('2027-03-09T22:00:00+01:00', { severity: 1, symptoms: ['Nausea'] });
const questions = () =>
  screen.queryAllByText(/^(Still hurting|Did it help|Yesterday)\?$/).map(({ props }) => props.children);

test('one question shows at a time, and one that is dismissed stays so', async () => {
  const doses = [dose('Sumatriptan', '2027-03-09T08:00:00+01:00')];
  await launch({ settings, records: { medications, doses, episodes: [OPEN] } });
  for (const question of ['Still hurting?', 'Did it help?', 'Yesterday?']) {
    expect(questions()).toEqual([question]);
    await tap('Dismiss');
  }
  await relaunch();
  expect(questions()).toEqual([]);
  await returnAt('2027-03-11T08:00:00+01:00');
  expect(questions()).toEqual(['Yesterday?']);
});

test.each([
  ['2027-03-10T12:33:00+01:00', 'Sumatriptan', false],
  ['2027-03-10T12:32:00+01:00', 'Sumatriptan', true],
  ['2027-03-09T00:10:00+01:00', 'Sumatriptan', true],
  ['2027-03-08T23:50:00+01:00', 'Sumatriptan', false],
  ['2027-03-10T08:00:00+01:00', 'Betahistine', false],
])('at 14:32, a dose at %s of %s is asked about: %s', async (at, name, asked) => {
  await launch({ records: { medications, doses: [dose(name, at)] } });
  expect(questions()).toEqual([asked ? 'Did it help?' : 'Yesterday?']);
});

test('an open headache takes its dose’s effect and the pain of each period, and ends earlier', async () => {
  const doses = [dose('Sumatriptan', '2027-03-09T22:30:00+01:00', { episodeId: OPEN.id })];
  await launch({ settings, records: { medications, doses, episodes: [OPEN] } });
  await tap('Sumatriptan effect, partial', 'Pain this afternoon, severe');
  await returnAt('2027-03-10T19:00:00+01:00');
  await tap('Pain tonight, mild', 'Ended earlier', 'Save');
  expect(screen.getByText('Choose when it ended.')).toBeOnTheScreen();
  await tap('Give the time it ended', 'End: Today', 'End: 18:00', 'Save');
  expect(await stored()).toMatchObject({
    doses: [{ effect: 'partial' }],
    dailyLogs: [{ date: '2027-03-10', headachePeriods: { afternoon: 3, night: 1 } }],
    episodes: [{ severity: 1, endedAt: '2027-03-10T18:00:00+01:00' }],
  });
  await tap(/^Undo: Ended 18:00/, /Open the entry$/);
  expect(control('Nausea')).toBeSelected();
});

test('"Same headache" leaves one open headache with all that both held, and Undo parts them', async () => {
  await launch({ settings, records: { medications, episodes: [OPEN] } });
  await tap('Hurts now', 'Severity, severe', 'Neck', 'Sumatriptan');
  const before = await stored();
  await tap('Same headache');
  expect(await stored()).toMatchObject({
    episodes: [
      { id: OPEN.id, startedAt: OPEN.startedAt, severity: 3, symptoms: ['Nausea'], painSites: ['Neck'] },
    ],
    doses: [{ episodeId: OPEN.id, takenAt: NOW }],
  });
  await tap(/^Undo: Joined/);
  expect(await stored()).toEqual({ ...before, episodes: [{ ...OPEN, updatedAt: NOW }, before.episodes[1]] });
});

test('both conditions can be rated by someone who has logged both in 30 days, and only then', async () => {
  const old = (date: string) => ({ episodes: [spell(`${date}T08:00:00+01:00`, { endUnknown: true })] });
  await launch({ settings, records: old('2027-02-09') });
  await tap('Mild', 'Dizziness, slight');
  expect((await stored()).dailyLogs).toMatchObject([{ headacheLevel: 'mild', dizziness: 1 }]);
  screen.unmount();
  await launch({ settings, records: old('2027-02-08') });
  expect(screen.queryByLabelText('Dizziness, slight')).toBeNull();
});

test('spells and repeated doses are each one row, which opens to its entries', async () => {
  const episodes = ['07:00', '07:40', '08:21'].map((at) =>
    spell(`2027-03-10T${at}:00+01:00`, { endUnknown: true }),
  );
  const doses = ['08', '11', '14'].map((hour) => dose('Betahistine', `2027-03-10T${hour}:00:00+01:00`));
  await launch({ records: { medications, episodes, doses } });
  expect(control('Betahistine ×3')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^Dizzy spell, /)).toHaveLength(0);
  await tap('3 spells, 07:00–08:21');
  expect(screen.queryAllByLabelText(/^Dizzy spell, /)).toHaveLength(3);
});

test('a headache can be started earlier, and a second tap within the minute still reopens it', async () => {
  await launch({ settings });
  await tap('Hurts now', 'Started earlier by 30 minutes', 'Done');
  await wait(20_000);
  await tap('Hurts now');
  expect((await stored()).episodes).toMatchObject([{ startedAt: '2027-03-10T14:02:00+01:00' }]);
});
