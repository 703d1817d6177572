import type { Kind } from '@/domain/records/records';
import { nextAppointment } from '@/domain/reports/appointments';
import { formatDate } from '@/wording/formats';
import { REPORT_WORDS } from '@/wording/reports';
import { describeRange } from '@/wording/summaries';
import { headacheReport } from './headacheReport';
import { noteTable } from './noteTable';
import { factsTable, type Report, type ReportSource } from './report';
import { vertigoReport } from './vertigoReport';
import { visitTables } from './visitTables';

/** The questions come before the summary, since Visit Prep promises them on page 1. */
export function buildReport(kind: Kind, source: ReportSource): Report {
  const { days, range, records, today, conventions, damaged, withNotes } = source;
  const { front, lists, details } = (kind === 'headache' ? headacheReport : vertigoReport)(source);
  const appointment = nextAppointment(records.appointments, today);
  return {
    kind,
    title: REPORT_WORDS.title[kind],
    period: REPORT_WORDS.span(describeRange(range, conventions), days.length),
    origin: REPORT_WORDS.origin(formatDate(today, conventions, { year: true })),
    front: [
      factsTable('', [[REPORT_WORDS.incomplete, damaged && REPORT_WORDS.damaged(damaged)]]),
      ...(appointment ? visitTables(appointment, conventions) : []),
      ...front,
    ],
    lists,
    details: withNotes ? [...details, noteTable(kind, source)] : details,
  };
}
