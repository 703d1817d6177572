import { KINDS, noRecords } from '@/domain/records/records';
import { datesIn } from '@/domain/time/dates';
import { paginate } from '@/reports/pages';
import { A4, LETTER } from '@/reports/paper';
import { bothConditions, longAttacks, shortSpells } from '../support/people';
import {
  APPOINTMENT,
  LIGHT_DIARY,
  extremeDiary,
  factOf,
  heavyDiary,
  htmlOf,
  reportOf,
  rowsOf,
  tablesOf,
} from '../support/reportSamples';
import { dose, headache, medicine, spell } from '../support/samples';

test('the headache report has a row a day, and never counts a blank day as free', () => {
  const report = reportOf('headache', LIGHT_DIARY);
  expect(rowsOf(report, 'Summary')).toEqual([['4 of 5', '1', '14', '2', '1']]);
  expect(rowsOf(report, 'Diary')).toHaveLength(19);
  expect(rowsOf(report, 'Diary')).toEqual(
    expect.arrayContaining([
      ['Tue 2 Mar', '+++', '+++', '+', 'Lying down', 'Sumatriptan (good)', 'Yes', 'T N, Jaw ache'],
      ['Sun 7 Mar', '', '', '', '', '', '', ''],
      ['Mon 8 Mar', '', '•', '', '', '', '', ''],
    ]),
  );
});

test('the vertigo report has each spell with each ear, the bands and the daily ratings', () => {
  const report = reportOf('vertigo', LIGHT_DIARY);
  expect(rowsOf(report, 'Spells')).toEqual([
    ['0', '1', '0', '0', '0', '0', '0', '1'],
    ['Sat 20 Feb\n08:00', '1 min 5 s', 'Triggers: Turning in bed', '2 / – / 0'],
    ['Fri 5 Mar\n09:00', 'Not timed', '', ''],
  ]);
  expect(rowsOf(report, 'Daily ratings')).toEqual([
    ['Sat 20 Feb', '3 / 2 / 4', 'B D'],
    ['Thu 4 Mar', '0 / – / –', ''],
  ]);
  expect(['Days in bed', 'Days off work'].map((label) => factOf(report, label))).toEqual([
    '1 of 1 answered',
    'Not recorded',
  ]);
});

test('a date’s short spells share a row with their rescue medicine, and a long one keeps its own', () => {
  const lasting = (from: string, to: string, more = {}) =>
    spell(`2027-03-09T${from}+01:00`, { endedAt: `2027-03-09T${to}+01:00`, ...more });
  const episodes = [
    lasting('07:00:00', '07:00:10', {
      id: 'first',
      severity: 1,
      symptoms: ['Spinning'],
      earLeft: { ringing: 1, hearing: 2 },
    }),
    lasting('07:30:00', '07:50:00'),
    lasting('08:00:00', '08:00:45', { severity: 1, symptoms: ['Spinning', 'Fell'], earLeft: { ringing: 3 } }),
    spell('2027-03-09T08:21:00+01:00', { endUnknown: true }),
  ];
  const doses = ['Meclizine', 'Betahistine'].map((name) =>
    dose(name, '2027-03-09T07:01:00+01:00', { episodeId: 'first', effect: 'good' }),
  );
  const medications = [
    medicine('Meclizine', 'other'),
    medicine('Betahistine', 'other', { isPreventive: true }),
  ];
  expect(rowsOf(reportOf('vertigo', { episodes, doses, medications }), 'Spells').slice(1)).toEqual([
    [
      'Tue 9 Mar\n07:00–08:21',
      '3 spells\n10 s to 45 s\n1 not timed',
      'Mild 2',
      'Spinning (2), Fell (1)',
      '3 / 2 / –',
      'Meclizine (good)',
    ],
    ['Tue 9 Mar\n07:30', '20 min', '', '', '', ''],
  ]);
});

test.each([A4, LETTER])(
  'daily ear ratings, or ten spells a day, take at most 4 $name pages without notes',
  (paper) => {
    for (const records of [longAttacks(), shortSpells(), heavyDiary(120)])
      expect(
        paginate(reportOf('vertigo', records, 84, { withNotes: false }), paper).length,
      ).toBeLessThanOrEqual(4);
  },
);

test.each(KINDS)(
  'page 1 of the %s report holds five questions, four rescue medicines and three preventives on Letter paper',
  (kind) => {
    const records = bothConditions();
    records.medications.push(...longAttacks().medications.filter(({ isPreventive }) => isPreventive));
    const [first] = paginate(reportOf(kind, records), LETTER);
    const rowsUnder = (title: string) => first.find(({ columns }) => columns[0]?.title === title)?.rows;
    expect(rowsUnder('Rescue medicine')).toHaveLength(4);
    expect(rowsUnder('Preventives tried')).toHaveLength(3);
  },
);

