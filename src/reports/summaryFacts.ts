import { withOtherCondition } from '@/domain/counts/attacks';
import { episodesStartedOn, isRecorded, type DayCounts, type Impact } from '@/domain/counts/days';
import { durationFigures } from '@/domain/counts/durations';
import { tally } from '@/domain/counts/shares';
import { signsFollowedBy } from '@/domain/counts/warningSigns';
import { IMPACTS } from '@/domain/logging/dailyLog';
import { SEVERITIES, type Episode, type Kind } from '@/domain/records/records';
import { inRange } from '@/domain/time/dates';
import { chipLabel } from '@/wording/chips';
import { isolate } from '@/wording/isolate';
import { SEVERITY_WORDS } from '@/wording/labels';
import { REPORT_WORDS, describeDurations, describeOverlap } from '@/wording/reports';
import { COUNT_WORDS, IMPACT_WORDS, NOT_RECORDED, describeShare } from '@/wording/summaries';
import type { Fact, Figure, ReportSource } from './report';

/** "Nausea (5), Throbbing (3)". The list is never cut, since what is left out would read as "never". */
export const chipCounts = (chips: readonly string[]): string =>
  tally(chips)
    .map(([chip, count]) => `${isolate(chipLabel(chip))} (${count})`)
    .join(', ');

/** "Mild 3 · Severe 1", leaving out what did not occur. */
export const listCounts = (counts: readonly [word: string, count: number][], joint = ' · '): string =>
  counts
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${word} ${count}`)
    .join(joint);

export const severityCounts = (episodes: readonly Episode[]): [word: string, count: number][] =>
  [...SEVERITIES, undefined].map((severity) => [
    severity === undefined ? REPORT_WORDS.notRated : SEVERITY_WORDS[severity],
    episodes.filter((episode) => episode.severity === severity).length,
  ]);

/** `ofThose` are counts among the affected days. */
export function dayFigures(counts: DayCounts, kind: Kind, ofThose: readonly Figure[]): Figure[] {
  const { affected, free, recorded, unrecorded, episodes } = counts[kind];
  return [
    [REPORT_WORDS.daysOfRecorded[kind], REPORT_WORDS.share(affected, recorded)],
    ...ofThose,
    [COUNT_WORDS[`${kind}FreeDays`], free],
    [COUNT_WORDS[`${kind}UnrecordedDays`], unrecorded],
    [REPORT_WORDS.episodes[kind], episodes],
    [REPORT_WORDS.rescueDays, counts.medication],
  ];
}

export const lostDays = (counts: DayCounts, impact: Impact): string =>
  counts.answered[impact] > 0
    ? REPORT_WORDS.ofAnswered(counts[impact], counts.answered[impact])
    : NOT_RECORDED;

export const lostDayFacts = (counts: DayCounts): Fact[] =>
  IMPACTS.map((impact) => [IMPACT_WORDS[impact], lostDays(counts, impact)]);

/** What page 1 says of the episodes that began in the range, if any did. */
export function episodeFacts(kind: Kind, { days }: ReportSource): Fact[] {
  const episodes = episodesStartedOn(days, kind);
  if (episodes.length === 0) return [];
  const figures = durationFigures(episodes);
  return [
    [REPORT_WORDS.withOther[kind], describeOverlap(kind, withOtherCondition(days, kind), episodes.length)],
    [REPORT_WORDS.duration, figures ? describeDurations(figures, episodes.length) : REPORT_WORDS.noneTimed],
  ];
}

/** Everything that was noted with the episodes, and the warning signs. */
export function notedFacts(kind: Kind, { days, diary, range }: ReportSource): Fact[] {
  const episodes = episodesStartedOn(days, kind);
  const signs = days.flatMap(({ warningSigns }) => warningSigns);
  // What followed a sign on the last date lies beyond the range.
  const followed = signsFollowedBy(
    diary.map((day) => (inRange(day.date, range) ? day : { ...day, warningSigns: [] })),
    kind,
  );
  // "0 of 8" would say that the condition stayed away, in a diary that never speaks of it.
  const known = followed.count > 0 || days.some((day) => isRecorded(day, kind));
  const afterSigns = known ? describeShare(followed, 'warningSigns') : NOT_RECORDED;
  return [
    [REPORT_WORDS.severity, listCounts(severityCounts(episodes))],
    [REPORT_WORDS.painSites, chipCounts(episodes.flatMap(({ painSites }) => painSites))],
    [REPORT_WORDS.symptoms, chipCounts(episodes.flatMap(({ symptoms }) => symptoms))],
    [REPORT_WORDS.triggersNoted, chipCounts(episodes.flatMap(({ triggers }) => triggers))],
    [REPORT_WORDS.warningSigns, chipCounts(signs.flatMap((sign) => sign.signs))],
    [REPORT_WORDS.followed[kind], signs.length > 0 ? afterSigns : undefined],
  ];
}
