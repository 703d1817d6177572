import { KINDS, noRecords } from '@/domain/records/records';
import { datesIn } from '@/domain/time/dates';
import { paginate } from '@/reports/pages';
import { A4, LETTER } from '@/reports/paper';
import type { Report } from '@/reports/report';
import { reportHtml } from '@/reports/reportHtml';
import { APPOINTMENT, LIGHT_DIARY, extremeDiary, heavyDiary, reportOf } from '../support/reportSamples';
import { dose, headache, medicine, spell } from '../support/samples';

const rowsOf = ({ tables }: Report, title: string) =>
  tables.filter((table) => table.title.startsWith(title)).flatMap(({ rows }) => rows);
const htmlOf = (report: Report) => reportHtml(report, paginate(report.tables, A4), A4);

test('the headache report has a row a day, and never counts a blank day as free', () => {
  const report = reportOf('headache', LIGHT_DIARY);
  expect(rowsOf(report, 'Summary')).toEqual([['4 of 5', '1', '14', '1']]);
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
    ['Sat 20 Feb\n08:00', '1 min 5 s', '', '', 'Turning in bed', 'ringing moderate,\nfullness none', ''],
    ['Fri 5 Mar\n09:00', 'Not timed', '', '', '', '', ''],
  ]);
  expect(rowsOf(report, 'Daily ratings')).toEqual([
    ['Sat 20 Feb', '3', '2', '4', '', '', 'In bed, Could not drive'],
    ['Thu 4 Mar', '0', '', '', '', '', ''],
  ]);
  expect(rowsOf(report, '')).toContainEqual([
    'Daily life',
    'Days in bed 1 · Days off work 0 · Days not driving 1',
  ]);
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
    ['30 Jan – 8 Feb 2027 (10 days)', '0 of 0', '0', '10 *', '–'],
    ['9 Feb – 10 Mar 2027', '0 of 0', '6', '6', '12 *'],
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
      appointments: [{ ...APPOINTMENT, place: typed, questions: [typed] }],
    }),
  );
  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;&amp;amp;');
});

test.each([A4, LETTER])('a heavy year has four weeks on each $name page', (paper) => {
  const pages = paginate(reportOf('headache', heavyDiary(400), 364).tables, paper);
  const diaries = pages.flatMap(([first]) => (first?.look === 'diary' ? first.rows.length : []));
  expect(diaries).toEqual(Array(13).fill(28));
});

test.each(KINDS)(
  'breaking the %s report into pages loses no text, and leaves the summary on page 1',
  (kind) => {
    const { tables } = reportOf(kind, extremeDiary());
    const pages = paginate(tables, LETTER);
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
    expect(pages[0]?.map(({ title }) => title)).toEqual(
      expect.arrayContaining(['Summary', 'Questions for the doctor']),
    );
    expect(pages[1]?.[0]?.title).toBe('Questions for the doctor (continued)');
  },
);

test.each(KINDS)('the %s report does not diagnose, score, predict or name a cause', (kind) => {
  expect(htmlOf(reportOf(kind, heavyDiary(120)))).not.toMatch(
    /migraine|meni[eè]re|bppv|diagnos|score|predict|cause|due to|risk|overuse|limit|safe/i,
  );
});
