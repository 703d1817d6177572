import type { Appointment } from '@/domain/records/records';
import { dateOf } from '@/domain/time/timestamps';
import { formatDate, formatTime, type Conventions } from '@/wording/formats';
import { isolate } from '@/wording/isolate';
import { REPORT_WORDS } from '@/wording/reports';
import { factsTable, type Fact, type ReportTable } from './report';

function describeAppointment({ at, place }: Appointment, conventions: Conventions): string {
  const when = at
    ? [
        formatDate(dateOf(at), conventions, { weekday: true, year: true, long: true }),
        formatTime(at, conventions),
      ]
    : [REPORT_WORDS.noDate];
  return [...when, isolate(place)].filter(Boolean).join(', ');
}

/** The appointment, then its questions. */
export const visitTables = (appointment: Appointment, conventions: Conventions): ReportTable[] => [
  factsTable('', [[REPORT_WORDS.nextAppointment, describeAppointment(appointment, conventions)]]),
  factsTable(
    REPORT_WORDS.questions,
    appointment.questions.map((text, index): Fact => [`${index + 1}.`, isolate(text)]),
    4.5,
  ),
];
