import { dayStatus, isRecorded, type Day } from '@/domain/counts/days';
import { IMPACTS } from '@/domain/logging/dailyLog';
import { coveredDates } from '@/domain/logging/episodes';
import { EARS, KINDS, PERIODS, type HeadacheLevel, type Kind, type Level } from '@/domain/records/records';

/** How bad a day was, from 1 to 3. 0 is a day with an episode that nothing rates. */
export type Strength = 0 | 1 | 2 | 3;

const DIZZINESS_STRENGTHS: Record<Level, Strength> = { 0: 0, 1: 1, 2: 2, 3: 3, 4: 3 };
const IMPACT_STRENGTHS: Record<HeadacheLevel, Strength> = { none: 0, mild: 1, half: 2, lyingDown: 3 };

/** The worst of the day's ratings and severities, or undefined when the condition did not affect the day. */
function strengthOf(day: Day, kind: Kind): Strength | undefined {
  if (dayStatus(day, kind) !== 'affected') return undefined;
  const { log, episodes } = day;
  const ratings =
    kind === 'vertigo'
      ? [DIZZINESS_STRENGTHS[log?.dizziness ?? 0]]
      : [
          IMPACT_STRENGTHS[log?.headacheLevel ?? 'none'],
          ...PERIODS.map((period) => log?.headachePeriods?.[period] ?? 0),
        ];
  return episodes.reduce(
    (worst, episode) => Math.max(worst, (episode.kind === kind && episode.severity) || 0),
    Math.max(...ratings),
  ) as Strength;
}

/** One condition on one date of the calendar. */
export interface Band {
  strength: Strength;
  /** The attacks that cover the date. */
  attacks: number;
  /** Whether an attack comes from the date before, and whether one goes on into the next. */
  fromBefore: boolean;
  goesOn: boolean;
}

export function bandOf(day: Day, kind: Kind): Band | undefined {
  const strength = strengthOf(day, kind);
  if (strength === undefined) return undefined;
  const spans = day.episodes.filter((episode) => episode.kind === kind).map(coveredDates);
  return {
    strength,
    attacks: spans.length,
    fromBefore: spans.some(({ from }) => from < day.date),
    goesOn: spans.some(({ to }) => to > day.date),
  };
}

/** Ears, distress, activity, bed, work or driving. */
const hasOtherTrouble = ({ log }: Day): boolean =>
  log !== undefined &&
  [
    log.distress,
    log.activity,
    ...IMPACTS.map((name) => log[name]),
    ...EARS.flatMap((side) => Object.values(log[side] ?? {})),
  ].some(Boolean);

/**
 * The mark of a day that neither condition affected. To be `free`, one rating of none is enough, since someone with
 * one condition never rates the other; but no other answer may show trouble.
 */
export function quietMark(day: Day): 'free' | 'trouble' | undefined {
  const statuses = KINDS.map((kind) => dayStatus(day, kind));
  if (statuses.includes('affected')) return undefined;
  if (hasOtherTrouble(day)) return 'trouble';
  return statuses.includes('free') ? 'free' : undefined;
}

export const kindsAffecting = (days: readonly Day[]): Kind[] =>
  KINDS.filter((kind) => days.some((day) => dayStatus(day, kind) === 'affected'));

export const kindsRecordedIn = (days: readonly Day[]): Kind[] =>
  KINDS.filter((kind) => days.some((day) => isRecorded(day, kind)));
