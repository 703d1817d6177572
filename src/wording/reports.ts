import type { DurationFigures } from '@/domain/counts/durations';
import type { Kind, Medication } from '@/domain/records/records';
import { counted, formatDate, formatDurationInUnits, type Conventions } from './formats';

/** What both reports say. */
export const REPORT_WORDS = {
  language: 'en',
  title: { vertigo: 'Vertigo report', headache: 'Headache report' } satisfies Record<Kind, string>,
  span: (range: string, days: number): string => `${range} (${counted(days, 'day')})`,
  origin: (date: string): string =>
    `Counts of the patient’s own entries in Vertigo Headache Diary. Made ${date}.`,
  page: (page: number, pages: number): string => `Page ${page} of ${pages}`,
  continued: (title: string): string => `${title} (continued)`,
  name: 'Name',
  dateOfBirth: 'Date of birth',
  incomplete: 'Incomplete',
  damaged: (parts: string): string =>
    `Part of ${parts} is damaged and is missing here. Counts may be too low.`,
  nextAppointment: 'Next appointment',
  questions: 'Questions for the doctor',
  summary: 'Summary',
  daysOfRecorded: {
    vertigo: 'Vertigo days, of recorded',
    headache: 'Headache days, of recorded',
  } satisfies Record<Kind, string>,
  share: (count: number, of: number): string => `${count} of ${of}`,
  date: 'Date',
  dates: 'Dates',
  duration: 'Duration',
  noneTimed: 'None timed',
  severity: 'Severity',
  notRated: 'Not rated',
  painSites: 'Where it hurt',
  symptoms: 'Symptoms',
  triggersNoted: 'Triggers noted',
  medicinesTaken: 'Medicines taken',
  preventives: 'Preventives',
  notes: 'Notes',
  when: 'When',
  note: 'Note',
  signNote: (note: string): string => `Warning sign: ${note}`,
};

export function describeDurations(figures: DurationFigures, episodes: number): string {
  const [median, shortest, longest] = [figures.median, figures.shortest, figures.longest].map((seconds) =>
    formatDurationInUnits(seconds),
  );
  return shortest === longest
    ? `${median} (${figures.timed} of ${episodes} timed)`
    : `Median ${median}, range ${shortest} to ${longest} (${figures.timed} of ${episodes} timed)`;
}

export function describePreventive(
  { name, preventiveStart, preventiveEnd }: Medication,
  conventions: Conventions,
): string {
  const [start, end] = [preventiveStart, preventiveEnd].map(
    (date) => date && formatDate(date, conventions, { year: true }),
  );
  if (end) return start ? `${name}, from ${start} to ${end}` : `${name}, until ${end}`;
  return start ? `${name}, since ${start}` : name;
}
