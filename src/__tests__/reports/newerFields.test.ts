import { countDays, daysOf } from '@/domain/counts/days';
import { byPeriod, signsFollowedByHeadache } from '@/domain/counts/patterns';
import { noRecords, type Kind, type Records } from '@/domain/records/records';
import { buildReport } from '@/reports/buildReport';
import { NOW, dose, headache, medicine, spell } from '../support/samples';

const TODAY = '2027-03-10';

const daysWith = (some: Partial<Records>) =>
  daysOf({ ...noRecords(), ...some }, { from: '2027-03-08', to: TODAY });

const rowsOf = (kind: Kind, some: Partial<Records>) =>
  buildReport(kind, {
    days: daysWith(some),
    records: { ...noRecords(), ...some },
    today: TODAY,
    conventions: { hour12: false, dateOrder: 'dmy', firstWeekday: 1 },
  }).tables.flatMap(({ rows }) => rows);

describe('an episode whose time is not known', () => {
  const start = '2027-03-09T00:00:00+01:00';
  const more = {
    timeUnknown: true,
    endedAt: '2027-03-09T04:00:00+01:00',
    severity: 3,
    notes: 'Bad',
  } as const;
  const episodes = [headache(start, more), spell(start, more)];

  test.each(['headache', 'vertigo'] as const)(
    'counts as a %s day, with no period and no clock time',
    (kind) => {
      const days = daysWith({ episodes });
      expect(countDays(days, TODAY)[kind].affected).toBe(1);
      expect(byPeriod(days, kind).map(({ share }) => share.of)).toEqual([0, 0, 0]);
      expect(rowsOf(kind, { episodes })).toContainEqual(['Tue 9 Mar', 'Bad']);
      expect(rowsOf(kind, { episodes }).join()).not.toMatch(/\d:\d\d/);
    },
  );

  test('is named in the headache diary, where a blank row would mean no entry', () => {
    expect(rowsOf('headache', { episodes })).toContainEqual([
      'Tue 9 Mar',
      '',
      '',
      '',
      '',
      '',
      '',
      'Headache, time not known',
    ]);
  });

  test('follows no warning sign within 24 h', () => {
    const warningSigns = [{ id: 'w', at: '2027-03-08T20:00:00+01:00', signs: ['Yawning'], note: '' }];
    expect(signsFollowedByHeadache(daysWith({ episodes, warningSigns })).count).toBe(0);
    expect(signsFollowedByHeadache(daysWith({ episodes: [headache(start)], warningSigns })).count).toBe(1);
  });
});

test('the diary keeps doses of different amounts apart', () => {
  const doses = [
    dose('Sumatriptan', '2027-03-10T08:00:00+01:00', { amount: 0.5, strength: '50 mg', effect: 'none' }),
    dose('Sumatriptan', NOW, { strength: '50 mg', effect: 'good' }),
  ];
  expect(rowsOf('headache', { doses, medications: [medicine('Sumatriptan', 'triptan')] }).flat()).toContain(
    '½ × Sumatriptan 50 mg (no effect); Sumatriptan 50 mg (good)',
  );
});

test('a preventive has its stop date, and one that stopped before the report is not listed', () => {
  const stopped = (name: string, preventiveEnd: string) =>
    medicine(name, 'other', { isPreventive: true, preventiveStart: '2027-01-15', preventiveEnd });
  const medications = [stopped('Propranolol', '2027-03-08'), stopped('Topiramate', '2027-03-07')];
  expect(rowsOf('headache', { medications })).toContainEqual([
    'Preventives',
    'Propranolol, from 15 Jan 2027 to 8 Mar 2027',
  ]);
});
