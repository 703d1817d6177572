import { dayStatus, type Day } from '@/domain/counts/days';
import { KINDS, PERIODS, type HeadacheLevel, type Kind, type Level } from '@/domain/records/records';

/** How bad a day was, from 1 to 3. 0 is a day with an episode that nothing rates. */
export type Strength = 0 | 1 | 2 | 3;

const DIZZINESS_STRENGTHS: Record<Level, Strength> = { 0: 0, 1: 1, 2: 2, 3: 3, 4: 3 };
const IMPACT_STRENGTHS: Record<HeadacheLevel, Strength> = { none: 0, mild: 1, half: 2, lyingDown: 3 };

/** The worst of the day's ratings and severities, or undefined when the condition did not affect the day. */
export function strengthOf(day: Day, kind: Kind): Strength | undefined {
  if (dayStatus(day, kind) !== 'affected') return undefined;
  const { log, episodes } = day;
  const ratings =
    kind === 'vertigo'
      ? [DIZZINESS_STRENGTHS[log?.dizziness ?? 0]]
      : [
          IMPACT_STRENGTHS[log?.headacheLevel ?? 'none'],
          ...PERIODS.map((period) => log?.headachePeriods?.[period] ?? 0),
        ];
  const severities = episodes.map((episode) => (episode.kind === kind && episode.severity) || 0);
  return Math.max(...ratings, ...severities) as Strength;
}

/** Rated free of one condition, and affected by neither: someone with only one of them never rates the other. */
export function isSymptomFree(day: Day): boolean {
  const statuses = KINDS.map((kind) => dayStatus(day, kind));
  return statuses.includes('free') && !statuses.includes('affected');
}
