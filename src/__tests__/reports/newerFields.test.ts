import { countDays, daysOf } from '@/domain/counts/days';
import { byPeriod } from '@/domain/counts/patterns';
import { signsFollowedBy } from '@/domain/counts/warningSigns';
import { noRecords, type Kind, type Records } from '@/domain/records/records';
import { TODAY, reportOf, rowsOf as allRows } from '../support/reportSamples';
import { NOW, dose, headache, medicine, spell } from '../support/samples';

const daysWith = (some: Partial<Records>) =>
  daysOf({ ...noRecords(), ...some }, { from: '2027-03-08', to: TODAY });

const rowsOf = (kind: Kind, some: Partial<Records>) => allRows(reportOf(kind, some));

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

  test('follows a warning sign of its own date or the one before', () => {
    const warningSigns = ['08', '09', '10'].map((day) => ({
      id: day,
      at: `2027-03-${day}T20:00:00+01:00`,
      signs: [],
      note: '',
    }));
    expect(signsFollowedBy(daysWith({ episodes, warningSigns }), 'headache')).toEqual({ count: 2, of: 3 });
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
