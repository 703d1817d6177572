import { HEADACHE_LEVEL_WORDS, LEVEL_WORDS, PERIOD_WORDS, SEVERITY_WORDS } from './labels';
import type { DateKey } from '@/domain/time/dates';
import { dayStatus, entryCount, type Day } from '@/domain/counts/days';
import { counted, formatDate, type Conventions } from './formats';
import { PERIODS, type Kind, type Severity } from '@/domain/records/records';
import type { ShownDay } from '@/domain/access/shownDays';

export const EPISODE_NOUNS: Record<Kind, string> = { vertigo: 'spell', headache: 'episode' };
const FREE_WORDS: Record<Kind, string> = { vertigo: 'no dizziness', headache: 'no headache' };

export const lockedWords = (count: number): string => counted(count, 'locked entry', 'locked entries');

export const spokenDate = (date: DateKey, conventions: Conventions): string =>
  formatDate(date, conventions, { weekday: true, year: true, long: true });

function ratingWords({ log }: Day, kind: Kind): string[] {
  if (kind === 'vertigo') return log?.dizziness ? [`dizziness ${LEVEL_WORDS[log.dizziness]}`] : [];
  const periods = PERIODS.flatMap((period) => {
    const mark = log?.headachePeriods?.[period];
    return mark ? [`${PERIOD_WORDS[period]} ${SEVERITY_WORDS[mark]}`] : [];
  });
  return log?.headacheLevel ? [`day rated ${HEADACHE_LEVEL_WORDS[log.headacheLevel]}`, ...periods] : periods;
}

function conditionWords(day: Day, kind: Kind): string | false {
  const status = dayStatus(day, kind);
  if (status !== 'affected') return status === 'free' && FREE_WORDS[kind];
  const episodes = day.episodes.filter((episode) => episode.kind === kind);
  const worst = Math.max(0, ...episodes.map(({ severity }) => severity ?? 0)) as Severity;
  const parts = [
    episodes.length > 0 && counted(episodes.length, EPISODE_NOUNS[kind]),
    worst > 0 && SEVERITY_WORDS[worst],
    ...ratingWords(day, kind),
  ];
  return `${kind}: ${parts.filter(Boolean).join(', ').toLowerCase()}`;
}

/** All that a calendar cell shows, in words. Empty for a day without entries. */
export function daySummary(day: ShownDay): string {
  const { doses, warningSigns, log, locked } = day;
  const parts = [
    conditionWords(day, 'vertigo'),
    conditionWords(day, 'headache'),
    doses.length > 0 && `${counted(doses.length, 'dose')} of medicine`,
    warningSigns.length > 0 && counted(warningSigns.length, 'warning sign'),
    log?.menstruation && 'menstruation',
    locked > 0 && lockedWords(locked),
  ].filter(Boolean);
  return parts.length === 0 && entryCount(day) > 0 ? 'daily log, symptoms not rated' : parts.join('; ');
}