test.each(KINDS)('the %s report has the notes of episodes, warning signs and daily logs, or none', (kind) => {
  const at = '2027-03-09T08:00:00+01:00';
  const records = {
    episodes: [headache(at, { notes: 'Private headache' }), spell(at, { notes: 'Private vertigo' })],
    warningSigns: [{ id: 'sign', at: '2027-03-09T07:00:00+01:00', signs: [], note: 'Private sign' }],
    dailyLogs: [{ date: '2027-03-09', note: 'Private day' }],
  };
  expect(rowsOf(reportOf(kind, records), 'Notes')).toEqual([
    ['Tue 9 Mar, 07:00', 'Warning sign: Private sign'],
    ['Tue 9 Mar, 08:00', `Private ${kind}`],
    ['Tue 9 Mar', 'Daily log: Private day'],
  ]);
  expect(htmlOf(reportOf(kind, records, 84, { withNotes: false }))).not.toContain('Private');
});

test('medication days are counted per type over 30 days that end today, with the threshold marked', () => {
  const taken = (name: string, from: string, to: string) =>
    datesIn({ from, to }).map((date) => dose(name, `${date}T08:00:00+01:00`));
  const report = reportOf('headache', {
    ...noRecords(),
    medications: [medicine('Sumatriptan', 'triptan'), medicine('Ibuprofen', 'simpleAnalgesic')],
    doses: [
      ...taken('Sumatriptan', '2027-01-30', '2027-02-14'),
      ...taken('Ibuprofen', '2027-03-05', '2027-03-10'),
    ],
  });
  expect(rowsOf(report, 'Headache and medication days')).toEqual([
    ['30 Jan – 8 Feb 2027 (10 days)', '0 of 0', '10', '0', '10 *', '–'],
    ['9 Feb – 10 Mar 2027', '0 of 0', '12', '6', '6', '12 *'],
  ]);
});

test('the next appointment is the earliest from today on, even once its hour has passed', () => {
  const appointments = ['2027-04-01', '2027-03-09', '2027-03-10'].map((date) => ({
    ...APPOINTMENT,
    at: `${date}T00:30:00+01:00`,
    place: '',
  }));
  expect(rowsOf(reportOf('vertigo', { ...LIGHT_DIARY, appointments }), '')[0]).toEqual([
    'Next appointment',
    'Wednesday 10 March 2027, 00:30',
  ]);
});

test.each(KINDS)('whatever the user typed stays text in the %s report', (kind) => {
  const typed = '<img src=x>&amp;';
  const at = '2027-03-09T08:00:00+01:00';
  const details = { notes: typed, symptoms: [typed], triggers: [typed], painSites: [typed] };
  const html = htmlOf(
    reportOf(kind, {
      ...noRecords(),
      episodes: [headache(at, details), spell(at, details)],
      medications: [medicine(typed, 'other', { isPreventive: true })],
      doses: [dose(typed, at)],
      warningSigns: [{ id: 'sign', at, signs: [typed], note: typed }],
      dailyLogs: [{ date: '2027-03-09', note: typed }],
      appointments: [{ ...APPOINTMENT, place: typed, questions: [typed] }],
    }),
  );
  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;&amp;amp;');
});

test.each([A4, LETTER])('a heavy year has four weeks on each $name page', (paper) => {
  const pages = paginate(reportOf('headache', heavyDiary(400), 364), paper);
  const diaries = pages.flat().flatMap(({ look, rows }) => (look === 'diary' ? rows.length : []));
  expect(diaries).toEqual(Array(13).fill(28));
});

test.each(KINDS)(
  'breaking the %s report into pages loses no text, and begins the questions on page 1',
  (kind) => {
    const report = reportOf(kind, extremeDiary());
    const [tables, pages] = [tablesOf(report), paginate(report, LETTER)];
    const letters = (list: typeof tables) =>
      [
        ...list
          .flatMap(({ rows }) => rows.flat())
          .join('')
          .replace(/\s/g, ''),
      ]
        .sort()
        .join('');
    expect(letters(pages.flat())).toBe(letters(tables));
    expect(pages[0]?.map(({ title }) => title)).toContain('Questions for the doctor');
    expect(pages[1]?.[0]?.title).toBe('Questions for the doctor (continued)');
  },
);

test.each(KINDS)('the %s report does not diagnose, score, predict or name a cause', (kind) => {
  expect(htmlOf(reportOf(kind, heavyDiary(120)))).not.toMatch(
    /migraine|meni[eè]re|bppv|diagnos|score|predict|cause|due to|risk|overuse|limit|safe/i,
  );
});
