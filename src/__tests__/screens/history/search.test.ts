import { control, launch, screen, tap, type } from '../../support/app';
import { dose, headache, medicine, spell } from '../../support/samples';

const path = '/history';
const wedding = headache('2027-03-06T15:00:00+01:00', {
  endedAt: '2027-03-08T06:00:00+01:00',
  severity: 3,
  notes: 'At the wedding',
});
const untimed = headache('2027-03-01T00:00:00+01:00', { timeUnknown: true, endUnknown: true });
const records = {
  medications: [medicine('Sumatriptan', 'triptan')],
  episodes: [
    wedding,
    untimed,
    ...['08:21', '09:00'].map((clock) =>
      spell(`2027-03-09T${clock}:00+01:00`, { endedAt: `2027-03-09T${clock}:20+01:00` }),
    ),
  ],
  doses: [
    dose('Sumatriptan', '2027-03-07T08:50:00+01:00', { episodeId: wedding.id, strength: '150 mg' }),
    dose('Sumatriptan', untimed.startedAt, { episodeId: untimed.id, strength: '50 mg' }),
  ],
  dailyLogs: [
    { date: '2027-03-02', dizziness: 0 as const, sleepHours: 6, alcohol: false, offWork: false },
    { date: '2027-03-03', dizziness: 0 as const, sleepHours: 5, alcohol: true, offWork: true },
  ],
};

async function expectFound(query: string, result: string) {
  await type('Search', query);
  expect([query, screen.getByText(/found/).props.children]).toEqual([query, result]);
}

test('search finds an entry by all that its row and its doses show, and says how many', async () => {
  await launch({ path, records });
  await tap('List');
  expect(control('2 spells, 08:21–09:00')).toBeOnTheScreen();
  await tap('Daily logs');
  expect(control('Daily log, Nothing to note')).toBeOnTheScreen();
  expect(control('Daily log, Off work, Sleep: 5 h, Alcohol')).toBeOnTheScreen();
  await tap('All');
  for (const query of ['wedding sumatriptan', 'severe', 'off work', 'alcohol', '50 mg', '08:21'])
    await expectFound(query, '1 entry found, on 1 day');
  await expectFound('dizzy', '2 entries found, on 1 day');
  expect(control(/^Dizzy spell, 08:21/)).toHaveTextContent(/20 s/);
  await tap('Headaches');
  await expectFound('sumatriptan', '2 entries found, on 2 days');
  expect(control('Sumatriptan 150 mg, Sun 7 Mar, 08:50')).toBeOnTheScreen();
  await tap('Doses');
  expect(control('Sumatriptan 50 mg, Time not known')).toBeOnTheScreen();
});

test('an open attack is not found by a dose that is locked', async () => {
  await launch({ path, records, settings: { firstLaunchAt: '2027-03-02T09:00:00+01:00' } });
  await tap('List');
  await expectFound('wedding', '1 entry found, on 1 day');
  await expectFound('sumatriptan', 'No entries found');
});
