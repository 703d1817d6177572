import type { ShownDay } from '@/domain/access/shownDays';
import { dayStatus, type Day } from '@/domain/counts/days';
import { bandOf, quietMark } from '@/domain/history/dayMarks';
import type { CourseChange } from '@/domain/medicines/courses';
import {
  KINDS,
  PERIODS,
  type Episode,
  type Kind,
  type Period,
  type Severity,
} from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { counted, formatDate, type Conventions } from './formats';
import { HEADACHE_LEVEL_TEXT, LEVEL_TEXT, SEVERITY_TEXT } from './inSentence';

export const CONDITION_COUNTS: Record<Kind, Record<'episodes' | 'days', (count: number) => string>> = {
  vertigo: {
    episodes: (count) => counted(count, 'spell'),
    days: (count) => counted(count, 'vertigo day'),
  },
  headache: {
    episodes: (count) => counted(count, 'episode'),
    days: (count) => counted(count, 'headache day'),
  },
};

const AFFECTED_WORDS: Record<Kind, (details: string) => string> = {
  vertigo: (details) => `vertigo: ${details}`,
  headache: (details) => `headache: ${details}`,
};
const PERIOD_MARKS: Record<Period, (severity: string) => string> = {
  morning: (severity) => `morning ${severity}`,
  afternoon: (severity) => `afternoon ${severity}`,
  night: (severity) => `night ${severity}`,
};
const FREE_WORDS: Record<Kind, string> = { vertigo: 'no dizziness', headache: 'no headache' };

export const lockedWords = (count: number): string => counted(count, 'locked entry', 'locked entries');

export const spokenDate = (date: DateKey, conventions: Conventions): string =>
  formatDate(date, conventions, { weekday: true, year: true, long: true });

function ratingWords({ log }: Day, kind: Kind): string[] {
  if (kind === 'vertigo') return log?.dizziness ? [`dizziness ${LEVEL_TEXT[log.dizziness]}`] : [];
  const periods = PERIODS.flatMap((period) => {
    const mark = log?.headachePeriods?.[period];
    return mark ? [PERIOD_MARKS[period](SEVERITY_TEXT[mark])] : [];
  });
  return log?.headacheLevel ? [`day rated ${HEADACHE_LEVEL_TEXT[log.headacheLevel]}`, ...periods] : periods;
}

function conditionWords(day: Day, kind: Kind): string | false {
  const status = dayStatus(day, kind);
  if (status !== 'affected') return status === 'free' && FREE_WORDS[kind];
  const episodes = day.episodes.filter((episode) => episode.kind === kind);
  const worst = episodes.reduce<number>((most, { severity = 0 }) => Math.max(most, severity), 0) as Severity;
  const band = bandOf(day, kind);
  const parts = [
    episodes.length > 0 && CONDITION_COUNTS[kind].episodes(episodes.length),
    worst > 0 && SEVERITY_TEXT[worst],
    ...ratingWords(day, kind),
    band?.fromBefore && 'from the day before',
    band?.goesOn && 'into the next day',
  ];
  return AFFECTED_WORDS[kind](parts.filter(Boolean).join(', '));
}

const CHANGE_WORDS: Record<CourseChange['change'], (name: string) => string> = {
  start: (name) => `${name} started`,
  stop: (name) => `${name} stopped`,
};

export const changeWords = ({ change, medicine }: CourseChange): string =>
  CHANGE_WORDS[change](medicine.name);

/** A day's marks in words. Empty for a day with no entry but a preventive's doses. */
export function daySummary(day: ShownDay): string {
  const { rescueDoses, warningSigns, log, locked } = day;
  const parts = [
    conditionWords(day, 'vertigo'),
    conditionWords(day, 'headache'),
    quietMark(day) === 'trouble' && 'other symptoms',
    rescueDoses.length > 0 && counted(rescueDoses.length, 'dose of medicine', 'doses of medicine'),
    warningSigns.length > 0 && counted(warningSigns.length, 'warning sign'),
    log?.menstruation && 'menstruation',
    locked > 0 && lockedWords(locked),
  ].filter(Boolean);
  return parts.length === 0 && log ? 'daily log, symptoms not rated' : parts.join('; ');
}

const ATTACK_NOUNS: Record<Kind, string> = { vertigo: 'spell', headache: 'headache' };

export function loggedAttacks(attacks: readonly Episode[]): string {
  const counts = KINDS.flatMap((kind) => {
    const { length } = attacks.filter((attack) => attack.kind === kind);
    return length > 0 ? counted(length, ATTACK_NOUNS[kind]) : [];
  });
  return `Logged: ${counts.join(', ')}`;
}

export const LOCKED_RATING =
  'A rating for a locked day will be locked too. It is kept and counted, and any earlier answer stays hidden and unchanged.';
