import { wholeDiary } from '@/domain/counts/diarySpan';
import { noRecords, type Appointment, type Kind, type Records } from '@/domain/records/records';
import { buildReport } from '@/reports/buildReport';
import { paginate } from '@/reports/pages';
import { A4 } from '@/reports/paper';
import type { Report, ReportSource } from '@/reports/report';
import { reportDays, type Span } from '@/reports/reportDays';
import { reportHtml } from '@/reports/reportHtml';
import { generateDiary } from './generateDiary';
import { dose, headache, medicine, spell } from './samples';

export const TODAY = '2027-03-10';

export const APPOINTMENT: Appointment = {
  id: 'visit',
  at: '2027-03-18T10:30:00+01:00',
  place: 'Neurology, City Hospital',
  questions: ['Should I change my preventive?', 'Is it all right to drive?'],
};

export const AWKWARD_NOTE = '=1+1, "quoted"\n日本語 <b>bold</b>';

/** Three weeks with a few entries of each kind. */
export const LIGHT_DIARY: Records = {
  ...noRecords(),
  appointments: [APPOINTMENT],
  medications: [medicine('Sumatriptan', 'triptan')],
  episodes: [
    headache('2027-03-01T22:00:00+01:00', {
      endedAt: '2027-03-03T06:00:00+01:00',
      severity: 3,
      symptoms: ['Nausea', 'Throbbing', 'Jaw ache'],
      notes: AWKWARD_NOTE,
    }),
    headache('2027-03-08T13:00:00+01:00'),
    spell('2027-02-20T08:00:00+01:00', {
      endedAt: '2027-02-20T08:01:05+01:00',
      triggers: ['Turning in bed'],
      earLeft: { ringing: 2, fullness: 0 },
    }),
    spell('2027-03-05T09:00:00+01:00', { endUnknown: true }),
  ],
  doses: [dose('Sumatriptan', '2027-03-02T08:00:00+01:00', { effect: 'good' })],
  dailyLogs: [
    { date: '2027-02-20', dizziness: 3, distress: 2, activity: 4, inBed: true, noDriving: true },
    { date: '2027-03-02', headacheLevel: 'lyingDown', headachePeriods: { night: 1 }, menstruation: true },
    { date: '2027-03-04', headacheLevel: 'none', dizziness: 0 },
  ],
};

export const heavyDiary = (days: number): Records => ({
  ...generateDiary({ today: TODAY, days }),
  appointments: [APPOINTMENT],
});

/** The longest of everything that the app accepts. */
export function extremeDiary(): Records {
  const records = heavyDiary(60);
  const notes = ['A long day. '.repeat(830), 'W'.repeat(9_990), 'line\n'.repeat(200), '日本語😀'.repeat(500)];
  notes.forEach((text, index) => {
    const more = { notes: `${text} END${index}`, symptoms: ['m'.repeat(80)], endUnknown: true };
    records.episodes.push(
      ...[headache, spell].map((make) => make(`2027-03-0${index + 1}T05:00:00+01:00`, more)),
    );
  });
  const types = ['simpleAnalgesic', 'triptan', 'combination', 'ergot', 'opioid', 'other'] as const;
  for (let n = 0; n < 300; n++) {
    const name = `Paracetamol with codeine and caffeine ${n % 12}`;
    if (n < 12) records.medications.push(medicine(name, types[n % 6]!));
    records.doses.push(
      dose(name, `2027-03-0${1 + (n % 7)}T10:00:00+01:00`, { id: `many${n}`, effect: 'partial' }),
    );
  }
  const questions = Array.from(
    { length: 60 },
    (_, n) => `Question ${n + 1}: ${'and what then? '.repeat(n % 15)}`,
  );
  return { ...records, appointments: [{ ...APPOINTMENT, questions }] };
}

export function reportOf(
  kind: Kind,
  some: Partial<Records>,
  span: Span = 84,
  more: Partial<ReportSource> = {},
) {
  const records = { ...noRecords(), ...some };
  const { today = TODAY } = more;
  const diary = wholeDiary(records, today);
  const conventions = { hour12: false, dateOrder: 'dmy', firstWeekday: 1 } as const;
  const dates = reportDays(records, diary, span, today)!;
  return buildReport(kind, { ...dates, diary, records, today, conventions, withNotes: true, ...more });
}

export const tablesOf = ({ front, lists, details }: Report) => [...front, ...lists, ...details];

/** The rows of the tables whose title, or else whose first column's, begins so. */
export const rowsOf = (report: Report, title = '') =>
  tablesOf(report)
    .filter((table) => (table.title || table.columns[0].title).startsWith(title))
    .flatMap(({ rows }) => rows);

/** The text beside a label. */
export const factOf = (report: Report, label: string) =>
  rowsOf(report).find(([first]) => first === label)?.[1];

export const htmlOf = (report: Report, paper = A4) => reportHtml(report, paginate(report, paper), paper);
