import type { DurationFigures } from '@/domain/counts/durations';
import type { Share } from '@/domain/counts/shares';
import type { Appointment, Kind } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { counted, formatDurationInUnits, formatMoment, type Conventions } from './formats';
import { NOT_RECORDED } from './summaries';

const TREND_KEY =
  'Pale: other recorded days. Narrow: rescue medicine days. Dashed, “?”: under 2/3 of it counted. Line: a preventive.';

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
  noDate: 'No date yet',
  questions: 'Questions for the doctor',
  summary: 'Summary',
  daysOfRecorded: {
    vertigo: 'Vertigo days, of recorded',
    headache: 'Headache days, of recorded',
  } satisfies Record<Kind, string>,
  episodes: { vertigo: 'Dizzy spells', headache: 'Headaches logged' } satisfies Record<Kind, string>,
  rescueDays: 'Rescue medicine days',
  withOther: { vertigo: 'On a headache day', headache: 'On a vertigo day' } satisfies Record<Kind, string>,
  trendKey: {
    vertigo: `Solid: vertigo days in the month. ${TREND_KEY}`,
    headache: `Solid: headache days in the month. ${TREND_KEY}`,
  } satisfies Record<Kind, string>,
  ofAnswered: (count: number, of: number): string => `${count} of ${of} answered`,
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
  noted: 'What was noted, and how often',
  warningSigns: 'Warning signs',
  followed: { vertigo: 'Vertigo within 24 h', headache: 'Headache within 24 h' } satisfies Record<
    Kind,
    string
  >,
  notes: 'Notes',
  when: 'When',
  note: 'Note',
  signNote: (note: string): string => `Warning sign: ${note}`,
  dailyNote: (note: string): string => `Daily log: ${note}`,
};

export const appointmentWhen = ({ at }: Appointment, today: DateKey, conventions: Conventions): string =>
  at ? formatMoment(at, today, conventions) : REPORT_WORDS.noDate;

export function describeDurations(figures: DurationFigures, episodes: number): string {
  const [median, shortest, longest] = [figures.median, figures.shortest, figures.longest].map((seconds) =>
    formatDurationInUnits(seconds),
  );
  return shortest === longest
    ? `${median} (${figures.timed} of ${episodes} timed)`
    : `Median ${median} (${figures.timed} of ${episodes} timed)\nRange ${shortest} to ${longest}`;
}

const EPISODE_NOUNS: Record<Kind, string> = { vertigo: 'spell', headache: 'headache' };

/** "3 of 8 spells, 2 more unknown". */
export function describeOverlap(kind: Kind, { count, of }: Share, episodes: number): string {
  if (of === 0) return NOT_RECORDED;
  const share = `${count} of ${counted(of, EPISODE_NOUNS[kind])}`;
  return episodes > of ? `${share}, ${episodes - of} more unknown` : share;
}
