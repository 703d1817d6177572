import { byStart, coveredDates, durationSec, isRunning, startDate } from '@/domain/logging/episodes';
import type { Episode, Kind } from '@/domain/records/records';
import { inRange, type DateKey } from '@/domain/time/dates';
import { dayStatus, episodesStartedOn, isRecorded, type Day } from './days';
import { shareOf, type Share } from './shares';

/** Dates covered by a headache that the user labelled migraine. Undefined when no headache has any label. */
export function migraineDays(days: readonly Day[]): number | undefined {
  const types = days.map(({ episodes }) =>
    episodes.flatMap(({ kind, headacheType }) => (kind === 'headache' && headacheType) || []),
  );
  return types.some(({ length }) => length)
    ? types.filter((own) => own.includes('migraine')).length
    : undefined;
}

/** Dates covered by a spell. The other vertigo days are days of dizziness only. */
export const spellDays = (days: readonly Day[]): number =>
  days.filter(({ episodes }) => episodes.some(({ kind }) => kind === 'vertigo')).length;

/** Episodes that share a date with the other condition, out of those on whose dates it was recorded. */
export function withOtherCondition(days: readonly Day[], kind: Kind): Share {
  const other = kind === 'vertigo' ? 'headache' : 'vertigo';
  const recorded = days.filter((day) => isRecorded(day, other));
  const covered = episodesStartedOn(days, kind)
    .map(coveredDates)
    .map((dates) => recorded.filter(({ date }) => inRange(date, dates)));
  return shareOf(
    covered.filter(({ length }) => length),
    (own) => own.some((day) => dayStatus(day, other) === 'affected'),
  );
}

/** The latest spell that had begun by a date. */
export const lastSpell = (episodes: readonly Episode[], until: DateKey): Episode | undefined =>
  episodes
    .filter((episode) => episode.kind === 'vertigo' && startDate(episode) <= until)
    .sort(byStart)
    .at(-1);

/** Episodes that cover the first of the days, and began before it. */
export const begunEarlier = ([first]: readonly Day[], kind: Kind): Episode[] =>
  first?.episodes.filter((episode) => episode.kind === kind && startDate(episode) < first.date) ?? [];

export const CLUSTER_FROM_SPELLS = 3;
export const SHORT_SPELL_MINUTES = 20;

export type SpellGroup = [Episode, ...Episode[]];

/** Every spell that covers one of the days, earliest first. A date's short and untimed spells are one group when they are many. */
export function spellGroups(days: readonly Day[]): SpellGroup[] {
  const groupsOn = (day: Day): SpellGroup[] => {
    const spells = episodesStartedOn([day], 'vertigo');
    const short = spells.filter(
      (spell) => !isRunning(spell) && (durationSec(spell) ?? 0) < SHORT_SPELL_MINUTES * 60,
    );
    const cluster = new Set(short.length >= CLUSTER_FROM_SPELLS ? short : []);
    return spells.flatMap((spell): SpellGroup[] => {
      if (!cluster.has(spell)) return [[spell]];
      return spell === short[0] ? [[spell, ...short.slice(1)]] : [];
    });
  };
  return [...begunEarlier(days, 'vertigo').map((spell): SpellGroup => [spell]), ...days.flatMap(groupsOn)];
}
