import { episodesStartedOn } from '@/domain/counts/days';
import type { Appointment, Kind } from '@/domain/records/records';
import { nextAppointment } from '@/domain/reports/appointments';
import { dateOf, msBetween } from '@/domain/time/timestamps';
import { formatDate, formatTime } from '@/wording/formats';
import { REPORT_WORDS } from '@/wording/reports';
import { describeRange } from '@/wording/summaries';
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
    ...episodesStartedOn(source.days, kind).map(({ startedAt, timeUnknown, notes: note }) => ({
      at: startedAt,
      timeUnknown,
      note,
    })),
    ...signs.map(({ at, note }) => ({
      at,
      timeUnknown: false,
      note: note.trim() && REPORT_WORDS.signNote(note),
    })),
  ];
  return {
    title: REPORT_WORDS.notes,
    look: 'grid',
    columns: [column(REPORT_WORDS.when, 23), column(REPORT_WORDS.note, 77)],
    rows: notes
      .filter(({ note }) => note.trim())
      .sort((a, b) => msBetween(b.at, a.at))
      .map((noted) => [reportMoment(noted, source, ', '), noted.note.trim()]),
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
    kind,
    title: REPORT_WORDS.title[kind],
    period: REPORT_WORDS.span(describeRange(range, conventions), days.length),
    origin: REPORT_WORDS.origin(formatDate(today, conventions, { year: true })),
    tables: [
      factsTable('', [
        [REPORT_WORDS.incomplete, damaged && REPORT_WORDS.damaged(damaged)],
        [REPORT_WORDS.nextAppointment, appointment && describeAppointment(appointment, source)],
      ]),
      ...summary,
      factsTable(REPORT_WORDS.questions, questions, 5),
      ...details,
      noteTable(kind, source),
    ],
  };
}
