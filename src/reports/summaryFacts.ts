import type { DayCounts } from '@/domain/counts/days';
import { durationFigures } from '@/domain/counts/durations';
import { tally } from '@/domain/counts/shares';
import { medicineResults } from '@/domain/medicines/ranking';
import { SEVERITIES, type Episode, type Kind } from '@/domain/records/records';
import { chipLabel } from '@/wording/chips';
import { andMore } from '@/wording/formats';
import { SEVERITY_WORDS } from '@/wording/labels';
import { REPORT_WORDS, describeDurations, describePreventive } from '@/wording/reports';
import { COUNT_WORDS, describeResult } from '@/wording/summaries';
import type { Fact, ReportSource } from './report';

const MOST_NOTED = 6;

/** "Nausea (5), Throbbing (3)", and how many rarer ones there are. */
export function mostNoted(chips: readonly string[]): string {
  const counts = tally(chips);
  const shown = counts.slice(0, MOST_NOTED).map(([chip, count]) => `${chipLabel(chip)} (${count})`);
  return andMore(shown, counts.length);
}

/** "Mild 3 · Severe 1", leaving out what did not occur. */
export const listCounts = (counts: readonly [word: string, count: number][]): string =>
  counts
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${word} ${count}`)
    .join(' · ');

export function dayFigures(counts: DayCounts, kind: Kind): [string, string | number][] {
  const { affected, free, recorded, unrecorded } = counts[kind];
  return [
    [REPORT_WORDS.daysOfRecorded[kind], REPORT_WORDS.share(affected, recorded)],
    [COUNT_WORDS[`${kind}FreeDays`], free],
    [COUNT_WORDS[`${kind}UnrecordedDays`], unrecorded],
  ];
}

function durationFact(episodes: readonly Episode[]): string | undefined {
  const figures = durationFigures(episodes);
  if (figures) return describeDurations(figures, episodes.length);
  return episodes.length > 0 ? REPORT_WORDS.noneTimed : undefined;
}

export function episodeFacts(episodes: readonly Episode[]): Fact[] {
  const severities = [...SEVERITIES, undefined].map((severity): [string, number] => [
    severity === undefined ? REPORT_WORDS.notRated : SEVERITY_WORDS[severity],
    episodes.filter((episode) => episode.severity === severity).length,
  ]);
  return [
    [REPORT_WORDS.duration, durationFact(episodes)],
    [REPORT_WORDS.severity, listCounts(severities)],
    [REPORT_WORDS.painSites, mostNoted(episodes.flatMap(({ painSites }) => painSites))],
    [REPORT_WORDS.symptoms, mostNoted(episodes.flatMap(({ symptoms }) => symptoms))],
    [REPORT_WORDS.triggersNoted, mostNoted(episodes.flatMap(({ triggers }) => triggers))],
  ];
}

export function medicineFacts({ days, records: { medications }, conventions }: ReportSource): Fact[] {
  const results = medicineResults({ medications, doses: days.flatMap(({ doses }) => doses) });
  const [firstDate = '', lastDate = ''] = [days[0]?.date, days.at(-1)?.date];
  const preventives = medications
    .filter(
      ({ isPreventive, archived, preventiveStart = '', preventiveEnd = lastDate }) =>
        isPreventive && !archived && preventiveStart <= lastDate && preventiveEnd >= firstDate,
    )
    .map((medication) => describePreventive(medication, conventions));
  return [
    [
      REPORT_WORDS.medicinesTaken,
      results.map((result) => `${result.medication.name}: ${describeResult(result)}`).join('\n'),
    ],
    [REPORT_WORDS.preventives, preventives.join('\n')],
  ];
}
