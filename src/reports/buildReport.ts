import { describeRange } from '@/wording/summaries';
import { KIND_WORDS } from '@/wording/labels';
import { nextAppointment } from '@/domain/reports/appointments';
import { episodesStartedOn } from '@/domain/counts/days';
import { counted, formatDate, formatTime } from '@/wording/formats';
import type { Appointment, Kind } from '@/domain/records/records';
import { dateOf, msBetween } from '@/domain/time/timestamps';
import { headacheReport } from './headacheReport';
import { column, factsTable, type Fact, type Report, type ReportSource, type ReportTable } from './report';
import { reportMoment } from './reportDates';
import { vertigoReport } from './vertigoReport';

function describeAppointment({ at, place }: Appointment, { conventions }: ReportSource): string {
  const date = formatDate(dateOf(at), conventions, { weekday: true, year: true, long: true });
  return [date, formatTime(at, conventions), place].filter(Boolean).join(', ');
}

/** Warning signs come before pain, so their notes go with the headaches'. */
function noteTable(kind: Kind, source: ReportSource): ReportTable {
  const signs = kind === 'headache' ? source.days.flatMap(({ warningSigns }) => warningSigns) : [];
  const notes = [
    ...episodesStartedOn(source.days, kind).map(({ startedAt, notes: note }) => ({ at: startedAt, note })),
    ...signs.map(({ at, note }) => ({ at, note: note.trim() && `Warning sign: ${note}` })),
  ];
  return {
    title: 'Notes',
    look: 'grid',
    columns: [column('When', 23), column('Note', 77)],
    rows: notes
      .filter(({ note }) => note.trim())
      .sort((a, b) => msBetween(b.at, a.at))
      .map(({ at, note }) => [reportMoment(at, source, ', '), note.trim()]),
  };
}

/** The summary comes before the questions, so that no number of questions can push it off page 1. */
export function buildReport(kind: Kind, source: ReportSource): Report {
  const { days, records, today, conventions, damaged } = source;
  const { summary, details } = (kind === 'headache' ? headacheReport : vertigoReport)(source);
  const appointment = nextAppointment(records.appointments, today);
  const range = { from: days[0]?.date ?? today, to: days.at(-1)?.date ?? today };
  const questions = (appointment?.questions ?? []).map((text, index): Fact => [`${index + 1}.`, text]);
  return {
    title: `${KIND_WORDS[kind]} report`,
    period: `${describeRange(range, conventions)} (${counted(days.length, 'day')})`,
    origin: `Counts of the patient’s own entries in Vertigo Headache Diary. Made ${formatDate(today, conventions, { year: true })}.`,
    tables: [
      factsTable('', [
        [
          'Incomplete',
          damaged && `Part of ${damaged} is damaged and is missing here. Counts may be too low.`,
        ],
        ['Next appointment', appointment && describeAppointment(appointment, source)],
      ]),
      ...summary,
      factsTable('Questions for the doctor', questions, 5),
      ...details,
      noteTable(kind, source),
    ],
  };
}
